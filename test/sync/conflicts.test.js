import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { recordEntry } from '../../src/services/records/ledgerCommands.js';
import { deleteRecord, updateRecord } from '../../src/services/records/recordCommands.js';
import { startBackend } from '../support/backend.js';
import { NO_NETWORK, startTablet } from '../support/device.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const { add, attorney } = await createTestFirm(backend);
const { api } = attorney;
after(backend.stop);

let entity, path, tablet;

beforeEach(async () => {
  entity = await add.entity();
  path = `/entities/${entity.id}`;
  tablet = await startTablet(backend, attorney);
  await tablet.open(entity);
});

const book = () => tablet.snapshot('minuteBook', entity);

const resolve = async (choice) => {
  await tablet.sync();
  const [change] = tablet.pending();
  assert.equal(change.status, 'conflict');
  await tablet.device.queue[choice](change);
  await tablet.sync();
};

const editBoth = async () => {
  await updateRecord(tablet.device, 'entities', entity, { legalName: 'Mine' });
  await api.patch(path, { baseVersion: 1, legalName: 'Theirs', registeredOffice: 'Their office' });
};

test('"Keep mine" sends my fields again and leaves the server’s others', async () => {
  await editBoth();
  await resolve('keepMine');
  const { legalName, registeredOffice } = await api.get(path);
  assert.deepEqual([legalName, registeredOffice], ['Mine', 'Their office']);
});

test('"Use server" drops my edit', async () => {
  await editBoth();
  await resolve('acceptServer');
  assert.deepEqual([book().entities[0].legalName, tablet.pending()], ['Theirs', []]);
});

test('a refresh never moves a queued change onto someone else’s version', async () => {
  await editBoth();
  await tablet.open(entity);
  await tablet.sync();
  assert.equal((await api.get(path)).legalName, 'Theirs');
});

test('"Keep mine" covers only the version that the sheet showed', async () => {
  await editBoth();
  await tablet.sync();
  await api.patch(path, { baseVersion: 2, legalName: 'Theirs again' });
  await resolve('keepMine');
  assert.equal(tablet.pending()[0].refusal.current.legalName, 'Theirs again');
});

test('"Keep mine" against a deletion brings the record back with my edit', async () => {
  await updateRecord(tablet.device, 'entities', entity, { legalName: 'Mine' });
  await api.delete(`${path}?baseVersion=1`);
  await resolve('keepMine');
  assert.equal((await api.get(path)).legalName, 'Mine');
});

test('my deletion of what someone has since edited waits for my decision', async () => {
  await deleteRecord(tablet.device, 'entities', entity);
  await api.patch(path, { baseVersion: 1, legalName: 'Theirs' });
  await resolve('keepMine');
  assert.equal((await api.send('GET', path)).status, 404);
});

test('a ledger conflict shows the colleague’s entry and not mine, even with no refresh after it', async () => {
  const common = await add.shareClass(entity);
  const ann = await add.person('Ann');
  await tablet.open(entity);
  const issue = { kind: 'issue', toHolderId: ann.id, shares: 100, effectiveOn: '2020-01-01' };
  await recordEntry(tablet.device, common, issue);
  const theirs = await add.issue(common, ann, 100);

  tablet.network = (request) => (request.method === 'GET' ? NO_NETWORK() : httpAnswer(request));
  await tablet.sync();
  assert.deepEqual(
    book().shareTransactions.map(({ id }) => id),
    [theirs.id],
  );
  assert.equal(book().holders[0].holderName, 'Ann');
});

test('discarding the holder made for an entity spares the changes to that entity itself', async () => {
  const shareClass = await add.shareClass(await add.entity('Subsidiary'));
  const { id, legalName } = entity;
  await recordEntry(tablet.device, shareClass, {
    kind: 'issue',
    shares: 100,
    effectiveOn: '2020-01-01',
    newHolder: { id, holderType: 'entity', holderName: legalName, holderEntityId: id },
  });
  await updateRecord(tablet.device, 'entities', entity, { registeredOffice: 'My office' });

  await tablet.device.queue.discard(tablet.pending()[0]);
  assert.deepEqual(
    tablet.pending().map(({ collection }) => collection),
    ['entities'],
  );
});

test('an edit behind my own deletion is refused, and is no conflict with myself', async () => {
  await deleteRecord(tablet.device, 'entities', entity);
  await updateRecord(tablet.device, 'entities', entity, { legalName: 'Too late' });
  await tablet.sync();
  assert.equal(tablet.pending()[0].refusal.code, 'not_found');
});
