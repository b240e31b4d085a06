import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { startBackend } from '../support/backend.js';
import { makeDocx, makeImage, makePdf, processed } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom, readPdf, uploadVersion } from '../support/rooms.js';

const backend = await startBackend({ LIBREOFFICE_PATH: '/not/installed' });
const firm = await createTestFirm(backend);
const { attorney: owner, add } = firm;
const room = await openRoom(firm);
const viewer = await room.admit('Vi', 'viewer', 'Bidder A');
const editor = await room.admit('Ed', 'editor', 'Bidder A');
after(backend.stop);

const preview = (user, { id }) => user.api.get(`/documents/${id}/preview`);
const addFromBook = ({ id }, more) =>
  owner.api.post(`${room.path}/documents`, { sourceDocumentId: id, audience: 'everyone', ...more });
const logOf = async ({ id }) =>
  (await room.list(`events?documentId=${id}`))
    .reverse()
    .map(({ name, action }) => `${name} ${action}`);

const lockedPdf = async (passwords) => {
  const pdf = await PDFDocument.load(await makePdf('Locked words'));
  pdf.encrypt(passwords);
  return pdf.save();
};

test('a document added later reaches the party it was meant for, however that is spelled', async () => {
  const other = await openRoom(firm);
  const early = await other.admit('Early', 'viewer', 'Bidder A');
  assert.deepEqual(await other.list('documents', early), []);
  await other.upload('For A', { audience: ['bidder  a '] });
  await other.upload('For C', { audience: ['Bidder C'] });
  await other.upload('For all');
  await other.upload('For us', { audience: [] });
  const late = await other.admit('Late', 'viewer', 'BIDDER C');

  const titles = async (user) => (await other.list('documents', user)).map(({ title }) => title);
  assert.deepEqual(await titles(early), ['For A', 'For all']);
  assert.deepEqual(await titles(late), ['For C', 'For all']);
  assert.equal((await titles(await other.invite(firm.reader, 'viewer'))).length, 4);
});

test('a document needs an audience, and must be the room’s own client’s', async () => {
  const source = await add.document(await add.entity());
  const birch = await firm.addClient('Birch Group');
  await assert.rejects(addFromBook(source, { audience: undefined }), /422 invalid: Choose who/);
  await assert.rejects(room.upload('Paper', { audience: 'Bidder A' }), /422 invalid: Choose who/);
  await assert.rejects(
    addFromBook(await birch.add.document(await birch.add.entity())),
    /wrong_client/,
  );
  await assert.rejects(addFromBook(await room.upload('In a room')), /404/);
  await assert.rejects(room.upload('Paper', {}, viewer), /403/);
});

test('a newer minute-book version reaches the room only when the owner says so', async () => {
  const source = await add.document(await add.entity());
  const { id } = await addFromBook(source);
  const newer = await uploadVersion(owner, source, 'Amended');
  const seenBy = (user) => user.api.get(`/documents/${id}`);

  assert.equal((await seenBy(owner)).hasNewerSource, true);
  assert.equal((await seenBy(viewer)).sha256, source.sha256);
  await owner.api.post(`${room.path}/documents/${id}/refresh`);
  assert.equal((await seenBy(owner)).hasNewerSource, false);
  assert.equal((await seenBy(viewer)).sha256, newer.sha256);
});

test('no route serves a viewer an unstamped copy, or anyone a file with no log entry', async () => {
  const file = await makePdf('One', 'Two');
  const document = await room.upload('Deed', { file });
  const routes = backend.app.router.stack
    .flatMap((layer) => layer.handle.stack ?? [])
    .filter(({ route }) => route?.methods.get && /:id/.test(route.path));

  const filesFor = async (user) => {
    const files = [];
    for (const pattern of new Set(routes.map(({ route }) => route.path))) {
      const path = pattern.replace('/rooms/:id', room.path).replace(/:\w+/g, document.id);
      const { headers, body } = await user.api.send('GET', path);
      if (/pdf|zip|octet/.test(headers.get('Content-Type'))) files.push(body);
    }
    return files;
  };
  const stampsOn = async (bytes, { email }) =>
    (await readPdf(bytes)).map(({ text }) => text.includes(email));

  const [copy, ...others] = await filesFor(viewer);
  assert.deepEqual([await stampsOn(copy, viewer), others], [[true, true], []]);
  const [original, editorsCopy, ...more] = await filesFor(editor);
  assert.deepEqual([original, await stampsOn(editorsCopy, editor), more], [file, [true, true], []]);
  assert.deepEqual(await preview(owner, document), file);
  assert.deepEqual(await logOf(document), [
    'Ada Attorney add',
    'Vi view',
    'Ed download',
    'Ed view',
    'Ada Attorney view',
  ]);
});

test('no byte is sent when the log cannot be written', async (t) => {
  const { id } = await room.upload('Unloggable');
  const { db } = backend.context;
  await db.query(`ALTER TABLE room_events ADD CONSTRAINT failing CHECK (false) NOT VALID`);
  t.after(() => db.query('ALTER TABLE room_events DROP CONSTRAINT failing'));

  for (const path of [
    `/documents/${id}/preview`,
    `/documents/${id}/file`,
    `${room.path}/closing-record`,
  ]) {
    assert.equal((await owner.api.send('GET', path)).body.code, 'internal');
  }
});

