import { readFile, stat } from 'node:fs/promises';
import { CsvError, parse } from 'csv-parse/sync';
import { fileTypeFromBuffer } from 'file-type';
import readWorkbook from 'read-excel-file/universal';
import { findHeader, MAX_ROWS_ABOVE_HEADER } from '../../../domain/import/header.js';
import { readSheets, unreadable } from '../../../domain/import/readSheets.js';
import { Refusal } from '../../../domain/refusal.js';
import { fileTooLarge, MAX_UPLOAD_BYTES } from '../../../domain/uploads.js';
import { editedParts, pack, unpack } from '../documents/reading/officePackage.js';

const MAX_ROWS = 100_000 + MAX_ROWS_ABOVE_HEADER + 1;
const MAX_CELLS = 5_000_000;

const DELIMITERS = [',', ';', '\t', '|'];
const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  trim: true,
};

const refuse = (message) => new Refusal('invalid', message);

const tooLarge = () =>
  refuse(
    'A file can have at most 100,000 rows and 5 million cells. Split it, or clear stray cells.',
  );

const notSpreadsheet = () =>
  refuse(
    'This file cannot be read. Save it as “CSV UTF-8”, or as an .xlsx workbook with no password.',
  );

/** The delimiter is the one under which the most headings appear. */
const delimiterOf = (text) => {
  const top = text.split(/\r\n?|\n/, MAX_ROWS_ABOVE_HEADER + 1);
  const headings = DELIMITERS.map(
    (delimiter) => findHeader(top.map((line) => line.split(delimiter, 1000)))?.columns.length ?? 0,
  );
  return DELIMITERS[headings.indexOf(Math.max(...headings))];
};

const sheetsOfCsv = (bytes) => {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const delimiter = delimiterOf(text);
  if (text.split(delimiter, MAX_CELLS + 1).length > MAX_CELLS) throw tooLarge();
  return [{ rows: parse(text, { ...CSV_OPTIONS, delimiter, to: MAX_ROWS + 1 }) }];
};

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** The workbook reader fills a whole grid, so one far-off cell could use up the server's memory. */
const checkExtent = (xml) => {
  let [rows, columns] = [0, 0];
  for (const [, letters, row] of xml.matchAll(/ r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  if (rows > MAX_ROWS || rows * columns > MAX_CELLS) throw tooLarge();
};

const sheetsOfWorkbook = async (bytes) => {
  const parts = unpack(bytes);
  const edited = editedParts(parts, /worksheets\//, (xml) => {
    checkExtent(xml);
    // The reader takes a failed formula for an empty cell. Marked as text, its #REF! is reported.
    return xml.replace(/(<(\w+:)?c [^<>]*)\bt="e"/g, '$1t="str"');
  });
  const sheets = await readWorkbook(pack({ ...parts, ...edited }));
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
};

const sheetsOf = async (bytes) => {
  const isWorkbook = ['xlsx', 'xlsm', 'zip'].includes((await fileTypeFromBuffer(bytes))?.ext);
  const sheets = isWorkbook ? await sheetsOfWorkbook(bytes) : sheetsOfCsv(bytes);
  const rows = sheets.flatMap((sheet) => sheet.rows);
  const cells = rows.reduce((sum, { length }) => sum + length, 0);
  if (rows.length > MAX_ROWS || cells > MAX_CELLS) throw tooLarge();
  return sheets;
};

const explain = (error) => {
  if (error instanceof CsvError) {
    return `Row ${error.records + 1} has a quotation mark out of place. Put quotes around the whole value, and double those inside it.`;
  }
  if (error instanceof RangeError) return tooLarge().message;
  return (error instanceof Refusal ? error : notSpreadsheet()).message;
};

/** Reads a CSV or XLSX file as `readSheets` describes. The server runs this in a worker. */
export const readSpreadsheet = async (path) => {
  if ((await stat(path)).size > MAX_UPLOAD_BYTES) return unreadable(fileTooLarge().message);
  return sheetsOf(await readFile(path)).then(readSheets, (error) => unreadable(explain(error)));
};
