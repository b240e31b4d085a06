import { invalid, notFound, Refusal } from '../../../domain/refusal.js';
import { allRows, firstRow } from '../../config/database.js';

// The desktop system names every record by a reference of its own. Where a record points at
// another with `entityId`, the desktop says `entityRef`.

/** The collection that each pointing field leads to. */
export const POINTERS = {
  clientId: 'clients',
  entityId: 'entities',
  holderEntityId: 'entities',
  shareClassId: 'shareClasses',
  fromHolderId: 'holders',
  toHolderId: 'holders',
  documentId: 'documents',
  workflowId: 'workflows',
  assigneeId: 'users',
};

export const desktopName = (field) =>
  Object.hasOwn(POINTERS, field) ? field.replace(/Id$/, 'Ref') : field;

const findRef = ({ db }, actor, collection, ref) =>
  firstRow(
    db,
    `SELECT record_id AS id, known FROM desktop_refs
     WHERE firm_id = $1 AND collection = $2 AND ref = $3`,
    [actor.firmId, collection, ref],
  );

export const idOfRef = async (context, actor, collection, ref) => {
  const found = await findRef(context, actor, collection, ref);
  if (!found) throw notFound();
  return found.id;
};

/** `{id, known}` if the reference is in use. Two requests for a new one create one record. */
export const lockRef = async (tx, actor, collection, ref) => {
  await tx.db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    `${actor.firmId} ${collection} ${ref}`,
  ]);
  return findRef(tx, actor, collection, ref);
};

/** Gives the record its reference, and returns its id. */
export const bindRef = async ({ db }, actor, collection, ref, record) => {
  const { rowCount } = await db.query(
    'INSERT INTO desktop_refs VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING',
    [actor.firmId, collection, ref, record.id, JSON.stringify(record)],
  );
  if (rowCount === 0) {
    throw new Refusal('id_taken', 'This reference or this record is already linked to another');
  }
  return record.id;
};

export const noteKnown = ({ db }, collection, id, fields) =>
  db.query('UPDATE desktop_refs SET known = known || $3 WHERE collection = $1 AND record_id = $2', [
    collection,
    id,
    JSON.stringify(fields),
  ]);

/** The same input with an id in place of each reference. */
export const resolveRefs = async (context, actor, input) => {
  const resolved = { ...input };
  for (const [field, collection] of Object.entries(POINTERS)) {
    const name = desktopName(field);
    const ref = input[name];
    if (ref === undefined) continue;
    const found = ref && (await findRef(context, actor, collection, ref));
    if (ref && !found) throw invalid({ [name]: `Nothing has the reference “${ref}”` });
    resolved[field] = found && found.id;
    delete resolved[name];
  }
  return resolved;
};

/** The records, each with its `ref` and those of what it points at. One that has none is null. */
export const withRefs = async ({ db }, actor, collection, records) => {
  const pointersOf = (record) => Object.keys(POINTERS).filter((field) => field in record);
  const ids = records.flatMap((record) => ['id', ...pointersOf(record)].map((key) => record[key]));
  const rows = await allRows(
    db,
    'SELECT collection, record_id, ref FROM desktop_refs WHERE firm_id = $1 AND record_id = ANY($2)',
    [actor.firmId, ids],
  );
  const refs = new Map(rows.map((row) => [`${row.collection} ${row.record_id}`, row.ref]));
  const refOf = (target, id) => refs.get(`${target} ${id}`) ?? null;

  return records.map((record) => ({
    ref: refOf(collection, record.id),
    ...record,
    ...Object.fromEntries(
      pointersOf(record).map((field) => [
        desktopName(field),
        refOf(POINTERS[field], record[field]),
      ]),
    ),
  }));
};
