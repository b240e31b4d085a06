import { invalid, notFound, Refusal } from '../../../domain/refusal.js';
import { checkLedger, checkVoiding, voidSchema } from '../../../domain/shares/ledger.js';
import { parse } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { entriesOfClass, requireUnchanged } from './conflicts.js';
import { insertRecords, selectRecord, updateRow } from './recordRows.js';
import { lockRecord, prepareRecord } from './recordService.js';

/** A class's entries. `baseVersion` is the class's, which every entry and every voiding raises. */
const openLedger = async (tx, actor, { shareClassId, entityId }, baseVersion) => {
  const shareClass = await selectRecord(tx, actor, 'shareClasses', shareClassId);
  if (shareClass?.entityId !== entityId) throw notFound();
  if (shareClass.deleted) throw invalid({ shareClassId: 'This share class was deleted' });
  await requireUnchanged(tx, actor, 'shareClasses', shareClass, baseVersion);
  return entriesOfClass(tx, actor, shareClassId);
};

/** Raises the class's version, and returns the stored entry with that as its `classVersion`. */
const closeLedger = async (tx, actor, { id, shareClassId }) => {
  const { version } = await firstRow(
    tx.db,
    `UPDATE share_classes SET version = version + 1, updated_at = now(), updated_by_name = $2
     WHERE id = $1 RETURNING version`,
    [shareClassId, actor.name],
  );
  return { ...(await selectRecord(tx, actor, 'shareTransactions', id)), classVersion: version };
};

const checkHolders = async (tx, actor, entry) => {
  for (const field of ['fromHolderId', 'toHolderId'].filter((name) => entry[name])) {
    const holder = await selectRecord(tx, actor, 'holders', entry[field]);
    if (holder?.clientId !== entry.clientId || holder.deleted) {
      throw invalid({ [field]: 'Choose one of this client’s holders' });
    }
  }
};

// An entity can be deleted while it holds nothing, and then an entry made offline arrives.
const checkMayHold = async ({ db }, holderId) => {
  const gone = await firstRow(
    db,
    `SELECT h.holder_name AS name FROM holders h JOIN entities e ON e.id = h.holder_entity_id
     WHERE h.id = $1 AND e.deleted_at IS NOT NULL`,
    [holderId],
  );
  if (!gone) return;
  const advice = 'Ask your administrator to restore it.';
  throw new Refusal('wrong_state', `${gone.name} was deleted, so it cannot hold shares. ${advice}`);
};

export const recordEntry = async (tx, actor, input, baseVersion) => {
  const entry = await prepareRecord(tx, actor, 'shareTransactions', input);
  const ledger = await openLedger(tx, actor, entry, baseVersion);
  await checkHolders(tx, actor, entry);
  await checkMayHold(tx, entry.toHolderId);
  checkLedger([...ledger, entry]);

  const { sequence } = await firstRow(
    tx.db,
    'SELECT coalesce(max(sequence), 0) + 1 AS sequence FROM share_transactions WHERE entity_id = $1',
    [entry.entityId],
  );
  await insertRecords(tx, actor, 'shareTransactions', [{ ...entry, sequence }]);
  return closeLedger(tx, actor, entry);
};

export const voidEntry = async (tx, actor, { id, baseVersion }, input) => {
  const entry = await lockRecord(tx, actor, 'shareTransactions', id);
  const { reason } = parse(voidSchema, input);
  const ledger = await openLedger(tx, actor, entry, baseVersion);
  checkVoiding(ledger, entry);
  await checkMayHold(tx, entry.fromHolderId);

  await updateRow(tx, actor, 'shareTransactions', entry, 'void', { voidReason: reason });
  return closeLedger(tx, actor, entry);
};
