import { differences } from '../comparing/differences.js';
import { editedParts } from './officePackage.js';

const TEXT_PARTS = /^word\/[^/]+\.xml$/;

const ADDED_RUNS = /<w:(ins|moveTo)(?:\s[^>]*)?(?<!\/)>.*?<\/w:\1>/gs;
const STRUCK_RUNS = /<w:(del|moveFrom)(?:\s[^>]*)?(?<!\/)>.*?<\/w:\1>/gs;
const STRUCK_MARK = /<w:rPr>\s*(?:<w:(?:ins|moveTo)\s[^>]*>\s*)?<w:(?:del|moveFrom)\s[^>]*\/>/;
const EARLIER_FORMATS = /<w:([rp]PrChange)\s[^>]*(?<!\/)>.*?<\/w:\1>/gs;
const REVISION_TAGS = /<\/?w:(?:ins|del|move(?:From|To)(?:RangeStart|RangeEnd)?)(?:\s[^>]*)?>/g;

const PARAGRAPH_START = /^\s*<w:p(?:\s[^>]*)?(?<!\/)>(?:\s*<w:pPr>.*?<\/w:pPr>)?/s;
const PARAGRAPH_END = '</w:p>';
const RUN_START = /(<w:r(?:\s[^>]*)?(?<!\/)>)\s*(?:<w:rPr\/>|<w:rPr>(.*?)<\/w:rPr>)?/gs;
const NUMBERING = /<w:numPr>.*?<\/w:numPr>/s;

const UNNUMBERED = '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="0"/></w:numPr>';
const ADDED_LOOK = '<w:color w:val="1D4ED8"/><w:u w:val="double"/>';
const STRUCK_LOOK = '<w:strike/><w:color w:val="B91C1C"/>';

// A paragraph whose mark is struck out runs on into the next, and the two take one clause number.
const joinStruckParagraphs = (xml) => {
  const pieces = xml.split(PARAGRAPH_END);
  let runsOn = false;
  return pieces
    .map((piece, index) => {
      const next = pieces[index + 1];
      const text = runsOn ? piece.replace(PARAGRAPH_START, '') : piece;
      if (next === undefined) return text;
      const isStruck = STRUCK_MARK.test(piece) && !piece.includes('<w:txbxContent');
      const keepsWords = runsOn || /<w:t[\s>]/.test(piece.replace(STRUCK_RUNS, ''));
      runsOn = isStruck && keepsWords && PARAGRAPH_START.test(next);
      if (runsOn) return text;
      if (!isStruck || keepsWords) return text + PARAGRAPH_END;
      return text.replace(NUMBERING, '').replace(STRUCK_MARK, `${UNNUMBERED}$&`) + PARAGRAPH_END;
    })
    .join('');
};

const withLook = (look) => (runs) =>
  runs
    .replace(/<w:(color|strike)\b[^>]*\/>/g, '')
    .replace(RUN_START, `$1<w:rPr>$2${look}</w:rPr>`)
    .replaceAll('w:delText', 'w:t')
    .replaceAll('w:delInstrText', 'w:instrText');

const untracked = (parts, { added, struck }) =>
  editedParts(parts, TEXT_PARTS, (xml) =>
    joinStruckParagraphs(xml.replace(EARLIER_FORMATS, ''))
      .replace(ADDED_RUNS, added)
      .replace(STRUCK_RUNS, struck)
      .replace(REVISION_TAGS, ''),
  );

/** The parts of a Word file that change when every tracked change is accepted. */
export const acceptedParts = (parts) => untracked(parts, { added: '$&', struck: '' });

/**
 * The parts that change when tracked changes become plain colour, underline and strike. Left to
 * draw them itself, LibreOffice 7 stops counting any clause that has a deleted word in it.
 */
export const markedUpParts = (parts) =>
  untracked(parts, { added: withLook(ADDED_LOOK), struck: withLook(STRUCK_LOOK) });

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
