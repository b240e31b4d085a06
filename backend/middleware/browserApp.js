import compression from 'compression';
import express from 'express';

/** Serves the browser build. Every address that is not a file is one of the app's own screens. */
export const browserApp = ({ appDir }) =>
  express
    .Router()
    .use(compression())
    .use('/_expo', express.static(`${appDir}/_expo`, { immutable: true, maxAge: '1y' }))
    .use(express.static(appDir))
    .get(/^[^.]*$/, (_req, res) => res.sendFile('index.html', { root: appDir }));
