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
const BOX_WIDTHS = [168, 208, 248];
const PREFERRED_NAME_LINES = 3;
const LABEL_PADDING = 4;
export const LABEL_HEIGHT = 16;

// Advances in ems, each the widest of Helvetica, Arial and Roboto in bold.
const ADVANCES = new Map(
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
  ].flatMap(([advance, characters]) => [...characters].map((character) => [character, advance])),
);

const unlistedAdvance = (character) => {
  if (/\p{Mn}/u.test(character)) return 0;
  if (character.length > 1) return 1.4;
  const narrowish = /\p{Ll}/u.test(character) && !'æœ'.includes(character);
  return ADVANCES.get(character.normalize('NFD')[0]) ?? (narrowish ? 0.88 : 1.05);
};

/** At least the width of `text` in a bold sans-serif. Ideographs count as a full em. */
export const textWidth = (text, size) => {
  let ems = 0;
  for (const character of text) ems += ADVANCES.get(character) ?? unlistedAdvance(character);
  return ems * size;
};

/** The words of `text`. One too long for a line, as Chinese names are, may break anywhere. */
const piecesOf = (text, size, room) =>
  (text.match(/\S+/g) ?? []).flatMap((word) => {
    const width = textWidth(word, size);
    if (width <= room) return { text: word, width, startsWord: true };
    return word
      .match(/.\p{M}*/gu)
      .map((part, index) => ({ text: part, width: textWidth(part, size), startsWord: !index }));
  });

const fillLines = (pieces, space, room) => {
  const lines = [];
  let used = Infinity;
  for (const { text, width, startsWord } of pieces) {
    used += startsWord ? space + width : width;
    if (used <= room) {
      lines[lines.length - 1] += startsWord ? ` ${text}` : text;
    } else {
      lines.push(text);
      used = width;
    }
  }
  return lines;
};

/** Wraps into the fewest lines, evened out so that "Ltd." is seldom left alone on the last. */
export const wrap = (text, { size }, room) => {
  const pieces = piecesOf(text, size, room);
  const space = textWidth(' ', size);
  const lines = fillLines(pieces, space, room);
  if (lines.length < 2) return lines;
  for (const share of [0.7, 0.85]) {
    const evened = fillLines(pieces, space, room * share);
    if (evened.length === lines.length) return evened;
  }
  return lines;
};

/** The wrapped lines of an entity's box, their height together, and the box's least size. */
export const boxFor = ({ legalName, jurisdiction, note }) => {
  let width;
  let nameLines;
  for (width of BOX_WIDTHS) {
    nameLines = wrap(legalName, FONTS.name, width - 2 * SIDE_PADDING);
    if (nameLines.length <= PREFERRED_NAME_LINES) break;
  }
  const wrapDetail = (text) => wrap(text, FONTS.detail, width - 2 * SIDE_PADDING);
  const jurisdictionLines = jurisdiction ? wrapDetail(jurisdictionName(jurisdiction)) : [];
  const noteLines = note ? wrapDetail(note) : [];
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
