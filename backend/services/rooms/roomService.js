import { randomUUID } from 'node:crypto';
import { invalid, Refusal } from '../../../domain/refusal.js';
import { newRoomSchema, roomChangesSchema } from '../../../domain/rooms/schemas.js';
import { parse } from '../../../domain/validation.js';
import { allRows, firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { requireClient } from '../records/accessService.js';
import { requireVersion } from '../records/recordRows.js';
import { auditInRoom, findSeat } from './roomAccess.js';

const seatOwners = ({ db }, roomIds) =>
  db.query(
    `INSERT INTO room_members (id, room_id, user_id, email, name, role, joined_at)
     SELECT gen_random_uuid(), r.id, u.id, u.email, u.display_name, 'editor', now()
     FROM rooms r JOIN users u ON u.id = r.owner_id WHERE r.id = ANY ($1)
     ON CONFLICT (user_id, room_id) DO UPDATE
     SET role = 'editor', party = NULL, removed_at = NULL, version = room_members.version + 1`,
    [roomIds],
  );

export const createRoom = async (tx, actor, input) => {
  const { id = randomUUID(), clientId, ...fields } = parse(newRoomSchema, input);
  await requireClient(tx, actor, clientId, 'edit');
  const { rowCount } = await tx.db.query(
    `INSERT INTO rooms (id, firm_id, client_id, owner_id, name, expires_on)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [id, actor.firmId, clientId, actor.userId, fields.name, fields.expiresOn],
  );
  if (rowCount === 0) throw new Refusal('id_taken', 'A room already has this id');
  await tx.db.query('INSERT INTO room_logs (room_id) VALUES ($1)', [id]);
  await seatOwners(tx, [id]);

  const seat = await findSeat(tx, actor, id);
  await auditInRoom(tx, seat, {
    action: 'create',
    collection: 'rooms',
    recordId: id,
    after: fields,
  });
  return seat.room;
};

/** Renames, closes or reopens the owner's room, or moves its expiry. */
export const updateRoom = async (tx, seat, { baseVersion }, input) => {
  const { actor, room } = seat;
  const changes = parse(roomChangesSchema, input);
  requireVersion(room, baseVersion);
  const { name, expiresOn, status } = { ...room, ...changes };
  await tx.db.query(
    'UPDATE rooms SET name = $2, expires_on = $3, status = $4, version = version + 1 WHERE id = $1',
    [room.id, name, expiresOn, status],
  );
  await auditInRoom(tx, seat, {
    action: 'update',
    collection: 'rooms',
    recordId: room.id,
    before: Object.fromEntries(Object.keys(changes).map((field) => [field, room[field]])),
    after: changes,
  });
  return (await findSeat(tx, actor, room.id)).room;
};

/** The rooms that a member of the actor's firm owns, as `{id, name, clientId, clientName}`. */
export const roomsOwnedBy = ({ db }, actor, userId) =>
  allRows(
    db,
    `SELECT r.id, r.name, r.client_id AS "clientId", c.name AS "clientName"
     FROM rooms r JOIN clients c ON c.id = r.client_id
     WHERE r.firm_id = $1 AND r.owner_id = $2 ORDER BY r.name`,
    [actor.firmId, userId],
  );

/** Passes all of a leaver's rooms to a colleague, takes the leaver out of them, and counts them. */
export const passRooms = async (tx, actor, { fromUserId, toUserId }) => {
  const colleague = await firstRow(
    tx.db,
    `SELECT FROM users
     WHERE id = $1 AND id <> $2 AND firm_id = $3 AND role = 'attorney' AND disabled_at IS NULL`,
    [toUserId, fromUserId, actor.firmId],
  );
  if (!colleague) throw invalid({ toUserId: 'Choose another attorney of the firm' });

  const rooms = await allRows(
    tx.db,
    `UPDATE rooms SET owner_id = $3, version = version + 1 WHERE firm_id = $1 AND owner_id = $2
     RETURNING id AS "recordId", client_id AS "clientId"`,
    [actor.firmId, fromUserId, toUserId],
  );
  const roomIds = rooms.map(({ recordId }) => recordId);
  await seatOwners(tx, roomIds);
  await tx.db.query(
    'UPDATE room_members SET removed_at = now() WHERE user_id = $1 AND room_id = ANY ($2)',
    [fromUserId, roomIds],
  );
  const change = { before: { ownerId: fromUserId }, after: { ownerId: toUserId } };
  await audit(
    tx,
    actor,
    rooms.map((room) => ({ ...room, ...change, action: 'update', collection: 'rooms' })),
  );
  return rooms.length;
};
