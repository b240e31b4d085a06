import { existsSync } from 'node:fs';
import compression from 'compression';
import express from 'express';
import { Refusal } from '../../domain/refusal.js';

const sendApp = (root) => (_req, res) => {
  if (!existsSync(`${root}/index.html`)) {
    throw new Refusal('unavailable', 'The browser app is not built. Run “npm run build”.');
  }
  res.sendFile('index.html', { root });
};

/** Serves the browser build. Every address that is not a file is one of the app's own screens. */
export const browserApp = ({ appDir }) =>
  express
    .Router()
    .use(compression())
    .use('/_expo', express.static(`${appDir}/_expo`, { immutable: true, maxAge: '1y' }))
    .use(express.static(appDir))
    .get(/^[^.]*$/, sendApp(appDir));
