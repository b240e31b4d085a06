const CONTEXT_PARAGRAPHS = 2;

// A longer paragraph is cut, at a sentence if it has one, so that going to it shows its change.
const LONG_PARAGRAPH_WORDS = 120;

const SPACES = { '': '', ' ': ' ', '\t': '\u2003' };

const createWriter = () => {
  const paragraphs = [];
  let length = 0;
  let previous;

  const append = (text, { bold, kind, change }) => {
    const { runs } = paragraphs.at(-1);
    const run = runs.at(-1);
    if (run && run.bold === bold && run.kind === kind && run.change === change) run.text += text;
    else if (text) runs.push({ text, bold, kind, change });
  };

  const write = (word, { page = word.page, opens = word.opens, kind, change } = {}) => {
    const limit = LONG_PARAGRAPH_WORDS * (previous?.key === '.' && word.space ? 1 : 2);
    const style = { bold: word.bold || undefined, kind, change };
    if (opens || page !== paragraphs.at(-1)?.page || length >= limit) {
      paragraphs.push({ page, centred: word.centred || undefined, runs: [] });
      length = 0;
    } else {
      const run = paragraphs.at(-1).runs.at(-1);
      const replaces = kind === 'inserted' && run.kind === 'deleted';
      const continues = run.kind === kind && run.change === change;
      append(replaces ? ' ' : SPACES[word.space], continues ? run : {});
    }
    append(word.text, style);
    length += 1;
    previous = word;
  };

  return { paragraphs, write };
};

const markUp = (before, after, changes) => {
  const { paragraphs, write } = createWriter();
  let written = 0;
  let runsOnAt;
  const keepUpTo = (end) => {
    for (let at = written; at < end; at += 1) {
      write(after[at], { opens: after[at].opens && at !== runsOnAt });
    }
  };

  for (const [change, { a, aEnd, b, bEnd }] of changes.entries()) {
    keepUpTo(b);
    const [deleted, inserted] = [before.slice(a, aEnd), after.slice(b, bEnd)];
    // Deleted words take the page of the place where they would have stood.
    const { page } = inserted[0] ?? after[b - 1] ?? after[b];
    const opensBoth = deleted[0]?.opens && !deleted.slice(1).some((word) => word.opens);
    deleted.forEach((word) => write(word, { page, kind: 'deleted', change }));
    inserted.forEach((word, index) => {
      const opens = word.opens && !(index === 0 && opensBoth);
      write(word, { opens, kind: 'inserted', change });
    });
    written = bEnd;
    // A paragraph that lost its first words goes on from them.
    if (b === bEnd && !before[aEnd]?.opens) runsOnAt = b;
  }
  keepUpTo(after.length);
  return paragraphs;
};

/**
 * The changed paragraphs and those around them, each `{page, runs, centred, afterGap}`. A run is
 * `{text, bold}`, and one that changed also has its `kind` and the number of its `change`, from 0.
 */
export const redlineOf = (before, after, changes) => {
  const paragraphs = markUp(before, after, changes);
  const isChanged = paragraphs.map(({ runs }) => runs.some(({ kind }) => kind));
  const isShown = (at) =>
    isChanged
      .slice(Math.max(0, at - CONTEXT_PARAGRAPHS), at + CONTEXT_PARAGRAPHS + 1)
      .includes(true);
  return paragraphs.flatMap((paragraph, at) => {
    if (!isShown(at)) return [];
    return at > 0 && !isShown(at - 1) ? { ...paragraph, afterGap: true } : paragraph;
  });
};
