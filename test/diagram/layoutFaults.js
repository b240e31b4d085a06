import { segmentsOf } from '../../dev/bench/diagram/quality.js';
import { boxFor, CORNER } from '../../domain/diagram/metrics.js';
import { groupBy, indexById } from '../../domain/lists.js';

// The rules of a sound diagram, checked from its geometry alone.

const LINE_CLEARANCE = 8;
const ARROWHEAD = 10;

const boundsOf = ({ from, to }) => ({
  x: Math.min(from.x, to.x),
  y: Math.min(from.y, to.y),
  width: Math.abs(from.x - to.x),
  height: Math.abs(from.y - to.y),
});

/** The clear distance between two rectangles: zero if they touch, and negative if they overlap. */
const distance = (a, b) =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

const isWithin = (value, start, length, margin) =>
  value >= start + margin && value <= start + length - margin;

const isPort = ({ x, y }, box) =>
  ([box.y, box.y + box.height].includes(y) && isWithin(x, box.x, box.width, CORNER)) ||
  ([box.x, box.x + box.width].includes(x) && isWithin(y, box.y, box.height, CORNER));

const crossesCleanly = (level, upright) =>
  isWithin(upright.x, level.x, level.width, LINE_CLEARANCE) &&
  isWithin(level.y, upright.y, upright.height, LINE_CLEARANCE);

const nameOf = ({ holderId, entityId }) => `${holderId}→${entityId}`;

const reachedFrom = (id, edges) => {
  const byHolder = groupBy(edges, (edge) => edge.holderId);
  const reached = new Set([id]);
  for (const holderId of reached) {
    for (const { entityId } of byHolder.get(holderId) ?? []) reached.add(entityId);
  }
  return reached;
};

function* boxFaults({ entities }, { nodes, edges, width, height }, lines) {
  for (const [index, entity] of entities.entries()) {
    const [node, least] = [nodes[index], boxFor(entity)];
    if (node.id !== entity.id) yield `${entity.id} has no box`;
    if (node.width < least.width || node.height < least.height) yield `${node.id} is too small`;
  }
  const boxes = [...nodes, ...edges.map((edge) => ({ ...edge.label, id: nameOf(edge) }))];
  for (const [index, a] of boxes.entries()) {
    for (const b of boxes.slice(0, index)) if (distance(a, b) < 4) yield `${a.id} is on ${b.id}`;
  }
  for (const part of [...boxes, ...lines]) {
    const fits =
      isWithin(part.x, 0, width - part.width, 0) && isWithin(part.y, 0, height - part.height, 0);
    if (!fits) yield `${part.id} is off the sheet`;
  }
}

function* edgeFaults({ rootId, holdings }, { nodes, edges }) {
  const boxes = indexById(nodes);
  const plain = edges.filter((edge) => !edge.circular);
  if (reachedFrom(rootId, plain).size < reachedFrom(rootId, edges).size) {
    yield 'the root reaches an entity only by a circular edge';
  }
  for (const [index, holding] of holdings.entries()) {
    const { holderId, entityId, points, label, circular } = edges[index];
    const [holder, held, name] = [boxes.get(holderId), boxes.get(entityId), nameOf(holding)];
    if (nameOf(edges[index]) !== name) yield `${name} has no edge`;
    if (!isPort(points[0], holder) || !isPort(points.at(-1), held)) yield `${name} misses a box`;
    if (circular && !reachedFrom(entityId, plain).has(holderId)) yield `${name} closes no cycle`;
    if (!circular && holder.y + holder.height >= held.y) yield `${name} does not run down`;

    const own = segmentsOf([edges[index]]).map(boundsOf);
    const dot = ({ x, y }) => ({ x, y, width: 0, height: 0 });
    const middle = dot({ x: label.x + label.width / 2, y: label.y + label.height / 2 });
    if (own.every((line) => distance(line, middle) > 0)) yield `${name} misses its label`;
    const tip = dot(points.at(-1));
    if (Math.min(distance(tip, dot(points.at(-2))), distance(tip, label)) < ARROWHEAD) {
      yield `${name} has no room for an arrowhead`;
    }
  }
}

function* lineFaults({ nodes, edges }, lines) {
  for (const line of lines) {
    const { id, edge, isEnd } = line;
    if ((line.width === 0) === (line.height === 0)) yield `${id} is not at right angles`;
    for (const node of nodes) {
      const mayTouch = isEnd && (node.id === edge.holderId || node.id === edge.entityId);
      if (distance(line, node) < (mayTouch ? 0 : LINE_CLEARANCE)) yield `${id} cuts ${node.id}`;
    }
    for (const other of edges) {
      if (other !== edge && distance(line, other.label) < 4)
        yield `${id} cuts the label of ${nameOf(other)}`;
    }
    for (const other of lines) {
      if (other === line) break;
      if (distance(line, other) >= LINE_CLEARANCE) continue;
      if (other.edge.holderId === edge.holderId && other.edge.circular === edge.circular) continue;
      if (!crossesCleanly(line, other) && !crossesCleanly(other, line))
        yield `${id} runs into ${other.id}`;
    }
  }
}

/** Everything that is wrong with `diagram` as a picture of `group`, in words. */
export const layoutFaults = (group, diagram) => {
  const lines = segmentsOf(diagram.edges).map(({ edge, from, to }) => ({
    id: nameOf(edge),
    edge,
    isEnd: from === edge.points[0] || to === edge.points.at(-1),
    ...boundsOf({ from, to }),
  }));
  return [
    ...boxFaults(group, diagram, lines),
    ...edgeFaults(group, diagram),
    ...lineFaults(diagram, lines),
  ];
};
