import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { PDFDocument } from '@cantoo/pdf-lib';
import { allRows } from '../../backend/config/database.js';
import { createLibreOffice } from '../../backend/services/gateways/libreOffice.js';
import { keepHouse } from '../../backend/services/housekeepingService.js';
import { clauses } from '../../dev/bench/compare/layouts.js';
import { startBackend } from '../support/backend.js';
import {
  makeDocx,
  makeImage,
  makePdf,
  makeXlsx,
  processed,
  withoutLibreOffice,
} from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { changesIn } from '../support/redline.js';

const needsOffice = { skip: withoutLibreOffice() };

let backend;
let firm;
let api;
let entity;

before(async () => {
  backend = await startBackend();
  firm = await createTestFirm(backend);
  ({ api } = firm.attorney);
  entity = await firm.add.entity();
});

after(() => backend.stop());

/** A document with these files as its versions, once all are processed. */
const upload = async (first, ...later) => {
  let document = await firm.add.document(entity, { file: first });
  const address = `/documents/${document.id}`;
  for (const file of later) {
    document = await api.post(`${address}/versions`, { baseVersion: document.version, file });
  }
  for (const version of document.versions) await processed(backend, version);
  return { ...(await api.get(address)), address };
};

const pagesOf = async ({ fileKey }) => {
  const query = 'SELECT text FROM file_pages WHERE file_key = $1 ORDER BY page';
  return (await allRows(backend.context.db, query, [fileKey])).map(({ text }) => text);
};

const previewPagesOf = async ({ address }) =>
  pagesOf(await upload(await api.get(`${address}/preview`)));

const compare = ({ address }, from = 1, to = 2) =>
  api.get(`${address}/comparison?from=${from}&to=${to}`);

test('a PDF is read after its upload, and the client’s revision tells devices so', async () => {
  const revision = async () => (await api.get(`/clients/${firm.client.id}`)).revision;
  const earlier = await revision();
  const document = await upload(await makePdf('Société Générale', 'Schedule A'));

  assert.deepEqual([document.preview, document.searchable, document.version], ['ready', true, 1]);
  assert.deepEqual(await pagesOf(document), [
    'Test paper\nPage 1\nSociété Générale',
    'Test paper\nPage 2\nSchedule A',
  ]);
  assert.equal(await revision(), earlier + 2);
});

test('any two versions compare, for those who may read the document', async () => {
  const document = await upload(
    ...(await Promise.all([10, 20, 30].map((days) => makePdf('Terms', `Pay in ${days} days.`)))),
  );
  assert.deepEqual(changesIn(await compare(document, 1, 3)), [
    { page: 2, deleted: '10', inserted: '30' },
  ]);

  const statusFor = async (user, query) =>
    (await user.api.send('GET', `${document.address}/comparison?${query}`)).status;
  assert.equal(await statusFor(firm.reader, 'from=1&to=2'), 200);
  assert.equal(await statusFor(await firm.addMember('Una Signed'), 'from=1&to=2'), 404);
  assert.equal(await statusFor(firm.reader, 'from=1&to=4'), 404);
  assert.equal(await statusFor(firm.reader, 'from=one'), 422);
});

test('pictures and blank, locked or damaged PDFs are not searchable and cannot be compared', async () => {
  const blank = await PDFDocument.create();
  const locked = await PDFDocument.load(await makePdf('Secret'));
  locked.encrypt({ userPassword: 'sesame', ownerPassword: 'owner' });
  for (const file of [
    await makeImage('png'),
    await blank.save(),
    await locked.save(),
    Buffer.from('%PDF-1.7 torn'),
  ]) {
    const document = await upload(file, file);
    assert.deepEqual([document.preview, document.searchable], ['ready', false]);
    assert.deepEqual(await compare(document), { status: 'unavailable', reason: 'no_text' });
  }
});

test('a figure typed into a PDF form is compared', async () => {
  const filled = async (amount) => {
    const pdf = await PDFDocument.load(await makePdf('Purchase amount:'));
    const field = pdf.getForm().createTextField('amount');
    field.setText(amount);
    field.addToPage(pdf.getPage(0), { x: 200, y: 690 });
    return pdf.save();
  };
  const document = await upload(await filled('5,000'), await filled('50,000'));
  assert.deepEqual(changesIn(await compare(document)), [
    { page: 1, deleted: '5,000', inserted: '50,000' },
  ]);
});

const struckClause = (text) => ({
  xml: `<w:p><w:pPr><w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>
    <w:rPr><w:del w:id="1" w:author="Counsel"/></w:rPr></w:pPr>
    <w:del w:id="2" w:author="Counsel"><w:r><w:delText>${text}</w:delText></w:r></w:del></w:p>`,
});

