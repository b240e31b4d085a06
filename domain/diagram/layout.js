import { placeAcross } from './layout/placing/across.js';
import { placeDown } from './layout/placing/down.js';
import { buildGraph } from './layout/graph.js';
import { cheapest, maxOf, minOf } from './layout/numbers.js';
import { orderRows } from './layout/placing/order.js';
import { plansFor, scaleOnPage } from './layout/planning/plans.js';
import { orderTies, tieRows } from './layout/placing/ties.js';

// Plans times links: a small group is drawn in several ways, and a large one in the likeliest.
const EFFORT = 240;
const LANES_PER_CROSSING = 3;

/** Moves the picture to the origin, and turns it over if it is to be read upward. */
const toDiagram = ({ nodes, links }, rows, upward) => {
  const left = minOf(rows, ([first]) => first.x);
  const right = maxOf(rows.flat(), ({ x, width }) => x + width);
  const top = minOf(nodes, ({ y }) => y);
  const bottom = maxOf(nodes, ({ y, height }) => y + height);
  const topOf = (y, height) => (upward ? bottom - y - height : y - top);
  const toPoint = ({ x, y }) => ({ x: x - left, y: topOf(y, 0) });
  const toNode = ({ id, x, y, width, height }) => ({
    id,
    x: x - left,
    y: topOf(y, height),
    width,
    height,
  });
  const toLabel = ({ text, x, y, width, height }) => ({
    text,
    x: x - left,
    y: topOf(y, height),
    width,
    height,
  });
  return {
    width: right - left,
    height: bottom - top,
    nodes: nodes.map(toNode),
    edges: links.map(({ holder, held, circular, backwards, points, label }) => ({
      holderId: holder.id,
      entityId: held.id,
      circular,
      points: (backwards ? points.reverse() : points).map(toPoint),
      label: toLabel(label),
    })),
  };
};

const draft = (graph, plan, upward) => {
  const rows = tieRows(plan.rows);
  const crossings = orderRows(rows);
  orderTies(rows);
  placeAcross(rows);
  placeDown(rows);
  const diagram = toDiagram(graph, rows, upward);
  const lanes = rows.flat().filter((cell) => cell.isLane).length;
  const clutter = (crossings + lanes / LANES_PER_CROSSING) / graph.nodes.length;
  return { diagram, merit: (scaleOnPage(diagram) * plan.favour) / (1 + clutter) };
};

/**
 * Lays out a holding diagram: a node for each entity and an edge for each holding, in the order
 * given, with x and y at the top left. An edge's points run from the holder to what it holds, which
 * is below it unless the edge is `circular`. A holding's `label` replaces its percentage, and
 * `direction: 'owners'` grows the diagram upward from the root.
 */
export const layoutDiagram = ({
  rootId,
  entities,
  holdings,
  direction,
  circularWord = 'circular',
}) => {
  const upward = direction === 'owners';
  const graph = buildGraph({ rootId, entities, holdings, upward, circularWord });
  const tries = Math.max(1, Math.floor(EFFORT / graph.links.length));
  const drafts = plansFor(graph.sorted)
    .slice(0, tries)
    .map((plan) => draft(graph, plan, upward));
  return cheapest(drafts, ({ merit }) => -merit).diagram;
};
