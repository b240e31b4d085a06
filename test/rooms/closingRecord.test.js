import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom, uploadVersion } from '../support/rooms.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner } = firm;
after(backend.stop);

const room = await openRoom(firm);
const a = await room.admit('Al Aardvark', 'editor', 'Aardvark');
const b = await room.admit('Bea Birch', 'editor', 'Birch');
await room.upload('Aardvark bid', { folder: 'Bids' }, a);
const lease = await room.upload('../Société\\lease\n"x"', { folder: '../..' });
await uploadVersion(a, lease, 'Mark-up of A');
const birchs = await uploadVersion(b, lease, 'Mark-up of B');
await owner.api.delete(`${room.path}/documents/${(await room.upload('Mistake')).id}`);

const recordFor = async (query = '') =>
  unzipSync(await owner.api.get(`${room.path}/closing-record${query}`));
const rowsOf = (bytes) => parse(Buffer.from(bytes), { columns: true, bom: true });
const noSha256sum = !process.env.CI && Boolean(spawnSync('sha256sum', ['--version']).error);

test('the closing record holds every version, and each is logged as a download', async () => {
  const files = await recordFor();
  const papers = [
    '1 Bids/1.1 Aardvark bid v1.pdf',
    ...[1, 2, 3].map((number) => `2 Untitled/2.1 Société lease x v${number}.pdf`),
    'Removed/1 General/1.1 Mistake v1.pdf',
  ];
  assert.deepEqual(Object.keys(files), ['index.csv', 'log.csv', ...papers, 'SHA256SUMS']);
  assert.deepEqual(
    rowsOf(files['index.csv']).map((row) => row.File),
    papers,
  );
  assert.deepEqual(
    rowsOf(files['log.csv']).map((row) => row.Action),
    ['add', 'add', 'edit', 'edit', 'add', 'remove', ...papers.map(() => 'download')],
  );
});

test('sha256sum -c accepts it', { skip: noSha256sum }, async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'closing-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const [name, bytes] of Object.entries(await recordFor())) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), bytes);
  }
  const { status, stdout } = spawnSync('sha256sum', ['-c', '--strict', 'SHA256SUMS'], {
    cwd: folder,
  });
  assert.deepEqual([status, String(stdout).match(/: OK$/gm).length], [0, 7]);
});

test('a party’s copy holds only what that party could see', async () => {
  const files = await recordFor('?party=birch');
  const index = rowsOf(files['index.csv']);
  assert.deepEqual(
    index.map((row) => [row.Index, row.Version, row['SHA-256']]),
    [
      ['1.1', '1', lease.sha256],
      ['1.1', '2', birchs.sha256],
    ],
  );
  assert.deepEqual(Object.keys(files), [
    'index.csv',
    'log.csv',
    ...index.map((row) => row.File),
    'SHA256SUMS',
  ]);
  assert.deepEqual(
    rowsOf(files['log.csv']).map((row) => [row.Number, row.Name, row.Action, row.Version]),
    [['1', 'Bea Birch', 'edit', '2']],
  );
  assert.doesNotMatch(
    Object.values(files)
      .map((bytes) => strFromU8(bytes))
      .join(),
    /Aardvark|Mistake/,
  );
  await assert.rejects(recordFor('?party=Cedar'), /no such party/);
  await assert.rejects(recordFor('?party='), /422/);
});

test('a file missing from storage breaks the download off, so that it never looks whole', async () => {
  const damaged = await openRoom(firm);
  await rm(backend.context.files.pathOf((await damaged.upload('Lost')).fileKey));
  await assert.rejects(owner.api.get(`${damaged.path}/closing-record`), /terminated|fetch failed/);
  assert.equal((await owner.api.get(damaged.path)).id, damaged.id);
});
