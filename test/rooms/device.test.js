import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, todayIn } from '../../domain/dates.js';
import { signOut } from '../../src/services/accountService.js';
import { changeRole, removeMember, updateRoom } from '../../src/services/rooms/ownerCommands.js';
import {
  addDocuments,
  createRoom,
  invite,
  uploadRoomVersion,
} from '../../src/services/rooms/roomCommands.js';
import { openRoomFile } from '../../src/services/rooms/roomFiles.js';
import { CACHE_FOLDER, SCRATCH_FOLDER } from '../../src/services/sync/folders.js';
import { startBackend } from '../support/backend.js';
import { NO_NETWORK, pickedPdf, startTablet } from '../support/device.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom, uploadVersion } from '../support/rooms.js';

const HOUR_MS = 60 * 60 * 1000;

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner, reader } = firm;
after(backend.stop);

/** A tablet that has opened a room, which holds one document. */
const tabletIn = async (room, user) => {
  await room.upload('Lease');
  const tablet = await startTablet(backend, user);
  await tablet.device.snapshots.open('room', room.id);
  await tablet.sync();
  const {
    rooms: [seen],
    roomDocuments: [document],
  } = tablet.snapshot('room', room);
  return {
    tablet,
    seen,
    document,
    read: () => openRoomFile(tablet.device, { room: seen, document, version: document }),
    cachedFiles: async () => (await tablet.device.adapters.files.list(CACHE_FOLDER)).length,
    views: async () => (await room.list('events')).filter(({ action }) => action === 'view'),
  };
};

test('only a real open caches a file, and each open counts once', async () => {
  const room = await openRoom(firm);
  const { tablet, read, cachedFiles, views } = await tabletIn(
    room,
    await room.invite(reader, 'viewer'),
  );
  assert.deepEqual([await cachedFiles(), (await views()).length], [0, 0]);

  for (const opens of [1, 2]) {
    await read();
    await tablet.sync();
    assert.deepEqual([await cachedFiles(), (await views()).length], [1, opens]);
  }
  await owner.api.patch(room.path, { status: 'closed' });
  await tablet.sync();
  assert.deepEqual([await cachedFiles(), tablet.snapshot('room', room)], [0, undefined]);
});

test('a view made offline cannot be discarded, survives sign-out and keeps its time', async () => {
  const room = await openRoom(firm);
  const { tablet, read, views } = await tabletIn(room, await room.invite(reader, 'viewer'));
  await read();
  Object.assign(tablet, { network: NO_NETWORK, clockSkew: -3 * HOUR_MS });
  await read();
  const [queued] = tablet.pending();

  await tablet.device.queue.discard(queued);
  await signOut(tablet.device);
  await owner.api.patch(room.path, { status: 'closed' });
  tablet.clockSkew = 0;
  await tablet.signIn(reader);
  await tablet.reconnect();

  const [{ at, receivedAt }, ...earlier] = await views();
  assert.deepEqual([at, earlier.length, tablet.pending()], [queued.payload.at, 1, []]);
  assert.ok(new Date(receivedAt) - new Date(at) >= 3 * HOUR_MS);
});

test('an outsider’s device keeps no file', async () => {
  const room = await openRoom(firm);
  const { tablet, read, cachedFiles } = await tabletIn(room, await room.admit('Vi', 'editor', 'A'));
  await read();
  tablet.network = NO_NETWORK;
  assert.equal(await cachedFiles(), 0);
  await assert.rejects(read(), { code: 'offline' });

  await tablet.restart();
  assert.deepEqual(await tablet.device.adapters.files.list(SCRATCH_FOLDER), []);
});

test('a cached file does not open once the room has expired, and goes, even offline', async (t) => {
  const room = await openRoom(firm, { expiresOn: addDays(todayIn(firm.timeZone), 1) });
  const { tablet, read, cachedFiles } = await tabletIn(room, await room.invite(reader, 'viewer'));
  await read();
  tablet.network = NO_NETWORK;
  let now = Date.now();
  t.mock.method(Date, 'now', () => now);
  for (const end = now + 72 * HOUR_MS; now < end; now += 6 * HOUR_MS) {
    await tablet.device.session.touch();
  }
  await assert.rejects(read(), { code: 'not_found' });

  await tablet.sync();
  assert.deepEqual([await cachedFiles(), tablet.snapshot('room', room)], [0, undefined]);
  assert.ok(tablet.snapshot('clients'), 'the session and the rest of the cache stay');
});

