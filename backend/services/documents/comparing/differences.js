import { diffArrays } from 'diff';

// Myers' algorithm takes the square of the number of edits, which is hours for two long, unrelated
// texts. So phrases that occur once in each text are matched first, and it gets only the gaps.
const PHRASE_LENGTHS = [12, 4];
const MAX_EDITS_IN_GAP = 2000;
const MAX_STEPS = 5 * MAX_EDITS_IN_GAP ** 2;

const REPEATED = -1;

const uniquePhrases = (ids, from, to, length) => {
  const places = new Map();
  for (let start = from; start + length <= to; start += 1) {
    let hash = 0;
    for (let at = start; at < start + length; at += 1) {
      hash = Math.imul(hash ^ (hash >>> 15) ^ ids[at], 0x9e3779b1);
    }
    places.set(hash, places.has(hash) ? REPEATED : start);
  }
  return places;
};

/** The longest chain of `{a, b}`, given in order of `a`, in which `b` rises too. */
const longestChain = (matches) => {
  const ends = [];
  for (const match of matches) {
    let [low, high] = [0, ends.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ends[middle].b < match.b) low = middle + 1;
      else high = middle;
    }
    match.previous = ends[low - 1];
    ends[low] = match;
  }
  const chain = [];
  for (let link = ends.at(-1); link; link = link.previous) chain.push(link);
  return chain.reverse();
};

const anchorsIn = (first, second, { a, aEnd, b, bEnd }, length) => {
  const inSecond = uniquePhrases(second, b, bEnd, length);
  const matches = [];
  uniquePhrases(first, a, aEnd, length).forEach((place, hash) => {
    const other = inSecond.get(hash) ?? REPEATED;
    if (place === REPEATED || other === REPEATED) return;
    let same = 0;
    while (same < length && first[place + same] === second[other + same]) same += 1;
    if (same === length) matches.push({ a: place, b: other, previous: undefined });
  });
  return longestChain(matches);
};

const trimmed = (first, second, { a, aEnd, b, bEnd }) => {
  const hasBoth = () => a < aEnd && b < bEnd;
  while (hasBoth() && first[a] === second[b]) [a, b] = [a + 1, b + 1];
  while (hasBoth() && first[aEnd - 1] === second[bEnd - 1]) [aEnd, bEnd] = [aEnd - 1, bEnd - 1];
  return { a, aEnd, b, bEnd };
};

const splitAtAnchors = (first, second, gap, length) => {
  const gaps = [];
  let { a, b } = gap;
  for (const anchor of [...anchorsIn(first, second, gap, length), { a: gap.aEnd, b: gap.bEnd }]) {
    if (anchor.a > a || anchor.b > b) {
      gaps.push(trimmed(first, second, { a, aEnd: anchor.a, b, bEnd: anchor.b }));
    }
    [a, b] = [anchor.a + 1, anchor.b + 1];
  }
  return gaps;
};

const spansOf = (edits, { a, b }) => {
  const spans = [];
  for (const { added, removed, count } of edits) {
    const ends = { aEnd: added ? a : a + count, bEnd: removed ? b : b + count };
    const last = spans.at(-1);
    if (added || removed) {
      if (last?.aEnd === a && last.bEnd === b) Object.assign(last, ends);
      else spans.push({ a, b, ...ends });
    }
    [a, b] = [ends.aEnd, ends.bEnd];
  }
  return spans;
};

/**
 * Where two lists of words differ, in order: words `a` up to `aEnd` of the first became words `b` up
 * to `bEnd` of the second. A gap too tangled to match up in bounded work is replaced whole.
 */
export const differences = (...lists) => {
  const ids = new Map();
  const idOf = (word) => ids.get(word) ?? ids.set(word, ids.size + 1).size;
  const [first, second] = lists.map((words) => words.map(idOf));

  let gaps = [trimmed(first, second, { a: 0, aEnd: first.length, b: 0, bEnd: second.length })];
  for (const length of PHRASE_LENGTHS) {
    gaps = gaps.flatMap((gap) => splitAtAnchors(first, second, gap, length));
  }

  let stepsLeft = MAX_STEPS;
  const comparator = (left, right) => {
    stepsLeft -= 1;
    return left === right;
  };
  return gaps.flatMap((gap) => {
    const sides = [first.slice(gap.a, gap.aEnd), second.slice(gap.b, gap.bEnd)];
    const maxEditLength = stepsLeft > 0 ? MAX_EDITS_IN_GAP : 20;
    const edits = diffArrays(...sides, { comparator, maxEditLength });
    return edits ? spansOf(edits, gap) : gap;
  });
};
