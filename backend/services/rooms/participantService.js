import { randomUUID } from 'node:crypto';
import { invalid, notFound, Refusal } from '../../../domain/refusal.js';
import { checkInvitation } from '../../../domain/rooms/access.js';
import {
  invitationSchema,
  MAX_PARTICIPANTS,
  memberChangesSchema,
} from '../../../domain/rooms/schemas.js';
import { parse } from '../../../domain/validation.js';
import { allRows, firstRow } from '../../config/database.js';
import { createUser } from '../accounts/userService.js';
import { requireClient } from '../records/accessService.js';
import { requireVersion } from '../records/recordRows.js';
import { mailInvitation } from './invitationMail.js';
import { enrolParties } from './partyService.js';
import { auditInRoom } from './roomAccess.js';

/**
 * Everyone for the firm, and their own party for anyone else. An outsider has no `userId` until
 * they join, so an invitation does not tell who already has an account.
 */
export const listMembers = ({ db }, { room }) =>
  allRows(
    db,
    `SELECT id, room_id AS "roomId", email, name, role, party, version,
       CASE WHEN party IS NULL OR joined_at IS NOT NULL THEN user_id END AS "userId",
       user_id = $3 AS "isOwner", invited_at AS "invitedAt", mail_failed AS "mailFailed",
       joined_at AS "joinedAt"
     FROM room_members
     WHERE room_id = $1 AND removed_at IS NULL AND is_open_to(ARRAY[party], $2)
     ORDER BY party NULLS FIRST, invited_at, id`,
    [room.id, room.party, room.ownerId],
  );

const findMember = async (tx, seat, id) =>
  (await listMembers(tx, seat)).find((member) => member.id === id);

const auditMember = (tx, seat, action, { id }, change) =>
  auditInRoom(tx, seat, { action, collection: 'roomMembers', recordId: id, ...change });

const accountFor = async (tx, actor, { email, name }) => {
  const account = await firstRow(
    tx.db,
    `SELECT id, email, role, firm_id AS "firmId", display_name AS "displayName",
       password_hash IS NOT NULL AS "hasPassword"
     FROM users WHERE email = $1`,
    [email],
  );
  if (account?.role === 'admin' && account.firmId === actor.firmId) {
    throw invalid({ email: 'An administrator’s account cannot open data rooms' });
  }
  return account ?? createUser(tx, actor, { email, displayName: name || email, role: 'external' });
};

/** Invites someone to the owner's room. Inviting a participant again sends their mail again. */
export const invite = async (tx, seat, input) => {
  const { actor, room } = seat;
  const invitation = parse(invitationSchema, input);
  const { email, role } = invitation;
  await requireClient(tx, actor, room.clientId, 'edit');
  const members = await listMembers(tx, seat);
  const present = checkInvitation(members, invitation);
  if (!present && members.length >= MAX_PARTICIPANTS) {
    throw new Refusal('room_full', `A room can have at most ${MAX_PARTICIPANTS} participants`);
  }

  const account = await accountFor(tx, actor, invitation);
  const isColleague = account.firmId === room.firmId;
  const [party = null] = isColleague
    ? []
    : await enrolParties(tx, seat, [present?.party || invitation.party || email]);
  const name = isColleague ? account.displayName : invitation.name || present?.name || email;
  const id = present?.id ?? invitation.id ?? randomUUID();
  const holder = await firstRow(
    tx.db,
    'SELECT FROM room_members WHERE room_id = $1 AND id = $2 AND user_id <> $3',
    [room.id, id, account.id],
  );
  if (holder) throw new Refusal('id_taken', 'A participant already has this id');

  await tx.db.query(
    `INSERT INTO room_members AS m (id, room_id, user_id, email, name, role, party)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, room_id) DO UPDATE SET id = $1, name = $5, role = $6, party = $7,
       version = m.version + 1, mail_failed = false, removed_at = NULL`,
    [id, room.id, account.id, email, name, role, party],
  );
  await auditMember(tx, seat, 'invite', { id }, { after: { roomId: room.id, email, role, party } });
  await mailInvitation(tx, seat, account);
  return findMember(tx, seat, id);
};

/** Notes a participant's first visit. */
export const join = async (tx, seat) => {
  const { rowCount } = await tx.db.query(
    'UPDATE room_members SET joined_at = now() WHERE room_id = $1 AND id = $2 AND joined_at IS NULL',
    [seat.room.id, seat.member.id],
  );
  const after = { roomId: seat.room.id, email: seat.actor.email };
  if (rowCount > 0) await auditMember(tx, seat, 'join', seat.member, { after });
};

const checkNotOwner = (member) => {
  if (member.isOwner) throw new Refusal('is_owner', 'The owner stays in the room as an editor');
};

export const changeRole = async (tx, seat, { id, baseVersion }, input) => {
  const { role } = parse(memberChangesSchema, input);
  const member = await findMember(tx, seat, id);
  if (!member) throw notFound();
  checkNotOwner(member);
  requireVersion(member, baseVersion);

  await tx.db.query(
    'UPDATE room_members SET role = $3, version = version + 1 WHERE room_id = $1 AND id = $2',
    [seat.room.id, id, role],
  );
  const before = { roomId: member.roomId, email: member.email, role: member.role };
  await auditMember(tx, seat, 'update', member, { before, after: { ...before, role } });
  return findMember(tx, seat, id);
};

export const removeMember = async (tx, seat, id) => {
  const member = await findMember(tx, seat, id);
  if (!member) throw notFound();
  checkNotOwner(member);

  const { roomId, email, role, party } = member;
  await tx.db.query('UPDATE room_members SET removed_at = now() WHERE room_id = $1 AND id = $2', [
    roomId,
    id,
  ]);
  await auditMember(tx, seat, 'remove', member, { before: { roomId, email, role, party } });
  return { id, deleted: true };
};
