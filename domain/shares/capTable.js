import { groupBy, indexById } from '../lists.js';
import { balancesOn } from './ledger.js';
import { formatPercent, NO_PERCENT } from './percent.js';
import { votesPerShareOn } from './votes.js';

/**
 * One entity's shares and votes at the end of `date`, largest holding first.
 * Votes are BigInts, because shares times votes per share can pass 2^53.
 */
export const capTableOn = ({ shareClasses, shareTransactions }, date) => {
  const ledgers = groupBy(shareTransactions, (entry) => entry.shareClassId);
  const votesByHolder = new Map();
  let totalVotes = 0n;

  const classes = shareClasses.map((shareClass) => {
    const votesPerShare = votesPerShareOn(shareClass, date);
    const holdings = [...balancesOn(ledgers.get(shareClass.id) ?? [], date)]
      .map(([holderId, shares]) => ({
        holderId,
        shares,
        votes: BigInt(shares) * BigInt(votesPerShare),
      }))
      .sort((a, b) => b.shares - a.shares);
    for (const { holderId, votes } of holdings) {
      votesByHolder.set(holderId, (votesByHolder.get(holderId) ?? 0n) + votes);
      totalVotes += votes;
    }
    const totalShares = holdings.reduce((sum, { shares }) => sum + shares, 0);
    return { shareClass, votesPerShare, totalShares, holdings };
  });

  const hasRecords = shareTransactions.some(
    (entry) => !entry.voidReason && entry.effectiveOn <= date,
  );
  return { classes, votesByHolder, totalVotes, hasRecords };
};

export const formatVotingPercent = (votes, totalVotes) =>
  votes > 0 ? formatPercent(votes, totalVotes) : NO_PERCENT;

/** The cap table as a flat list of Shareholding records. */
export const shareholdingsOn = (book, date) => {
  const holders = indexById(book.holders);
  return capTableOn(book, date).classes.flatMap(({ shareClass, holdings }) =>
    holdings.map(({ holderId, shares }) => {
      const { holderType, holderName, holderEntityId } = holders.get(holderId);
      return {
        id: `${shareClass.id}:${holderId}`,
        entityId: shareClass.entityId,
        shareClassId: shareClass.id,
        holderId,
        holderType,
        holderName,
        holderEntityId,
        shares,
      };
    }),
  );
};
