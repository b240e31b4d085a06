import { placeAcross } from './layout/across.js';
import { placeDown } from './layout/down.js';
import { buildGraph } from './layout/graph.js';
import { maxOf, minOf } from './layout/numbers.js';
import { orderRows } from './layout/order.js';
import { planRows } from './layout/rows.js';
import { tieRows } from './layout/ties.js';

/** A link that drops straight through its net's level run has no corner there. */
const cornersOf = (points) =>
  points.filter(({ x }, index) => points[index - 1]?.x !== x || points[index + 1]?.x !== x);

/** Moves the picture to the origin, and turns it over if it is to be read upward. */
const toDiagram = ({ nodes, links }, upward) => {
  const parts = [...nodes, ...links.flatMap(({ label, points }) => [label, ...points])];
  const left = minOf(parts, ({ x }) => x);
  const right = maxOf(parts, ({ x, width = 0 }) => x + width);
  const top = minOf(nodes, ({ y }) => y);
  const bottom = maxOf(nodes, ({ y, height }) => y + height);
  const moved = ({ x, y, height = 0 }) => ({
    x: x - left,
    y: upward ? bottom - y - height : y - top,
  });
  return {
    width: right - left,
    height: bottom - top,
    nodes: nodes.map((node) => ({
      id: node.id,
      ...moved(node),
      width: node.width,
      height: node.height,
    })),
    edges: links.map(({ holder, held, circular, backwards, points, label }) => ({
      holderId: holder.id,
      entityId: held.id,
      circular,
      points: cornersOf(backwards ? points.reverse() : points).map(moved),
      label: { ...label, ...moved(label) },
    })),
  };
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
  const rows = planRows(graph.sorted);
  tieRows(rows);
  const ordered = orderRows(rows);
  placeAcross(ordered);
  placeDown(ordered);
  return toDiagram(graph, upward);
};
