import { z } from 'zod';
import { extensionOf, noPreview, withoutExtension } from '../../domain/uploads.js';
import { countInText, parse } from '../../domain/validation.js';
import {
  addDocumentVersion,
  createDocument,
  fileVersionOf,
  readDocument,
} from '../services/documents/documentService.js';
import { previewOf } from '../services/documents/fileService.js';
import { sendStoredFile, write } from './replies.js';

const newVersionSchema = z.object({ baseVersion: countInText, restore: z.stringbool().optional() });
const fileSchema = z.object({ version: countInText.optional() });

export const create = write(
  (tx, { actor, body, upload }) => createDocument(tx, actor, body, upload),
  201,
);

export const addVersion = write(
  (tx, { actor, params, body, upload }) =>
    addDocumentVersion(tx, actor, { id: params.id, ...parse(newVersionSchema, body) }, upload),
  201,
);

const requestedFile = async ({ context, actor, params, query }) =>
  fileVersionOf(await readDocument(context, actor, params.id), parse(fileSchema, query).version);

export const original = async (req, res) => sendStoredFile(req, res, await requestedFile(req));

export const preview = async (req, res) => {
  const version = await requestedFile(req);
  const { status, ...file } = await previewOf(req.context, version.fileKey);
  if (status === 'unavailable') throw noPreview();
  if (status === 'pending') return res.status(202).json({ status });
  const fileName = `${withoutExtension(version.fileName)}.${extensionOf(file.mimeType)}`;
  return sendStoredFile(req, res, { ...file, fileName });
};
