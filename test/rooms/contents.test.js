import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { processed } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom, uploadVersion } from '../support/rooms.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner, add } = firm;
after(backend.stop);

const settled = async (uploading) => {
  const document = await uploading;
  await processed(backend, document);
  return document;
};

test('a room’s tag changes for exactly those who can see the change', async () => {
  const room = await openRoom(firm);
  const source = await settled(add.document(await add.entity()));
  const lease = await owner.api.post(`${room.path}/documents`, {
    sourceDocumentId: source.id,
    audience: 'everyone',
  });
  const a = await room.admit('Al', 'editor', 'A');
  const b = await room.admit('Bea', 'editor', 'B');

  await Promise.all([a, b].map(({ api }) => api.get(room.path)));

  const tags = {};
  const whoSeesChange = async () => {
    const names = [];
    for (const [name, { api }] of Object.entries({ owner, a, b })) {
      const known = { 'If-None-Match': tags[name] };
      const { status, headers } = await api.send('GET', `${room.path}/contents`, undefined, known);
      tags[name] = headers.get('ETag');
      if (status !== 304) names.push(name);
    }
    return names.join(' ');
  };
  await whoSeesChange();

  const leasePath = `${room.path}/documents/${lease.id}`;
  const losePreview = () =>
    backend.context.db.query(`UPDATE files SET preview = 'unavailable' WHERE key = $1`, [
      source.fileKey,
    ]);
  for (const [expected, change] of [
    ['', () => a.api.get(`/documents/${lease.id}/preview`)],
    ['owner a', () => room.admit('Ann', 'viewer', 'A')],
    ['owner a', () => settled(room.upload('Bid', { folder: 'Bids' }, a))],
    ['owner a', () => settled(uploadVersion(a, lease, 'Mark-up'))],
    ['owner', () => uploadVersion(owner, source, 'Amended')],
    ['owner', () => owner.api.patch(leasePath, { audience: ['A', 'B'] })],
    ['owner a b', () => owner.api.patch(leasePath, { title: 'Head lease' })],
    ['owner a', () => owner.api.patch(`${room.path}/folders`, { folder: 'Bids', name: 'Offers' })],
    ['owner a b', losePreview],
    ['owner a b', () => owner.api.delete(leasePath)],
  ]) {
    await change();
    assert.equal(await whoSeesChange(), expected, String(change));
  }
});

test('a renamed folder keeps its numbers, and never swallows another', async () => {
  const room = await openRoom(firm);
  const rename = (folder, name, { api } = owner) =>
    api.patch(`${room.path}/folders`, { folder, name });
  await room.upload('Charter', { folder: 'Corprate' });
  await room.upload('Return', { folder: 'Tax' });
  await room.upload('By-laws', { folder: 'Corprate' });

  await assert.rejects(rename('Tax', 'Mine', await room.admit('Ed', 'editor', 'A')), /403/);
  await assert.rejects(rename('Corprate', 'Tax'), /422 invalid: Another folder/);
  await assert.rejects(rename('Missing', 'Found'), /404/);
  await rename('Corprate', 'Corporate');
  assert.deepEqual(
    (await room.list('documents')).map(({ index, folder, title }) => `${index} ${folder} ${title}`),
    ['1.1 Corporate Charter', '1.2 Corporate By-laws', '2.1 Tax Return'],
  );
});
