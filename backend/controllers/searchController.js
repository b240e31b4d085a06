import { readDeadlines } from '../services/records/deadlineReads.js';
import { searchRecords } from '../services/search/recordSearch.js';

export const search = async ({ context, actor, query }, res) =>
  res.json(await searchRecords(context, actor, query));

export const deadlines = async ({ context, credentials }, res) =>
  res.type('json').send((await readDeadlines(context, credentials)).body);
