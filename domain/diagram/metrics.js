import { jurisdictionName } from '../records/jurisdictions.js';

/** `name` is the legal name, `detail` the jurisdiction and the note, `label` an edge's text. */
export const FONTS = {
  name: { size: 12, lineHeight: 15 },
  detail: { size: 10, lineHeight: 13 },
  label: { size: 10, lineHeight: 13 },
};

/** No text and no top or bottom port comes this near a box's side, so an outline may cut in. */
export const CORNER = 14;

const SIDE_PADDING = CORNER + 2;
const END_PADDING = 7;
const MIN_BOX_HEIGHT = 57;
const BOX_WIDTHS = [192, 232, 272];
const PREFERRED_NAME_LINES = 3;
const SHORT_LAST_LINE = 0.4;
// "No. 2" counts as one word.
const WORDS = /(?:No\. )?\S+/g;
const LABEL_PADDING = 4;
export const LABEL_HEIGHT = 16;

// Advances in ems, each the widest of Helvetica, Arial and Roboto in bold.
const ADVANCES = Object.fromEntries(
  [
    [0.3, " ',.Iijl|"],
    [0.4, '!()-/:;[]frt'],
    [0.58, '$0123456789Jaceksvxyz'],
    [0.62, 'FLTZbdghnopqu'],
    [0.68, 'EPSVXY'],
    [0.73, '&ABCDHKNRU'],
    [0.78, 'GOQw'],
    [0.89, '%Mm'],
    [0.95, 'W'],
  ].flatMap(([advance, characters]) =>
    [...characters].map((character) => [character.charCodeAt(0), advance]),
  ),
);

const unlistedAdvance = (character) => {
  if (/\p{Mn}/u.test(character)) return 0;
  const narrowish = /\p{Ll}/u.test(character) && !'æœ'.includes(character);
  return ADVANCES[character.normalize('NFD').charCodeAt(0)] ?? (narrowish ? 0.88 : 1.05);
};

/** At least the width of `text` in a bold sans-serif. Ideographs count as a full em. */
export const textWidth = (text, size) => {
  let ems = 0;
  for (let index = 0; index < text.length; index += 1) {
    ems += ADVANCES[text.charCodeAt(index)] ?? unlistedAdvance(text[index]);
  }
  return ems * size;
};

/** A word too long for a line, as Chinese names are, may break anywhere. */
const piecesOf = (words, size, room) => {
  const pieces = [];
  for (const word of words) {
    const width = textWidth(word, size);
    if (width <= room) {
      pieces.push({ text: word, width, startsWord: true });
    } else {
      word.match(/.\p{M}*/gu).forEach((text, index) => {
        pieces.push({ text, width: textWidth(text, size), startsWord: index === 0 });
      });
    }
  }
  return pieces;
};

const fillLines = (pieces, space, room) => {
  const lines = [];
  let widest = 0;
  let last = Infinity;
  for (const { text, width, startsWord } of pieces) {
    last += startsWord ? space + width : width;
    if (last <= room) {
      lines[lines.length - 1] += startsWord ? ` ${text}` : text;
    } else {
      lines.push(text);
      last = width;
    }
    if (last > widest) widest = last;
  }
  return { lines, widest, last };
};

/** Wraps into the fewest lines, evened out so that "Ltd." is seldom left alone on the last. */
export const wrap = (text, { size }, room) => {
  const pieces = piecesOf(text.match(WORDS) ?? [], size, room);
  const space = textWidth(' ', size);
  let filled = fillLines(pieces, space, room);
  while (filled.last < filled.widest * SHORT_LAST_LINE) {
    const tighter = fillLines(pieces, space, filled.widest - 1);
    if (tighter.lines.length > filled.lines.length || tighter.widest === filled.widest) break;
    filled = tighter;
  }
  return filled.lines;
};

const roomIn = (width) => width - 2 * SIDE_PADDING;

// A group has few jurisdictions, so each is wrapped once, for the narrowest box.
const wrappedJurisdictions = new Map();

const jurisdictionLinesOf = (code) => {
  if (!wrappedJurisdictions.has(code)) {
    wrappedJurisdictions.set(
      code,
      wrap(jurisdictionName(code), FONTS.detail, roomIn(BOX_WIDTHS[0])),
    );
  }
  return wrappedJurisdictions.get(code);
};

/** The wrapped lines of an entity's box, their height together, and the box's least size. */
export const boxFor = ({ legalName, jurisdiction, note }) => {
  let width;
  let nameLines;
  for (width of BOX_WIDTHS) {
    nameLines = wrap(legalName, FONTS.name, roomIn(width));
    if (nameLines.length <= PREFERRED_NAME_LINES) break;
  }
  const jurisdictionLines = jurisdiction ? jurisdictionLinesOf(jurisdiction) : [];
  const noteLines = note ? wrap(note, FONTS.detail, roomIn(width)) : [];
  const textHeight =
    nameLines.length * FONTS.name.lineHeight +
    (jurisdictionLines.length + noteLines.length) * FONTS.detail.lineHeight;
  const height = Math.max(MIN_BOX_HEIGHT, textHeight + 2 * END_PADDING);
  return { width, height, textHeight, nameLines, jurisdictionLines, noteLines };
};

/** The pill around an edge's text. Its width is even, so that it centres on a whole coordinate. */
export const labelFor = (text) => ({
  text,
  width: 2 * Math.ceil(textWidth(text, FONTS.label.size) / 2 + LABEL_PADDING),
  height: LABEL_HEIGHT,
});
