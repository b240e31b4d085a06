import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

// A calendar date must not pass through a time zone, and every count here is below 2^53.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const SESSION_SETTINGS = [
  'timezone=UTC',
  // Compiling a query costs more than running any of ours.
  'jit=off',
  // Shorter than the app's own time-out, so that the user hears why.
  'lock_timeout=15s',
  // A server that loses power never hangs up, and would keep its locks for hours.
  'idle_in_transaction_session_timeout=5min',
];

const openPool = (databaseUrl, logger) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'muniment',
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
  });
  // A dropped connection fails its query and leaves the pool; unheard, it would end the process.
  pool.on('connect', (client) =>
    client.on('error', ({ code }) => logger.warn('Database connection lost', { code })),
  );
  pool.on('error', () => {});
  return pool;
};

/** Transactions have connections of their own, so those that wait for a lock never hold up a read. */
export const createPool = (databaseUrl, logger) => {
  const statements = openPool(databaseUrl, logger);
  const transactions = openPool(databaseUrl, logger);
  return {
    query: statements.query.bind(statements),
    connect: transactions.connect.bind(transactions),
    end: () => Promise.all([statements.end(), transactions.end()]),
  };
};

export const migrate = (databaseUrl, logger) =>
  runner({
    databaseUrl,
    dir: path.resolve(import.meta.dirname, '../migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });

/**
 * Runs `work` with a copy of the context whose `db` is one transaction.
 * `afterCommit(task)` defers what cannot be rolled back, such as mail. It gets the outer context.
 */
export const inTransaction = async (context, work) => {
  const db = await context.db.connect();
  const deferred = [];
  const afterCommit = (task) => deferred.push(task);
  let result;
  try {
    await db.query('BEGIN');
    result = await work({ ...context, db, afterCommit, lockedClients: new Set() });
    await db.query('COMMIT');
  } catch (error) {
    await db.query('ROLLBACK').then(() => db.release(), db.release);
    throw error;
  }
  db.release();
  for (const task of deferred) await task(context);
  return result;
};

export const allRows = async (db, text, values) => (await db.query(text, values)).rows;

export const firstRow = async (db, text, values) => (await allRows(db, text, values))[0];
