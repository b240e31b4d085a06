import { isOfficeFile } from '../../../domain/uploads.js';
import { allRows, firstRow, inTransaction } from '../../config/database.js';
import { readStoredFile } from './reading/fileReader.js';

const MAX_OPEN_TRIES = 3;

export const processingJob = ({ key, mimeType }) => ({
  name: isOfficeFile(mimeType) ? 'office-files' : 'pdf-files',
  data: { key },
  singletonKey: key,
});

const insertText = async ({ db }, key, { texts, layout }) => {
  await db.query(
    `INSERT INTO file_pages (file_key, page, text)
     SELECT $1, page, text FROM json_array_elements_text($2) WITH ORDINALITY AS pages (text, page)
     WHERE text <> ''`,
    [key, texts],
  );
  await db.query('INSERT INTO file_layouts VALUES ($1, $2)', [key, layout]);
};

/** False if another server got there first. */
const settle = (context, { key, mimeType }, processing, { previewKey, text } = {}) =>
  inTransaction(context, async (tx) => {
    const preview = isOfficeFile(mimeType) && !previewKey ? 'unavailable' : 'ready';
    const { rowCount } = await tx.db.query(
      `UPDATE files SET processing = $2, preview = $3, preview_key = $4, searchable = $5,
         open_tries = open_tries - 1
       WHERE key = $1 AND processing = 'queued'`,
      [key, processing, preview, previewKey, Boolean(text)],
    );
    if (rowCount === 0) return false;
    if (text) await insertText(tx, key, text);
    // Devices refresh a client's minute books when its revision rises.
    await tx.db.query(
      `UPDATE clients SET revision = revision + 1 WHERE id IN (
         SELECT d.client_id FROM document_versions v JOIN documents d ON d.id = v.document_id
         WHERE v.file_key = $1)`,
      [key],
    );
    return true;
  });

const tryFile = async (context, file, stopping) => {
  if (file.openTries > MAX_OPEN_TRIES) {
    await settle(context, file, 'failed');
  } else if (isOfficeFile(file.mimeType) && !(await context.office.isInstalled())) {
    await settle(context, file, 'waiting');
  } else {
    const result = await readStoredFile(context, file, stopping);
    const isSaved = await settle(context, file, result.failed ? 'failed' : 'done', result);
    if (!isSaved && result.previewKey) await context.files.discard(result.previewKey);
  }
};

const processFile = async (context, key, stopping) => {
  const countTry = (step) =>
    firstRow(
      context.db,
      `UPDATE files SET open_tries = open_tries + $2 WHERE key = $1 AND processing = 'queued'
       RETURNING key, mime_type AS "mimeType", open_tries AS "openTries"`,
      [key, step],
    );

  const file = await countTry(1);
  if (!file) return;
  try {
    await tryFile(context, file, stopping);
  } catch (error) {
    await countTry(-1);
    throw error;
  }
};

/** Queues, behind new uploads, what a stop left undone and what was waiting for LibreOffice. */
export const queueUnfinishedFiles = async (context) => {
  const { db, office } = context;
  const isAwaited = await firstRow(db, `SELECT FROM files WHERE processing = 'waiting' LIMIT 1`);
  if (isAwaited && (await office.isInstalled())) {
    await db.query(`UPDATE files SET processing = 'queued' WHERE processing = 'waiting'`);
  }
  const files = await allRows(
    db,
    `SELECT key, mime_type AS "mimeType" FROM files WHERE processing = 'queued'`,
  );
  const jobs = files.map((file) => ({ ...processingJob(file), priority: -1 }));
  if (jobs.length > 0) await inTransaction(context, (tx) => tx.jobs.add(tx, jobs));
};

/** Makes each new file's PDF form and page text, once. */
export const startProcessingFiles = async (context) => {
  // LibreOffice may have been mended since. A file that took a server down is left alone.
  await context.db.query(
    `UPDATE files SET processing = 'waiting'
     WHERE processing = 'failed' AND preview = 'unavailable' AND open_tries < $1`,
    [MAX_OPEN_TRIES],
  );
  await queueUnfinishedFiles(context);
  for (const queue of ['pdf-files', 'office-files']) {
    context.jobs.work(queue, ({ key }, stopping) => processFile(context, key, stopping));
  }
};
