import { z } from 'zod';
import { checkEditor, checkOwner } from '../../domain/rooms/access.js';
import { id, parse } from '../../domain/validation.js';
import { inTransaction } from '../config/database.js';
import { requireClient } from '../services/records/accessService.js';
import { findDocument, roomIdOf } from '../services/rooms/documents/documentReads.js';
import { join } from '../services/rooms/participantService.js';
import { findPastSeat, findSeat } from '../services/rooms/roomAccess.js';
import { requireSession } from './session.js';

// These stand on the route, before `write()`, so that a replayed write is checked again.

const guard = (check) => async (req, _res, next) => {
  await check(req);
  next();
};

const takeSeat = async (req, roomId) => {
  req.seat = await findSeat(req.context, req.actor, roomId);
  if (!req.seat.member.hasJoined) await inTransaction(req.context, (tx) => join(tx, req.seat));
};

/** Each sets `req.seat` for the room that `:id` names. */
export const requireSeat = [requireSession, guard((req) => takeSeat(req, req.params.id))];
export const requireEditor = [requireSeat, guard(({ seat }) => checkEditor(seat.room))];
export const requireOwner = [requireSeat, guard(({ seat }) => checkOwner(seat.room))];
export const requirePastSeat = [
  requireSession,
  guard(async (req) => {
    req.seat = await findPastSeat(req.context, req.actor, req.params.id);
  }),
];

const newRoomsClient = z.object({ clientId: id });

/** Edit access to the room's client, or to the client that a new room names. */
export const requireClientEdit = guard(({ context, actor, seat, body }) =>
  requireClient(context, actor, (seat?.room ?? parse(newRoomsClient, body)).clientId, 'edit'),
);

/**
 * Where `:id` is a room's document, sets `req.seat` and `req.document`. A hidden document and one
 * that does not exist both stop here, so that no later check can tell them apart.
 */
export const findRoomOfDocument = guard(async (req) => {
  const roomId = await roomIdOf(req.context, req.actor, req.params.id);
  if (!roomId) return;
  await takeSeat(req, roomId);
  req.document = await findDocument(req.context, req.seat, req.params.id);
});

const uploadsRoom = z.object({ roomId: id.optional() });

/** Where an upload's form names a room, sets `req.seat`. */
export const findRoomOfUpload = guard(async (req) => {
  const { roomId } = parse(uploadsRoom, req.body);
  if (roomId) await takeSeat(req, roomId);
});

export const refuseViewers = guard(({ seat }) => seat && checkEditor(seat.room));
