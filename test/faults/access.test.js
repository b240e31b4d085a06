import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { firstRow } from '../../backend/config/database.js';
import { csrfTokenFor } from '../../backend/middleware/portalSession.js';
import { isId } from '../../domain/validation.js';
import { startBackend } from '../support/backend.js';
import { assertLogsAreClean } from './logs.js';
import { CALLS, routesOf, send } from './routes/calls.js';
import { ANYONE, ENTRUSTED } from './routes/groups.js';
import { createWorld } from './routes/world.js';

// The browser app's own files, which are the same for everyone.
const APP_SCREENS = 'GET /^[^.]*$/';

let backend, world, otherWorld;

before(async () => {
  backend = await startBackend();
  [world, otherWorld] = await Promise.all([createWorld(backend), createWorld(backend)]);
});
after(() => backend.stop());

// Every write commits with its audit row.
const countWrites = async (firmId) => {
  const sql = 'SELECT count(*) FROM audit_events WHERE $1::uuid IS NULL OR firm_id = $1';
  return (await firstRow(backend.context.db, sql, [firmId])).count;
};

const assertRefused = async ({ route, prepare }, names) => {
  const request = await prepare(world, {});
  const writes = await countWrites();
  const refuse = async (name) => {
    const { status, text } = await send(backend, route, world.callers[name], request);
    // A 403 would tell a stranger that the record exists. An unknown reference in a body is a 422.
    const expected = [401, 404, ENTRUSTED.includes(name) && 403, name === 'rivalKey' && 422];
    assert.ok(expected.includes(status), `${route} gave ${name} ${status}`);
    assert.doesNotMatch(text, /Secret/, `${route} told ${name}`);
  };
  await Promise.all(names.map(refuse));
  assert.equal(await countWrites(), writes, `${route} wrote for someone whom it refused`);
};

const assertAnswered = async ({ route, prepare }, name) => {
  const caller = world.callers[name];
  const request = await prepare(world, caller);
  const writes = await countWrites(world.firm.id);
  const { status, text } = await send(backend, route, caller, request);
  assert.ok(status < 400, `${route} gave ${name} ${status}: ${text.slice(0, 200)}`);
  if (!ENTRUSTED.includes(name)) assert.doesNotMatch(text, /Secret/, `${route} told ${name}`);
  if (name.startsWith('rival')) assert.equal(await countWrites(world.firm.id), writes, route);
};

test('every route in Express’s table has its access stated in test/faults/routes', () => {
  const stated = CALLS.map(({ route }) => route);
  const unstated = routesOf(backend.app.router).filter((route) => !stated.includes(route));
  assert.deepEqual(unstated, [APP_SCREENS]);
});

test('each route answers those who are allowed, and shows and changes nothing for anyone else', async () => {
  for (const call of CALLS) {
    const others = Object.keys(world.callers).filter((name) => !call.allowed.includes(name));
    if (call.allowed !== ANYONE) await assertRefused(call, others);
    for (const name of call.allowed) await assertAnswered(call, name);
  }
});

/** Each `[part, field]` of a request that names a record which exists. */
const pointersIn = async (request) => {
  const pointers = [];
  for (const part of ['params', 'body']) {
    for (const [field, value] of Object.entries(request[part] ?? {})) {
      const sql = 'SELECT FROM audit_events WHERE record_id = $1 LIMIT 1';
      if (isId(value) && (await firstRow(backend.context.db, sql, [value]))) {
        pointers.push([part, field]);
      }
    }
  }
  return pointers;
};

test('a write that is allowed is refused once any one of its ids is another firm’s', async () => {
  let tried = 0;
  for (const { route, allowed, prepare } of CALLS) {
    if (route.startsWith('GET') || !ENTRUSTED.includes(allowed[0])) continue;
    const request = await prepare(world, {});
    const pointers = await pointersIn(request);
    if (pointers.length < 2) continue;
    const theirs = await prepare(otherWorld, {});
    for (const [part, field] of pointers) {
      const mixed = { ...request, [part]: { ...request[part], [field]: theirs[part][field] } };
      const { status } = await send(backend, route, world.callers[allowed[0]], mixed);
      assert.ok([404, 422].includes(status), `${route} gave ${status} for their ${field}`);
      tried += 1;
    }
  }
  assert.ok(tried > 30, `only ${tried} were tried`);
});

test('every portal form needs its own session’s CSRF token', async () => {
  const { portal, rivalPortal } = world.callers;
  for (const { route, prepare } of CALLS.filter((call) => call.route.startsWith('POST /admin'))) {
    const request = await prepare(world, portal);
    for (const _csrf of ['', csrfTokenFor(rivalPortal.token)]) {
      const forged = { ...request, body: { ...request.body, _csrf } };
      assert.equal((await send(backend, route, portal, forged)).status, 403, route);
    }
  }
});

test('none of that put a token, code, password or client’s words in the log', () =>
  assertLogsAreClean(backend.logs.join(''), backend.mail));
