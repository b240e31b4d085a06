import { packColumns } from './columns.js';
import { maxOf, minOf, sumOf } from '../numbers.js';
import { loopsWidth } from '../ports.js';
import { BOX_GAP } from '../spacing.js';

// What does not fold is the core. Its boxes are dealt into rows, with each one's columns in the
// row below it. A cell of a row is `{node}` or `{column}`, with its size.

const linesClosed = ({ above, below }) => above.length - below.length;

/**
 * The core's members, each with its earliest row, in the order that they claim a place. Those that
 * end more lines than they start go first, since lines that pass a row are what cross.
 */
export const coreOf = (sorted, folded) => {
  const members = new Map();
  for (const node of sorted.filter((candidate) => !folded.has(candidate))) {
    const above = node.ins.map(({ source }) => members.get(source));
    const member = {
      cell: { node, width: node.width + loopsWidth(node), height: node.height },
      above,
      below: [],
      branches: node.outs.filter(({ target }) => folded.has(target)),
      earliest: maxOf(above, (other) => other.earliest + 1, 0),
    };
    for (const other of above) other.below.push(member);
    members.set(node, member);
  }
  const core = [...members.values()];
  for (const member of [...core].reverse()) {
    const { above, below, branches } = member;
    member.reach = maxOf(below, (other) => other.reach + 1, Math.sign(branches.length));
    // An outside holder stands just over what it holds, and not in the top row.
    if (above.length === 0 && below.length > 0) {
      member.earliest = minOf(below, (other) => other.earliest) - 1;
    }
  }
  return core.sort((a, b) => linesClosed(b) - linesClosed(a) || b.reach - a.reach);
};

const toCell = (column) => ({ column, width: column.width, height: column.height });

export const columnsOf = (core, room) =>
  new Map(core.map((member) => [member, packColumns(member.branches, room).map(toCell)]));

export const rowWidth = (row) => sumOf(row, (cell) => cell.width + BOX_GAP);

/** A box that would take its row past `limit` waits for a later row. */
export const dealRows = (core, columns, limit) => {
  const rows = [];
  const dealt = new Set();
  const isDealt = (member) => dealt.has(member);
  let waiting = core;
  let row = [];
  while (waiting.length > 0 || row.length > 0) {
    const ready = waiting.filter(
      ({ earliest, above }) => earliest <= rows.length && above.every(isDealt),
    );
    const next = [];
    let width = rowWidth(row);
    for (const member of ready) {
      if (row.length > 0 && width + member.cell.width > limit) continue;
      width += member.cell.width + BOX_GAP;
      row.push(member.cell);
      next.push(...columns.get(member));
      dealt.add(member);
    }
    rows.push(row);
    row = next;
    waiting = waiting.filter((member) => !dealt.has(member));
  }
  return rows;
};
