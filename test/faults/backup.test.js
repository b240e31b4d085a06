import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { sha256 } from '../../backend/services/accounts/tokens.js';
import { codeIn } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { makeDocx, makeImage, processed } from '../support/files.js';
import { visitPortal } from '../support/portal.js';
import { runCommand } from '../support/processes.js';
import { recordsOf } from '../support/records.js';
import { createWorld } from './routes/world.js';
import { assertEveryFileIsWhole, createSite } from './site.js';

const PASSWORD = 'A Secret phrase';
const loginOf = ({ email }) => ({ email, password: PASSWORD });

const skip =
  !process.env.CI && spawnSync('pg_dump', ['--version']).error && 'pg_dump is not on PATH';

const runSection = async (heading, env) => {
  const page = await readFile(new URL('../../docs/deployment.md', import.meta.url), 'utf8');
  const [, commands] = page.split(`\n## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  const { exitCode, stderr } = await runCommand(['sh', '-ec', commands], env);
  assert.equal(exitCode, 0, stderr);
};

const fill = async ({ backend, firm, add, entity, desktop, callers }) => {
  for (const user of [firm.attorney, callers.admin]) {
    await givePassword(backend.context, user, PASSWORD);
  }
  await add.officer(entity);
  await add.filing(entity);
  await add.document(entity, { file: await makeImage('png') });
  await add.document(entity, { file: await makeDocx(['A Secret letter.']) });
  await desktop.handOver();
  const { items } = await firm.attorney.api.get(`/documents?entityId=${entity.id}`);
  await Promise.all(items.map((document) => processed(backend, document)));
};

/** All that a user can reach, by address. Files come last, since opening them adds to a room's log. */
const openEverything = async (api) => {
  const opened = {};
  const open = async (path) => {
    const body = await api.get(path);
    opened[path] = Buffer.isBuffer(body) ? sha256(body).toString('hex') : body;
    return body;
  };

  const documents = [];
  for (const client of (await open('/clients')).items) {
    for (const entity of (await open(`/clients/${client.id}/structure`)).entities) {
      documents.push(...(await open(`/entities/${entity.id}/minute-book`)).documents);
    }
  }
  for (const room of (await open('/rooms')).items) {
    documents.push(...(await open(`/rooms/${room.id}/contents`)).documents);
    await open(`/rooms/${room.id}/events`);
  }
  for (const path of ['/workflow-steps', '/deadlines', '/search?q=price']) {
    assert.match(JSON.stringify(await open(path)), /"id"/, path);
  }
  for (const { id, versions } of documents) {
    for (const { fileVersion, preview } of versions) {
      await open(`/documents/${id}/file?version=${fileVersion}`);
      if (preview === 'ready') await open(`/documents/${id}/preview?version=${fileVersion}`);
      if (fileVersion > 1) await open(`/documents/${id}/comparison?from=1&to=${fileVersion}`);
    }
  }
  assert.equal(documents.length, 5);
  return opened;
};

test('a backup restored by the manual’s own commands opens whole', { skip }, async (t) => {
  const [original, site] = await Promise.all([startBackend(), createSite()]);
  t.after(() => Promise.all([original.stop(), site.remove()]));
  const world = await createWorld(original);
  const { firm, client, entity, room, desktop, callers } = world;
  await fill(world);

  const { databaseUrl, filesDir } = original.context.settings;
  const BACKUP = `${original.context.files.incomingDir}/the backup`;
  await runSection('Backup', { BACKUP, DATABASE_URL: databaseUrl, FILES_DIR: filesDir });
  await runSection('Restore', { BACKUP, ...site.env });
  const [before, server] = await Promise.all([openEverything(firm.attorney.api), site.start()]);

  const signedOut = apiFor(server.url, firm.attorney.token);
  assert.equal((await signedOut.send('GET', '/clients')).status, 401);
  const challenge = await signedOut.post('/auth/login', loginOf(firm.attorney));
  const { token } = await signedOut.post('/auth/verify', {
    ...challenge,
    code: codeIn(site.mail.inbox[0]),
  });
  const api = apiFor(server.url, token);
  assert.deepEqual(await openEverything(api), before);

  const restored = await site.connect(server);
  await processed(restored, await recordsOf(api, client.id).document(entity));
  await assertEveryFileIsWhole(restored.context);
  assert.equal((await api.get(`${room.path}/activity`)).chain.status, 'verified');
  assert.equal(
    (await apiFor(server.url, desktop.key).get('/desktop/entities/entity')).id,
    entity.id,
  );
  const portal = visitPortal(server.url);
  await portal.get('/admin');
  const { html } = await portal.post('/admin/sign-in', loginOf(callers.admin));
  const [, challengeId] = html.match(/name="challengeId" value="(.*?)"/);
  await portal.post('/admin/sign-in/code', { challengeId, code: codeIn(site.mail.inbox[0]) });
  assert.match((await portal.get('/admin/audit?collection=entities')).text, /Secret Ltd/);
  await assert.rejects(restored.context.db.query('DELETE FROM audit_events'), /append-only/);
});
