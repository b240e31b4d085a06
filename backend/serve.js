import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { closeContext } from './context.js';
import { startMakingBooks } from './services/bookPdf/exportJob.js';
import { startProcessingFiles } from './services/documents/processingService.js';
import { keepHouse } from './services/housekeepingService.js';
import { startCheckingLogs } from './services/rooms/log/chainService.js';

const DRAIN_MS = 25_000;

// A 50 MB upload over a slow link may take long, so only silence ends a request early.
const REQUEST_LIMIT_MS = 60 * 60_000;
const SILENCE_LIMIT_MS = 2 * 60_000;

// Longer than a proxy's usual minute, so that it never reuses a connection as we close it.
const KEEP_ALIVE_MS = 75_000;

export const listen = async ({ port, host }) => {
  const limits = { requestTimeout: REQUEST_LIMIT_MS, keepAliveTimeout: KEEP_ALIVE_MS };
  const server = createServer(limits).setTimeout(SILENCE_LIMIT_MS);
  await once(server.listen(port, host), 'listening');
  return server;
};

/** Answers requests on a listening server, and runs jobs. `stop` lets requests finish first. */
export const serve = async (server, context, extraRouters = []) => {
  const app = createApp(context, extraRouters);
  server.on('request', app);
  await startProcessingFiles(context);
  startCheckingLogs(context);
  startMakingBooks(context);
  context.jobs.workHourly('housekeeping', () => keepHouse(context));

  const stop = async () => {
    const closed = once(server.close(), 'close');
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
    await closeContext(context);
  };
  return { app, stop };
};
