import { listDocuments } from '../../services/rooms/documents/documentReads.js';
import { listMembers } from '../../services/rooms/participantService.js';
import { listParties } from '../../services/rooms/partyService.js';
import { listRooms } from '../../services/rooms/roomAccess.js';
import { createRoom, updateRoom } from '../../services/rooms/roomService.js';
import { write } from '../replies.js';
import { targetOf, writeInRoom } from './writeInRoom.js';

export const list = async ({ context, actor }, res) =>
  res.json({ items: await listRooms(context, actor), next: null });

export const get = ({ seat }, res) => res.json(seat.room);

/** All that a device keeps of a room. */
export const contents = async ({ context, seat }, res) =>
  res.json({
    room: seat.room,
    documents: await listDocuments(context, seat),
    members: await listMembers(context, seat),
    parties: await listParties(context, seat),
  });

export const create = write((tx, { actor, body }) => createRoom(tx, actor, body), 201);

export const update = writeInRoom((tx, seat, { params, body }) =>
  updateRoom(tx, seat, targetOf(params.id, body), body),
);
