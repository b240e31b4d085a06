import { differences } from './differences.js';

const MAX_BRIDGED_WORDS = 3;

const keysOf = (words) => words.map(({ key }) => key);

// A narrow cell or a long address wraps in the middle of a word. Two figures never become one.
const isOnlyWrapping = (...sides) => {
  const [before, after] = sides.map((words) =>
    words
      .map(({ key, space, startsLine }, index) => {
        const wraps = startsLine && !/^\d\d$/.test(words[index - 1]?.key.at(-1) + key[0]);
        return index === 0 || wraps ? key : space + key;
      })
      .join('')
      .replace(/(?<=\p{L}-) /gu, ''),
  );
  return before === after;
};

const sizeOf = ({ a, aEnd, b, bEnd }) => Math.max(aEnd - a, bEnd - b);

// A rewritten passage reads as one change, not as scraps around each "the" that it happens to keep.
const bridged = (changes, after) => {
  const bridges = (last, change) => {
    if (change.b - last.bEnd > MAX_BRIDGED_WORDS) return false;
    const kept = after.slice(last.bEnd, change.b);
    const isSlight =
      kept.length < Math.min(sizeOf(last), sizeOf(change)) ||
      kept.every(({ key }) => /^\p{P}$/u.test(key));
    return isSlight && !after.slice(last.bEnd, change.b + 1).some(({ opens }) => opens);
  };
  const merged = [];
  for (let change of changes) {
    while (merged.length > 0 && bridges(merged.at(-1), change)) {
      const { a, b } = merged.pop();
      change = { ...change, a, b };
    }
    merged.push(change);
  }
  return merged;
};

const breakStrength = (words, at) => {
  if (words[at]?.opens ?? true) return 3;
  if (!words[at].space) return 0;
  return /[.;:]/.test(words[at - 1].key) ? 2 : 1;
};

/** How far to move added or removed words, among equal readings, so that they make whole clauses. */
const bestShift = (words, from, to, [earliest, latest]) => {
  const canAdvance = (shift) => words[from + shift].key === words[to + shift].key;
  const strength = (shift) => breakStrength(words, from + shift) + breakStrength(words, to + shift);
  let best = 0;
  for (let shift = -1; shift >= earliest && canAdvance(shift); shift -= 1) {
    if (strength(shift) > strength(best)) best = shift;
  }
  for (let shift = 1; shift <= latest && canAdvance(shift - 1); shift += 1) {
    if (strength(shift) > strength(best)) best = shift;
  }
  return best;
};

const aligned = (changes, before, after) => {
  let previousEnd = 0;
  return changes.map(({ a, aEnd, b, bEnd }, index) => {
    const room = [previousEnd - b, (changes[index + 1]?.b ?? after.length) - bEnd];
    let shift = 0;
    if (a === aEnd) shift = bestShift(after, b, bEnd, room);
    if (b === bEnd) shift = bestShift(before, a, aEnd, room);
    previousEnd = bEnd + shift;
    return { a: a + shift, aEnd: aEnd + shift, b: b + shift, bEnd: previousEnd };
  });
};

// Where a clause was reworded and the next ones deleted, the full stop that stays is the first one's.
const byClause = (change, next, before) => {
  const { a, aEnd, b, bEnd } = change;
  const end = a + before.slice(a + 1, aEnd).findIndex(({ opens }) => opens);
  const keepsStop = end >= a && before[end].key === before[aEnd]?.key && next?.a !== aEnd;
  if (b === bEnd || !keepsStop) return change;
  return [
    { ...change, aEnd: end },
    { a: end + 1, aEnd: aEnd + 1, b: bEnd + 1, bEnd: bEnd + 1 },
  ];
};

/** The differences between two versions' words, cut as a reader would count them. */
export const changesBetween = (before, after) => {
  const changes = differences(keysOf(before), keysOf(after)).filter(
    ({ a, aEnd, b, bEnd }) => !isOnlyWrapping(before.slice(a, aEnd), after.slice(b, bEnd)),
  );
  return bridged(aligned(changes, before, after), after).flatMap((change, index, all) =>
    byClause(change, all[index + 1], before),
  );
};
