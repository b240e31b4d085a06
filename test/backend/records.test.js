import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { allRows } from '../../backend/config/database.js';
import { PAGE_SIZE } from '../../backend/services/records/recordReads.js';
import { insertRecords } from '../../backend/services/records/recordRows.js';
import { restoreRecord } from '../../backend/services/records/recordService.js';
import { addDays, todayIn } from '../../domain/dates.js';
import { newRecord } from '../../domain/records/editing.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const { db } = backend.context;
const firm = await createTestFirm(backend);
const {
  add,
  attorney: { api },
} = firm;
after(backend.stop);

test('of racing updates on one version, one wins', async () => {
  const { id } = await add.entity();
  const replies = await Promise.all(
    [...'ABCDEF'].map((legalName) =>
      api.send('PATCH', `/entities/${id}`, { baseVersion: 1, legalName }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409, 409]);
});

test('an update needs a base version, and cannot move a record to another client', async () => {
  const { id, clientId } = await add.entity();
  const other = await firm.addClient('Birch Group');
  assert.equal((await api.send('PATCH', `/entities/${id}`, { legalName: 'B' })).status, 422);
  const moved = await api.patch(`/entities/${id}`, {
    baseVersion: 1,
    legalName: 'B',
    clientId: other.id,
  });
  assert.equal(moved.clientId, clientId);
});

test('simultaneous copies of one request write once, and its key serves no other', async () => {
  const { id } = await add.entity();
  const key = { 'Idempotency-Key': randomUUID() };
  const rename = (legalName) =>
    api.send('PATCH', `/entities/${id}`, { baseVersion: 1, legalName }, key);
  const replies = await Promise.all(['B', 'B', 'B', 'B'].map(rename));
  assert.deepEqual(
    replies.map(({ body }) => body.version),
    [2, 2, 2, 2],
  );
  assert.equal((await rename('C')).body.code, 'key_reused');
});

test('a write commits with its audit row, and without one there is no write', async () => {
  const { id } = await add.entity('Before Ltd.');
  await api.patch(`/entities/${id}`, { baseVersion: 1, legalName: 'After Ltd.' });
  assert.deepEqual(
    await allRows(
      db,
      `SELECT user_id, before, after FROM audit_events WHERE record_id = $1 AND action = 'update'`,
      [id],
    ),
    [
      {
        user_id: firm.attorney.id,
        before: { legalName: 'Before Ltd.' },
        after: { legalName: 'After Ltd.' },
      },
    ],
  );

  await db.query(`ALTER TABLE audit_events ADD CHECK (after->>'legalName' <> 'Unaudited')`);
  assert.equal(
    (await api.send('PATCH', `/entities/${id}`, { baseVersion: 2, legalName: 'Unaudited' })).status,
    500,
  );
  assert.equal((await api.get(`/entities/${id}`)).legalName, 'After Ltd.');
});

test('an update is validated against the fields that it leaves alone', async () => {
  const { id } = await add.officer(await add.entity(), { startOn: '2020-06-01' });
  const { body } = await api.send('PATCH', `/officers/${id}`, {
    baseVersion: 1,
    endOn: '2020-05-31',
  });
  assert.deepEqual(body.fields, { endOn: 'The end date cannot be before the start date' });
});

test('deleting an entity hides its whole minute book, and restoring it brings all back', async () => {
  const entity = await add.entity();
  const paths = [
    `/entities/${entity.id}`,
    `/officers/${(await add.officer(entity)).id}`,
    `/documents/${(await add.document(entity)).id}/file`,
  ];
  const statuses = () =>
    Promise.all(paths.map(async (path) => (await api.send('GET', path)).status));
  await api.delete(`/entities/${entity.id}?baseVersion=1`);
  assert.deepEqual(await statuses(), [404, 404, 404]);
  await firm.run(restoreRecord, 'entities', entity.id);
  assert.deepEqual(await statuses(), [200, 200, 200]);
});

test('an entity is not deleted while it holds shares', async () => {
  const parent = await add.entity('Parent');
  const holder = await add.holderFor(parent);
  const common = await add.shareClass(await add.entity('Subsidiary'));
  const remove = () => api.send('DELETE', `/entities/${parent.id}?baseVersion=1`);
  await add.issue(common, holder, 10);
  assert.match((await remove()).body.message, /still holds shares.*dissolved/);
  await add.transfer(common, holder, await add.person('Buyer'), 10);
  assert.equal((await remove()).status, 200);
});

test('a filing is overdue by the firm’s own calendar', async () => {
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const { add: theirs } = await createTestFirm(backend, { timeZone });
    const entity = await theirs.entity();
    const today = todayIn(timeZone);
    const filings = [
      { dueOn: today },
      { dueOn: addDays(today, -1) },
      { dueOn: '2020-06-01', filedOn: today },
    ];
    const stored = await Promise.all(filings.map((fields) => theirs.filing(entity, fields)));
    assert.deepEqual(
      stored.map(({ status }) => status),
      ['due', 'overdue', 'filed'],
    );
    assert.equal(stored[2].dueOn, '2020-06-01');
  }
});

test('a filing cannot point at another entity’s document', async () => {
  const { id: documentId } = await add.document(await add.entity());
  await assert.rejects(add.filing(await add.entity(), { documentId }), /422/);
});

test('a change to a class’s votes keeps the earlier rights', async () => {
  const { id } = await add.shareClass(await add.entity());
  await api.patch(`/share-classes/${id}`, {
    baseVersion: 1,
    votesPerShare: 10,
    effectiveOn: '2022-01-01',
  });
  const { earlierVotes } = await api.get(`/share-classes/${id}`);
  assert.deepEqual(earlierVotes, [{ before: '2022-01-01', votingRights: true, votesPerShare: 1 }]);
});

test('a long list comes in pages that miss nothing', async () => {
  const { id: clientId } = await firm.addClient('Large Group');
  const entities = Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
    newRecord('entities', {
      id: randomUUID(),
      clientId,
      legalName: `No. ${index}`,
      jurisdiction: 'KY',
    }),
  );
  await firm.run(insertRecords, 'entities', entities);
  const first = await api.get(`/entities?clientId=${clientId}`);
  const second = await api.get(`/entities?clientId=${clientId}&after=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ id }) => id),
    entities.map(({ id }) => id),
  );
  assert.equal(second.next, null);
});

test('every snapshot is 304 to fetch(), which sends "no-cache" along with its tag', async () => {
  const { id } = await add.entity();
  for (const path of [
    '/clients',
    `/clients/${firm.client.id}/structure`,
    `/entities/${id}/minute-book`,
    '/deadlines',
    '/workflow-steps',
    '/rooms',
  ]) {
    const known = { 'If-None-Match': (await api.send('GET', path)).headers.get('ETag') };
    assert.equal((await api.send('GET', path, undefined, known)).status, 304, path);
  }
});
