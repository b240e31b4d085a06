import { Refusal } from '../../../domain/refusal.js';
import { evictCopy, noteCopy, snapshotKey } from '../../store/copies.js';
import { selectPending } from '../../store/queueSelectors.js';
import { SNAPSHOT_KINDS } from '../../store/subjects.js';

const evictingUnwanted = (state) => {
  const wanted = new Set(
    Object.entries(SNAPSHOT_KINDS).flatMap(([kind, { wanted: idsOf }]) =>
      idsOf(state).map((id) => snapshotKey(kind, id)),
    ),
  );
  return [...state.copies.keys()].filter((key) => !wanted.has(key)).flatMap(evictCopy);
};

// The server has never heard of it, and its 404 would look like withdrawn access.
const awaitsCreation = (state, kind, id) =>
  selectPending(state).some((change) => change.creates === snapshotKey(kind, id));

/** Keeps the device's copies of the server's snapshots fresh, and no more of them than is wanted. */
export const createSnapshots = ({ store, storage, session, fileCache, adapters }) => {
  const { instances, now } = adapters;

  const noteFailure = (key, code) => {
    const { loadFailures } = store.getState();
    if (loadFailures.get(key) === code) return;
    store.setState({ loadFailures: new Map(loadFailures).set(key, code) });
  };

  const download = async (path, etag) => {
    const first = await session.call({ path, headers: etag ? { 'If-None-Match': etag } : {} });
    if (!first.body?.next) return first;

    const items = [...first.body.items];
    for (let page = first.body; page.next; items.push(...page.items)) {
      page = (await session.call({ path: `${path}?after=${encodeURIComponent(page.next)}` })).body;
    }
    return { body: { items }, etag: null };
  };

  const fetchCopy = async (kind, id, facts, commit) => {
    const { path, shape, stamp } = SNAPSHOT_KINDS[kind];
    const key = snapshotKey(kind, id);
    const before = store.getState();
    const known = before.copies.get(key)?.etag;
    const { body, etag } = await download(path(id), known);

    let overtaken;
    await commit((state) => {
      // A reply that left before my own change was applied would take that change off the screen.
      overtaken =
        state.device.get('lastFold') !== before.device.get('lastFold') ||
        (!body && !state.snapshots.has(key));
      if (overtaken) return [];
      const checked = { ...facts, stamp: stamp?.(before, id), checkedAt: now() };
      if (!body) return [noteCopy(state, kind, id, checked)];
      return [
        { table: 'snapshots', key, value: shape(body) },
        noteCopy(state, kind, id, { ...checked, etag }),
      ];
    });
    if (overtaken) await fetchCopy(kind, id, facts, commit);
  };

  const refresh = (kind, id, facts) => {
    const key = snapshotKey(kind, id);
    const commit = storage.commitUnlessWiped();
    return instances.exclusive(`snapshot ${key}`, async () => {
      if (awaitsCreation(store.getState(), kind, id)) return;
      try {
        await fetchCopy(kind, id, facts, commit);
        noteFailure(key, undefined);
      } catch (error) {
        const isGone = error instanceof Refusal;
        noteFailure(key, isGone ? 'not_found' : (error.code ?? 'unexpected'));
        if (!isGone) throw error;
        await commit(() => evictCopy(key));
      }
    });
  };

  /** For a screen that shows a snapshot. What goes wrong is left in `loadFailures` for it to show. */
  const open = async (kind, id, { quietly } = {}) => {
    const key = snapshotKey(kind, id);
    const commit = storage.commitUnlessWiped();
    const facts = { openedAt: now() };
    if (!quietly) noteFailure(key, undefined);
    await Promise.allSettled([
      commit((state) => (state.copies.has(key) ? [noteCopy(state, kind, id, facts)] : [])),
      refresh(kind, id, facts),
    ]);
  };

  const refreshKind = async (kind, commit) => {
    const { wanted, stamp } = SNAPSHOT_KINDS[kind];
    const unchanged = [];
    for (const id of new Set(wanted(store.getState()))) {
      const state = store.getState();
      const known = state.copies.get(snapshotKey(kind, id))?.stamp;
      if (known && known === stamp(state, id)) unchanged.push(id);
      else await refresh(kind, id);
    }
    await commit((state) => [
      ...unchanged
        .filter((id) => state.copies.has(snapshotKey(kind, id)))
        .map((id) => noteCopy(state, kind, id, { checkedAt: now() })),
      ...evictingUnwanted(state),
    ]);
  };

  /** Needs no network, so that a room's papers leave when it expires in mid-flight. */
  const evictUnwanted = async () => {
    await storage.commitUnlessWiped()(evictingUnwanted);
    await fileCache.removeUnwanted();
  };

  const refreshAll = async () => {
    const commit = storage.commitUnlessWiped();
    try {
      for (const kind of Object.keys(SNAPSHOT_KINDS)) await refreshKind(kind, commit);
    } finally {
      await fileCache.removeUnwanted();
    }
  };

  return { open, refresh, evictUnwanted, refreshAll };
};
