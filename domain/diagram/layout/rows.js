import { foldedNodes, packColumns } from './columns.js';
import { maxOf, minOf, sumOf } from './numbers.js';
import { loopsWidth } from './ports.js';
import { BOX_GAP, ENTRY, EXIT, LINE_GAP, PAGE } from './spacing.js';

// What does not fold is the core. Its boxes are dealt into rows, with each one's columns in the
// row below it. A cell of a row is `{node}` or `{column}`, with its size.

const LEAST_STACK = 150;
const TALLER = 1.15;
const NARROWER = 0.88;
const WORTHWHILE = 1.02;

/** The core's nodes, those with the longest way below them first, and each one's earliest row. */
const coreOf = (sorted) => {
  const folded = foldedNodes(sorted);
  const members = new Map();
  for (const node of sorted) {
    if (folded.has(node)) continue;
    const above = node.ins.map(({ source }) => members.get(source));
    const branches = node.outs.filter(({ target }) => folded.has(target));
    const earliest = Math.max(
      0,
      maxOf(above, (other) => other.earliest + 1),
    );
    const member = { node, above, below: [], branches, earliest };
    for (const other of above) other.below.push(member);
    members.set(node, member);
  }
  const core = [...members.values()];
  for (const member of [...core].reverse()) {
    const { above, below, branches } = member;
    member.reach = Math.max(
      Math.sign(branches.length),
      maxOf(below, (other) => other.reach + 1),
    );
    // An outside holder stands just over what it holds, and not in the top row.
    if (above.length === 0 && below.length > 0) {
      member.earliest = minOf(below, (other) => other.earliest) - 1;
    }
  }
  return core.sort((a, b) => b.reach - a.reach);
};

const boxCell = (node) => ({ node, width: node.width + loopsWidth(node), height: node.height });

const columnCell = (column) => ({ column, width: column.width, height: column.height });

const rowWidth = (row) => sumOf(row, (cell) => cell.width + BOX_GAP);

/** A box that would take its row past `limit` waits for a later row. */
const dealRows = (core, columns, limit) => {
  const rows = [];
  const dealt = new Set();
  let waiting = core;
  let row = [];
  while (waiting.length > 0 || row.length > 0) {
    let width = rowWidth(row);
    const joined = [];
    for (const member of waiting) {
      if (member.earliest > rows.length || (width > 0 && width + member.node.width > limit))
        continue;
      if (!member.above.every((other) => dealt.has(other))) continue;
      joined.push(member);
      width += member.node.width + BOX_GAP;
    }
    rows.push([...row, ...joined.map(({ node }) => boxCell(node))]);
    for (const member of joined) dealt.add(member);
    waiting = waiting.filter((member) => !dealt.has(member));
    row = joined.flatMap((member) => columns.get(member).map(columnCell));
  }
  return rows;
};

const toPlan = (rows) => {
  const width = maxOf(rows, rowWidth);
  const height =
    sumOf(rows, (row) => {
      const tracks = row.filter(({ node }) => node?.ins.length > 1).length;
      return maxOf(row, (cell) => cell.height) + EXIT + tracks * LINE_GAP + ENTRY;
    }) -
    EXIT -
    ENTRY;
  const across = PAGE.width / width;
  const down = Math.min(1, PAGE.height / height);
  return { rows, width, scale: Math.min(across, down), isTooWide: across < down };
};

/** Tries ever taller columns and narrower rows, and keeps the plainest that fits a page best. */
export const planRows = (sorted) => {
  const core = coreOf(sorted);
  const tallest = sumOf(sorted, (node) => node.height + EXIT + ENTRY);
  let best;
  for (let room = 0; room < tallest; room = Math.max(LEAST_STACK, room * TALLER)) {
    const columns = new Map(core.map((member) => [member, packColumns(member.branches, room)]));
    const unlimited = toPlan(dealRows(core, columns, Infinity));
    let plan = unlimited;
    while (plan.isTooWide) {
      const narrower = toPlan(dealRows(core, columns, plan.width * NARROWER));
      if (narrower.scale <= plan.scale) break;
      plan = narrower;
    }
    if (!best || plan.scale > best.scale * WORTHWHILE) best = plan;
    if (!unlimited.isTooWide) break;
  }
  return best.rows;
};
