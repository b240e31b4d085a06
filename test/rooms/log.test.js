import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { inTransaction } from '../../backend/config/database.js';
import { findDocument } from '../../backend/services/rooms/documents/documentReads.js';
import { CHECKED_AT_ONCE } from '../../backend/services/rooms/log/chainService.js';
import { logEvents } from '../../backend/services/rooms/log/eventService.js';
import { findSeat } from '../../backend/services/rooms/roomAccess.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom } from '../support/rooms.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner, reader } = firm;
const { db } = backend.context;
after(backend.stop);

const roomWithViews = async (count) => {
  const room = await openRoom(firm);
  const { id } = await room.upload('Lease');
  await inTransaction(backend.context, async (tx) => {
    const seat = await findSeat(tx, owner.actor, room.id);
    const document = await findDocument(tx, seat, id);
    await logEvents(
      tx,
      seat,
      Array(count).fill({ action: 'view', document, version: document.versions[0] }),
    );
  });
  return room;
};

const chainOf = async (room) => (await owner.api.get(`${room.path}/activity`)).chain;
const csvOf = async (room, user = owner) => String(await user.api.get(`${room.path}/events.csv`));

const tamper = (room, change, sequence) =>
  db.query(`ALTER TABLE room_events DISABLE TRIGGER append_only;
    ${change} WHERE room_id = '${room.id}' AND sequence = ${sequence};
    ALTER TABLE room_events ENABLE TRIGGER append_only`);

test('renaming or removing a document does not rewrite its history', async () => {
  const room = await openRoom(firm);
  const { id } = await room.upload('First title');
  await owner.api.get(`/documents/${id}/preview`);
  const before = await room.list('events');
  await owner.api.patch(`${room.path}/documents/${id}`, { title: 'Second title' });
  await owner.api.delete(`${room.path}/documents/${id}`);

  const [removal, ...earlier] = await room.list('events');
  assert.deepEqual(earlier, before);
  assert.deepEqual(
    [earlier[0].title, removal.title, removal.action],
    ['First title', 'Second title', 'remove'],
  );
  assert.equal((await owner.api.send('GET', `/documents/${id}/preview`)).status, 404);
  assert.equal((await chainOf(room)).status, 'verified');
});

test('the database refuses to change the log', async () => {
  for (const change of [
    `UPDATE room_events SET title = ''`,
    'DELETE FROM room_events',
    'TRUNCATE room_events',
  ]) {
    await assert.rejects(db.query(change), /append-only/);
  }
});

test('an altered or missing row shows, in the mark and in the export', async () => {
  for (const [change, sequence] of [
    [`UPDATE room_events SET at = at - interval '1 millisecond'`, 2],
    [`UPDATE room_events SET email = 'else@else.example'`, 1],
    ['DELETE FROM room_events', 1],
    ['DELETE FROM room_events', 3],
    ['DELETE FROM room_events', 4],
  ]) {
    const room = await roomWithViews(3);
    assert.doesNotMatch(await csvOf(room), /ALTERED/);
    await tamper(room, change, sequence);
    assert.deepEqual(await chainOf(room), { status: 'broken', length: 4, brokenAt: sequence });
    assert.match(await csvOf(room), /ALTERED/);
  }
});

test('a long log is checked from end to end in the background', async () => {
  const [whole, broken] = [
    await roomWithViews(CHECKED_AT_ONCE + 50),
    await roomWithViews(CHECKED_AT_ONCE + 50),
  ];
  await tamper(broken, 'DELETE FROM room_events', 7);
  const signal = AbortSignal.timeout(60_000);
  const outcome = async (room) => {
    assert.equal((await chainOf(room)).status, 'checking');
    while ((await chainOf(room)).status === 'checking') await sleep(25, null, { signal });
    return chainOf(room);
  };

  assert.equal((await outcome(whole)).status, 'verified');
  assert.equal((await outcome(broken)).brokenAt, 7);
  assert.equal(
    parse(await csvOf(whole), { columns: true, bom: true }).length,
    CHECKED_AT_ONCE + 51,
  );
});

test('views made at once keep one chain, and the totals, filters and pages agree with it', async () => {
  const room = await roomWithViews(199);
  const viewer = await room.admit('Vi', 'viewer', 'A');
  const { id } = await room.upload('Charter');
  await Promise.all(
    [viewer, owner, viewer, owner, viewer].map(({ api }) => api.get(`/documents/${id}/preview`)),
  );

  const seen = [];
  for (let page = { next: '' }; page.next !== null; seen.push(...page.items)) {
    page = await owner.api.get(`${room.path}/events${page.next && `?after=${page.next}`}`);
  }
  const { counts, chain } = await owner.api.get(`${room.path}/activity`);
  assert.deepEqual(
    [chain.status, seen.length, new Set(seen.map((event) => event.id)).size],
    ['verified', 206, 206],
  );
  assert.deepEqual(
    counts.map(({ views }) => views).sort((x, y) => x - y),
    [2, 3, 199],
  );
  assert.equal((await room.list(`events?userId=${viewer.id}`)).length, 3);
  assert.equal((await room.list(`events?userId=${owner.id}&documentId=${id}`)).length, 3);
});

test('a posted view keeps both its times, counts once, and is taken even after closing', async () => {
  const room = await openRoom(firm);
  const { member } = await room.invite(reader, 'viewer');
  const { id: documentId } = await room.upload('Lease');
  await owner.api.patch(room.path, { status: 'closed' });
  await owner.api.delete(`${room.path}/members/${member.id}`);
  await owner.api.delete(`${room.path}/documents/${documentId}`);

  const view = {
    id: randomUUID(),
    documentId,
    action: 'view',
    at: '2024-03-01T07:02:00-05:00',
    userId: owner.id,
  };
  const post = (fields) => reader.api.post(`${room.path}/events`, { ...view, ...fields });
  assert.deepEqual(await post(), await post());
  for (const fields of [
    { action: 'download' },
    { at: 'yesterday' },
    { at: '0000-01-01T00:00:00Z' },
  ]) {
    await assert.rejects(post(fields), /422/);
  }

  const [event, previous] = await room.list('events');
  assert.deepEqual(
    [event.userId, event.at, previous.action],
    [reader.id, '2024-03-01T12:02:00.000Z', 'remove'],
  );
  assert.ok(event.receivedAt >= previous.at);
});

test('no title in an export acts as a formula, and the file carries a chain of its own', async () => {
  const room = await openRoom(firm);
  const viewer = await room.admit('@Vi', 'viewer', '+A');
  const titles = ['=HYPERLINK("http://else.example")', '-1+1', 'a;=1\r\n=2'];
  for (const title of titles)
    await viewer.api.get(`/documents/${(await room.upload(title)).id}/preview`);

  const rows = parse(await csvOf(room, viewer), { columns: true, bom: true, raw: true });
  assert.deepEqual(
    rows.map(({ record }) => [record.Number, record.Name, record.Party, record.Document]),
    [
      ['1', "'@Vi", "'+A", `'${titles[0]}`],
      ['2', "'@Vi", "'+A", "'-1+1"],
      ['3', "'@Vi", "'+A", titles[2]],
    ],
  );
  let hash = '';
  for (const { raw, record } of rows) {
    hash = createHash('sha256')
      .update(hash + raw.slice(0, raw.lastIndexOf(',')))
      .digest('hex');
    assert.equal(record.Hash, hash);
  }
});
