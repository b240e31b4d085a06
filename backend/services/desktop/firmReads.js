import { COLLECTIONS } from '../../../domain/records/collections.js';
import { notFound } from '../../../domain/refusal.js';
import { allRows } from '../../config/database.js';
import { MEMBER_FIELDS } from '../accounts/memberService.js';
import { CLIENT_FIELDS } from '../records/clientService.js';
import { PAGE_SIZE } from '../records/recordReads.js';
import { TABLES } from '../records/tables.js';
import { STEP_FIELDS, STEPS } from '../workflows/stepRows.js';
import { WORKFLOW_FIELDS } from '../workflows/workflowService.js';
import { withRefs } from './refService.js';

// A room's documents have no entity, and are none of the desktop's business.
const selectMinuteBookRecords = ({ select, from, parentColumn }) => `
  SELECT ${select}, r.deleted_at IS NOT NULL AS deleted
  FROM (SELECT NULL::uuid AS id) u CROSS JOIN ${from}
  JOIN clients ON clients.id = r.client_id AND clients.firm_id = $1
  WHERE r.${parentColumn} IS NOT NULL`;

/** By collection, everything that the desktop system of the firm $1 may read. */
const READABLE = {
  users: `SELECT ${MEMBER_FIELDS} FROM users u JOIN firms f ON f.id = u.firm_id WHERE f.id = $1`,
  clients: `SELECT ${CLIENT_FIELDS} FROM clients c WHERE c.firm_id = $1`,
  workflows: `SELECT ${WORKFLOW_FIELDS} FROM workflows WHERE firm_id = $1`,
  workflowSteps: `SELECT ${STEP_FIELDS} FROM ${STEPS} WHERE w.firm_id = $1 AND w.source = 'desktop'`,
  ...Object.fromEntries(
    Object.entries(TABLES).map(([name, table]) => [name, selectMinuteBookRecords(table)]),
  ),
};

const select = async (context, actor, collection, condition, values) => {
  const rows = await allRows(
    context.db,
    `SELECT to_json(item) AS item FROM (${READABLE[collection]}) item WHERE ${condition}`,
    [actor.firmId, ...values],
  );
  const records = rows.map(({ item }) => item);
  return withRefs(context, actor, collection, records);
};

export const readMany = (context, actor, collection, ids) =>
  select(context, actor, collection, 'item.id = ANY($2)', [ids]);

export const readOne = async (context, actor, collection, id) => {
  const [record] = await readMany(context, actor, collection, [id]);
  if (!record) throw notFound();
  return record;
};

const selectPage = async (context, actor, collection, after, [condition, ...values]) => {
  const page = `${condition} AND ($2::uuid IS NULL OR item.id > $2)
    ORDER BY item.id LIMIT ${PAGE_SIZE}`;
  const items = await select(context, actor, collection, page, [after, ...values]);
  return { items, next: items[PAGE_SIZE - 1]?.id ?? null };
};

/** A page of a collection: the firm's, or that of the client or entity that the query names. */
export const readPage = (context, actor, collection, query) => {
  const parent = COLLECTIONS[collection]?.parent;
  const scope = parent ? [`item."${parent}" = $3`, query[parent]] : ['true'];
  return selectPage(context, actor, collection, query.after, scope);
};

export const readUnacknowledged = (context, actor, after) =>
  selectPage(context, actor, 'workflowSteps', after, [
    'item.status = item.decision AND NOT item."completedElsewhere"',
  ]);
