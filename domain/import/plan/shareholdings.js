import { END_OF_TIME } from '../../dates.js';
import { groupBy } from '../../lists.js';
import { invalid } from '../../refusal.js';
import { balancesOn, ledgerProblem } from '../../shares/ledger.js';
import { classFinder } from './classes.js';
import { rowName } from './draft.js';
import { holderFinder } from './holders.js';
import { entityFinder } from './names.js';

/** Gives each new entry the next number in its entity's ledger. */
const sequencer = (entries) => {
  const last = new Map();
  for (const { entityId, sequence } of entries) {
    last.set(entityId, Math.max(sequence, last.get(entityId) ?? 0));
  }
  return (entityId) => last.set(entityId, (last.get(entityId) ?? 0) + 1).get(entityId);
};

const entriesByHolder = (entries) => {
  const bought = groupBy(entries, ({ toHolderId }) => toHolderId);
  const sold = groupBy(entries, ({ fromHolderId }) => fromHolderId);
  return ({ id }) => [...(bought.get(id) ?? []), ...(sold.get(id) ?? [])];
};

const disagreement = (balance, advice) =>
  invalid({
    shares: `The ledger gives this holder ${balance.toLocaleString('en')} on this date. ${advice}`,
  });

/** "Ordinary" in the file may be the ledger's "Common", and would then double the capital. */
const refuseRenamedClass = (unlistedEntries, holder, { asOf, shares }) => {
  const ledgers = [...groupBy(unlistedEntries, ({ shareClassId }) => shareClassId).values()];
  if (!ledgers.some((ledger) => balancesOn(ledger, asOf).get(holder.id) === shares)) return;
  throw invalid({
    shareClass:
      'This holder has as many shares in a class of another name. Use that name, or if the classes differ, list both.',
  });
};

/**
 * `holdings` maps each holder's id to `{row, holder, isNewlyLinked}`. `entries` are the class's
 * own, and `unlisted` are those of the entity's classes that the file does not name.
 */
const planClass = (draft, { shareClass, holdings, entries = [], unlisted = [], nextSequence }) => {
  const { id: shareClassId, entityId } = shareClass;
  const entriesOf = entriesByHolder(entries);
  const unlistedEntriesOf = entriesByHolder(unlisted);
  // A newcomer may have bought from a holder whom the file leaves out, or be that holder misspelt.
  const listsEveryHolder = [...balancesOn(entries, END_OF_TIME).keys()].every((id) =>
    holdings.has(id),
  );
  const openings = [];

  const planHolding = ({ holder, isNewlyLinked }, values) => {
    const history = entriesOf(holder);
    if (history.length > 0) {
      const balance = balancesOn(history, values.asOf).get(holder.id) ?? 0;
      if (balance === values.shares) return isNewlyLinked ? 'update' : 'none';
      throw disagreement(balance, 'Record the issue, transfer or cancellation in the app.');
    }
    if (!listsEveryHolder) {
      const advice = 'Record the issue or transfer in the app, or list every holder of the class.';
      throw disagreement(0, advice);
    }
    if (shareClass.row) refuseRenamedClass(unlistedEntriesOf(holder), holder, values);
    const issue = {
      kind: 'issue',
      toHolderId: holder.id,
      shares: values.shares,
      effectiveOn: values.asOf,
    };
    const stored = { sequence: nextSequence(entityId) };
    openings.push(draft.create('shareTransactions', { entityId, shareClassId, ...issue }, stored));
    return 'create';
  };

  for (const holding of holdings.values()) {
    const { row, holder } = holding;
    draft.planRow(row, () => ({
      action: planHolding(holding, row.values),
      values: { ...row.values, holderType: holder.holderType },
      isLinked: Boolean(holder.holderEntityId),
      isNewClass: shareClass.row === row,
    }));
  }
  const problem = openings.length > 0 && ledgerProblem([...entries, ...openings]);
  if (problem) draft.report([...holdings.values()].at(-1).row, problem);
};

/** A row becomes an opening issue, or must agree with the ledger. It is never added on top. */
export const planShareholdings = (draft, rows, records) => {
  const { find, ownerOf } = entityFinder(records.entities);
  const classOf = classFinder(draft, records.shareClasses);
  const holderOf = holderFinder(draft, records, find);

  const holdingsByClass = new Map();
  for (const row of rows) {
    draft.attempt(row, () => {
      const entity = ownerOf(row.values);
      const shareClass = classOf(entity, row);
      const found = holderOf(row.values, entity);
      const holdings = holdingsByClass.get(shareClass) ?? new Map();
      const earlier = holdings.get(found.holder.id);
      if (earlier) {
        throw invalid({
          holderName: `${rowName(earlier.row)} has this holder in this class too. Give their total in one row.`,
        });
      }
      holdingsByClass.set(shareClass, holdings.set(found.holder.id, { row, ...found }));
    });
  }

  const counting = records.shareTransactions.filter(({ voidReason }) => !voidReason);
  const ledgers = groupBy(counting, ({ shareClassId }) => shareClassId);
  const listedIds = new Set([...holdingsByClass.keys()].map(({ id }) => id));
  const unlistedByEntity = groupBy(
    counting.filter(({ shareClassId }) => !listedIds.has(shareClassId)),
    ({ entityId }) => entityId,
  );
  const nextSequence = sequencer(records.shareTransactions);
  for (const [shareClass, holdings] of holdingsByClass) {
    const entries = ledgers.get(shareClass.id);
    const unlisted = unlistedByEntity.get(shareClass.entityId);
    planClass(draft, { shareClass, holdings, entries, unlisted, nextSequence });
  }
};
