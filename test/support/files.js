import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { PAGE_BREAK, typeset } from '../../dev/sample/typeset.js';

export { makeDocx, makeXlsx, makeZip } from '../../dev/sample/officeFiles.js';

/** A PDF with one page for each text. */
export const makePdf = (...pages) =>
  typeset(
    'Test paper',
    pages.flatMap((text) => [text, PAGE_BREAK]),
  );

export const makeImage = (format, { width = 400, height = 300 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .toFormat(format)
    .toBuffer();

/** The reason to skip a test that needs LibreOffice, or false. CI never skips one. */
export const withoutLibreOffice = () =>
  !process.env.CI && spawnSync('which', ['soffice']).status !== 0 && 'LibreOffice is not on PATH';

/** Resolves once the background job has dealt with the file of a document or version. */
export const processed = async ({ context }, { fileKey }) => {
  const query = `SELECT FROM files WHERE key = $1 AND processing <> 'queued'`;
  const signal = AbortSignal.timeout(120_000);
  while ((await context.db.query(query, [fileKey])).rowCount === 0)
    await sleep(25, null, { signal });
};
