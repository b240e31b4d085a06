import { Refusal } from '../../../domain/refusal.js';
import { EVERYONE, spellParty } from '../../../domain/rooms/access.js';
import { MAX_PARTIES } from '../../../domain/rooms/schemas.js';
import { allRows } from '../../config/database.js';

/** The parties that this seat knows of: all of them for the firm, and otherwise its own. */
export const listParties = async ({ db }, { room }) => {
  const rows = await allRows(
    db,
    'SELECT name FROM room_parties WHERE room_id = $1 AND is_open_to(ARRAY[name], $2) ORDER BY name',
    [room.id, room.party],
  );
  return rows.map(({ name }) => name);
};

/** The room's own spelling of each name. A party can be named before anyone is invited to it. */
export const enrolParties = async (tx, seat, names) => {
  const known = await listParties(tx, seat);
  const spelled = new Set();
  for (const name of names) spelled.add(spellParty([...known, ...spelled], name));
  if (new Set([...known, ...spelled]).size > MAX_PARTIES) {
    throw new Refusal('room_full', `A room can have at most ${MAX_PARTIES} parties`);
  }
  await tx.db.query(
    'INSERT INTO room_parties SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
    [seat.room.id, [...spelled]],
  );
  return [...spelled];
};

/** An audience as its column holds it. */
export const storedAudience = (tx, seat, audience) =>
  audience === EVERYONE ? null : enrolParties(tx, seat, audience);
