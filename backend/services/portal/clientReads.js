import { notFound } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';
import { CLIENT_FIELDS } from '../records/clientService.js';
import { alphabetical, matchesSearch, readList } from './lists.js';
import { BY_MEMBER_NAME, IS_SERVING_ATTORNEY, MATCHING_MEMBERS } from './memberReads.js';

const CLIENTS = `SELECT ${CLIENT_FIELDS},
    (SELECT count(*) FROM entities WHERE client_id = c.id AND deleted_at IS NULL) AS "entityCount",
    (SELECT count(*) FROM access WHERE client_id = c.id) AS "memberCount"
  FROM clients c`;

const MATCHING_CLIENTS = `c.firm_id = $1 AND ${matchesSearch('c.name', 'c.contact_email')}`;

const BY_CLIENT_NAME = `ORDER BY ${alphabetical('c.name')}, c.id`;

export const listFirmClients = (context, actor, query) =>
  readList(context, actor, query, `${CLIENTS} WHERE ${MATCHING_CLIENTS} ${BY_CLIENT_NAME}`);

export const readFirmClient = async ({ db }, actor, clientId) => {
  const client = await firstRow(db, `${CLIENTS} WHERE c.firm_id = $1 AND c.id = $2`, [
    actor.firmId,
    clientId,
  ]);
  if (!client) throw notFound();
  return client;
};

/** The members who have access to a client, and with `all` every attorney who could have. */
export const listAccessToClient = (context, actor, clientId, { all, ...query }) =>
  readList(
    context,
    actor,
    query,
    `SELECT u.id, u.display_name AS name, u.email, u.disabled_at IS NOT NULL AS disabled, a.level
     FROM users u LEFT JOIN access a ON a.user_id = u.id AND a.client_id = $3
     WHERE ${MATCHING_MEMBERS} AND (a.level IS NOT NULL OR ($4 AND ${IS_SERVING_ATTORNEY}))
     ${BY_MEMBER_NAME}`,
    [clientId, all],
  );

/** The clients to which a member has access, and with `all` the firm's other clients too. */
export const listAccessOfMember = (context, actor, userId, { all, ...query }) =>
  readList(
    context,
    actor,
    query,
    `SELECT c.id, c.name, c.contact_email AS email, a.level
     FROM clients c LEFT JOIN access a ON a.client_id = c.id AND a.user_id = $3
     WHERE ${MATCHING_CLIENTS} AND (a.level IS NOT NULL OR $4) ${BY_CLIENT_NAME}`,
    [userId, all],
  );
