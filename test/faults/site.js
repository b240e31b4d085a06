import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { allRows, firstRow } from '../../backend/config/database.js';
import { createLogger } from '../../backend/config/logger.js';
import { readSettings } from '../../backend/config/settings.js';
import { closeContext, openContext } from '../../backend/context.js';
import { sha256 } from '../../backend/services/accounts/tokens.js';
import { apiFor } from '../support/api.js';
import { createSurroundings } from '../support/backend.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { startServerProcess } from '../support/processes.js';

export const until = async (isSo) => {
  const signal = AbortSignal.timeout(60_000);
  while (!(await isSo())) await sleep(10, null, { signal });
};

/** A database, a file volume and a mail server, on which production servers are started. */
export const createSite = async () => {
  const { env, mail, remove } = await createSurroundings();
  const servers = [];
  let context;

  return {
    env,
    mail,
    output: () => servers.map((server) => server.output()).join(''),

    start: async (settings, launcher) => {
      const server = await startServerProcess({ ...env, ...settings }, launcher);
      servers.push(server);
      return server;
    },

    /** The test's own way to the database and files, which serves nothing and runs no jobs. */
    connect: async ({ url }) => {
      const settings = readSettings({ ...env, PUBLIC_URL: url });
      context ??= await openContext(settings, createLogger({ level: 'error' }));
      return { url, context, mail };
    },

    remove: async () => {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      if (context) await closeContext(context);
      await remove();
    },
  };
};

/** A firm, and the writes of its attorney, each of which can be sent again to any server. */
export const createWriter = async (backend) => {
  const firm = await createTestFirm(backend);
  const entity = await firm.add.entity();
  const { token } = firm.attorney;
  const file = Buffer.from(await makePdf('The Secret terms.'));

  const write = (path, fields) => {
    const body = { id: randomUUID(), ...fields };
    const headers = { 'Idempotency-Key': randomUUID(), Authorization: `Bearer ${token}` };
    const sendTo = ({ url }) => apiFor(url).send('POST', path, body, headers);
    return { id: body.id, path, body, headers, sendTo };
  };

  const names = { clientId: firm.client.id, legalName: 'Secret Ltd.', jurisdiction: 'CA-ON' };
  const paper = { entityId: entity.id, category: 'other', title: 'Secret', docDate: '2020-06-01' };
  return {
    firm,
    on: ({ url }) => apiFor(url, token),
    newEntity: () => write('/entities', names),
    newDocument: (more) => write('/documents', { ...paper, file, ...more }),
  };
};

/** Sends all but the end of an upload, and resolves once the server is writing it to disk. */
export const beginUpload = async ({ files }, { url }, { path, body, headers }) => {
  const { file, ...fields } = body;
  const form = new FormData();
  for (const field of Object.entries(fields)) form.append(...field);
  form.append('file', new Blob([file]), 'Secret.pdf');
  const encoded = new Response(form);
  const bytes = Buffer.from(await encoded.arrayBuffer());

  const earlier = await readdir(files.incomingDir);
  const stream = new PassThrough();
  stream.write(bytes.subarray(0, -200));
  const status = fetch(url + path, {
    method: 'POST',
    body: stream,
    duplex: 'half',
    headers: { ...headers, ...Object.fromEntries(encoded.headers) },
  }).then(
    (response) => response.status,
    () => 'no reply',
  );
  const isThisUpload = (name) => /^\w{32}$/.test(name) && !earlier.includes(name);
  await until(async () => (await readdir(files.incomingDir)).some(isThisUpload));

  return () => {
    stream.end(bytes.subarray(-200));
    return status;
  };
};

/**
 * Runs `meanwhile(waiting)` while every write to a table is stopped short, mid-transaction.
 * `waiting(n)` resolves once that many are held up.
 */
export const holdingTable = async ({ db }, table, meanwhile) => {
  const countWaiting = `SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  const holder = await db.connect();
  try {
    await holder.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
    return await meanwhile((n) => until(async () => (await firstRow(db, countWaiting)).count >= n));
  } finally {
    await holder.query('ROLLBACK');
    holder.release();
  }
};

export const assertWrittenOnce = async ({ db }, { id }) =>
  assert.deepEqual(
    await allRows(db, 'SELECT action FROM audit_events WHERE record_id = $1', [id]),
    [{ action: 'create' }],
  );

export const assertEveryFileIsWhole = async ({ db, files }) => {
  for (const file of await allRows(db, 'SELECT key, sha256 FROM files')) {
    assert.equal(sha256(await readFile(files.pathOf(file.key))).toString('hex'), file.sha256);
  }
};
