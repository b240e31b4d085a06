import { sumOf } from '../numbers.js';

const MAX_STARTS = 12;
const SWEEPS = 3;
// Starts times ties, so that a tangled graph gets fewer starts and not a long wait.
const EFFORT = 1500;

const number = (row) => row.forEach((cell, order) => (cell.order = order));

const byKey = (a, b) => a.key - b.key;

/** Branches in the middle and leaves to either side, so that the picture does not lean. */
const balanced = (cells) => {
  const leaves = cells.filter((cell) => cell.outs.length === 0);
  const branches = cells.filter((cell) => cell.outs.length > 0);
  const half = Math.floor(leaves.length / 2);
  return [...leaves.slice(0, half), ...branches, ...leaves.slice(half)];
};

/** Orders the rows as a walk from `start` meets their cells, which draws any tree uncrossed. */
const orderByWalk = (rows, cells, start) => {
  const met = new Set();
  const pending = [start, ...cells].reverse();
  while (pending.length > 0) {
    const cell = pending.pop();
    if (met.has(cell)) continue;
    cell.key = met.size;
    met.add(cell);
    const below = balanced(cell.outs.map((tie) => tie.to));
    pending.push(...cell.ins.map((tie) => tie.from), ...below.reverse());
  }
  for (const row of rows) number(row.sort(byKey));
};

const orderAbove = (tie) => tie.from.order;

const orderBelow = (tie) => tie.to.order;

/** Sorts a row by the mean place of each cell's neighbours. A cell without any keeps its place. */
const followNeighbours = (row, side, orderOf) => {
  const tied = row.filter((cell) => cell[side].length > 0);
  const places = tied.map((cell) => cell.order);
  for (const cell of tied) cell.key = sumOf(cell[side], orderOf) / cell[side].length;
  tied.sort(byKey).forEach((cell, index) => {
    cell.order = places[index];
    row[cell.order] = cell;
  });
};

const tangleOf = (left, right, orderOf) => {
  let tangle = 0;
  for (let a = 0; a < left.length; a += 1) {
    for (let b = 0; b < right.length; b += 1)
      tangle += Math.sign(orderOf(left[a]) - orderOf(right[b]));
  }
  return tangle;
};

const gainOfSwap = (left, right) =>
  tangleOf(left.ins, right.ins, orderAbove) + tangleOf(left.outs, right.outs, orderBelow);

const swapNeighbours = (row) => {
  for (let next = 1; next < row.length; next += 1) {
    for (let at = next; at > 0 && gainOfSwap(row[at - 1], row[at]) > 0; at -= 1) {
      row.splice(at - 1, 2, row[at], row[at - 1]);
    }
  }
  number(row);
};

/** Two holders' lines cross once for each drop of one that lies within the other's reach. */
const crossingsBetween = (left, right) =>
  Math.min(
    sumOf(left, (order) => (order > right[0] ? 1 : 0)),
    sumOf(right, (order) => (order < left[left.length - 1] ? 1 : 0)),
  );

const crossingsBelow = (row) => {
  // Kept in order of how far right they reach, so that a fan is compared only with those it meets.
  const fans = [];
  const reachOf = (fan) => fan[fan.length - 1];
  let count = 0;
  for (const { outs } of row) {
    if (outs.length === 0) continue;
    const fan = outs.map(orderBelow).sort((a, b) => a - b);
    let place = fans.length;
    for (let at = place - 1; at >= 0 && reachOf(fans[at]) > fan[0]; at -= 1) {
      count += crossingsBetween(fans[at], fan);
      if (reachOf(fans[at]) > reachOf(fan)) place = at;
    }
    fans.splice(place, 0, fan);
  }
  return count;
};

/**
 * Sorts each row so that few lines cross, by sweeping up and down from several starts. Returns
 * about how many still do.
 */
export const orderRows = (rows) => {
  const cells = rows.flat();
  const bottomUp = [...rows].reverse();
  const starts = Math.min(MAX_STARTS, Math.ceil(EFFORT / sumOf(cells, (cell) => cell.outs.length)));
  let best = { crossings: Infinity };
  const keepIfBest = () => {
    const crossings = sumOf(rows, crossingsBelow);
    if (crossings < best.crossings) best = { crossings, orders: cells.map((cell) => cell.order) };
  };

  for (let start = 0; start < starts && best.crossings > 0; start += 1) {
    orderByWalk(rows, cells, cells[Math.floor((start * cells.length) / starts)]);
    for (let sweep = 0; sweep < SWEEPS && best.crossings > 0; sweep += 1) {
      for (const row of bottomUp) followNeighbours(row, 'outs', orderBelow);
      for (const row of rows) followNeighbours(row, 'ins', orderAbove);
      rows.forEach(swapNeighbours);
      keepIfBest();
    }
  }
  cells.forEach((cell, index) => {
    cell.order = best.orders[index];
    rows[cell.level][cell.order] = cell;
  });
  return best.crossings;
};
