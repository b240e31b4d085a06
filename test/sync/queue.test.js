import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { recordEntry } from '../../src/services/records/ledgerCommands.js';
import {
  createRecord,
  updateRecord,
  uploadDocument,
} from '../../src/services/records/recordCommands.js';
import { startBackend } from '../support/backend.js';
import { NO_NETWORK, pickedPdf, startTablet } from '../support/device.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
after(backend.stop);
const PDF = await makePdf('Signed on the plane.');

let firm, api, entity, scope, tablet;

beforeEach(async () => {
  firm = await createTestFirm(backend);
  ({ api } = firm.attorney);
  entity = await firm.add.entity();
  scope = { clientId: entity.clientId, entityId: entity.id };
  tablet = await startTablet(backend, firm.attorney);
  await tablet.open(entity);
  await tablet.sync();
  tablet.network = NO_NETWORK;
});

const shownEntity = (record = entity) => tablet.snapshot('minuteBook', record).entities[0];
const edit = (fields, record) =>
  updateRecord(tablet.device, 'entities', shownEntity(record), fields);
const listed = async (path, entityId = entity.id) =>
  (await api.get(`${path}?entityId=${entityId}`)).items;

const addOfficer = (personName) =>
  createRecord(tablet.device, 'officers', {
    ...scope,
    personName,
    role: 'director',
    startOn: '2024-01-01',
  });

const upload = (fields) =>
  uploadDocument(tablet.device, {
    ...scope,
    title: 'Consent',
    category: 'resolution',
    docDate: '2024-01-01',
    file: pickedPdf(PDF),
    ...fields,
  });

const assertUploadArrives = async (documentId) => {
  await tablet.reconnect();
  assert.deepEqual(tablet.pending(), []);
  assert.deepEqual(await api.get(`/documents/${documentId}/file`), PDF);
};

test('a change whose reply is lost after the server committed is applied once', async () => {
  const common = await firm.add.shareClass(entity);
  const newHolder = { holderType: 'person', holderName: 'Ann' };
  await recordEntry(tablet.device, common, {
    kind: 'issue',
    shares: 100,
    effectiveOn: '2024-01-01',
    newHolder,
  });

  const sent = new Set();
  tablet.network = async (request) => {
    const reply = await httpAnswer(request);
    const key = request.headers['Idempotency-Key'];
    return key && !sent.has(key) && sent.add(key) ? NO_NETWORK() : reply;
  };
  for (const left of [2, 1, 0]) {
    await tablet.sync();
    assert.equal(tablet.pending().length, left);
  }
  assert.deepEqual(
    (await listed('/shareholdings')).map(({ shares }) => shares),
    [100],
  );
});

test('a queued upload survives the app being killed, and names its file by a relative path', async () => {
  const id = await upload();
  await tablet.restart();
  assert.match(tablet.pending()[0].file.path, /^queue-[\w-]+\/[\w-]+\.pdf$/);
  await assertUploadArrives(id);
});

test('a queued upload survives "clear cache"', async () => {
  const id = await upload();
  await tablet.device.session.clearCache();
  assert.equal(tablet.snapshot('minuteBook', entity), undefined);
  await assertUploadArrives(id);
});

test('a queued upload survives its entity being pushed out by a 21st', async () => {
  const id = await upload();
  tablet.network = async (request) => (request.file ? { status: 503 } : httpAnswer(request));
  for (let count = 0; count < 20; count += 1) await tablet.open(await firm.add.entity());
  await tablet.sync();
  assert.equal(tablet.snapshot('minuteBook', entity), undefined);
  await assertUploadArrives(id);
});

test('two offline edits of one record both arrive, each with only its own fields', async () => {
  await edit({ legalName: 'Alder Holdings Ltd.', status: 'active' });
  await edit({ registeredOffice: '1 Bay Street' });
  assert.deepEqual(
    tablet.pending().map(({ payload }) => Object.keys(payload)),
    [['legalName'], ['registeredOffice']],
  );

  await tablet.reconnect();
  const { legalName, registeredOffice, version } = await api.get(`/entities/${entity.id}`);
  assert.deepEqual(
    [legalName, registeredOffice, version],
    ['Alder Holdings Ltd.', '1 Bay Street', 3],
  );
});

test('a form that was open while my earlier edit synced does not conflict with it', async () => {
  await edit({ legalName: 'First' });
  const inOpenForm = shownEntity();
  await tablet.reconnect();
  await updateRecord(tablet.device, 'entities', inOpenForm, { legalName: 'Second' });
  await tablet.sync();
  assert.equal((await api.get(`/entities/${entity.id}`)).legalName, 'Second');
});

