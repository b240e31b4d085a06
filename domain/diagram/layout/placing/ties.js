import { groupBy } from '../../../lists.js';
import { entriesOf } from '../planning/columns.js';
import { entryOffsets } from '../ports.js';

const toCell = ({ node, column, width }, level) => ({
  node,
  column,
  isLane: !node && !column,
  width,
  level,
  ins: [],
  outs: [],
});

const alphabetical = ({ node }) => node?.index ?? -1;

/**
 * Joins the cells of neighbouring rows by ties, `{from, to, net, links, offset}`, where `offset` is
 * how far from the left of `to` the tie enters. A net that passes a row gets one lane there: a
 * cell without width, which keeps its line clear of boxes and of other lines.
 */
export const tieRows = (planned) => {
  const rows = planned.map((row, level) => row.map((cell) => toCell(cell, level)));
  const cells = rows.flat();
  const cellOf = new Map(cells.map((cell) => [cell.node, cell]));
  const lanes = rows.map(() => new Map());

  const tie = (from, to, net, links, offset) => {
    const joint = { from, to, net, links, offset };
    from.outs.push(joint);
    to.ins.push(joint);
  };

  const leadTo = (cell, links, offset) => {
    const { source, net } = links[0];
    let from = cellOf.get(source);
    for (let level = from.level + 1; level < cell.level; level += 1) {
      if (!lanes[level].has(net)) {
        const lane = toCell({ width: 0 }, level);
        lanes[level].set(net, lane);
        rows[level].push(lane);
        tie(from, lane, net, [], 0);
      }
      from = lanes[level].get(net);
      from.ins[0].links.push(...links);
    }
    tie(from, cell, net, links, offset);
  };

  for (const cell of cells.sort((a, b) => alphabetical(a) - alphabetical(b))) {
    if (cell.node) for (const link of cell.node.ins) leadTo(cell, [link], 0);
    else for (const { links, offset } of entriesOf(cell.column)) leadTo(cell, links, offset);
  }
  return rows;
};

const middleOrder = (fan) => fan[0].to.order + fan[fan.length - 1].to.order;

/**
 * Once the rows are in order, lines up the ties on each box so that they do not cross there. A
 * cell's `fans` are its outgoing ties by net, all from left to right.
 */
export const orderTies = (rows) => {
  const cells = rows.flat();
  for (const { node, ins } of cells.filter((cell) => cell.node)) {
    ins.sort((a, b) => a.from.order - b.from.order || a.links[0].circular - b.links[0].circular);
    const links = ins.map((tie) => tie.links[0]);
    entryOffsets(node, links).forEach((offset, index) => (ins[index].offset = offset));
  }
  for (const cell of cells) {
    cell.outs.sort((a, b) => a.to.order - b.to.order || a.offset - b.offset);
    cell.fans = [...groupBy(cell.outs, (tie) => tie.net).values()];
    cell.fans.sort((a, b) => middleOrder(a) - middleOrder(b));
  }
};
