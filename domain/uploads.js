import { Refusal } from './refusal.js';

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

export const MIME_TYPES = {
  pdf: 'application/pdf',
  png: 'image/png',
  jpg: 'image/jpeg',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const extensionOf = (mimeType) =>
  Object.keys(MIME_TYPES).find((extension) => MIME_TYPES[extension] === mimeType);

export const isImage = (mimeType) => [MIME_TYPES.png, MIME_TYPES.jpg].includes(mimeType);

export const isOfficeFile = (mimeType) => [MIME_TYPES.docx, MIME_TYPES.xlsx].includes(mimeType);

/** Word and Excel files are shown as PDFs; everything else is shown as it is. */
export const previewTypeOf = (mimeType) => (isOfficeFile(mimeType) ? MIME_TYPES.pdf : mimeType);

const fileRefusal = (code, message) => new Refusal(code, message, { fields: { file: message } });

export const fileMissing = () => fileRefusal('invalid', 'Choose a file');

export const fileTooLarge = () => fileRefusal('file_too_large', 'File exceeds 50 MB');

export const unsupportedFile = () =>
  fileRefusal('unsupported_file', 'Only PDF, PNG, JPEG, DOCX and XLSX files can be uploaded');

export const noPreview = () => new Refusal('no_preview', 'There is no preview of this file');

/** The device's early check. It passes a file of unknown type, which the server judges by content. */
export const uploadProblem = (file) => {
  if (!file) return fileMissing();
  if (file.sizeBytes > MAX_UPLOAD_BYTES) return fileTooLarge();
  if (file.sizeBytes === 0) return fileRefusal('invalid', 'This file is empty');
  const typeIsKnown = file.mimeType && file.mimeType !== 'application/octet-stream';
  return typeIsKnown && !extensionOf(file.mimeType) ? unsupportedFile() : undefined;
};

export const checkUpload = (file) => {
  const problem = uploadProblem(file);
  if (problem) throw problem;
};

export const withoutExtension = (fileName) => fileName.replace(/\.[a-z]{3,4}$/i, '');
