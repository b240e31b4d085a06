import { randomUUID } from 'node:crypto';
import { inTransaction } from '../../../backend/config/database.js';
import { createPasswordLink } from '../../../backend/services/accounts/passwordService.js';
import { startSession } from '../../../backend/services/accounts/sessionService.js';
import { startChallenge } from '../../../backend/services/accounts/signInService.js';
import { codeIn } from '../../../dev/mailCatcher.js';
import { givePassword } from '../../../dev/sample/people.js';
import { ANY_PORTAL, ANYONE, SIGNED_IN } from './groups.js';

export const newEmail = () => `${randomUUID()}@firm.example`;

const credentials = async ({ backend, firm }) => {
  const admin = await firm.addMember('Newcomer', 'admin');
  const password = `Secret ${randomUUID()}`;
  await givePassword(backend.context, admin, password);
  return { body: { email: admin.email, password } };
};

const code = async (world) => {
  const { context, mail } = world.backend;
  const { body } = await credentials(world);
  const { challengeId } = await startChallenge(context, body);
  return { body: { challengeId, code: codeIn(mail.inbox.find(({ to }) => to === body.email)) } };
};

const newPassword = async ({ backend, firm }) => {
  const link = await createPasswordLink(backend.context, (await firm.addMember('Invitee')).id);
  return { body: { token: new URL(link).searchParams.get('token'), password: 'A Secret phrase' } };
};

const reset = () => ({ body: { email: newEmail() } });

/** Signing out ends a second session of the caller, who needs the first for other routes. */
const secondSession = async ({ backend }, { actor }) => ({
  token: actor && (await inTransaction(backend.context, (tx) => startSession(tx, actor))),
});

export const ACCOUNT_CALLS = [
  ['GET /', ANYONE],
  ['GET /health', ANYONE],
  ['POST /auth/login', ANYONE, credentials],
  ['POST /auth/verify', ANYONE, code],
  ['POST /auth/request-reset', ANYONE, reset],
  ['POST /auth/set-password', ANYONE, newPassword],
  ['GET /auth/me', SIGNED_IN],
  ['POST /auth/logout', SIGNED_IN, secondSession],
  ['GET /admin/sign-in', ANYONE, () => ({ query: { next: '/admin/keys' } })],
  ['POST /admin/sign-in', ANYONE, credentials],
  ['POST /admin/sign-in/code', ANYONE, code],
  ['GET /admin/sign-in/reset', ANYONE],
  ['POST /admin/sign-in/reset', ANYONE, reset],
  ['POST /admin/sign-out', ANY_PORTAL, secondSession],
];
