const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]`;
const LETTERS = String.raw`(?:(?!${UNSPACED})[\p{L}\p{M}\p{N}])+`;

// "(iv)", "$250,000.00", "twenty-four" and a rule of dots are each one word, as is any other sign.
const WORD = new RegExp(
  String.raw`\(\w{1,4}\)|\p{Sc}?${LETTERS}(?:(?:[-‐‑'’]|(?<=\d)[.,](?=\d))${LETTERS})*%?|([._])\1{2,}|\S`,
  'gu',
);

const LOOKALIKES = { '‘': "'", '’': "'", '“': '"', '”': '"', '‐': '-', '‑': '-' };

const keyOf = (text) => text.replace(/[‘’“”‐‑]/g, (sign) => LOOKALIKES[sign]);

const NO_SPACE_AFTER = new RegExp(String.raw`(\S[-–—/]|[([$]|${UNSPACED})$`, 'u');

const wordsOfLine = (line, previous) => {
  const lineBreak = !line.opens && NO_SPACE_AFTER.test(previous.text.slice(-2)) ? '' : ' ';
  return Array.from(line.text.matchAll(WORD), ({ 0: text, 1: rule, index }) => ({
    text,
    key: rule ? rule.repeat(3) : keyOf(text),
    space: index === 0 ? lineBreak : line.text[index - 1].replace(/\S/, ''),
    bold: line.bold.some(([from, to]) => index >= from && index < to),
    page: line.shownOn?.findLast(([from]) => from <= index)[1] ?? line.page,
    centred: line.centred,
    startsLine: index === 0,
    opens: index === 0 && line.opens,
  }));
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
  const versions = flows.map((lines) =>
    lines.flatMap((line, at) => wordsOfLine(line, lines[at - 1])),
  );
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
