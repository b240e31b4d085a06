import { setImmediate as settle } from 'node:timers/promises';
import { selectSession } from '../../src/store/createStore.js';
import { selectSetAside } from '../../src/store/queueSelectors.js';
import * as attorney from './attorney.js';
import { checkConverged, checkWork } from './invariants.js';
import { createWorld } from './world.js';

const STEPS = 400;

const lose = (message) => message.reject?.(new Error('Lost on the way'));

/** Moves one message one hop, in any order, or loses it. A request may leave a late copy behind. */
const moveMessage = async (world) => {
  const { wire, random } = world;
  const [message] = wire.splice(random.int(0, wire.length - 1), 1);
  if (!message) return;
  if (message.isDuplicate && random.chance(0.7)) wire.push(message);
  else if (message.isDuplicate) await world.deliver(message);
  else if (message.reply && random.chance(0.1)) lose(message);
  else if (message.reply) message.resolve(message.reply);
  else {
    const { tablet, request } = message;
    if (request.method !== 'GET' && random.chance(0.2))
      wire.push({ tablet, request, isDuplicate: true });
    if (tablet.isOffline || random.chance(0.05)) lose(message);
    else wire.push({ ...message, reply: await world.deliver(message) });
  }
};

const changeAccess = ({ backend, random, clients }, { user }) =>
  backend.grant(user, random.pick(clients), random.pick(['edit', 'edit', 'edit', 'read', null]));

// Each event, with how often it happens.
const EVENTS = [
  [110, moveMessage],
  [36, attorney.work],
  [20, (_world, { device }) => void device.sync.records()],
  [12, attorney.decide],
  [8, attorney.openBook],
  [2, (_world, { device }) => void device.sync.files()],
  [3, ({ random }, tablet) => Object.assign(tablet, { isOffline: random.chance(0.3) })],
  [3, ({ random }, tablet) => tablet.killAfter(random.int(0, 30))],
  [2, changeAccess],
  [1, attorney.clearCache],
  [1, ({ backend }, { user }) => backend.endSessions(user)],
].flatMap(([weight, event]) => Array(weight).fill(event));

const isSignedIn = ({ device }) => Boolean(selectSession(device.store.getState()));

const bringUp = async (world, tablet) => {
  await tablet.restart();
  await tablet.device.sync.records();
  if (!isSignedIn(tablet)) await attorney.signIn(world, tablet);
  await tablet.device.sync.records();
};

const openEverything = async ({ backend }, { device }) => {
  for (const { id } of backend.live('entities')) await device.snapshots.open('minuteBook', id);
};

const storm = async (world) => {
  world.isCalm = false;
  for (let step = 0; step < STEPS; step += 1) {
    const tablet = world.random.pick(world.tablets);
    if (!tablet.isRunning()) await tablet.restart();
    else if (!isSignedIn(tablet)) await attorney.signIn(world, tablet);
    else await world.random.pick(EVENTS)(world, tablet);
    await settle();
  }
  world.tablets.forEach((tablet) => tablet.killAfter(0));
  world.wire.forEach(lose);
  world.isCalm = true;
};

const discardSetAside = async (world, tablet) => {
  const { queue, store, sync } = tablet.device;
  const [change] = selectSetAside(store.getState());
  if (!change) return;
  await attorney.giveUp(world, tablet, () => queue.discard(change));
  await sync.records();
  await discardSetAside(world, tablet);
};

/** One seeded run. It throws if a promise of sync was broken, and otherwise tells how much went on. */
export const simulate = async (options) => {
  const world = await createWorld(options);
  const onEachTablet = async (act) => {
    for (const tablet of world.tablets) await act(world, tablet);
  };

  world.isCalm = true;
  await onEachTablet(bringUp);
  await onEachTablet(openEverything);
  await storm(world);
  await onEachTablet(bringUp);
  checkWork(world);

  await onEachTablet(discardSetAside);
  await onEachTablet((_world, { device }) => device.sync.records());
  checkWork(world);
  await onEachTablet(checkConverged);

  const applied = world.backend.journal.filter(({ key }) => key).length;
  return { saved: world.saved.length, applied, conflicts: world.conflicts.length };
};
