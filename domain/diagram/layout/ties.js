import { entriesOf } from './columns.js';

/**
 * Joins the cells of neighbouring rows by ties, `{from, to, net, links, offset}`, where `offset` is
 * how far from the left of `to` the tie enters. A net that passes a row gets one lane there: a
 * cell without width, which keeps its line clear of boxes and of other lines.
 */
export const tieRows = (rows) => {
  const cells = rows.flat();
  const cellOf = new Map(cells.map((cell) => [cell.node, cell]));
  const lanes = rows.map(() => new Map());
  rows.forEach((row, level) => {
    for (const cell of row) Object.assign(cell, { level, ins: [], outs: [] });
  });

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
        const lane = { isLane: true, width: 0, level, ins: [], outs: [] };
        lanes[level].set(net, lane);
        rows[level].push(lane);
        tie(from, lane, net, [], 0);
      }
      from = lanes[level].get(net);
      from.ins[0].links.push(...links);
    }
    tie(from, cell, net, links, offset);
  };

  for (const cell of cells) {
    if (cell.node) for (const link of cell.node.ins) leadTo(cell, [link], 0);
    else for (const { links, offset } of entriesOf(cell.column)) leadTo(cell, links, offset);
  }
};