test('a comparison logs one view', async () => {
  const first = await room.upload('Draft');
  const second = await uploadVersion(owner, first, 'Other words');
  await Promise.all([first, second].map((version) => processed(backend, version)));

  assert.equal(
    (await viewer.api.get(`/documents/${first.id}/comparison?from=1&to=2`)).status,
    'ready',
  );
  assert.deepEqual(await logOf(first), ['Ada Attorney add', 'Ada Attorney edit', 'Vi view']);
});

test('rotated, cropped and scanned pages are stamped where their reader looks', async () => {
  const pdf = await PDFDocument.create();
  const scan = await pdf.embedJpg(new Uint8Array(await makeImage('jpeg')));
  for (const angle of [0, 90, 180, 270]) {
    const page = pdf.addPage([900, 1200]);
    page.drawImage(scan, { width: 900, height: 1200 });
    page.setCropBox(400, 500, 300, 450);
    page.setRotation(degrees(angle));
  }
  const document = await room.upload('Scans', { file: await pdf.save() });
  const pages = await readPdf(await preview(viewer, document));
  const [{ at }] = await room.list('events');
  const stamp = `${viewer.email} · ${at.slice(0, 16).replace('T', ' ')} UTC`;

  assert.equal(pages.length, 4);
  for (const { width, height, items } of pages) {
    const marks = items.filter(({ text }) => text === stamp);
    assert.deepEqual(
      marks.map(({ isUpright }) => isUpright),
      [false, false, true, true],
    );
    assert.ok(
      marks.every(
        ({ left, top }) => left > 0 && left < width / 2 && top > height / 2 && top < height,
      ),
    );
  }
});

test('a stamped copy does not carry the files that were attached inside the PDF', async () => {
  const pdf = await PDFDocument.load(await makePdf('Cover'));
  await pdf.attach(await makePdf('Unstamped'), 'original.pdf');
  const document = await room.upload('Portfolio', { file: await pdf.save() });
  const attachedTo = async (user) =>
    (await PDFDocument.load(await preview(user, document)))
      .getAttachments()
      .filter(({ data }) => data.length > 0).length;

  assert.deepEqual([await attachedTo(owner), await attachedTo(viewer)], [1, 0]);
});

test('images are stamped, upright and however small', async () => {
  const turned = await sharp(await makeImage('jpeg', { width: 900, height: 600 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  for (const [file, expected] of [
    [turned, ['jpeg', 600, 900]],
    [await makeImage('png', { width: 1, height: 1 }), ['png', 300, 120]],
  ]) {
    const copy = sharp(await preview(viewer, await room.upload('Picture', { file })));
    const { format, width, height } = await copy.metadata();
    assert.deepEqual([format, width, height], expected);
    assert.ok((await copy.stats()).channels[0].min < 190, 'the white picture has ink on it');
  }
});

test('on a photograph, the stamp is black letters in a white rim', async () => {
  const create = { width: 3000, height: 2000, channels: 3, background: 'grey' };
  const file = await sharp({ create }).png().toBuffer();
  const copy = await preview(viewer, await room.upload('Site', { file }));
  const shades = await sharp(copy).greyscale().removeAlpha().raw().toBuffer();
  const [black, white] = [0, 255].map((shade) => shades.filter((other) => other === shade).length);
  assert.ok(black > 0 && white > 3 * black, `${black} black and ${white} white pixels`);
});

test('a file that cannot be stamped is refused, and one that only forbids copying is stamped', async () => {
  const file = await lockedPdf({ userPassword: 'secret', ownerPassword: 'owner' });
  const source = await add.document(await add.entity(), { file });
  const { id } = await room.upload('Open');
  const refused = /422 cannot_stamp: This PDF needs a password/;
  await assert.rejects(room.upload('Locked', { file }), refused);
  await assert.rejects(addFromBook(source), refused);
  await assert.rejects(
    editor.api.post(`/documents/${id}/versions`, { baseVersion: 1, file }),
    refused,
  );
  await assert.rejects(
    room.upload('Broken', { file: Buffer.from('%PDF-1.7 and no more') }),
    /damaged/,
  );

  const restricted = await room.upload('Restricted', {
    file: await lockedPdf({ ownerPassword: 'owner' }),
  });
  const [{ text }] = await readPdf(await preview(viewer, restricted));
  assert.ok(text.includes('Locked words') && text.includes(viewer.email));
});

test('a Word file with no preview is accepted, and a viewer never gets the original', async () => {
  const document = await room.upload('Memo', { file: makeDocx(['Private words']) });
  await processed(backend, document);

  assert.equal((await owner.api.get(`/documents/${document.id}`)).preview, 'unavailable');
  await assert.rejects(preview(viewer, document), /no_preview/);
  await assert.rejects(viewer.api.get(`/documents/${document.id}/file`), /403/);
  assert.deepEqual(await logOf(document), ['Ada Attorney add']);
});
