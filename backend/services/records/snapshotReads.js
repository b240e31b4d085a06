import { jsonList, mayRead, prepareJsonRead, selectClients } from './recordReads.js';
import { selectLive } from './tables.js';

// A snapshot is one statement, so its parts always agree with each other.

const lists = (conditions) =>
  Object.entries(conditions)
    .map(
      ([collection, condition]) =>
        `'${collection}', ${jsonList(selectLive(collection, condition))}`,
    )
    .join(', ');

const OF_ENTITY = 'r.entity_id = $3';
const IN_LEDGER = `r.id IN (SELECT unnest(ARRAY[from_holder_id, to_holder_id])
  FROM share_transactions WHERE entity_id = $3)`;

/** Takes `[entityId]`. */
export const readMinuteBook = prepareJsonRead(
  'minute book',
  `SELECT json_build_object('entity', entity, ${lists({
    officers: OF_ENTITY,
    shareClasses: OF_ENTITY,
    shareTransactions: OF_ENTITY,
    holders: IN_LEDGER,
    filings: OF_ENTITY,
    documents: OF_ENTITY,
  })})
   FROM (${selectLive('entities', `r.id = $3 AND ${mayRead('r.client_id')}`)}) entity`,
);

const OF_CLIENT = 'r.client_id = $3';

// Links to other clients' entities come and go with the reader's access, so the tag covers them.
const STRUCTURE_TAG = `(
  SELECT '"' || md5(concat(c.revision, a.level, (
    SELECT string_agg(h.id::text, '' ORDER BY h.id)
    FROM holders h JOIN entities e ON e.id = h.holder_entity_id
    WHERE h.client_id = c.id AND e.client_id <> c.id AND e.deleted_at IS NULL
      AND ${mayRead('e.client_id')}))) || '"'
  FROM clients c JOIN access a ON a.client_id = c.id AND a.user_id = u.id WHERE c.id = $3)`;

/** Takes `[clientId, knownTag]`. The body is empty when the caller's tag is still the `etag`. */
export const readStructure = prepareJsonRead(
  'structure',
  `SELECT CASE WHEN ${STRUCTURE_TAG} = $4 THEN '' ELSE json_build_object('client', client, ${lists({
    entities: OF_CLIENT,
    holders: OF_CLIENT,
    shareClasses: OF_CLIENT,
    shareTransactions: OF_CLIENT,
    filings: `${OF_CLIENT} AND r.filed_on IS NULL`,
  })})::text END
   FROM (${selectClients('a.client_id = $3')}) client`,
  [`${STRUCTURE_TAG} AS etag`],
);
