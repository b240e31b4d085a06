import { formatShortPercent } from '../shares/percent.js';
import { hasVotes } from './stakes.js';

/** What an edge says. `say(key, values)` supplies the words. */
export const stakeLabel = (stake, say) => {
  const { votes, totalVotes, nonVoting, nonVotingClassCount, isSoleHolder } = stake;
  if (hasVotes(stake)) {
    const percent = formatShortPercent(votes, totalVotes);
    // A bare "100%" always means every share.
    return votes === totalVotes && !isSoleHolder ? say('edge.ofVotes', { percent }) : percent;
  }

  const classes = nonVoting.map(({ className, shares, totalShares }) => {
    const percent = formatShortPercent(shares, totalShares);
    return nonVotingClassCount > 1 ? say('edge.ofClass', { percent, className }) : percent;
  });
  return say('edge.nonVoting', { classes: classes.join(', ') });
};
