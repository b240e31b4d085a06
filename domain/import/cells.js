import { fold } from '../text.js';
import { orderShownBy, readCount, readDate, readMonthDay } from '../typed.js';
import { areIsoCodes, readPlace } from './places.js';

// A cell is text, or from a workbook also a number, a boolean, a Date or null. Each export below
// that ends in "Cells" makes the reader for one column, which gives `{value}` or `{problem}`.
// It is handed the column's `texts` and the sheet's `dateTexts`, because a cell that is ambiguous
// alone can be settled by how the others are written.

const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

const linesOf = (cell) =>
  String(cell ?? '')
    .replace(INVISIBLE, '')
    .split(/[\r\n]/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

export const textOf = (cell) =>
  cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#VALUE!') : linesOf(cell).join(' ');

/** Headings and choices match whatever their case, spacing and punctuation. */
export const wordKey = (text) => fold(text).replace(/[^\p{L}\d%]/gu, '');

export const nameCells = () => (cell) =>
  cell instanceof Date
    ? { problem: 'The spreadsheet turned this into a date. Format the cell as text and retype it.' }
    : { value: textOf(cell) };

export const addressCells = () => (cell) => ({ value: linesOf(cell).join('\n') });

/** `choices` pairs each value with the words for it, separated by commas. */
export const choiceCells = (choices, problem) => {
  const values = new Map(
    choices.flatMap(([value, words]) => words.split(',').map((word) => [wordKey(word), { value }])),
  );
  return () => (cell) => values.get(wordKey(textOf(cell))) ?? { problem };
};

const SCIENTIFIC = /^\d([.,]\d+)?e\+?\d+$/i;
const DOTTED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const DOTTED_MILLIONS = /^\d{1,3}(\.\d{3}){2,}$/;

export const countCells = ({ texts }) => {
  const stopsMarkThousands =
    texts.some((text) => DOTTED_MILLIONS.test(text)) && !texts.some((text) => /,\d{3}/.test(text));
  return (cell) => {
    const text = textOf(cell);
    if (typeof cell === 'number' && !Number.isInteger(cell)) {
      return { problem: 'Enter a whole number of 1 or more' };
    }
    if (SCIENTIFIC.test(text)) {
      return { problem: 'Scientific notation may have lost digits. Write the number in full.' };
    }
    return readCount(
      stopsMarkThousands && DOTTED_THOUSANDS.test(text) ? text.replace('.', '') : text,
    );
  };
};

export const placeCells = ({ texts }) => {
  const amongIsoCodes = areIsoCodes([...new Set(texts)]);
  return (cell) => readPlace(textOf(cell), amongIsoCodes);
};

const orderOf = (texts) => {
  const orders = [...new Set(texts.map(orderShownBy).filter(Boolean))];
  return orders.length > 1 ? 'mixed' : orders[0];
};

export const dateCells = ({ dateTexts }) => {
  const order = orderOf(dateTexts);
  return (cell) =>
    /^\d{5}(\.\d+)?$/.test(textOf(cell))
      ? { problem: 'This looks like a spreadsheet’s day number. Format the column as dates.' }
      : readDate(textOf(cell), order);
};

// Where days come first, Excel takes a typed 12-31 for December 1931 and stores the 1st.
const DAY_TAKEN_FOR_YEAR = /^(19|20)(28|29|30|31)-\d\d-01$/;

export const yearEndCells = ({ texts, dateTexts }) => {
  // Beside day-first dates, 04-05 is no longer plainly the stored form, MM-DD.
  const order = orderOf(texts) ?? (orderOf(dateTexts) === 'day-first' ? 'mixed' : undefined);
  return (cell) => {
    const text = textOf(cell);
    if (!/\d{4}/.test(text)) return readMonthDay(text, order);
    const { value, problem } = readDate(text, order);
    if (problem) return { problem };
    return DAY_TAKEN_FOR_YEAR.test(value)
      ? { problem: 'The spreadsheet took the day for a year. Write it like 31 December.' }
      : { value: value.slice(5) };
  };
};
