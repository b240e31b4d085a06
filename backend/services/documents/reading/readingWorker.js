import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pack, unpack } from './officePackage.js';
import { readPages } from './pdfLines.js';
import { acceptedParts, markedUpParts, placeInPreview } from './trackedChanges.js';
import { wholeSheetParts } from './wholeSheets.js';

const PREVIEW_EDITS = { docx: markedUpParts, xlsx: wholeSheetParts };

/**
 * Writes the copies that LibreOffice is to convert, and returns their names: one for the preview
 * and, where it shows tracked changes, one with them accepted, for the text.
 */
export const writeCopies = async ({ source, extension, folder }) => {
  const parts = unpack(await readFile(source));
  const copies = { [`document.${extension}`]: PREVIEW_EDITS[extension](parts) };
  const accepted = acceptedParts(parts);
  if (Object.keys(accepted).length > 0) copies[`accepted.${extension}`] = accepted;

  for (const [name, edits] of Object.entries(copies)) {
    await writeFile(path.join(folder, name), pack({ ...parts, ...edits }));
  }
  return Object.keys(copies);
};

const textsByPage = (pages) => {
  const texts = [];
  for (const [index, { lines }] of pages.entries()) {
    for (const { text, shownOn = [[0, index + 1]] } of lines) {
      for (const [turn, [from, page]] of shownOn.entries()) {
        (texts[page - 1] ??= []).push(text.slice(from, shownOn[turn + 1]?.[0]));
      }
    }
  }
  return Array.from(texts, (lines = []) => lines.join('\n').replaceAll('\t', ' '));
};

const toTenths = (_key, value) => (typeof value === 'number' ? Math.round(value * 10) / 10 : value);

/** The text by page and the layout, both as JSON, so that the request thread only passes them on. */
export const readText = async ({ paths: [previewPath, acceptedPath], extension }) => {
  const preview = await readPages(previewPath);
  const pages = acceptedPath ? await readPages(acceptedPath) : preview;
  if (acceptedPath) placeInPreview(pages, preview);

  const texts = textsByPage(pages);
  if (texts.length === 0) return undefined;
  const layout = { pages, isSpreadsheet: extension === 'xlsx' };
  return { texts: JSON.stringify(texts), layout: JSON.stringify(layout, toTenths) };
};
