import { Refusal } from '../../../domain/refusal.js';
import { extensionOf } from '../../../domain/uploads.js';
import { selectSession } from '../../store/createStore.js';
import { runOf, selectPending, withDependents } from '../../store/queueSelectors.js';
import { CHANGE_TYPES } from '../../store/subjects.js';
import { explainingFullDisk } from '../failures.js';
import { queueFolder } from './folders.js';

export const savingChange = (change) => ({ table: 'changes', key: change.position, value: change });

export const removingChange = (change) => ({ table: 'changes', key: change.position });

/** The change as it is stored now, unless it has been discarded or replaced. */
export const stillQueued = (state, { id, position }) =>
  state.changes.get(position)?.id === id ? state.changes.get(position) : undefined;

// Padded, so that the database's order of keys is the order of the queue.
const positionsAfter = (changes) => {
  const last = Number([...changes.keys()].pop() ?? 0);
  return (index) => String(last + index + 1).padStart(10, '0');
};

/** What the user can do to the queue. Sending it is `pushService`'s job. */
export const createQueue = ({ store, storage, adapters }) => {
  const { files, instances, newId, now } = adapters;
  const folder = () => queueFolder(selectSession(store.getState()));

  const keepFile = async ({ source, ...file }) => {
    const path = `${folder()}/${newId()}.${extensionOf(file.mimeType) ?? 'bin'}`;
    await explainingFullDisk(files.copyIn(source, path));
    return { ...file, path };
  };

  const complete = (
    { recordId, recordKey = recordId, guardId = recordKey, needs = [], ...draft },
    position,
  ) => ({
    ...draft,
    id: newId(),
    position,
    recordId,
    recordKey,
    guardId,
    needs: [recordKey, guardId, ...needs],
    status: 'queued',
    queuedAt: new Date(now()).toISOString(),
  });

  /**
   * Resolves once the changes are on disk, all or none. Each is `{type, collection, recordId, op,
   * payload, baseVersion, label}`, and may have a picked `file`, the `clientId` it belongs to, the
   * ids of other records that it `needs`, and a `guardId` if `baseVersion` is another record's.
   * A record that shares its id with another goes by a `recordKey` here.
   */
  const add = (drafts, alsoWrite = () => []) => {
    const commit = storage.commitUnlessWiped();
    return instances.exclusive('queue files', async () => {
      const kept = [];
      for (const draft of drafts) {
        kept.push(draft.file ? { ...draft, file: await keepFile(draft.file) } : draft);
      }
      await commit((state) => {
        const positionOf = positionsAfter(state.changes);
        const changes = kept.map((draft, index) => complete(draft, positionOf(index)));
        return [...changes.map(savingChange), ...alsoWrite(state)];
      });
    });
  };

  /** Removes the files that no change names: those sent or discarded, and those a crash left. */
  const sweepFiles = () =>
    instances.exclusive('queue files', () =>
      storage.commitUnlessWiped()(async ({ changes }) => {
        const named = new Set([...changes.values()].map((change) => change.file?.path));
        const strays = (await files.list(folder())).filter(({ path }) => !named.has(path));
        await Promise.all(strays.map(({ path }) => files.remove(path)));
        return [];
      }),
    );

  const replace = (change, status, revise) =>
    storage.commit((state) => {
      const stored = stillQueued(state, change);
      if (stored?.status !== status) return [];
      return [savingChange({ ...stored, ...revise(stored), status: 'queued', refusal: undefined })];
    });

  // The same key again, because the server may have applied it before access was withdrawn.
  const retry = (change) => replace(change, 'refused', () => ({}));

  const keepMine = (change) =>
    replace(change, 'conflict', ({ baseVersion, keptFrom = baseVersion, refusal }) => ({
      id: newId(),
      keptFrom,
      baseVersion: refusal.current.version,
      restore: refusal.current.deleted,
    }));

  const remove = async (choose) => {
    await storage.commit((state) => {
      const pending = selectPending(state);
      const going = withDependents(pending, choose(pending));
      if (going.some(({ id }) => id === state.sending?.id)) {
        throw new Refusal('being_sent', 'This change is being sent. Try again in a moment.');
      }
      return going.filter(({ type }) => !CHANGE_TYPES[type].permanent).map(removingChange);
    });
    await sweepFiles();
  };

  const discard = (change) => remove(() => [change]);

  // Later ledger entries and uploads are not given up with it: each gets a sheet of its own.
  const acceptServer = (change) =>
    remove((pending) =>
      runOf(pending, change).filter(
        ({ id, recordId, file }) => id === change.id || (recordId === change.recordId && !file),
      ),
    );

  return { add, retry, keepMine, acceptServer, discard, sweepFiles };
};
