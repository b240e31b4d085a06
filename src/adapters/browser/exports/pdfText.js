import {
  endMarkedContent,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
} from '@cantoo/pdf-lib';
import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import * as fontkit from 'fontkit';
import { attributesOf, leftOf } from '../../../../domain/diagram/drawing/marks.js';

// About 1,000 dots to the inch on the page.
const PIXELS_PER_POINT = 14;

// In ems: room for stacked accents above the baseline and for tails below it.
const [ASCENT, DESCENT] = [1.3, 0.6];

const NEEDS_SHAPING = /[\p{M}\p{Script=Hebrew}]/u;

const embedFace = async (pdf, url) => {
  const font = await pdf.embedFont(await (await fetch(url)).arrayBuffer(), { subset: true });
  return { font, codePoints: new Set(font.getCharacterSet()) };
};

const canWrite = ({ codePoints }, text) =>
  !NEEDS_SHAPING.test(text) && [...text].every((letter) => codePoints.has(letter.codePointAt(0)));

const typesetInBrowser = async (mark) => {
  const { fontWeight, fontFamily } = attributesOf(mark);
  const em = mark.size * PIXELS_PER_POINT;
  const style = { font: `${fontWeight} ${em}px ${fontFamily}`, fillStyle: mark.fill };
  const contextOf = (canvas) => Object.assign(canvas.getContext('2d'), style);
  const { width } = contextOf(new OffscreenCanvas(1, 1)).measureText(mark.text);
  const canvas = new OffscreenCanvas(Math.floor(width) + 1, Math.ceil(em * (ASCENT + DESCENT)));
  contextOf(canvas).fillText(mark.text, 0, em * ASCENT);
  return (await canvas.convertToBlob()).arrayBuffer();
};

const drawTypeset = async (page, mark, font) => {
  const image = await page.doc.embedPng(await typesetInBrowser(mark));
  const size = image.scale(1 / PIXELS_PER_POINT);
  const x = leftOf(mark, size.width);
  page.drawImage(image, { ...size, x, y: -mark.y - mark.size * DESCENT });

  // An unseen letter stands for the line, so that it can still be searched for and copied.
  const meaning = page.doc.context.obj({ ActualText: PDFHexString.fromText(mark.text) });
  page.pushOperators(
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), meaning]),
  );
  page.drawText('M', { font, size: mark.size, x, y: -mark.y, opacity: 0 });
  page.pushOperators(endMarkedContent());
};

/**
 * Returns `write(page, mark, color)`. Latin, Greek and Cyrillic are set in an embedded font. No one
 * font has every script, so the browser typesets any other line, and it goes in as a fine image.
 */
export const createTextWriter = async (pdf) => {
  pdf.registerFontkit(fontkit);
  const regular = await embedFace(pdf, Arimo_400Regular);
  const bold = await embedFace(pdf, Arimo_700Bold);

  return async (page, mark, color) => {
    const face = mark.bold ? bold : regular;
    const text = mark.text.normalize('NFC');
    if (!canWrite(face, text)) return drawTypeset(page, mark, face.font);
    const x = leftOf(mark, face.font.widthOfTextAtSize(text, mark.size));
    return page.drawText(text, { font: face.font, size: mark.size, x, y: -mark.y, color });
  };
};
