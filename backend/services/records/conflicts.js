import { versionConflict } from '../../../domain/refusal.js';
import { selectRecords } from './recordRows.js';

export const entriesOfClass = (tx, actor, shareClassId) =>
  selectRecords(tx, actor, 'shareTransactions', 'r.share_class_id = $2', [shareClassId]);

const withLedger = async (tx, actor, shareClass) => {
  const entries = await entriesOfClass(tx, actor, shareClass.id);
  const named = entries.flatMap((entry) => [entry.fromHolderId, entry.toHolderId]);
  const holders = await selectRecords(tx, actor, 'holders', 'r.id = ANY($2)', [named]);
  return { ...shareClass, entries, holders };
};

/** Checks `baseVersion`. A share class's version stands for its ledger too, so its conflict brings that. */
export const requireUnchanged = async (tx, actor, collection, current, baseVersion) => {
  if (baseVersion === undefined || baseVersion === current.version) return;
  throw versionConflict(
    collection === 'shareClasses' ? await withLedger(tx, actor, current) : current,
  );
};
