import { middleOf, middleOver } from '../planning/columns.js';
import { cheapest, maxOf, spread, sumOf } from '../numbers.js';
import { exitOffset } from '../ports.js';
import { BOX_GAP, PAGE } from '../spacing.js';
import { pitch, weld } from './weld.js';

const ROUNDS = 6;
const ELBOW_ROOM = 1.06;
const LEAST_WIDTH = 1.5 * PAGE.width;
const LANE_PULL = 4;
const INERTIA = 0.01;
// Far more than a real group takes. A worse tangle keeps some jogs, and is spared a long wait.
const MAX_PUSHES = 500_000;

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

const straighten = (page, tie) => weld(page, tie.from, tie.to, slant(tie));

const isLoose = ({ group }) => group.every((cell) => cell.outs.length === 0);

/** Closes the gaps beside holdings that have nothing below to keep them where they are. */
const gather = (page, holdings) => {
  holdings.slice(1).forEach((right, index) => {
    const left = holdings[index];
    if (right.order === left.order + 1 && (isLoose(left) || isLoose(right))) {
      weld(page, left, right, right.x - left.x - pitch(left, right));
    }
  });
};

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
  gather(
    page,
    own.map((tie) => tie.to),
  );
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
  const width = Math.ceil(Math.max(widest * ELBOW_ROOM, LEAST_WIDTH));
  for (const cell of cells) Object.assign(cell, { x: (width - cell.width) / 2, group: [cell] });
  for (const tie of ties) {
    tie.rest = restOf(tie);
    tie.pull = tie.from.isLane && tie.to.isLane ? LANE_PULL : 1 / Math.sqrt(tie.from.outs.length);
  }

  const downAndUp = [...rows, ...rows.slice(0, -1).reverse()];
  for (let round = 0; round < ROUNDS; round += 1) for (const row of downAndUp) relax(row, width);

  const page = { rows, width, pushesLeft: MAX_PUSHES };
  const straightenAll = (some) => {
    some.sort((a, b) => Math.abs(slant(a)) - Math.abs(slant(b)));
    for (const tie of some) straighten(page, tie);
  };
  straightenAll(ties.filter(({ from, to }) => from.isLane && to.isLane));
  for (const cell of cells.filter(({ node }) => node).reverse()) centre(page, cell);
  const wanted = ties.filter(
    (tie) => tie.from.outs.length === 1 || Math.abs(slant(tie)) < 2 * BOX_GAP,
  );
  straightenAll(wanted.filter(({ from, to }) => !from.isLane && !to.isLane));
  straightenAll(wanted.filter(({ from, to }) => from.isLane !== to.isLane));
};
