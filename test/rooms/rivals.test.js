import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { makePdf, processed } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';
import { openRoom, readPdf, uploadVersion } from '../support/rooms.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { attorney: owner, add } = firm;
after(backend.stop);

const entity = await add.entity('Quillon Ltd.');
const officer = await add.officer(entity, { personName: 'Quillon Director' });
const source = await add.document(entity, { title: 'Lease', fileName: 'Quillon.pdf' });
const unshared = await add.document(entity, {
  title: 'Quillon minutes',
  file: await makePdf('Quillon parties agree.'),
});
const room = await openRoom(firm);
const lease = await owner.api.post(`${room.path}/documents`, {
  sourceDocumentId: source.id,
  audience: 'everyone',
});
const b = await room.admit('Bea Birch', 'editor', 'Birch Bidco');
await b.api.get(`/documents/${lease.id}/preview`);
await processed(backend, source);

const pagesOfB = () =>
  Promise.all(
    [
      '',
      '/contents',
      '/members',
      '/documents',
      '/activity',
      '/events',
      '/events.csv',
      '/search?q=agree',
    ]
      .map((page) => room.path + page)
      .concat('/rooms', `/documents/${lease.id}`)
      .map((path) => b.api.get(path)),
  );
const beforeA = await pagesOfB();

const a = await room.admit('Al Aardvark', 'editor', 'Aardvark Capital');
await a.api.get(`/documents/${lease.id}/preview`);
await a.api.get(`/documents/${lease.id}/file`);
const markup = await uploadVersion(a, lease, 'The Aardvark parties agree.', {
  fileName: 'Aardvark.pdf',
});
const bid = await room.upload(
  'Aardvark bid',
  { folder: 'Aardvark papers', audience: 'everyone' },
  a,
);
await Promise.all([markup, bid, unshared].map((document) => processed(backend, document)));
const [eventOfA] = await room.list('events');

const textOf = async ({ headers, body }) => {
  const isPdf = headers.get('Content-Type') === 'application/pdf';
  const content = isPdf ? await readPdf(body) : body;
  return `${[...headers]} ${Buffer.isBuffer(content) ? content : JSON.stringify(content)}`;
};

test('nothing that party B reads changes when party A joins, reads and uploads', async () => {
  assert.equal(beforeA[7].items.length, 1);
  assert.deepEqual(await pagesOfB(), beforeA);
});

test('no route shows party B a trace of party A or of the minute books', async () => {
  const hidden = [a, a.member, bid, eventOfA, entity, officer, source, unshared].map(
    ({ id }) => id,
  );
  const traces = new RegExp(
    ['aardvark', 'quillon', 'alder', a.email, markup.sha256, source.fileKey, ...hidden].join('|'),
    'i',
  );
  const routes = backend.app.router.stack
    .flatMap((layer) => layer.handle.stack ?? [])
    .flatMap(({ route }) =>
      Object.keys(route?.methods ?? {}).flatMap((method) =>
        [route.path].flat().map((path) => [method.toUpperCase(), path]),
      ),
    )
    .filter(([, path]) => typeof path === 'string' && path !== '/auth/logout');
  assert.ok(routes.filter(([, path]) => path.startsWith('/rooms')).length > 15);

  const call = (method, pattern, first, other) => {
    const ids = { clientId: other, entityId: other, userId: other, documentId: other };
    const query = new URLSearchParams({ q: 'agree', from: 1, to: 1, ...(other && ids) });
    const path = pattern.replace(':id', first).replace(/:\w+/g, other ?? lease.id);
    const view = { action: 'view', at: new Date().toISOString() };
    const body = { ...ids, ...view, sourceDocumentId: other, audience: 'everyone', baseVersion: 9 };
    return b.api.send(
      method,
      `${path}?${query}`,
      ['GET', 'DELETE'].includes(method) ? undefined : body,
    );
  };

  for (const [method, pattern] of routes) {
    const own = pattern.startsWith('/rooms') ? room.id : lease.id;
    assert.doesNotMatch(await textOf(await call(method, pattern, own)), traces, pattern);
    // The portal and the desktop system's calls turn a bearer token away before they read any id.
    if (/^\/(admin|desktop|auth)/.test(pattern)) continue;

    for (const first of [own, undefined]) {
      const [unknown, ...replies] = await Promise.all(
        [randomUUID(), firm.client.id, ...hidden].map((id) =>
          call(method, pattern, first ?? id, id),
        ),
      );
      for (const reply of replies) {
        assert.equal(reply.status, unknown.status, `${method} ${pattern}`);
        assert.doesNotMatch(await textOf(reply), traces, `${method} ${pattern}`);
      }
    }
  }
  for (const path of ['file?version=2', 'preview?version=2', 'comparison?from=1&to=2']) {
    assert.equal((await b.api.send('GET', `/documents/${lease.id}/${path}`)).status, 404);
  }
  assert.deepEqual(await room.list(`events?after=${eventOfA.id}`, b), []);
});

