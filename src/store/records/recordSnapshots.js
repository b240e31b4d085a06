import { groupBy, indexById } from '../../../domain/lists.js';
import { ledgerProblem } from '../../../domain/shares/ledger.js';
import { compareNames } from '../../../domain/text.js';
import { recentlyOpened, storedSnapshot } from '../copies.js';
import { selectUser } from '../createStore.js';
import { memoize } from '../memoize.js';
import { filesOfDocument } from './documentFiles.js';

export const CACHED_ENTITIES = 20;
const BROWSED_CLIENTS = 5;

const sortedBy = (field, records) => [...records].sort((a, b) => compareNames(a[field], b[field]));

const indexClients = memoize(({ clients }) => indexById(clients));

// Until the list of clients has arrived, nothing is known to be withdrawn.
const hasAccess = (state, clientId) => {
  const list = storedSnapshot(state, 'clients');
  return !list || indexClients(list).has(clientId);
};

/** Moves when the user gains or loses a client, even in exchange for another. */
export const accessMark = memoize(({ clients }) =>
  clients.reduce((sum, { id }) => sum + parseInt(id.slice(0, 8), 16), 0),
);

// Every write raises its client's revision, so one request tells which snapshots may be stale.
// Links to other clients' entities come and go with access to them.
const clientStamp = (state, clientId) => {
  const list = storedSnapshot(state, 'clients');
  const client = list && indexClients(list).get(clientId);
  return client && [client.revision, client.level, accessMark(list)].join();
};

const clientOfBook = (state, entityId) => storedSnapshot(state, 'minuteBook', entityId)?.clientId;

const recentBooks = (state) =>
  recentlyOpened(state, 'minuteBook')
    .filter((entityId) => hasAccess(state, clientOfBook(state, entityId)))
    .slice(0, CACHED_ENTITIES);

// A colleague's entry can arrive while mine still waits. Until the server rules on mine, it must
// not show a holder below zero.
const withoutOverdrafts = (data) => {
  const ledgers = groupBy(data.shareTransactions, (entry) => entry.shareClassId).values();
  const shareTransactions = [...ledgers].flatMap((entries) =>
    entries.some((entry) => entry.unsynced) && ledgerProblem(entries)
      ? entries.filter((entry) => entry.version > 0).map((entry) => entry.beforeVoiding ?? entry)
      : entries,
  );
  return { ...data, shareTransactions };
};

export const emptyMinuteBook = (clientId) => ({
  clientId,
  entities: [],
  officers: [],
  holders: [],
  shareClasses: [],
  shareTransactions: [],
  filings: [],
  documents: [],
});

export const RECORD_SNAPSHOTS = {
  clients: {
    path: () => '/clients',
    shape: ({ items }) => ({ clients: sortedBy('name', items) }),
    wanted: (state) => (selectUser(state).role === 'attorney' ? [''] : []),
    holds: () => false,
  },

  minuteBook: {
    path: (entityId) => `/entities/${entityId}/minute-book`,
    shape: ({ entity, ...lists }) => ({ clientId: entity.clientId, entities: [entity], ...lists }),
    wanted: recentBooks,
    holds: (collection, record, entityId, { clientId }) =>
      collection === 'holders'
        ? record.clientId === clientId
        : (record.entityId ?? record.id) === entityId,
    stamp: (state, entityId) => clientStamp(state, clientOfBook(state, entityId)),
    settle: withoutOverdrafts,
    files: ({ documents }) => documents.flatMap(filesOfDocument),
  },

  structure: {
    path: (clientId) => `/clients/${clientId}/structure`,
    shape: (reply) => ({ ...reply, entities: sortedBy('legalName', reply.entities) }),
    wanted: (state) =>
      [
        ...recentBooks(state).map((entityId) => clientOfBook(state, entityId)),
        ...recentlyOpened(state, 'structure').slice(0, BROWSED_CLIENTS),
      ].filter((clientId) => hasAccess(state, clientId)),
    holds: (_collection, record, clientId) => record.clientId === clientId,
    stamp: clientStamp,
    settle: (data) =>
      withoutOverdrafts({ ...data, entities: sortedBy('legalName', data.entities) }),
  },
};
