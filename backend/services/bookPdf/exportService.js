import { rm } from 'node:fs/promises';
import path from 'node:path';
import { todayIn } from '../../../domain/dates.js';
import { notFound } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';
import { spendAttempt } from '../accounts/throttleService.js';
import { audit } from '../auditService.js';

export const EXPORT_QUEUE = 'minute-books';

const EXPORTS_PER_USER = { name: 'minute book', limit: 30, minutes: 10 };

/** Housekeeping removes these rows, and their files after them. */
export const EXPORT_IS_OVER = `book_exports.updated_at < now() - interval '12 hours'`;

// The server at work on an export reports twice a second, so a long silence means that it died.
const STATUS = `CASE WHEN book_exports.status = 'working'
  AND book_exports.updated_at < now() - interval '1 minute' THEN 'failed' ELSE book_exports.status END`;

export const exportPath = ({ files }, fileName) => path.join(files.incomingDir, fileName);

/** An export is seen only by the user who asked for it, while they may read its minute book. */
const findExport = async ({ db }, actor, id) => {
  const found = await firstRow(
    db,
    `SELECT book_exports.id, e.client_id AS "clientId", e.id AS "entityId", ${STATUS} AS status,
       documents_done AS "documentsDone", document_count AS "documentCount",
       file_name AS "fileName", outcome
     FROM book_exports
     JOIN entities e ON e.id = entity_id AND e.deleted_at IS NULL
     JOIN access a ON a.client_id = e.client_id AND a.user_id = book_exports.user_id
     WHERE book_exports.id = $1 AND a.user_id = $2 AND NOT ${EXPORT_IS_OVER}`,
    [id, actor.userId],
  );
  if (!found) throw notFound();
  return found;
};

export const readExport = async (context, actor, id) => {
  const { fileName, outcome, ...progress } = await findExport(context, actor, id);
  return { ...progress, ...outcome };
};

/** Where the finished PDF is, or nothing until there is one. */
export const exportedFile = async (context, actor, id) => {
  const { status, fileName } = await findExport(context, actor, id);
  if (status === 'failed') throw notFound();
  return fileName && exportPath(context, fileName);
};

const auditExport = (tx, actor, action, { id, clientId }, after) =>
  audit(tx, actor, { action, collection: 'minuteBookExports', recordId: id, clientId, after });

/** Queues a PDF of `book`, a minute book that the actor has just read. */
export const requestExport = async (tx, actor, { book, firmName, asOf }) => {
  await spendAttempt(tx, EXPORTS_PER_USER, actor.userId);
  const { name: preparedBy, timeZone } = actor;
  const today = todayIn(timeZone);
  const contents = { book, asOf: asOf ?? today, today, timeZone, firmName, preparedBy };
  const { id } = await firstRow(
    tx.db,
    `INSERT INTO book_exports (user_id, entity_id, contents, document_count)
     VALUES ($1, $2, $3, $4) RETURNING id`,
    [actor.userId, book.entity.id, contents, book.documents.length],
  );
  await tx.jobs.add(tx, [{ name: EXPORT_QUEUE, data: { id }, singletonKey: id }]);

  const created = await readExport(tx, actor, id);
  await auditExport(tx, actor, 'create', created, {
    legalName: book.entity.legalName,
    asOf: contents.asOf,
  });
  return created;
};

/** Stops an export that is being made, or frees the room that a finished one takes. */
export const withdrawExport = async (tx, actor, id) => {
  await auditExport(tx, actor, 'delete', await findExport(tx, actor, id));
  const removed = await firstRow(
    tx.db,
    'DELETE FROM book_exports WHERE id = $1 RETURNING file_name',
    [id],
  );
  if (removed?.file_name)
    tx.afterCommit(() => rm(exportPath(tx, removed.file_name), { force: true }));
  return { id, deleted: true };
};
