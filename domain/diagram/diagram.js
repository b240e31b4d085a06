import { stakeLabel } from '../ownership/stakeLabel.js';
import { layoutDiagram } from './layout.js';

export const DIRECTIONS = ['holdings', 'owners'];
export const DEPTHS = [1, 2, 3, 4, 5, 6];
export const MAX_DEPTH = DEPTHS.at(-1);
const MAX_BOXES = 200;

const DRAWN_KINDS = ['entity', 'elsewhere'];

/** Returns the ids one step further from the root. People and unlinked holders have no box. */
const stepFor = ({ parties, stakesOf, stakesIn }, direction) =>
  direction === 'owners'
    ? (id) =>
        stakesIn(id)
          .map((stake) => stake.holderId)
          .filter((holderId) => DRAWN_KINDS.includes(parties.get(holderId).kind))
    : (id) => stakesOf(id).map((stake) => stake.entityId);

/** Each drawn id's distance from the root. The nearest come first, so no level is skipped. */
const levelsFrom = (rootId, step, depth) => {
  const levels = new Map([[rootId, 0]]);
  for (const [id, level] of levels) {
    if (level === depth) break;
    for (const nextId of step(id)) {
      if (!levels.has(nextId) && levels.size < MAX_BOXES) levels.set(nextId, level + 1);
    }
  }
  return levels;
};

const limitReached = (boxCount, depth) => {
  if (boxCount === MAX_BOXES) return 'maxBoxes';
  return depth === MAX_DEPTH ? 'maxDepth' : 'chosenDepth';
};

const noticeFor = (limit, depth, say) => ({
  isTruncation: limit !== 'chosenDepth',
  text: say(`cut.${limit}`, { depth, boxes: MAX_BOXES }),
});

/**
 * Chooses what to draw from a root, and lays it out. `say(key, values)` supplies the words.
 * Gives `boxes`, `edges` that each carry their `stake`, and a `notice` if anything was left out.
 */
export const buildDiagram = (ownership, { rootId, direction, depth }, say) => {
  const step = stepFor(ownership, direction);
  const levels = levelsFrom(rootId, step, depth);

  const entities = [...levels.keys()].map((id) => {
    const { name, entity } = ownership.parties.get(id);
    const undrawn = step(id).filter((nextId) => !levels.has(nextId)).length;
    const notes = [
      entity && entity.status !== 'active' && say(`box.${entity.status}`),
      undrawn > 0 && say(`box.undrawn.${direction}`, { count: undrawn }),
    ];
    return {
      id,
      legalName: name,
      jurisdiction: entity?.jurisdiction,
      type: entity?.type ?? 'elsewhere',
      note: notes.filter(Boolean).join(' · '),
      undrawn,
    };
  });
  const stakes = entities
    .flatMap(({ id }) => ownership.stakesIn(id))
    .filter((stake) => levels.has(stake.holderId));

  const { nodes, edges, width, height } = layoutDiagram({
    rootId,
    entities,
    holdings: stakes.map((stake) => ({
      holderId: stake.holderId,
      entityId: stake.entityId,
      // Only for arranging the boxes. No figure is printed from it.
      percent: (100 * Number(stake.votes)) / Number(stake.totalVotes || 1n),
      label: stakeLabel(stake, say),
    })),
    direction,
    circularWord: say('edge.circular'),
  });

  const isCut = entities.some(({ undrawn }) => undrawn > 0);
  return {
    rootId,
    direction,
    width,
    height,
    boxes: nodes.map((node, index) => ({ ...entities[index], ...node })),
    edges: edges.map((edge, index) => ({ ...edge, stake: stakes[index] })),
    notice: isCut ? noticeFor(limitReached(levels.size, depth), depth, say) : null,
  };
};
