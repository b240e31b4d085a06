import { isInFirm } from '../../../../domain/rooms/access.js';
import { allRows, firstRow } from '../../../config/database.js';

const EVENTS_PER_PAGE = 100;
const EXPORT_BATCH = 500;

// Each filter has an index that ends in `sequence`, so a page costs the same in a log of any length.
const COLUMNS = { id: 'id', userId: 'user_id', documentId: 'document_id', party: 'party' };

const selectEvents = ({ db }, { room }, filters, { range = 'true', order = 'DESC', limit }) => {
  const tests = filters.flatMap(Object.entries).filter(([, value]) => value !== undefined);
  return allRows(
    db,
    `SELECT sequence, id, room_id AS "roomId", document_id AS "documentId", user_id AS "userId",
       action, at, received_at AS "receivedAt", name, email, party, title,
       ${isInFirm(room) ? 'file_version' : 'party_version'} AS "fileVersion",
       hash = room_event_hash((SELECT hash FROM room_events
         WHERE room_id = e.room_id AND sequence = e.sequence - 1), e) AS intact
     FROM room_events e
     WHERE room_id = $1 AND ${range}
       ${tests.map(([name], index) => `AND ${COLUMNS[name]} = $${index + 2}`).join(' ')}
     ORDER BY sequence ${order} LIMIT ${limit}`,
    [room.id, ...tests.map(([, value]) => value)],
  );
};

/** The filter for what a seat may read of the log: all of it for the firm, or else their own. */
export const ownActivity = ({ actor, room }) =>
  isInFirm(room) ? {} : { userId: actor.userId, party: room.party };

/** A page of the log, newest first. Its cursor is an event's id, since a position would show gaps. */
export const pageOfEvents = async (context, seat, { after, ...filter }) => {
  const filters = [ownActivity(seat), filter];
  const [last] = after
    ? await selectEvents(context, seat, [...filters, { id: after }], { limit: 1 })
    : [];
  if (after && !last) return { items: [], next: null };

  const rows = await selectEvents(context, seat, filters, {
    range: last && `sequence < ${last.sequence}`,
    limit: EVENTS_PER_PAGE + 1,
  });
  const items = rows.slice(0, EVENTS_PER_PAGE).map(({ sequence, ...event }) => event);
  return { items, next: rows.length > items.length ? items.at(-1).id : null };
};

/** Every event that passes the filters, oldest first, read a batch at a time. */
export async function* allEvents(context, seat, filters) {
  let batch = [];
  do {
    const range = `sequence > ${batch.at(-1)?.sequence ?? 0}`;
    batch = await selectEvents(context, seat, filters, {
      range,
      order: 'ASC',
      limit: EXPORT_BATCH,
    });
    yield* batch;
  } while (batch.length === EXPORT_BATCH);
}

/** Who has read what, from the running totals. People who were removed stay if they did anything. */
export const readCounts = ({ db }, seat) =>
  firstRow(
    db,
    `WITH counts AS (
       SELECT user_id AS "userId", document_id AS "documentId", views, edits, downloads
       FROM room_counts JOIN room_documents USING (room_id, document_id)
       WHERE room_id = $1 AND ($2::uuid IS NULL OR user_id = $2) AND is_open_to(audience, $3)
     ), former AS (
       SELECT id, user_id AS "userId", name, party FROM room_members
       WHERE room_id = $1 AND removed_at IS NOT NULL AND user_id IN (SELECT "userId" FROM counts)
     )
     SELECT (SELECT coalesce(json_agg(counts ORDER BY "userId", "documentId"), '[]') FROM counts) AS counts,
       (SELECT coalesce(json_agg(former ORDER BY party, name), '[]') FROM former) AS "formerMembers"`,
    [seat.room.id, ownActivity(seat).userId, seat.room.party],
  );
