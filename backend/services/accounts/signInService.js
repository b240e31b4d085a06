import { randomInt, randomUUID } from 'node:crypto';
import { loginSchema, verifySchema } from '../../../domain/accounts.js';
import { forbidden, Refusal } from '../../../domain/refusal.js';
import { parse } from '../../../domain/validation.js';
import { firstRow, inTransaction } from '../../config/database.js';
import { loggable } from '../../config/logger.js';
import { codeMail, codeSms } from './accountMails.js';
import { actorFor } from './actors.js';
import { passwordMatches } from './passwordService.js';
import { startSession } from './sessionService.js';
import { spendAttempt } from './throttleService.js';
import { sha256 } from './tokens.js';
import { findUser } from './userService.js';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;
const WRONG_PASSWORDS = { name: 'password', limit: 10, minutes: 15 };
const WRONG_CODES = { name: 'code', limit: 15, minutes: 30 };

const hashCode = (challengeId, code) => sha256(`${challengeId}:${code}`);

const codeExpired = () =>
  new Refusal('code_expired', 'This code no longer works. Sign in again for a new one.');

const checkAdmitted = ({ role }, source) => {
  if (source === 'portal' && role !== 'admin') {
    throw forbidden('This portal is for the firm’s administrators. Sign in to the app instead.');
  }
};

// A gateway that is down must not lock the firm out, so the code then goes by mail.
const sendCode = async ({ sms, mail, logger }, { email, mobile }, code) => {
  if (sms && mobile) {
    try {
      await sms.send({ to: mobile, text: codeSms(code, CODE_MINUTES) });
      return { sentBy: 'sms' };
    } catch (error) {
      logger.error('A code was not sent by SMS', loggable(error.cause ?? error));
    }
  }
  await mail.send({ to: email, ...codeMail(code, CODE_MINUTES) });
  return {};
};

/** Checks the password and sends a one-time code. */
export const startChallenge = async (context, input, source = 'app') => {
  const { email, password } = parse(loginSchema, input);
  const refund = await spendAttempt(context, WRONG_PASSWORDS, email);
  const account = await firstRow(
    context.db,
    'SELECT id, email, role, mobile, password_hash FROM users WHERE email = $1 AND disabled_at IS NULL',
    [email],
  );
  if (!(await passwordMatches(context, password, account?.password_hash))) {
    throw new Refusal('wrong_credentials', 'Incorrect e-mail or password');
  }
  await refund();
  checkAdmitted(account, source);

  const challengeId = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await context.db.query(
    `INSERT INTO challenges (id, user_id, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [challengeId, account.id, hashCode(challengeId, code), CODE_MINUTES],
  );
  return { challengeId, ...(await sendCode(context, account, code)) };
};

/** Trades a right code for a session of the app or the portal. */
export const verifyChallenge = async (context, input, source) => {
  const { challengeId, code } = parse(verifySchema, input);
  const challenge = await firstRow(context.db, 'SELECT user_id FROM challenges WHERE id = $1', [
    challengeId,
  ]);
  if (!challenge) throw codeExpired();

  const refund = await spendAttempt(context, WRONG_CODES, challenge.user_id);
  const attempt = await firstRow(
    context.db,
    `UPDATE challenges SET tries = tries + 1, used = code_hash = $2
     WHERE id = $1 AND NOT used AND tries < $3 AND expires_at > now() RETURNING used`,
    [challengeId, hashCode(challengeId, code), TRIES_PER_CODE],
  );
  if (attempt?.used === false) throw new Refusal('wrong_code', 'That code is not right');
  await refund();
  if (!attempt) throw codeExpired();

  return inTransaction(context, async (tx) => {
    const user = await findUser(tx, challenge.user_id);
    checkAdmitted(user, source);
    return { token: await startSession(tx, actorFor(user, source)), user };
  });
};
