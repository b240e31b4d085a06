import { groupBy, indexById } from '../../domain/lists.js';
import { storedSnapshot } from './copies.js';
import { marked, patch } from './effects.js';
import { memoize } from './memoize.js';
import { selectPending } from './queueSelectors.js';
import { CHANGE_TYPES, SNAPSHOT_KINDS } from './subjects.js';

const byCollection = (effects) => groupBy(effects, (effect) => effect.collection);

export const confirmedEffects = (changes) =>
  [...changes.values()]
    .filter((change) => change.status === 'done')
    .flatMap((change) => CHANGE_TYPES[change.type].confirmed(change, change.reply));

// What was set aside only marks its record: a refused transfer must not move a cap table.
const pendingEffects = (change) =>
  CHANGE_TYPES[change.type].expected(change).map((effect) => {
    if (change.status === 'queued') return marked(effect, 'waiting');
    const unchanged = patch(effect.collection, effect.id, (record) => record);
    return marked(unchanged, 'setAside');
  });

const applyToList = (records, effects, belongs) => {
  const byId = indexById(records);
  let touched = false;
  for (const { id, apply } of effects) {
    const known = byId.get(id);
    const record = apply(known);
    if (record === known || (!known && !belongs(record))) continue;
    touched = true;
    if (record) byId.set(id, record);
    else byId.delete(id);
  }
  return touched ? [...byId.values()] : records;
};

/** Returns the same object where nothing applies, so screens do not draw again. */
const applyEffects = (data, kind, id, effectsByCollection) => {
  const { holds, settle = (revised) => revised } = SNAPSHOT_KINDS[kind];
  let revised = data;
  for (const [collection, effects] of effectsByCollection) {
    if (!data[collection]) continue;
    const belongs = (record) => holds(collection, record, id, data);
    const records = applyToList(data[collection], effects, belongs);
    if (records !== data[collection]) revised = { ...revised, [collection]: records };
  }
  return revised === data ? data : settle(revised);
};

const overlayOf = memoize((changes) => ({
  effects: byCollection([
    ...confirmedEffects(changes),
    ...selectPending({ changes }).flatMap(pendingEffects),
  ]),
  views: new WeakMap(),
}));

/** What screens show: the server's last snapshot with the queue applied on top. */
export const selectSnapshot = (state, kind, id) => {
  const data = storedSnapshot(state, kind, id);
  if (!data) return undefined;
  const { effects, views } = overlayOf(state.changes);
  if (!views.has(data)) views.set(data, applyEffects(data, kind, id, effects));
  return views.get(data);
};

/** The snapshots that these effects alter, each with its new data. */
export const snapshotsAfter = (state, facts) => {
  const effects = byCollection(facts);
  return [...state.copies].flatMap(([key, { kind, id }]) => {
    const data = applyEffects(state.snapshots.get(key), kind, id, effects);
    return data === state.snapshots.get(key) ? [] : [{ key, kind, id, data }];
  });
};
