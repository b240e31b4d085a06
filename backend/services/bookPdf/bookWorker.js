import { open } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { compareDates } from '../../../domain/dates.js';
import { DOCUMENT_CATEGORIES } from '../../../domain/records/collections.js';
import { createLettering } from '../pdf/lettering.js';
import { createPdfFile } from '../pdf/pdfFile.js';
import { formatCount } from '../portal/wording.js';
import { addBookmarks, layOutContents } from './contents.js';
import { copyPictures, keepLayersHidden, pageOfPicture } from './documentPages.js';
import { addRunningLines, coverPages, noticePages } from './furniture.js';
import { paperFor } from './look.js';
import { registersOf } from './registers.js';
import { registerPages } from './tables.js';
import { CATEGORY_TITLES } from './wording.js';

const withPages = async (press, file, document, source) => {
  const copied = source.problem
    ? source
    : await file.addFinished(() => copyPictures(press.pdf, source));
  const { pictures, problem, optionalContent = [] } = copied;
  const pages = problem
    ? noticePages(press, document, problem)
    : pictures.map((picture) => pageOfPicture(press, picture));
  return { ...document, pages, problem, optionalContent };
};

const byCategory = (everyDocument) =>
  DOCUMENT_CATEGORIES.map((category) => {
    const documents = everyDocument
      .filter((document) => document.category === category)
      .sort((a, b) => compareDates(a.docDate, b.docDate));
    return {
      title: CATEGORY_TITLES[category],
      documents,
      pages: documents.flatMap(({ pages }) => pages),
    };
  }).filter(({ documents }) => documents.length > 0);

const bind = (press, contents, chapters) => {
  const cover = { title: 'Cover', pages: coverPages(press, contents) };
  const table = layOutContents(press, chapters);
  const parts = [cover, table, ...chapters];
  const pages = parts.flatMap((part) => part.pages);
  const numbers = new Map(pages.map((page, index) => [page, index + 1]));

  const footOf = (page) => [
    contents.book.entity.legalName,
    `Page ${formatCount(numbers.get(page))} of ${formatCount(pages.length)}`,
  ];
  for (const chapter of [table, ...chapters]) {
    for (const part of chapter.documents ?? [{ ...chapter, title: 'Minute book' }]) {
      addRunningLines(press, part.pages, { head: [part.title, chapter.title], footOf });
    }
  }
  table.write((page) => numbers.get(page));
  for (const page of pages) press.pdf.addPage(page);
  addBookmarks(press.pdf, parts);
};

const writeBookTo = async (handle, { contents, sources, documentsDone }) => {
  const { book, firmName, timeZone } = contents;
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${book.entity.legalName}: minute book`, { showInWindowTitleBar: true });
  pdf.setAuthor(firmName);
  pdf.setCreator('Muniment');
  pdf.setLanguage('en');
  const lettering = await createLettering(pdf, JSON.stringify(contents));
  const press = { pdf, lettering, paper: paperFor(timeZone) };
  const file = createPdfFile(pdf, handle);

  const documents = [];
  for (const [index, document] of book.documents.entries()) {
    documents.push(await withPages(press, file, document, sources[index]));
    Atomics.add(documentsDone, 0, 1);
  }
  keepLayersHidden(
    pdf,
    documents.flatMap((document) => document.optionalContent),
  );

  const registers = registersOf(contents).map((register) => ({
    title: register.title,
    pages: registerPages(press, register),
  }));
  bind(press, contents, [...registers, ...byCategory(documents)]);

  return {
    pageCount: pdf.getPageCount(),
    sizeBytes: await file.finish(),
    leftOut: documents
      .filter(({ problem }) => problem)
      .map(({ id, title, problem }) => ({ id, title, problem })),
    unprintable: [...lettering.unprintable],
  };
};

/** Writes the book to `path`. Each document's source is a `{path, mimeType}` or a `{problem}`. */
export const writeBook = async ({ path, ...task }) => {
  const handle = await open(path, 'ax', 0o600);
  return writeBookTo(handle, task).finally(() => handle.close());
};