test('an entity can be created, edited and given a document, all offline', async () => {
  const fields = { clientId: scope.clientId, legalName: 'Newco', jurisdiction: 'KY' };
  const id = await createRecord(tablet.device, 'entities', fields);
  await edit({ legalName: 'Newco Ltd.' }, { id });
  const documentId = await upload({ entityId: id });
  assert.equal(tablet.snapshot('minuteBook', { id }).documents[0].unsynced, 'waiting');

  await assertUploadArrives(documentId);
  assert.equal((await api.get(`/entities/${id}`)).legalName, 'Newco Ltd.');
  assert.equal(shownEntity({ id }).unsynced, undefined);
});

test('one refused change is set aside with what needs it, and the nine behind it go on', async () => {
  const documentId = await upload({ file: pickedPdf(Buffer.from('Not a PDF at all')) });
  const filing = {
    ...scope,
    documentId,
    authority: 'Registry',
    formCode: 'A1',
    dueOn: '2024-01-01',
  };
  await createRecord(tablet.device, 'filings', filing);
  const names = [...'ABCDEFGHI'];
  for (const name of names) await addOfficer(name);

  await tablet.reconnect();
  assert.deepEqual(
    (await listed('/officers')).map(({ personName }) => personName),
    names,
  );
  assert.deepEqual(
    tablet.pending().map(({ status }) => status),
    ['refused', 'blocked'],
  );
  assert.deepEqual(tablet.reports, ['sync_refused_unsupported_file']);

  await tablet.device.queue.discard(tablet.pending()[0]);
  assert.deepEqual([tablet.pending(), [...tablet.disk.files.keys()]], [[], []]);
});

const ENDINGS = {
  'the device’s own clock': async () => {
    tablet.clockSkew = 13 * 60 * 60 * 1000;
    await tablet.restart();
  },
  'a 401': async () => {
    const aging = `UPDATE sessions SET last_active_at = now() - interval '13 hours' WHERE user_id = $1`;
    await backend.context.db.query(aging, [firm.attorney.id]);
    await tablet.reconnect();
  },
};

for (const [cause, endSession] of Object.entries(ENDINGS)) {
  test(`13 idle hours, by ${cause}, wipe the cache and seal the work for its own user`, async () => {
    await addOfficer('Late Appointee');
    await upload();
    await endSession();
    assert.deepEqual([tablet.state().snapshots.size, tablet.disk.secrets.size], [0, 0]);

    const colleague = await firm.addMember('Col League');
    await firm.grant(colleague, firm.client, 'edit');
    ({ api } = colleague);
    await tablet.signIn(colleague);
    await tablet.reconnect();
    assert.deepEqual([tablet.pending(), await listed('/officers')], [[], []]);

    await tablet.signIn(firm.attorney);
    await tablet.sync();
    assert.equal((await listed('/officers'))[0].updatedByName, 'Ada Attorney');
    assert.equal((await listed('/documents')).length, 1);
  });
}

test('work is never sent to another server', async () => {
  await addOfficer('Ann');
  await tablet.restart('https://other.example');
  await tablet.signIn(firm.attorney);
  assert.deepEqual(tablet.pending(), []);
});

test('a full disk refuses a change aloud and keeps the queue', async () => {
  await addOfficer('Before');
  tablet.disk.isFull = true;
  await assert.rejects(addOfficer('During'), { code: 'disk_full' });
  await assert.rejects(upload(), { code: 'disk_full' });
  await tablet.reconnect();
  assert.deepEqual([tablet.state().syncFailure, tablet.pending().length], ['disk_full', 1]);

  tablet.disk.isFull = false;
  await tablet.sync();
  assert.deepEqual(
    (await listed('/officers')).map(({ personName }) => personName),
    ['Before'],
  );
  assert.deepEqual(tablet.pending(), []);
});

test('a hotel’s sign-in page neither ends the session nor settles a change', async () => {
  await addOfficer('Ann');
  for (const status of [200, 401, 403, 404]) {
    tablet.network = async () => ({ status, text: '<html>Accept our terms</html>' });
    await tablet.sync();
    assert.deepEqual(
      tablet.pending().map((change) => change.status),
      ['queued'],
    );
    assert.equal(shownEntity().id, entity.id);
  }
});
