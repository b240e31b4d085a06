import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import {
  extensionOf,
  isImage,
  isOfficeFile,
  previewTypeOf,
  unsupportedFile,
  withoutExtension,
} from '../../../domain/uploads.js';
import { firstRow } from '../../config/database.js';
import { processingJob } from './processingService.js';

export const FILE_VERSIONS = 'document_versions v JOIN files ON files.key = v.file_key';

/** What a Document says about one of its files, from FILE_VERSIONS. */
export const FILE_VERSION_FIELDS = `files.key AS "fileKey", v.file_name AS "fileName",
  files.mime_type AS "mimeType", files.size_bytes AS "sizeBytes", files.sha256,
  files.preview, files.searchable,
  v.uploaded_by AS "uploadedBy", v.uploaded_by_name AS "uploadedByName",
  v.uploaded_at AS "uploadedAt"`;

// The name is only ever offered for a download, so it ends in what the content really is.
const safeName = (givenName, extension) => {
  const stem = withoutExtension(givenName).replace(/[\p{Cc}\p{Cf}/\\]/gu, '');
  return `${[...stem.trim()].slice(0, 200).join('') || 'document'}.${extension}`;
};

/** Judges an incoming file by its content. The result is the `upload` that services take. */
export const inspectUpload = async (path, givenName) => {
  const mimeType = (await fileTypeFromFile(path))?.mime;
  const extension = extensionOf(mimeType);
  if (!extension) throw unsupportedFile();

  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return {
    path,
    mimeType,
    fileName: safeName(givenName, extension),
    sizeBytes: (await stat(path)).size,
    sha256: hash.digest('hex'),
  };
};

/** Moves an upload into the file store and returns its key. Its preview and text follow the commit. */
export const storeFile = async (tx, { path, sha256, mimeType, sizeBytes }) => {
  const key = await tx.files.keep(path);
  const preview = isOfficeFile(mimeType) ? 'pending' : 'ready';
  const [processing, searchable] = isImage(mimeType) ? ['done', false] : ['queued', null];
  await tx.db.query(
    `INSERT INTO files (key, sha256, mime_type, size_bytes, processing, preview, searchable)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [key, sha256, mimeType, sizeBytes, processing, preview, searchable],
  );
  if (processing === 'queued') await tx.jobs.add(tx, [processingJob({ key, mimeType })]);
  return key;
};

/** What the viewer shows: `{status: 'ready', fileKey, mimeType}`, or 'pending' or 'unavailable'. */
export const previewOf = async ({ db }, fileKey) => {
  const file = await firstRow(
    db,
    'SELECT preview, coalesce(preview_key, key) AS key, mime_type FROM files WHERE key = $1',
    [fileKey],
  );
  if (file.preview !== 'ready') return { status: file.preview };
  return { status: 'ready', fileKey: file.key, mimeType: previewTypeOf(file.mime_type) };
};
