import { Refusal } from '../../../../domain/refusal.js';
import { audienceOfVersion, EVERYONE } from '../../../../domain/rooms/access.js';
import { attachFile, fileVersionOf, readDocument } from '../../documents/documentService.js';
import { storeFile } from '../../documents/fileService.js';
import { requireClient } from '../../records/accessService.js';
import { requireVersion } from '../../records/recordRows.js';
import { checkStampable } from '../copies/stampService.js';
import { logEvents } from '../log/eventService.js';
import { storedAudience } from '../partyService.js';
import { findDocument, readRoomDocument, shownTo } from './documentReads.js';

/** Makes a stored `file` the version that the document's row names, and logs it as `action`. */
export const placeFile = async (tx, seat, { id, action, audience = EVERYONE }, file) => {
  const { actor, room, member } = seat;
  await attachFile(tx, { ...actor, name: member.name }, id, file);
  await tx.db.query(
    `INSERT INTO room_versions (document_id, file_version, audience, uploader_party, source_file_version)
     SELECT id, file_version, $2, $3, $4 FROM documents WHERE id = $1`,
    [id, await storedAudience(tx, seat, audience), room.party, file.sourceVersion],
  );
  const document = await findDocument(tx, seat, id);
  await logEvents(tx, seat, [{ action, document, version: document.versions.at(-1) }]);
  return shownTo(seat, document);
};

export const keepUpload = async (tx, upload) => {
  await checkStampable(tx, upload);
  return { fileKey: await storeFile(tx, upload), fileName: upload.fileName };
};

/** A version, or else the latest, of a document of the room's client. The room shares its stored file. */
export const takeFromMinuteBook = async (tx, seat, { sourceDocumentId, sourceFileVersion }) => {
  const { actor, room } = seat;
  await requireClient(tx, actor, room.clientId, 'edit');
  const source = await readDocument(tx, actor, sourceDocumentId);
  if (source.clientId !== room.clientId) {
    throw new Refusal('wrong_client', 'This document belongs to another client');
  }
  const file = fileVersionOf(source, sourceFileVersion);
  await checkStampable(tx, { path: tx.files.pathOf(file.fileKey), mimeType: file.mimeType });
  return { ...source, ...file, sourceVersion: file.fileVersion };
};

const addVersion = async (tx, seat, { id, audience }, file) => {
  await tx.db.query(
    `UPDATE documents SET version = version + 1, file_version = file_version + 1,
       updated_at = now(), updated_by_name = $2 WHERE id = $1`,
    [id, seat.member.name],
  );
  return placeFile(tx, seat, { id, action: 'edit', audience }, file);
};

// Each takes a target, `{id, baseVersion, audience}`. An outsider's `baseVersion` counts only the
// versions that they see, so a rival's upload never causes a conflict.

export const uploadVersion = async (tx, seat, target, upload) => {
  const document = await readRoomDocument(tx, seat, target.id);
  requireVersion(document, target.baseVersion);
  const audience = audienceOfVersion(seat.room, document, target.audience);
  return addVersion(tx, seat, { ...target, audience }, await keepUpload(tx, upload));
};

export const updateFromMinuteBook = async (tx, seat, target) => {
  const document = await readRoomDocument(tx, seat, target.id);
  requireVersion(document, target.baseVersion);
  if (!document.hasNewerSource) {
    throw new Refusal('wrong_state', 'The minute book has no newer version of this document');
  }
  const source = await takeFromMinuteBook(tx, seat, document);
  return addVersion(tx, seat, target, source);
};

/** Shares a version further as a new one from the owner, so that no one's earlier numbers shift. */
export const shareVersion = async (tx, seat, { fileVersion, ...target }) => {
  const document = await findDocument(tx, seat, target.id);
  requireVersion(shownTo(seat, document), target.baseVersion);
  return addVersion(tx, seat, target, fileVersionOf(document, fileVersion));
};
