import { DateTime } from 'luxon';
import { z } from 'zod';
import { calendarDate, countInText, id, oneOf, parse } from '../../../domain/validation.js';
import { allRows } from '../../config/database.js';
import { requireMember } from '../accounts/memberService.js';
import { audit } from '../auditService.js';
import { AUDITED_ACTIONS, AUDITED_COLLECTIONS, describeEvents } from './auditWording.js';
import { readFirmClient } from './clientReads.js';
import { ROWS_PER_PAGE } from './lists.js';

const ROWS_PER_BATCH = 1000;

const filterSchema = z
  .object({
    startOn: calendarDate,
    endOn: calendarDate,
    collection: oneOf(Object.keys(AUDITED_COLLECTIONS)),
    action: oneOf(Object.keys(AUDITED_ACTIONS)),
    userId: id,
    clientId: id,
  })
  .partial()
  .refine(({ startOn, endOn }) => !(endOn < startOn), {
    path: ['endOn'],
    message: 'The last day cannot be before the first',
  });

const cursorSchema = z.object({ olderThan: countInText, newerThan: countInText }).partial();

/** The filters of a query, with the member and the client that they name. */
export const readFilters = async (context, actor, query) => {
  const given = Object.entries(query).filter(([, value]) => value);
  const filters = parse(filterSchema, Object.fromEntries(given));
  return {
    filters,
    member: filters.userId && (await requireMember(context, actor, filters.userId)),
    client: filters.clientId && (await readFirmClient(context, actor, filters.clientId)),
  };
};

/** The events nearest to the cursor come first. Days are the firm's own. */
const selectEvents = ({ db }, actor, filters, { olderThan, newerThan }, limit) => {
  const [beyond, order] = newerThan ? ['>', 'ASC'] : ['<', 'DESC'];
  const day = (date) => DateTime.fromISO(date, { zone: actor.timeZone });
  return allRows(
    db,
    `SELECT a.id, a.at, a.actor_name AS "actorName", a.source, a.action, a.collection,
       a.record_id AS "recordId", a.before, a.after,
       (SELECT email FROM users WHERE id = a.user_id) AS "actorEmail",
       (SELECT name FROM clients WHERE id = a.client_id) AS "clientName"
     FROM audit_events a
     WHERE a.firm_id = $1
       AND ($2::timestamptz IS NULL OR a.at >= $2) AND ($3::timestamptz IS NULL OR a.at <= $3)
       AND ($4::text IS NULL OR a.collection = $4) AND ($5::text IS NULL OR a.action = $5)
       AND ($6::uuid IS NULL OR a.user_id = $6) AND ($7::uuid IS NULL OR a.client_id = $7)
       AND ($8::bigint IS NULL
         OR (a.at, a.id) ${beyond} ((SELECT at FROM audit_events WHERE firm_id = $1 AND id = $8), $8))
     ORDER BY a.at ${order}, a.id ${order} LIMIT ${limit}`,
    [
      actor.firmId,
      filters.startOn && day(filters.startOn).toJSDate(),
      filters.endOn && day(filters.endOn).endOf('day').toJSDate(),
      filters.collection,
      filters.action,
      filters.userId,
      filters.clientId,
      newerThan ?? olderThan,
    ],
  );
};

/** A page of the trail, newest first. Pages follow cursors, so the last is as quick as the first. */
export const listEvents = async (context, actor, filters, query) => {
  const cursor = parse(cursorSchema, query);
  const rows = await selectEvents(context, actor, filters, cursor, ROWS_PER_PAGE + 1);
  const events = rows.slice(0, ROWS_PER_PAGE);
  if (events.length === 0) return { items: [] };

  const hasMore = rows.length > events.length;
  const [hasNewer, hasOlder] = cursor.newerThan ? [hasMore, true] : [cursor.olderThan, hasMore];
  if (cursor.newerThan) events.reverse();
  return {
    items: await describeEvents(context, events),
    previous: hasNewer && { newerThan: events[0].id, olderThan: null },
    next: hasOlder && { olderThan: events.at(-1).id, newerThan: null },
  };
};

/** Every matching event, newest first. No connection is held while the reader catches up. */
export async function* streamEvents(context, actor, filters) {
  let olderThan;
  do {
    const batch = await selectEvents(context, actor, filters, { olderThan }, ROWS_PER_BATCH);
    yield* await describeEvents(context, batch);
    olderThan = batch[ROWS_PER_BATCH - 1]?.id;
  } while (olderThan);
}

export const auditExport = (context, actor, { clientId, ...after }) =>
  audit(context, actor, {
    action: 'export',
    collection: 'auditEvents',
    recordId: actor.firmId,
    clientId,
    after,
  });
