import cors from 'cors';
import express from 'express';
import { browserApp } from './middleware/browserApp.js';
import { errorHandler, unknownRoute } from './middleware/errorHandler.js';
import { jsonBody } from './middleware/jsonBody.js';
import { PORTAL_VIEWS, portalErrorPage, portalPages } from './middleware/portalPages.js';
import { signInLimiter } from './middleware/rateLimiter.js';
import { noStore, securityHeaders } from './middleware/securityHeaders.js';
import auth from './routes/auth.js';
import bookExports from './routes/bookExports.js';
import comparisons from './routes/comparisons.js';
import desktop from './routes/desktop.js';
import documents from './routes/documents.js';
import health from './routes/health.js';
import imports from './routes/import.js';
import portal from './routes/portal.js';
import records from './routes/records.js';
import rooms from './routes/rooms.js';
import search from './routes/search.js';
import tasks from './routes/tasks.js';

/** `context` holds settings, database, mail, files and workers. Handlers read it as `req.context`. */
export const createApp = (context, extraRouters) => {
  const { settings } = context;
  const app = express();
  app.request.context = context;
  app.disable('x-powered-by');
  app.set('trust proxy', settings.trustedProxies);
  app.set('view engine', 'ejs').set('views', PORTAL_VIEWS).enable('view cache');

  app.use(securityHeaders(settings));
  const { origin } = new URL(settings.appUrl);
  if (origin !== new URL(settings.publicUrl).origin) {
    app.use(cors({ origin, exposedHeaders: ['ETag'], maxAge: 600 }));
  }
  app.use('/app', browserApp(settings));
  app.get('/', (_req, res) => res.redirect(settings.appUrl));

  app.use(noStore, jsonBody);
  app.use('/admin', portalPages);
  app.use(['/auth', '/admin/sign-in'], signInLimiter(context));
  // Documents come first, because they decide whether an id is a room's or a minute book's.
  app.use(documents, records, comparisons, search, bookExports, tasks, rooms, auth);
  app.use(desktop, portal, imports);
  app.use(health, ...extraRouters);

  app.use('/admin', unknownRoute, portalErrorPage);
  app.use(unknownRoute, errorHandler);
  return app;
};