test('a room is created, filled and opened to a bidder offline, and arrives in order', async () => {
  const source = await firm.add.document(await firm.add.entity());
  const tablet = await startTablet(backend, owner);
  const { device } = tablet;
  await tablet.sync();
  tablet.network = NO_NETWORK;

  const id = await createRoom(device, firm.client, { clientId: firm.client.id, name: 'In flight' });
  const [room] = tablet.snapshot('room', { id }).rooms;
  await invite(
    device,
    { room, members: [] },
    { email: 'bid@else.example', role: 'viewer', party: 'A' },
  );
  const items = [{ document: source }, { file: pickedPdf(await makePdf('Teaser')) }];
  await addDocuments(device, room, { items, folder: 'Deal', audience: ['A'] });
  await tablet.sync();
  await tablet.restart();
  assert.equal(tablet.snapshot('room', room).roomDocuments.length, 2);
  await tablet.reconnect();

  const { roomDocuments, roomMembers } = tablet.snapshot('room', room);
  assert.deepEqual(tablet.pending(), []);
  assert.deepEqual(
    roomDocuments.map(({ index, title, audience }) => [index, title, audience]),
    [
      ['1.1', 'Agreement', ['A']],
      ['1.2', 'paper', ['A']],
    ],
  );

  tablet.network = NO_NETWORK;
  await assert.rejects(removeMember(tablet.device, roomMembers[1]), { code: 'offline' });
  assert.deepEqual(tablet.snapshot('room', room).roomMembers, roomMembers);
});

test('a version queued behind a colleague’s is a conflict, and "Keep mine" adds it on top', async () => {
  const room = await openRoom(firm);
  const { tablet, seen, document } = await tabletIn(room, await room.admit('Ed', 'editor', 'A'));
  await uploadRoomVersion(tablet.device, seen, document, {
    file: pickedPdf(await makePdf('Mine')),
  });
  await uploadVersion(await room.admit('Di', 'editor', 'A'), document, 'Theirs');
  await tablet.sync();

  const [change] = tablet.pending();
  assert.deepEqual([change.status, change.refusal.current.updatedByName], ['conflict', 'Di']);
  await tablet.device.queue.keepMine(change);
  await tablet.sync();
  const [{ versions }] = tablet.snapshot('room', room).roomDocuments;
  assert.deepEqual(
    versions.map(({ uploadedByName }) => uploadedByName),
    [firm.name, 'Di', 'Ed'],
  );
});

test('a queued addition brings the version that was chosen, and not a colleague’s later one', async () => {
  const room = await openRoom(firm);
  const source = await firm.add.document(await firm.add.entity());
  const { tablet, seen } = await tabletIn(room, owner);
  const add = (document) =>
    addDocuments(tablet.device, seen, { items: [{ document }], audience: 'everyone' });
  await assert.rejects(add({ ...source, fileVersion: 2, queuedAs: 'a.pdf' }), /has synced/);
  await add(source);
  await uploadVersion(owner, source, 'With privileged notes');
  await tablet.sync();

  const [, { sha256, hasNewerSource }] = await room.list('documents');
  assert.deepEqual([sha256, hasNewerSource], [source.sha256, true]);
});

test('a resent invitation that waited in the queue undoes no removal and no change of role', async () => {
  const room = await openRoom(firm);
  const members = [];
  for (const name of ['Removed', 'Demoted', 'Unchanged']) {
    members.push((await room.admit(name, 'editor', 'A')).member);
  }
  const { tablet, seen } = await tabletIn(room, owner);
  const [removed, demoted, unchanged] = members;
  for (const member of [...members, unchanged]) {
    await invite(tablet.device, { room: seen, members }, member);
  }
  await removeMember(tablet.device, removed);
  await changeRole(tablet.device, demoted, 'viewer');
  await tablet.sync();

  assert.deepEqual(
    (await room.list('members')).slice(1).map(({ name, role }) => `${name} ${role}`),
    ['Demoted viewer', 'Unchanged editor'],
  );
  assert.deepEqual(
    tablet.pending().map(({ recordId, status }) => [recordId, status]),
    [removed, demoted].map(({ id }) => [id, 'refused']),
  );
});

test('a view made offline keeps the title that was read', async () => {
  const room = await openRoom(firm);
  const { tablet, document, read, views } = await tabletIn(
    room,
    await room.invite(reader, 'viewer'),
  );
  await read();
  Object.assign(tablet, { network: NO_NETWORK, clockSkew: -HOUR_MS });
  await read();
  for (const title of ['Old lease', 'Expired lease']) {
    await owner.api.patch(`${room.path}/documents/${document.id}`, { title });
  }
  await tablet.reconnect();
  const [{ title, at }] = await views();
  assert.equal(title, 'Lease');

  const latecomer = await room.admit('Vi', 'viewer', 'A');
  await latecomer.api.post(`${room.path}/events`, { documentId: document.id, action: 'view', at });
  assert.equal((await room.list('events', latecomer))[0].title, 'Expired lease');
});

test('a room form does not overwrite a change that synced in while it was open, until saved again', async () => {
  const room = await openRoom(firm);
  const { tablet, seen } = await tabletIn(room, owner);
  await owner.api.patch(room.path, { name: 'From the desk' });
  await tablet.sync();

  const save = () => updateRoom(tablet.device, seen, { name: 'From the tablet' });
  await assert.rejects(save(), { code: 'version_conflict' });
  await save();
  assert.equal((await owner.api.get(room.path)).name, 'From the tablet');
});
