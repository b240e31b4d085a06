import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const { DATABASE_URL, PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

const START_SERVER = `PostgreSQL is not running. Start it with
  sudo service postgresql start     (Debian, Ubuntu)
  brew services start postgresql    (macOS)
or set DATABASE_URL to a server that is.`;

const ADVICE = {
  ENOENT: START_SERVER,
  ECONNREFUSED: START_SERVER,
  28000: `PostgreSQL has no role for you. Make one with\n  sudo -u postgres createuser --createdb ${PGUSER}`,
  '28P01': 'PostgreSQL refused the password. Check DATABASE_URL.',
  42501: `Your PostgreSQL role may not create databases. Allow it with\n  sudo -u postgres psql -c 'ALTER ROLE "${PGUSER}" CREATEDB'`,
};

class PostgresAdvice extends Error {}

/** A database on the server that DATABASE_URL names, or on the local socket that psql would use. */
export const databaseUrlFor = (name) => {
  if (DATABASE_URL) return DATABASE_URL.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST ?? socket ?? 'localhost';
  return `postgresql:///${name}?${new URLSearchParams({ host, user: PGUSER })}`;
};

const queryOnce = async (connectionString, text) => {
  const client = new pg.Client({ connectionString });
  try {
    await client.connect();
    return await client.query(text);
  } catch (error) {
    throw ADVICE[error.code] ? new PostgresAdvice(ADVICE[error.code]) : error;
  } finally {
    await client.end();
  }
};

const onServer = (text) => queryOnce(databaseUrlFor('postgres'), text);

const nameIn = (connectionString) =>
  pg.escapeIdentifier(new pg.Client({ connectionString }).database);

export const createDatabase = (url) =>
  onServer(`CREATE DATABASE ${nameIn(url)} ENCODING 'UTF8' TEMPLATE template0`);

// Not WITH (FORCE), which an ordinary role is refused while autovacuum is at work there.
export const dropDatabase = async (url) => {
  await queryOnce(
    url,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await onServer(`DROP DATABASE ${nameIn(url)}`);
};

const NO_SUCH_DATABASE = '3D000';

export const ensureDatabase = (url) =>
  queryOnce(url, 'SELECT').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(url);
  });

export const exitWithAdvice = (error) => {
  if (!(error instanceof PostgresAdvice)) throw error;
  console.error(error.message);
  process.exit(1);
};
