import { readDeadlines } from '../services/records/deadlineReads.js';
import { searchRecords } from '../services/search/recordSearch.js';
import { sendSnapshot } from './replies.js';

export const search = async ({ context, actor, query }, res) =>
  res.json(await searchRecords(context, actor, query));

export const deadlines = async ({ context, credentials }, res) =>
  sendSnapshot(res, await readDeadlines(context, credentials));
