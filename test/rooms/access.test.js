import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { passRooms } from '../../backend/services/rooms/roomService.js';
import { codeIn, linkIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { addDays, todayIn } from '../../domain/dates.js';
import { Refusal } from '../../domain/refusal.js';
import { standingOf } from '../../domain/rooms/access.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom } from '../support/rooms.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner, reader } = firm;
const anonymous = apiFor(backend.url);
const PASSWORD = 'a long enough password';
after(backend.stop);

const statusOf = async ({ api }, ...request) => (await api.send(...request)).status;
const mailTo = (email) => backend.mail.inbox.find(({ to }) => to === email);

const reach = async (user, room, document) => ({
  listed: (await user.api.get('/rooms')).items.some(({ id }) => id === room.id),
  room: await statusOf(user, 'GET', `${room.path}/contents`),
  file: await statusOf(user, 'GET', `/documents/${document.id}/preview`),
});
const INSIDE = { listed: true, room: 200, file: 200 };
const SHUT_OUT = { listed: false, room: 404, file: 404 };

const roomWithViewer = async () => {
  const room = await openRoom(firm);
  return {
    room,
    document: await room.upload('Lease'),
    viewer: await room.admit('Vi', 'viewer', 'A'),
  };
};

test('a room is open through its expiry day in the firm’s time zone', () => {
  const room = { status: 'open', expiresOn: '2027-03-31', timeZone: 'America/Vancouver' };
  assert.equal(standingOf(room, Date.parse('2027-04-01T06:59:59Z')), 'open');
  assert.equal(standingOf(room, Date.parse('2027-04-01T07:00:00Z')), 'expired');
});

test('expiry and closing hide a room from all but its owner, until it is reopened', async () => {
  const { room, document, viewer } = await roomWithViewer();
  const colleague = await room.invite(reader, 'editor');
  const today = todayIn(firm.timeZone);
  for (const [change, expected] of [
    [{ expiresOn: addDays(today, -1) }, SHUT_OUT],
    [{ expiresOn: addDays(today, 1) }, INSIDE],
    [{ status: 'closed' }, SHUT_OUT],
    [{ status: 'open' }, INSIDE],
  ]) {
    await owner.api.patch(room.path, change);
    assert.deepEqual(await reach(viewer, room, document), expected);
    assert.deepEqual(await reach(colleague, room, document), expected);
    assert.deepEqual(await reach(owner, room, document), INSIDE);
  }
  assert.equal(await statusOf(owner, 'PATCH', room.path, { baseVersion: 1, name: 'Stale' }), 409);
});

test('a change of role and a removal apply to the next request, and to a replayed one', async () => {
  const { room, document } = await roomWithViewer();
  const editor = await room.admit('Ed', 'editor', 'A');
  const member = `${room.path}/members/${editor.member.id}`;
  const form = { baseVersion: 1, file: await makePdf('Mark-up') };
  const upload = () =>
    statusOf(editor, 'POST', `/documents/${document.id}/versions`, form, {
      'Idempotency-Key': 'one',
    });

  assert.deepEqual([await upload(), await upload()], [201, 201]);
  assert.equal((await room.list('documents'))[0].versions.length, 2);
  await owner.api.patch(member, { role: 'viewer' });
  assert.equal(await upload(), 403);
  await owner.api.delete(member);
  assert.equal(await upload(), 404);
  assert.deepEqual(await reach(editor, room, document), SHUT_OUT);
});

test('only the owner invites, removes, closes and sets audiences', async () => {
  const { room, document, viewer } = await roomWithViewer();
  const colleague = await room.invite(await firm.addMember('Col'), 'editor');
  await firm.grant(colleague, firm.client, 'edit');
  for (const request of [
    ['POST', `${room.path}/invites`, { email: 'friend@else.example', role: 'viewer' }],
    ['DELETE', `${room.path}/members/${viewer.member.id}`],
    ['PATCH', room.path, { status: 'closed' }],
    ['PATCH', `${room.path}/documents/${document.id}`, { audience: [] }],
    ['DELETE', `${room.path}/documents/${document.id}`],
    ['GET', `${room.path}/closing-record`],
  ]) {
    assert.equal(await statusOf(colleague, ...request), 403, request.join(' '));
  }
  assert.deepEqual((await room.upload('Note', { audience: 'everyone' }, colleague)).audience, []);
});

test('creating, inviting and adding from a minute book need edit access at that moment', async () => {
  const client = await firm.addClient('Birch Group');
  const source = await client.add.document(await client.add.entity());
  const room = await openRoom(firm, { clientId: client.id });
  const requests = [
    ['/rooms', { id: randomUUID(), clientId: client.id, name: 'Another' }],
    [`${room.path}/invites`, { email: 'late@else.example', role: 'viewer' }],
    [`${room.path}/documents`, { sourceDocumentId: source.id, audience: 'everyone' }],
  ];
  const sendAll = () =>
    Promise.all(
      requests.map(([path, body]) =>
        statusOf(owner, 'POST', path, body, { 'Idempotency-Key': path }),
      ),
    );

  assert.deepEqual(await sendAll(), [201, 201, 201]);
  await firm.grant(owner, client, 'read');
  assert.deepEqual(await sendAll(), [403, 403, 403]);
});

