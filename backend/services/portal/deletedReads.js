import { COLLECTIONS } from '../../../domain/records/collections.js';
import { TABLES } from '../records/tables.js';
import { matchesSearch, readList } from './lists.js';
import { NAMING } from './recordNames.js';

export const RESTORABLE = Object.keys(COLLECTIONS).filter((name) => COLLECTIONS[name].editable);

const selectDeleted = (collection) => {
  const { name: table, parentColumn, parentIsLive } = TABLES[collection];
  const { name, within = 'NULL::text' } = NAMING[collection];
  return `
    SELECT '${collection}' AS collection, r.id, r.client_id, ${name} AS name, ${within} AS "within",
      r.deleted_at AS "deletedAt", r.updated_by_name AS "deletedBy", ${parentIsLive} AS "parentIsLive"
    FROM ${table} r WHERE r.deleted_at IS NOT NULL AND r.${parentColumn} IS NOT NULL`;
};

export const listDeletedRecords = (context, actor, query) =>
  readList(
    context,
    actor,
    query,
    `SELECT deleted.*, c.name AS "clientName"
     FROM (${RESTORABLE.map(selectDeleted).join(' UNION ALL ')}) deleted
     JOIN clients c ON c.id = deleted.client_id
     WHERE c.firm_id = $1 AND ${matchesSearch('deleted.name', 'deleted."within"', 'c.name')}
     ORDER BY "deletedAt" DESC, deleted.id`,
  );
