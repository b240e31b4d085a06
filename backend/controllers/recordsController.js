import { z } from 'zod';
import { todayIn } from '../../domain/dates.js';
import { COLLECTIONS } from '../../domain/records/collections.js';
import { filingStatus } from '../../domain/records/filings.js';
import { count, countInText, flag, id, parse } from '../../domain/validation.js';
import { RECORD_READS } from '../services/records/recordReads.js';
import { createRecord, deleteRecord, updateRecord } from '../services/records/recordService.js';
import { sendJsonText, write } from './replies.js';

const updateSchema = z.object({ baseVersion: count, restore: flag.optional() });
const deleteSchema = z.object({ baseVersion: countInText });

// Fields that depend on the day, and so are added on the way out.
const COMPUTED = {
  filings: (filing, timeZone) => ({ ...filing, status: filingStatus(filing, todayIn(timeZone)) }),
};

/** The five handlers of a collection. */
export const recordsController = (collection) => {
  const { parent } = COLLECTIONS[collection];
  const listSchema = z.object({ [parent]: id, after: id.optional() });
  const reads = RECORD_READS[collection];
  const computed = COMPUTED[collection];
  const present = computed ?? ((record) => record);

  return {
    list: async ({ context, credentials, query }, res) => {
      const { [parent]: parentId, after } = parse(listSchema, query);
      const { body, timeZone } = await reads.list(context, credentials, [parentId, after]);
      if (!computed) return sendJsonText(res, body);
      const { items, next } = JSON.parse(body);
      return res.json({ items: items.map((item) => computed(item, timeZone)), next });
    },

    get: async ({ context, credentials, params }, res) => {
      const { body, timeZone } = await reads.one(context, credentials, [params.id]);
      res.json(present(JSON.parse(body), timeZone));
    },

    create: write(
      async (tx, { actor, body }) =>
        present(await createRecord(tx, actor, collection, body), actor.timeZone),
      201,
    ),

    update: write(async (tx, { actor, params, body }) => {
      const target = { id: params.id, ...parse(updateSchema, body) };
      return present(await updateRecord(tx, actor, collection, target, body), actor.timeZone);
    }),

    remove: write((tx, { actor, params, query }) =>
      deleteRecord(tx, actor, collection, { id: params.id, ...parse(deleteSchema, query) }),
    ),
  };
};
