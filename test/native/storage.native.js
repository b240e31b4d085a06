import { randomUUID } from 'node:crypto';
import { renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { system } from './standIns/system.js';
import { fromServer, launch, launchSignedIn, quit, sample } from './support/app.js';

const { client, entity, parent } = sample;

test('a queued upload arrives after an update moves the app’s folder', async () => {
  const bytes = await fromServer(`/documents/${entity.documents.agreement.id}/file`);
  const title = `Société 海港 100% ${randomUUID()}`;
  const name = `${title}.pdf`;
  const app = await launchSignedIn();
  app.follow(`clients/${client.id}/${parent.id}/documents`);
  await app.screen.findByText(parent.documents.bylaws.title);

  system.isOnline = false;
  const uri = system.cacheFile(name, bytes);
  system.picked = [{ name, uri, size: bytes.length, mimeType: 'application/pdf' }];
  await app.press('Upload');
  await app.press('Choose a file');
  await app.screen.findByDisplayValue(title);
  await app.press('Upload');
  await app.screen.findByText(title);
  await quit();
  expect(system.files().filter((file) => !system.keptFromBackup.has(path.dirname(file)))).toEqual(
    [],
  );

  const moved = path.join(system.disk, 'After the update');
  renameSync(system.appFolder, moved);
  Object.assign(system, { appFolder: moved, isOnline: true });
  const { waitFor } = await launch();

  const arrived = await waitFor(async () => {
    const { documents } = JSON.parse(await fromServer(`/entities/${parent.id}/minute-book`));
    const copies = documents.filter((document) => document.title === title);
    expect(copies).toHaveLength(1);
    return copies[0];
  });
  expect(arrived.versions[0].fileName).toBe(name);
  expect(bytes.equals(await fromServer(`/documents/${arrived.id}/file`))).toBe(true);
  await waitFor(() => {
    expect(system.files().filter((file) => /\/(scratch|queue-)/.test(file))).toEqual([]);
  });
});

test('a 304 keeps the copy, and a minute book opens offline after a restart', async () => {
  const datasheet = `clients/${client.id}/${entity.id}/datasheet`;
  const online = await launchSignedIn();
  online.follow(datasheet);
  await online.screen.findAllByText('Chantal Bélanger');
  await online.device.sync.records().then(online.device.sync.records);
  expect(system.replies).toContainEqual({ url: `${sample.url}/rooms`, status: 304 });
  expect(online.device.store.getState().syncFailure).toBeNull();

  system.isOnline = false;
  const offline = await launch();
  await offline.screen.findByText(client.name);
  offline.follow(datasheet);
  await offline.screen.findAllByText('Chantal Bélanger');
});

test('the database is keyed before use, and afresh once it or its key is gone', async () => {
  const keys = new Set();
  const expectFreshStart = async () => {
    system.statements = [];
    await launchSignedIn();
    await quit();
    const key = system.keychain.get('database-key');
    expect(key).toMatch(/^[\da-f]{64}$/);
    expect(system.statements[0]).toBe(`PRAGMA key = "x'${key}'"`);
    expect(keys).not.toContain(key);
    keys.add(key);
  };

  await expectFreshStart();
  rmSync(system.appFolder, { recursive: true });
  await expectFreshStart();
  system.keychain.clear();
  await expectFreshStart();
});

test('a build without SQLCipher refuses to start and stores nothing', async () => {
  system.hasSqlCipher = false;
  const logged = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { screen } = await launch();

  await screen.findByText('Try again');
  expect(logged.mock.lastCall.join()).toContain('lacks SQLCipher');
  expect(system.statements.filter((sql) => !sql.startsWith('PRAGMA'))).toEqual([]);
});
