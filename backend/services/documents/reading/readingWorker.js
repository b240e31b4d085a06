import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pack, unpack } from './officePackage.js';
import { readPages } from './pdfLines.js';

/** Writes the copies that LibreOffice is to convert, and returns their names. The preview's is first. */
export const writeCopies = async ({ source, extension, folder }) => {
  const name = `document.${extension}`;
  await writeFile(path.join(folder, name), pack(unpack(await readFile(source))));
  return [name];
};

const toTenths = (_key, value) => (typeof value === 'number' ? Math.round(value * 10) / 10 : value);

/** The preview's text by page and its layout, both as JSON, so that the request thread only passes them on. */
export const readText = async ({ paths: [preview] }) => {
  const pages = await readPages(await readFile(preview));
  const texts = pages.map(({ lines }) => lines.map(({ text }) => text).join('\n'));
  if (!texts.some(Boolean)) return undefined;
  return { texts: JSON.stringify(texts), layout: JSON.stringify({ pages }, toTenths) };
};
