import { formatPercent, formatShortPercent } from '../shares/percent.js';

// A fraction is three BigInts, and its true value lies from low / over to high / over. It is exact
// until `over` outgrows the precision in use, which takes a long chain or a tangle of loops.
// An `over` of zero means that the precision was too low to bound it, and spreads like NaN.

export const ZERO = { low: 0n, high: 0n, over: 1n };
export const ONE = { low: 1n, high: 1n, over: 1n };

const FIRST_PRECISION_BITS = 128n;

export const votingFraction = ({ votes, totalVotes }) => ({
  low: votes,
  high: votes,
  over: totalVotes,
});

const greatestCommonDivisor = (first, second) => {
  let [a, b] = [first, second];
  while (b > 0n) [a, b] = [b, a % b];
  return a;
};

const arithmeticTo = (bits) => {
  const limit = 1n << bits;

  const within = (low, high, over) =>
    over > limit
      ? { low: (low * limit) / over, high: (high * limit + over - 1n) / over, over: limit }
      : { low, high, over };

  const fraction = (low, high, over) => {
    if (over === 0n) return { low: 0n, high: 0n, over };
    const divisor = low === high ? greatestCommonDivisor(over, low) : 1n;
    return within(low / divisor, high / divisor, over / divisor);
  };

  return {
    add: (a, b) =>
      fraction(a.low * b.over + b.low * a.over, a.high * b.over + b.high * a.over, a.over * b.over),

    multiply: (a, b) => fraction(a.low * b.low, a.high * b.high, a.over * b.over),

    /** 1 + x + x² + …, which is 1 / (1 − x). */
    repeat: ({ low, high, over }) => {
      const [most, least] = [over - low, high < over ? over - high : 0n];
      return fraction(over * least, over * most, least * most);
    },
  };
};

const roundsOneWay = ({ low, high, over }) =>
  over > 0n && (low === high || formatPercent(low, over) === formatPercent(high, over));

/**
 * Runs `calculate(arithmetic)` at a rising precision until no percentage that it asked for could
 * round either way. One that lies on a half-way point is therefore worked out exactly.
 */
export const withCertainRounding = (calculate) => {
  for (let bits = FIRST_PRECISION_BITS; ; bits *= 4n) {
    let isCertain = true;
    const percent = (value) => {
      isCertain &&= roundsOneWay(value);
      return formatPercent(value.low, value.over);
    };
    const shortPercent = (value) => {
      const rounded = percent(value);
      return value.low === value.high ? formatShortPercent(value.low, value.over) : rounded;
    };
    const result = calculate({ ...arithmeticTo(bits), percent, shortPercent });
    if (isCertain) return result;
  }
};

export const largestFirst = (a, b) => Number(b.low * a.over - a.low * b.over);
