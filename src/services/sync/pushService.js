import { Refusal } from '../../../domain/refusal.js';
import { noteCopy } from '../../store/copies.js';
import { selectPending, versionToSend } from '../../store/queueSelectors.js';
import { confirmedEffects, snapshotsAfter } from '../../store/snapshotSelectors.js';
import { CHANGE_TYPES } from '../../store/subjects.js';
import { removingChange, savingChange, stillQueued } from './queueService.js';

// No form stays open this long, since the session would end first.
const OWN_VERSIONS_KEPT_MS = 7 * 24 * 60 * 60 * 1000;

// Acknowledged changes join the stored snapshots in batches, because a snapshot can be megabytes.
const FOLD_EVERY = 100;

const settling = (state, change, outcome) =>
  stillQueued(state, change) ? [savingChange({ ...change, ...outcome })] : [];

const extendingOwnVersions = (state, change, { sentOn, version, at }) => {
  const own = state.ownVersions.get(change.guardId);
  const from = Math.min(own?.to === sentOn ? own.from : sentOn, change.keptFrom ?? sentOn);
  return { table: 'ownVersions', key: change.guardId, value: { from, to: version, at } };
};

/** Makes what the server has said part of the stored snapshots. */
const absorbing = (state, effects, foldId) => [
  ...snapshotsAfter(state, effects).flatMap(({ key, kind, id, data }) => [
    { table: 'snapshots', key, value: data },
    noteCopy(state, kind, id, { etag: null, stamp: null }),
  ]),
  { table: 'device', key: 'lastFold', value: foldId },
];

const settingAside = (state, change, refusal) => {
  if (refusal.code !== 'version_conflict')
    return settling(state, change, { status: 'refused', refusal });
  const revealed = CHANGE_TYPES[change.type].conflicted?.(change, refusal.current) ?? [];
  return [
    ...settling(state, change, { status: 'conflict', refusal }),
    ...absorbing(state, revealed, change.id),
  ];
};

/** Sends the queue in order. A refusal sets its change aside; a setback stops until the next try. */
export const createPush = ({ store, storage, session, queue, fileCache, adapters }) => {
  const { crashes, now } = adapters;

  const transmit = async (change, baseVersion) => {
    const { id, file } = change;
    try {
      const { body } = await session.call({
        ...CHANGE_TYPES[change.type].request({ ...change, baseVersion }),
        headers: { 'Idempotency-Key': id },
        file,
        onProgress: (progress) => store.setState({ sending: { id, progress } }),
      });
      return body;
    } finally {
      store.setState({ sending: null });
    }
  };

  const send = async (change, commit) => {
    const sentOn = versionToSend(store.getState(), change);
    try {
      const reply = await transmit(change, sentOn);
      const version = CHANGE_TYPES[change.type].version?.(reply);
      await commit((state) => [
        ...settling(state, change, { status: 'done', reply }),
        ...(version ? [extendingOwnVersions(state, change, { sentOn, version, at: now() })] : []),
      ]);
      const stored = CHANGE_TYPES[change.type].storedFile?.(reply);
      if (stored) await fileCache.adopt(change.file.path, stored, commit);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (CHANGE_TYPES[change.type].expendable) {
        await queue.discard(change);
        return;
      }
      await commit((state) => settingAside(state, change, error.toJSON()));
      crashes.report(`sync_refused_${error.code}`);
    }
  };

  const folding = (state) => {
    const done = [...state.changes.values()].filter(({ status }) => status === 'done');
    if (done.length === 0) return [];
    const guarded = new Set(selectPending(state).map(({ guardId }) => guardId));
    return [
      ...done.map(removingChange),
      ...absorbing(state, confirmedEffects(state.changes), done[0].id),
      ...[...state.ownVersions]
        .filter(([id, { at }]) => !guarded.has(id) && now() - at > OWN_VERSIONS_KEPT_MS)
        .map(([key]) => ({ table: 'ownVersions', key })),
    ];
  };

  const next = () => selectPending(store.getState()).find(({ status }) => status === 'queued');

  return async () => {
    const commit = storage.commitUnlessWiped();
    try {
      for (let sent = 1; next(); sent += 1) {
        await send(next(), commit);
        if (sent % FOLD_EVERY === 0) await commit(folding);
      }
    } finally {
      await commit(folding);
    }
    await queue.sweepFiles();
  };
};
