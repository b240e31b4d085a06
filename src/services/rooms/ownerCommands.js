import { checkExpiry } from '../../../domain/rooms/access.js';
import { documentChangesSchema, roomChangesSchema } from '../../../domain/rooms/schemas.js';
import { parse } from '../../../domain/validation.js';
import { versionToSend } from '../../store/queueSelectors.js';

// These go straight to the server, and fail when offline: a bidder must not look shut out while
// the change still waits on the owner's device.

const send = async ({ session, snapshots }, roomId, method, path, body) => {
  try {
    await session.call({ method, path: `/rooms/${roomId}${path}`, body });
  } finally {
    await Promise.all([snapshots.open('room', roomId), snapshots.open('rooms')]);
  }
};

// By the record that a form opened with. Saving again after a conflict is "Keep mine".
const versionsReported = new WeakMap();

const onVersionSeen = async ({ store }, record, write) => {
  const baseVersion = versionsReported.get(record) ?? record.version;
  try {
    await write(versionToSend(store.getState(), { guardId: record.id, baseVersion }));
  } catch (error) {
    if (error.current) versionsReported.set(record, error.current.version);
    throw error;
  }
};

const changed = (schema, record, input) =>
  Object.fromEntries(
    Object.entries(parse(schema, input)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(record[field]),
    ),
  );

export const updateRoom = async (device, room, input) => {
  const changes = changed(roomChangesSchema, room, input);
  if (changes.expiresOn) checkExpiry({ ...room, ...changes }, device.adapters.now());
  await onVersionSeen(device, room, (baseVersion) =>
    send(device, room.id, 'PATCH', '', { ...changes, baseVersion }),
  );
};

export const changeRole = (device, { id, roomId, version }, role) =>
  send(device, roomId, 'PATCH', `/members/${id}`, { role, baseVersion: version });

export const removeMember = (device, { id, roomId }) =>
  send(device, roomId, 'DELETE', `/members/${id}`);

const sendForDocument = (device, document, method, action, body) =>
  onVersionSeen(device, document, (baseVersion) =>
    send(device, document.roomId, method, `/documents/${document.id}${action}`, {
      ...body,
      baseVersion,
    }),
  );

export const updateDocument = async (device, document, input) =>
  sendForDocument(device, document, 'PATCH', '', changed(documentChangesSchema, document, input));

export const renameFolder = (device, room, folder, name) =>
  send(device, room.id, 'PATCH', '/folders', { folder, name });

export const updateFromMinuteBook = (device, document) =>
  sendForDocument(device, document, 'POST', '/refresh');

export const shareVersion = (device, document, { fileVersion }, audience) =>
  sendForDocument(device, document, 'POST', '/share', { fileVersion, audience });

export const removeDocument = (device, { id, roomId }) =>
  send(device, roomId, 'DELETE', `/documents/${id}`);
