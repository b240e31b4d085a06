import { COLLECTIONS } from '../../../domain/records/collections.js';
import { applyChanges } from '../../../domain/records/editing.js';
import { drop, patch, put } from '../effects.js';
import { originalFile } from './documentFiles.js';

const recordPath = ({ collection, recordId }) => `${COLLECTIONS[collection].path}/${recordId}`;

// Version 0 marks a record that the server has not seen.
const unsaved = ({ payload, clientId, queuedAt }) => ({
  ...payload,
  clientId,
  version: 0,
  updatedAt: queuedAt,
});

const withQueuedFile = (document, { file, queuedAt }) => {
  const version = {
    fileVersion: (document.fileVersion ?? 0) + 1,
    fileKey: null,
    fileName: file.name,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    uploadedAt: queuedAt,
    queuedAs: file.path,
  };
  return { ...document, ...version, versions: [...(document.versions ?? []), version] };
};

const serversSide = (collection, { entries = [], holders = [], ...record }) => [
  record.deleted ? drop(collection, record.id) : put(collection, record),
  ...entries.map((entry) => put('shareTransactions', entry)),
  ...holders.map((holder) => put('holders', holder)),
];

const returnsRecord = {
  conflicted: ({ collection }, current) => serversSide(collection, current),
  confirmed: ({ collection }, reply) => [put(collection, reply)],
  version: (reply) => reply.version,
};

const returnsDocument = { ...returnsRecord, storedFile: (reply) => originalFile(reply.id, reply) };

const returnsEntry = {
  conflicted: (_change, current) => serversSide('shareClasses', current),
  confirmed: (_change, { classVersion, ...entry }) => [
    put('shareTransactions', entry),
    // Only from the version just before: a later one may hold an edit that this copy lacks.
    patch('shareClasses', entry.shareClassId, (shareClass) =>
      shareClass.version === classVersion - 1
        ? { ...shareClass, version: classVersion }
        : shareClass,
    ),
  ],
  version: (reply) => reply.classVersion,
};

export const RECORD_CHANGES = {
  createRecord: {
    ...returnsRecord,
    request: ({ collection, payload }) => ({
      method: 'POST',
      path: COLLECTIONS[collection].path,
      body: payload,
    }),
    expected: (change) => [put(change.collection, unsaved(change))],
  },

  updateRecord: {
    ...returnsRecord,
    request: ({ payload, baseVersion, restore, ...change }) => ({
      method: 'PATCH',
      path: recordPath(change),
      body: { ...payload, baseVersion, restore },
    }),
    expected: ({ collection, recordId, payload, queuedAt }) => [
      patch(collection, recordId, (record) =>
        applyChanges(collection, record, payload, queuedAt.slice(0, 10)),
      ),
    ],
  },

  deleteRecord: {
    ...returnsRecord,
    request: (change) => ({
      method: 'DELETE',
      path: `${recordPath(change)}?baseVersion=${change.baseVersion}`,
    }),
    expected: ({ collection, recordId }) => [drop(collection, recordId)],
    confirmed: ({ collection, recordId }) => [drop(collection, recordId)],
  },

  recordEntry: {
    ...returnsEntry,
    request: ({ payload, baseVersion }) => ({
      method: 'POST',
      path: '/share-transactions',
      body: { ...payload, baseVersion },
    }),
    expected: (change) => [put('shareTransactions', unsaved(change))],
  },

  voidEntry: {
    ...returnsEntry,
    request: ({ payload, baseVersion, ...change }) => ({
      method: 'POST',
      path: `${recordPath(change)}/void`,
      body: { ...payload, baseVersion },
    }),
    expected: ({ recordId, payload }) => [
      patch('shareTransactions', recordId, (entry) => ({
        ...entry,
        voidReason: payload.reason,
        beforeVoiding: entry,
      })),
    ],
  },

  uploadDocument: {
    ...returnsDocument,
    request: ({ payload }) => ({ method: 'POST', path: '/documents', body: payload }),
    expected: (change) => [put('documents', withQueuedFile(unsaved(change), change))],
  },

  uploadVersion: {
    ...returnsDocument,
    request: ({ baseVersion, restore, ...change }) => ({
      method: 'POST',
      path: `${recordPath(change)}/versions`,
      body: { baseVersion, restore },
    }),
    expected: (change) => [
      patch('documents', change.recordId, (document) => withQueuedFile(document, change)),
    ],
  },
};
