import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { sample, shuffledSubarray, tuple } from 'fast-check';
import { startBackend } from '../support/backend.js';
import { assertLogsAreClean } from './logs.js';
import { CALLS, send } from './routes/calls.js';
import { spoilersOf } from './routes/spoilers.js';
import { createWorld } from './routes/world.js';

// TRIES_PER_PART=99 tries every spoiler on every part, which takes some minutes.
const { SEED = 1, TRIES_PER_PART = 1 } = process.env;

let backend, world;

before(async () => {
  backend = await startBackend();
  world = await createWorld(backend);
});
after(() => backend.stop());

const someOf = (spoilers) => {
  const length = Math.min(spoilers.length, TRIES_PER_PART);
  return shuffledSubarray(spoilers, { minLength: length, maxLength: length });
};

const choose = (parts, seed) => sample(tuple(...parts.map(someOf)), { seed, numRuns: 1 }).flat(2);

test('a request with any one part malformed never gives a server error', async () => {
  const faults = [];
  for (const [index, { route, allowed, prepare }] of CALLS.entries()) {
    const caller = world.callers[allowed[0] ?? 'attorney'];
    let valid = await prepare(world, caller);
    for (const { name, spoil } of choose(spoilersOf(valid), SEED * CALLS.length + index)) {
      valid ??= await prepare(world, caller);
      const request = { ...valid, headers: { 'Idempotency-Key': randomUUID() }, ...spoil(valid) };
      const { status } = await send(backend, route, caller, request);
      if (status >= 500) faults.push(`${route} with ${name}`);
      if (status < 400 && !route.startsWith('GET')) valid = undefined;
    }
  }
  assert.deepEqual(faults, []);
  assertLogsAreClean(backend.logs.join(''), backend.mail);
});
