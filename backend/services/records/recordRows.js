import { idTaken, versionConflict } from '../../../domain/refusal.js';
import { allRows } from '../../config/database.js';
import { actsForFirm } from '../accounts/actors.js';
import { audit } from '../auditService.js';
import { columnOf, TABLES } from './tables.js';

// Rows and their audit trail. Callers have checked access and the rules, and hold the client's lock.

/** Deleted records are included, with `deleted` set. `condition` numbers its parameters from $2. */
export const selectRecords = async ({ db }, actor, collection, condition, values) => {
  const { select, from } = TABLES[collection];
  const rows = await allRows(
    db,
    `SELECT to_json(record) AS record, r.deleted_at
     FROM (SELECT $1::uuid AS id) u CROSS JOIN ${from} CROSS JOIN LATERAL (SELECT ${select}) record
     WHERE ${condition} ORDER BY r.position`,
    [actsForFirm(actor) ? null : actor.userId, ...values],
  );
  return rows.map((row) => (row.deleted_at ? { ...row.record, deleted: true } : row.record));
};

export const selectRecord = async (tx, actor, collection, id) =>
  (await selectRecords(tx, actor, collection, 'r.id = $2', [id]))[0];

/** A caller that names no base version, such as the desktop system, writes over any. */
export const requireVersion = (current, baseVersion = current.version) => {
  if (baseVersion !== current.version) throw versionConflict(current);
};

export const insertRecords = async (tx, actor, collection, records) => {
  const { name, fields } = TABLES[collection];
  const columns = fields.map(columnOf);
  const rows = records.map((record) =>
    Object.fromEntries(fields.map((field, index) => [columns[index], record[field]])),
  );
  const { rowCount } = await tx.db.query(
    `INSERT INTO ${name} (${columns}, updated_by_name)
     SELECT ${columns}, $2 FROM json_populate_recordset(NULL::${name}, $1)
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows), actor.name],
  );
  if (rowCount < records.length) throw idTaken();

  const events = records.map(({ id: recordId, clientId, ...after }) => ({
    action: 'create',
    collection,
    recordId,
    clientId,
    after,
  }));
  await audit(tx, actor, events);
};

/** Sets `changes` on the row and raises its version. */
export const updateRow = async (tx, actor, collection, current, action, changes) => {
  const fields = Object.keys(changes);
  const assignments = fields.map((field, index) => `, ${columnOf(field)} = $${index + 4}`);
  const values = Object.values(changes).map((value) =>
    Array.isArray(value) ? JSON.stringify(value) : value,
  );
  const { rowCount } = await tx.db.query(
    `UPDATE ${TABLES[collection].name}
     SET version = version + 1, updated_at = now(), updated_by_name = $3 ${assignments.join('')}
     WHERE id = $1 AND version = $2`,
    [current.id, current.version, actor.name, ...values],
  );
  if (rowCount === 0) throw versionConflict(await selectRecord(tx, actor, collection, current.id));

  await audit(tx, actor, {
    action,
    collection,
    recordId: current.id,
    clientId: current.clientId,
    before: Object.fromEntries(fields.map((field) => [field, current[field]])),
    after: changes,
  });
};
