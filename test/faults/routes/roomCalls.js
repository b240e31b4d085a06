import { randomUUID } from 'node:crypto';
import { openRoom, uploadVersion } from '../../support/rooms.js';
import { newEmail } from './accountCalls.js';
import { ATTORNEY, EDITORS, PARTICIPANTS, ROOM_EDITORS, SIGNED_IN } from './groups.js';
import { about, addRecord, bothVersions, firstVersion } from './recordCalls.js';

const PLACE = { title: 'Secret terms', folder: 'Terms', audience: 'everyone' };
const DETAILS = { name: 'Project Secret', expiresOn: '2099-01-01' };

const inRoom = (more) => about(({ room }) => room, more);
const asking = (query) => inRoom((world) => ({ query: query(world) }));
const sending = (body) => inRoom((world) => ({ body: { id: randomUUID(), ...body(world) } }));
const thePaper = (more) => about(({ roomDocument }) => roomDocument, more);
const uploaded = ({ room, file }) => room.upload('Secret draft', { file });

const newRoom = ({ client }) => ({ body: { id: randomUUID(), clientId: client.id, ...DETAILS } });
const closing = about(
  ({ firm }) => openRoom(firm, DETAILS),
  () => ({ body: { ...DETAILS, status: 'closed', baseVersion: 1 } }),
);

const invitation = () => ({ email: newEmail(), name: 'Guest', role: 'viewer', party: 'Bidder A' });
const aMember = (body) => async (world) => {
  const { member } = await world.room.admit('Guest', 'viewer');
  return { params: { id: world.room.id, memberId: member.id }, body };
};

const upload = ({ room, file }) => ({
  body: {
    id: randomUUID(),
    roomId: room.id,
    category: 'other',
    docDate: '2020-06-01',
    ...PLACE,
    file,
  },
});
const nextVersion = about(uploaded, ({ file }) => ({
  body: { baseVersion: 1, audience: ['Bidder A'], file },
}));
const fromMinuteBook = ({ document }) => ({ sourceDocumentId: document.id, ...PLACE });

const behindItsSource = async (world) => {
  const { attorney } = world.firm;
  const document = await addRecord(world, 'documents');
  const copy = await attorney.api.post(
    `${world.room.path}/documents`,
    fromMinuteBook({ document }),
  );
  await uploadVersion(attorney, document, 'Secret second thoughts.');
  return copy;
};
const aDocument = (make, body) => async (world) => ({
  params: { id: world.room.id, documentId: (await make(world)).id },
  body: body && { ...body, baseVersion: 1 },
});
const aFolder = async ({ room, file }) => {
  const { folder } = await room.upload('Secret draft', { file, folder: randomUUID() });
  return { params: { id: room.id }, body: { folder, name: randomUUID() } };
};
const SHARING = { fileVersion: 1, audience: ['Bidder A'] };

const view = ({ roomDocument }) => ({
  documentId: roomDocument.id,
  action: 'view',
  fileVersion: 1,
  at: '2026-03-14T09:30:00Z',
});
const filters = ({ firm, roomDocument }) => ({
  userId: firm.attorney.id,
  documentId: roomDocument.id,
});

export const ROOM_CALLS = [
  ['GET /rooms', SIGNED_IN],
  ['POST /rooms', EDITORS, newRoom],
  ['GET /rooms/:id', PARTICIPANTS, inRoom()],
  ['PATCH /rooms/:id', ATTORNEY, sending(() => DETAILS)],
  ['PATCH /rooms/:id', ATTORNEY, closing],
  ['GET /rooms/:id/contents', PARTICIPANTS, inRoom()],

  ['GET /rooms/:id/members', PARTICIPANTS, inRoom()],
  ['POST /rooms/:id/invites', ATTORNEY, sending(invitation)],
  ['PATCH /rooms/:id/members/:memberId', ATTORNEY, aMember({ role: 'editor', baseVersion: 1 })],
  ['DELETE /rooms/:id/members/:memberId', ATTORNEY, aMember()],

  ['GET /rooms/:id/documents', PARTICIPANTS, inRoom()],
  ['GET /rooms/:id/search', PARTICIPANTS, asking(() => ({ q: 'secret', after: 'page-0' }))],
  ['POST /rooms/:id/documents', ATTORNEY, sending(fromMinuteBook)],
  ['PATCH /rooms/:id/folders', ATTORNEY, aFolder],
  ['PATCH /rooms/:id/documents/:documentId', ATTORNEY, aDocument(uploaded, PLACE)],
  ['DELETE /rooms/:id/documents/:documentId', ATTORNEY, aDocument(uploaded)],
  ['POST /rooms/:id/documents/:documentId/share', ATTORNEY, aDocument(uploaded, SHARING)],
  ['POST /rooms/:id/documents/:documentId/refresh', ATTORNEY, aDocument(behindItsSource, {})],

  ['POST /documents', ROOM_EDITORS, upload],
  ['POST /documents/:id/versions', ROOM_EDITORS, nextVersion],
  ['GET /documents/:id', PARTICIPANTS, thePaper()],
  ['GET /documents/:id/file', ROOM_EDITORS, thePaper(firstVersion)],
  ['GET /documents/:id/preview', PARTICIPANTS, thePaper(firstVersion)],
  ['GET /documents/:id/comparison', PARTICIPANTS, thePaper(bothVersions)],
  // The minute book's calls would change a room's document behind the back of its log.
  ['PATCH /documents/:id', [], thePaper(() => ({ body: { title: 'Other', baseVersion: 2 } }))],
  ['DELETE /documents/:id', [], thePaper(() => ({ query: { baseVersion: 2 } }))],

  ['GET /rooms/:id/activity', PARTICIPANTS, inRoom()],
  ['GET /rooms/:id/events', PARTICIPANTS, asking(filters)],
  ['POST /rooms/:id/events', PARTICIPANTS, sending(view)],
  ['GET /rooms/:id/events.csv', PARTICIPANTS, asking(filters)],
  [
    'GET /rooms/:id/closing-record',
    ATTORNEY,
    asking(({ callers }) => ({ party: callers.viewer.email })),
  ],
];
