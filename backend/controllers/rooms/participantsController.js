import {
  changeRole,
  invite,
  listMembers,
  removeMember,
} from '../../services/rooms/participantService.js';
import { targetOf, writeInRoom } from './writeInRoom.js';

export const list = async ({ context, seat }, res) =>
  res.json({ items: await listMembers(context, seat), next: null });

export const create = writeInRoom((tx, seat, { body }) => invite(tx, seat, body), 201);

export const update = writeInRoom((tx, seat, { params, body }) =>
  changeRole(tx, seat, targetOf(params.memberId, body), body),
);

export const remove = writeInRoom((tx, seat, { params }) =>
  removeMember(tx, seat, params.memberId),
);
