import { indexById } from '../../../domain/lists.js';
import { snapshotKey, storedSnapshot } from '../copies.js';
import { memoize } from '../memoize.js';
import { accessMark, RECORD_SNAPSHOTS } from './recordSnapshots.js';

// Revisions only rise, so any write moves their sum.
const revisionsOf = memoize(({ clients }) =>
  clients.reduce((sum, { revision }) => sum + revision, 0),
);

export const DEADLINE_SNAPSHOTS = {
  deadlines: {
    path: () => '/deadlines',
    shape: (reply) => reply,
    wanted: RECORD_SNAPSHOTS.clients.wanted,
    holds: (collection) => collection === 'filings',
    // Each new day brings filings into range with no write at all.
    stamp: (state) => {
      const list = storedSnapshot(state, 'clients');
      const checkedAt = state.copies.get(snapshotKey('clients'))?.checkedAt;
      return (
        list && [revisionsOf(list), accessMark(list), new Date(checkedAt).toDateString()].join()
      );
    },
  },
};

/**
 * Every known filing, with its `entityName`. A cached minute book speaks for its own entity, since
 * an unsynced edit can bring into range a filing that the server's list left out.
 */
export const filingsAcross = (deadlines, books) => {
  const cached = indexById(books.flatMap((book) => book.entities));
  const entities = new Map([...indexById(deadlines.entities), ...cached]);
  return [
    ...deadlines.filings.filter(({ entityId }) => !cached.has(entityId)),
    ...books.flatMap((book) => book.filings),
  ]
    .filter(({ entityId }) => entities.has(entityId))
    .map((filing) => ({ ...filing, entityName: entities.get(filing.entityId).legalName }));
};
