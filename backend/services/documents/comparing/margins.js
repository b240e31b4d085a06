import { groupBy } from '../../../../domain/lists.js';

// In doubt a line is body text: a false change costs a glance, and a hidden one may cost the deal.
const MARGIN_POINTS = 72;
const PAGE_NUMBER_POINTS = 150;
const MIN_GAP_IN_LINES = 1.6;

const NUMBER = /\d+/g;
const PAGE_LABEL = /(\bpage (\d+|#)|#(?=\s?(of|\/)))(\s?(of|de|sur|\/)\s?\d+)?/gi;
const DECORATED_NUMBER = /^([-–—]\s?(\d+|[ivx]+)\s?[-–—]|[ivx]+|[A-Z]-\d{1,2})$/;
const PLAIN_NUMBER = /^\d+(\s?(of|\/)\s?\d+)?$/;

const shapeOf = (text) => text.replace(NUMBER, '#').replace(/\s/g, ' ');

/** Each page's top and bottom lines, as two lists that run inwards from the edge. */
const edgesOf = (pages) =>
  pages.flatMap(({ height, lines }, index) =>
    [(y) => y, (y) => height - y].map((depthOf, side) =>
      lines
        .filter((line) => !line.typed)
        .map((line) => ({ line, side, page: index + 1, depth: depthOf(line.y) }))
        .sort((a, b) => a.depth - b.depth),
    ),
  );

const numbersIn = ({ line }) => (line.text.match(NUMBER) ?? []).map(Number);

const runsOn = (one, other) => {
  const others = numbersIn(other);
  return numbersIn(one).every((number, at) =>
    [0, other.page - one.page].includes(others[at] - number),
  );
};

/** Lines that recur in one place, alike but for numbers that keep step with the page. */
const recurring = (edges) => {
  const nearEdge = edges.flat().filter(({ depth }) => depth <= PAGE_NUMBER_POINTS);
  const placeOf = ({ line, side, depth }) => [side, Math.round(depth), shapeOf(line.text)].join();
  const firstOfRun = new Map();
  for (const group of groupBy(nearEdge, placeOf).values()) {
    for (const [index, entry] of group.slice(1).entries()) {
      const previous = group[index];
      if (entry.page === previous.page || !runsOn(previous, entry)) continue;
      const first = firstOfRun.get(previous) ?? { ...previous, next: entry };
      firstOfRun.set(previous, first).set(entry, first);
    }
  }
  return firstOfRun;
};

const countsPages = (run) => Boolean(run) && run.line.text !== run.next.line.text;

const withoutPageNumber = ({ line, page, next }) => {
  const following = next ? numbersIn(next) : [];
  return line.text
    .replace(NUMBER, (digits) =>
      following.shift() > Number(digits) && digits <= page ? '#' : digits,
    )
    .replace(PAGE_LABEL, '')
    .replace(/\s+/g, ' ')
    .trim();
};

const marginLines = (edge, runs, knownShapes) => {
  const isPageNumber = (entry) => {
    const { line, page, depth } = entry;
    const counts = countsPages(runs.get(entry));
    if (PLAIN_NUMBER.test(line.text)) {
      const number = parseInt(line.text, 10);
      return counts ? number <= page : number === page && depth <= PAGE_NUMBER_POINTS;
    }
    const isLabel = DECORATED_NUMBER.test(line.text) || line.text.replace(PAGE_LABEL, '') === '';
    return isLabel && (counts || depth <= MARGIN_POINTS);
  };
  const isRunning = (entry) =>
    entry.depth <= MARGIN_POINTS && (runs.has(entry) || knownShapes.has(shapeOf(entry.line.text)));
  const isSetApart = ({ depth, line }, inner) =>
    !inner || inner.depth - depth >= MIN_GAP_IN_LINES * line.size;

  let count = 0;
  for (const [index, entry] of edge.entries()) {
    if (!isPageNumber(entry) && !isRunning(entry)) break;
    if (isPageNumber(entry) || isSetApart(entry, edge[index + 1])) count = index + 1;
    if (entry.depth > MARGIN_POINTS) break;
  }
  return edge
    .slice(0, count)
    .map((entry) => [
      entry.line,
      isPageNumber(entry) ? '' : withoutPageNumber(runs.get(entry) ?? entry),
    ]);
};

/** For each version's pages, a Map from its header and footer lines to their words, less the page number. */
export const findMargins = (versions) => {
  const edges = versions.map(edgesOf);
  const runs = edges.map(recurring);
  return versions.map((pages, index) => {
    // Nothing recurs on a single page, so it is told by what runs in the other version.
    const lent = pages.length === 1 ? [...runs[1 - index].keys()] : [];
    const knownShapes = new Set(lent.map(({ line }) => shapeOf(line.text)));
    return new Map(edges[index].flatMap((edge) => marginLines(edge, runs[index], knownShapes)));
  });
};
