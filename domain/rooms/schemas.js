import { z } from 'zod';
import { COLLECTIONS } from '../records/collections.js';
import {
  calendarDate,
  count,
  email,
  id,
  moment,
  oneOf,
  requiredText,
  text,
} from '../validation.js';
import { EVERYONE } from './access.js';

export const ROOM_ROLES = ['viewer', 'editor'];
export const DEFAULT_FOLDER = 'General';

export const MAX_DOCUMENTS = 5000;
export const MAX_PARTICIPANTS = 500;
export const MAX_PARTIES = 500;

// Long enough for an e-mail address, which names a party of one.
const MAX_PARTY_LENGTH = 254;

const singleSpaced = (value) => value.replace(/\s+/g, ' ');

export const partyName = requiredText(MAX_PARTY_LENGTH).overwrite(singleSpaced);

const audience = z.union(
  [z.literal(EVERYONE), z.array(partyName).max(MAX_PARTIES, 'This is too many parties')],
  'Choose who can see this',
);

const folder = requiredText(100).overwrite(singleSpaced);
const roomFields = { name: requiredText(), expiresOn: calendarDate.nullable() };
const documentFields = COLLECTIONS.documents.editable;
const placement = { id: id.optional(), audience, folder: folder.default(DEFAULT_FOLDER) };

export const newRoomSchema = z.object({
  ...roomFields,
  id: id.optional(),
  clientId: id,
  expiresOn: roomFields.expiresOn.default(null),
});

export const roomChangesSchema = z
  .object({ ...roomFields, status: oneOf(['open', 'closed']) })
  .partial();

export const invitationSchema = z.object({
  id: id.optional(),
  baseVersion: count.optional(),
  email,
  name: text(300).nullish(),
  role: oneOf(ROOM_ROLES),
  party: text(MAX_PARTY_LENGTH).overwrite(singleSpaced).nullish(),
});

export const memberChangesSchema = z.object({ role: oneOf(ROOM_ROLES) });

export const additionSchema = z.object({
  ...placement,
  sourceDocumentId: id,
  sourceFileVersion: count.optional(),
  title: documentFields.title.optional(),
});

export const roomUploadSchema = z.object({ ...placement, ...documentFields, roomId: id });

export const newVersionSchema = z.object({ audience: audience.optional() });

export const sharingSchema = z.object({ fileVersion: count, audience });

export const documentChangesSchema = z
  .object({ title: documentFields.title, folder, audience })
  .partial();

export const folderRenamingSchema = z.object({ folder, name: folder });

export const postedViewSchema = z.object({
  id: id.optional(),
  documentId: id,
  action: z.literal('view', 'A device can only report views'),
  fileVersion: count.optional(),
  at: moment,
});
