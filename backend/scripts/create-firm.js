import { parseArgs } from 'node:util';
import { Refusal } from '../../domain/refusal.js';
import { inTransaction } from '../config/database.js';
import { closeContext } from '../context.js';
import { openContextOrExit } from '../startup.js';
import { consoleActor, createFirm } from '../services/accounts/firmService.js';
import { mailWelcome } from '../services/accounts/memberService.js';
import { createPasswordLink, INVITATION_DAYS } from '../services/accounts/passwordService.js';
import { createUser } from '../services/accounts/userService.js';

const USAGE = `Usage: npm run create-firm -- --name "Firm LLP" --time-zone America/Toronto \\
  --admin-name "Full Name" --admin-email name@firm.example`;

const OPTIONS = ['name', 'time-zone', 'admin-name', 'admin-email'];

const { values } = parseArgs({
  options: Object.fromEntries(OPTIONS.map((name) => [name, { type: 'string' }])),
  strict: false,
});
if (OPTIONS.some((name) => !values[name])) {
  console.error(USAGE);
  process.exit(1);
}

const context = await openContextOrExit();

const create = async (tx) => {
  const firm = await createFirm(tx, { name: values.name, timeZone: values['time-zone'] });
  const admin = await createUser(tx, consoleActor(firm), {
    email: values['admin-email'],
    displayName: values['admin-name'],
    role: 'admin',
  });
  const link = await createPasswordLink(tx, admin.id);
  // The link is printed first, so that it is not lost if the mail fails.
  tx.afterCommit(() => {
    console.log(`Created ${firm.name}.`);
    console.log(`Its administrator sets a password here, within ${INVITATION_DAYS} days:\n${link}`);
    console.log(`They then sign in at ${tx.settings.publicUrl}/admin`);
  });
  mailWelcome(tx, admin, link);
  return admin;
};

try {
  const { email } = await inTransaction(context, create);
  console.log(`The link was also mailed to ${email}.`);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  if (error.code === 'delivery_failed') {
    console.error('The link could not be mailed. Check SMTP_URL: sign-in codes need it too.');
  } else {
    console.error(error.message);
    process.exitCode = 1;
  }
} finally {
  await closeContext(context);
}
