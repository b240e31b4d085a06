import { middleOf, middleOver } from './columns.js';
import { cheapest, maxOf, spread, sumOf } from './numbers.js';
import { exitOffset } from './ports.js';
import { BOX_GAP, LINE_GAP, PAGE } from './spacing.js';

const ROUNDS = 12;
const ELBOW_ROOM = 1.06;
const LANE_PULL = 4;
const INERTIA = 0.01;

/** The least distance from the left side of a cell to that of the next. */
const pitch = (left, right) => left.width + (left.isLane && right.isLane ? LINE_GAP + 4 : BOX_GAP);

const pitchBefore = (row, order) => (order > 0 ? pitch(row[order - 1], row[order]) : 0);

/** How far right of its lower cell a tie's upper cell stands when the one is over the other. */
const restOf = ({ from, to, net, offset }) => {
  if (from.isLane) return offset;
  if (!to.isLane) return (to.column?.axis ?? to.node.width / 2) - from.node.width / 2;
  const index = from.fans.findIndex((fan) => fan[0].net === net);
  return -exitOffset(from.node, index, from.fans.length);
};

const slant = ({ from, to, rest }) => to.x + rest - from.x;

/** Moves each cell of a row towards the cells that it is tied to. */
const relax = (row, width) => {
  const wishes = row.map((cell, order) => {
    let weight = INERTIA;
    let force = 0;
    for (const tie of cell.ins) {
      weight += tie.pull;
      force -= tie.pull * slant(tie);
    }
    for (const tie of cell.outs) {
      weight += tie.pull;
      force += tie.pull * slant(tie);
    }
    return { wish: cell.x + force / weight, weight, gap: pitchBefore(row, order) };
  });
  spread(wishes, 0, width - row[row.length - 1].width).forEach((x, order) => (row[order].x = x));
};

/**
 * How far each group moves if `group` goes `distance` and pushes its neighbours along, or nothing
 * if that would move `fixed` or leave the page.
 */
const planPush = ({ rows, width }, group, distance, fixed) => {
  const step = Math.sign(distance);
  const moves = new Map([[group, Math.abs(distance)]]);
  const pending = new Set([group]);
  for (const pushing of pending) {
    pending.delete(pushing);
    for (const cell of pushing) {
      const x = cell.x + step * moves.get(pushing);
      if (x < 0 || x + cell.width > width) return null;
      const next = rows[cell.level][cell.order + step];
      if (!next) continue;
      const overlap = step > 0 ? x + pitch(cell, next) - next.x : next.x + pitch(next, cell) - x;
      if (overlap <= (moves.get(next.group) ?? 0)) continue;
      if (next.group === fixed) return null;
      moves.set(next.group, overlap);
      pending.add(next.group);
    }
  }
  return [...moves].map(([cells, move]) => ({ cells, by: step * move }));
};

/** Moves `upper` by `distance` against `lower`, if there is room. From then on they move as one. */
const weld = (page, upper, lower, distance) => {
  if (upper.group === lower.group) return distance === 0;
  if (distance !== 0) {
    const plans = [
      planPush(page, upper.group, distance, lower.group),
      planPush(page, lower.group, -distance, upper.group),
    ].filter(Boolean);
    if (plans.length === 0) return false;
    const upheaval = (plan) => sumOf(plan, ({ cells, by }) => cells.length * Math.abs(by));
    for (const { cells, by } of cheapest(plans, upheaval)) for (const cell of cells) cell.x += by;
  }
  for (const cell of upper.group) {
    lower.group.push(cell);
    cell.group = lower.group;
  }
  return true;
};

const straighten = (page, tie) => weld(page, tie.from, tie.to, slant(tie));

/** Centres a box over what it alone holds. */
const centre = (page, cell) => {
  const own = cell.outs.filter(
    ({ to }) => !to.isLane && to.ins.every((tie) => tie.from === cell || tie.links[0].circular),
  );
  if (own.length === 0) return;
  if (own[0].to === own[own.length - 1].to) {
    straighten(page, own[0]);
    return;
  }
  const middle = middleOver(
    own.map(({ to, offset }) => ({
      middle: to.x + (to.column ? middleOf(to.column) : to.node.width / 2),
      entry: to.x + offset,
    })),
  );
  const nearest = cheapest(own, ({ to, offset }) => Math.abs(to.x + offset - middle));
  weld(page, cell, nearest.to, middle - cell.node.width / 2 - cell.x);
};

/** Gives each cell its `x`: first near the cells it is tied to, then exactly in line with some. */
export const placeAcross = (rows) => {
  const cells = rows.flat();
  const ties = cells.flatMap((cell) => cell.outs);
  const widest = maxOf(
    rows,
    (row) => sumOf(row, ({ order }) => pitchBefore(row, order)) + row[row.length - 1].width,
  );
  const width = Math.ceil(Math.max(widest * ELBOW_ROOM, 1.5 * PAGE.width));
  for (const cell of cells) Object.assign(cell, { x: (width - cell.width) / 2, group: [cell] });
  for (const tie of ties) {
    tie.rest = restOf(tie);
    tie.pull = tie.from.isLane && tie.to.isLane ? LANE_PULL : 1 / Math.sqrt(tie.from.outs.length);
  }

  const downAndUp = [...rows, ...rows.slice(0, -1).reverse()];
  for (let round = 0; round < Math.min(ROUNDS, 2 * rows.length - 1); round += 1)
    for (const row of downAndUp) relax(row, width);

  const page = { rows, width };
  const straightenAll = (some) => {
    some.sort((a, b) => Math.abs(slant(a)) - Math.abs(slant(b)));
    for (const tie of some) straighten(page, tie);
  };
  straightenAll(ties.filter(({ from, to }) => from.isLane && to.isLane));
  for (const cell of cells.filter(({ node }) => node).reverse()) centre(page, cell);
  straightenAll(
    ties.filter((tie) => tie.from.outs.length === 1 || Math.abs(slant(tie)) < 2 * BOX_GAP),
  );
};
