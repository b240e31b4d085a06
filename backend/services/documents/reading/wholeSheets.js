import { editedParts } from './officePackage.js';

// A reader of the preview cannot widen a column or scroll past the print area. So each sheet is
// printed whole and one page wide, and what would be cut off or shown as ### is set smaller.

const FORMATS = /<cellXfs[^>]*>(.*)<\/cellXfs>/s;
const FORMAT = /<xf\b([^>]*?)(?:\/>|>(.*?)<\/xf>)/gs;
const FILLED_CELL = /<c\b([^>]*)(?<!\/)>(.*?<\/c>)(?=(\s*<c\b[^>]*(?<!\/)>)?)/gs;
const PRINT_AREA = /<definedName\b[^>]*"_xlnm\.Print_Area".*?<\/definedName>/gs;
const PRINT_SETUP = /<(sheetPr|pageSetup|printOptions|colBreaks)\b(?:[^>]*\/>|.*?<\/\1>)/gs;

const attribute = (tag, name) => tag.match(new RegExp(`\\b${name}="([^"]*)"`))?.[1];

const without = (tag, name) => tag.replace(new RegExp(`\\s${name}="[^"]*"`), '');

const shrinking = (_format, attributes, content = '') => {
  const alignment = without(content.match(/<alignment\b([^>]*?)\/?>/)?.[1] ?? '', 'shrinkToFit');
  return `<xf${without(attributes, 'applyAlignment')} applyAlignment="1"><alignment${alignment} shrinkToFit="1"/></xf>`;
};

const columnOf = (tag) =>
  [...(attribute(tag, 'r') ?? '').replace(/\d/g, '')].reduce(
    (column, letter) => column * 26 + parseInt(letter, 36) - 9,
    0,
  );

// Text runs on over an empty neighbour, as a title does. A figure never does.
const mayBeCutOff = (cell, next) =>
  !['s', 'str', 'inlineStr'].includes(attribute(cell, 't')) ||
  (next !== undefined && columnOf(next) - columnOf(cell) <= 1);

const printedWhole = (xml, formatCount) => {
  const orientation = xml.includes('orientation="landscape"') ? 'landscape' : 'portrait';
  return xml
    .replace(FILLED_CELL, (whole, cell, content, next) => {
      if (!mayBeCutOff(cell, next)) return whole;
      return `<c${without(cell, 's')} s="${Number(attribute(cell, 's') ?? 0) + formatCount}">${content}`;
    })
    .replace(PRINT_SETUP, '')
    .replace(/<worksheet\b[^>]*>/, '$&<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>')
    .replace(
      '</worksheet>',
      `<printOptions gridLines="1"/><pageSetup orientation="${orientation}" fitToHeight="0"/>$&`,
    );
};

/** The parts of an Excel file that change so that its preview shows every visible cell in full. */
export const wholeSheetParts = (parts) => {
  let formatCount = 0;
  const styles = editedParts(parts, /^xl\/styles\.xml$/, (xml) =>
    xml.replace(FORMATS, (_list, formats) => {
      formatCount = formats.match(FORMAT)?.length ?? 0;
      return `<cellXfs>${formats}${formats.replace(FORMAT, shrinking)}</cellXfs>`;
    }),
  );
  return {
    ...styles,
    ...editedParts(parts, /^xl\/workbook\.xml$/, (xml) => xml.replace(PRINT_AREA, '')),
    ...editedParts(parts, /^xl\/worksheets\/[^/]+\.xml$/, (xml) => printedWhole(xml, formatCount)),
  };
};
