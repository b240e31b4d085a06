import { notFound } from '../../../domain/refusal.js';
import { requireClient } from '../records/accessService.js';
import { insertRecords, selectRecord, selectRecords, updateRow } from '../records/recordRows.js';
import { lockTarget, prepareRecord } from '../records/recordService.js';
import { TABLES } from '../records/tables.js';
import { storeFile } from './fileService.js';

/** Makes a stored file the one that the document's row names as its latest. */
export const attachFile = ({ db }, actor, documentId, { fileKey, fileName }) =>
  db.query(
    `INSERT INTO document_versions (document_id, file_version, document_version, file_key,
       file_name, uploaded_by, uploaded_by_name)
     SELECT id, file_version, version, $2, $3, $4, $5 FROM documents WHERE id = $1`,
    [documentId, fileKey, fileName, actor.userId, actor.name],
  );

const finishUpload = async (tx, actor, documentId, upload) => {
  const fileKey = await storeFile(tx, upload);
  await attachFile(tx, actor, documentId, { fileKey, fileName: upload.fileName });
  return selectRecord(tx, actor, 'documents', documentId);
};

export const createDocument = async (tx, actor, input, upload) => {
  const document = await prepareRecord(tx, actor, 'documents', input);
  await insertRecords(tx, actor, 'documents', [{ ...document, fileVersion: 1 }]);
  return finishUpload(tx, actor, document.id, upload);
};

export const addDocumentVersion = async (tx, actor, target, upload) => {
  const current = await lockTarget(tx, actor, 'documents', target);
  const fileVersion = current.fileVersion + 1;
  await updateRow(tx, actor, 'documents', current, 'add_version', { fileVersion });
  return finishUpload(tx, actor, current.id, upload);
};

/** A minute-book document that the actor may read. */
export const readDocument = async (context, actor, id) => {
  const condition = `r.id = $2 AND r.deleted_at IS NULL AND ${TABLES.documents.parentIsLive}`;
  const [document] = await selectRecords(context, actor, 'documents', condition, [id]);
  if (!document) throw notFound();
  await requireClient(context, actor, document.clientId, 'read');
  return document;
};

export const fileVersionOf = (document, number = document.fileVersion) => {
  const version = document.versions.find(({ fileVersion }) => fileVersion === number);
  if (!version) throw notFound();
  return version;
};
