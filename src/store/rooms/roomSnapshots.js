import { mayKeepFiles, maySee } from '../../../domain/rooms/access.js';
import { extensionOf, previewTypeOf } from '../../../domain/uploads.js';
import { recentlyOpened, storedSnapshot } from '../copies.js';
import { selectUser } from '../createStore.js';

const CACHED_ROOMS = 10;

/** What the viewer shows of a room's document. Fetching it logs a view, so it is never fetched ahead. */
export const roomPreviewFile = (document, { fileVersion, mimeType }) => ({
  name: `room-${document.id}-${fileVersion}.${extensionOf(previewTypeOf(mimeType))}`,
  path: `/documents/${document.id}/preview?version=${fileVersion}`,
});

const filesOfRoom = ({ rooms, roomDocuments }) =>
  rooms.some((room) => mayKeepFiles(room))
    ? roomDocuments.flatMap((document) =>
        document.versions.map((version) => roomPreviewFile(document, version)),
      )
    : [];

export const emptyRoom = () => ({ rooms: [], roomDocuments: [], roomMembers: [], parties: [] });

export const ROOM_SNAPSHOTS = {
  rooms: {
    path: () => '/rooms',
    shape: ({ items }) => ({ rooms: items }),
    wanted: (state) => (selectUser(state).role === 'admin' ? [] : ['']),
    holds: () => true,
  },

  room: {
    path: (roomId) => `/rooms/${roomId}/contents`,
    shape: ({ room, documents, members, parties }) => ({
      rooms: [room],
      roomDocuments: documents,
      roomMembers: members,
      parties,
    }),
    wanted: (state) =>
      recentlyOpened(state, 'room')
        .filter((id) => storedSnapshot(state, 'room', id).rooms.every((room) => maySee(room)))
        .slice(0, CACHED_ROOMS),
    holds: (_collection, record, roomId) => (record.roomId ?? record.id) === roomId,
    files: filesOfRoom,
  },
};
