import { checkLedger, checkVoiding, voidSchema } from '../../../domain/shares/ledger.js';
import { parse } from '../../../domain/validation.js';
import { selectSnapshot } from '../../store/snapshotSelectors.js';
import { draftChange, draftCreation } from './recordCommands.js';

// Nothing if the book left the cache while the form was open. The server then judges alone.
const entriesOf = ({ store }, { id, entityId }) =>
  selectSnapshot(store.getState(), 'minuteBook', entityId)?.shareTransactions.filter(
    (entry) => entry.shareClassId === id,
  );

// Two attorneys who record one issue offline then get a conflict, and not twice the shares.
const guardedBy = (shareClass, change) => ({
  ...change,
  guardId: shareClass.id,
  baseVersion: shareClass.version,
  label: shareClass.name,
});

/** With `newHolder`, the shares go to a holder that is made along with the entry. */
export const recordEntry = async (device, shareClass, { newHolder, ...input }) => {
  const { id: shareClassId, entityId, clientId } = shareClass;
  const holder = newHolder && draftCreation(device, 'holders', { ...newHolder, clientId });
  const toHolderId = holder?.recordId ?? input.toHolderId;
  const fields = { ...input, toHolderId, shareClassId, entityId, clientId };
  const entry = draftCreation(device, 'shareTransactions', fields, 'recordEntry');
  const ledger = entriesOf(device, shareClass);
  if (ledger) checkLedger([...ledger, entry.payload]);

  await device.queue.add([...(holder ? [holder] : []), guardedBy(shareClass, entry)]);
  return entry.recordId;
};

export const voidEntry = async (device, shareClass, entry, input) => {
  const payload = parse(voidSchema, input);
  const ledger = entriesOf(device, shareClass);
  if (ledger) checkVoiding(ledger, entry);
  const change = draftChange('voidEntry', 'update', 'shareTransactions', entry, payload);
  await device.queue.add([guardedBy(shareClass, change)]);
};