test(
  'a preview keeps tracked changes and clause numbers, and struck words count as deleted',
  needsOffice,
  async () => {
    const long = clauses(20).join(' ');
    const document = await upload(
      makeDocx(['#. It lasts twelve months.', '#. The price is $10.']),
      makeDocx([
        '#. It lasts [-twelve-]{+six+} months.',
        struckClause(long),
        '#. The price is $11.',
      ]),
    );

    const [first, second] = await previewPagesOf(document);
    assert.match(first, /^1\. It lasts twelvesix months\./);
    assert.match(second, /^2\. The price is \$11\.$/m);
    assert.match((await pagesOf(document))[0], /It lasts six months/);
    assert.deepEqual(changesIn(await compare(document)), [
      { page: 1, deleted: 'twelve', inserted: 'six' },
      { page: 2, deleted: '$10', inserted: '$11' },
    ]);
  },
);

test('every sheet is shown one page wide, with no cell cut off', needsOffice, async () => {
  const name = 'Harrowgate Marine Employee Benefit Trust';
  const document = await upload(
    makeXlsx({ Holders: [[name, 2, 3, 4, 5, '=B1*C1']], Notes: [['Unaudited']] }),
  );
  assert.deepEqual(await pagesOf(document), [`${name} 2 3 4 5 6`, 'Unaudited']);
});

const linkedPicture = (id) => ({
  xml: `<w:p><w:r><w:drawing xmlns:wp="http://schemas.openxmlformats.org/drawingml/2006/wordprocessingDrawing"
    xmlns:a="http://schemas.openxmlformats.org/drawingml/2006/main"
    xmlns:pic="http://schemas.openxmlformats.org/drawingml/2006/picture"><wp:inline>
    <wp:extent cx="900000" cy="900000"/><wp:docPr id="1" name="Linked"/><a:graphic>
    <a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/picture"><pic:pic>
    <pic:blipFill><a:blip r:link="${id}"/></pic:blipFill><pic:spPr/></pic:pic>
    </a:graphicData></a:graphic></wp:inline></w:drawing></w:r></w:p>`,
});

test(
  'linked content is fetched from neither the network nor the server’s disk',
  needsOffice,
  async (t) => {
    const picture = await makeImage('png');
    const requests = [];
    const mock = createServer((req, res) => {
      requests.push(req.url);
      res.end(picture);
    });
    await once(mock.listen(0, '127.0.0.1'), 'listening');
    t.after(() => mock.close());
    const url = `http://127.0.0.1:${mock.address().port}`;
    const onDisk = path.join(backend.context.settings.filesDir, 'private.png');
    await writeFile(onDisk, picture);

    const links = [
      { id: 'web', type: 'image', target: `${url}/picture.png` },
      { id: 'disk', type: 'image', target: pathToFileURL(onDisk) },
    ];
    const field = {
      xml: `<w:p><w:fldSimple w:instr='INCLUDEPICTURE "${url}/field.png" \\d'/></w:p>`,
    };
    const { address, versions } = await upload(
      makeXlsx({ Rates: [['Rate', `=_xlfn.WEBSERVICE("${url}/rate")`]] }),
      makeDocx(['Terms', linkedPicture('web'), linkedPicture('disk'), field], { links }),
    );

    assert.deepEqual(
      versions.map(({ preview }) => preview),
      ['ready', 'ready'],
    );
    assert.deepEqual(requests, []);
    assert.doesNotMatch(String(await api.get(`${address}/preview`)), /\/Subtype\s*\/Image/);
  },
);

test('without LibreOffice there is the original and no preview, until it is installed', async (t) => {
  const absent = createLibreOffice({
    libreOfficePath: path.join(backend.context.settings.filesDir, 'none'),
  });
  let answer;
  const asked = new Promise((resolve) => (answer = resolve));
  const lookUp = t.mock.method(backend.context.office, 'isInstalled', () =>
    asked.then(absent.isInstalled),
  );
  const file = makeDocx(['Terms']);
  const document = await firm.add.document(entity, { file });
  const get = (ending) => api.send('GET', `/documents/${document.id}${ending}`);

  const whilePending = [await get('/preview'), await get('/comparison?from=1&to=1')];
  answer();
  assert.deepEqual(
    whilePending.map(({ status }) => status),
    [202, 202],
  );
  await processed(backend, document);
  assert.equal((await get('')).body.preview, 'unavailable');
  assert.equal((await get('/preview')).body.code, 'no_preview');
  assert.deepEqual((await get('/file')).body, file);

  await t.test('once it is installed', needsOffice, async () => {
    lookUp.mock.restore();
    await keepHouse(backend.context);
    await processed(backend, document);
    assert.equal((await get('/preview')).headers.get('Content-Type'), 'application/pdf');
  });
});
