import { loadSettings } from './config/settings.js';
import { openContext } from './context.js';
import { listen, serve } from './serve.js';

const settings = loadSettings();
const context = await openContext(settings);
const server = await listen(settings);
const { stop } = await serve(server, context);
context.logger.info('Listening', { port: server.address().port });

await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
context.logger.info('Draining');
await stop();
