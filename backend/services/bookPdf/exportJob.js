import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { firstRow } from '../../config/database.js';
import { loggable } from '../../config/logger.js';
import { previewOf } from '../documents/fileService.js';
import { EXPORT_QUEUE, exportPath } from './exportService.js';

const REPORT_EVERY_MS = 500;
const CONVERSION_WAIT_MS = 2 * 60_000;
const TIME_LIMIT_MS = 60 * 60_000;

const filename = new URL('./bookWorker.js', import.meta.url).href;

/** Each document's PDF or image. A Word file that was uploaded a moment ago is waited for. */
const sourcesOf = async (context, documents, signal) => {
  const waitUntil = Date.now() + CONVERSION_WAIT_MS;
  const sources = [];
  while (sources.length < documents.length) {
    const { status, fileKey, mimeType } = await previewOf(
      context,
      documents[sources.length].fileKey,
    );
    if (status === 'ready') sources.push({ path: context.files.pathOf(fileKey), mimeType });
    else if (status === 'pending' && Date.now() < waitUntil)
      await sleep(REPORT_EVERY_MS, null, { signal });
    else sources.push({ problem: status });
  }
  return sources;
};

const makeExport = async (context, id, stopping) => {
  const { db, workers, logger } = context;
  /** Gives nothing once the export has been withdrawn. */
  const update = (from, assignments, values = [], returned = 'id') =>
    firstRow(
      db,
      `UPDATE book_exports SET ${assignments}, updated_at = now()
       WHERE id = $1 AND status = $2 RETURNING ${returned}`,
      [id, from, ...values],
    );

  const { contents } = (await update('queued', `status = 'working'`, [], 'contents')) ?? {};
  if (!contents) return;

  const fileName = `minute-book-${randomUUID()}`;
  const path = exportPath(context, fileName);
  const documentsDone = new Int32Array(new SharedArrayBuffer(4));
  const cancel = new AbortController();
  const { signal } = cancel;
  const stop = () => cancel.abort();
  // The report also shows that this server is alive, and finds out whether the PDF is still wanted.
  const report = () =>
    update('working', 'documents_done = $3', [Atomics.load(documentsDone, 0)]).then(
      (row) => row ?? stop(),
      stop,
    );
  const timers = [setInterval(report, REPORT_EVERY_MS), setTimeout(stop, TIME_LIMIT_MS)];
  stopping.addEventListener('abort', stop, { signal });

  let kept;
  try {
    stopping.throwIfAborted();
    const sources = await sourcesOf(context, contents.book.documents, signal);
    const task = { path, contents, sources, documentsDone };
    const outcome = await workers.background.run(task, { filename, name: 'writeBook', signal });
    const ready = `status = 'ready', documents_done = document_count, file_name = $3, outcome = $4`;
    kept = await update('working', ready, [fileName, outcome]);
  } catch (error) {
    // A server that is stopping leaves the work to the next.
    const isWanted = await update('working', 'status = $3', [
      stopping.aborted ? 'queued' : 'failed',
    ]);
    if (stopping.aborted) throw error;
    if (isWanted) logger.error('A minute book could not be made', { id, ...loggable(error) });
  } finally {
    timers.forEach(clearTimeout);
    stop();
    if (!kept) await rm(path, { force: true });
  }
};

export const startMakingBooks = (context) =>
  context.jobs.work(EXPORT_QUEUE, ({ id }, stopping) => makeExport(context, id, stopping));
