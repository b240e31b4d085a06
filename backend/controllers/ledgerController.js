import { z } from 'zod';
import { todayIn } from '../../domain/dates.js';
import { shareholdingsOn } from '../../domain/shares/capTable.js';
import { calendarDate, count, id, parse } from '../../domain/validation.js';
import * as ledgerService from '../services/records/ledgerService.js';
import { readMinuteBook } from '../services/records/snapshotReads.js';
import { write } from './replies.js';

const guardSchema = z.object({ baseVersion: count.optional() });
const holdingsSchema = z.object({ entityId: id, asOf: calendarDate.optional() });

export const recordEntry = write(
  (tx, { actor, body }) =>
    ledgerService.recordEntry(tx, actor, body, parse(guardSchema, body).baseVersion),
  201,
);

export const voidEntry = write((tx, { actor, params, body }) =>
  ledgerService.voidEntry(tx, actor, { id: params.id, ...parse(guardSchema, body) }, body),
);

export const shareholdings = async ({ context, credentials, query }, res) => {
  const { entityId, asOf } = parse(holdingsSchema, query);
  const { body, timeZone } = await readMinuteBook(context, credentials, [entityId]);
  res.json({ items: shareholdingsOn(JSON.parse(body), asOf ?? todayIn(timeZone)), next: null });
};
