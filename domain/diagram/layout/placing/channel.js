import { cheapest, sumOf } from '../numbers.js';
import { LINE_GAP } from '../spacing.js';

// A wire is one net's way across the gap between two rows: down at `x`, along a level run, and
// down again at each of its `drops`, `{x, links}`, which go from left to right.

const isNear = (a, b) => Math.abs(a - b) < LINE_GAP;

const toRun = ({ x, drops }) => ({
  x,
  drops,
  left: Math.min(x, drops[0].x),
  right: Math.max(x, drops[drops.length - 1].x),
});

const covers = ({ left, right }, x) => Number(left <= x && x <= right);

const crossings = (upper, lower) =>
  covers(upper, lower.x) + sumOf(upper.drops, ({ x }) => covers(lower, x));

const OVERLAP = 1e9;

/** What it costs to put `upper` above `lower`, and not below it. */
const regret = (upper, lower) => {
  if (upper === lower) return 0;
  if (upper.left >= lower.right + LINE_GAP || lower.left >= upper.right + LINE_GAP) return 0;
  if (upper.drops.some(({ x }) => isNear(x, lower.x))) return OVERLAP;
  return Math.max(0, crossings(upper, lower) - crossings(lower, upper));
};

const draw = ({ x, drops, left, right }, skyline) => {
  const y = skyline.depth(left, right) + LINE_GAP;
  skyline.lowerTo(left, right, y);
  for (const drop of drops) {
    if (drop.x === x) continue;
    for (const link of drop.links) link.points.push({ x, y }, { x: drop.x, y });
  }
};

/** Takes a run's stem aside to where no line is, and returns what is left of the run. */
const sidestep = (run, taken, skyline) => {
  const isFree = (x) => !taken.some((other) => isNear(x, other));
  const middle = Math.round((run.left + run.right) / 2);
  const x = [middle, ...taken.flatMap((other) => [other - LINE_GAP, other + LINE_GAP])]
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))
    .find(isFree);
  taken.push(x);
  const links = run.drops.flatMap((drop) => drop.links);
  draw(toRun({ x: run.x, drops: [{ x, links }] }), skyline);
  return toRun({ x, drops: run.drops });
};

/**
 * Draws the wires from the top down, in the order that crosses least. A wire waits for any whose
 * stem is above one of its drops, and where wires wait for each other, one of them steps aside.
 */
export const routeChannel = (wires, skyline) => {
  if (wires.length === 1) {
    draw(toRun(wires[0]), skyline);
    return;
  }
  const taken = wires.flatMap(({ x, drops }) => [x, ...drops.map((drop) => drop.x)]);
  const waiting = [];
  const add = (run) => {
    run.regret = sumOf(waiting, (other) => regret(run, other));
    for (const other of waiting) other.regret += regret(other, run);
    waiting.push(run);
  };
  const remove = (run) => {
    waiting.splice(waiting.indexOf(run), 1);
    for (const other of waiting) other.regret -= regret(other, run);
  };

  for (const run of wires.map(toRun)) if (run.left < run.right) add(run);
  while (waiting.length > 0) {
    const run = cheapest(waiting, (candidate) => candidate.regret);
    const obstacle = waiting.find((other) => regret(run, other) === OVERLAP);
    remove(obstacle ?? run);
    if (obstacle) add(sidestep(obstacle, taken, skyline));
    else draw(run, skyline);
  }
};
