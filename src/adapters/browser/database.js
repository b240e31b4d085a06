import { openDB } from 'idb';

const opened = openDB('muniment', 1, {
  upgrade: (db) => ['tables', 'files', 'secrets'].forEach((name) => db.createObjectStore(name)),
});

/** Runs the requests that `work(store)` makes as one transaction, and returns their results. */
export const transact = async (name, mode, work) => {
  const transaction = (await opened).transaction(name, mode, { durability: 'strict' });
  const [results] = await Promise.all([Promise.all(work(transaction.store)), transaction.done]);
  return results;
};

export const readOne = async (name, key) => (await opened).get(name, key);

export const readRange = async (name, range) => {
  const [keys, values] = await transact(name, 'readonly', (store) => [
    store.getAllKeys(range),
    store.getAll(range),
  ]);
  return keys.map((key, index) => [key, values[index]]);
};

export const database = {
  get: (table, key) => readOne('tables', [table, key]),

  // An array sorts after every string, so this range is the whole table.
  entries: async (table) => {
    const rows = await readRange('tables', IDBKeyRange.bound([table], [table, []]));
    return rows.map(([[, key], value]) => [key, value]);
  },

  write: (writes) =>
    transact('tables', 'readwrite', (store) =>
      writes.map(({ table, key, value }) =>
        value === undefined ? store.delete([table, key]) : store.put(value, [table, key]),
      ),
    ),
};

// A browser has no keychain. This store is private to our origin, whose policy admits no other script.
export const secrets = {
  get: (key) => readOne('secrets', key),
  set: (key, value) => transact('secrets', 'readwrite', (store) => [store.put(value, key)]),
  remove: (key) => transact('secrets', 'readwrite', (store) => [store.delete(key)]),
};
