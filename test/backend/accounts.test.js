import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach, test } from 'node:test';
import { codeIn, linkIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';

const PASSWORD = 'correct horse battery';

const backend = await startBackend();
const { context, mail } = backend;
const firm = await createTestFirm(backend);
const visitor = apiFor(backend.url);
after(backend.stop);

let user;

beforeEach(async () => {
  user = await firm.addMember('Sam Signer');
  await givePassword(context, user, PASSWORD);
});

const login = (password, email = user.email) =>
  visitor.send('POST', '/auth/login', { email, password });
const verify = (challenge) => visitor.send('POST', '/auth/verify', challenge);
const challenge = async () => ({ ...(await login(PASSWORD)).body, code: codeIn(mail.inbox[0]) });
const wrong = ({ challengeId, code }) => ({
  challengeId,
  code: code === '000000' ? '000001' : '000000',
});
const times = (count, act) => Promise.all(Array.from({ length: count }, act));
const countOf = (replies, code) => replies.filter(({ body }) => body.code === code).length;

const age = (table, column, interval) =>
  context.db.query(`UPDATE ${table} SET ${column} = ${column} - $2::interval WHERE user_id = $1`, [
    user.id,
    interval,
  ]);

test('a password and the mailed code give a session, whatever the address’s case and spaces', async () => {
  const { body } = await login(PASSWORD, `  ${user.email.toUpperCase()} `);
  assert.equal(mail.inbox[0].to, user.email);
  const { token, user: signedIn } = (await verify({ ...body, code: codeIn(mail.inbox[0]) })).body;
  assert.deepEqual(await apiFor(backend.url, token).get('/auth/me'), signedIn);

  const { rows } = await context.db.query('SELECT s::text FROM sessions s');
  assert.ok(!JSON.stringify(rows).includes(token));
});

test('an unknown address and a wrong password look the same', async () => {
  const replies = [await login('not the password'), await login(PASSWORD, 'nobody@firm.example')];
  for (const { status, body } of replies) {
    assert.deepEqual(
      [status, body],
      [401, { code: 'wrong_credentials', message: 'Incorrect e-mail or password' }],
    );
  }
});

test('the whole of a long password counts', async () => {
  await givePassword(context, user, `${'x'.repeat(80)}a`);
  assert.equal((await login(`${'x'.repeat(80)}b`)).status, 401);
});

test('parallel guesses of a password stop at ten, and other accounts are untouched', async () => {
  assert.equal(countOf(await times(14, () => login('guess')), 'wrong_credentials'), 10);
  assert.equal((await login(PASSWORD)).status, 429);
  assert.equal((await login('guess', firm.reader.email)).status, 401);
});

test('a code works once, even in a race', async () => {
  const sent = await challenge();
  assert.equal(countOf(await times(4, () => verify(sent)), undefined), 1);
});

test('a code allows five tries, and lasts ten minutes', async () => {
  const guessed = await challenge();
  assert.equal(countOf(await times(9, () => verify(wrong(guessed))), 'wrong_code'), 5);
  assert.equal((await verify(guessed)).body.code, 'code_expired');

  const stale = await challenge();
  await age('challenges', 'expires_at', '10 minutes');
  assert.equal((await verify(stale)).body.code, 'code_expired');
});

test('new challenges do not buy unlimited guesses', async () => {
  for (let round = 0; round < 3; round += 1) {
    const guess = wrong(await challenge());
    await times(5, () => verify(guess));
  }
  assert.equal((await verify(await challenge())).status, 429);
});

test('a session ends after 12 idle hours, which background calls do not put off', async () => {
  const statusAfter = async (hours, idleHours) => {
    await age('sessions', 'last_active_at', `${hours} hours`);
    const headers = idleHours && { 'X-Idle-Seconds': idleHours * 3600 };
    return (await user.api.send('GET', '/clients', undefined, headers)).status;
  };
  assert.equal(await statusAfter(11), 200);
  assert.equal(await statusAfter(11, 11), 200);
  assert.equal(await statusAfter(2), 401);
});

test('a session ends after 30 days however active, and on signing out', async () => {
  await age('sessions', 'created_at', '30 days');
  assert.equal((await user.api.send('GET', '/auth/me')).status, 401);

  const { api } = await firm.addMember('Lee Ver');
  await api.post('/auth/logout');
  assert.equal((await api.send('GET', '/auth/me')).status, 401);
});

const resetToken = async () => {
  const arrival = once(mail.arrivals, 'mail');
  await visitor.post('/auth/request-reset', { email: user.email });
  const [message] = await arrival;
  return new URL(linkIn(message)).searchParams.get('token');
};
const setPassword = (token, password) =>
  visitor.send('POST', '/auth/set-password', { token, password });

test('a reset link works once, outlasts a weak password, and ends other sessions', async () => {
  const token = await resetToken();
  assert.equal(
    (await setPassword(token, 'short')).body.fields.password,
    'Use at least 12 characters',
  );
  assert.equal(
    countOf(await times(3, () => setPassword(token, 'a brand new phrase')), 'link_expired'),
    2,
  );
  assert.equal((await login('a brand new phrase')).status, 200);
  assert.equal((await user.api.send('GET', '/auth/me')).status, 401);
});

test('a reset link expires', async () => {
  const token = await resetToken();
  await age('password_links', 'expires_at', '1 hour');
  assert.equal((await setPassword(token, 'a brand new phrase')).body.code, 'link_expired');
});
