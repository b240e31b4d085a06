import { PDFHexString, PDFName } from '@cantoo/pdf-lib';
import { formatCount, formatDate } from '../portal/wording.js';
import { createFlow } from './flow.js';
import { MARGIN, STYLES } from './look.js';

// A chapter is `{title, pages}`. A category's chapter also has `documents`, which are alike.

const INDENT = 26;
const NUMBER_WIDTH = 50;
const DATE_WIDTH = 80;

const destinationOf = ({ pages: [page] }) => [page.ref, 'Fit'];

/** The contents' `pages`. Their length moves every page number, so `write` fills them later. */
export const layOutContents = (press, chapters) => {
  const { context } = press.pdf;
  const flow = createFlow(press);
  const entries = [];

  const addEntry = (part, style, padding, tab = '') => {
    const title = part.problem ? `${part.title} (not included)` : part.title;
    const lines = press.lettering.wrap(
      title,
      style,
      flow.width - INDENT - DATE_WIDTH - NUMBER_WIDTH,
    );
    flow.makeRoom((lines.length + (part.documents ? 2 : 0)) * style.leading + 2 * padding);
    const [page, top] = [flow.pages.at(-1), flow.y];
    if (tab) flow.rule();
    entries.push({ part, tab, lines, style, page, y: top - padding - style.size });
    flow.y -= lines.length * style.leading + 2 * padding;

    const link = context.obj({
      Type: 'Annot',
      Subtype: 'Link',
      Rect: [MARGIN, flow.y, MARGIN + flow.width, top],
      Border: [0, 0, 0],
      Dest: destinationOf(part),
    });
    page.node.addAnnot(context.register(link));
  };

  flow.title('Contents');
  for (const [index, chapter] of chapters.entries()) {
    addEntry(chapter, STYLES.strong, 7, String(index + 1));
    for (const document of chapter.documents ?? []) addEntry(document, STYLES.body, 2.5);
    if (chapter.documents) flow.y -= 6;
  }

  const write = (numberOf) => {
    const { draw } = press.lettering;
    const right = MARGIN + flow.width;
    for (const { part, tab, lines, style, page, y } of entries) {
      if (tab) draw(page, tab, style, { x: MARGIN, y });
      lines.forEach((line, row) =>
        draw(page, line, style, { x: MARGIN + INDENT, y: y - row * style.leading }),
      );
      if (!tab)
        draw(page, formatDate(part.docDate), STYLES.note, { x: right - NUMBER_WIDTH, y, align: 1 });
      draw(page, formatCount(numberOf(part.pages[0])), style, { x: right, y, align: 1 });
    }
  };
  return { title: 'Contents', pages: flow.pages, write };
};

export const addBookmarks = ({ context, catalog }, chapters) => {
  /** Adds the parts under a parent, and gives the entries by which the parent finds them. */
  const addLevel = (parts, parent) => {
    const refs = parts.map(() => context.nextRef());
    parts.forEach((part, index) => {
      const bookmark = {
        Title: PDFHexString.fromText(part.title),
        Dest: destinationOf(part),
        Parent: parent,
        Prev: refs[index - 1],
        Next: refs[index + 1],
        ...(part.documents && addLevel(part.documents, refs[index])),
      };
      context.assign(refs[index], context.obj(bookmark));
    });
    const descendants = parts.flatMap((part) => [part, ...(part.documents ?? [])]);
    return { First: refs[0], Last: refs.at(-1), Count: descendants.length };
  };

  const root = context.nextRef();
  context.assign(root, context.obj({ Type: 'Outlines', ...addLevel(chapters, root) }));
  catalog.set(PDFName.of('Outlines'), root);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
};
