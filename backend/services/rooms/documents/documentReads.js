import { notFound } from '../../../../domain/refusal.js';
import { EVERYONE, isInFirm } from '../../../../domain/rooms/access.js';
import { roomFileName } from '../../../../domain/rooms/fileNames.js';
import { allRows, firstRow } from '../../../config/database.js';
import { FILE_VERSION_FIELDS, FILE_VERSIONS } from '../../documents/fileService.js';

// Folders, documents and versions are numbered after the audience is applied, so no gap shows.
const NUMBERED = `
  WITH visible AS (
    SELECT rd.*, d.deleted_at,
      min(folder_position) OVER (PARTITION BY d.deleted_at IS NULL, folder) AS folder_order
    FROM room_documents rd JOIN documents d ON d.id = rd.document_id
    WHERE rd.room_id = $1 AND is_open_to(rd.audience, $2) AND (d.deleted_at IS NULL OR $4)
  ), numbered AS (
    SELECT *,
      dense_rank() OVER (PARTITION BY deleted_at IS NULL ORDER BY folder_order, folder) AS folder_number,
      row_number() OVER (PARTITION BY deleted_at IS NULL, folder ORDER BY position) AS number
    FROM visible
  )`;

const SOURCE = `
  LEFT JOIN documents source ON source.id = n.source_document_id AND source.deleted_at IS NULL
    AND EXISTS (SELECT FROM access WHERE user_id = $3 AND client_id = source.client_id)`;

const DOCUMENTS = `${NUMBERED}
  SELECT d.id, d.id AS "documentId", d.room_id AS "roomId", d.title, d.category,
    d.doc_date AS "docDate", d.version, n.deleted_at AS "removedAt", n.added_at AS "addedAt",
    n.folder, n.folder_number AS "folderNumber", n.folder_number || '.' || n.number AS index,
    n.audience, source.id AS "sourceDocumentId", source.file_version AS "latestSourceVersion",
    stored.versions, stored.count AS "fileVersion"
  FROM numbered n
  JOIN documents d ON d.id = n.document_id
  CROSS JOIN LATERAL (
    SELECT count(*), json_agg(seen ORDER BY "fileVersion") AS versions FROM (
      SELECT row_number() OVER (ORDER BY v.file_version) AS "fileVersion",
        v.file_version AS "storedVersion", ${FILE_VERSION_FIELDS}, rv.audience,
        rv.uploader_party AS "uploaderParty", rv.source_file_version AS "sourceVersion"
      FROM ${FILE_VERSIONS} JOIN room_versions rv USING (document_id, file_version)
      WHERE document_id = d.id AND is_open_to(rv.audience, $2)) seen
  ) stored ${SOURCE}
  WHERE $5::uuid IS NULL OR d.id = $5
  ORDER BY n.deleted_at IS NOT NULL, n.folder_number, n.number`;

// Only what can change of what the reader sees. A counter of the room's writes would betray a rival's.
const DIGEST = `${NUMBERED}
  SELECT md5(string_agg(
    (d.id, d.title, n.folder, files.preview, files.searchable,
      CASE WHEN $2 IS NULL THEN (d.version, source.file_version) END)::text,
    '' ORDER BY n.folder_number, n.number, v.file_version)) AS digest
  FROM numbered n
  JOIN documents d ON d.id = n.document_id
  JOIN (${FILE_VERSIONS} JOIN room_versions rv USING (document_id, file_version))
    ON v.document_id = d.id AND is_open_to(rv.audience, $2) ${SOURCE}`;

/** Changes when, and only when, `listDocuments` would. */
export const digestOfDocuments = async ({ db }, { actor, room }) =>
  (await firstRow(db, DIGEST, [room.id, room.party, actor.userId, false])).digest;

/** The seat's documents with everything that is stored about them. Clients get `shownTo` of these. */
export const selectDocuments = ({ db }, { actor, room }, { id, withRemoved = false } = {}) =>
  allRows(db, DOCUMENTS, [room.id, room.party, actor.userId, withRemoved, id]);

export const findDocument = async (context, seat, id, options) => {
  const [document] = await selectDocuments(context, seat, { ...options, id });
  if (!document) throw notFound();
  return document;
};

/** The room that a Document is in, or null if it is in a minute book of one of the actor's clients. */
export const roomIdOf = async ({ db }, actor, documentId) => {
  const document = await firstRow(
    db,
    `SELECT room_id FROM documents d WHERE id = $1 AND (room_id IS NOT NULL
       OR EXISTS (SELECT FROM access WHERE user_id = $2 AND client_id = d.client_id))`,
    [documentId, actor.userId],
  );
  if (!document) throw notFound();
  return document.room_id;
};

// To an outsider, whatever did not come from their own party came from the firm.
const versionShownTo = (room, document, version) => {
  const { fileVersion, mimeType, sizeBytes, sha256, preview, searchable, uploadedAt } = version;
  const { fileKey, uploadedBy, uploadedByName, uploaderParty, audience } = version;
  const knowsUploader = isInFirm(room) || uploaderParty === room.party;
  return {
    fileVersion,
    fileName: roomFileName(document, version),
    mimeType,
    sizeBytes,
    sha256,
    preview,
    searchable,
    uploadedAt,
    uploadedByName: room.firmName,
    ...(knowsUploader && { fileKey, uploadedBy, uploadedByName }),
    ...(isInFirm(room) && { uploaderParty, audience: audience ?? EVERYONE }),
  };
};

/** A room's Document and its RoomDocument in one, with nothing that this seat may not learn. */
export const shownTo = ({ room }, stored) => {
  const { audience, sourceDocumentId, latestSourceVersion, removedAt, ...document } = stored;
  const versions = stored.versions.map((version) => versionShownTo(room, stored, version));
  const latest = versions.at(-1);
  const shown = {
    ...latest,
    ...document,
    versions,
    updatedAt: latest.uploadedAt,
    updatedByName: latest.uploadedByName,
  };
  if (!isInFirm(room)) return { ...shown, version: versions.length };

  const takenVersion = Math.max(...stored.versions.map(({ sourceVersion }) => sourceVersion));
  return {
    ...shown,
    audience: audience ?? EVERYONE,
    sourceDocumentId,
    hasNewerSource: latestSourceVersion > takenVersion,
  };
};

export const listDocuments = async (context, seat) =>
  (await selectDocuments(context, seat)).map((document) => shownTo(seat, document));

export const readRoomDocument = async (context, seat, id) =>
  shownTo(seat, await findDocument(context, seat, id));
