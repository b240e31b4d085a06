export const snapshotKey = (kind, id = '') => `${kind}/${id}`;

/** A snapshot as the server sent it, without the queue. Screens use `selectSnapshot` instead. */
export const storedSnapshot = (state, kind, id) => state.snapshots.get(snapshotKey(kind, id));

/** The ids of a kind's cached snapshots, the most recently opened first. */
export const recentlyOpened = (state, kind) =>
  [...state.copies.values()]
    .filter((copy) => copy.kind === kind && copy.openedAt)
    .sort((a, b) => b.openedAt - a.openedAt)
    .map((copy) => copy.id);

/** The write that changes what is known about a snapshot. */
export const noteCopy = (state, kind, id = '', facts) => {
  const key = snapshotKey(kind, id);
  return { table: 'copies', key, value: { ...state.copies.get(key), kind, id, ...facts } };
};

export const evictCopy = (key) => [
  { table: 'snapshots', key },
  { table: 'copies', key },
];

/** While offline, when the server last confirmed this snapshot. */
export const selectOfflineCopyTime = (state, kind, id) =>
  !state.online && state.copies.get(snapshotKey(kind, id))?.checkedAt;
