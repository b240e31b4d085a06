import { z } from 'zod';
import { id, oneOf, parse } from '../../../domain/validation.js';
import { AUDITED_COLLECTIONS } from '../../services/portal/auditWording.js';
import { listDeletedRecords, RESTORABLE } from '../../services/portal/deletedReads.js';
import { readNames } from '../../services/portal/recordNames.js';
import { restoreRecord } from '../../services/records/recordService.js';
import { submit } from './forms.js';

const recordSchema = z.object({ collection: oneOf(RESTORABLE), id });

export const list = async ({ context, actor, query }, res) =>
  res.render('deleted/list', {
    list: await listDeletedRecords(context, actor, query),
    kinds: AUDITED_COLLECTIONS,
  });

export const restore = submit(list, async (tx, { actor, body, originalUrl }) => {
  const record = parse(recordSchema, body);
  await restoreRecord(tx, actor, record.collection, record.id);
  const namingOf = await readNames(tx, [record]);
  return { to: originalUrl, notice: `Restored “${namingOf(record).name}”` };
});
