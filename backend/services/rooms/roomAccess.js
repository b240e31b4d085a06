import { notFound } from '../../../domain/refusal.js';
import { isInFirm, maySee } from '../../../domain/rooms/access.js';
import { allRows } from '../../config/database.js';
import { audit } from '../auditService.js';

// A seat is one participant's place in a room: `{actor, room, member}`, with `room` as they see it.
// Every service of a room acts for a seat, so none can run without the check that makes one.

const selectSeats = async ({ db }, actor, condition, values = []) => {
  const rows = await allRows(
    db,
    `SELECT r.id, r.name, r.status, r.version, r.expires_on AS "expiresOn",
       r.created_at AS "createdAt", r.client_id AS "clientId",
       CASE WHEN m.party IS NULL THEN c.name END AS "clientName",
       r.firm_id AS "firmId", f.name AS "firmName", f.time_zone AS "timeZone",
       r.owner_id AS "ownerId", owner.display_name AS "ownerName",
       r.owner_id = m.user_id AS "isOwner", m.role, m.party,
       json_build_object('id', m.id, 'name', m.name, 'hasJoined', m.joined_at IS NOT NULL,
         'isRemoved', m.removed_at IS NOT NULL) AS member
     FROM room_members m
     JOIN rooms r ON r.id = m.room_id
     JOIN clients c ON c.id = r.client_id
     JOIN firms f ON f.id = r.firm_id
     JOIN users owner ON owner.id = r.owner_id
     WHERE m.user_id = $1 AND (m.party IS NOT NULL OR r.firm_id = $2) AND ${condition}
     ORDER BY r.created_at DESC, r.id`,
    [actor.userId, actor.firmId, ...values],
  );
  return rows.map(({ member, ...room }) => ({ actor, room, member }));
};

const isCurrent = ({ room, member }) => !member.isRemoved && maySee(room);

const seatWhere = (isAllowed) => async (context, actor, roomId) => {
  const [seat] = await selectSeats(context, actor, 'r.id = $3', [roomId]);
  if (!seat || !isAllowed(seat)) throw notFound();
  return seat;
};

export const findSeat = seatWhere(isCurrent);

/** For reporting a view, which may have been made from a device's cache before the door shut. */
export const findPastSeat = seatWhere(({ room, member }) => isInFirm(room) || !member.isRemoved);

export const listRooms = async (context, actor) =>
  (await selectSeats(context, actor, 'm.removed_at IS NULL'))
    .filter(isCurrent)
    .map(({ room }) => room);

/** Holds the room until the transaction ends, and gives the seat as it is once it is held. */
export const lockRoom = async (tx, { actor, room }) => {
  await tx.db.query('SELECT FROM rooms WHERE id = $1 FOR NO KEY UPDATE', [room.id]);
  return findSeat(tx, actor, room.id);
};

/** The audit trail is the room's firm's, whichever firm the actor is in. */
export const auditInRoom = (tx, { actor, room }, events) =>
  audit(
    tx,
    actor,
    [events].flat().map((event) => ({ ...event, firmId: room.firmId, clientId: room.clientId })),
  );
