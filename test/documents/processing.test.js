import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { allRows, firstRow, inTransaction } from '../../backend/config/database.js';
import { createLogger } from '../../backend/config/logger.js';
import { readSettings } from '../../backend/config/settings.js';
import { closeContext, openContext } from '../../backend/context.js';
import { inspectUpload, storeFile } from '../../backend/services/documents/fileService.js';
import { startProcessingFiles } from '../../backend/services/documents/processingService.js';
import { readStoredFile } from '../../backend/services/documents/reading/fileReader.js';
import {
  MAX_UNPACKED_BYTES,
  unpack,
} from '../../backend/services/documents/reading/officePackage.js';
import { createLibreOffice } from '../../backend/services/gateways/libreOffice.js';
import { keepHouse } from '../../backend/services/housekeepingService.js';
import { MIME_TYPES } from '../../domain/uploads.js';
import { createSurroundings } from '../support/backend.js';
import { makeDocx, makePdf, makeZip, processed } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

let surroundings;
// Stores files and runs no jobs, like the import command.
let context;

const open = () =>
  openContext(
    readSettings({ ...surroundings.env, PUBLIC_URL: 'http://127.0.0.1' }),
    createLogger({ level: 'error' }),
  );

before(async () => {
  surroundings = await createSurroundings();
  context = await open();
});

after(() => closeContext(context).finally(surroundings.remove));

const startServer = async (t) => {
  const server = await open();
  t.after(() => closeContext(server));
  await startProcessingFiles(server);
};

const store = async (bytes) => {
  const incoming = path.join(context.files.incomingDir, randomUUID());
  await writeFile(incoming, bytes);
  const upload = await inspectUpload(incoming, 'paper');
  return inTransaction(context, (tx) => storeFile(tx, upload));
};

const stateOf = (key) =>
  firstRow(
    context.db,
    `SELECT processing, open_tries, (SELECT count(*) FROM file_pages WHERE file_key = key) AS pages
     FROM files WHERE key = $1`,
    [key],
  );

test('two servers that start later read each waiting file once', async (t) => {
  const pdf = await makePdf('One', 'Two');
  const keys = await Promise.all(Array.from({ length: 8 }, () => store(pdf)));
  await Promise.all([startServer(t), startServer(t)]);
  for (const fileKey of keys) {
    await processed({ context }, { fileKey });
    const { processing, pages } = await stateOf(fileKey);
    assert.deepEqual([processing, pages], ['done', 2]);
  }
});

test('a file that a crash interrupted is read at the next start, unless it keeps crashing servers', async (t) => {
  const crashedOn = async (times) => {
    const key = await store(await makePdf('One'));
    await context.db.query('UPDATE files SET open_tries = $2 WHERE key = $1', [key, times]);
    await context.db.query(
      `UPDATE pgboss.job SET state = 'active', started_on = now() WHERE singleton_key = $1`,
      [key],
    );
    return key;
  };
  const keys = [await crashedOn(1), await crashedOn(3)];
  await startServer(t);
  for (const fileKey of keys) await processed({ context }, { fileKey });
  assert.deepEqual(await Promise.all(keys.map(stateOf)), [
    { processing: 'done', open_tries: 1, pages: 1 },
    { processing: 'failed', open_tries: 3, pages: 0 },
  ]);
});

test('a conversion that hangs is ended at its time limit', async () => {
  const libreOfficePath = path.join(surroundings.env.FILES_DIR, 'hanging');
  await writeFile(libreOfficePath, '#!/bin/sh\nsleep 600\n', { mode: 0o700 });
  const office = createLibreOffice({ libreOfficePath });
  const file = { key: await store(makeDocx(['Terms'])), mimeType: MIME_TYPES.docx };

  const result = await readStoredFile(
    { ...context, office },
    file,
    new AbortController().signal,
    1500,
  );
  assert.deepEqual(result, { previewKey: undefined, failed: true });
  assert.deepEqual(await readdir(context.files.incomingDir), []);
});

test('a server that stops during a conversion leaves the file for the next one', async () => {
  const key = await store(makeDocx(['Terms']));
  const server = await open();
  await new Promise((begun) => {
    const convert = (_folder, _names, signal) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        begun();
      });
    startProcessingFiles({ ...server, office: { isInstalled: () => true, convert } });
  });
  await closeContext(server);
  assert.deepEqual(await stateOf(key), { processing: 'queued', open_tries: 0, pages: 0 });
});

test('a Word file that would unpack to over 250 MB is not unpacked', () => {
  const bytes = makeZip({ 'word/document.xml': randomBytes(400_000).toString('hex') });
  // The size that the ZIP's directory declares for its first part.
  bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, bytes.lastIndexOf('PK\x01\x02') + 24);
  assert.throws(() => unpack(bytes), /Too large/);
});

test('housekeeping removes only what has expired, and no idempotency key', async () => {
  const { db, files } = context;
  const { attorney, reader } = await createTestFirm({ context });
  await db.query(
    `UPDATE sessions SET last_active_at = now() - interval '13 hours' WHERE user_id = $1`,
    [reader.id],
  );
  for (const values of [
    [attorney.id, '1 hour'],
    [reader.id, '-1 hour'],
  ]) {
    await db.query(
      `WITH given AS (SELECT $1::uuid AS id, now() + $2::interval AS ends),
         a AS (INSERT INTO challenges SELECT id, id, '', 0, false, ends FROM given),
         b AS (INSERT INTO password_links SELECT uuid_send(id), id, ends FROM given),
         c AS (INSERT INTO throttles SELECT id, 1, ends FROM given)
       INSERT INTO idempotency_keys (actor_id, key, request_hash, created_at)
       SELECT id, 'key', '', '2001-01-01' FROM given`,
      values,
    );
  }
  await writeFile(path.join(files.incomingDir, 'arriving'), '');
  await mkdir(path.join(files.incomingDir, 'abandoned/profile'), { recursive: true });
  await utimes(path.join(files.incomingDir, 'abandoned'), 1, 1);

  await keepHouse(context);

  for (const owners of [
    'user_id FROM sessions',
    'user_id FROM challenges',
    'user_id FROM password_links',
    'key FROM throttles',
  ]) {
    assert.deepEqual((await allRows(db, `SELECT ${owners}`)).flatMap(Object.values), [attorney.id]);
  }
  assert.equal((await allRows(db, 'SELECT FROM idempotency_keys')).length, 2);
  assert.deepEqual(await readdir(files.incomingDir), ['arriving']);
});

test('an hourly job is queued once, however many servers ask for it', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const servers = [await open(), await open()];
  await new Promise((hasRun) => {
    for (const { jobs } of servers) jobs.workHourly('housekeeping', hasRun);
    t.mock.timers.tick(10 * 60_000);
  });
  await Promise.all(servers.map(closeContext));
  assert.deepEqual(
    await allRows(context.db, `SELECT state FROM pgboss.job WHERE name = 'housekeeping'`),
    [{ state: 'completed' }],
  );
});
