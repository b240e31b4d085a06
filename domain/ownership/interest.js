import { formatShortPercent } from '../shares/percent.js';
import { stakesBetween } from './chains.js';
import { votingControl } from './control.js';
import { largestFirst, votingFraction, withCertainRounding } from './fractions.js';
import { nonVotingHoldings } from './stakes.js';
import { sumChains } from './sumChains.js';

const votingInterest = (ownership, holderId, entityId) => {
  const stakes = stakesBetween(holderId, entityId, ownership.votingStakesIn);
  const lastSteps = stakes.filter((stake) => stake.entityId === entityId);
  if (lastSteps.length === 0) return null;

  const { hasControl, votes } = votingControl(ownership, holderId, entityId);
  const links = stakes.map((stake) => ({
    from: stake.holderId,
    to: stake.entityId,
    weight: votingFraction(stake),
  }));

  return withCertainRounding(stakes, (arithmetic) => {
    const { multiply, percent, shortPercent } = arithmetic;
    const interests = sumChains(holderId, links, arithmetic);
    const parts = lastSteps
      .map((stake) => [stake, multiply(interests.get(stake.holderId), votingFraction(stake))])
      .sort(([, a], [, b]) => largestFirst(a, b))
      .map(([stake, product]) => ({
        viaId: stake.holderId,
        factors: [interests.get(stake.holderId), votingFraction(stake)].map(shortPercent),
        percent: percent(product),
      }));
    return {
      percent: percent(interests.get(entityId)),
      parts,
      hasControl,
      commanded: votes > 0n ? formatShortPercent(votes, lastSteps[0].totalVotes) : null,
    };
  });
};

/**
 * What one party has in an entity, over the whole structure.
 *
 *   voting     null where no chain carries votes. Otherwise the effective `percent`, its `parts`
 *              (one for each direct holder that it comes through), `hasControl`, and the share of
 *              the votes `commanded` by the party and what it controls
 *   stakes     every stake on a chain between the two
 *   nonVoting  the non-voting holdings in the entity and on those chains
 */
export const interestIn = (ownership, holderId, entityId) => {
  const stakes = stakesBetween(holderId, entityId, ownership.stakesIn);
  return {
    holderId,
    entityId,
    voting: votingInterest(ownership, holderId, entityId),
    stakes,
    nonVoting: nonVotingHoldings([...new Set([...ownership.stakesIn(entityId), ...stakes])]),
  };
};
