import { indexById } from '../../domain/lists.js';
import { storedSnapshot } from './copies.js';
import { marked, patch } from './effects.js';
import { memoize } from './memoize.js';
import { selectPending } from './queueSelectors.js';
import { CHANGE_TYPES, SNAPSHOT_KINDS } from './subjects.js';

// What was set aside only marks its record: a refused transfer must not move a cap table.
const effectsOf = memoize((change) => {
  const { expected, confirmed } = CHANGE_TYPES[change.type];
  if (change.status === 'done') return confirmed(change, change.reply);
  return expected(change).map((effect) => {
    if (change.status === 'queued') return marked(effect, 'waiting');
    const unchanged = patch(effect.collection, effect.id, (record) => record);
    return marked(unchanged, 'setAside');
  });
});

const doneIn = (changes) => [...changes.values()].filter(({ status }) => status === 'done');

export const confirmedEffects = (changes) => doneIn(changes).flatMap(effectsOf);

/** Returns the same lists where nothing applies, so that screens do not draw again. */
const applyEffects = (data, kind, id, effectLists) => {
  const { holds, settle = (revised) => revised } = SNAPSHOT_KINDS[kind];
  const indexes = {};
  const touched = {};
  for (const effects of effectLists) {
    for (const { collection, id: recordId, apply } of effects) {
      if (!data[collection]) continue;
      const records = (indexes[collection] ??= indexById(data[collection]));
      const known = records.get(recordId);
      const record = apply(known);
      if (record === known || (!known && !holds(collection, record, id, data))) continue;
      if (record) records.set(recordId, record);
      else records.delete(recordId);
      touched[collection] = records;
    }
  }
  const lists = Object.entries(touched).map(([name, records]) => [name, [...records.values()]]);
  return lists.length === 0 ? data : settle({ ...data, ...Object.fromEntries(lists) });
};

const overlayOf = memoize((changes) => ({
  effects: [...doneIn(changes), ...selectPending({ changes })].map(effectsOf),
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
export const snapshotsAfter = (state, effects) =>
  [...state.copies].flatMap(([key, { kind, id }]) => {
    const data = applyEffects(state.snapshots.get(key), kind, id, [effects]);
    return data === state.snapshots.get(key) ? [] : [{ key, kind, id, data }];
  });
