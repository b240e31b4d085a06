import { indexById } from '../../lists.js';
import { compareNames } from '../../text.js';
import { boxFor, labelFor } from '../metrics.js';
import { circularLinks } from './cycles.js';
import { maxOf } from './numbers.js';
import { makeRoomForPorts } from './ports.js';

const EVEN_BOXES = { maxNodes: 30, maxHeight: 72 };

const compareExactly = (a, b) => Number(a > b) - Number(a < b);

const compareNodes = (a, b) => compareNames(a.name, b.name) || compareExactly(a.id, b.id);

const compareLinks = (a, b) =>
  a.held.index - b.held.index ||
  b.percent - a.percent ||
  a.holder.index - b.holder.index ||
  compareExactly(a.text, b.text);

const toNode = (entity) => {
  const { width, height } = boxFor(entity);
  return { id: entity.id, name: entity.legalName, width, height, ins: [], outs: [], loops: [] };
};

/** A small chart looks tidier with boxes of one height, though not that of an outsize name. */
const evenHeights = (nodes) => {
  const common = Math.min(
    EVEN_BOXES.maxHeight,
    maxOf(nodes, (node) => node.height),
  );
  for (const node of nodes) node.height = Math.max(node.height, common);
};

const fromTopToBottom = (nodes) => {
  const waiting = new Map(nodes.map((node) => [node, node.ins.length]));
  const sorted = nodes.filter((node) => node.ins.length === 0);
  for (const node of sorted) {
    for (const { target } of node.outs) {
      waiting.set(target, waiting.get(target) - 1);
      if (waiting.get(target) === 0) sorted.push(target);
    }
  }
  return sorted;
};

/**
 * The holdings as an acyclic graph whose links run down from `source` to `target`. `nodes` and
 * `links` keep the input's order, and `sorted`, from which the picture is made, ignores it.
 *
 * Only links of one `net` ever share a line. A holder's links form one net, and a link that is
 * laid out backwards is a net of its own.
 */
export const buildGraph = ({ rootId, entities, holdings, upward, circularWord }) => {
  const nodes = entities.map(toNode);
  const byId = indexById(nodes);
  const nodeOf = (id) => {
    if (!byId.has(id)) throw new RangeError(`The diagram has no entity ${id}.`);
    return byId.get(id);
  };
  const links = holdings.map(({ holderId, entityId, percent, label }) => ({
    holder: nodeOf(holderId),
    held: nodeOf(entityId),
    percent: percent ?? 0,
    text: label ?? `${percent}%`,
  }));

  const alphabetical = [...nodes].sort(compareNodes);
  alphabetical.forEach((node, index) => (node.index = index));
  const sortedLinks = [...links].sort(compareLinks);
  const circular = circularLinks(nodeOf(rootId), alphabetical, sortedLinks);

  for (const link of sortedLinks) {
    link.circular = circular.has(link);
    link.label = labelFor(link.circular ? `${link.text} ${circularWord}` : link.text);
    link.backwards = link.circular !== upward;
    link.source = link.backwards ? link.held : link.holder;
    link.target = link.backwards ? link.holder : link.held;
    link.net = link.backwards ? link : link.holder;
    if (link.source === link.target) {
      link.source.loops.push(link);
    } else {
      link.source.outs.push(link);
      link.target.ins.push(link);
    }
  }
  if (nodes.length <= EVEN_BOXES.maxNodes) evenHeights(nodes);
  nodes.forEach(makeRoomForPorts);
  return { nodes, links, sorted: fromTopToBottom(alphabetical) };
};
