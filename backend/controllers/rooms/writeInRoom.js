import { z } from 'zod';
import { count, parse } from '../../../domain/validation.js';
import { lockRoom } from '../../services/rooms/roomAccess.js';
import { write } from '../replies.js';

const versionSchema = z.object({ baseVersion: count.optional() });

export const targetOf = (id, body) => ({ id, ...parse(versionSchema, body) });

/** A `write` whose `work(tx, seat, req)` holds the room, so that its writes take turns. */
export const writeInRoom = (work, status) =>
  write(async (tx, req) => work(tx, await lockRoom(tx, req.seat), req), status);
