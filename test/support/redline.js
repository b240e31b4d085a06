const MARKS = { deleted: ['[-', '-]'], inserted: ['{+', '+}'] };

/** A comparison's paragraphs as text, with [-deleted-] and {+inserted+} words. */
export const marked = ({ paragraphs }) =>
  paragraphs.map(({ runs }) =>
    runs.map(({ text, kind }) => MARKS[kind]?.join(text) ?? text).join(''),
  );

/** Each change as `{page, deleted, inserted}`. */
export const changesIn = ({ paragraphs }) => {
  const changes = [];
  for (const { page, runs } of paragraphs) {
    for (const { text, kind, change } of runs.filter((run) => run.kind)) {
      changes[change] ??= { page, deleted: '', inserted: '' };
      changes[change][kind] += text;
    }
  }
  return changes;
};
