import { imageOf, pagesOf } from '../../domain/diagram/drawing/sheets.js';
import { explainingFullDisk } from './failures.js';
import { SCRATCH_FOLDER } from './sync/folders.js';

const FORMATS = {
  png: {
    mimeType: 'image/png',
    write: ({ images }, paper, path) => images.writePng(imageOf(paper), path),
  },
  pdf: {
    mimeType: 'application/pdf',
    write: ({ print }, paper, path) =>
      print.writePdf({ title: paper.title, sheets: pagesOf(paper) }, path),
  },
};

export const EXPORT_FORMATS = Object.keys(FORMATS);

const withExportedFile = async (adapters, paper, format, handOver) => {
  const { mimeType, write } = FORMATS[format];
  const path = `${SCRATCH_FOLDER}/${adapters.newId()}.${format}`;
  const name = `${paper.fileName.replace(/[\p{Cc}/\\:*?"<>|]/gu, '-')}.${format}`;
  try {
    await explainingFullDisk(write(adapters, paper, path));
    return await handOver({ path, name, mimeType });
  } finally {
    await adapters.files.remove(path);
  }
};

export const shareDiagram = ({ adapters }, paper, format) =>
  withExportedFile(adapters, paper, format, adapters.sharing.share);

/**
 * Starts a mail of `{to, subject, body}` with the diagram attached, or offers the share sheet where
 * there is no mail account. Nobody can tell whether it is then sent, so nothing is logged.
 */
export const emailDiagram = ({ adapters }, paper, format, message) =>
  withExportedFile(adapters, paper, format, async (attachment) =>
    (await adapters.mail.isAvailable())
      ? adapters.mail.compose({ ...message, attachment })
      : adapters.sharing.share(attachment),
  );
