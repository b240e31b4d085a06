import { OWNED_TABLES, selectSession, TABLES } from '../store/createStore.js';
import { explainingFullDisk, Wiped } from './failures.js';

// Where a table is kept. Without a session, nobody's work can be reached.
const locate = (table, session) =>
  OWNED_TABLES.includes(table) ? session && `${table} of ${session.owner}` : table;

const applyWrites = (state, writes) => {
  const tables = {};
  for (const { table, key, value } of writes) {
    tables[table] ??= new Map(state[table]);
    if (value === undefined) tables[table].delete(key);
    else tables[table].set(key, value);
  }
  return tables;
};

export const emptying = (state, table) => [...state[table].keys()].map((key) => ({ table, key }));

/**
 * Keeps the store's tables and the device's database the same. A write reaches the disk first, and
 * the store only if that worked. Each table has a revision, by which another tab notices a change.
 */
export const createStorage = ({ store, adapters: { database, instances, newId } }) => {
  const loadedAs = new Map();
  const markOf = (place, revisions) => `${place} ${revisions[place]}`;

  const readNewer = async (state, revisions) => {
    const tables = {};
    const marks = [];
    for (const table of TABLES) {
      const place = locate(table, selectSession({ ...state, ...tables }));
      if (loadedAs.get(table) === markOf(place, revisions)) continue;
      tables[table] = new Map(place ? await database.entries(place) : []);
      marks.push([table, markOf(place, revisions)]);
    }
    for (const [table, mark] of marks) loadedAs.set(table, mark);
    return marks.length > 0 && tables;
  };

  const save = async (state, writes, revisions) => {
    const placed = writes.map((write) => ({
      ...write,
      table: locate(write.table, selectSession(state)),
    }));
    const revision = newId();
    const raised = { ...revisions };
    for (const { table } of placed) raised[table] = revision;
    await explainingFullDisk(
      database.write([...placed, { table: 'revisions', key: 'all', value: raised }]),
    );

    writes.forEach(({ table }, index) => loadedAs.set(table, markOf(placed[index].table, raised)));
    const written = applyWrites(state, writes);
    // Signing in or out changes whose queue is open.
    store.setState({ ...written, ...(await readNewer({ ...state, ...written }, raised)) });
    instances.announce();
  };

  /**
   * `plan(state)` returns the writes to make, all or none, each `{table, key, value}`. A write with
   * no value deletes. Nothing else writes between the plan and its commit, in any tab.
   */
  const commit = (plan) =>
    instances.exclusive('storage', async () => {
      const revisions = (await database.get('revisions', 'all')) ?? {};
      const newer = await readNewer(store.getState(), revisions);
      if (newer) store.setState(newer);

      const state = store.getState();
      const writes = await plan(state);
      if (writes.length > 0) await save(state, writes, revisions);
    });

  /** A `commit` for a reply that is still to come. It throws if the device is wiped before then. */
  const commitUnlessWiped = () => {
    const epoch = selectSession(store.getState())?.epoch;
    return (plan) =>
      commit((state) => {
        if (!epoch || selectSession(state)?.epoch !== epoch) throw new Wiped();
        return plan(state);
      });
  };

  return { commit, commitUnlessWiped, load: () => commit(() => []) };
};
