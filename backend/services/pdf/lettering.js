import bidiFactory from 'bidi-js';
import { embedFont } from './fonts.js';

const bidi = bidiFactory();
const graphemes = new Intl.Segmenter('en');

// The East Asian font has other scripts too, but would join their letters wrongly.
export const EAST_ASIAN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\uff00-\uffef]/u;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;

const inVisualOrder = (runs, text, levels) => {
  const order = bidi.getReorderedIndices(text, levels);
  return runs.sort((a, b) => order.indexOf(a.index) - order.indexOf(b.index));
};

/**
 * Sets lines of text in any script. A `style` is `{font, size, color}`. A letter that no font has
 * is written as its Unicode number, never as a blank, and its word is noted in `unprintable`.
 */
export const createLettering = async (pdf, everyText) => {
  const names = ['sans', 'sansBold', 'serif', ...(EAST_ASIAN.test(everyText) ? ['eastAsian'] : [])];
  const fonts = {};
  for (const name of names) {
    const font = await embedFont(pdf, name);
    fonts[name] = { font, letters: new Set(font.getCharacterSet()) };
  }
  const unprintable = new Set();

  const fontFor = (letter, preferred = 'sans') =>
    (EAST_ASIAN.test(letter) ? [preferred, 'sans', 'eastAsian'] : [preferred, 'sans'])
      .map((name) => fonts[name])
      .find(({ letters }) => [...letter].every((part) => letters.has(part.codePointAt(0))))?.font;

  const printable = (text) =>
    text.replace(/\S*[^\0-\x7f]\S*/g, (word) =>
      word.replace(/./gu, (letter) => {
        if (fontFor(letter)) return letter;
        unprintable.add(word);
        return `[U+${letter.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
      }),
    );

  // fontkit reverses a run by its script, so a letter whose script and direction differ stands alone.
  const runsOf = (line, preferred) => {
    if (/^[ -~]*$/.test(line)) return [{ text: line, font: fonts[preferred].font }];
    const text = printable(line);
    const levels = bidi.getEmbeddingLevels(text, 'ltr');
    const runs = [];
    for (const { segment, index } of graphemes.segment(text)) {
      const isReversed = levels.levels[index] % 2 === 1;
      const joins = segment === ' ' || isReversed === RIGHT_TO_LEFT.test(segment);
      const font = fontFor(segment, preferred) ?? fonts.eastAsian.font;
      const letter = (isReversed && bidi.getMirroredCharacter(segment)) || segment;
      const last = runs.at(-1);
      if (joins && last?.joins && last.font === font && last.isReversed === isReversed) {
        last.text += letter;
      } else runs.push({ text: letter, font, index, joins, isReversed });
    }
    return inVisualOrder(runs, text, levels);
  };

  const widthOf = (line, { font, size }) =>
    runsOf(line, font).reduce((sum, run) => sum + run.font.widthOfTextAtSize(run.text, size), 0);

  /** `align` is the share of the line that lies left of `x`: 0, 0.5 or 1. */
  const draw = (page, line, style, { x, y, align = 0 }) => {
    let left = align ? x - align * widthOf(line, style) : x;
    for (const { text, font } of runsOf(line, style.font)) {
      page.drawText(text, { x: left, y, font, size: style.size, color: style.color });
      left += font.widthOfTextAtSize(text, style.size);
    }
  };

  /** Breaks between words, and inside one only if it is wider than the room. */
  const wrap = (text, style, room) =>
    printable(text)
      .split('\n')
      .flatMap((paragraph) => {
        const lines = [''];
        const fits = (line) => widthOf(line.trim(), style) <= room;
        for (const word of paragraph.match(/\S+/g) ?? []) {
          const pieces = fits(word)
            ? [word]
            : [...graphemes.segment(word)].map((one) => one.segment);
          for (const [index, piece] of pieces.entries()) {
            const longer = `${lines.at(-1)}${index === 0 ? ' ' : ''}${piece}`;
            if (fits(longer)) lines[lines.length - 1] = longer.trim();
            else lines.push(piece);
          }
        }
        return lines;
      });

  return { draw, wrap, widthOf, unprintable };
};
