import { patch, put } from '../effects.js';

const posting = (pathOf) => (change) => ({
  method: 'POST',
  path: pathOf(change),
  body: change.payload,
});

// `shown` is what else the device knows of a new record. Version 0 marks one that is not yet sent.
const creating = (pathOf) => ({
  request: posting(pathOf),
  expected: ({ collection, roomId, payload, shown }) => [
    put(collection, { roomId, ...payload, ...shown, version: 0 }),
  ],
  confirmed: ({ collection }, reply) => [put(collection, reply)],
});

export const ROOM_CHANGES = {
  createRoom: creating(() => '/rooms'),
  inviteToRoom: creating(({ roomId }) => `/rooms/${roomId}/invites`),
  addToRoom: creating(({ roomId }) => `/rooms/${roomId}/documents`),
  uploadToRoom: creating(() => '/documents'),

  uploadRoomVersion: {
    request: ({ recordId, payload, baseVersion }) => ({
      method: 'POST',
      path: `/documents/${recordId}/versions`,
      body: { ...payload, baseVersion },
    }),
    // The version has no number until the server gives it one, so the document is only marked.
    expected: ({ collection, recordId }) => [patch(collection, recordId, (document) => document)],
    confirmed: ({ collection }, reply) => [put(collection, reply)],
    version: (reply) => reply.version,
  },

  reportView: {
    request: posting(({ roomId }) => `/rooms/${roomId}/events`),
    expected: () => [],
    confirmed: () => [],
    permanent: true,
  },
};
