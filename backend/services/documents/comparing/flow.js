const NOTE_MARK = /^(\d{1,3}(?![\d.,)])|[*†‡©])/;

// A tab near the start only follows a clause number.
const isTableRow = ({ text }) => text.lastIndexOf('\t') > 12;

const commonest = (values) => {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0];
};

const footnotesOf = ({ height, lines }, bodySize) => {
  const lowestBody = lines.reduce(
    (y, line) => (line.size > 0.93 * bodySize ? Math.max(y, line.y) : y),
    0,
  );
  const small = lines.filter((line) => line.y > lowestBody && !line.typed);
  const start = small.findIndex(({ text }) => NOTE_MARK.test(text));
  const isAtFoot = lowestBody > 0 && start >= 0 && small.at(-1).y > 0.8 * height;
  return isAtFoot && !small.some(isTableRow) ? small.slice(start) : [];
};

const spacingOf = (line, previous) => Math.round((10 * (line.y - previous.y)) / line.size) / 10;

const startsParagraph = (lines, index, usualSpacing) => {
  const [previous, line] = [lines[index - 1], lines[index]];
  if (!previous || line.typed || isTableRow(line) || isTableRow(previous)) return true;
  if (Math.abs(line.size - previous.size) > 1) return true;
  if (line.sheet === previous.sheet && spacingOf(line, previous) > 1.25 * usualSpacing) return true;

  const column = lines
    .slice(Math.max(0, index - 4), index + 4)
    .filter(({ left }) => left < previous.right);
  const roomLeft = Math.max(...column.map(({ right }) => right)) - previous.right;
  return roomLeft > (line.text.search(/\s|$/) + 4) * 0.6 * line.size;
};

const isCentred = ({ left, right, sheet: { width } }) =>
  Math.abs(left + right - width) < 8 && left > width / 4;

/**
 * A version's lines in reading order, each with its `page`, and `opens` if it starts a paragraph.
 * Footnotes come last, since they would otherwise interrupt a different sentence in each version.
 */
export const flowOf = ({ pages, isSpreadsheet }) => {
  const bodySize = commonest(pages.flatMap(({ lines }) => lines.map(({ size }) => size)));
  const notes = new Set(isSpreadsheet ? [] : pages.flatMap((page) => footnotesOf(page, bodySize)));
  const lines = [false, true].flatMap((isNote) =>
    pages.flatMap((sheet, index) =>
      sheet.lines
        .filter((line) => notes.has(line) === isNote)
        .map((line) => Object.assign(line, { sheet, page: index + 1 })),
    ),
  );

  const wrapped = lines.flatMap((line, index) =>
    index > 0 && /^\p{Ll}/u.test(line.text) ? spacingOf(line, lines[index - 1]) : [],
  );
  const usualSpacing = commonest(wrapped.filter((spacing) => spacing > 0)) ?? 1.2;
  for (const [index, line] of lines.entries()) {
    line.centred = !isSpreadsheet && isCentred(line);
    line.opens = isSpreadsheet || startsParagraph(lines, index, usualSpacing);
  }
  return lines;
};
