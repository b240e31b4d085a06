import {
  clip,
  colorString,
  concatTransformationMatrix,
  endPath,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import { createTextWriter } from './pdfText.js';

// A drawing's y runs down the page, and a PDF's runs up it.

const colorOf = (value) => value && colorString(value).rgb;

const drawPath = (page, { d, fill, stroke, strokeWidth, dash }) =>
  page.drawSvgPath(d, {
    x: 0,
    y: 0,
    color: colorOf(fill),
    borderColor: colorOf(stroke),
    borderWidth: stroke ? strokeWidth : 0,
    borderDashArray: dash,
  });

const clipTo = (page, { x, y, width, height }) =>
  page.pushOperators(rectangle(x, page.getHeight() - y - height, width, height), clip(), endPath());

/** Sheets as the bytes of a vector PDF. */
export const drawPdf = async ({ title, sheets }) => {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  const writeText = await createTextWriter(pdf);

  for (const { width, height, layers } of sheets) {
    const page = pdf.addPage([width, height]);
    for (const layer of layers) {
      const { marks, x, y, scale } = layer;
      page.pushOperators(pushGraphicsState());
      if (layer.clip) clipTo(page, layer.clip);
      page.pushOperators(concatTransformationMatrix(scale, 0, 0, scale, x, height - y));
      for (const mark of marks) {
        if (mark.kind === 'path') drawPath(page, mark);
        else await writeText(page, mark, colorOf(mark.fill));
      }
      page.pushOperators(popGraphicsState());
    }
  }
  return pdf.save();
};
