import { Refusal } from '../../domain/refusal.js';
import { recentlyOpened } from '../../src/store/copies.js';
import { selectSetAside } from '../../src/store/queueSelectors.js';
import { selectCanEdit } from '../../src/store/records/recordSelectors.js';
import { selectSnapshot } from '../../src/store/snapshotSelectors.js';
import { checkScreen } from './invariants.js';
import { Killed } from './tablet.js';
import { openRandomForm } from './work.js';

// What an attorney does on a tablet. Each act takes `(world, tablet)`.

/** Runs an act, and tells what it added to the queue on disk and what it took away. */
const watchingQueue = async (tablet, act) => {
  const before = tablet.changesOnDisk();
  const finished = await act().then(
    () => true,
    (error) => {
      if (error instanceof Killed || error instanceof Refusal) return false;
      throw error;
    },
  );
  const after = tablet.changesOnDisk();
  const missingFrom = (others) => (change) => !others.some(({ id }) => id === change.id);
  return {
    finished,
    added: after.filter(missingFrom(before)),
    removed: before.filter(missingFrom(after)),
  };
};

const savedAs = (world, change) => world.saved.find(({ keys }) => keys.includes(change.id));

export const signIn = (world, tablet) => {
  tablet.openForm = null;
  return watchingQueue(tablet, () =>
    tablet.device.session.begin(world.backend.startSession(tablet.user)),
  );
};

export const clearCache = (_world, tablet) =>
  watchingQueue(tablet, tablet.device.session.clearCache);

export const openBook = ({ random, backend }, { device }) => {
  const entity = random.pick(backend.live('entities'));
  if (entity) device.snapshots.open('minuteBook', entity.id);
};

const openForm = (world, tablet) => {
  const { random, newId } = world;
  const state = tablet.device.store.getState();
  const book = selectSnapshot(
    state,
    'minuteBook',
    random.pick(recentlyOpened(state, 'minuteBook')),
  );
  if (!book?.entities.length || !selectCanEdit(state, book.clientId)) return null;
  checkScreen(world, book);
  return openRandomForm(random, tablet.device, book, `Word ${newId().slice(-6)}`);
};

export const work = async (world, tablet) => {
  tablet.openForm ||= openForm(world, tablet);
  if (!tablet.openForm || world.random.chance(0.3)) return;

  const save = tablet.openForm;
  tablet.openForm = null;
  const { finished, added } = await watchingQueue(tablet, save);
  if (finished && added.length === 0)
    throw new Error('A change was called saved and is not on disk');
  for (const change of added) world.saved.push({ tablet, change, keys: [change.id], shown: [] });
};

export const giveUp = async (world, tablet, act) => {
  const { removed } = await watchingQueue(tablet, act);
  for (const change of removed) savedAs(world, change).wasDiscarded = true;
};

export const decide = async (world, tablet) => {
  const { queue, store } = tablet.device;
  const change = world.random.pick(selectSetAside(store.getState()));
  if (!change) return;
  const isConflict = change.status === 'conflict';

  if (world.random.chance(0.3)) {
    await giveUp(world, tablet, () =>
      isConflict ? queue.acceptServer(change) : queue.discard(change),
    );
    return;
  }
  const { added } = await watchingQueue(tablet, () =>
    isConflict ? queue.keepMine(change) : queue.retry(change),
  );
  for (const { id } of added) {
    savedAs(world, change).shown.push(change.refusal.current.version);
    savedAs(world, change).keys.push(id);
  }
};
