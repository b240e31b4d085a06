import { fileURLToPath } from 'node:url';
import { deflateSync } from 'node:zlib';
import { degrees, grayscale, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import * as fontkit from 'fontkit';
import sharp from 'sharp';
import { isImage } from '../../../../domain/uploads.js';
import { embedFont } from '../../pdf/fonts.js';
import { openPdf } from '../../pdf/openPdf.js';
import { drawUpright } from '../../pdf/upright.js';

const SMALLEST_IMAGE = { width: 300, height: 120 };
const LONGEST_IMAGE_SIDE = 6000;

// Dark letters over white ones show on paper and on a dark scan alike.
const embossed = ({ x, y, ...mark }) => [
  { ...mark, x: x + mark.size / 16, y: y - mark.size / 16, lightness: 1 },
  { ...mark, x, y, lightness: 0.3 },
];

/**
 * Where the stamp goes on a page, from its bottom left: faint across the middle, where it cannot be
 * cropped away, and plain along the foot. `unitWidth` is the width of the text at size 1.
 */
const marksFor = ({ width, height }, unitWidth) => {
  const angle = Math.atan2(height, width);
  const length = Math.min(
    0.82 * Math.hypot(width, height),
    (unitWidth * Math.min(width, height)) / 4,
  );
  const footSize = Math.min(Math.max(width / 75, 8), (0.9 * width) / unitWidth, height / 8);
  return [
    {
      x: (width - length * Math.cos(angle)) / 2,
      y: (height - length * Math.sin(angle)) / 2,
      size: length / unitWidth,
      turn: (angle * 180) / Math.PI,
      opacity: 0.3,
    },
    { x: (width - footSize * unitWidth) / 2, y: footSize, size: footSize, turn: 0, opacity: 1 },
  ];
};

// A file attached inside a PDF would be an unstamped original.
const dropAttachments = ({ context }) => {
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    const type = object instanceof PDFRawStream && object.dict.get(PDFName.of('Type'));
    if (type === PDFName.of('EmbeddedFile')) {
      context.assign(ref, PDFRawStream.of(object.dict, deflateSync('')));
    }
  }
};

const stampPdf = async (path, text) => {
  const { pdf, problem } = await openPdf(path);
  if (problem) return { problem };
  dropAttachments(pdf);
  const font = await embedFont(pdf, 'sans');
  const unitWidth = font.widthOfTextAtSize(text, 1);
  for (const page of pdf.getPages()) {
    drawUpright(page, (view) => {
      for (const { turn, lightness, ...mark } of marksFor(view, unitWidth).flatMap(embossed)) {
        page.drawText(text, { ...mark, font, color: grayscale(lightness), rotate: degrees(turn) });
      }
    });
  }
  return { bytes: await pdf.save({ updateFieldAppearances: false, objectsPerTick: Infinity }) };
};

const OUTLINE_FONT = fontkit.openSync(
  fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf')),
);

// Outlines and not <text>, so that the server needs no fonts and the address is never markup.
const overlayFor = ({ width, height }, text) => {
  let advance = 0;
  const outlines = OUTLINE_FONT.layout(text).glyphs.map((glyph) => {
    const outline = glyph.path.translate(advance, 0).toSVG();
    advance += glyph.advanceWidth;
    return outline;
  });
  const { unitsPerEm } = OUTLINE_FONT;
  // Against a photograph's detail, letters need a white rim all round.
  const marks = marksFor({ width, height }, advance / unitsPerEm).map(
    ({ x, y, size, turn, opacity }) => `<path d="${outlines.join('')}" opacity="${opacity}"
      stroke="white" stroke-width="${unitsPerEm / 3}" stroke-linejoin="round" paint-order="stroke"
      transform="translate(${x} ${y}) rotate(${turn}) scale(${size / unitsPerEm})"/>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <g transform="matrix(1 0 0 -1 0 ${height})">${marks.join('')}</g>
  </svg>`);
};

const stampImage = async (path, text, format) => {
  const { data, info } = await sharp(path, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_IMAGE_SIDE, LONGEST_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const width = Math.max(info.width, SMALLEST_IMAGE.width);
  const height = Math.max(info.height, SMALLEST_IMAGE.height);
  const bytes = await sharp(data, { raw: info })
    .extend({ right: width - info.width, bottom: height - info.height, background: 'white' })
    .composite([{ input: overlayFor({ width, height }, text) }])
    .toFormat(format)
    .toBuffer();
  return { bytes };
};

/** Gives `{bytes}` with `text` on every page, or `{problem}`, which is "password" or "damaged". */
export const stamp = async ({ path, mimeType, text }) => {
  try {
    return await (isImage(mimeType)
      ? stampImage(path, text, mimeType.split('/')[1])
      : stampPdf(path, text));
  } catch (error) {
    if (error.syscall) throw error;
    return { problem: 'damaged' };
  }
};
