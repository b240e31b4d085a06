import { getRandomBytesAsync } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { files, prepareFolder } from './files.js';
import { secrets } from './secrets.js';

const FOLDER = 'database';
const FILE_NAME = 'muniment.db';
const KEY_NAME = 'database-key';

// A key without its database is one that iOS kept from before a reinstall, and a database without
// its key can never be read again. Either way both start afresh. A locked keychain throws instead.
const obtainKey = async () => {
  const kept = await secrets.get(KEY_NAME);
  if (kept && (await files.exists(`${FOLDER}/${FILE_NAME}`))) return kept;

  await files.removeFolder(FOLDER);
  const bytes = await getRandomBytesAsync(32);
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secrets.set(KEY_NAME, key);
  return key;
};

const connect = async () => {
  const key = await obtainKey();
  const db = await openDatabaseAsync(
    FILE_NAME,
    { useNewConnection: true },
    await prepareFolder(FOLDER),
  );
  await db.execAsync(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores the key without a word.
  if (!(await db.getFirstAsync('PRAGMA cipher_version'))) {
    throw new Error('This build lacks SQLCipher');
  }
  await db.execAsync(`
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (
      place TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (place, key)
    );`);
  return db;
};

let connection;

const opened = () => {
  connection ??= connect().catch((error) => {
    connection = undefined;
    throw error;
  });
  return connection;
};

const writeOne = (db, { table, key, value }) =>
  value === undefined
    ? db.runAsync('DELETE FROM entries WHERE place = ? AND key = ?', table, key)
    : db.runAsync('REPLACE INTO entries VALUES (?, ?, ?)', table, key, JSON.stringify(value));

export const database = {
  get: async (table, key) => {
    const query = 'SELECT value FROM entries WHERE place = ? AND key = ?';
    const row = await (await opened()).getFirstAsync(query, table, key);
    return row ? JSON.parse(row.value) : undefined;
  },

  entries: async (table) => {
    const query = 'SELECT key, value FROM entries WHERE place = ? ORDER BY key';
    const rows = await (await opened()).getAllAsync(query, table);
    return rows.map(({ key, value }) => [key, JSON.parse(value)]);
  },

  // By hand: on a full disk SQLite rolls back by itself, and the library's own ROLLBACK would then
  // hide that error behind another.
  write: async (writes) => {
    const db = await opened();
    await db.execAsync('BEGIN');
    try {
      for (const write of writes) await writeOne(db, write);
      await db.execAsync('COMMIT');
    } finally {
      if (await db.isInTransactionAsync()) await db.execAsync('ROLLBACK');
    }
  },
};
