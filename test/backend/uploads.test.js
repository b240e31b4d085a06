import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_UPLOAD_BYTES, MIME_TYPES } from '../../domain/uploads.js';
import { startBackend } from '../support/backend.js';
import { makeDocx, makeImage, makePdf, makeXlsx, makeZip } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend({ LIBREOFFICE_PATH: 'no-such-program' });
const {
  add,
  attorney: { api },
} = await createTestFirm(backend);
const entity = await add.entity();
const PDF = await makePdf('A deed.');
after(backend.stop);

const paddedTo = (size) => Buffer.concat([PDF], size);

test('each of the five formats is judged by content and comes back byte for byte', async () => {
  const samples = {
    pdf: PDF,
    png: await makeImage('png'),
    jpg: await makeImage('jpeg'),
    docx: makeDocx(['A draft.']),
    xlsx: makeXlsx({ Figures: [['A figure']] }),
  };
  for (const [extension, file] of Object.entries(samples)) {
    const { id, mimeType, fileName, sha256 } = await add.document(entity, {
      file,
      fileName: 'Société.exe',
    });
    assert.deepEqual([mimeType, fileName], [MIME_TYPES[extension], `Société.${extension}`]);
    assert.equal(sha256, createHash('sha256').update(file).digest('hex'));
    assert.deepEqual(await api.get(`/documents/${id}/file`), file);
  }
});

test('anything else gets a message that names the five formats, whatever it is called', async () => {
  for (const file of [
    Buffer.from('<html><script>'),
    makeZip({ 'a.txt': 'text' }),
    Buffer.alloc(0),
  ]) {
    await assert.rejects(add.document(entity, { file }), /415.*PDF, PNG, JPEG, DOCX and XLSX/);
  }
});

test('50 MB is taken, and one byte more is not', async () => {
  assert.equal(
    (await add.document(entity, { file: paddedTo(MAX_UPLOAD_BYTES) })).sizeBytes,
    MAX_UPLOAD_BYTES,
  );
  for (const size of [MAX_UPLOAD_BYTES + 1, 60 * 1024 * 1024]) {
    await assert.rejects(add.document(entity, { file: paddedTo(size) }), /413.*File exceeds 50 MB/);
  }
});

test('a new version leaves the earlier file as it was, and renaming adds none', async () => {
  const { id } = await add.document(entity, { file: PDF });
  const second = await makePdf('A later deed.');
  await api.patch(`/documents/${id}`, { baseVersion: 1, title: 'Renamed' });
  assert.equal(
    (await api.send('POST', `/documents/${id}/versions`, { baseVersion: 1, file: second })).status,
    409,
  );

  const { version, fileVersion } = await api.post(`/documents/${id}/versions`, {
    baseVersion: 2,
    file: second,
  });
  assert.deepEqual([version, fileVersion], [3, 2]);
  assert.deepEqual(await api.get(`/documents/${id}/file`), second);
  assert.deepEqual(await api.get(`/documents/${id}/file?version=1`), PDF);
  await assert.rejects(
    backend.context.db.query(`UPDATE document_versions SET file_name = 'x'`),
    /append-only/,
  );
});
