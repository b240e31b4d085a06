import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { createDisk, memoryAdapters } from '../../dev/standIns/memoryAdapters.js';
import { createMemoryBackend } from '../../dev/standIns/memoryBackend.js';
import { createDevice } from '../../src/services/createDevice.js';
import { createRecord, updateRecord } from '../../src/services/records/recordCommands.js';
import { keepInSync, SYNC_INTERVAL_MS } from '../../src/services/sync/scheduler.js';
import { selectPending } from '../../src/store/queueSelectors.js';
import { selectCanEdit } from '../../src/store/records/recordSelectors.js';
import { selectSnapshot } from '../../src/store/snapshotSelectors.js';
import { NO_NETWORK } from '../support/device.js';

let backend, user, client, device, network, signals;

const state = () => device.store.getState();
const statuses = () => selectPending(state()).map(({ status }) => status);
const rename = (legalName) =>
  updateRecord(device, 'entities', backend.live('entities')[0], { legalName });

const listenFor = (name) => (listener) => {
  signals[name] = listener;
  return () => {};
};

beforeEach(async () => {
  backend = createMemoryBackend();
  [user, client, network, signals] = [
    backend.addUser('Ada'),
    backend.addClient('Alder'),
    backend.answer,
    {},
  ];
  backend.grant(user, client, 'edit');
  const adapters = memoryAdapters({
    disk: createDisk(),
    answer: (request) => network(request),
    network: { subscribe: listenFor('connection') },
    lifecycle: { onForeground: listenFor('foreground') },
  });
  device = createDevice({ serverUrl: 'https://firm.example', adapters });
  await device.session.begin(backend.startSession(user));
  await createRecord(device, 'entities', {
    clientId: client.id,
    legalName: 'Alder Ltd.',
    jurisdiction: 'JE',
  });
  await device.sync.records();
});

const withFakeTime = ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  return async (milliseconds) => {
    await settle();
    mock.timers.tick(milliseconds);
    await settle();
  };
};

test('a 409 sets the change aside for the conflict sheet', async () => {
  backend.force(409);
  await rename('Mine');
  await device.sync.records();
  assert.deepEqual(statuses(), ['conflict']);
});

test('a 403 hides the edit actions until the change gets through', async () => {
  backend.force(403);
  await rename('Mine');
  await device.sync.records();
  assert.equal(selectCanEdit(state(), client.id), false);

  await device.queue.retry(selectPending(state())[0]);
  await device.sync.records();
  assert.deepEqual([selectCanEdit(state(), client.id), statuses()], [true, []]);
});

test('a slow call shows progress and times out after 20 seconds, with the change still queued', async (t) => {
  const pass = withFakeTime(t);
  backend.force('timeout');
  await rename('Mine');
  device.sync.records();
  await pass(19_999);
  assert.deepEqual([state().slowCalls, state().syncFailure], [1, null]);
  await pass(1);
  assert.deepEqual(
    [state().slowCalls, state().syncFailure, statuses()],
    [0, 'timeout', ['queued']],
  );
});

test('a transfer times out only after 20 seconds without progress', async (t) => {
  const pass = withFakeTime(t);
  let transfer;
  network = (request) => new Promise(() => (transfer = request));
  await rename('Mine');
  device.sync.records();
  for (const fraction of [0.25, 0.5, 0.75]) {
    await pass(15_000);
    transfer.onProgress(fraction);
    assert.equal(state().sending.progress, fraction);
  }
  await pass(20_000);
  assert.equal(transfer.signal.aborted, true);
});

test('sync runs by itself: on reconnect, in the foreground, on retry and at intervals', async (t) => {
  const pass = withFakeTime(t);
  t.after(keepInSync(device));
  const triggers = [() => signals.connection(true), () => signals.foreground(), () => pass(60_000)];
  for (const [index, trigger] of triggers.entries()) {
    network = NO_NETWORK;
    await rename(`Name ${index}`);
    await settle();
    assert.deepEqual(statuses(), ['queued']);
    network = backend.answer;
    await trigger();
    assert.deepEqual(statuses(), []);
  }

  backend.grant(user, backend.addClient('Birch'), 'read');
  await pass(SYNC_INTERVAL_MS);
  assert.equal(selectSnapshot(state(), 'clients').clients.length, 2);
});