test('A’s upload leaves the minute book’s file unchanged', async () => {
  const { versions, sha256, version } = await owner.api.get(`/documents/${source.id}`);
  assert.deepEqual([versions.length, sha256, version], [1, source.sha256, source.version]);
  assert.match(
    (await readPdf(await owner.api.get(`/documents/${source.id}/file`)))[0].text,
    /The parties agree/,
  );
});

test('index numbers, version numbers and conflicts count only what the reader sees', async () => {
  await room.upload('Side letter', { folder: 'Contracts', audience: ['Aardvark Capital'] });
  await room.upload('Charter', { folder: 'Contracts' });
  const indexFor = async (user) =>
    (await room.list('documents', user)).map(({ index, title }) => `${index} ${title}`);
  assert.deepEqual(await indexFor(b), ['1.1 Lease', '2.1 Charter']);
  assert.deepEqual(await indexFor(owner), [
    '1.1 Lease',
    '2.1 Aardvark bid',
    '3.1 Side letter',
    '3.2 Charter',
  ]);

  const second = await uploadVersion(b, lease, 'The Birch parties agree.');
  assert.deepEqual([second.version, second.fileVersion], [2, 2]);
  assert.equal((await room.list('events', b))[0].fileVersion, 2);
  assert.equal((await room.list('events'))[0].fileVersion, 3);
  assert.equal((await a.api.get(`/documents/${lease.id}`)).sha256, markup.sha256);
  await assert.rejects(uploadVersion(b, lease, 'Stale'), /409 version_conflict/);

  await processed(backend, second);
  const redline = JSON.stringify(await b.api.get(`/documents/${lease.id}/comparison?from=1&to=2`));
  assert.match(redline, /Birch/);
  assert.doesNotMatch(redline, /Aardvark/);
});

test('what the owner shares further comes from the firm, after B’s own versions', async () => {
  const question = await room.upload('Question', { fileName: 'Aardvark.pdf' }, a);
  await owner.api.patch(`${room.path}/documents/${question.id}`, { audience: 'everyone' });
  await owner.api.post(`${room.path}/documents/${lease.id}/share`, {
    fileVersion: 2,
    audience: 'everyone',
  });

  const documents = await room.list('documents', b);
  const shared = documents.find(({ id }) => id === lease.id);
  assert.deepEqual([shared.fileVersion, shared.sha256], [3, markup.sha256]);
  assert.equal(documents.find(({ id }) => id === question.id).uploadedByName, firm.name);
  assert.doesNotMatch(JSON.stringify(documents), new RegExp(`Aardvark|${a.id}`));
  assert.doesNotMatch(
    await textOf(await b.api.send('GET', `/documents/${question.id}/file`)),
    /Aardvark/,
  );
});

test('a colleague’s answer to one party’s draft stays in the firm until the owner shares it', async () => {
  const colleague = await room.invite(firm.reader, 'editor');
  const deed = await room.upload('Deed');
  const seenBy = (user) => user.api.get(`/documents/${deed.id}`);

  await uploadVersion(colleague, deed, 'For all');
  await uploadVersion(a, await seenBy(a), 'Draft of A');
  await uploadVersion(colleague, await seenBy(colleague), 'Answer to A');
  const latest = await Promise.all([b, a, owner].map(seenBy));
  assert.deepEqual(
    latest.map(({ fileVersion }) => fileVersion),
    [2, 3, 4],
  );
});
