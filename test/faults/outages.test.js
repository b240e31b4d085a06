import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { codeIn, startMailCatcher } from '../../dev/mailCatcher.js';
import { givePassword } from '../../dev/sample/people.js';
import { processed } from '../support/files.js';
import { addAdministrator } from '../support/portal.js';
import { runScript } from '../support/processes.js';
import { openRoom } from '../support/rooms.js';
import { startDatabaseRelay } from './databaseRelay.js';
import { assertLogsAreClean } from './logs.js';
import {
  assertEveryFileIsWhole,
  assertWrittenOnce,
  createSite,
  createWriter,
  holdingTable,
  until,
} from './site.js';

// A write past a megabyte or two fails partway, as on a full disk. Permissions would not stop root.
const SMALL_DISK = ['sh', '-c', 'ulimit -f 2048 && exec "$@"', 'sh'];

const NO_DATABASE = 'The server cannot reach its database. Try again shortly.';
const NO_STORAGE = 'The server cannot use its file storage. Try again later.';
const NO_MAIL = 'The e-mail could not be sent. Try again in a few minutes.';

let site, relay, server, backend, context, writer, api;

before(async () => {
  site = await createSite();
  relay = await startDatabaseRelay(site.env.DATABASE_URL);
  server = await site.start({ DATABASE_URL: relay.url }, SMALL_DISK);
  backend = await site.connect(server);
  ({ context } = backend);
  writer = await createWriter(backend);
  api = writer.on(server);
});
after(() => relay.cut().finally(site.remove));

const assertTold = async (reply, message) => {
  const { status, body } = await reply;
  assert.deepEqual([status, body.message], [503, message]);
};

/** Sends a write that had failed again, as a tablet's queue would. */
const assertRetrySucceeds = async (write) => {
  const { status, body } = await write.sendTo(server);
  assert.equal(status, 201);
  await assertWrittenOnce(context, write);
  if (body.fileKey) await processed(backend, body);
  await assertEveryFileIsWhole(context);
  return body;
};

const whileMissing = async (target, meanwhile) => {
  await rename(target, `${target}-away`);
  await meanwhile().finally(() => rename(`${target}-away`, target));
};

test('with the database cut off everyone is told so, and all goes on when it is back', async () => {
  const { portal } = await addAdministrator(backend, writer.firm);
  const [midWrite, upload] = [writer.newEntity(), writer.newDocument()];
  await holdingTable(context, 'audit_events', async (waiting) => {
    const reply = midWrite.sendTo(server);
    await waiting(1);
    await relay.cut();
    await assertTold(reply, NO_DATABASE);
  });

  await assertTold(upload.sendTo(server), NO_DATABASE);
  await assertTold(api.send('GET', '/clients'), NO_DATABASE);
  await assertTold(api.send('GET', '/health'), NO_DATABASE);
  await assertTold(api.send('POST', '/auth/login', {}), NO_DATABASE);
  assert.ok((await portal.get('/admin/members')).text.includes(NO_DATABASE));

  await relay.mend();
  assert.deepEqual(await api.get('/health'), { status: 'ok' });
  await assertRetrySucceeds(midWrite);
  await assertRetrySucceeds(upload);
});

