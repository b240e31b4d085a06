import { fold } from '../text.js';
import { text } from '../validation.js';

export const MAX_QUERY_LENGTH = 200;

export const queryText = text(MAX_QUERY_LENGTH);

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
export const UNSPACED = /[\u3040-\u9fff]/g;

// A tablet's keyboard curls quotation marks as they are typed.
const TERM = /["“”„«»]([^"“”„«»]*)(["“”„«»])?|[^\s"“”„«»]+/g;

/** Words without case, accents or punctuation. The database's `plain_words` gives the same. */
export const wordsOf = (value) =>
  fold(value.replaceAll('™', ' '))
    .replaceAll('ς', 'σ')
    .replace(UNSPACED, ' $& ')
    .match(/[\p{L}\p{Nd}]+/gu) ?? [];

/**
 * What a name must hold to match a query. Each term is `words` in a row. Unless quotation marks
 * close it, it is `open`: its last word may be the start of a longer one.
 */
export const termsOf = (query) =>
  [...query.matchAll(TERM)]
    .map(([whole, quoted, closed]) => ({ words: wordsOf(quoted ?? whole), open: !closed }))
    .filter(({ words }) => words.length > 0);

/** The terms for running text, where "100" must not find 1000, nor "of" every officer. */
export const forPages = (terms) =>
  terms.map(({ words, open }) => ({ words, open: open && /\p{L}{3}$/u.test(words.at(-1)) }));

/** What a text's words, each between single spaces, contain if they match the term. */
export const needleOf = ({ words, open }) => ` ${words.join(' ')}${open ? '' : ' '}`;

export const haystackOf = (value) => ` ${wordsOf(value).join(' ')} `;

/** Returns a test for haystacks that hold every term. */
export const holdsTerms = (terms) => {
  const needles = terms.map(needleOf);
  return (haystack) => needles.length > 0 && needles.every((needle) => haystack.includes(needle));
};
