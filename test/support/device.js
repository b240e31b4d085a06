import { inTransaction } from '../../backend/config/database.js';
import { startSession } from '../../backend/services/accounts/sessionService.js';
import { findUser } from '../../backend/services/accounts/userService.js';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { createDisk, memoryAdapters } from '../../dev/standIns/memoryAdapters.js';
import { MIME_TYPES } from '../../domain/uploads.js';
import { createDevice, startDevice } from '../../src/services/createDevice.js';
import { selectPending } from '../../src/store/queueSelectors.js';
import { selectSnapshot } from '../../src/store/snapshotSelectors.js';

export const NO_NETWORK = () => Promise.reject(new Error('No network'));

export const pickedPdf = (bytes) => ({
  name: 'paper.pdf',
  mimeType: MIME_TYPES.pdf,
  sizeBytes: bytes.length,
  source: bytes,
});

/**
 * The app's own services in Node, signed in to a real backend. A test may replace `network`, move
 * `clockSkew`, and `restart` the app on the same disk.
 */
export const startTablet = async (backend, member) => {
  const tablet = { disk: createDisk(), network: httpAnswer, clockSkew: 0, reports: [] };
  const state = () => tablet.device.store.getState();

  Object.assign(tablet, {
    state,
    pending: () => selectPending(state()),
    snapshot: (kind, record) => selectSnapshot(state(), kind, record?.id),
    open: (entity) => tablet.device.snapshots.open('minuteBook', entity.id),
    sync: () => tablet.device.sync.records().then(tablet.device.sync.files),

    reconnect: () => {
      tablet.network = httpAnswer;
      return tablet.sync();
    },

    restart: (serverUrl = backend.url) => {
      const adapters = memoryAdapters({
        disk: tablet.disk,
        answer: (request) => tablet.network(request),
        now: () => Date.now() + tablet.clockSkew,
        crashes: { report: (code) => tablet.reports.push(code) },
      });
      tablet.device = createDevice({ serverUrl, adapters });
      return startDevice(tablet.device);
    },

    signIn: async ({ id, actor }) =>
      tablet.device.session.begin({
        token: await inTransaction(backend.context, (tx) => startSession(tx, actor)),
        user: await findUser(backend.context, id),
      }),
  });

  await tablet.restart();
  await tablet.signIn(member);
  return tablet;
};
