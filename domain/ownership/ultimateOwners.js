import { downThrough, holderIdsOf, reach, stakesAbove } from './chains.js';
import { votingControl } from './control.js';
import { largestFirst, votingFraction, withCertainRounding, ZERO } from './fractions.js';
import { nonVotingHoldings } from './stakes.js';
import { sumChains } from './sumChains.js';

const notHeldByEarlier = (ids, down) => {
  const held = new Set();
  return ids.filter((id) => !held.has(id) && reach(id, down, held));
};

/** Where the chains begin: a party with no voting holder, or a loop with none outside it. */
const topsOf = ({ parties, votingStakesIn }, ids, stakes) => {
  const down = downThrough(stakes);
  // Sifting from each end in turn leaves exactly one member of each top.
  return notHeldByEarlier(notHeldByEarlier(ids, down).reverse(), down)
    .reverse()
    .map((id) => ({
      ids: [...reach(id, (member) => holderIdsOf(votingStakesIn(member)))],
      kind: votingStakesIn(id).length > 0 ? 'loop' : parties.get(id).kind,
    }));
};

/**
 * Who ultimately holds an entity's votes, largest first, with the non-voting holdings on the way.
 * Before rounding, the `owners` add up to 100%. Any `kind` but `person` is a place where the records
 * end, and a `loop` has the `ids` of entities that hold all of one another's votes.
 */
export const ultimateOwners = (ownership, entityId) => {
  const stakes = stakesAbove(entityId, ownership.votingStakesIn);
  const ids = [...new Set([entityId, ...holderIdsOf(stakes)])];
  const nonVoting = nonVotingHoldings(ids.flatMap((id) => ownership.stakesIn(id)));
  if (stakes.length === 0) return { owners: [], nonVoting };

  const tops = topsOf(ownership, ids, stakes);
  const atTop = new Set(tops.flatMap((top) => top.ids));
  const links = stakes
    .filter((stake) => !atTop.has(stake.entityId))
    .map((stake) => ({ from: stake.entityId, to: stake.holderId, weight: votingFraction(stake) }));

  const owners = withCertainRounding(stakes, (arithmetic) => {
    const sums = sumChains(entityId, links, arithmetic);
    return tops
      .map((top) => [top, top.ids.map((id) => sums.get(id) ?? ZERO).reduce(arithmetic.add)])
      .sort(([, a], [, b]) => largestFirst(a, b))
      .map(([top, share]) => ({
        ...top,
        percent: arithmetic.percent(share),
        hasControl:
          top.kind !== 'loop' && votingControl(ownership, top.ids[0], entityId).hasControl,
      }));
  });
  return { owners, nonVoting };
};
