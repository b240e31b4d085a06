import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inTransaction } from '../../backend/config/database.js';
import { insertRecords } from '../../backend/services/records/recordRows.js';
import { startBackend } from '../support/backend.js';
import { createTestDesktop } from '../support/desktop.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
after(backend.stop);

/** A firm whose desktop has read the feed to its end. `poll` reads the next page. */
const followedFirm = async () => {
  const firm = await createTestFirm(backend);
  const other = await firm.addClient('Birch Group');
  const desktop = await createTestDesktop(backend, firm);
  let { cursor } = await desktop.api.get('/changes');
  const poll = async () => {
    const page = await desktop.api.get(`/changes?cursor=${cursor}`);
    cursor = page.cursor;
    return { ...page, names: page.items.map(({ record }) => record.holderName) };
  };

  /** Adds holders in one transaction, which commits only after `meanwhile`. */
  const addHolders = (names, meanwhile) =>
    inTransaction(backend.context, async (tx) => {
      const holder = { clientId: other.id, holderType: 'person' };
      const holders = names.map((holderName) => ({ ...holder, id: randomUUID(), holderName }));
      await insertRecords(tx, firm.attorney.actor, 'holders', holders);
      await meanwhile?.();
    });
  return { ...firm, desktop, poll, addHolders };
};

const numbered = (length) => Array.from({ length }, (_, index) => `Holder ${index}`);

test('the feed tells what a tablet changed, with the record and its references', async () => {
  const { attorney, desktop, poll } = await followedFirm();
  await attorney.api.patch(`/entities/${desktop.entity.id}`, {
    baseVersion: 1,
    status: 'dissolved',
  });
  await desktop.handOver();
  await (await createTestFirm(backend)).add.entity();

  const [{ action, actorName, before, after: now, record }, ...rest] = (await poll()).items;
  assert.deepEqual(
    [action, actorName, before, now, record.ref, record.clientRef, rest],
    [
      'update',
      'Ada Attorney',
      { status: 'active' },
      { status: 'dissolved' },
      'entity',
      'client',
      [],
    ],
  );
  assert.deepEqual((await poll()).items, []);
});

test('a data room’s documents are neither in the feed nor open to linking', async () => {
  const { add, attorney, client, desktop, poll } = await followedFirm();
  const source = await add.document(desktop.entity);
  const room = await attorney.api.post('/rooms', {
    id: randomUUID(),
    clientId: client.id,
    name: 'Deal',
    expiresOn: null,
  });
  const shared = { sourceDocumentId: source.id, audience: 'everyone' };
  const { documentId: id } = await attorney.api.post(`/rooms/${room.id}/documents`, shared);

  assert.deepEqual(
    (await poll()).items.map(({ record }) => record.id),
    [source.id],
  );
  assert.equal((await desktop.api.send('PUT', '/documents/copy/link', { id })).status, 404);
});

test('a change that commits late is not skipped, and does not hold up later ones', async () => {
  const { add, addHolders, poll } = await followedFirm();
  await addHolders(['Slow'], async () => {
    await add.person('Quick');
    assert.deepEqual((await poll()).names, ['Quick']);
  });
  assert.deepEqual((await poll()).names, ['Slow']);
});

test('nor is one that commits between two pages', async () => {
  const { addHolders, poll } = await followedFirm();
  const pages = [];
  await addHolders(['Slow'], async () => {
    await addHolders(numbered(600));
    pages.push(await poll());
  });
  pages.push(await poll(), await poll());
  assert.deepEqual(
    pages.map(({ more }) => more),
    [true, false, false],
  );
  assert.deepEqual(
    pages.flatMap(({ names }) => names),
    [...numbered(600), 'Slow'],
  );
});

test('under concurrent writers, every change arrives exactly once', async () => {
  const { addHolders, poll } = await followedFirm();
  const waiting = numbered(400);
  const writers = Array.from({ length: 6 }, async () => {
    while (waiting.length > 0) await addHolders([waiting.pop()]);
  });
  const seen = [];
  while (waiting.length > 0) seen.push(...(await poll()).names);
  await Promise.all(writers);
  seen.push(...(await poll()).names);
  assert.deepEqual(seen.sort(), numbered(400).sort());
});

test('a cursor that is damaged, or from a database that is further on, is refused', async () => {
  const { desktop } = await followedFirm();
  for (const text of ['nonsense', '9:1:', '1:1: 1:1: x', '\0', '9000000000000:9000000000000:']) {
    const cursor = Buffer.from(text).toString('base64url');
    const { status, body } = await desktop.api.send('GET', `/changes?cursor=${cursor}`);
    assert.deepEqual([status, Object.keys(body.fields)], [422, ['cursor']]);
  }
});
