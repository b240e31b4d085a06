import { z } from 'zod';
import { newVersionSchema, sharingSchema } from '../../../domain/rooms/schemas.js';
import { countInText, parse } from '../../../domain/validation.js';
import {
  releaseComparison,
  releaseOriginal,
  releasePreview,
} from '../../services/rooms/copies/readingService.js';
import {
  listDocuments,
  selectDocuments,
  shownTo,
} from '../../services/rooms/documents/documentReads.js';
import {
  addFromMinuteBook,
  removeRoomDocument,
  renameFolder,
  updateRoomDocument,
  uploadToRoom,
} from '../../services/rooms/documents/placementService.js';
import {
  shareVersion,
  updateFromMinuteBook,
  uploadVersion,
} from '../../services/rooms/documents/versionService.js';
import { searchDocuments } from '../../services/search/documentSearch.js';
import { comparisonSchema, sendComparison } from '../comparisonsController.js';
import { sendStoredFile } from '../replies.js';
import { targetOf, writeInRoom } from './writeInRoom.js';

const fileSchema = z.object({ version: countInText.optional() });
const versionFormSchema = newVersionSchema.extend({ baseVersion: countInText });

// A form carries a list as JSON text. Anything else is left for the schema to judge.
const withAudienceRead = (form) => {
  try {
    return { ...form, audience: JSON.parse(form.audience) };
  } catch {
    return form;
  }
};

export const list = async ({ context, seat }, res) =>
  res.json({ items: await listDocuments(context, seat), next: null });

export const get = ({ seat, document }, res) => res.json(shownTo(seat, document));

export const search = async ({ context, seat, query }, res) => {
  const latest = (await selectDocuments(context, seat)).map(({ id, title, versions }) => ({
    id,
    title,
    fileKey: versions.at(-1).fileKey,
  }));
  res.json(await searchDocuments(context, latest, query));
};

export const add = writeInRoom((tx, seat, { body }) => addFromMinuteBook(tx, seat, body), 201);

export const create = writeInRoom(
  (tx, seat, { body, upload }) => uploadToRoom(tx, seat, withAudienceRead(body), upload),
  201,
);

export const update = writeInRoom((tx, seat, { params, body }) =>
  updateRoomDocument(tx, seat, targetOf(params.documentId, body), body),
);

export const updateFolder = writeInRoom((tx, seat, { body }) => renameFolder(tx, seat, body));

export const remove = writeInRoom((tx, seat, { params }) =>
  removeRoomDocument(tx, seat, params.documentId),
);

export const addVersion = writeInRoom((tx, seat, { params, body, upload }) => {
  const target = { id: params.id, ...parse(versionFormSchema, withAudienceRead(body)) };
  return uploadVersion(tx, seat, target, upload);
}, 201);

export const refresh = writeInRoom(
  (tx, seat, { params, body }) => updateFromMinuteBook(tx, seat, targetOf(params.documentId, body)),
  201,
);

export const share = writeInRoom(
  (tx, seat, { params, body }) =>
    shareVersion(tx, seat, { ...targetOf(params.documentId, body), ...parse(sharingSchema, body) }),
  201,
);

const requested = (release, { context, seat, document, query }) =>
  release(context, seat, document, parse(fileSchema, query).version);

export const original = async (req, res) =>
  sendStoredFile(req, res, await requested(releaseOriginal, req));

export const preview = async (req, res) => {
  const file = await requested(releasePreview, req);
  if (!file) res.status(202).json({ status: 'pending' });
  else if (file.bytes) res.attachment(file.fileName).type(file.mimeType).end(file.bytes);
  else sendStoredFile(req, res, file);
};

export const compare = async ({ context, seat, document, query }, res) =>
  sendComparison(
    res,
    await releaseComparison(context, seat, document, parse(comparisonSchema, query)),
  );
