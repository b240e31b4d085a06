import { COLLECTIONS } from '../../../domain/records/collections.js';
import { notFound } from '../../../domain/refusal.js';
import { prepareSessionRead } from '../accounts/sessionService.js';
import { CLIENT_FIELDS } from './clientService.js';
import { selectLive, TABLES } from './tables.js';

// Each read is one statement that checks the session and access, and builds its JSON `body`.

export const PAGE_SIZE = 500;

export const mayRead = (clientId) =>
  `EXISTS (SELECT FROM access WHERE user_id = u.id AND client_id = ${clientId})`;

export const jsonList = (query) => `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;

/** A read whose `body` is null for what the user may not see. */
export const prepareJsonRead = (name, body, alsoSelected = []) => {
  const columns = [`(${body})::text AS body`, 'f.time_zone AS "timeZone"', ...alsoSelected];
  const read = prepareSessionRead(name, columns.join(', '));
  return async (...request) => {
    const result = await read(...request);
    if (result.body === null) throw notFound();
    return result;
  };
};

const page = (query) => `
  SELECT json_build_object('items', coalesce(json_agg(item), '[]'),
    'next', (array_agg(item.id))[${PAGE_SIZE}])
  FROM (${query} LIMIT ${PAGE_SIZE}) item`;

const MAY_READ_PARENT = {
  clientId: mayRead('$3'),
  entityId: `EXISTS (SELECT FROM entities e
    WHERE e.id = $3 AND e.deleted_at IS NULL AND ${mayRead('e.client_id')})`,
};

const prepareCollection = (collection) => {
  const { name, parentColumn } = TABLES[collection];
  const afterCursor = `r.position > coalesce(
    (SELECT position FROM ${name} WHERE id = $4 AND ${parentColumn} = $3), 0)`;
  const items = page(selectLive(collection, `r.${parentColumn} = $3 AND ${afterCursor}`));
  const record = selectLive(collection, `r.id = $3 AND ${mayRead('r.client_id')}`);
  return {
    list: prepareJsonRead(
      `list ${name}`,
      `SELECT (${items}) WHERE ${MAY_READ_PARENT[COLLECTIONS[collection].parent]}`,
    ),
    one: prepareJsonRead(`one of ${name}`, `SELECT to_json(item) FROM (${record}) item`),
  };
};

/** By collection: `list` takes `[parentId, after]`, and `one` takes `[id]`. */
export const RECORD_READS = Object.fromEntries(
  Object.keys(COLLECTIONS).map((collection) => [collection, prepareCollection(collection)]),
);

export const selectClients = (condition) => `
  SELECT ${CLIENT_FIELDS}, c.revision, a.level,
    (SELECT count(*) FROM entities WHERE client_id = c.id AND deleted_at IS NULL) AS "entityCount"
  FROM access a JOIN clients c ON c.id = a.client_id
  WHERE a.user_id = u.id AND ${condition} ORDER BY a.client_id`;

export const listClients = prepareJsonRead(
  'list clients',
  page(selectClients(`a.client_id > coalesce($3, '00000000-0000-0000-0000-000000000000'::uuid)`)),
);

export const readClient = prepareJsonRead(
  'one client',
  `SELECT to_json(item) FROM (${selectClients('a.client_id = $3')}) item`,
);
