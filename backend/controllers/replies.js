import { z } from 'zod';
import { parse, requiredText } from '../../domain/validation.js';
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

export const sendStoredFile = (req, res, { fileKey, fileName, mimeType }) =>
  res
    .attachment(fileName)
    .type(mimeType)
    .sendFile(req.context.files.pathOf(fileKey), { dotfiles: 'allow', cacheControl: false });
