import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { csv, ENTITIES, withFile } from './sheets.js';

const SCRIPT = path.resolve(import.meta.dirname, '../../backend/scripts/import.js');
const LIST = csv(`${ENTITIES},Notes`, 'Sub Inc.,Delaware,Dormant');

const run = (args, env = {}) =>
  new Promise((resolve) => {
    execFile(process.execPath, [SCRIPT, ...args], { env }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, stdout, stderr }),
    );
  });

const runOn = (content, args, env) => withFile(content, (file) => run([...args, file], env));

test('--check prints the rows as JSON, with no database', async () => {
  const { status, stdout, stderr } = await runOn(LIST, ['--check']);
  assert.deepEqual(JSON.parse(stdout), [{ legalName: 'Sub Inc.', jurisdiction: 'US-DE' }]);
  assert.deepEqual([status, stderr], [0, 'Not read: column “Notes”\n']);
});

test('--check prints only the problems, and fails', async () => {
  const { status, stdout, stderr } = await runOn(csv(ENTITIES, 'A,Ohio', 'B,Georgia'), ['--check']);
  assert.deepEqual([status, stdout], [1, '']);
  assert.match(stderr, /^row 3, Jurisdiction: "Georgia": This could be more than one place/);
});

test('a missing file or a wrong option is explained without a stack trace', async () => {
  const [missing, misused] = await Promise.all([run(['--check', 'absent.csv']), run(['--chek'])]);
  assert.match(missing.stderr, /^.*no such file.*absent\.csv'\n$/);
  assert.match(misused.stderr, /^Usage/);
  assert.deepEqual([missing.status, misused.status], [1, 1]);
});

test('--apply imports only the file whose preview gave the code', async (t) => {
  const backend = await startBackend();
  t.after(backend.stop);
  const { attorney, client } = await createTestFirm(backend);
  const { databaseUrl, filesDir, smtpUrl, mailFrom } = backend.context.settings;
  const env = {
    DATABASE_URL: databaseUrl,
    FILES_DIR: filesDir,
    SMTP_URL: smtpUrl,
    MAIL_FROM: mailFrom,
    PUBLIC_URL: backend.url,
  };
  const importing = (content, ...args) =>
    runOn(content, ['--client', 'alder group', ...args], { ...process.env, ...env });

  const { stdout } = await importing(LIST);
  assert.match(stdout, /row 2: create Sub Inc\. \(Jurisdiction: Delaware/);
  const [, code] = stdout.match(/--apply (\w+)/);
  assert.match(
    (await importing(LIST.replace('Delaware', 'Ohio'), '--apply', code)).stderr,
    /out of date/,
  );
  assert.match((await importing(LIST, '--apply', code)).stdout, /Imported: 1 new/);

  const { items } = await attorney.api.get(`/entities?clientId=${client.id}`);
  assert.deepEqual(
    items.map(({ jurisdiction }) => jurisdiction),
    ['US-DE'],
  );
});
