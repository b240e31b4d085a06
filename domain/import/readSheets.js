import { dateCells, textOf } from './cells.js';
import { findHeader } from './header.js';
import { KINDS } from './kinds.js';

const MAX_CELL_LENGTH = 1000;
const MAX_QUOTED_LENGTH = 80;

const BLANK = /^([-–—]*|n\/a|n\.a\.|none|null)$/i;
const FORMULA_ERROR = /^#(N\/A|NAME\?|[A-Z/0]+!|#+)$/;
const TOTAL = /^(grand |sub-?)?totals?:?$/i;

const quote = (text) =>
  text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;

const isTotalRow = (texts) => {
  const [label, ...figures] = texts.filter(Boolean);
  return TOTAL.test(label) && figures.every((text) => !/\p{L}/u.test(text));
};

/** The rows under the header, without blank ones, totals, and the header repeated on each page. */
const bodyOf = (rows, { rowIndex, headings, columns }) =>
  rows
    .map((cells, index) => ({ row: index + 1, cells, texts: cells.map(textOf) }))
    .slice(rowIndex + 1)
    .filter(({ texts }) => texts.some(Boolean) && !isTotalRow(texts))
    .filter(({ texts }) => columns.some(({ index }) => texts[index] !== headings[index]));

const withReaders = (columns, body) => {
  const textsOf = ({ index }) => body.map(({ texts }) => texts[index]).filter(Boolean);
  const dateTexts = columns.filter(({ cells }) => cells === dateCells).flatMap(textsOf);
  return columns.map((column) => ({
    ...column,
    read: column.cells({ texts: textsOf(column), dateTexts }),
  }));
};

const readCell = ({ read, schema, optional, alsoBlank }, cell, text) => {
  if (BLANK.test(text) || alsoBlank?.test(text)) {
    return optional ? {} : { problem: 'This is required' };
  }
  if (text.length > MAX_CELL_LENGTH) return { problem: 'This is too long' };
  if (FORMULA_ERROR.test(text)) return { problem: 'This is a spreadsheet error, not a value' };
  if (TOTAL.test(text)) return { problem: 'This row looks like a total. Remove it.' };

  const reading = read(cell);
  if (reading.problem || !schema) return reading;
  const { data, error } = schema.safeParse(reading.value);
  return error ? { problem: error.issues[0].message } : { value: data };
};

const readRow = (kind, columns, { cells, texts }) => {
  const values = {};
  const messages = {};
  for (const column of columns) {
    const { value, problem } = readCell(column, cells[column.index], texts[column.index] ?? '');
    if (problem) messages[column.field] = problem;
    else if (value !== undefined) values[column.field] = value;
  }
  Object.assign(messages, KINDS[kind].problems?.(values));

  const problems = columns
    .filter(({ field }) => messages[field])
    .map(({ field, title, index }) => ({
      column: title,
      typed: quote(texts[index] ?? ''),
      message: messages[field],
      legalName: values.legalName,
    }));
  return { values, problems };
};

/** An unquoted "1,000" splits in two, and would otherwise be read as 1. */
const overflowOf = ({ texts }, headings, usualWidth) => {
  const firstHeading = headings.findIndex(Boolean);
  const stray = texts.find((text, index) => text && index > firstHeading && !headings[index]);
  if (!stray && texts.length <= usualWidth) return undefined;
  return {
    typed: quote(stray ?? ''),
    message:
      'This row has a cell under no heading. Give its column a heading, or put quotes around a value that holds a comma.',
  };
};

const headerProblems = ({ kind, columns, missing }) => [
  ...missing.map(({ title }) => ({
    column: title,
    message: `A list of ${kind} needs a column headed “${title}”`,
  })),
  ...columns
    .filter(({ isRepeated }) => isRepeated)
    .map(({ title }) => ({ column: title, message: 'Two columns give this. Keep only one.' })),
];

const readTable = ({ name: sheet, rows, header }) => {
  const { kind, headings } = header;
  const problems = headerProblems(header).map((problem) => ({
    sheet,
    row: header.rowIndex + 1,
    ...problem,
  }));
  if (problems.length > 0) return { rows: [], problems };

  const body = bodyOf(rows, header);
  const columns = withReaders(header.columns, body);
  const narrowest = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  const usualWidth = Math.max(headings.length, narrowest);
  const read = [];
  for (const line of body) {
    const at = { sheet, row: line.row };
    const overflow = overflowOf(line, headings, usualWidth);
    const reading = overflow ? { problems: [overflow] } : readRow(kind, columns, line);
    if (reading.problems.length === 0) read.push({ ...at, kind, values: reading.values });
    problems.push(...reading.problems.map((problem) => ({ ...at, ...problem })));
  }
  return { rows: read, problems };
};

const unreadColumns = ({ name, header: { headings, columns } }) =>
  headings
    .filter((heading, index) => heading && !columns.some((column) => column.index === index))
    .map((heading) => `column “${quote(heading)}”${name ? ` of “${name}”` : ''}`);

/** A reading that failed as a whole. */
export const unreadable = (message) => ({ rows: [], problems: [{ message }], unread: [] });

/**
 * Reads sheets, each `{name?, rows}`, into:
 *
 *   rows      `{sheet, row, kind, values}`, for every row without a problem
 *   problems  `{sheet, row, column, typed, message, legalName}`, as far as each applies
 *   unread    the sheets and columns that hold nothing which can be imported
 */
export const readSheets = (sheets) => {
  const filled = sheets
    .filter(({ rows }) => rows.some((cells) => cells.some(textOf)))
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows) }));
  // One familiar word on a cover sheet does not make it a table.
  const isTable = ({ header }) => header?.columns.length >= Math.min(2, filled.length);
  const tables = filled.filter(isTable);
  if (tables.length === 0) {
    return unreadable(
      'No row of headings was found. Use a template’s headings, such as “Legal name” and “Jurisdiction”.',
    );
  }

  const readings = tables.map(readTable);
  const rows = readings.flatMap((reading) => reading.rows);
  const problems = readings.flatMap((reading) => reading.problems);
  if (rows.length + problems.length === 0) {
    return unreadable('There are no rows under the headings');
  }
  const unread = filled.flatMap((sheet) =>
    isTable(sheet) ? unreadColumns(sheet) : `sheet “${sheet.name}”`,
  );
  return { rows, problems, unread };
};
