import { z } from 'zod';
import { calendarDate, id, parse } from '../../domain/validation.js';
import {
  exportedFile,
  readExport,
  requestExport,
  withdrawExport,
} from '../services/bookPdf/exportService.js';
import { readMinuteBook } from '../services/records/snapshotReads.js';
import { write } from './replies.js';

const requestSchema = z.object({ entityId: id, asOf: calendarDate.optional() });

export const create = write(async (tx, { actor, user, credentials, body }) => {
  const { entityId, asOf } = parse(requestSchema, body);
  const book = JSON.parse((await readMinuteBook(tx, credentials, [entityId])).body);
  return requestExport(tx, actor, { book, asOf, firmName: user.firmName });
}, 201);

export const get = async ({ context, actor, params }, res) =>
  res.json(await readExport(context, actor, params.id));

export const file = async (req, res) => {
  const path = await exportedFile(req.context, req.actor, req.params.id);
  if (!path) return get(req, res.status(202));
  return res
    .attachment('Minute book.pdf')
    .sendFile(path, { dotfiles: 'allow', cacheControl: false });
};

export const remove = write((tx, { actor, params }) => withdrawExport(tx, actor, params.id));
