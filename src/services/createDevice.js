import { createStore } from '../store/createStore.js';
import { createBackendClient } from './backendClient.js';
import { createSession } from './sessionService.js';
import { createStorage } from './storage.js';
import { createFileCache } from './sync/fileCache.js';
import { SCRATCH_FOLDER } from './sync/folders.js';
import { createPush } from './sync/pushService.js';
import { createQueue } from './sync/queueService.js';
import { createSnapshots } from './sync/snapshotService.js';
import { createSync } from './sync/syncService.js';

/** Everything under the screens, built on the adapters that an entry point hands in. */
export const createDevice = ({ serverUrl, adapters }) => {
  const device = { serverUrl, adapters, store: createStore() };
  device.storage = createStorage(device);
  device.callServer = createBackendClient(device);
  device.session = createSession(device);
  device.queue = createQueue(device);
  device.fileCache = createFileCache(device);
  device.snapshots = createSnapshots(device);
  device.sync = createSync({ ...device, push: createPush(device) });
  return device;
};

/** Reads what the last run left. No screen shows before this, and it needs no network. */
export const startDevice = async ({ store, storage, session, adapters }) => {
  // An app that was killed may have left a file that it was not to keep.
  await adapters.files.removeFolder(SCRATCH_FOLDER);
  await storage.load();
  await session.endIfIdle();
  store.setState({ loaded: true });
};
