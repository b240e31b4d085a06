import { createRandom } from '../groups.js';
import { createMemoryBackend } from '../standIns/memoryBackend.js';
import { createTablet } from './tablet.js';

const seedClient = async ({ backend, newId }, name) => {
  const client = backend.addClient(name);
  const clerk = backend.addUser('Clerk');
  backend.grant(clerk, client, 'edit');
  const headers = { Authorization: `Bearer ${backend.startSession(clerk).token}` };
  const post = async (path, fields) => {
    const body = { id: newId(), clientId: client.id, ...fields };
    await backend.answer({ method: 'POST', url: `https://firm.example${path}`, headers, body });
    return body.id;
  };

  const entityId = await post('/entities', { legalName: `${name} Ltd.`, jurisdiction: 'CA-ON' });
  const shareClassId = await post('/share-classes', {
    entityId,
    name: 'Common',
    votingRights: true,
  });
  const toHolderId = await post('/holders', { holderType: 'person', holderName: 'Founder' });
  const issue = { kind: 'issue', shares: 1000, effectiveOn: '2019-01-01' };
  await post('/share-transactions', { entityId, shareClassId, toHolderId, ...issue });
  return client;
};

/**
 * Three tablets, a backend, and the `wire` between them, on which nothing moves by itself.
 * `saved` is the simulation's own record of each change that an attorney was told is saved.
 */
export const createWorld = async ({ seed, idempotent }) => {
  let ids = 0;
  let time = Date.UTC(2027, 0, 1);
  const newId = () => `00000000-0000-4000-8000-${String((ids += 1)).padStart(12, '0')}`;
  const now = () => (time += 1);
  const backend = createMemoryBackend({ idempotent, newId });
  const world = {
    random: createRandom(seed),
    backend,
    newId,
    wire: [],
    saved: [],
    conflicts: [],
    faults: [],
  };

  world.deliver = async ({ tablet, request, isDuplicate }) => {
    const reply = await backend.answer(request);
    if (reply.status === 409 && !isDuplicate) {
      const sentOn =
        request.body?.baseVersion ?? new URL(request.url).searchParams.get('baseVersion');
      world.conflicts.push({ tablet, sentOn: Number(sentOn), refusal: JSON.parse(reply.text) });
    }
    return reply;
  };
  const send = (tablet, request) =>
    world.isCalm
      ? world.deliver({ tablet, request })
      : new Promise((resolve, reject) => world.wire.push({ tablet, request, resolve, reject }));

  world.clients = [await seedClient(world, 'Alder'), await seedClient(world, 'Birch')];
  world.tablets = ['Ada', 'Bo', 'Cy'].map((name) => {
    const user = backend.addUser(name);
    world.clients.forEach((client) => backend.grant(user, client, 'edit'));
    return createTablet({ user, send, newId, now, onFault: (error) => world.faults.push(error) });
  });
  return world;
};
