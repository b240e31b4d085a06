import { memoize } from './memoize.js';

export const isSetAside = ({ status }) => status === 'refused' || status === 'conflict';

/**
 * The unfinished changes, in order. One is `blocked` while a change that was set aside, or is
 * itself blocked, guards the same record or would create a record that it needs.
 */
const describeQueue = memoize((changes) => {
  const stuckGuards = new Set();
  const missingRecords = new Set();
  const pending = [];
  for (const change of changes.values()) {
    if (change.status === 'done') continue;
    const blocked =
      stuckGuards.size > 0 &&
      (stuckGuards.has(change.guardId) || change.needs.some((id) => missingRecords.has(id)));
    if (blocked || isSetAside(change)) {
      stuckGuards.add(change.guardId);
      if (change.op === 'create') missingRecords.add(change.recordKey);
    }
    pending.push(blocked ? { ...change, status: 'blocked' } : change);
  }
  return { pending, setAside: pending.filter(isSetAside) };
});

export const selectPending = (state) => describeQueue(state.changes).pending;

export const selectSetAside = (state) => describeQueue(state.changes).setAside;

/** The change and those after it that guard the same record: what one conflict sheet decides. */
export const runOf = (pending, change) =>
  pending.filter((other) => other.guardId === change.guardId && other.position >= change.position);

/** These changes, and every later one that could not stand without a record that they create. */
export const withDependents = (pending, changes) => {
  const chosen = new Set(changes.map((change) => change.id));
  const lostRecords = new Set();
  return pending.filter((change) => {
    const goes = chosen.has(change.id) || change.needs.some((id) => lostRecords.has(id));
    if (goes && change.op === 'create') lostRecords.add(change.recordKey);
    return goes;
  });
};

/**
 * The version to send a change on: the one that the user saw, moved past this device's own
 * acknowledged changes and never past anyone else's.
 */
export const versionToSend = (state, { guardId, baseVersion }) => {
  const own = state.ownVersions.get(guardId);
  return own && baseVersion >= own.from && baseVersion < own.to ? own.to : baseVersion;
};
