import { UNSPACED, wordsOf } from './terms.js';

const WORDS_BEFORE = 10;
const WORDS_AFTER = 24;
const MAX_LENGTH = 600;

const WRITTEN_WORD = new RegExp(
  `${UNSPACED.source}|(?:(?!${UNSPACED.source})[\\p{L}\\p{N}\\p{M}])+`,
  'gu',
);

const placedWords = (text) =>
  [...text.matchAll(WRITTEN_WORD)].flatMap(({ 0: written, index }) =>
    wordsOf(written).map((word) => ({ word, from: index, to: index + written.length })),
  );

const standsAt = (placed, start, { words, open }) =>
  words.every((word, offset) => {
    const found = placed[start + offset]?.word;
    return open && offset === words.length - 1 ? found?.startsWith(word) : found === word;
  });

/** Each place where a term stands, from its `first` word to its `last`, in order. */
const matchesIn = (placed, terms) =>
  placed.flatMap((_word, first) =>
    terms
      .filter((term) => standsAt(placed, first, term))
      .map((term) => ({ term, first, last: first + term.words.length - 1 })),
  );

const termCount = (matches) => new Set(matches.map(({ term }) => term)).size;

/** The earliest run of nearby matches that has the most different terms. */
const bestPassage = (matches, terms) => {
  let best = [];
  let end = 0;
  for (const [start, { first }] of matches.entries()) {
    while (matches[end]?.first < first + WORDS_AFTER) end += 1;
    const passage = matches.slice(start, end);
    if (termCount(passage) > termCount(best)) best = passage;
    if (termCount(best) === terms.length) break;
  }
  return best;
};

const withoutOverlaps = (ranges) => {
  const merged = [];
  for (const [from, to] of ranges) {
    const previous = merged.at(-1);
    if (previous && from <= previous[1] + 1) previous[1] = Math.max(previous[1], to);
    else merged.push([from, to]);
  }
  return merged;
};

const read = (lines, terms) => {
  const text = lines.replace(/\s+/g, ' ').trim();
  const placed = placedWords(text);
  return { text, placed, passage: bestPassage(matchesIn(placed, terms), terms) };
};

/** The part of a page that best shows the terms. Each of `marks` is a `[from, to]` within it. */
export const snippetOf = (page, terms) => {
  // A hyphen at the end of a line may join two words or split one.
  const readings = new Set([page.replaceAll('-\n', '-'), page.replaceAll('-\n', '')]);
  const [{ text, placed, passage }] = [...readings]
    .map((reading) => read(reading, terms))
    .sort((a, b) => termCount(b.passage) - termCount(a.passage));

  const first = passage[0]?.first ?? 0;
  const last = Math.max(first + WORDS_AFTER, ...passage.map((match) => match.last));
  const earliest = (placed[first]?.from ?? 0) - MAX_LENGTH / 4;
  const from = Math.max(first > WORDS_BEFORE ? placed[first - WORDS_BEFORE].from : 0, earliest);
  const to = Math.min(last < placed.length - 1 ? placed[last].to : text.length, from + MAX_LENGTH);

  const opening = from > 0 ? '… ' : '';
  const marks = passage
    .map((match) => [placed[match.first].from, Math.min(placed[match.last].to, to)])
    .filter(([start]) => start < to)
    .map((range) => range.map((position) => position - from + opening.length));
  return {
    snippet: `${opening}${text.slice(from, to)}${to < text.length ? ' …' : ''}`,
    marks: withoutOverlaps(marks),
  };
};
