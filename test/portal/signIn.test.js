import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { after, before, beforeEach, test } from 'node:test';
import { listen } from '../../backend/serve.js';
import { updateMember } from '../../backend/services/accounts/memberService.js';
import { codeIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { visitPortal } from '../support/portal.js';

const password = randomUUID();
const gateway = { messages: [], status: 202 };
let backend, firm, server;

before(async () => {
  server = await listen({ port: 0, host: '127.0.0.1' });
  server.on('request', async (req, res) => {
    gateway.messages.push({ authorization: req.headers.authorization, ...(await json(req)) });
    res.writeHead(gateway.status).end();
  });
  backend = await startBackend({
    PUBLIC_URL: 'https://records.firm.example',
    SMS_URL: `http://127.0.0.1:${server.address().port}/messages`,
    SMS_TOKEN: 'gateway-token',
  });
  firm = await createTestFirm(backend);
});
beforeEach(() => Object.assign(gateway, { messages: [], status: 202 }));
after(() => backend.stop().finally(() => server.close()));

const addAccount = async (role, mobile = null) => {
  const member = await firm.addMember('Sam Member', role);
  await givePassword(backend.context, member, password);
  await firm.run(updateMember, member.id, { mobile });
  return { email: member.email, password };
};

const mailTo = ({ email }) => backend.mail.inbox.find(({ to }) => to === email);

const challengeIn = ({ html }) => html.match(/name="challengeId" value="(.*?)"/)[1];

const enterPassword = async (login) => {
  const portal = visitPortal(backend.url);
  await portal.get('/admin');
  return { portal, page: await portal.post('/admin/sign-in', login) };
};

test('a password and then a code open the page that was asked for, under a new cookie', async () => {
  const login = await addAccount('admin');
  const { portal, page } = await enterPassword(login);
  const challengeId = challengeIn(page);
  const earlierCookies = new Map(portal.cookies);

  const { path } = await portal.get('/admin/clients?q=alder');
  assert.equal(path, '/admin/sign-in?next=%2Fadmin%2Fclients%3Fq%3Dalder');
  const verify = (code) => portal.post(path.replace('?', '/code?'), { challengeId, code });

  const code = codeIn(mailTo(login));
  const refused = await verify(code === '000000' ? '000001' : '000000');
  assert.match(refused.text, /That code is not right/);
  assert.equal(challengeIn(refused), challengeId);

  assert.equal((await verify(code)).path, '/admin/clients?q=alder');
  assert.equal(
    (await visitPortal(backend.url, earlierCookies).get('/admin')).path,
    '/admin/sign-in',
  );
});

test('sign-in leads only into the portal, and signing out ends the session', async () => {
  const login = await addAccount('admin');
  const { portal, page } = await enterPassword(login);
  const verification = { challengeId: challengeIn(page), code: codeIn(mailTo(login)) };
  assert.equal(
    (await portal.post('/admin/sign-in/code?next=/health', verification)).path,
    '/admin',
  );

  const copy = visitPortal(backend.url, new Map(portal.cookies));
  assert.match((await portal.post('/admin/sign-out')).text, /You have signed out/);
  assert.equal((await copy.get('/admin')).path, '/admin/sign-in');
});

test('the cookie is httpOnly, SameSite, secure and for the portal alone', async () => {
  const { headers } = await visitPortal(backend.url).get('/admin/sign-in');
  const [, ...attributes] = headers.getSetCookie()[0].split('; ');
  assert.deepEqual(attributes.sort(), ['HttpOnly', 'Path=/admin', 'SameSite=Lax', 'Secure']);
});

test('a wrong password keeps the e-mail, and never comes back in the page', async () => {
  const { email } = await addAccount('admin');
  const { page } = await enterPassword({ email, password: 'not the right one' });
  assert.equal(page.status, 401);
  assert.match(page.text, /Incorrect e-mail or password/);
  assert.ok(page.html.includes(email) && !page.html.includes('not the right one'));
});

test('an attorney cannot enter, even with a code from the app', async () => {
  const login = await addAccount('attorney');
  const { portal, page } = await enterPassword(login);
  assert.equal(page.status, 403);
  assert.equal(mailTo(login), undefined);

  const { challengeId } = await apiFor(backend.url).post('/auth/login', login);
  const code = codeIn(mailTo(login));
  assert.equal((await portal.post('/admin/sign-in/code', { challengeId, code })).status, 403);
  assert.equal((await portal.get('/admin')).path, '/admin/sign-in');
});

test('a member with a mobile number gets the code by SMS alone', async () => {
  const login = await addAccount('attorney', '+44 (0)20 7946-0123');
  const api = apiFor(backend.url);
  const { challengeId, sentBy } = await api.post('/auth/login', login);
  const [message] = gateway.messages;
  assert.deepEqual(
    [sentBy, message.to, message.authorization, mailTo(login)],
    ['sms', '+442079460123', 'Bearer gateway-token', undefined],
  );
  const { user } = await api.post('/auth/verify', { challengeId, code: codeIn(message) });
  assert.equal(user.email, login.email);

  const { page } = await enterPassword(await addAccount('admin', '+14165550123'));
  assert.match(page.text, /code to your mobile/);
});

test('when the gateway fails, the code goes by mail and stays out of the log', async () => {
  gateway.status = 503;
  const login = await addAccount('attorney', '+14165550123');
  const { sentBy } = await apiFor(backend.url).post('/auth/login', login);
  assert.equal(sentBy, undefined);
  const line = backend.logs.find((logged) => logged.includes('not sent by SMS'));
  assert.doesNotMatch(line, new RegExp(`${codeIn(mailTo(login))}|4165550123|gateway-token`));
});

test('the limit by address covers the portal’s sign-in', async () => {
  const login = await addAccount('admin');
  await enterPassword(login);
  await backend.context.db.query(`UPDATE throttles SET hits = 1000000 WHERE key LIKE 'address:%'`);
  const { page } = await enterPassword(login);
  await backend.context.db.query('DELETE FROM throttles');
  assert.equal(page.status, 429);
  assert.match(page.text, /Too many attempts/);
});
