import { todayIn } from '../../../domain/dates.js';
import { invalid } from '../../../domain/refusal.js';
import {
  audienceOfAddition,
  audienceOfVersion,
  checkExpiry,
  checkInvitation,
} from '../../../domain/rooms/access.js';
import {
  additionSchema,
  invitationSchema,
  newRoomSchema,
  newVersionSchema,
  roomUploadSchema,
} from '../../../domain/rooms/schemas.js';
import { checkUpload, withoutExtension } from '../../../domain/uploads.js';
import { parse } from '../../../domain/validation.js';
import { noteCopy, snapshotKey } from '../../store/copies.js';
import { selectUser } from '../../store/createStore.js';
import { emptyRoom } from '../../store/rooms/roomSnapshots.js';

// What adds to a room waits in the queue. What can take access away is in `ownerCommands.js`.

const draftCreation = (type, collection, payload, more) => ({
  type,
  op: 'create',
  collection,
  recordId: payload.id,
  baseVersion: 0,
  payload,
  ...more,
});

const inRoom = (room) => ({ roomId: room.id, needs: [room.id] });

/** Returns the new room's id. It starts as an empty copy, so that it can be filled before any sync. */
export const createRoom = async ({ store, queue, adapters }, client, input) => {
  const room = parse(newRoomSchema, { ...input, id: adapters.newId() });
  const { displayName: ownerName, firmName, timeZone } = selectUser(store.getState());
  checkExpiry({ ...room, timeZone }, adapters.now());

  const key = snapshotKey('room', room.id);
  const owned = { status: 'open', isOwner: true, role: 'editor', party: null };
  const shown = { ...owned, clientName: client.name, ownerName, firmName, timeZone };
  const facts = { openedAt: adapters.now(), checkedAt: adapters.now() };
  await queue.add(
    [draftCreation('createRoom', 'rooms', room, { label: room.name, shown, creates: key })],
    (state) => [
      { table: 'snapshots', key, value: emptyRoom() },
      noteCopy(state, 'room', room.id, facts),
    ],
  );
  return room.id;
};

export const invite = async ({ queue, adapters }, { room, members }, input) => {
  const invitation = parse(invitationSchema, input);
  const { id = adapters.newId(), version } = checkInvitation(members, invitation) ?? {};
  const { email, name } = invitation;
  const payload = { ...invitation, id, baseVersion: version || undefined };
  const more = { ...inRoom(room), label: email, shown: { name: name || email } };
  await queue.add([draftCreation('inviteToRoom', 'roomMembers', payload, more)]);
};

/** Adds `items`, each a minute book's `{document}` or a picked `{file}`, to one folder. */
export const addDocuments = async ({ queue, adapters }, room, { items, folder, audience }) => {
  if (items.length === 0) throw invalid({ items: 'Choose at least one document' });
  const placement = { folder, audience: audienceOfAddition(room, audience) };

  const draft = (type, schema, fields, { mimeType }) => {
    const payload = parse(schema, { ...placement, ...fields, id: adapters.newId() });
    const more = { ...inRoom(room), label: payload.title, shown: { mimeType, versions: [] } };
    return draftCreation(type, 'roomDocuments', payload, more);
  };
  // It names the version that was chosen, since a colleague's later one may arrive while it waits.
  const fromMinuteBook = (source) => {
    const { id, title, fileVersion, queuedAs } = source;
    if (queuedAs && fileVersion > 1) {
      throw invalid({ items: `Add “${title}” once its new version has synced` });
    }
    const fields = { sourceDocumentId: id, sourceFileVersion: fileVersion, title };
    return { ...draft('addToRoom', additionSchema, fields, source), needs: [room.id, id] };
  };
  const byUpload = (file) => {
    checkUpload(file);
    const fields = {
      roomId: room.id,
      title: withoutExtension(file.name) || file.name,
      category: 'other',
      docDate: todayIn(room.timeZone, adapters.now()),
    };
    return { ...draft('uploadToRoom', roomUploadSchema, fields, file), file };
  };

  await queue.add(
    items.map(({ document, file }) => (file ? byUpload(file) : fromMinuteBook(document))),
  );
};

export const uploadRoomVersion = async ({ queue }, room, document, { file, audience }) => {
  checkUpload(file);
  await queue.add([
    {
      type: 'uploadRoomVersion',
      op: 'update',
      collection: 'roomDocuments',
      recordId: document.id,
      baseVersion: document.version,
      payload: parse(newVersionSchema, { audience: audienceOfVersion(room, document, audience) }),
      label: document.title,
      file,
    },
  ]);
};

export const reportView = ({ queue, adapters }, document, { fileVersion }) => {
  const at = new Date(adapters.now()).toISOString();
  const view = { id: adapters.newId(), documentId: document.id, action: 'view', fileVersion, at };
  const more = { roomId: document.roomId, label: document.title };
  return queue.add([draftCreation('reportView', 'roomEvents', view, more)]);
};
