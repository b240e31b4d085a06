import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { degrees, PDFBool, PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { drawFilledFields } from '../../backend/services/pdf/annotations.js';
import { drawUpright } from '../../backend/services/pdf/upright.js';
import { startBackend } from '../support/backend.js';
import { makeDocx, makeImage, makePdf, withoutLibreOffice } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { add, attorney, reader } = firm;
after(backend.stop);

const EXPORTS = '/minute-book-exports';

const finishedExport = async ({ id: entityId }, asOf, { api } = reader) => {
  let made = await api.post(EXPORTS, { entityId, asOf });
  while (['queued', 'working'].includes(made.status)) {
    await sleep(25);
    made = await api.get(`${EXPORTS}/${made.id}`);
  }
  assert.equal(made.status, 'ready');
  return made;
};

/** The book as another library reads it. */
const bookOf = async (entity, asOf) => {
  const made = await finishedExport(entity, asOf);
  const data = new Uint8Array(await reader.api.get(`${EXPORTS}/${made.id}/file`));
  const pdf = await getDocument({ data, verbosity: 0, stopAtErrors: true }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
    pages.push({ page, number, items, text: text.replace(/\s+/g, ' ') });
  }
  const pageWith = (words) => pages.findLast(({ text }) => text.includes(words));
  return { ...made, pdf, pages, pageWith };
};

const pdfOf = async (build) => {
  const pdf = await PDFDocument.create();
  build(pdf);
  return pdf.save({ updateFieldAppearances: false });
};

test('contents, links, bookmarks and page numbers all lead to the right pages', async () => {
  const entity = await add.entity();
  const paper = async (title, category, docDate, ...texts) =>
    add.document(entity, { title, category, docDate, file: await makePdf(...texts) });
  await paper('Later lease', 'agreement', '2022-01-01', 'later text');
  await paper('Earlier lease', 'agreement', '2021-01-01', 'earlier text', 'its second page');
  await paper('Statuts de la Société', 'articles', '2023-01-01', 'charter text');
  const { pdf, pages, pageWith, pageCount } = await bookOf(entity);
  const numbersOf = (links) =>
    Promise.all(links.map(async ({ dest }) => (await pdf.getPageIndex(dest[0])) + 1));

  assert.equal(pageCount, 12);
  for (const { number, text } of pages.slice(1)) assert.ok(text.includes(`Page ${number} of 12`));
  assert.deepEqual(
    ['charter text', 'earlier text', 'later text'].map((text) => pageWith(text).number),
    [9, 10, 12],
  );
  assert.match(pages[1].text, /Earlier lease 1 Jan 2021 10 Later lease 1 Jan 2022 12/);
  assert.deepEqual(
    await numbersOf(await pages[1].page.getAnnotations()),
    [3, 4, 5, 6, 7, 8, 9, 9, 10, 10, 12],
  );

  const bookmarks = (await pdf.getOutline()).flatMap(({ items }) => items);
  assert.deepEqual(
    bookmarks.map(({ title }) => title),
    ['Statuts de la Société', 'Earlier lease', 'Later lease'],
  );
  assert.deepEqual(await numbersOf(bookmarks), [9, 10, 12]);
});

test('the registers are as of the chosen date, and a void entry counts as nothing', async () => {
  const entity = await add.entity();
  const common = await add.shareClass(entity);
  const [ann, bo] = [await add.person('Ann'), await add.person('Bo')];
  await add.issue(common, ann, 20_000);
  await add.transfer(common, ann, bo, 201, { effectiveOn: '2021-06-30' });
  await add.transfer(common, ann, bo, 777, { effectiveOn: '2021-07-01' });
  const mistake = await add.issue(common, bo, 5);
  await attorney.api.post(`/share-transactions/${mistake.id}/void`, { reason: 'Never signed' });
  await add.officer(entity, { personName: 'Leaves Later', endOn: '2022-01-01' });
  await add.officer(entity, { personName: 'Has Left', endOn: '2020-12-31' });
  await add.officer(entity, { personName: 'Joins Later', startOn: '2021-07-01' });
  const { pages } = await bookOf(entity, '2021-06-30');
  const [directors, officers, holders, transfers] = pages.slice(3).map(({ text }) => text);

  assert.match(directors, /Leaves Later Director 1 Jan 2020 In office Has Left .* 31 Dec 2020/);
  assert.doesNotMatch(directors, /Joins Later/);
  assert.match(officers, /No appointment is recorded/);
  assert.match(holders, /Ann 19,799 99.00% 99.00% Bo 201 1.01% 1.01% Total 20,000/);
  assert.match(transfers, /201 .*Void entries .*Never signed/);
  assert.doesNotMatch(transfers, /777/);
});

test('names print in their own script, and a letter that no font has is reported', async () => {
  const entity = await add.entity('Société Łódź Nguyễn Ltée');
  const names = ['Ольга Ψαρρά', '株式会社山田', '삼성전자', 'חברת אלון', 'ก Somchai'];
  for (const personName of names) await add.officer(entity, { personName });
  const { pages, unprintable } = await bookOf(entity);

  assert.ok(pages[0].text.includes(entity.legalName));
  for (const name of [...names.slice(0, -1), '[U+0E01] Somchai'])
    assert.ok(pages[3].text.includes(name), pages[3].text);
  assert.deepEqual(unprintable, ['ก']);
});

test('long names and long registers stay on their pages and lose nothing', async () => {
  const entity = await add.entity('W'.repeat(300));
  await add.shareClass(entity, {
    rightsSummary: `${'Dividends as declared. '.repeat(430)}The end`,
  });
  const names = Array.from({ length: 40 }, (_, index) => `Director ${index + 10}`);
  await Promise.all(names.map((personName) => add.officer(entity, { personName })));
  const { pages, pageWith } = await bookOf(entity);

  for (const words of [...names, 'The end']) assert.ok(pageWith(words), words);
  for (const {
    transform: [, , , , x, y],
    width,
  } of pages.flatMap(({ items }) => items)) {
    assert.ok(x >= 59 && x + width <= 553 && y >= 20);
  }
});

test('rotated and cropped pages appear as their readers see them', async () => {
  const entity = await add.entity();
  const file = await pdfOf((pdf) => {
    for (const angle of [0, 90, 180, -90]) {
      const page = pdf.addPage([2000, 2000]);
      page.setCropBox(900, 700, 300, 400);
      page.setRotation(degrees(angle));
      drawUpright(page, () => page.drawText('corner', { x: 10, y: 20, size: 10 }));
    }
  });
  await add.document(entity, { file });
  const { pages } = await bookOf(entity);

  const placings = pages
    .slice(-4)
    .map(({ items }) => items.find(({ str }) => str === 'corner').transform.join());
  const [upright, sideways] = ['10,0,0,10,166,216', '10,0,0,10,206,176'];
  assert.deepEqual(placings, [upright, sideways, upright, sideways]);
});

test('a form keeps its entries, a blank page its place, and a hidden layer stays hidden', async () => {
  const entity = await add.entity();
  const file = await pdfOf((pdf) => {
    const field = pdf.getForm().createTextField('name');
    field.addToPage(pdf.addPage(), { x: 50, y: 500, width: 300, height: 20 });
    field.setText('Łukasz Żółć');
    pdf.catalog.AcroForm().set(PDFName.of('NeedAppearances'), PDFBool.True);
    const layer = pdf.context.register(
      pdf.context.obj({ Type: 'OCG', Name: PDFString.of('Notes') }),
    );
    pdf.catalog.set(
      PDFName.of('OCProperties'),
      pdf.context.obj({ OCGs: [layer], D: { OFF: [layer] } }),
    );
    pdf.addPage();
  });
  await add.document(entity, { file });
  const { pdf, pageWith, pageCount } = await bookOf(entity);

  assert.deepEqual([pageWith('Łukasz Żółć').number, pageCount], [9, 10]);
  const layers = [...(await pdf.getOptionalContentConfig())];
  assert.deepEqual(
    layers.map(([, { name, visible }]) => [name, visible]),
    [['Notes', false]],
  );
});

test('a form’s box that is lower than its type grows, so that the entry is not cut off', async () => {
  const pdf = await PDFDocument.create();
  const field = pdf.getForm().createTextField('price');
  field.addToPage(pdf.addPage(), { x: 50, y: 500, width: 300, height: 4, borderWidth: 0 });
  field.setFontSize(14);
  field.setText('1,750,000');
  await drawFilledFields(pdf);

  const { y, height } = field.acroField.getWidgets()[0].getRectangle();
  assert.ok(height > 14);
  assert.equal(Math.round(y + height / 2), 502);
});

test('a document that cannot be included gets a page that says why', async () => {
  const entity = await add.entity();
  const encrypted = (userPassword) =>
    pdfOf((pdf) => {
      pdf.addPage().drawText(userPassword ? 'secret text' : 'restricted text');
      pdf.encrypt({ userPassword, ownerPassword: 'owner' });
    });
  await add.document(entity, { title: 'Locked', file: await encrypted('sesame') });
  await add.document(entity, { title: 'No copying', file: await encrypted('') });
  await add.document(entity, { title: 'Torn', file: Buffer.from('%PDF-1.7\nnothing more') });
  await add.document(entity, { title: 'Photo', file: await makeImage('png') });
  await add.document(entity, {
    title: 'Torn photo',
    file: (await makeImage('jpeg')).subarray(0, 200),
  });
  const { leftOut, pageWith, pageCount } = await bookOf(entity);

  assert.deepEqual(
    leftOut.map(({ title, problem }) => `${title}: ${problem}`),
    ['Locked: password', 'Torn: damaged', 'Torn photo: damaged'],
  );
  assert.match(pageWith('protected by a password').text, /Locked/);
  assert.match(pageWith('damaged').text, /Torn photo/);
  assert.deepEqual([pageWith('restricted text').number, pageCount], [10, 13]);
});

test(
  'a Word file uploaded a moment ago is waited for',
  { skip: withoutLibreOffice() },
  async () => {
    const entity = await add.entity();
    await add.document(entity, { file: makeDocx(['Resolved unanimously']) });
    assert.equal((await bookOf(entity)).pageWith('Resolved unanimously').number, 9);
  },
);

test('an export is audited, and is its maker’s alone while they have access', async () => {
  const client = await firm.addClient('Birch Group');
  const entity = await client.add.entity();
  const statusOf = async ({ api }, ...call) => (await api.send(...call)).status;
  assert.equal(await statusOf(reader, 'POST', EXPORTS, { entityId: entity.id }), 404);
  assert.equal(
    await statusOf(attorney, 'POST', EXPORTS, { entityId: entity.id, asOf: '2021-02-30' }),
    422,
  );

  await firm.grant(reader, client, 'read');
  const { id } = await finishedExport(entity);
  const { rows } = await backend.context.db.query(
    'SELECT user_id FROM audit_events WHERE record_id = $1',
    [id],
  );
  assert.deepEqual(rows, [{ user_id: reader.id }]);

  await firm.grant(reader, client, null);
  for (const user of [attorney, reader]) {
    assert.equal(await statusOf(user, 'GET', `${EXPORTS}/${id}`), 404);
    assert.equal(await statusOf(user, 'GET', `${EXPORTS}/${id}/file`), 404);
    assert.equal(await statusOf(user, 'DELETE', `${EXPORTS}/${id}`), 404);
  }
});

test('withdrawing an export removes its file, and one whose server died has failed', async () => {
  const { db, files } = backend.context;
  const entity = await add.entity();
  const books = async () =>
    (await readdir(files.incomingDir)).filter((name) => /^minute/.test(name));
  const before = await books();
  await reader.api.delete(`${EXPORTS}/${(await finishedExport(entity)).id}`);
  assert.deepEqual(await books(), before);

  const { id } = await finishedExport(entity);
  await db.query(
    `UPDATE book_exports SET status = 'working', file_name = NULL,
       updated_at = now() - interval '2 minutes' WHERE id = $1`,
    [id],
  );
  assert.equal((await reader.api.get(`${EXPORTS}/${id}`)).status, 'failed');
});
