import { digestOfDocuments, listDocuments } from '../../services/rooms/documents/documentReads.js';
import { listMembers } from '../../services/rooms/participantService.js';
import { listParties } from '../../services/rooms/partyService.js';
import { listRooms } from '../../services/rooms/roomAccess.js';
import { createRoom, updateRoom } from '../../services/rooms/roomService.js';
import { knownTag, sendSnapshot, tagOf, write } from '../replies.js';
import { targetOf, writeInRoom } from './writeInRoom.js';

export const list = async ({ context, actor }, res) => {
  const items = await listRooms(context, actor);
  sendSnapshot(res, { body: JSON.stringify({ items, next: null }) });
};

export const get = ({ seat }, res) => res.json(seat.room);

/** All that a device keeps of a room. Every sync asks, so the documents are listed only on a change. */
export const contents = async (req, res) => {
  const { context, seat } = req;
  const outline = {
    room: seat.room,
    members: await listMembers(context, seat),
    parties: await listParties(context, seat),
  };
  const etag = tagOf(JSON.stringify([outline, await digestOfDocuments(context, seat)]));
  const documents = etag === knownTag(req) ? undefined : await listDocuments(context, seat);
  sendSnapshot(res, { etag, body: JSON.stringify({ ...outline, documents }) });
};

export const create = write((tx, { actor, body }) => createRoom(tx, actor, body), 201);

export const update = writeInRoom((tx, seat, { params, body }) =>
  updateRoom(tx, seat, targetOf(params.id, body), body),
);
