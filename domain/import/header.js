import { textOf, wordKey } from './cells.js';
import { columnsOf, KINDS } from './kinds.js';

export const MAX_ROWS_ABOVE_HEADER = 50;

// Other words in brackets can change the meaning, as in "Shares (thousands)".
const HINT = /\((optional|required|yes\/no|y\/n|[dmy]+([-/.][dmy]+)+)\)/i;

const COLUMNS = Object.keys(KINDS).map((kind) => ({
  kind,
  columns: columnsOf(kind).map((column) => ({
    ...column,
    ownKeys: [column.title, column.field].map(wordKey),
    otherKeys: column.alsoTitled?.split(',').map(wordKey) ?? [],
  })),
}));

const indexesOf = (keys, wanted) =>
  keys.flatMap((key, index) => (wanted.includes(key) ? [index] : []));

const mostColumns = (headers) =>
  headers.reduce(
    (best, next) => (next.columns.length > best.columns.length ? next : best),
    headers[0],
  );

const asHeader = (cells, rowIndex) => {
  const headings = cells.map(textOf);
  const keys = headings.map((heading) => wordKey(heading.replace(HINT, '')));
  return mostColumns(
    COLUMNS.map(({ kind, columns }) => {
      const placed = columns.map((column) => {
        const own = indexesOf(keys, column.ownKeys);
        const [index, rival] = own.length > 0 ? own : indexesOf(keys, column.otherKeys);
        return { ...column, index, isRepeated: rival !== undefined };
      });
      return {
        kind,
        rowIndex,
        headings,
        columns: placed.filter(({ index }) => index !== undefined),
        missing: placed.filter(({ index, optional }) => index === undefined && !optional),
      };
    }),
  );
};

/**
 * The first row that has every heading which its kind needs, or failing that the closest to it:
 * `{kind, rowIndex, headings, columns, missing}`, where each column has its `index`.
 */
export const findHeader = (rows) => {
  const headers = rows
    .slice(0, MAX_ROWS_ABOVE_HEADER + 1)
    .map(asHeader)
    .filter(({ columns }) => columns.length > 0);
  return headers.find(({ missing }) => missing.length === 0) ?? mostColumns(headers);
};
