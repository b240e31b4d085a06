import { extensionOf } from '../uploads.js';

// At four bytes a letter, this keeps a name within every file system's 255 bytes.
const MAX_LETTERS = 56;

/** Text as one part of a path that every system accepts. */
export const safeFileName = (text) =>
  [...text.replace(/[\p{Cc}\p{Cf}/\\:*?"<>|\s]+/gu, ' ')]
    .slice(0, MAX_LETTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '') || 'Untitled';

/** A room's files are named from their titles, since an uploaded name can tell whose file it was. */
export const roomFileName = ({ title }, { fileVersion, mimeType }) =>
  `${safeFileName(title)} v${fileVersion}.${extensionOf(mimeType)}`;

export const logFileName = (room) => `${safeFileName(room.name)} activity.csv`;

export const closingRecordName = (room, party) =>
  `${safeFileName(party ? `${party} - ${room.name}` : room.name)} closing record.zip`;
