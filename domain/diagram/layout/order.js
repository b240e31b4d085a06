import { groupBy } from '../../lists.js';
import { sumOf } from './numbers.js';
import { entryOffsets } from './ports.js';

const MAX_STARTS = 8;
const SWEEPS = 6;
// In pairs of ties compared, so that a tangled graph gets fewer starts and not a long wait.
const EFFORT = 200_000;

const number = (row) => row.forEach((cell, order) => (cell.order = order));

const sortRow = (row) => number(row.sort((a, b) => a.key - b.key));

/** Orders the rows as a walk from `start` meets their cells, which draws any tree uncrossed. */
const orderByWalk = (rows, cells, start) => {
  const met = new Set();
  const pending = [...cells].reverse().concat(start);
  while (pending.length > 0) {
    const cell = pending.pop();
    if (met.has(cell)) continue;
    cell.key = met.size;
    met.add(cell);
    pending.push(...cell.ins.map((tie) => tie.from), ...cell.outs.map((tie) => tie.to).reverse());
  }
  rows.forEach(sortRow);
};

/** Sorts a row by the mean place of each cell's neighbours. A cell without any keeps its place. */
const followNeighbours = (row, side, end) => {
  const tied = row.filter((cell) => cell[side].length > 0);
  for (const cell of tied)
    cell.key = sumOf(cell[side], (tie) => tie[end].order) / cell[side].length;
  tied.sort((a, b) => a.key - b.key).reverse();
  row.forEach((cell, order) => {
    if (cell[side].length > 0) row[order] = tied.pop();
  });
  number(row);
};

const gainOfSwap = (left, right) => {
  let gain = 0;
  for (const a of left.ins)
    for (const b of right.ins) gain += Math.sign(a.from.order - b.from.order);
  for (const a of left.outs) for (const b of right.outs) gain += Math.sign(a.to.order - b.to.order);
  return gain;
};

const swapNeighbours = (row) => {
  for (let next = 1; next < row.length; next += 1) {
    for (let at = next; at > 0 && gainOfSwap(row[at - 1], row[at]) > 0; at -= 1) {
      row.splice(at - 1, 2, row[at], row[at - 1]);
    }
  }
  number(row);
};

export const fansOf = (cell) => [...groupBy(cell.outs, (tie) => tie.net).values()];

const crossingsBelow = (row) => {
  const fans = row
    .filter((c) => c.outs.length)
    .map((cell) => cell.outs.map((tie) => tie.to.order).sort((a, b) => a - b));
  let count = 0;
  fans.forEach((right, index) => {
    for (let before = 0; before < index; before += 1) {
      const left = fans[before];
      const end = left[left.length - 1];
      if (end <= right[0]) continue;
      count += Math.min(
        left.filter((o) => o > right[0]).length,
        right.filter((o) => o < end).length,
      );
    }
  });
  return count;
};

const orderPorts = (cells) => {
  for (const { node, ins } of cells.filter((cell) => cell.node)) {
    ins.sort((a, b) => a.from.order - b.from.order || a.links[0].circular - b.links[0].circular);
    entryOffsets(
      node,
      ins.map((tie) => tie.links[0]),
    ).forEach((offset, index) => (ins[index].offset = offset));
  }
  const middle = (fan) => fan[0].to.order + fan[fan.length - 1].to.order;
  for (const cell of cells) {
    cell.outs.sort((a, b) => a.to.order - b.to.order || a.offset - b.offset);
    cell.fans = fansOf(cell).sort((a, b) => middle(a) - middle(b));
  }
};

export const orderRows = (rows) => {
  const cells = rows.flat();
  const pairs = sumOf(rows, (row) => sumOf(row, (cell) => cell.outs.length) ** 2);
  const starts = Math.min(MAX_STARTS, Math.ceil((EFFORT * 100) / pairs));
  let best = { crossings: Infinity };
  const keepIfBest = () => {
    const crossings = sumOf(rows, crossingsBelow);
    if (crossings < best.crossings) best = { crossings, rows: rows.map((row) => [...row]) };
  };
  for (let start = 0; start < starts && best.crossings > 0; start += 1) {
    orderByWalk(rows, cells, cells[Math.floor((start * cells.length) / starts)]);
    keepIfBest();
    for (let sweep = 0; sweep < SWEEPS && best.crossings > 0; sweep += 1) {
      for (const row of [...rows].reverse()) followNeighbours(row, 'outs', 'to');
      for (const row of rows) followNeighbours(row, 'ins', 'from');
      rows.forEach(swapNeighbours);
      keepIfBest();
    }
  }
  best.rows.forEach(number);
  orderPorts(cells);
  return best.rows;
};
