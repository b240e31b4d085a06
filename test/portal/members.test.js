import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { inTransaction } from '../../backend/config/database.js';
import { updateMember } from '../../backend/services/accounts/memberService.js';
import { createRoom, roomsOwnedBy } from '../../backend/services/rooms/roomService.js';
import { linkIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { Refusal } from '../../domain/refusal.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator } from '../support/portal.js';

let backend, firm, admin, portal;

before(async () => (backend = await startBackend()));
beforeEach(async () => {
  firm = await createTestFirm(backend);
  admin = await addAdministrator(backend, firm);
  portal = admin.portal;
});
after(() => backend.stop());

const invitation = (role = 'attorney') => ({
  displayName: 'Nia Newcomer',
  email: `${randomUUID()}@firm.example`,
  role,
});

const mailsTo = ({ email }) => backend.mail.inbox.filter(({ to }) => to === email);

const followLink = async (mail) => {
  const token = new URL(linkIn(mail)).searchParams.get('token');
  return (await admin.api.send('POST', '/auth/set-password', { token, password: token })).status;
};

const sessionStatus = async ({ api }) => (await api.send('GET', '/auth/me')).status;

test('an invitation mails one link, even on a double click, and a new one replaces it', async () => {
  const invitee = invitation();
  const pages = await Promise.all([1, 2].map(() => portal.post('/admin/members/new', invitee)));
  for (const { text } of pages) assert.match(text, /An invitation is on its way.*Invited/);
  assert.equal(mailsTo(invitee).length, 1);

  await portal.post(`${pages[0].path}/invitation`);
  const [latest, first] = mailsTo(invitee);
  assert.equal(await followLink(first), 422);
  assert.equal(await followLink(latest), 200);
  assert.match((await portal.get(pages[0].path)).text, /Active/);
  assert.equal((await portal.post(`${pages[0].path}/invitation`)).status, 409);
});

test('a refused invitation keeps what was typed, as text', async () => {
  const typed = { displayName: '"><b>Nia</b>', email: firm.reader.email, role: 'admin' };
  const { status, html, text } = await portal.post('/admin/members/new', typed);
  assert.equal(status, 422);
  assert.match(text, /already has an account/);
  assert.ok(html.includes('value="&#34;&gt;&lt;b&gt;Nia&lt;/b&gt;"'));
  assert.match(html, /value="admin" selected/);
  assert.equal((await portal.post('/admin/members/new', invitation('external'))).status, 422);
});

test('an invitation whose mail fails says so, and offers to invite again', async (t) => {
  t.mock.method(backend.context.mail, 'send', () => Promise.reject(new Refusal('delivery_failed')));
  const { text } = await portal.post('/admin/members/new', invitation());
  assert.match(text, /Nia Newcomer.*e-mail could not be sent.*Invite again/);
});

test('ending a member’s sessions signs out their tablet and nobody else’s', async () => {
  await portal.post(`/admin/members/${firm.attorney.id}/end-sessions`);
  assert.equal(await sessionStatus(firm.attorney), 401);
  assert.equal(await sessionStatus(firm.reader), 200);
});

test('disabling ends sessions and invitations, and enabling brings neither back', async () => {
  const invitee = invitation();
  const { path } = await portal.post('/admin/members/new', invitee);
  for (const page of [path, `/admin/members/${firm.attorney.id}`]) {
    assert.match((await portal.post(`${page}/disable`)).text, /can no longer sign in/);
    assert.match((await portal.post(`${page}/enable`)).text, /can sign in again/);
  }
  assert.equal(await sessionStatus(firm.attorney), 401);
  assert.equal(await followLink(mailsTo(invitee)[0]), 422);
});

test('a new name or number keeps the session, and a new role ends it', async () => {
  const other = await addAdministrator(backend, firm);
  const profile = { displayName: 'Renamed', role: 'admin', mobile: '+1 (416) 555-0123' };
  const save = (changes) => portal.post(`/admin/members/${other.id}`, { ...profile, ...changes });

  assert.match((await save({ mobile: '416 555 0123' })).text, /Start with the country code/);
  assert.match((await save()).html, /value="\+14165550123"/);
  assert.equal((await other.portal.get('/admin')).path, '/admin');
  await save({ role: 'attorney' });
  assert.equal((await other.portal.get('/admin')).path, '/admin/sign-in');
});

test('saving a page that was left open does not give back a role', async () => {
  const other = await firm.addMember('Former Admin', 'admin');
  await firm.run(updateMember, other.id, { role: 'attorney' });
  const staleForm = { displayName: 'Renamed', role: 'admin', roleWas: 'admin' };
  const { text } = await portal.post(`/admin/members/${other.id}`, staleForm);
  assert.match(text, /Renamed Attorney ·/);
});

test('the last administrator who can sign in is neither demoted nor disabled', async () => {
  await givePassword(backend.context, admin, randomUUID());
  const successor = invitation('admin');
  await portal.post('/admin/members/new', successor);
  const page = `/admin/members/${admin.id}`;
  for (const path of [page, `${page}/disable`]) {
    assert.match((await portal.post(path, { role: 'attorney' })).text, /last administrator/);
  }

  await followLink(mailsTo(successor)[0]);
  assert.match((await portal.post(`${page}/disable`)).path, /^\/admin\/sign-in/);
});

test('of administrators who are all removed at once, one stays', async () => {
  const others = await Promise.all([1, 2, 3, 4, 5].map(() => firm.addMember('Other', 'admin')));
  const results = await Promise.allSettled(
    [admin, ...others].map(({ id }, index) =>
      firm.run(updateMember, id, index % 2 ? { disabled: true } : { role: 'attorney' }),
    ),
  );
  assert.deepEqual(
    results.flatMap(({ reason }) => reason?.code ?? []),
    ['last_administrator'],
  );
});

test('a leaver’s rooms pass to a colleague', async () => {
  const room = { id: randomUUID(), clientId: firm.client.id, name: 'Project Heron' };
  await inTransaction(backend.context, (tx) => createRoom(tx, firm.attorney.actor, room));
  const page = `/admin/members/${firm.attorney.id}`;
  await portal.post(`${page}/disable`);
  assert.match((await portal.get(`${page}/rooms`)).text, /Project Heron.*Rex Reader/);
  assert.equal((await portal.post(`${page}/rooms`, { toUserId: admin.id })).status, 422);

  const { text } = await portal.post(`${page}/rooms`, { toUserId: firm.reader.id });
  assert.match(text, /Passed 1 data room to Rex Reader/);
  assert.equal((await firm.run(roomsOwnedBy, firm.reader.id))[0].id, room.id);
});
