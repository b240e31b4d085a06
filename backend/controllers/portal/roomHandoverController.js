import { z } from 'zod';
import { id, parse } from '../../../domain/validation.js';
import { requireMember } from '../../services/accounts/memberService.js';
import { listColleagues, readMember } from '../../services/portal/memberReads.js';
import { countOf } from '../../services/portal/wording.js';
import { passRooms, roomsOwnedBy } from '../../services/rooms/roomService.js';
import { submit } from './forms.js';

const colleagueSchema = z.object({ toUserId: id });

export const show = async ({ context, actor, params, query }, res) =>
  res.render('members/rooms', {
    member: await readMember(context, actor, params.id),
    rooms: await roomsOwnedBy(context, actor, params.id),
    list: await listColleagues(context, actor, params.id, query),
  });

export const pass = submit(show, async (tx, { actor, params, body }) => {
  const { toUserId } = parse(colleagueSchema, body);
  await requireMember(tx, actor, params.id);
  const count = await passRooms(tx, actor, { fromUserId: params.id, toUserId });
  const { displayName } = await requireMember(tx, actor, toUserId);
  return {
    to: `/admin/members/${params.id}`,
    notice: `Passed ${countOf(count, 'data room')} to ${displayName}`,
  };
});
