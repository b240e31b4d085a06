import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { getDocument, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_PAGES = 5000;
const MAX_CHARACTERS = 20_000_000;

const PDFJS_DIR = fileURLToPath(new URL('.', import.meta.resolve('pdfjs-dist/package.json')));

const OPTIONS = {
  cMapUrl: `${PDFJS_DIR}cmaps/`,
  standardFontDataUrl: `${PDFJS_DIR}standard_fonts/`,
  isEvalSupported: false,
  maxImageSize: 0,
  verbosity: 0,
};

const SYMBOL_FONT_BULLETS = /[\uf0a7\uf0b7]/g;

// PostgreSQL holds neither NUL nor half of a surrogate pair.
const storable = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(SYMBOL_FONT_BULLETS, '•')
    .replace(/[\p{Cc}\s]+/gu, ' ');

// pdf.js names a font only once it has drawn a page that uses it.
const learnFonts = async (page, items, boldFonts) => {
  const unknown = items.filter(({ fontName }) => !boldFonts.has(fontName));
  if (unknown.length > 0) await page.getOperatorList();
  for (const { fontName } of unknown) {
    const font = page.commonObjs.has(fontName) && page.commonObjs.get(fontName);
    boldFonts.set(fontName, /bold|black|heavy/i.test(font?.name));
  }
};

const extend = (line, { text, left, right, y, size, bold }, isSpaced) => {
  const isApart = isSpaced || left - line.right > size / 5 || right < line.left;
  // Justified lines can leave a gap where the type changes, as after a defined term's quote.
  if (isApart && /[^(“]$/.test(line.text.slice(-1)))
    line.text += left - line.right > 1.5 * size ? '\t' : ' ';
  if (bold) line.bold.push([line.text.length, line.text.length + text.length]);
  // A raised footnote mark may come first, and the line is where its largest type is.
  if (size > line.size) Object.assign(line, { y, size });
  line.text += text;
  line.left = Math.min(line.left, left);
  line.right = Math.max(line.right, right);
};

const joinIntoLines = (pieces) => {
  const lines = [];
  let isSpaced = false;
  for (const piece of pieces) {
    const text = piece.text.trim();
    if (text) {
      const line = lines.at(-1);
      const isOnLine = line && Math.abs(piece.y - line.y) < 0.6 * Math.max(piece.size, line.size);
      if (!isOnLine) lines.push({ ...piece, text: '', bold: [] });
      extend(lines.at(-1), { ...piece, text }, isSpaced || piece.text.startsWith(' '));
    }
    if (piece.text) isSpaced = piece.text.endsWith(' ');
  }
  return lines;
};

const filledIn = ({ subtype, fieldType, fieldValue, exportValue, buttonValue, ...field }) => {
  if (subtype === 'FreeText') return field.contentsObj.str;
  if (field.checkBox || field.radioButton) {
    return fieldValue === (exportValue ?? buttonValue) ? '☒' : '☐';
  }
  return ['Tx', 'Ch'].includes(fieldType) ? [fieldValue].flat().join(' ') : '';
};

// What was typed into a form or onto a page is not in the page's own text.
const typedLines = (annotations, viewport) =>
  annotations.flatMap((annotation) => {
    const text = storable(filledIn(annotation)).trim();
    if (!text) return [];
    const [left, y, right] = viewport.convertToViewportRectangle(annotation.rect);
    return { text, left, right, y, size: 0, bold: [], typed: true };
  });

const readPage = async (page, boldFonts) => {
  const { items } = await page.getTextContent();
  await learnFonts(page, items, boldFonts);

  // Turned so that most of the text is upright, whichever way the page is shown.
  const turns = [0, 0, 0, 0];
  for (const {
    str,
    transform: [a, b],
  } of items) {
    turns[(Math.round(Math.atan2(b, a) / (Math.PI / 2)) + 4) % 4] += str.length;
  }
  const viewport = page.getViewport({ scale: 1, rotation: 90 * turns.indexOf(Math.max(...turns)) });

  const pieces = items.map(({ str, transform, width, fontName }) => {
    const [, , c, d, left, y] = Util.transform(viewport.transform, transform);
    const bold = boldFonts.get(fontName);
    return { text: storable(str), left, right: left + width, y, size: Math.hypot(c, d), bold };
  });
  const lines = [...joinIntoLines(pieces), ...typedLines(await page.getAnnotations(), viewport)];
  page.cleanup();
  return { width: viewport.width, height: viewport.height, lines };
};

/**
 * A PDF's pages as `{width, height, lines}`. A line has its `text`, the `bold` ranges in it, and its
 * `left`, `right`, baseline `y` and type `size`, in points from the top left.
 */
export const readPages = async (path) => {
  // A view and not a copy, since a scan can be 50 MB.
  const { buffer, byteOffset, length } = await readFile(path);
  const loading = getDocument({ data: new Uint8Array(buffer, byteOffset, length), ...OPTIONS });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) throw new RangeError('Too many pages');
    const boldFonts = new Map();
    const pages = [];
    let characters = 0;
    while (pages.length < pdf.numPages) {
      const page = await readPage(await pdf.getPage(pages.length + 1), boldFonts);
      characters += page.lines.reduce((sum, { text }) => sum + text.length, 0);
      if (characters > MAX_CHARACTERS) throw new RangeError('Too much text');
      pages.push(page);
    }
    return pages;
  } finally {
    await loading.destroy();
  }
};
