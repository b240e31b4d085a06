import { changesBetween } from './changes.js';
import { flowOf } from './flow.js';
import { findMargins } from './margins.js';
import { redlineOf } from './redline.js';
import { wordsOf } from './words.js';

const bySide = ([before, after]) => ({ before, after });

const withoutLines = (layout, unwanted) => ({
  ...layout,
  pages: layout.pages.map((page) => ({
    ...page,
    lines: page.lines.filter((line) => !unwanted.has(line)),
  })),
});

const pagesWithoutText = ({ pages }) =>
  pages.flatMap(({ lines }, index) => (lines.some((line) => !line.typed) ? [] : index + 1));

const onlyInEach = (lists) => {
  const sets = lists.map((list) => new Set(list));
  return sets.map((own, index) => [...own].filter((text) => text && !sets[1 - index].has(text)));
};

/** Compares two files' layouts, each given as JSON. */
export const compareLayouts = (texts) => {
  const layouts = texts.map((text) => JSON.parse(text));
  const margins = findMargins(layouts.map(({ pages }) => pages));
  const bodies = layouts.map((layout, index) => withoutLines(layout, margins[index]));
  const [before, after] = wordsOf(bodies.map(flowOf));
  // As with a scan that has only a signing service's stamp on each page.
  if (before.length === 0 || after.length === 0)
    return { status: 'unavailable', reason: 'no_text' };

  const changes = changesBetween(before, after);
  return {
    status: 'ready',
    changeCount: changes.length,
    paragraphs: redlineOf(before, after, changes),
    unreadPages: bySide(bodies.map(pagesWithoutText)),
    margins: bySide(onlyInEach(margins.map((lines) => lines.values()))),
  };
};
