import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { signOut } from '../../src/services/accountService.js';
import { updateRecord } from '../../src/services/records/recordCommands.js';
import { startBackend } from '../support/backend.js';
import { NO_NETWORK, startTablet } from '../support/device.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
after(backend.stop);

let firm, entity, document, tablet;

beforeEach(async () => {
  firm = await createTestFirm(backend);
  entity = await firm.add.entity('Secret Target Inc.');
  document = await firm.add.document(entity);
  tablet = await startTablet(backend, firm.attorney);
  await tablet.open(entity);
  await tablet.sync();
});

const assertNoTraceOnDisk = () => {
  const stored = [...tablet.disk.tables.values()].flatMap((rows) => [...rows.values()]);
  assert.doesNotMatch(stored.join(), /Secret Target/);
  assert.equal(tablet.disk.files.size, 0);
};

/** Holds back the next reply, once the server has given it, until the result is called. */
const holdReplyTo = async (act) => {
  let release;
  let acting;
  await new Promise((answered) => {
    tablet.network = async (request) => {
      tablet.network = httpAnswer;
      const reply = await httpAnswer(request);
      await new Promise((resolve) => answered((release = resolve)));
      return reply;
    };
    acting = act();
  });
  return () => {
    release();
    return acting;
  };
};

test('a cold start with no network has the clients, the book, its files and the whole structure', async () => {
  await firm.add.entity('Never Opened Ltd.');
  await tablet.sync();
  tablet.network = NO_NETWORK;
  await tablet.restart();

  assert.equal(tablet.snapshot('clients').clients[0].name, 'Alder Group');
  assert.equal(tablet.snapshot('minuteBook', entity).documents[0].id, document.id);
  assert.equal(tablet.snapshot('structure', firm.client).entities.length, 2);
  assert.equal(tablet.disk.files.get(`cache/${document.fileKey}.pdf`).length, document.sizeBytes);
  assert.ok((await tablet.device.fileCache.sizeInBytes()) > document.sizeBytes);
});

test('the 20 most recently opened entities stay, with their files', async () => {
  const openMore = async (count) => {
    for (let opened = 0; opened < count; opened += 1) await tablet.open(await firm.add.entity());
    await tablet.sync();
    return [Boolean(tablet.snapshot('minuteBook', entity)), tablet.disk.files.size];
  };
  assert.deepEqual(await openMore(19), [true, 1]);
  assert.deepEqual(await openMore(1), [false, 0]);
});

test('withdrawn access purges the client at the next sync', async () => {
  await firm.grant(firm.attorney, firm.client, null);
  await tablet.sync();
  assertNoTraceOnDisk();
});

test('signing out wipes the device, and a reply that arrives afterwards is dropped', async () => {
  await firm.add.officer(entity);
  const release = await holdReplyTo(() => tablet.open(entity));
  await signOut(tablet.device);
  await release();
  assertNoTraceOnDisk();
  assert.equal(tablet.disk.secrets.size, 0);
});

test('a slow reply from before my edit does not take the edit off the screen', async () => {
  await firm.add.officer(entity);
  const release = await holdReplyTo(() => tablet.open(entity));
  await updateRecord(tablet.device, 'entities', entity, { legalName: 'Renamed' });
  tablet.network = (request) => (request.method === 'GET' ? NO_NETWORK() : httpAnswer(request));
  await tablet.sync();
  await release();
  assert.equal(tablet.snapshot('minuteBook', entity).entities[0].legalName, 'Renamed');
});

test('each call reports the time since the last touch, which background sync does not reset', async () => {
  const reportedHours = async () => {
    let seconds;
    tablet.network = (request) => {
      seconds = request.headers['X-Idle-Seconds'];
      return httpAnswer(request);
    };
    await tablet.sync();
    return Math.round(seconds / 3600);
  };
  tablet.clockSkew = 5 * 60 * 60 * 1000;
  assert.deepEqual([await reportedHours(), await reportedHours()], [5, 5]);
  await tablet.device.session.touch();
  assert.equal(await reportedHours(), 0);
});

test('a link to another client’s entity goes with access, even as a third client is gained', async () => {
  const other = await firm.addClient('Birch Group');
  const parent = await other.add.entity('Parent Ltd.');
  const holder = await firm.add.holderFor({ ...parent, clientId: firm.client.id });
  await firm.add.issue(await firm.add.shareClass(entity), holder, 1);
  const syncedLink = async () => {
    await tablet.sync();
    return tablet.snapshot('minuteBook', entity).holders[0].holderEntityId;
  };
  assert.equal(await syncedLink(), parent.id);

  await firm.grant(firm.attorney, other, null);
  await firm.addClient('Cedar Group');
  assert.equal(await syncedLink(), null);
});
