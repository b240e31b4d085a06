import { z } from 'zod';
import { compareDates } from '../dates.js';
import { invalid, Refusal } from '../refusal.js';
import { requiredText } from '../validation.js';

export const voidSchema = z.object({ reason: requiredText(1000) });

export const entryProblems = ({ kind, fromHolderId, toHolderId }) => {
  if (kind === 'issue' && fromHolderId) return { fromHolderId: 'An issue has no seller' };
  if (kind === 'cancel' && toHolderId) return { toHolderId: 'A cancellation has no recipient' };
  const missing = {};
  if (kind !== 'issue' && !fromHolderId) missing.fromHolderId = 'Choose who gives up the shares';
  if (kind !== 'cancel' && !toHolderId) missing.toHolderId = 'Choose who receives the shares';
  if (Object.keys(missing).length > 0) return missing;
  return fromHolderId === toHolderId && { toHolderId: 'Choose a different holder' };
};

// An entry that has not reached the server has no sequence yet, and follows those that have.
const sequenceOf = (entry) => entry.sequence ?? Number.MAX_SAFE_INTEGER;

/** By date, and within a day in the order that the entries were made. */
export const inLedgerOrder = (entries) =>
  [...entries].sort(
    (a, b) => compareDates(a.effectiveOn, b.effectiveOn) || sequenceOf(a) - sequenceOf(b),
  );

const countingEntries = (entries) => inLedgerOrder(entries.filter((entry) => !entry.voidReason));

const post = (balances, { fromHolderId, toHolderId, shares }) => {
  if (fromHolderId) balances.set(fromHolderId, (balances.get(fromHolderId) ?? 0) - shares);
  if (toHolderId) balances.set(toHolderId, (balances.get(toHolderId) ?? 0) + shares);
  if (balances.get(fromHolderId) === 0) balances.delete(fromHolderId);
};

/** Shares by holder id at the end of `date`, from one class's entries. */
export const balancesOn = (entries, date) => {
  const balances = new Map();
  for (const entry of countingEntries(entries)) {
    if (entry.effectiveOn <= date) post(balances, entry);
  }
  return balances;
};

/** A Refusal, unless one class's entries keep every holder at or above zero at every step. */
export const ledgerProblem = (entries) => {
  const balances = new Map();
  let outstanding = 0;
  for (const entry of countingEntries(entries)) {
    if (entry.kind === 'issue') outstanding += entry.shares;
    if (entry.kind === 'cancel') outstanding -= entry.shares;
    if (outstanding > Number.MAX_SAFE_INTEGER) {
      return invalid({ shares: 'A class cannot have more than 9,007,199,254,740,991 shares' });
    }
    post(balances, entry);
    if (balances.get(entry.fromHolderId) < 0) {
      return invalid({ shares: 'Exceeds holding' }, 'exceeds_holding');
    }
  }
  return undefined;
};

export const checkLedger = (entries) => {
  const problem = ledgerProblem(entries);
  if (problem) throw problem;
};

export const checkVoiding = (entries, entry) => {
  if (entry.voidReason) throw new Refusal('already_void', 'This entry is already void');
  checkLedger(entries.filter(({ id }) => id !== entry.id));
};
