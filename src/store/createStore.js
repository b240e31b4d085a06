import { createStore as createZustandStore } from 'zustand/vanilla';

/** Copies of what the server holds. A wipe empties these. */
export const CACHE_TABLES = ['snapshots', 'copies'];

/** The user's own work. It outlives the session, sealed under its owner's name. */
export const OWNED_TABLES = ['changes', 'ownVersions', 'drafts'];

export const TABLES = ['device', ...CACHE_TABLES, ...OWNED_TABLES];

/** What this run of the app has found out, and forgets with the session. */
export const freshStatus = () => ({
  syncing: false,
  syncFailure: null,
  sending: null,
  slowCalls: 0,
  loadFailures: new Map(),
  filesToFetch: 0,
  diskFull: false,
});

/**
 * Each table is a Map that mirrors the device's database, and changes only through `storage.commit`.
 *
 *   device       session, lastActiveAt, lastSyncAt, lastFold
 *   snapshots    by key: what the server last sent
 *   copies       by key: that snapshot's kind, id, etag, stamp, checkedAt and openedAt
 *   changes      by position: the queue of PendingChanges, in order
 *   ownVersions  by record id: the run of versions that this device's own changes made
 *   drafts       text that was typed and not yet sent
 */
export const createStore = () =>
  createZustandStore(() => ({
    loaded: false,
    online: true,
    ...freshStatus(),
    ...Object.fromEntries(TABLES.map((table) => [table, new Map()])),
  }));

export const selectSession = (state) => state.device.get('session');

export const selectUser = (state) => selectSession(state)?.user;
