import { DEADLINE_DAYS } from '../../../domain/records/deadlines.js';
import { jsonList, mayRead, prepareJsonRead } from './recordReads.js';
import { selectLive } from './tables.js';

// Twice what is shown, so that a device's list is still whole after a month with no connection.
const LAST_DAY = `(now() AT TIME ZONE f.time_zone)::date + ${2 * DEADLINE_DAYS}`;

const UNFILED = `r.filed_on IS NULL AND r.due_on <= ${LAST_DAY} AND ${mayRead('r.client_id')}`;

const THEIR_ENTITIES = `SELECT id, client_id AS "clientId", legal_name AS "legalName", version
  FROM entities WHERE id IN (SELECT "entityId" FROM unfiled) ORDER BY position`;

/** The filings that are still to be made for any of the user's clients, and their entities' names. */
export const readDeadlines = prepareJsonRead(
  'deadlines',
  `WITH unfiled AS (${selectLive('filings', UNFILED)})
   SELECT json_build_object(
     'filings', ${jsonList('SELECT * FROM unfiled')}, 'entities', ${jsonList(THEIR_ENTITIES)})`,
);
