import { useEffect } from 'react';
import { selectOfflineCopyTime, snapshotKey } from '../store/copies.js';
import { selectSession } from '../store/createStore.js';
import { selectSnapshot } from '../store/snapshotSelectors.js';
import { useDevice, useDeviceState } from './useDevice.js';

/** A snapshot with the queue applied, if it is cached. This asks the server for nothing. */
export const useCachedSnapshot = (kind, id) =>
  useDeviceState((state) => selectSnapshot(state, kind, id));

/** Shows the cached copy at once, marks it as opened, and refreshes it in the background. */
export const useSnapshot = (kind, id) => {
  const { snapshots, store } = useDevice();
  const key = snapshotKey(kind, id);
  const data = useCachedSnapshot(kind, id);
  const checkedAt = useDeviceState((state) => selectOfflineCopyTime(state, kind, id));
  const failure = useDeviceState((state) => state.loadFailures.get(key));
  const epoch = useDeviceState((state) => selectSession(state)?.epoch);

  useEffect(() => {
    snapshots.open(kind, id);
    // A sync refreshes only what is cached, so a screen with nothing to show asks again after each.
    return store.subscribe((state, previous) => {
      const synced = state.device.get('lastSyncAt') !== previous.device.get('lastSyncAt');
      if (synced && !state.snapshots.has(key)) snapshots.open(kind, id, { quietly: true });
    });
  }, [snapshots, store, kind, id, key, epoch]);

  return { data, failure, offlineCopyFrom: checkedAt, retry: () => snapshots.open(kind, id) };
};
