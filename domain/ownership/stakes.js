import { groupBy } from '../lists.js';
import { capTableOn } from '../shares/capTable.js';
import { formatPercent } from '../shares/percent.js';

// `elsewhere` is an entity whose own records are kept under another client.
const kindOf = ({ holderType, holderEntityId }) => {
  if (holderType === 'person') return 'person';
  return holderEntityId ? 'elsewhere' : 'outside';
};

const stakesInEntity = (entityId, { classes, votesByHolder, totalVotes }, partyIds) => {
  const nonVoting = classes.filter((each) => each.votesPerShare === 0 && each.totalShares > 0);
  const nonVotingByHolder = groupBy(
    nonVoting.flatMap(({ shareClass, totalShares, holdings }) =>
      holdings.map((holding) => ({ ...holding, className: shareClass.name, totalShares })),
    ),
    (holding) => holding.holderId,
  );
  return [...votesByHolder].map(([holderId, votes]) => ({
    holderId: partyIds.get(holderId) ?? holderId,
    entityId,
    votes,
    totalVotes,
    nonVoting: nonVotingByHolder.get(holderId) ?? [],
    nonVotingClassCount: nonVoting.length,
    isSoleHolder: votesByHolder.size === 1,
  }));
};

export const hasVotes = (stake) => stake.votes > 0n;

/**
 * Who holds what in a client's structure at the end of `date`. A party is one of its entities or
 * any other holder, and a stake is all that one party holds in one entity, over every class.
 */
export const ownershipOn = ({ entities, holders, shareClasses, shareTransactions }, date) => {
  const parties = new Map(
    entities.map((entity) => [
      entity.id,
      { id: entity.id, kind: 'entity', name: entity.legalName, entity },
    ]),
  );
  const partyIds = new Map();
  for (const holder of holders) {
    const id = holder.holderEntityId ?? holder.id;
    partyIds.set(holder.id, id);
    if (!parties.has(id)) parties.set(id, { id, kind: kindOf(holder), name: holder.holderName });
  }

  const classes = groupBy(shareClasses, (shareClass) => shareClass.entityId);
  const entries = groupBy(shareTransactions, (entry) => entry.entityId);
  const stakes = entities.flatMap(({ id }) => {
    const book = { shareClasses: classes.get(id) ?? [], shareTransactions: entries.get(id) ?? [] };
    return stakesInEntity(id, capTableOn(book, date), partyIds);
  });

  // A pending entry can name a holder that a colleague has just deleted.
  for (const { holderId: id } of stakes) {
    if (!parties.has(id)) parties.set(id, { id, kind: 'outside', name: '—' });
  }

  const byHolder = groupBy(stakes, (stake) => stake.holderId);
  const byEntity = groupBy(stakes, (stake) => stake.entityId);
  const stakesIn = (entityId) => byEntity.get(entityId) ?? [];
  return {
    parties,
    stakesOf: (holderId) => byHolder.get(holderId) ?? [],
    stakesIn,
    votingStakesIn: (entityId) => stakesIn(entityId).filter(hasVotes),
  };
};

/** One row for each non-voting class in these stakes. */
export const nonVotingHoldings = (stakes) =>
  stakes.flatMap(({ holderId, entityId, nonVoting }) =>
    nonVoting.map(({ className, shares, totalShares }) => ({
      holderId,
      entityId,
      className,
      percent: formatPercent(shares, totalShares),
    })),
  );
