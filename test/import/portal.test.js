import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { allRows, firstRow } from '../../backend/config/database.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator, visitPortal } from '../support/portal.js';
import { csv, ENTITIES, grid, HOLDINGS, OFFICERS, workbook } from './sheets.js';

const backend = await startBackend();
const { db } = backend.context;
const firm = await createTestFirm(backend);
const { api } = firm.attorney;
const { portal } = await addAdministrator(backend, firm);
after(backend.stop);

const GROUP = workbook({
  Shares: grid(
    HOLDINGS,
    'Sub Inc.,Common,Yes,Parent Ltd.,600,1 June 2020',
    'Sub Inc.,Common,Yes,Kim Ito,400,1 June 2020',
  ),
  Officers: grid(OFFICERS, 'Sub Inc.,Kim Ito,Director,1 June 2020,'),
  Entities: grid(ENTITIES, 'Parent Ltd.,Ontario', 'Sub Inc.,Delaware'),
});

const upload = (client, file, by = portal) =>
  by.post(`/admin/import/${client.id}`, { file, fileName: 'Société.xlsx' });

const confirm = ({ path, html }, by = portal) =>
  by.post(path, { fingerprint: html.match(/name="fingerprint" value="(\w+)"/)?.[1] });

const listed = async (path) => (await api.get(path)).items;

const traceOf = ({ id }) =>
  firstRow(
    db,
    `SELECT revision, (SELECT count(*) FROM entities WHERE client_id = $1) AS entities,
       (SELECT count(*) FROM audit_events WHERE client_id = $1) AS events
     FROM clients WHERE id = $1`,
    [id],
  );

const changesNothing = async (client, work) => {
  const before = await traceOf(client);
  const page = await work();
  assert.deepEqual(await traceOf(client), before);
  return page;
};

test('a workbook is previewed, and on confirmation becomes audited records', async () => {
  const client = await firm.addClient('Birch');
  const preview = await changesNothing(client, () => upload(client, GROUP));
  assert.match(preview.text, /Birch · Société\.xlsx.*Import 5 rows/);
  assert.match(preview.text, /Parent Ltd\. in Sub Inc\..*600 As of 1 Jun 2020 .*Entity \(linked\)/);
  assert.match((await confirm(preview)).text, /Imported: 5 new/);

  const [parent, sub] = await listed(`/entities?clientId=${client.id}`);
  const holdingsOn = async (date) =>
    (await listed(`/shareholdings?entityId=${sub.id}&asOf=${date}`)).map(
      ({ holderType, holderEntityId, shares }) => [holderType, holderEntityId, shares],
    );
  assert.deepEqual(await holdingsOn('2020-05-31'), []);
  assert.deepEqual(await holdingsOn('2020-06-01'), [
    ['entity', parent.id, 600],
    ['person', null, 400],
  ]);
  assert.equal((await listed(`/officers?entityId=${sub.id}`))[0].personName, 'Kim Ito');

  const events = await allRows(
    db,
    `SELECT collection, count(*) FROM audit_events
     WHERE client_id = $1 AND actor_name = 'Avery Admin' GROUP BY collection`,
    [client.id],
  );
  assert.deepEqual(Object.fromEntries(events.map(Object.values)), {
    clients: 1,
    entities: 2,
    officers: 1,
    holders: 2,
    shareClasses: 1,
    shareTransactions: 2,
  });
});

test('the same file twice changes nothing', async () => {
  const client = await firm.addClient('Cedar');
  await confirm(await upload(client, GROUP));
  const again = await upload(client, GROUP);
  assert.match(again.text, /Nothing to import/);
  assert.equal((await changesNothing(client, () => confirm(again))).status, 422);
});

test('two administrators who confirm one file at once import it once', async () => {
  const client = await firm.addClient('Dogwood');
  const { portal: other } = await addAdministrator(backend, firm, 'Blair Admin');
  const [mine, theirs] = [await upload(client, GROUP), await upload(client, GROUP, other)];
  const pages = await Promise.all([confirm(mine), confirm(theirs, other)]);
  assert.deepEqual(pages.map(({ status }) => status).sort(), [200, 422]);
  assert.equal((await traceOf(client)).entities, 2);
});

