import { END_OF_TIME } from '../dates.js';
import { groupBy } from '../lists.js';
import { Refusal } from '../refusal.js';
import { balancesOn } from '../shares/ledger.js';

const SUGGEST_DISSOLVING = 'To retire it, set its status to “dissolved”.';

const counts = (entry) => !entry.voidReason;

const involves = (entry, holderId) => [entry.fromHolderId, entry.toHolderId].includes(holderId);

const holdsShares = (holderId, entries, today) => {
  const own = entries.filter((entry) => involves(entry, holderId));
  return [...groupBy(own, (entry) => entry.shareClassId).values()].some((ledger) =>
    [today, END_OF_TIME].some((date) => balancesOn(ledger, date).has(holderId)),
  );
};

const OBSTACLES = {
  entities: (entity, { holders, shareTransactions, hasOpenTasks, today }) => {
    const elsewhere = shareTransactions.filter((entry) => entry.entityId !== entity.id);
    const isShareholder = holders.some(
      (holder) => holder.holderEntityId === entity.id && holdsShares(holder.id, elsewhere, today),
    );
    if (isShareholder) return `This entity still holds shares. ${SUGGEST_DISSOLVING}`;
    return hasOpenTasks && `This entity has open tasks. ${SUGGEST_DISSOLVING}`;
  },
  holders: (holder, { shareTransactions }) =>
    shareTransactions.some((entry) => involves(entry, holder.id)) &&
    'This holder is named in a share ledger, so it cannot be deleted.',
  shareClasses: (shareClass, { shareTransactions }) =>
    shareTransactions.some((entry) => entry.shareClassId === shareClass.id && counts(entry)) &&
    'This class has entries in the share ledger. Void them before you delete it.',
  documents: (document, { filings, hasOpenTasks }) => {
    if (hasOpenTasks) return 'This document has open tasks, so it cannot be deleted.';
    return (
      filings.some((filing) => filing.documentId === document.id) &&
      'This document is attached to a filing. Remove it from the filing first.'
    );
  },
};

/** Throws if other records still rest on this one. `related` need only hold those that name it. */
export const checkDeletion = (collection, record, related) => {
  const obstacle = OBSTACLES[collection]?.(record, {
    holders: [],
    shareTransactions: [],
    filings: [],
    ...related,
  });
  if (obstacle) throw new Refusal('in_use', obstacle);
};
