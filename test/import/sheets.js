import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { readSpreadsheet } from '../../backend/services/import/spreadsheets.js';

export const ENTITIES = 'Legal name,Jurisdiction';
export const OFFICERS = 'Entity,Name,Role,Start date,End date';
export const HOLDINGS = 'Entity,Class,Voting,Holder,Shares,As of';

export const csv = (...lines) => `${lines.join('\n')}\n`;

/** Rows from lines whose cells hold no comma. */
export const grid = (...lines) => lines.map((line) => line.split(','));

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const DAY_MS = 86_400_000;
const DAY_NUMBER_OF_1970 = 25_569;

const contentOf = (cell) => {
  if (cell instanceof Date) return `s="1"><v>${cell / DAY_MS + DAY_NUMBER_OF_1970}</v>`;
  if (cell instanceof Error) return `t="e"><v>${cell.message}</v>`;
  if (typeof cell === 'number') return `><v>${cell}</v>`;
  if (typeof cell === 'boolean') return `t="b"><v>${Number(cell)}</v>`;
  return `t="inlineStr"><is><t>${cell.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is>`;
};

const lettersOf = (index) =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const rowXml = (cells, index) => {
  const cellXml = (cell, column) =>
    cell === '' ? '' : `<c r="${lettersOf(column)}${index + 1}" ${contentOf(cell)}</c>`;
  return `<row r="${index + 1}">${cells.map(cellXml).join('')}</row>`;
};

/** An XLSX file from rows by sheet name. A Date is a date cell, and an Error a failed formula. */
export const workbook = (sheets) => {
  const each = (xmlOf) => Object.keys(sheets).map(xmlOf).join('');
  const parts = {
    '[Content_Types].xml': `<Types><Override PartName="/xl/workbook.xml"
      ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.sheet.main+xml"/></Types>`,
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>
      ${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}
      <Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}">
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  Object.values(sheets).forEach((rows, n) => {
    parts[`xl/worksheets/sheet${n}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])),
  );
};

/** Runs `work` with the path of a file that holds `content`. */
export const withFile = async (content, work) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'muniment-import-'));
  const file = path.join(folder, 'list');
  await writeFile(file, content);
  return work(file).finally(() => rm(folder, { recursive: true }));
};

export const read = (content) => withFile(content, readSpreadsheet);
