import { randomUUID } from 'node:crypto';
import { invalid, notFound, Refusal } from '../../../../domain/refusal.js';
import { audienceOfAddition } from '../../../../domain/rooms/access.js';
import {
  additionSchema,
  documentChangesSchema,
  folderRenamingSchema,
  MAX_DOCUMENTS,
  roomUploadSchema,
} from '../../../../domain/rooms/schemas.js';
import { parse } from '../../../../domain/validation.js';
import { firstRow } from '../../../config/database.js';
import { requireVersion } from '../../records/recordRows.js';
import { logEvents } from '../log/eventService.js';
import { storedAudience } from '../partyService.js';
import { auditInRoom } from '../roomAccess.js';
import { findDocument, readRoomDocument, selectDocuments } from './documentReads.js';
import { keepUpload, placeFile, takeFromMinuteBook } from './versionService.js';

// A folder that the seat cannot see counts as new, so its place cannot confirm a guessed name.
const folderPosition = async ({ db }, { room }, folder) => {
  const { position } = await firstRow(
    db,
    `SELECT coalesce(min(folder_position), nextval('room_positions')) AS position
     FROM room_documents WHERE room_id = $1 AND folder = $2 AND is_open_to(audience, $3)`,
    [room.id, folder, room.party],
  );
  return position;
};

const checkRoomForMore = async ({ db }, { room }) => {
  const { count } = await firstRow(
    db,
    `SELECT count(*) FROM room_documents rd JOIN documents d ON d.id = rd.document_id
     WHERE rd.room_id = $1 AND is_open_to(audience, $2) AND d.deleted_at IS NULL`,
    [room.id, room.party],
  );
  if (count >= MAX_DOCUMENTS) {
    throw new Refusal('room_full', `A room can hold at most ${MAX_DOCUMENTS} documents`);
  }
};

const addDocument = async (tx, seat, { id = randomUUID(), ...document }, file) => {
  const { room, member } = seat;
  const { category, title, docDate, sourceDocumentId, folder } = document;
  const { rowCount } = await tx.db.query(
    `INSERT INTO documents
       (id, client_id, room_id, category, title, doc_date, file_version, updated_by_name)
     VALUES ($1, $2, $3, $4, $5, $6, 1, $7) ON CONFLICT DO NOTHING`,
    [id, room.clientId, room.id, category, title, docDate, member.name],
  );
  if (rowCount === 0) throw new Refusal('id_taken', 'A document already has this id');

  const audience = await storedAudience(tx, seat, document.audience);
  await tx.db.query(
    `INSERT INTO room_documents
       (document_id, room_id, source_document_id, audience, folder, folder_position)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, room.id, sourceDocumentId, audience, folder, await folderPosition(tx, seat, folder)],
  );
  return placeFile(tx, seat, { id, action: 'add' }, file);
};

const checkedAddition = async (tx, seat, schema, input) => {
  const audience = audienceOfAddition(seat.room, input?.audience);
  const document = parse(schema, { ...input, audience, roomId: seat.room.id });
  await checkRoomForMore(tx, seat);
  return document;
};

export const addFromMinuteBook = async (tx, seat, input) => {
  const placement = await checkedAddition(tx, seat, additionSchema, input);
  const source = await takeFromMinuteBook(tx, seat, placement);
  const { category, title, docDate } = source;
  return addDocument(tx, seat, { category, title, docDate, ...placement }, source);
};

export const uploadToRoom = async (tx, seat, input, upload) => {
  const document = await checkedAddition(tx, seat, roomUploadSchema, input);
  return addDocument(tx, seat, document, await keepUpload(tx, upload));
};

const noteChanges = async (tx, seat, ids, change) => {
  await tx.db.query(
    `UPDATE documents SET version = version + 1, updated_at = now(), updated_by_name = $2
     WHERE id = ANY ($1)`,
    [ids, seat.member.name],
  );
  await auditInRoom(
    tx,
    seat,
    ids.map((recordId) => ({ action: 'update', collection: 'roomDocuments', recordId, ...change })),
  );
};

/** Renames a document, moves it to the end of another folder or changes its audience. */
export const updateRoomDocument = async (tx, seat, { id, baseVersion }, input) => {
  const changes = parse(documentChangesSchema, input);
  const current = await readRoomDocument(tx, seat, id);
  requireVersion(current, baseVersion);
  const { title, folder, audience } = { ...current, ...changes };

  await tx.db.query('UPDATE documents SET title = $2 WHERE id = $1', [id, title]);
  await tx.db.query('UPDATE room_documents SET audience = $2 WHERE document_id = $1', [
    id,
    await storedAudience(tx, seat, audience),
  ]);
  if (folder !== current.folder) {
    await tx.db.query(
      `UPDATE room_documents SET folder = $2, folder_position = $3, position = DEFAULT
       WHERE document_id = $1`,
      [id, folder, await folderPosition(tx, seat, folder)],
    );
  }
  await noteChanges(tx, seat, [id], {
    before: Object.fromEntries(Object.keys(changes).map((field) => [field, current[field]])),
    after: changes,
  });
  return readRoomDocument(tx, seat, id);
};

/** Gives a folder another name. It keeps its number, and its documents keep theirs. */
export const renameFolder = async (tx, seat, input) => {
  const { folder, name } = parse(folderRenamingSchema, input);
  const documents = await selectDocuments(tx, seat);
  const idsIn = (wanted) => documents.filter((one) => one.folder === wanted).map(({ id }) => id);
  const ids = idsIn(folder);
  if (ids.length === 0) throw notFound();
  if (name === folder) return { name };
  if (idsIn(name).length > 0) throw invalid({ name: 'Another folder has this name' });

  await tx.db.query('UPDATE room_documents SET folder = $2 WHERE document_id = ANY ($1)', [
    ids,
    name,
  ]);
  await noteChanges(tx, seat, ids, { before: { folder }, after: { folder: name } });
  return { name };
};

export const removeRoomDocument = async (tx, seat, id) => {
  const document = await findDocument(tx, seat, id);
  await tx.db.query('UPDATE documents SET deleted_at = now() WHERE id = $1', [id]);
  await logEvents(tx, seat, [{ action: 'remove', document, version: document.versions.at(-1) }]);
  return { id, deleted: true };
};
