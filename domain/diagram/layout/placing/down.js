import { routeChannel } from './channel.js';
import { entriesOf, headroomOf } from '../planning/columns.js';
import { maxOf } from '../numbers.js';
import { drawLoops, enterSide, enterTop, leaveBottom } from '../ports.js';
import { createSkyline } from './skyline.js';
import { ENTRY, EXIT, LINE_GAP, STACK_GAP } from '../spacing.js';

// The skyline runs this far under a box, so that the first line below it turns at EXIT.
const UNDERSIDE = EXIT - LINE_GAP;
// Cells of a row that would stand within this of each other are made level.
const LEVELLING = 70;

const placeBlock = ({ link, columns, axis, width }, x, y, skyline) => {
  const node = link.target;
  node.x = x + axis - node.width / 2;
  node.y = y;
  const stem = link.points[link.points.length - 1].x;
  if (stem < node.x) enterSide(link);
  else enterTop(link);
  skyline.lowerTo(Math.min(stem, node.x), node.x + node.width, y + node.height + UNDERSIDE);
  if (columns.length === 0) return;

  const drops = [];
  for (const column of columns) {
    for (const { offset, links } of entriesOf(column))
      drops.push({ x: x + column.offset + offset, links });
  }
  const fans = link.backwards ? drops.map((drop) => [drop]) : [drops];
  routeChannel(leaveBottom(node, fans), skyline);
  const top = skyline.depth(x, x + width) + headroomOf(columns);
  for (const column of columns) placeColumn(column, x + column.offset, top, skyline);
};

const placeColumn = ({ blocks, indent, width }, x, top, skyline) => {
  let y = top;
  for (const block of blocks) {
    placeBlock(block, x + indent, y, skyline);
    y = skyline.depth(x, x + width) - UNDERSIDE + STACK_GAP;
  }
};

const placeBox = ({ node, x, width }, y, skyline) => {
  Object.assign(node, { x, y });
  node.ins.forEach(enterTop);
  drawLoops(node);
  skyline.lowerTo(x, x + width, y + node.height + UNDERSIDE);
};

const wiresFrom = ({ node, x, fans }) => {
  const drops = fans.map((fan) =>
    fan.map(({ to, offset, links }) => ({ x: to.x + offset, links })),
  );
  return node ? leaveBottom(node, drops) : drops.map((fan) => ({ x, drops: fan }));
};

/**
 * Places the boxes and draws the lines, row by row. Each goes as high as the skyline lets it, so
 * a tall column holds down only what is really under it.
 */
export const placeDown = (rows) => {
  const skyline = createSkyline();
  const topOf = ({ x, width }) => skyline.depth(x, x + width) + ENTRY;
  let lowest = 0;
  for (const row of rows) {
    const cells = row.filter((cell) => !cell.isLane);
    lowest = maxOf(cells, topOf, lowest);
    // A box that nothing holds would otherwise rise to the top of the sheet.
    const lowestFirst = cells
      .map((cell) => ({ cell, top: cell.ins.length > 0 ? topOf(cell) : lowest }))
      .sort((a, b) => b.top - a.top);
    let y = Infinity;
    for (const { cell, top } of lowestFirst) {
      if (top < y - LEVELLING) y = top;
      if (cell.node) placeBox(cell, y, skyline);
      else placeColumn(cell.column, cell.x, y, skyline);
    }
    routeChannel(row.flatMap(wiresFrom), skyline);
  }
};
