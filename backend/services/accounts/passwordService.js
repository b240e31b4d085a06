import { resetRequestSchema, setPasswordSchema } from '../../../domain/accounts.js';
import { Refusal } from '../../../domain/refusal.js';
import { parse } from '../../../domain/validation.js';
import { firstRow, inTransaction } from '../../config/database.js';
import { loggable } from '../../config/logger.js';
import { audit } from '../auditService.js';
import { resetMail } from './accountMails.js';
import { actorFor } from './actors.js';
import { endAllSessions } from './sessionService.js';
import { spendAttempt } from './throttleService.js';
import { newToken, sha256 } from './tokens.js';
import { findUser } from './userService.js';

export const INVITATION_DAYS = 7;
const RESET_HOURS = 1;
const RESET_REQUESTS = { name: 'reset', limit: 5, minutes: 15 };

const filename = new URL('./passwordWorker.js', import.meta.url).href;

export const hashPassword = ({ workers }, password) =>
  workers.passwords.run({ password }, { filename, name: 'hash' });

export const passwordMatches = ({ workers }, password, passwordHash) =>
  workers.passwords.run({ password, passwordHash }, { filename, name: 'matches' });

/** The address of a page that sets this user's password once. Opening it does not use it up. */
export const createPasswordLink = async (
  { db, settings },
  userId,
  hours = INVITATION_DAYS * 24,
) => {
  const token = newToken();
  await db.query('INSERT INTO password_links VALUES ($1, $2, now() + make_interval(hours => $3))', [
    sha256(token),
    userId,
    hours,
  ]);
  return `${settings.appUrl}/set-password?token=${token}`;
};

const mailResetLink = async (context, email) => {
  const user = await firstRow(
    context.db,
    'SELECT id FROM users WHERE email = $1 AND disabled_at IS NULL',
    [email],
  );
  if (!user) return;
  const link = await createPasswordLink(context, user.id, RESET_HOURS);
  await context.mail.send({ to: email, ...resetMail(link) });
};

export const requestPasswordReset = async (context, input) => {
  const { email } = parse(resetRequestSchema, input);
  await spendAttempt(context, RESET_REQUESTS, email);
  // Not awaited: neither the reply nor its timing may show whether the account exists.
  mailResetLink(context, email).catch((error) =>
    context.logger.error('A reset link was not sent', loggable(error)),
  );
};

const linkExpired = () =>
  new Refusal('link_expired', 'This link has expired or was already used. Ask for a new one.');

export const setPassword = async (context, input) => {
  const { token, password } = parse(setPasswordSchema, input);
  const link = await firstRow(
    context.db,
    `SELECT user_id FROM password_links JOIN users u ON u.id = user_id
     WHERE token_hash = $1 AND expires_at > now() AND u.disabled_at IS NULL`,
    [sha256(token)],
  );
  if (!link) throw linkExpired();
  const passwordHash = await hashPassword(context, password);

  return inTransaction(context, async (tx) => {
    const user = await findUser(tx, link.user_id);
    const spent = await tx.db.query('DELETE FROM password_links WHERE user_id = $1', [user.id]);
    if (spent.rowCount === 0) throw linkExpired();

    await tx.db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [user.id, passwordHash]);
    await endAllSessions(tx, user.id);
    await audit(tx, actorFor(user, 'app'), {
      action: 'set_password',
      collection: 'users',
      recordId: user.id,
    });
    return { email: user.email };
  });
};