test('when PostgreSQL ends a write’s session, as a restart does, the write can be sent again', async () => {
  const write = writer.newEntity();
  await holdingTable(context, 'audit_events', async (waiting) => {
    const reply = write.sendTo(server);
    await waiting(1);
    await context.db.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND wait_event_type = 'Lock'`);
    await assertTold(reply, NO_DATABASE);
  });
  await assertRetrySucceeds(write);
});

test('an upload whose commit the server never heard of keeps its file, and is not made twice', async () => {
  const upload = writer.newDocument();
  relay.loseNextCommit();
  await assertTold(upload.sendTo(server), NO_DATABASE);
  await assertWrittenOnce(context, upload);
  await assertRetrySucceeds(upload);
});

test('with mail down, sign-in says so, an invitation is kept and marked, and work goes on', async (t) => {
  const { firm } = writer;
  const login = { email: firm.attorney.email, password: 'A Secret phrase' };
  await givePassword(context, firm.attorney, login.password);
  const room = await openRoom(firm);
  const guest = { email: 'guest@other.example', role: 'viewer' };
  await site.mail.stop();

  await assertTold(api.send('POST', '/auth/login', login), NO_MAIL);
  await assertTold(api.send('POST', `${room.path}/invites`, guest), NO_MAIL);
  assert.equal((await room.list('members')).at(-1).mailFailed, true);
  await api.post('/auth/request-reset', login);
  await until(() => server.output().includes('A reset link was not sent'));
  assert.equal((await writer.newEntity().sendTo(server)).status, 201);

  const mail = await startMailCatcher({ port: site.mail.port });
  t.after(mail.stop);
  const challenge = await api.post('/auth/login', login);
  await api.post('/auth/verify', { ...challenge, code: codeIn(mail.inbox[0]) });
  assert.equal((await api.post(`${room.path}/invites`, guest)).mailFailed, false);
  assert.equal(mail.inbox[0].to, guest.email);
});

test('an upload that fills the disk is refused, and leaves no record and no part of itself', async () => {
  const { file } = writer.newDocument().body;
  const upload = writer.newDocument({ file: Buffer.concat([file], 3 * 1024 * 1024) });
  await assertTold(upload.sendTo(server), NO_STORAGE);
  assert.equal((await api.send('GET', `/documents/${upload.id}`)).status, 404);
  assert.deepEqual(await readdir(context.files.incomingDir), []);
});

test('a file that cannot be moved into the store takes its record back with it', async () => {
  const folders = Array.from({ length: 256 }, (_, byte) =>
    path.join(site.env.FILES_DIR, Buffer.of(byte).toString('hex')),
  );
  const inUse = folders.filter((folder) => existsSync(folder));
  await Promise.all(inUse.map((folder) => rename(folder, `${folder}-away`)));
  await Promise.all(folders.map((folder) => writeFile(folder, 'Not a folder')));

  const upload = writer.newDocument();
  await assertTold(upload.sendTo(server), NO_STORAGE);
  assert.equal((await api.send('GET', `/documents/${upload.id}`)).status, 404);

  await Promise.all(folders.map((folder) => rm(folder)));
  await Promise.all(inUse.map((folder) => rename(`${folder}-away`, folder)));
  await assertRetrySucceeds(upload);
});

test('with the volume away, files and the health check fail plainly while records work', async () => {
  const { id } = await assertRetrySucceeds(writer.newDocument());
  const upload = writer.newDocument();
  await whileMissing(site.env.FILES_DIR, async () => {
    await assertTold(upload.sendTo(server), NO_STORAGE);
    await assertTold(api.send('GET', `/documents/${id}/file`), NO_STORAGE);
    await assertTold(api.send('GET', '/health'), NO_STORAGE);
    assert.equal((await writer.newEntity().sendTo(server)).status, 201);
  });
  await assertRetrySucceeds(upload);
});

test('a server that cannot start says why in one line', async () => {
  const { DATABASE_URL, FILES_DIR } = site.env;
  const unreachable = await startDatabaseRelay(DATABASE_URL);
  await unreachable.cut();
  const causes = [
    [{ DATABASE_URL: unreachable.url }, 'DATABASE_URL: connect ECONNREFUSED'],
    [{ FILES_DIR: import.meta.filename }, 'FILES_DIR: ENOTDIR'],
    [{ FILES_DIR: `${FILES_DIR}/unmounted` }, 'FILES_DIR: this database’s documents are not in'],
    [{ PORT: server.env.PORT }, 'HOST and PORT: listen EADDRINUSE'],
  ];
  const assertRefusesToStart = async ([settings, cause]) => {
    const { exitCode, stderr } = await runScript('backend/server.js', [], {
      ...server.env,
      ...settings,
    });
    assert.equal(exitCode, 1);
    assert.match(stderr, new RegExp(`^Muniment cannot start. Check ${cause}.*\n$`));
  };
  await Promise.all(causes.map(assertRefusesToStart));
});

test('one process came through all that, and logged each fault with no client’s words', async () => {
  assert.equal(await server.stop(), 0);
  for (const cause of ['ECONNREFUSED', '57P01', 'delivery_failed', 'EFBIG', 'ENOENT']) {
    assert.ok(server.output().includes(cause), cause);
  }
  assertLogsAreClean(server.output(), site.mail);
});
