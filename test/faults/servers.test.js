import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { firstRow } from '../../backend/config/database.js';
import { codeIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { apiFor } from '../support/api.js';
import { processed } from '../support/files.js';
import { recordsOf } from '../support/records.js';
import { assertLogsAreClean } from './logs.js';
import {
  assertEveryFileIsWhole,
  assertWrittenOnce,
  beginUpload,
  createSite,
  createWriter,
  holdingTable,
  until,
} from './site.js';

// The tests run in order, on two servers that stay and one that is killed.
let site, first, second, doomed, backend, context, writer;

before(async () => {
  site = await createSite();
  [first, second, doomed] = await Promise.all([site.start(), site.start(), site.start()]);
  backend = await site.connect(first);
  ({ context } = backend);
  writer = await createWriter(backend);
});
after(() => site.remove());

const alternating = (length, call) =>
  Array.from({ length }, (_, index) => call([first, second][index % 2]));

test('servers that start at once on an empty database all come up', async () => {
  for (const server of [first, second, doomed]) {
    assert.deepEqual(await apiFor(server.url).get('/health'), { status: 'ok' });
    assert.equal(JSON.parse(server.output()).message, 'Listening');
  }
});

test('a session that begins on one server is known to the other, and ends on both', async () => {
  const { id, email } = await writer.firm.addMember('Sam Signer');
  await givePassword(context, { id }, 'A Secret phrase');
  const challenge = await apiFor(first.url).post('/auth/login', {
    email,
    password: 'A Secret phrase',
  });
  const code = codeIn(site.mail.inbox[0]);
  const { token } = await apiFor(second.url).post('/auth/verify', { ...challenge, code });

  await apiFor(first.url, token).post('/auth/logout');
  assert.equal((await apiFor(second.url, token).send('GET', '/auth/me')).status, 401);
});

test('two servers allow no more guesses than one', async () => {
  const guess = { email: writer.firm.reader.email, password: 'A Secret guess' };
  const replies = await Promise.all(
    alternating(14, ({ url }) => apiFor(url).send('POST', '/auth/login', guess)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(10).fill(401),
    ...Array(4).fill(429),
  ]);
});

test('a change sent to both servers at once is made once, and both give its reply', async () => {
  for (const write of [writer.newEntity(), writer.newDocument()]) {
    const replies = await Promise.all(alternating(6, write.sendTo));
    for (const { status, body } of replies)
      assert.deepEqual([status, body], [201, replies[0].body]);
    await assertWrittenOnce(context, write);
  }
});

test('shares that are sold through both servers at once are sold once', async () => {
  const { add, client } = writer.firm;
  const shareClass = await add.shareClass(await add.entity());
  const [seller, buyer] = [await add.person('Seller'), await add.person('Buyer')];
  await add.issue(shareClass, seller, 100);

  const sales = await Promise.allSettled(
    alternating(8, (server) =>
      recordsOf(writer.on(server), client.id).transfer(shareClass, seller, buyer, 60),
    ),
  );
  assert.equal(sales.filter(({ value }) => value).length, 1);
  assert.equal(sales.filter(({ reason }) => /Exceeds holding/.test(reason)).length, 7);
});

test('each server opens what the other was sent, and finds its text once', async () => {
  const { firm, on, newDocument } = await createWriter(backend);
  const uploads = await Promise.all(alternating(4, (server) => newDocument().sendTo(server)));
  for (const { body: document } of uploads) {
    await processed(backend, document);
    for (const server of [first, second]) {
      assert.deepEqual(
        await on(server).get(`/documents/${document.id}/file`),
        newDocument().body.file,
      );
    }
  }
  assert.equal((await firm.attorney.api.get('/search?q=terms')).items.length, 4);
  assert.doesNotMatch(site.output(), /"level":"error"/);
});

test('reads go on while more writes wait for a lock than a server has connections', async () => {
  const { replies } = await holdingTable(context, 'audit_events', async (waiting) => {
    const sent = Array.from({ length: 25 }, () => writer.newEntity().sendTo(first));
    await waiting(10);
    assert.equal((await writer.on(first).get('/clients')).items.length, 1);
    return { replies: Promise.all(sent) };
  });
  for (const { status } of await replies) assert.equal(status, 201);
});

test('a server that is killed loses nothing it acknowledged, and leaves nothing half done', async () => {
  const [acknowledged, midUpload, midCommit] = [1, 2, 3].map(() => writer.newDocument());
  const midWrite = writer.newEntity();
  assert.equal((await acknowledged.sendTo(doomed)).status, 201);

  const finishUpload = await beginUpload(context, doomed, midUpload);
  await holdingTable(context, 'document_versions', async (waiting) => {
    const unanswered = [];
    for (const write of [midCommit, midWrite]) {
      await waiting(unanswered.push(assert.rejects(write.sendTo(doomed))));
    }
    await doomed.stop('SIGKILL');
    await Promise.all(unanswered);
  });
  assert.equal(await finishUpload(), 'no reply');

  const api = writer.on(first);
  assert.deepEqual(await api.get(`/documents/${acknowledged.id}/file`), acknowledged.body.file);
  for (const write of [midUpload, midCommit, midWrite]) {
    assert.equal((await api.send('GET', `${write.path}/${write.id}`)).status, 404);
    assert.equal((await write.sendTo(first)).status, 201);
    await assertWrittenOnce(context, write);
  }
  await assertEveryFileIsWhole(context);
});

test('once it is started again, no file is left unread', async () => {
  doomed = await site.start();
  const unread = 'SELECT FROM files WHERE searchable IS NOT TRUE';
  await until(async () => !(await firstRow(context.db, unread)));
});

test('SIGTERM turns new callers away, and lets a write and an upload finish', async () => {
  const finishUpload = await beginUpload(context, second, writer.newDocument());
  const { reply, exitCode } = await holdingTable(context, 'audit_events', async (waiting) => {
    const sent = writer.newEntity().sendTo(second);
    await waiting(1);
    second.stop();
    await until(() => second.output().includes('Draining'));
    await assert.rejects(fetch(`${second.url}/health`));
    // A second signal is no reason to stop sooner.
    return { reply: sent, exitCode: second.stop() };
  });
  assert.equal((await reply).status, 201);
  assert.equal(await finishUpload(), 201);
  assert.equal(await exitCode, 0);
});

test('no server logged a token, code, password or client’s words', () =>
  assertLogsAreClean(site.output(), site.mail));
