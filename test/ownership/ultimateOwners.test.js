import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { structureOf } from '../../dev/structures.js';
import { interestIn } from '../../domain/ownership/interest.js';
import { ownershipOn } from '../../domain/ownership/stakes.js';
import { ultimateOwners } from '../../domain/ownership/ultimateOwners.js';

const DATE = '2025-01-01';

const ownersOf = (structure, entityId) =>
  ultimateOwners(ownershipOn(structure, DATE), entityId).owners.map(
    ({ ids, kind, percent, hasControl }) =>
      `${ids.sort()} (${kind}) ${percent}${hasControl ? ' with control' : ''}`,
  );

test('owners are traced up to people, and to where the records end', () => {
  const structure = structureOf([
    ['Ms Ash', 'Parent', 60],
    ['Trust', 'Parent', 40],
    ['Parent', 'Opco', 70],
    ['Mr Bank', 'Opco', 20],
    ['Mr Fund', 'Opco', 10],
  ]);
  const holder = (id) => structure.holders.find((each) => each.id === id);
  Object.assign(holder('Mr Bank'), { holderType: 'entity' });
  Object.assign(holder('Mr Fund'), { holderType: 'entity', holderEntityId: 'Other client’s' });
  assert.deepEqual(ownersOf(structure, 'Opco'), [
    'Ms Ash (person) 42.00% with control',
    'Trust (entity) 28.00%',
    'Mr Bank (outside) 20.00%',
    'Other client’s (elsewhere) 10.00%',
  ]);
  assert.deepEqual(ownersOf(structure, 'Trust'), []);
});

test('a holder that is missing from the snapshot keeps its share', () => {
  const structure = structureOf([
    ['Ms Ash', 'Opco', 1],
    ['Mr Gone', 'Opco', 1],
  ]);
  structure.holders.pop();
  assert.deepEqual(ownersOf(structure, 'Opco'), [
    'Ms Ash (person) 50.00%',
    'Mr Gone (outside) 50.00%',
  ]);
});

test('a closed loop is one owner, and what it wholly owns is not part of it', () => {
  const structure = structureOf([
    ['A', 'B', 1],
    ['B', 'A', 1],
    ['B', 'Mid', 1],
    ['Mid', 'Opco', 50],
    ['A', 'Opco', 25],
    ['Ms Ash', 'Opco', 25],
    ['Self', 'Self', 1],
  ]);
  assert.deepEqual(ownersOf(structure, 'Opco'), ['A,B (loop) 75.00%', 'Ms Ash (person) 25.00%']);
  assert.deepEqual(ownersOf(structure, 'A'), ['A,B (loop) 100.00%']);
  assert.deepEqual(ownersOf(structure, 'Self'), ['Self (loop) 100.00%']);
});

const ENTITIES = [...'ABCDEFG'];
const PARTIES = [...ENTITIES, 'Ms X', 'Mr Y'];

const anyOwnership = fc
  .array(
    fc.tuple(
      fc.constantFrom(...PARTIES),
      fc.constantFrom(...ENTITIES),
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom({}, {}, { name: 'Double', votes: 2 }, { name: 'Preferred', votes: 0 }),
    ),
    { minLength: 1, maxLength: 24, size: 'max' },
  )
  .map((issues) => ownershipOn(structureOf(issues), DATE));

/** The definition, followed naively: where an entity's votes are after 2^24 steps up the chains. */
const tracedTo = (ownership, holderId) => {
  const step = (entityId, upperId) => {
    if (entityId === holderId) return Number(upperId === holderId);
    const stake = ownership.votingStakesIn(entityId).find((each) => each.holderId === upperId);
    return stake ? Number(stake.votes) / Number(stake.totalVotes) : 0;
  };
  const squared = (rows) =>
    rows.map((row) => rows.map((_, to) => row.reduce((sum, x, via) => sum + x * rows[via][to], 0)));
  let steps = PARTIES.map((from) => PARTIES.map((to) => step(from, to)));
  for (let round = 0; round < 24; round += 1) steps = squared(steps);
  return (entityId) => 100 * steps[PARTIES.indexOf(entityId)][PARTIES.indexOf(holderId)];
};

test('in any tangle, every interest agrees with following the chains', () => {
  const agrees = (ownership) => {
    for (const holderId of PARTIES) {
      const expected = tracedTo(ownership, holderId);
      for (const entityId of ENTITIES.filter((id) => id !== holderId)) {
        const { voting } = interestIn(ownership, holderId, entityId);
        assert.equal(voting === null, expected(entityId) === 0);
        assert.ok(Math.abs(parseFloat(voting?.percent ?? 0) - expected(entityId)) < 0.00501);
      }
    }
  };
  fc.assert(fc.property(anyOwnership, agrees), { seed: 1, numRuns: 200 });
});

test('in any tangle, the owners account for every vote and agree with their own interests', () => {
  const agrees = (ownership) => {
    for (const entityId of ENTITIES.filter((id) => ownership.votingStakesIn(id).length > 0)) {
      const { owners } = ultimateOwners(ownership, entityId);
      const total = owners.reduce((sum, { percent }) => sum + parseFloat(percent), 0);
      assert.ok(Math.abs(total - 100) < 0.00501 * owners.length);
      for (const { ids, percent, hasControl } of owners.filter(({ kind }) => kind !== 'loop')) {
        const { voting } = interestIn(ownership, ids[0], entityId);
        assert.deepEqual([percent, hasControl], [voting.percent, voting.hasControl]);
      }
    }
  };
  fc.assert(fc.property(anyOwnership, agrees), { seed: 2, numRuns: 400 });
});