test('an address that was never verified gets no document', async () => {
  const { room, document, viewer } = await roomWithViewer();
  const email = 'unproven@else.example';
  const reply = await owner.api.post(`${room.path}/invites`, { email, role: 'viewer' });
  const token = new URL(linkIn(mailTo(email))).searchParams.get('token');
  const preview = (bearer) =>
    statusOf({ api: apiFor(backend.url, bearer) }, 'GET', `/documents/${document.id}/preview`);

  assert.ok(!JSON.stringify(reply).includes(token));
  assert.equal(
    (await anonymous.send('POST', '/auth/login', { email, password: PASSWORD })).status,
    401,
  );
  assert.equal(await preview(token), 401);

  // A forwarded link sets a password, but the code still goes to the invited address.
  await anonymous.post('/auth/set-password', { token, password: PASSWORD });
  const { challengeId } = await anonymous.post('/auth/login', { email, password: PASSWORD });
  assert.equal(await preview(challengeId), 401);
  assert.equal(await preview((await firm.addMember('Stranger', 'external')).token), 404);
  assert.deepEqual(
    (await room.list('events')).map(({ action }) => action),
    ['add'],
  );
  assert.equal(await preview(viewer.token), 200);
});

test('a mail scanner that opens the invitation first does not spoil it', async () => {
  const { room, document } = await roomWithViewer();
  const email = 'scanned@else.example';
  await owner.api.post(`${room.path}/invites`, { email: ' Scanned@Else.example', role: 'viewer' });
  const link = new URL(linkIn(mailTo(email)));
  for (const method of ['HEAD', 'GET', 'GET']) await (await fetch(link, { method })).arrayBuffer();

  assert.equal(link.searchParams.get('next'), `rooms/${room.id}`);
  await anonymous.post('/auth/set-password', {
    token: link.searchParams.get('token'),
    password: PASSWORD,
  });
  const { challengeId } = await anonymous.post('/auth/login', { email, password: PASSWORD });
  const { token, user } = await anonymous.post('/auth/verify', {
    challengeId,
    code: codeIn(mailTo(email)),
  });
  const invitee = { api: apiFor(backend.url, token) };
  assert.deepEqual([user.role, user.firmId], ['external', null]);
  assert.deepEqual(await reach(invitee, room, document), INSIDE);
  assert.deepEqual(
    (await room.list('members', invitee)).map(({ party }) => party),
    [email],
  );
});

test('an attorney of another firm just signs in, and is an outsider', async () => {
  const { room, document } = await roomWithViewer();
  const { attorney: guest } = await createTestFirm(backend);
  await givePassword(backend.context, guest, PASSWORD);
  const { member } = await room.invite(guest, 'viewer', 'B');

  assert.deepEqual([member.userId, member.party], [null, 'B']);
  assert.equal(linkIn(mailTo(guest.email)), `${backend.url}/app${room.path}`);
  assert.deepEqual(await reach(guest, room, document), INSIDE);
  assert.deepEqual(
    (await room.list('members', guest)).map(({ userId }) => userId),
    [guest.id],
  );
});

test('inviting again resends, says when mail failed, and never moves anyone to a rival', async (t) => {
  const { room, viewer } = await roomWithViewer();
  const again = (party) =>
    statusOf(owner, 'POST', `${room.path}/invites`, { email: viewer.email, role: 'viewer', party });
  const stored = async () =>
    (await room.list('members'))
      .filter(({ isOwner }) => !isOwner)
      .map(({ party, mailFailed }) => [party, mailFailed]);

  const failure = new Refusal('delivery_failed', 'The e-mail could not be sent.');
  t.mock.method(backend.context.mail, 'send', () => Promise.reject(failure), { times: 1 });
  assert.deepEqual([await again(), await stored()], [503, [['A', true]]]);
  assert.deepEqual([await again('a'), await stored()], [201, [['A', false]]]);
  assert.deepEqual([await again('B'), await stored()], [422, [['A', false]]]);
});

test('a leaver’s rooms pass to a colleague', async () => {
  const other = await createTestFirm(backend);
  const room = await openRoom(other);
  const document = await room.upload('Lease');
  const fromUserId = other.attorney.id;

  await assert.rejects(
    other.run(passRooms, { fromUserId, toUserId: reader.id }),
    /another attorney/,
  );
  assert.equal(await other.run(passRooms, { fromUserId, toUserId: other.reader.id }), 1);
  assert.equal((await other.reader.api.get(room.path)).isOwner, true);
  assert.deepEqual(await reach(other.attorney, room, document), SHUT_OUT);
});
