const collator = new Intl.Collator('en', { sensitivity: 'base', numeric: true });

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};

/** Text without case or accents, for matching what people type against what is stored. */
export const fold = (value) =>
  value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[‘’]/g, "'");

/** Returns a test for texts that hold every word of the query. */
export const matcherFor = (query) => {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (value) => {
    const folded = fold(value);
    return words.every((word) => folded.includes(word));
  };
};

export const compareNames = (a, b) => collator.compare(a, b);
