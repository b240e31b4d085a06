import { createPool, migrate } from './config/database.js';
import { createLogger } from './config/logger.js';
import { createFileStore } from './services/gateways/fileStore.js';
import { openJobs } from './services/gateways/jobs.js';
import { createLibreOffice } from './services/gateways/libreOffice.js';
import { createSmtpMail } from './services/gateways/mail.js';
import { createSmsGateway } from './services/gateways/sms.js';
import { createWorkers } from './services/gateways/workers.js';

/** Migrates the database and connects everything that the services work with. */
export const openContext = async (settings, logger = createLogger()) => {
  await migrate(settings.databaseUrl, logger);
  const db = createPool(settings.databaseUrl, logger);
  return {
    settings,
    logger,
    db,
    jobs: await openJobs(db, logger),
    files: await createFileStore(settings),
    mail: createSmtpMail(settings),
    sms: settings.smsUrl && createSmsGateway(settings),
    office: createLibreOffice(settings),
    workers: createWorkers(logger),
  };
};

export const closeContext = async ({ db, jobs, workers }) => {
  await jobs.close();
  await workers.close();
  await db.end();
};
