import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../../domain/refusal.js';
import { isInFirm } from '../../../../domain/rooms/access.js';
import { postedViewSchema } from '../../../../domain/rooms/schemas.js';
import { parse } from '../../../../domain/validation.js';
import { firstRow } from '../../../config/database.js';
import { fileVersionOf } from '../../documents/documentService.js';
import { findDocument } from '../documents/documentReads.js';
import { auditInRoom } from '../roomAccess.js';

const APPEND = `
  WITH added AS (
    INSERT INTO room_events
    SELECT room_id, sequence, id, action, user_id, name, email, party, document_id, title,
      file_version, party_version, at, received_at, room_chain($3, e) OVER (ORDER BY sequence)
    FROM json_populate_recordset(NULL::room_events, $2) e
    RETURNING *
  ), counted AS (
    INSERT INTO room_counts AS total
    SELECT room_id, user_id, document_id, count(*) FILTER (WHERE action = 'view'),
      count(*) FILTER (WHERE action = 'edit'), count(*) FILTER (WHERE action = 'download')
    FROM added GROUP BY room_id, user_id, document_id
    ON CONFLICT (room_id, user_id, document_id) DO UPDATE SET views = total.views + excluded.views,
      edits = total.edits + excluded.edits, downloads = total.downloads + excluded.downloads
  )
  UPDATE room_logs SET (length, head) = (SELECT sequence, hash FROM added ORDER BY sequence DESC LIMIT 1)
  WHERE room_id = $1`;

const lockLog = ({ db }, { room }) =>
  firstRow(db, 'SELECT length, head FROM room_logs WHERE room_id = $1 FOR UPDATE', [room.id]);

/** Appends the seat's events to the chain. Each is `{action, document, version, id?, at?, receivedAt?}`. */
export const logEvents = async (tx, seat, events) => {
  if (events.length === 0) return;
  const { actor, room, member } = seat;
  const { length, head } = await lockLog(tx, seat);
  const rows = events.map(({ document, version, receivedAt = new Date(), ...event }, index) => ({
    room_id: room.id,
    sequence: length + index + 1,
    id: event.id ?? randomUUID(),
    action: event.action,
    user_id: actor.userId,
    name: member.name,
    email: actor.email,
    party: room.party,
    document_id: document.id,
    title: document.title,
    file_version: version.storedVersion,
    party_version: version.fileVersion,
    at: event.at ?? receivedAt,
    received_at: receivedAt,
  }));
  await tx.db.query(APPEND, [room.id, JSON.stringify(rows), head]);
  await auditInRoom(
    tx,
    seat,
    rows.map((row) => ({
      action: row.action,
      collection: 'roomDocuments',
      recordId: row.document_id,
      after: { roomId: room.id, title: row.title, fileVersion: row.file_version },
    })),
  );
};

// Only the firm reads offline. An outsider who named an early time could learn a title they never saw.
const asTitledAt = async ({ db }, { room }, document, at) => {
  if (!isInFirm(room)) return document;
  const earlier = await firstRow(
    db,
    `SELECT before ->> 'title' AS title FROM audit_events
     WHERE client_id = $1 AND at > $2 AND record_id = $3 AND before ? 'title'
     ORDER BY at, id LIMIT 1`,
    [room.clientId, at, document.id],
  );
  return { ...document, ...earlier };
};

/** Records a view that a device made from its cache, once, with the time at which it was made. */
export const reportView = async (tx, seat, input) => {
  const { id = randomUUID(), documentId, fileVersion, ...view } = parse(postedViewSchema, input);
  const at = new Date(view.at);
  const current = await findDocument(tx, seat, documentId, { withRemoved: true });
  const document = await asTitledAt(tx, seat, current, at);
  const version = fileVersionOf(document, fileVersion);
  const find = () =>
    firstRow(
      tx.db,
      `SELECT id, room_id AS "roomId", document_id AS "documentId", user_id AS "userId", action, at,
         received_at AS "receivedAt" FROM room_events WHERE id = $1`,
      [id],
    );

  await lockLog(tx, seat);
  if (!(await find())) {
    await logEvents(tx, seat, [{ id, action: 'view', document, version, at }]);
  }
  const event = await find();
  if (event.userId !== seat.actor.userId || event.documentId !== documentId) {
    throw new Refusal('id_taken', 'An event already has this id');
  }
  return event;
};
