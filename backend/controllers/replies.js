import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { parse, requiredText } from '../../domain/validation.js';
import { sha256 } from '../services/accounts/tokens.js';
import { writeOnce } from '../services/idempotencyService.js';

const keySchema = z.object({ 'idempotency-key': requiredText().optional() });

/** A controller whose `work(tx, req)` runs in one transaction, once for each Idempotency-Key. */
export const write =
  (work, status = 200) =>
  async (req, res) => {
    const key = parse(keySchema, req.headers)['idempotency-key'];
    const request = [req.method, req.originalUrl, req.body, req.upload?.sha256];
    const reply = await writeOnce(req.context, req.actor, { key, request }, (tx) => work(tx, req));
    res.status(status).json(reply);
  };

/** Sends JSON that PostgreSQL has already written. */
export const sendJsonText = (res, body) =>
  res.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);

export const tagOf = (text) => `"${sha256(text).toString('base64url')}"`;

// A proxy that compresses the reply marks its tag as weak.
export const knownTag = (req) => req.get('If-None-Match')?.replace(/^W\//, '');

/** Express's own check would never answer 304 to fetch(), which sends "no-cache" along with a tag. */
export const sendSnapshot = (res, { body, etag = tagOf(body) }) => {
  res.set('ETag', etag);
  if (etag === knownTag(res.req)) res.status(304).end();
  else sendJsonText(res, body);
};

export const sendStoredFile = (req, res, { fileKey, fileName, mimeType }) =>
  res
    .attachment(fileName)
    .type(mimeType)
    .sendFile(req.context.files.pathOf(fileKey), { dotfiles: 'allow', cacheControl: false });

// Someone who gives up on a download is no fault of the server's.
export const sendStream = (res, fileName, ...stages) =>
  pipeline(...stages, res.attachment(fileName)).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
