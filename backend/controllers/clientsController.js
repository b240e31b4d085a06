import { z } from 'zod';
import { id, parse } from '../../domain/validation.js';
import { listClients, readClient } from '../services/records/recordReads.js';
import { readMinuteBook, readStructure } from '../services/records/snapshotReads.js';
import { sendJsonText } from './replies.js';

const pageSchema = z.object({ after: id.optional() });

// res.send adds an ETag, and answers 304 when it matches.

export const list = async ({ context, credentials, query }, res) => {
  const { body } = await listClients(context, credentials, [parse(pageSchema, query).after]);
  res.type('json').send(body);
};

export const get = async ({ context, credentials, params }, res) =>
  sendJsonText(res, (await readClient(context, credentials, [params.id])).body);

export const minuteBook = async ({ context, credentials, params }, res) =>
  res.type('json').send((await readMinuteBook(context, credentials, [params.id])).body);

export const structure = async (req, res) => {
  // A proxy that compresses the reply marks its tag as weak.
  const knownTag = req.get('If-None-Match')?.replace(/^W\//, '');
  const { body, etag } = await readStructure(req.context, req.credentials, [
    req.params.id,
    knownTag,
  ]);
  res.set('ETag', etag);
  if (etag === knownTag) res.status(304).end();
  else sendJsonText(res, body);
};
