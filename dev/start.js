import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createLogger } from '../backend/config/logger.js';
import { readSettings } from '../backend/config/settings.js';
import { openContext } from '../backend/context.js';
import { listen, serve } from '../backend/serve.js';
import { ROOT, spawnExpo } from '../scripts/expo.js';
import { copyPdfViewer, listOfflineFiles, PUBLIC_DIR } from '../scripts/web-files.js';
import { sampleApiKey } from './desktop/sampleKey.js';
import { handOverSampleSteps } from './desktop/sampleSteps.js';
import { acknowledgeDecisions, connectDesktop } from './desktop/standIn.js';
import { inboxRoute } from './inboxRoute.js';
import { codeIn, linkIn, startMailCatcher } from './mailCatcher.js';
import { databaseUrlFor, ensureDatabase, exitWithAdvice } from './postgres.js';
import { LOGINS } from './sample/people.js';
import { loadSampleFirm } from './sample/sampleFirm.js';

const { DATABASE_URL, PORT = '3000', APP_PORT = '8081', HOST = '127.0.0.1' } = process.env;
const DATA_DIR = path.join(ROOT, '.data');
const withBundler = !process.argv.includes('--api-only');

// A database's rows name files in this checkout, so each checkout has a database of its own.
const ownDatabaseUrl = async () => {
  const nameFile = path.join(DATA_DIR, 'database-name');
  await mkdir(DATA_DIR, { recursive: true });
  if (!existsSync(nameFile))
    await writeFile(nameFile, `muniment_dev_${randomBytes(4).toString('hex')}`);
  return databaseUrlFor(await readFile(nameFile, 'utf8'));
};

const startBundler = async (apiUrl) => {
  await copyPdfViewer();
  await listOfflineFiles(PUBLIC_DIR);
  return spawnExpo(['start', '--localhost', '--port', APP_PORT], {
    API_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_UNSTABLE_HEADLESS: '1',
    NODE_ENV: 'development',
  });
};

const databaseUrl = DATABASE_URL ?? (await ownDatabaseUrl());
await ensureDatabase(databaseUrl).catch(exitWithAdvice);

const mail = await startMailCatcher();
mail.arrivals.on('mail', (message) =>
  console.log(`Mail to ${message.to}: ${codeIn(message) ?? linkIn(message)}`),
);
const settings = readSettings({
  PUBLIC_URL: `http://localhost:${PORT}`,
  FILES_DIR: path.join(DATA_DIR, 'files'),
  ...process.env,
  DATABASE_URL: databaseUrl,
  PORT,
  HOST,
  SMTP_URL: mail.url,
  MAIL_FROM: 'Muniment <muniment@ashcombe.example>',
});
if (withBundler) settings.appUrl = `http://localhost:${APP_PORT}/app`;

const context = await openContext(settings, createLogger({ level: 'warn' }));
await loadSampleFirm(context);
const backend = await serve(await listen(settings), context, [inboxRoute(mail.inbox)]);

const apiKey = await sampleApiKey(context, path.join(DATA_DIR, 'api-key'));
const desktop = connectDesktop(settings.publicUrl, apiKey);
const log = (news) => console.log(`Desktop stand-in: ${news}`);
await handOverSampleSteps(desktop).catch(({ message }) => log(message));
const stopDesktop = acknowledgeDecisions(desktop, { log });
const bundler = withBundler && (await startBundler(settings.publicUrl));

console.log(`
  App      ${settings.appUrl}${withBundler ? '' : '  (after npm run build)'}
  Portal   ${settings.publicUrl}/admin
  API      ${settings.publicUrl}
  Mail     ${settings.publicUrl}/dev/inbox  (one-time codes are also printed here)
  API key  ${apiKey}
`);
for (const [name, { email, password }] of Object.entries(LOGINS)) {
  console.log(`  ${name.padEnd(12)}${email.padEnd(30)}${password}`);
}

await new Promise((resolve) => {
  process.once('SIGINT', resolve).once('SIGTERM', resolve);
  if (bundler) bundler.once('exit', resolve);
});
if (bundler) bundler.kill();
await stopDesktop();
await backend.stop();
await mail.stop();
