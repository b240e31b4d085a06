import {
  AnnotationFlags,
  PDFArray,
  PDFBool,
  PDFDict,
  PDFDropdown,
  PDFName,
  PDFStream,
  PDFTextField,
} from '@cantoo/pdf-lib';
import { embedFont } from './fonts.js';
import { EAST_ASIAN } from './lettering.js';

const entryOf = (dictionary, key) => dictionary?.lookup(PDFName.of(key));

const FIELD_PADDING = 2;

// A box lower than its type would cut the entry off, and some are too low for any type at all.
const growToFit = ({ acroField }, font) => {
  for (const widget of acroField.getWidgets()) {
    const style = widget.getDefaultAppearance() ?? acroField.getDefaultAppearance();
    const size = Number(style?.match(/([\d.]+)\s+Tf/)?.[1] ?? 0);
    const box = widget.getRectangle();
    const height = Math.max(box.height, font.heightAtSize(size) + FIELD_PADDING);
    widget.setRectangle({ ...box, y: box.y - (height - box.height) / 2, height });
  }
};

/** A form may leave the drawing of its filled fields to the reader. This draws them. */
export const drawFilledFields = async (pdf) => {
  const form = pdf.catalog.AcroForm();
  if (!form) return;
  const redrawsAll = entryOf(form, 'NeedAppearances') === PDFBool.True;
  const fields = pdf
    .getForm()
    .getFields()
    .filter((field) => field instanceof PDFTextField || field instanceof PDFDropdown)
    .filter((field) => field.acroField.V() && (redrawsAll || field.needsAppearancesUpdate()));
  if (fields.length === 0) return;

  const entries = fields.map((field) =>
    field instanceof PDFDropdown ? field.getSelected() : field.getText(),
  );
  const font = await embedFont(pdf, EAST_ASIAN.test(entries.join()) ? 'eastAsian' : 'sans');
  for (const field of fields) {
    growToFit(field, font);
    field.defaultUpdateAppearances(font);
  }
  await font.embed();
};

const appearanceOf = (annotation) => {
  const flags = entryOf(annotation, 'F')?.asNumber() ?? 0;
  if (flags & (AnnotationFlags.Hidden | AnnotationFlags.NoView)) return undefined;
  const normal = entryOf(entryOf(annotation, 'AP'), 'N');
  // A check box has one appearance for each state.
  return normal instanceof PDFDict ? normal.lookup(entryOf(annotation, 'AS')) : normal;
};

/** Maps an appearance's box, as its own matrix turns it, onto the annotation's rectangle. */
const fitting = ({ dict }, rectangle) => {
  const box = dict.lookup(PDFName.of('BBox'), PDFArray).asRectangle();
  const matrix = entryOf(dict, 'Matrix')
    ?.asArray()
    .map((number) => number.asNumber());
  const [a, b, c, d, e, f] = matrix ?? [1, 0, 0, 1, 0, 0];
  const corners = [box.x, box.x + box.width].flatMap((x) =>
    [box.y, box.y + box.height].map((y) => [a * x + c * y + e, b * x + d * y + f]),
  );
  const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
  const [left, bottom] = [Math.min(...xs), Math.min(...ys)];
  const xScale = rectangle.width / (Math.max(...xs) - left);
  const yScale = rectangle.height / (Math.max(...ys) - bottom);
  return [xScale, 0, 0, yScale, rectangle.x - left * xScale, rectangle.y - bottom * yScale];
};

/** What lies over a page's content (fields, signatures, stamps), each as a `stream` and its `matrix`. */
export const annotationLayers = (page) =>
  (page.node.Annots()?.asArray() ?? [])
    .map((ref) => page.doc.context.lookup(ref))
    .filter((annotation) => annotation instanceof PDFDict)
    .flatMap((annotation) => {
      const stream = appearanceOf(annotation);
      if (!(stream instanceof PDFStream) || !entryOf(stream.dict, 'BBox')) return [];
      // Readers assume these two of an appearance, but not of anything that a page draws.
      stream.dict.set(PDFName.of('Subtype'), PDFName.of('Form'));
      const resources =
        entryOf(stream.dict, 'Resources') ?? entryOf(page.doc.catalog.AcroForm(), 'DR');
      if (resources) stream.dict.set(PDFName.Resources, resources);

      const matrix = fitting(stream, entryOf(annotation, 'Rect').asRectangle());
      return matrix.every(Number.isFinite) && matrix[0] * matrix[3] > 0 ? [{ stream, matrix }] : [];
    });
