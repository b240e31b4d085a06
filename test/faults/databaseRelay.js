import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Stands between a server and one test database, so that a test can cut only that server off. */
export const startDatabaseRelay = async (connectionString) => {
  const { host, port, user, password, database } = new pg.Client({ connectionString });
  const postgres = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let losesCommit = false;

  const relay = createServer({ noDelay: true }, (near) => {
    const far = connect(postgres).setNoDelay();
    const hangUp = () => [near, far].forEach((socket) => sockets.delete(socket.destroy()));
    for (const socket of [near, far]) sockets.add(socket.on('error', hangUp).on('close', hangUp));
    near.pipe(far).on('data', (reply) => {
      if (!losesCommit || !reply.includes('COMMIT\0')) return near.write(reply);
      losesCommit = false;
      return hangUp();
    });
  });
  const listen = (on) => once(relay.listen(on, '127.0.0.1'), 'listening');
  await listen(0);
  const { port: ownPort } = relay.address();
  const login = new URLSearchParams({ user, password: password ?? '' });

  return {
    url: `postgresql://127.0.0.1:${ownPort}/${database}?${login}`,
    mend: () => listen(ownPort),

    cut: () => {
      sockets.forEach((socket) => socket.destroy());
      return once(relay.close(), 'close');
    },

    /** The next transaction commits, and its server never hears so. */
    loseNextCommit: () => {
      losesCommit = true;
    },
  };
};
