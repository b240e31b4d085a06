import { differences } from '../comparing/differences.js';
import { editedParts } from './officePackage.js';

const STRUCK_RUNS = /<w:(del|moveFrom)(?:\s[^>]*)?(?<!\/)>.*?<\/w:\1>/gs;
const STRUCK_PARAGRAPH_MARK =
  /<w:rPr>\s*(?:<w:(?:ins|moveTo)\s[^>]*>\s*)?<w:(?:del|moveFrom)\s[^>]*\/>/;
const REVISION_TAGS = /<\/?w:(?:ins|del|move(?:From|To)(?:RangeStart|RangeEnd)?)(?:\s[^>]*)?>/g;

const PARAGRAPH_END = '</w:p>';
const PROPERTIES = /<w:pPr>.*<\/w:pPr>/s;
const OPENING = /^\s*<w:p(?:\s[^>]*)?(?<!\/)>(?:\s*<w:pPr>.*?<\/w:pPr>(?!\s*<\/w:pPrChange>))?/s;

// A paragraph whose mark is struck out runs on into the next, and the two take one clause number.
const joinStruckParagraphs = (xml) => {
  const pieces = xml.split(PARAGRAPH_END);
  let runsOn = false;
  return pieces
    .map((piece, index) => {
      const next = pieces[index + 1];
      const text = runsOn ? piece.replace(OPENING, '') : piece;
      if (next === undefined) return text;
      const isStruck = STRUCK_PARAGRAPH_MARK.test(piece) && !piece.includes('<w:txbxContent');
      const hasWords = runsOn || /<w:t[\s>]/.test(piece);
      runsOn = isStruck && hasWords && OPENING.test(next);
      if (runsOn) return text;
      if (!isStruck || hasWords) return text + PARAGRAPH_END;
      return text.replace(PROPERTIES, '') + PARAGRAPH_END;
    })
    .join('');
};

/** The parts of a Word file that change when every tracked change is accepted. */
export const acceptedParts = (parts) =>
  editedParts(parts, /^word\/[^/]+\.xml$/, (xml) =>
    joinStruckParagraphs(xml.replace(STRUCK_RUNS, '')).replace(REVISION_TAGS, ''),
  );

const wordsOn = (pages) =>
  pages.flatMap(({ lines }, index) =>
    lines.flatMap((line) =>
      Array.from(line.text.matchAll(/\S+/g), ({ 0: text, index: at }) => ({
        text,
        at,
        line,
        page: index + 1,
      })),
    ),
  );

/**
 * Struck words take room in the preview, so its pages break elsewhere. This gives each accepted line
 * `shownOn`: pairs of a place in its text and the preview's page from there on.
 */
export const placeInPreview = (acceptedPages, previewPages) => {
  const [accepted, shown] = [acceptedPages, previewPages].map(wordsOn);
  const spans = differences(...[accepted, shown].map((words) => words.map(({ text }) => text)));
  let passed = 0;
  for (const [index, { line, at, page: ownPage }] of accepted.entries()) {
    while (spans[passed]?.a <= index) passed += 1;
    const { aEnd = 0, b = 0, bEnd = 0 } = spans[passed - 1] ?? {};
    const page = (shown[Math.max(b, bEnd + index - aEnd)] ?? shown.at(-1))?.page ?? ownPage;
    line.shownOn ??= [];
    if (line.shownOn.at(-1)?.[1] !== page) line.shownOn.push([at, page]);
  }
};
