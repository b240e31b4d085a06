import { groupBy } from '../lists.js';

/** Adds to `seen` every id that `next` leads to from `startId`, and `startId` itself. */
export const reach = (startId, next, seen = new Set()) => {
  const waiting = [startId];
  seen.add(startId);
  for (const id of waiting) {
    for (const nextId of next(id)) {
      if (!seen.has(nextId)) waiting.push(nextId);
      seen.add(nextId);
    }
  }
  return seen;
};

export const holderIdsOf = (stakes) => stakes.map((stake) => stake.holderId);

/** A `next` for `reach` that goes from a holder down these stakes. */
export const downThrough = (stakes) => {
  const byHolder = groupBy(stakes, (stake) => stake.holderId);
  return (id) => byHolder.get(id)?.map((stake) => stake.entityId) ?? [];
};

/** The stakes on any chain that ends at the entity, nearest first. */
export const stakesAbove = (entityId, stakesIn) =>
  [...reach(entityId, (id) => holderIdsOf(stakesIn(id)))].flatMap((id) => stakesIn(id));

/** The stakes on any chain from the holder to the entity that does not come back through the holder. */
export const stakesBetween = (holderId, entityId, stakesIn) => {
  const above = stakesAbove(entityId, (id) => (id === holderId ? [] : stakesIn(id)));
  const held = reach(holderId, downThrough(above));
  return above.filter((stake) => held.has(stake.holderId));
};
