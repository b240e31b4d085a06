import { groupBy } from '../../../domain/lists.js';
import { allRows } from '../../config/database.js';
import { columnOf } from '../records/tables.js';

const ENTITY_NAME = '(SELECT legal_name FROM entities WHERE id = r.entity_id)';
const ROOM_NAME = '(SELECT name FROM rooms WHERE id = r.room_id)';

/** What people call the record `r` of each collection, and what it is part of. */
export const NAMING = {
  firms: { name: 'r.name' },
  users: { name: 'r.display_name' },
  clients: { name: 'r.name' },
  entities: { name: 'r.legal_name' },
  holders: { name: 'r.holder_name' },
  officers: { name: 'r.person_name', within: ENTITY_NAME },
  shareClasses: { name: 'r.name', within: ENTITY_NAME },
  shareTransactions: {
    name: '(SELECT name FROM share_classes WHERE id = r.share_class_id)',
    within: ENTITY_NAME,
  },
  filings: { name: `r.form_code || ', ' || r.authority`, within: ENTITY_NAME },
  documents: { name: 'r.title', within: `coalesce(${ENTITY_NAME}, ${ROOM_NAME})` },
  workflows: { name: 'r.name' },
  workflowSteps: { name: '(SELECT title FROM documents WHERE id = r.document_id)' },
  apiKeys: { name: 'r.name' },
  rooms: { name: 'r.name' },
};

/** Looks up `{collection, id}` pairs at once, and returns a function from a pair to its naming. */
export const readNames = async ({ db }, references) => {
  const namings = new Map();
  for (const [collection, group] of groupBy(references, (reference) => reference.collection)) {
    if (!NAMING[collection]) continue;
    const { name, within = 'NULL' } = NAMING[collection];
    const rows = await allRows(
      db,
      `SELECT r.id, ${name} AS name, ${within} AS "within"
       FROM ${columnOf(collection)} r WHERE r.id = ANY ($1)`,
      [[...new Set(group.map(({ id }) => id))]],
    );
    for (const { id, ...naming } of rows) namings.set(`${collection}/${id}`, naming);
  }
  return ({ collection, id }) => namings.get(`${collection}/${id}`);
};
