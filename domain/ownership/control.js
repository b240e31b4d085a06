/**
 * The entity's votes that the holder and what it controls hold between them, and whether those are
 * over half. Control is built up from the holder, so a loop never vouches for itself.
 */
export const votingControl = ({ stakesOf }, holderId, entityId) => {
  const controlled = new Set([holderId]);
  const commanded = new Map();
  for (const id of controlled) {
    for (const stake of stakesOf(id)) {
      const votes = (commanded.get(stake.entityId) ?? 0n) + stake.votes;
      commanded.set(stake.entityId, votes);
      if (votes * 2n > stake.totalVotes) controlled.add(stake.entityId);
    }
  }
  return { hasControl: controlled.has(entityId), votes: commanded.get(entityId) ?? 0n };
};
