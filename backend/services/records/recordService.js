import { randomUUID } from 'node:crypto';
import { todayIn } from '../../../domain/dates.js';
import { changesTo, newRecord, revisedRecord } from '../../../domain/records/editing.js';
import { entityDeleted, notFound } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';
import { lockClient } from './accessService.js';
import { requireUnchanged } from './conflicts.js';
import { checkNotInUse, checkReferences } from './recordChecks.js';
import { insertRecords, selectRecord, selectRecords, updateRow } from './recordRows.js';
import { TABLES } from './tables.js';

/** Checks edit access, takes the client's lock, and returns the record even if it is deleted. */
export const lockRecord = async (tx, actor, collection, id) => {
  const { name, parentColumn, parentIsLive } = TABLES[collection];
  const found = await firstRow(
    tx.db,
    `SELECT client_id FROM ${name} WHERE id = $1 AND ${parentColumn} IS NOT NULL`,
    [id],
  );
  if (!found) throw notFound();
  await lockClient(tx, actor, found.client_id);

  const [record] = await selectRecords(tx, actor, collection, `r.id = $2 AND ${parentIsLive}`, [
    id,
  ]);
  if (!record) throw entityDeleted();
  return record;
};

/** Validates a new record and locks the client that it will belong to. */
export const prepareRecord = async (tx, actor, collection, input) => {
  const record = newRecord(collection, { id: randomUUID(), ...input });
  if (record.clientId) {
    await lockClient(tx, actor, record.clientId);
    return record;
  }
  const entity = await lockRecord(tx, actor, 'entities', record.entityId);
  if (entity.deleted) throw entityDeleted();
  return { ...record, clientId: entity.clientId };
};

// The holder that stands for an entity takes the entity's id, so two devices can both add it.
const isSameHolder = (existing, record) =>
  existing?.clientId === record.clientId && existing.holderEntityId === record.id;

export const createRecord = async (tx, actor, collection, input) => {
  const record = await prepareRecord(tx, actor, collection, input);
  if (record.holderEntityId === record.id) {
    const existing = await selectRecord(tx, actor, collection, record.id);
    if (isSameHolder(existing, record)) return restoreRecord(tx, actor, collection, record.id);
  }
  await checkReferences(tx, actor, collection, record);
  await insertRecords(tx, actor, collection, [record]);
  return selectRecord(tx, actor, collection, record.id);
};

export const restoreRecord = async (tx, actor, collection, id) => {
  const current = await lockRecord(tx, actor, collection, id);
  if (!current.deleted) return current;
  await checkReferences(tx, actor, collection, current);
  await updateRow(tx, actor, collection, current, 'restore', { deletedAt: null });
  return selectRecord(tx, actor, collection, id);
};

/**
 * The live record that `target` names, at the version it names. With `restore`, a deleted record
 * comes back first: that is "Keep mine" against someone else's deletion.
 */
export const lockTarget = async (tx, actor, collection, { id, baseVersion, restore }) => {
  const current = await lockRecord(tx, actor, collection, id);
  await requireUnchanged(tx, actor, collection, current, baseVersion);
  if (!current.deleted) return current;
  if (!restore) throw notFound();
  return restoreRecord(tx, actor, collection, id);
};

export const updateRecord = async (tx, actor, collection, target, input) => {
  const current = await lockTarget(tx, actor, collection, target);
  const changes = changesTo(collection, current, input);
  const revised = revisedRecord(collection, current, changes, todayIn(actor.timeZone));
  const differing = Object.entries(revised).filter(([field, value]) => value !== current[field]);
  if (differing.length === 0) return current;

  await checkReferences(tx, actor, collection, revised);
  await updateRow(tx, actor, collection, current, 'update', Object.fromEntries(differing));
  return selectRecord(tx, actor, collection, current.id);
};

export const deleteRecord = async (tx, actor, collection, { id, baseVersion }) => {
  const current = await lockRecord(tx, actor, collection, id);
  if (current.deleted) return { id, version: current.version, deleted: true };

  await requireUnchanged(tx, actor, collection, current, baseVersion);
  await checkNotInUse(tx, actor, collection, current);
  await updateRow(tx, actor, collection, current, 'delete', { deletedAt: new Date() });
  return { id, version: current.version + 1, deleted: true };
};
