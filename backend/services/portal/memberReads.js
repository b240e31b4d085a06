import { firstRow } from '../../config/database.js';
import { MEMBER_FIELDS, requireMember } from '../accounts/memberService.js';
import { IS_OPEN } from '../workflows/stepRows.js';
import { alphabetical, matchesSearch, readList } from './lists.js';

export const IS_SERVING_ATTORNEY = `u.role = 'attorney' AND u.disabled_at IS NULL`;

export const MATCHING_MEMBERS = `u.firm_id = $1 AND ${matchesSearch('u.display_name', 'u.email')}`;

export const BY_MEMBER_NAME = `ORDER BY ${alphabetical('u.display_name')}, u.id`;

const CLIENT_COUNT = '(SELECT count(*) FROM access WHERE user_id = u.id) AS "clientCount"';

export const listMembers = (context, actor, query) =>
  readList(
    context,
    actor,
    query,
    `SELECT ${MEMBER_FIELDS}, ${CLIENT_COUNT} FROM users u JOIN firms f ON f.id = u.firm_id
     WHERE ${MATCHING_MEMBERS} ${BY_MEMBER_NAME}`,
  );

/** The attorneys who could take over from a member. */
export const listColleagues = (context, actor, userId, query) =>
  readList(
    context,
    actor,
    query,
    `SELECT u.id, u.display_name AS "displayName", u.email FROM users u
     WHERE ${MATCHING_MEMBERS} AND ${IS_SERVING_ATTORNEY} AND u.id <> $3 ${BY_MEMBER_NAME}`,
    [userId],
  );

/** A member, with what would have to be passed on if they left. */
export const readMember = async (context, actor, userId) => ({
  ...(await requireMember(context, actor, userId)),
  ...(await firstRow(
    context.db,
    `SELECT ${CLIENT_COUNT},
       (SELECT count(*) FROM rooms WHERE owner_id = u.id) AS "roomCount",
       (SELECT count(*) FROM workflow_steps w WHERE assignee_id = u.id AND ${IS_OPEN}) AS "taskCount"
     FROM users u WHERE u.id = $1`,
    [userId],
  )),
});
