import assert from 'node:assert/strict';
import { END_OF_TIME } from '../../domain/dates.js';
import { groupBy } from '../../domain/lists.js';
import { balancesOn } from '../../domain/shares/ledger.js';
import { selectPending } from '../../src/store/queueSelectors.js';
import { selectSnapshot } from '../../src/store/snapshotSelectors.js';

const describe = ({ tablet, change }) =>
  `${tablet.user.displayName}'s ${change.type} of ${change.label}`;

/** Who made each version of a record, and under which key. */
const historyOf = ({ backend }, id) =>
  backend.journal.flatMap(({ writes, ...author }) =>
    writes
      .filter(({ record }) => record.id === id)
      .map(({ record }) => ({ ...author, version: record.version })),
  );

const sum = (numbers) => [...numbers].reduce((total, number) => total + number, 0);

const checkShares = (entries) => {
  for (const ledger of groupBy(entries, (entry) => entry.shareClassId).values()) {
    const total = (kind) =>
      sum(ledger.filter((e) => e.kind === kind && !e.voidReason).map((e) => e.shares));
    assert.equal(
      sum(balancesOn(ledger, END_OF_TIME).values()),
      total('issue') - total('cancel'),
      'Shares were not conserved',
    );
    for (const { effectiveOn } of ledger) {
      assert.ok(
        [...balancesOn(ledger, effectiveOn).values()].every((held) => held > 0),
        'A holder is below zero',
      );
    }
  }
};

/** A book on screen has sound figures, and shows every entry that its classes' versions stand for. */
export const checkScreen = ({ backend }, book) => {
  checkShares(book.shareTransactions);
  for (const { writes } of backend.journal.filter(
    ({ writes: [first] }) => first?.collection === 'shareTransactions',
  )) {
    const [{ record: entry }, { record: shareClass }] = writes;
    const claimed =
      book.shareClasses.find(({ id }) => id === shareClass.id)?.version >= shareClass.version;
    const isShown = book.shareTransactions.some(
      ({ id, version }) => id === entry.id && version >= entry.version,
    );
    assert.ok(!claimed || isShown, 'A class is at a version whose entry is not on the screen');
  }
};

const checkExactlyOnce = (world, saved) => {
  const { tablet, change, keys, wasDiscarded } = saved;
  const accepted = world.backend.journal.filter(({ key }) => keys.includes(key));
  // Deleting what is already deleted is accepted, and writes nothing.
  const applications = accepted.filter(({ writes }) => writes.length > 0);
  const left = selectPending(tablet.device.store.getState()).find(({ id }) => keys.includes(id));
  assert.ok(applications.length <= 1, `${describe(saved)} was applied twice`);
  assert.ok(accepted.length > 0 || left || wasDiscarded, `${describe(saved)} was lost`);
  assert.notEqual(left?.status, 'queued', `${describe(saved)} is stuck`);

  const written = applications[0]?.writes.findLast(
    ({ record }) => record.id === change.recordId,
  )?.record;
  if (!written || change.type === 'voidEntry') return;
  assert.deepEqual(
    { ...written, ...change.payload },
    written,
    `${describe(saved)} arrived altered`,
  );
  if (change.file) assert.equal(written.fileName, change.file.name);
};

const checkNothingOverwritten = (world, saved) => {
  const { tablet, change, keys } = saved;
  const history = historyOf(world, change.guardId);
  const mine = history.find(({ key }) => keys.includes(key));
  const sheets = world.saved.filter(
    (other) => other.tablet === tablet && other.change.guardId === change.guardId,
  );
  const seen = Math.max(
    change.baseVersion,
    ...sheets.flatMap(({ shown }) => shown).filter((v) => v < mine?.version),
  );
  const unseen = history.filter(
    ({ userId, version }) => userId !== tablet.user.id && version > seen && version < mine?.version,
  );
  assert.deepEqual(unseen, [], `${describe(saved)} overwrote a version that its author never saw`);
};

const checkRealConflict = (world, { tablet, sentOn, refusal: { current } }) => {
  // A change that its author gave up is no longer theirs, even if a stray copy reached the server.
  const isForeign = ({ userId, key }) =>
    userId !== tablet.user.id ||
    world.saved.some(({ keys, wasDiscarded }) => wasDiscarded && keys.includes(key));
  const between = historyOf(world, current?.id).filter(
    ({ version }) => version > sentOn && version <= current.version,
  );
  assert.ok(between.some(isForeign), `${tablet.user.displayName}'s tablet conflicted with itself`);
};

export const checkWork = (world) => {
  assert.deepEqual(world.faults, [], 'Sync met an error that it did not expect');
  for (const saved of world.saved) {
    checkExactlyOnce(world, saved);
    checkNothingOverwritten(world, saved);
  }
  for (const conflict of world.conflicts) checkRealConflict(world, conflict);
  checkShares(world.backend.live('shareTransactions'));
};

const comparable = (records) =>
  JSON.parse(JSON.stringify(records)).sort((a, b) => a.id.localeCompare(b.id));

const PARTS = {
  minuteBook: ['entities', 'officers', 'shareClasses', 'shareTransactions', 'documents'],
  structure: ['entities', 'holders', 'shareClasses', 'shareTransactions'],
};

/** Every copy that a tablet still has is the server's, and it has none of a client it may not see. */
export const checkConverged = ({ backend }, { device, user }) => {
  const state = device.store.getState();
  for (const { kind, id } of state.copies.values()) {
    for (const collection of PARTS[kind] ?? []) {
      const shown = selectSnapshot(state, kind, id)[collection];
      const truth = backend.live(collection, (record) =>
        [record.clientId, record.entityId ?? record.id].includes(id),
      );
      assert.deepEqual(
        comparable(shown),
        comparable(truth),
        `${user.displayName}'s ${kind} has other ${collection}`,
      );
      assert.ok(
        shown.every(({ clientId }) => user.access.has(clientId)),
        'A withdrawn client is still cached',
      );
    }
  }
};
