import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { inTransaction } from '../../backend/config/database.js';
import { explainError } from '../../backend/middleware/errorHandler.js';
import { createSmtpMail } from '../../backend/services/gateways/mail.js';
import { runForRequest } from '../../backend/services/gateways/workers.js';
import { startBackend } from '../support/backend.js';
import { addAdministrator, visitPortal } from '../support/portal.js';
import { json, send } from './routes/calls.js';
import { nested } from './routes/spoilers.js';
import { createWriter, holdingTable, until } from './site.js';

const filename = new URL('./unrulyWorker.js', import.meta.url).href;

let backend, context, writer;

before(async () => {
  backend = await startBackend();
  ({ context } = backend);
  writer = await createWriter(backend);
});
after(() => backend.stop());

const postJson = (route, caller, text) =>
  send(backend, `POST ${route}`, caller, { raw: json(text) });

test('JSON is refused past 200 KB or ten levels', async () => {
  const statusWith = async (extra) => {
    const text = JSON.stringify(writer.newEntity().body).replace('{', `{"extra":${extra},`);
    return (await postJson('/entities', writer.firm.attorney, text)).status;
  };
  assert.equal(await statusWith(nested(9)), 201);
  assert.equal(await statusWith(nested(10)), 400);
  assert.equal(await statusWith(nested(50_000)), 400);
  assert.equal(await statusWith(`"${'x'.repeat(210_000)}"`), 413);
});

test('an upload’s fields do not nest, so that no name can stand for a huge list', async () => {
  const { status } = await writer.newDocument({ 'extra[9999]': 'x' }).sendTo(backend);
  assert.equal(status, 400);
});

test('the portal reads no JSON, and shows no notice that is not text', async () => {
  const { portal } = await addAdministrator(backend, writer.firm);
  const [, _csrf] = (await portal.get('/admin')).html.match(/name="_csrf" value="(.*?)"/);
  const admin = { token: portal.cookies.get('muniment_portal') };
  const form = JSON.stringify({ _csrf, name: { toString: 1 } });
  assert.equal((await postJson('/admin/clients/new', admin, form)).status, 403);

  const cookies = new Map([['muniment_notice', 'j:{"text":{"toString":1}}']]);
  assert.equal((await visitPortal(backend.url, cookies).get('/admin/sign-in')).status, 200);
});

test('a write that gives up on a lock is told to try again', () =>
  holdingTable(context, 'clients', async () => {
    const error = await inTransaction(context, async ({ db }) => {
      assert.deepEqual((await db.query('SHOW lock_timeout')).rows, [{ lock_timeout: '15s' }]);
      await db.query(`SET LOCAL lock_timeout = 1; UPDATE clients SET revision = 1`);
    }).catch((failure) => failure);
    const { status, refusal } = explainError(error, { context });
    assert.deepEqual([status, refusal.code], [503, 'busy']);
  }));

test('files that hang every worker are given up, and the next one is served', async () => {
  const hang = () => runForRequest(context, null, { filename, name: 'hang', seconds: 0.25 });
  const { maxThreads: length } = context.workers.documents;
  await Promise.all(Array.from({ length }, () => assert.rejects(hang, { code: 'throttled' })));
  assert.equal(await runForRequest(context, null, { filename, name: 'answer' }), 'done');
});

test('a worker that fails after its task does not take the server with it', async () => {
  const { port1, port2 } = new MessageChannel();
  await runForRequest(context, port2, { filename, name: 'failWhenTold', transferList: [port2] });
  port1.postMessage('now');
  await until(() => backend.logs.some((line) => line.includes('An idle worker failed')));
});

test('mail to another machine is not sent unless it can be encrypted', async () => {
  const { mail } = backend;
  // This test's own mail server, which has no TLS, by a spelling that is not taken for this machine.
  const smtpUrl = `smtp://0.0.0.0:${mail.port}`;
  const message = { to: 'someone@firm.example', subject: 'Code', text: '123456' };
  await assert.rejects(
    createSmtpMail({ ...context.settings, smtpUrl }).send(message),
    ({ cause }) => cause.code === 'ETLS',
  );
  assert.deepEqual(mail.inbox, []);
});
