import { useShallow } from 'zustand/react/shallow';
import { selectSnapshot } from '../store/snapshotSelectors.js';
import { useDeviceState } from './useDevice.js';

/** Every cached snapshot of a kind, with the queue applied. */
export const useCachedSnapshots = (kind) =>
  useDeviceState(
    useShallow((state) =>
      [...state.copies.values()]
        .filter((copy) => copy.kind === kind)
        .map(({ id }) => selectSnapshot(state, kind, id)),
    ),
  );
