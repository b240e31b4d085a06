import { loggable } from './config/logger.js';
import { listen, serve } from './serve.js';
import { cannotStart, openContextOrExit } from './startup.js';

const context = await openContextOrExit();
const { settings, logger } = context;

// Node's own report would print the error's message, which can quote a client's words.
process.on('uncaughtException', (error) => {
  logger.error('Stopped by a fault', loggable(error));
  process.exit(1);
});

const server = await listen(settings).catch((error) => cannotStart('HOST and PORT', error));

// Heard every time, because under npm one Ctrl-C arrives twice.
const askedToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
const { stop } = await serve(server, context);
logger.info('Listening', { port: server.address().port });

await askedToStop;
const stopped = stop();
logger.info('Draining');
await stopped;
