import { z } from 'zod';
import { id, parse } from '../../domain/validation.js';
import { listClients, readClient } from '../services/records/recordReads.js';
import { readMinuteBook, readStructure } from '../services/records/snapshotReads.js';
import { knownTag, sendJsonText, sendSnapshot } from './replies.js';

const pageSchema = z.object({ after: id.optional() });

export const list = async ({ context, credentials, query }, res) =>
  sendSnapshot(res, await listClients(context, credentials, [parse(pageSchema, query).after]));

export const get = async ({ context, credentials, params }, res) =>
  sendJsonText(res, (await readClient(context, credentials, [params.id])).body);

export const minuteBook = async ({ context, credentials, params }, res) =>
  sendSnapshot(res, await readMinuteBook(context, credentials, [params.id]));

export const structure = async (req, res) => {
  const { context, credentials, params } = req;
  sendSnapshot(res, await readStructure(context, credentials, [params.id, knownTag(req)]));
};
