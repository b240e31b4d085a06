import { groupBy, indexById } from '../../../domain/lists.js';
import { COLLECTIONS } from '../../../domain/records/collections.js';
import { invalid } from '../../../domain/refusal.js';
import { allRows, firstRow } from '../../config/database.js';
import { PAGE_SIZE } from '../records/recordReads.js';
import { readMany } from './firmReads.js';

// A cursor that is the last id seen skips every row that commits after a later id has. This one
// is PostgreSQL's snapshot of which transactions had committed, and a batch is what became visible
// between two snapshots. A slow transaction is then neither skipped nor waited for.
//
// Between batches a cursor is "from". Within one it is "from to lastId".

const FOLLOWED = ['clients', 'workflowSteps', ...Object.keys(COLLECTIONS)];
const BEFORE_EVERYTHING = '1:1:';
const DATA_EXCEPTION = /^22/;

const writeCursor = (...parts) => Buffer.from(parts.join(' ')).toString('base64url');

const unknownCursor = () =>
  invalid({ cursor: 'This cursor is not from this database. Ask again without one.' });

const readCursor = async ({ db }, cursor = writeCursor(BEFORE_EVERYTHING)) => {
  const [from, to, lastId = 0] = Buffer.from(cursor, 'base64url').toString().split(' ');
  const batch = await firstRow(
    db,
    `SELECT $1::pg_snapshot AS from, coalesce($2::pg_snapshot, present) AS to, $3::bigint AS "lastId"
     FROM pg_current_snapshot() present WHERE pg_snapshot_xmax($1) <= pg_snapshot_xmax(present)`,
    [from, to, lastId],
  ).catch((error) => {
    throw DATA_EXCEPTION.test(error.code) ? unknownCursor() : error;
  });
  if (!batch) throw unknownCursor();
  return batch;
};

/** Each event with its record as it is now. Events on what the desktop may not read are left out. */
const withRecords = async (context, actor, events) => {
  const records = new Map();
  for (const [collection, group] of groupBy(events, (event) => event.collection)) {
    const ids = group.map((event) => event.recordId);
    records.set(collection, indexById(await readMany(context, actor, collection, ids)));
  }
  return events.flatMap(({ recordId, ...event }) => {
    const record = records.get(event.collection).get(recordId);
    return record ? [{ ...event, record }] : [];
  });
};

/** What anyone but the desktop system changed since the cursor, in the order it was done. */
export const readChanges = async (context, actor, cursor) => {
  const { from, to, lastId } = await readCursor(context, cursor);
  const events = await allRows(
    context.db,
    `SELECT id, at, source, actor_name AS "actorName", action, collection,
       record_id AS "recordId", before, after
     FROM audit_events
     WHERE firm_id = $1 AND source <> 'desktop' AND collection = ANY($2) AND id > $5
       AND transaction_id >= pg_snapshot_xmin($3)
       AND NOT pg_visible_in_snapshot(transaction_id, $3)
       AND pg_visible_in_snapshot(transaction_id, $4)
     ORDER BY id LIMIT ${PAGE_SIZE}`,
    [actor.firmId, FOLLOWED, from, to, lastId],
  );
  const more = events.length === PAGE_SIZE;
  return {
    items: await withRecords(context, actor, events),
    cursor: more ? writeCursor(from, to, events.at(-1).id) : writeCursor(to),
    more,
  };
};
