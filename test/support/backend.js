import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { createLogger } from '../../backend/config/logger.js';
import { readSettings } from '../../backend/config/settings.js';
import { openContext } from '../../backend/context.js';
import { listen, serve } from '../../backend/serve.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { createDatabase, databaseUrlFor, dropDatabase } from '../../dev/postgres.js';

/** An empty database, a files folder and an SMTP server, as the settings that name them. */
export const createSurroundings = async () => {
  const databaseUrl = databaseUrlFor(`muniment_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl);
  const filesDir = await mkdtemp(path.join(tmpdir(), 'muniment-'));
  const mail = await startMailCatcher();

  return {
    mail,
    env: {
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      FILES_DIR: filesDir,
      SMTP_URL: mail.url,
      MAIL_FROM: 'muniment@firm.example',
    },
    remove: () =>
      Promise.all([
        mail.stop(),
        dropDatabase(databaseUrl),
        rm(filesDir, { recursive: true, force: true }),
      ]),
  };
};

/** The real backend in this process, on surroundings of its own. `env` adds to its settings. */
export const startBackend = async (env) => {
  const surroundings = await createSurroundings();
  const server = await listen({ port: 0, host: '127.0.0.1' });
  const url = `http://127.0.0.1:${server.address().port}`;
  const logs = [];
  const stream = new PassThrough().on('data', (line) => logs.push(String(line)));

  const settings = readSettings({ ...surroundings.env, PUBLIC_URL: url, ...env });
  const context = await openContext(settings, createLogger({ stream }));
  const { app, stop } = await serve(server, context);

  return {
    url,
    app,
    context,
    logs,
    mail: surroundings.mail,
    stop: () => stop().finally(surroundings.remove),
  };
};
