import { parseArgs } from 'node:util';
import { Refusal } from '../../domain/refusal.js';
import { inTransaction } from '../config/database.js';
import { loadSettings } from '../config/settings.js';
import { closeContext, openContext } from '../context.js';
import { consoleActor, createFirm } from '../services/accounts/firmService.js';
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

const context = await openContext(loadSettings());
try {
  // The link is printed, so that the first administrator gets in even before mail works.
  const link = await inTransaction(context, async (tx) => {
    const firm = await createFirm(tx, { name: values.name, timeZone: values['time-zone'] });
    const admin = await createUser(tx, consoleActor(firm), {
      email: values['admin-email'],
      displayName: values['admin-name'],
      role: 'admin',
    });
    return createPasswordLink(tx, admin.id);
  });
  console.log(`Created ${values.name}.`);
  console.log(`Its administrator sets a password here, within ${INVITATION_DAYS} days:\n${link}`);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await closeContext(context);
}
