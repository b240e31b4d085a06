import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from '../../dev/simulation/simulate.js';

const runSeeds = async (count, idempotent) => {
  const results = [];
  for (let seed = 1; seed <= count; seed += 1) results.push(await simulate({ seed, idempotent }));
  return results;
};

test('three devices under faults lose nothing, double nothing and converge', async () => {
  const results = await runSeeds(150, true);
  assert.ok(
    results.filter(({ conflicts }) => conflicts > 0).length > 100,
    'The runs were too tame',
  );
});

test('a seed always gives the same run', async () => {
  assert.deepEqual(await runSeeds(3, true), await runSeeds(3, true));
});

test('the simulation fails when the backend ignores idempotency keys', () =>
  assert.rejects(runSeeds(20, false), /conflicted with itself|applied twice/));
