import { CORNER, LABEL_HEIGHT } from '../metrics.js';
import { cheapest, maxOf, spread, sumOf } from './numbers.js';
import { ARROW_ROOM, LABEL_GAP, LINE_GAP, PORT_INSET } from './spacing.js';

// Where lines meet a box. Each label sits by the box that its link alone enters.

const PORT_PITCH = 28;
const LEAST_JOG = 24;
const LOOP_HEIGHT = LABEL_HEIGHT + 12;
const UNYIELDING = 1e6;

/** How many nets there are among links that leave one box. */
export const countNets = (links) => {
  const alone = sumOf(links, (link) => (link.backwards ? 1 : 0));
  return alone < links.length ? alone + 1 : alone;
};

const labelsWidth = (links) => sumOf(links, ({ label }) => label.width + LABEL_GAP) - LABEL_GAP;

const loopsHeight = ({ loops }) => loops.length * (LOOP_HEIGHT + LINE_GAP) - LINE_GAP;

/** The room that an entity's holdings in itself take to the right of its box. */
export const loopsWidth = ({ loops }) =>
  loops.length > 0 ? ARROW_ROOM + maxOf(loops, ({ label }) => label.width) : 0;

export const makeRoomForPorts = (node) => {
  const exitsWidth = (countNets(node.outs) - 1) * LINE_GAP + 2 * PORT_INSET;
  node.width = Math.max(node.width, labelsWidth(node.ins) + 2 * CORNER, exitsWidth);
  node.height = Math.max(node.height, loopsHeight(node) + 2 * CORNER);
};

/** How far from the box's left side each of `links` enters its top. */
export const entryOffsets = (node, links) => {
  let end = (node.width - labelsWidth(links)) / 2 - LABEL_GAP;
  return links.map(({ label }) => {
    end += LABEL_GAP + label.width;
    return end - label.width / 2;
  });
};

/** How far from the box's left side the net at `index` of `count` leaves, other things equal. */
export const exitOffset = ({ width }, index, count) => {
  const pitch = Math.min(PORT_PITCH, (width - 2 * PORT_INSET) / count);
  return Math.round(width / 2 + (index - (count - 1) / 2) * pitch);
};

/**
 * Starts each net at a port of its own under the box, straight above a drop where it can.
 * `fans` holds the drops of each net, all from left to right. Returns the wires to route.
 */
export const leaveBottom = (node, fans) => {
  const min = node.x + PORT_INSET;
  const max = node.x + node.width - PORT_INSET;
  const wishes = fans.map((drops, index) => {
    const usual = node.x + exitOffset(node, index, fans.length);
    const { x } = cheapest(drops, (drop) => Math.abs(drop.x - usual));
    const forks = drops[0].x < usual && usual < drops[drops.length - 1].x;
    const straight = x >= min && x <= max && (!forks || Math.abs(x - usual) < LEAST_JOG);
    return { wish: straight ? x : usual, weight: straight ? UNYIELDING : 1, gap: LINE_GAP };
  });
  return spread(wishes, min, max).map((x, index) => {
    for (const { links } of fans[index]) {
      for (const link of links) link.points = [{ x, y: node.y + node.height }];
    }
    return { x, drops: fans[index] };
  });
};

const centreLabel = ({ label }, x, y) => {
  label.x = x - label.width / 2;
  label.y = y - label.height / 2;
};

export const enterTop = (link) => {
  const { x } = link.points[link.points.length - 1];
  link.points.push({ x, y: link.target.y });
  centreLabel(link, x, link.target.y - ARROW_ROOM - LABEL_HEIGHT / 2);
};

export const enterSide = (link) => {
  const { target, points, label } = link;
  const y = target.y + Math.floor(target.height / 2);
  points.push({ x: points[points.length - 1].x, y }, { x: target.x, y });
  centreLabel(link, target.x - ARROW_ROOM - label.width / 2, y);
};

export const drawLoops = (node) => {
  const side = node.x + node.width;
  let top = node.y + Math.floor((node.height - loopsHeight(node)) / 2);
  for (const link of node.loops) {
    const turn = side + ARROW_ROOM + link.label.width / 2;
    const bottom = top + LOOP_HEIGHT;
    link.points = [
      { x: side, y: top },
      { x: turn, y: top },
      { x: turn, y: bottom },
      { x: side, y: bottom },
    ];
    centreLabel(link, turn, top + LOOP_HEIGHT / 2);
    top = bottom + LINE_GAP;
  }
};
