import { groupBy } from '../../lists.js';
import { cheapest } from './numbers.js';

/** For each entity, the largest stake by which it is reached from the first of `starts` that can. */
const backboneOf = (starts, links) => {
  const byHolder = groupBy(links, (link) => link.holder);
  const byHeld = groupBy(links, (link) => link.held);
  const backbone = new Set();
  const reached = new Set();
  for (const start of starts) {
    if (reached.has(start)) continue;
    const certain = [];
    let contested = [];
    for (let node = start; node;) {
      reached.add(node);
      for (const link of byHolder.get(node) ?? []) {
        if (reached.has(link.held)) continue;
        (byHeld.get(link.held).length === 1 ? certain : contested).push(link);
      }
      contested = contested.filter((link) => !reached.has(link.held));
      const next = certain.pop() ?? cheapest(contested, (link) => -link.percent);
      if (next) backbone.add(next);
      node = next?.held;
    }
  }
  return backbone;
};

/**
 * The links that close a cycle. Without them no cycle is left and the root still reaches all that
 * it did. Where there is a choice, the smaller stake closes the cycle.
 */
export const circularLinks = (root, nodes, links) => {
  const backbone = backboneOf([root, ...nodes], links);
  const kept = new Map(nodes.map((node) => [node, []]));
  const keep = ({ holder, held }) => kept.get(holder).push(held);
  const closesCycle = ({ holder, held }) => {
    const below = new Set([held]);
    for (const node of below) {
      if (node === holder) return true;
      for (const next of kept.get(node)) below.add(next);
    }
    return false;
  };

  backbone.forEach(keep);
  const circular = new Set();
  const others = links.filter((link) => !backbone.has(link));
  for (const link of others.sort((a, b) => b.percent - a.percent)) {
    if (closesCycle(link)) circular.add(link);
    else keep(link);
  }
  return circular;
};