test('an edit made after the preview is shown before it can be overwritten', async () => {
  const client = await firm.addClient('Elm');
  const { id } = await client.add.entity('Elm Ltd.', { registeredOffice: 'Old Road' });
  const preview = await upload(
    client,
    csv(`${ENTITIES},Registered office`, 'Elm Ltd.,Ontario,File Lane'),
  );
  assert.match(preview.text, /File Lane \(was Old Road\)/);
  await api.patch(`/entities/${id}`, { baseVersion: 1, registeredOffice: 'New Street' });

  const refused = await changesNothing(client, () => confirm(preview));
  assert.match(refused.text, /out of date.*File Lane \(was New Street\)/);
  await confirm(refused);
  const { registeredOffice, version } = await api.get(`/entities/${id}`);
  assert.deepEqual([registeredOffice, version], ['File Lane', 3]);
});

test('an issue recorded offline before the import meets a conflict, and later ones follow on', async () => {
  const client = await firm.addClient('Fir');
  const entity = await client.add.entity('Fir Ltd.');
  const [common, kim] = [await client.add.shareClass(entity), await client.add.person('Kim')];
  await client.add.issue(await client.add.shareClass(entity, { name: 'Preferred' }), kim, 5);
  await confirm(await upload(client, csv(HOLDINGS, 'Fir Ltd.,Common,Yes,Kim,100,2020-01-01')));

  const { status } = await api.send('POST', '/share-transactions', {
    id: randomUUID(),
    entityId: entity.id,
    shareClassId: common.id,
    kind: 'issue',
    toHolderId: kim.id,
    shares: 100,
    effectiveOn: '2020-01-01',
    baseVersion: common.version,
  });
  assert.equal(status, 409);
  assert.equal((await client.add.issue(common, kim, 1)).sequence, 3);
});

test('one problem stops every row, and all problems can be paged through', async () => {
  const client = await firm.addClient('Gum');
  const faulty = Array.from({ length: 101 }, (_, n) => `Entity ${n},<b>Georgia\0`);
  const preview = await upload(client, csv(ENTITIES, 'Good Ltd.,Ontario', ...faulty));
  assert.match(preview.text, /101 problems.* 3 Jurisdiction <b>Georgia/);
  assert.doesNotMatch(preview.html, /<b>|fingerprint/);
  assert.match((await portal.get(preview.link('next'))).text, /103 Jurisdiction/);
  assert.equal((await changesNothing(client, () => confirm(preview))).status, 422);
});

test('a failure at the last write leaves nothing behind', async (t) => {
  const client = await firm.addClient('Hazel');
  const preview = await upload(client, GROUP);
  await db.query(
    `ALTER TABLE audit_events ADD CONSTRAINT broken CHECK (action <> 'import') NOT VALID`,
  );
  t.after(() => db.query('ALTER TABLE audit_events DROP CONSTRAINT broken'));
  assert.equal((await changesNothing(client, () => confirm(preview))).status, 500);
});

test('an upload needs the firm’s administrator and a genuine form, and its preview expires', async () => {
  const { client } = firm;
  const preview = await upload(client, GROUP);
  const { portal: stranger } = await addAdministrator(backend, await createTestFirm(backend));
  assert.equal((await upload(client, GROUP, stranger)).status, 404);
  assert.equal((await stranger.get(preview.path)).status, 404);
  assert.equal((await confirm(preview, stranger)).status, 404);
  assert.equal((await upload(client, GROUP, visitPortal(backend.url))).path, '/admin/sign-in');
  const forged = { _csrf: 'forged', file: GROUP, fileName: 'a.xlsx' };
  assert.equal((await portal.post(`/admin/import/${client.id}`, forged)).status, 403);

  await db.query('UPDATE staged_imports SET expires_at = now()');
  assert.match((await confirm(preview)).text, /expired/);
});

test('templates can be downloaded', async () => {
  const { html, headers } = await portal.get('/admin/import/templates/officers');
  assert.equal(html, `${OFFICERS}\n`);
  assert.match(headers.get('Content-Disposition'), /officers\.csv/);
  assert.equal((await portal.get('/admin/import/templates/constructor')).status, 404);
});
