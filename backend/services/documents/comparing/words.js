const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]`;
const LETTERS = String.raw`(?:[A-Za-z\d]|(?![\0-\x7f]|${UNSPACED})[\p{L}\p{M}\p{N}])+`;

// "(iv)", "$250,000.00", "twenty-four" and a rule of dots are each one word, as is any other sign.
const WORD = new RegExp(
  String.raw`\(\w{1,4}\)|\p{Sc}?${LETTERS}(?:(?:[-‐‑'’]|(?<=\d)[.,](?=\d))${LETTERS})*%?|([._])\1{2,}|\S`,
  'gu',
);

const LOOKALIKES = { '‘': "'", '’': "'", '“': '"', '”': '"', '‐': '-', '‑': '-' };

const keyOf = (text) => text.replace(/[‘’“”‐‑]/g, (sign) => LOOKALIKES[sign]);

const NO_SPACE_AFTER = new RegExp(String.raw`(\S[-–—/]|[([$]|${UNSPACED})$`, 'u');

const wordsOfFlow = (lines) => {
  const words = [];
  for (const [at, line] of lines.entries()) {
    const { text, bold, shownOn } = line;
    const lineBreak = !line.opens && NO_SPACE_AFTER.test(lines[at - 1].text.slice(-2)) ? '' : ' ';
    const keys = keyOf(text);
    let end = 0;
    for (const key of keys.match(WORD)) {
      const start = keys.indexOf(key, end);
      words.push({
        text: keys === text ? key : text.slice(start, start + key.length),
        key: key[0] === '.' || key[0] === '_' ? key.slice(0, 3) : key,
        space: start === 0 ? lineBreak : text.slice(end, start),
        bold: bold.some(([from, to]) => start >= from && start < to),
        page: shownOn?.findLast(([from]) => from <= start)[1] ?? line.page,
        centred: line.centred,
        startsLine: start === 0,
        opens: start === 0 && line.opens,
      });
      end = start + key.length;
    }
  }
  return words;
};

const isBrokenAt = (head, hyphen, tail) =>
  tail.startsLine &&
  hyphen?.key === '-' &&
  !hyphen.space &&
  /^[\p{L}\p{N}]{2}$/u.test(head.text.at(-1) + tail.text[0]);

// A hyphen that ends a line may be the word's own or the typesetter's. Its other uses tell which.
const mend = (head, tail, vocabulary) => {
  const [hyphenated, joined] = [`${head.key}-${tail.key}`, head.key + tail.key];
  const isOwn = vocabulary.has(hyphenated) || /\d/.test(joined);
  const text = [head.text, tail.text].join(isOwn || !vocabulary.has(joined) ? '-' : '');
  return { ...head, text, key: isOwn ? hyphenated : joined };
};

/** Each version's words, from its flow of lines. Words are the same if their `key` is. */
export const wordsOf = (flows) => {
  const versions = flows.map(wordsOfFlow);
  const vocabulary = new Set();
  for (const words of versions) for (const { key } of words) vocabulary.add(key);

  return versions.map((words) => {
    const mended = [];
    for (const word of words) {
      const isBroken = isBrokenAt(mended.at(-2), mended.at(-1), word);
      mended.push(isBroken ? mend(mended.splice(-2)[0], word, vocabulary) : word);
    }
    return mended;
  });
};
