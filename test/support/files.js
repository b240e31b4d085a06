import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { PAGE_BREAK, typeset } from '../../dev/sample/typeset.js';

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

/** A ZIP of text parts by path, which is what Word and Excel files are. */
export const makeZip = (parts) =>
  Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([name, text]) => [name, strToU8(text)]))),
  );
