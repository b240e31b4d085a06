import { formatPercent, formatShortPercent } from '../shares/percent.js';

// A fraction is three BigInts, and its true value lies from low / over to high / over. It is exact
// until `over` outgrows the precision in use, which takes a long chain or a tangle of loops.
// An `over` of zero means that the precision was too low to bound it, and spreads like NaN.

export const ZERO = { low: 0n, high: 0n, over: 1n };
export const ONE = { low: 1n, high: 1n, over: 1n };

const FIRST_PRECISION_BITS = 128n;

// Reducing a longer fraction costs more than it saves.
const WORTH_REDUCING = 1n << 1024n;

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
    const divisor = low === high && over < WORTH_REDUCING ? greatestCommonDivisor(over, low) : 1n;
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

const bitsOf = (whole) => BigInt(whole.toString(2).length);

// By Cramer's rule, a sum's denominator is at most the product of the entities' total votes. So a
// sum, or a sum times one stake, is either on a half-way point or over 2^-bits away from it.
const separationBits = (stakes) => {
  const sizes = new Map(stakes.map(({ entityId, totalVotes }) => [entityId, bitsOf(totalVotes)]));
  const largest = [...sizes.values()].reduce((a, b) => (a > b ? a : b));
  return [...sizes.values()].reduce((a, b) => a + b, largest + bitsOf(20_000));
};

/**
 * Runs `calculate(arithmetic)` on these stakes at a rising precision, until each percentage that it
 * asked for either rounds one way or is proved to lie on a half-way point, which rounds up.
 */
export const withCertainRounding = (stakes, calculate) => {
  const separation = separationBits(stakes);
  for (let bits = FIRST_PRECISION_BITS; ; bits *= 4n) {
    let isCertain = true;
    const percent = ({ low, high, over }) => {
      const rounded = formatPercent(high, over);
      isCertain &&=
        over > 0n && (high - low <= over >> separation || formatPercent(low, over) === rounded);
      return rounded;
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
