import { readFile } from 'node:fs/promises';
import {
  clip,
  concatTransformationMatrix,
  drawObject,
  endPath,
  PDFDocument,
  PDFName,
  PDFObjectCopier,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
} from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { isImage } from '../../../domain/uploads.js';
import { annotationLayers, drawFilledFields } from '../pdf/annotations.js';
import { openPdf } from '../pdf/openPdf.js';
import { viewOf } from '../pdf/upright.js';
import { loosePage } from './flow.js';
import { RUNNING_ROOM } from './look.js';

// 300 dots to the inch on a full page.
const LONGEST_IMAGE_SIDE = 3300;
const SIDE_ROOM = 24;
const UNMOVED = [1, 0, 0, 1, 0, 0];

const openImage = async (path) => {
  const jpeg = await sharp(await readFile(path), { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_IMAGE_SIDE, LONGEST_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 })
    .toBuffer();
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(jpeg);
  pdf.addPage([image.width, image.height]).drawImage(image);
  await image.embed();
  return { pdf };
};

const contentLayers = async (page, { box }) => {
  if (!page.node.Contents()) return [];
  const content = await page.doc.embedPage(page, box, UNMOVED);
  await content.embed();
  return [{ stream: page.doc.context.lookup(content.ref), matrix: UNMOVED }];
};

const copyInto = async ({ context }, source) => {
  await drawFilledFields(source);
  const { copy } = PDFObjectCopier.for(source.context, context);
  const pictures = [];
  for (const page of source.getPages()) {
    const view = viewOf(page);
    const layers = [...(await contentLayers(page, view)), ...annotationLayers(page)].map(
      ({ stream, matrix }) => ({ ref: context.register(copy(stream)), matrix }),
    );
    pictures.push({ view, layers });
  }
  const optionalContent = source
    .getOptionalContentGroups()
    .map(({ ref, visible }) => ({ ref: copy(ref), visible }));
  return { pictures, optionalContent };
};

/**
 * Copies what a file's pages show into the book, as `pictures`, or gives its `problem`. Scripts,
 * links and attachments stay behind.
 */
export const copyPictures = async (book, { path, mimeType }) => {
  try {
    const { pdf, problem } = await (isImage(mimeType) ? openImage(path) : openPdf(path));
    return problem ? { problem } : await copyInto(book, pdf);
  } catch (error) {
    if (error.syscall) throw error;
    return { problem: 'damaged' };
  }
};

/** The inverse of a matrix that only turns and moves. */
const undoing = ([a, b, c, d, x, y]) => [a, c, b, d, -(a * x + b * y), -(c * x + d * y)];

/** A page of the book that shows the picture upright, made smaller if need be to clear the running lines. */
export const pageOfPicture = (press, { view, layers }) => {
  const [width, height] = view.width > view.height ? press.paper.toReversed() : press.paper;
  const page = loosePage(press, [width, height]);
  const scale = Math.min(
    1,
    (width - 2 * SIDE_ROOM) / view.width,
    (height - 2 * RUNNING_ROOM) / view.height,
  );
  const [x, y] = [(width - scale * view.width) / 2, (height - scale * view.height) / 2];
  const moved = (matrix, operators) => [
    pushGraphicsState(),
    concatTransformationMatrix(...matrix),
    ...operators,
    popGraphicsState(),
  ];

  const drawing = layers.flatMap(({ ref, matrix }) =>
    moved(matrix, [drawObject(page.node.newXObject('Layer', ref))]),
  );
  const edge = [rectangle(0, 0, view.width, view.height), clip(), endPath()];
  page.pushOperators(
    ...moved([scale, 0, 0, scale, x, y], [...edge, ...moved(undoing(view.matrix), drawing)]),
  );
  return page;
};

/** Without this list, readers would show what a document keeps on a hidden layer. */
export const keepLayersHidden = ({ context, catalog }, optionalContent) => {
  if (optionalContent.length === 0) return;
  const refsOf = (groups) => groups.map(({ ref }) => ref);
  const hidden = optionalContent.filter(({ visible }) => !visible);
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: refsOf(optionalContent), D: { OFF: refsOf(hidden) } }),
  );
};
