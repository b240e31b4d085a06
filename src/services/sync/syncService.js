import { selectSession } from '../../store/createStore.js';
import { isDiskFull, Setback, Wiped } from '../failures.js';

/** Runs `task` one at a time. Asked while it runs, it runs once more afterwards for all who asked. */
const coalesced = (task) => {
  let running = Promise.resolve();
  let waiting;
  return () => {
    waiting ??= running = running.then(() => {
      waiting = undefined;
      return task();
    });
    return waiting;
  };
};

const codeOf = (error) => {
  if (error instanceof Setback) return error.code;
  return isDiskFull(error) ? 'disk_full' : 'unexpected';
};

/** One sync: push the queue, then pull the snapshots. It never throws, and sets `syncFailure`. */
export const createSync = ({ store, storage, session, callServer, adapters, ...steps }) => {
  const { push, snapshots, fileCache } = steps;
  const { instances, crashes, now } = adapters;
  const reported = new Set();

  // Being offline is normal, and each other kind of failure is worth one report a run.
  const failureOf = async (work) => {
    try {
      await work();
      return null;
    } catch (error) {
      if (error instanceof Wiped) return null;
      const code = codeOf(error);
      if (code !== 'offline' && !reported.has(code)) crashes.report(`sync_${code}`, error);
      reported.add(code);
      return code;
    }
  };

  const exchange = async () => {
    await storage.load();
    await session.endIfIdle();
    if (!selectSession(store.getState())) {
      // Only so that the sign-in screen knows whether the server can be reached.
      await callServer({ path: '/health' });
      return;
    }

    const commit = storage.commitUnlessWiped();
    await snapshots.evictUnwanted();
    // A change that the server keeps failing on must not also keep the screens stale.
    const stuck = await push().catch((error) => {
      if (error.code === 'server') return error;
      throw error;
    });
    await session.refreshUser();
    await snapshots.refreshAll();
    if (stuck) throw stuck;
    await commit(() => [{ table: 'device', key: 'lastSyncAt', value: now() }]);
  };

  const records = coalesced(async () => {
    store.setState({ syncing: true });
    const syncFailure = await failureOf(() => instances.exclusive('sync', exchange));
    store.setState({ syncing: false, syncFailure });
  });

  // Apart from the records, so that an edit never waits behind a long download.
  const files = coalesced(async () => {
    const failure = await failureOf(() => instances.exclusive('prefetch', fileCache.prefetch));
    store.setState({ diskFull: failure === 'disk_full' });
  });

  return { records, files };
};
