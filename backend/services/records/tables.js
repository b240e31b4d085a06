import { COLLECTIONS } from '../../../domain/records/collections.js';
import { FILE_VERSION_FIELDS, FILE_VERSIONS } from '../documents/fileService.js';

export const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

// Where a table holds more than its collection's definition says, or a field comes from a join.
const STORAGE = {
  holders: {
    joins: `LEFT JOIN entities linked ON linked.id = r.holder_entity_id AND linked.deleted_at IS NULL
      AND (linked.client_id = r.client_id OR u.id IS NULL
        OR EXISTS (SELECT FROM access WHERE user_id = u.id AND client_id = linked.client_id))`,
    derived: {
      holderEntityId: 'linked.id',
      holderName: `CASE linked.client_id WHEN r.client_id THEN linked.legal_name ELSE r.holder_name END`,
    },
  },
  shareClasses: { stored: ['earlierVotes'], unstored: ['effectiveOn'] },
  shareTransactions: { stored: ['sequence', 'voidReason'] },
  documents: {
    stored: ['fileVersion'],
    joins: `CROSS JOIN LATERAL (SELECT ${FILE_VERSION_FIELDS} FROM ${FILE_VERSIONS}
      WHERE v.document_id = r.id AND v.file_version = r.file_version) latest`,
    alsoSelected: [
      'latest.*',
      `(SELECT json_agg(stored ORDER BY "fileVersion") FROM (
         SELECT v.file_version AS "fileVersion", ${FILE_VERSION_FIELDS} FROM ${FILE_VERSIONS}
         WHERE v.document_id = r.id) stored) AS versions`,
    ],
  },
};

const describeTable = (collection, { parent, fixed, editable }) => {
  const storage = STORAGE[collection] ?? {};
  const { stored = [], unstored = [], derived = {}, alsoSelected = [], joins = '' } = storage;
  const name = columnOf(collection);
  const fields = [
    ...new Set(['id', 'clientId', parent, ...Object.keys({ ...fixed, ...editable }), ...stored]),
  ].filter((field) => !unstored.includes(field));
  const selected = [...fields, 'version', 'updatedAt', 'updatedByName'].map(
    (field) => `${derived[field] ?? `r.${columnOf(field)}`} AS "${field}"`,
  );
  const entityIsLive = `EXISTS (SELECT FROM entities WHERE id = r.entity_id
    AND client_id = r.client_id AND deleted_at IS NULL)`;

  return {
    name,
    fields,
    parentColumn: columnOf(parent),
    select: [...selected, ...alsoSelected].join(', '),
    from: `${name} r ${joins}`,
    parentIsLive: parent === 'entityId' ? entityIsLive : 'true',
  };
};

/**
 * Each collection's SQL. The record is `r`, and the reader is `u`, whose id is null for an actor
 * who sees the whole firm.
 */
export const TABLES = Object.fromEntries(
  Object.entries(COLLECTIONS).map(([name, definition]) => [name, describeTable(name, definition)]),
);

/** The records that are not hidden by deletion and meet the condition, oldest first. */
export const selectLive = (collection, condition) => {
  const { select, from, parentIsLive } = TABLES[collection];
  return `SELECT ${select} FROM ${from}
    WHERE ${condition} AND r.deleted_at IS NULL AND ${parentIsLive} ORDER BY r.position`;
};
