import { holderForEntity } from '../domain/records/holders.js';

const PERSON = /^(Mr|Ms) /;

/**
 * A client's structure snapshot, from issues of `[holderId, entityId, shares, more]`. `more` may name
 * the class and give its `votes` per share, or date the issue. "Ms X" and "Mr Y" are people.
 */
export const structureOf = (issues, particulars = []) => {
  const described = new Map(particulars.map((entity) => [entity.id, entity]));
  const ids = [...new Set([...described.keys(), ...issues.flatMap((issue) => issue.slice(0, 2))])];
  const entities = ids
    .filter((id) => !PERSON.test(id))
    .map((id) => ({
      id,
      legalName: id,
      jurisdiction: 'CA-ON',
      type: 'corporation',
      status: 'active',
      ...described.get(id),
    }));
  const people = ids
    .filter((id) => PERSON.test(id))
    .map((id) => ({ id, holderType: 'person', holderName: id, holderEntityId: null }));

  const classes = new Map();
  const shareTransactions = issues.map(([toHolderId, entityId, shares, more]) => {
    const { name = 'Common', votes = 1, effectiveOn = '2020-01-01' } = more ?? {};
    const id = `${entityId}/${name}`;
    const rights = { votingRights: votes > 0, votesPerShare: votes || 1, earlierVotes: [] };
    classes.set(id, { id, entityId, name, ...rights });
    return { kind: 'issue', shareClassId: id, entityId, toHolderId, shares, effectiveOn };
  });

  return {
    entities,
    holders: [...entities.map(holderForEntity), ...people],
    shareClasses: [...classes.values()],
    shareTransactions,
  };
};

/** The structure of a group from `generateGroup`. A founder holds the rest of its root. */
export const structureOfGroup = ({ rootId, entities, holdings }) => {
  const issues = holdings.map((each) => [each.holderId, each.entityId, each.percent * 100]);
  const heldInRoot = issues.reduce((sum, [, id, shares]) => sum + (id === rootId ? shares : 0), 0);
  return structureOf([['Ms Founder', rootId, 10_000 - heldInRoot], ...issues], entities);
};
