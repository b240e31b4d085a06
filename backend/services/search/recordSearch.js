import { todayIn } from '../../../domain/dates.js';
import { allRows } from '../../config/database.js';
import { preparePageSearch } from './pageSearch.js';
import { runSearch, tsQueryOf } from './searchRunner.js';

// In a search of names, $1 is the query, $2 the user, $3 and $4 the range, and $5 today.

const named = (table) => `${table}.words @@ (SELECT to_tsquery('simple', $1))`;

const mayRead = (clientId, user = '$2') =>
  `${clientId} IN (SELECT client_id FROM access WHERE user_id = ${user})`;

const liveEntity = (id) => `JOIN entities e ON e.id = ${id} AND e.deleted_at IS NULL`;

const PLACE = 'e.client_id AS "clientId", e.id AS "entityId", e.legal_name AS "entityName"';

const DOCUMENT = `d.id, d.title, d.doc_date AS "docDate", ${PLACE}`;
const NEWEST_FIRST = '"docDate" DESC, id';

const CLIENTS = `
  SELECT c.id, c.name AS title, c.id AS "clientId" FROM clients c
  WHERE ${named('c')} AND ${mayRead('c.id')} ORDER BY title, id`;

const ENTITIES = `
  SELECT e.id, e.legal_name AS title, e.jurisdiction, e.type, e.status, ${PLACE} FROM entities e
  WHERE ${named('e')} AND e.deleted_at IS NULL AND ${mayRead('e.client_id')} ORDER BY title, id`;

// A holder that stands for one of the client's own entities is found as that entity.
const NAMED_PEOPLE = `
  SELECT o.id, o.person_name AS title, o.client_id, o.entity_id, o.role, o.start_on, o.end_on
  FROM officers o WHERE ${named('o')} AND o.deleted_at IS NULL AND ${mayRead('o.client_id')}
  UNION ALL
  SELECT h.id, h.holder_name, h.client_id, NULL, NULL, NULL, NULL
  FROM holders h WHERE ${named('h')} AND h.deleted_at IS NULL AND ${mayRead('h.client_id')}
    AND NOT EXISTS (SELECT FROM entities WHERE id = h.holder_entity_id AND client_id = h.client_id)`;

const HOLDINGS = `
  SELECT s.id, s.name, s.entity_id,
    sum(CASE t.to_holder_id WHEN p.id THEN t.shares ELSE -t.shares END)::bigint AS shares
  FROM share_transactions t
  JOIN share_classes s ON s.id = t.share_class_id AND s.deleted_at IS NULL ${liveEntity('s.entity_id')}
  WHERE p.role IS NULL AND (t.from_holder_id = p.id OR t.to_holder_id = p.id)
    AND t.void_reason IS NULL AND t.effective_on <= $5
  GROUP BY s.id`;

// One hit for each office and each holding, and one for a holder who has yet to hold anything.
const PEOPLE = `
  SELECT p.id, p.title, p.client_id AS "clientId", e.id AS "entityId", e.legal_name AS "entityName",
    p.role, p.start_on AS "startOn", p.end_on AS "endOn",
    held.id AS "shareClassId", held.name AS "className", held.shares
  FROM (${NAMED_PEOPLE} ORDER BY title, id) p
  LEFT JOIN LATERAL (${HOLDINGS}) held ON true
  LEFT JOIN entities e ON e.id = coalesce(p.entity_id, held.entity_id)
  WHERE e.deleted_at IS NULL ORDER BY p.title, p.id, e.legal_name, held.id`;

const TITLES = `
  SELECT ${DOCUMENT} FROM documents d ${liveEntity('d.entity_id')}
  WHERE ${named('d')} AND d.deleted_at IS NULL AND ${mayRead('d.client_id')}
  ORDER BY ${NEWEST_FIRST}`;

const findPages = preparePageSearch(
  'search pages',
  `SELECT ${DOCUMENT}, v.file_key AS "fileKey" FROM documents d ${liveEntity('d.entity_id')}
   JOIN document_versions v ON v.document_id = d.id AND v.file_version = d.file_version
   WHERE d.deleted_at IS NULL AND ${mayRead('d.client_id', '$5')}`,
  NEWEST_FIRST,
);

/** Searches the minute books of the actor's clients. `request` is the query string's `{q, after}`. */
export const searchRecords = (context, { userId, timeZone }, request) => {
  const byName =
    (kind, query, ...values) =>
    async ({ db }, terms, { limit, offset }) => {
      const statement = { name: `search ${kind}`, text: `${query} LIMIT $3 OFFSET $4` };
      const parameters = [tsQueryOf(terms, ' <-> '), userId, limit, offset, ...values];
      return (await allRows(db, statement, parameters)).map((row) => ({ kind, ...row }));
    };

  return runSearch(context, request, {
    client: byName('client', CLIENTS),
    entity: byName('entity', ENTITIES),
    person: byName('person', PEOPLE, todayIn(timeZone)),
    document: byName('document', TITLES),
    page: (tx, terms, range) => findPages(tx, terms, range, [userId]),
  });
};
