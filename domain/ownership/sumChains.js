import { ONE, ZERO } from './fractions.js';

// Each node has an equation: its sum is `constant` plus each input's sum times that input's weight.
const equationsFor = (startId, links) => {
  const nodes = new Map();
  const nodeFor = (id) => {
    if (!nodes.has(id)) nodes.set(id, { id, constant: ZERO, inputs: new Map(), users: new Set() });
    return nodes.get(id);
  };
  nodeFor(startId).constant = ONE;
  for (const { from, to, weight } of links) {
    nodeFor(to).inputs.set(nodeFor(from), weight);
    nodeFor(from).users.add(nodeFor(to));
  }
  return nodes.values();
};

const sumOwnLoop = (node, { multiply, repeat }) => {
  const rounds = repeat(node.inputs.get(node));
  node.inputs.delete(node);
  node.users.delete(node);
  node.constant = multiply(node.constant, rounds);
  for (const [input, weight] of node.inputs) node.inputs.set(input, multiply(weight, rounds));
};

const substitute = (node, { add, multiply }) => {
  for (const user of node.users) {
    const share = user.inputs.get(node);
    user.inputs.delete(node);
    user.constant = add(user.constant, multiply(node.constant, share));
    for (const [input, weight] of node.inputs) {
      user.inputs.set(input, add(user.inputs.get(input) ?? ZERO, multiply(weight, share)));
      input.users.add(user);
    }
  }
  for (const input of node.inputs.keys()) input.users.delete(node);
};

// Substituting a node links each of its inputs to each of its users, so the cheapest go first.
// Without loops one is always free, and the work is one step for each link.
const eliminate = (nodes, arithmetic) => {
  const remaining = new Set(nodes);
  const eliminated = [];
  for (let budget = 0; remaining.size > 0; budget = budget * 2 + 1) {
    const candidates = new Set(remaining);
    for (const node of candidates) {
      candidates.delete(node);
      if (node.inputs.size * node.users.size > budget) continue;
      if (node.inputs.has(node)) sumOwnLoop(node, arithmetic);
      substitute(node, arithmetic);
      remaining.delete(node);
      eliminated.push(node);
      for (const neighbour of [...node.inputs.keys(), ...node.users]) candidates.add(neighbour);
    }
  }
  return eliminated;
};

/**
 * By node id, the sum over every chain from `startId` of the product of its links' weights, with
 * loops summed to their limit. It solves the equations and never lists a chain. A pair of nodes has
 * at most one `{from, to, weight}` each way, and every loop must lose something on the way round.
 */
export const sumChains = (startId, links, arithmetic) => {
  const { add, multiply } = arithmetic;
  const eliminated = eliminate(equationsFor(startId, links), arithmetic);
  const sums = new Map();
  for (const { id, constant, inputs } of eliminated.reverse()) {
    const terms = [...inputs].map(([input, weight]) => multiply(sums.get(input.id), weight));
    sums.set(id, terms.reduce(add, constant));
  }
  return sums;
};
