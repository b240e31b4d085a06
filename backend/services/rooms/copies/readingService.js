import { checkEditor } from '../../../../domain/rooms/access.js';
import { roomFileName } from '../../../../domain/rooms/fileNames.js';
import { noPreview } from '../../../../domain/uploads.js';
import { inTransaction } from '../../../config/database.js';
import { spendAttempt } from '../../accounts/throttleService.js';
import { compareFiles } from '../../documents/comparisonService.js';
import { fileVersionOf } from '../../documents/documentService.js';
import { previewOf } from '../../documents/fileService.js';
import { logEvents } from '../log/eventService.js';
import { findSeat } from '../roomAccess.js';
import { stampedCopy } from './stampService.js';

// Each of these commits its log entry before it returns anything to send.

const STAMPED_COPIES = { name: 'stamp', limit: 1000, minutes: 10 };

/** Access is checked once more, because making a copy can take seconds. */
export const logReading = (context, { actor, room }, events) =>
  inTransaction(context, async (tx) => logEvents(tx, await findSeat(tx, actor, room.id), events));

export const releaseOriginal = async (context, seat, document, fileVersion) => {
  checkEditor(seat.room);
  const version = fileVersionOf(document, fileVersion);
  await logReading(context, seat, [{ action: 'download', document, version }]);
  return { ...version, fileName: roomFileName(document, version) };
};

/** What the viewer shows: stamped `bytes`, or for the owner a `fileKey`. Nothing while it is being made. */
export const releasePreview = async (context, seat, document, fileVersion) => {
  const { actor, room } = seat;
  const version = fileVersionOf(document, fileVersion);
  const { status, fileKey, mimeType } = await previewOf(context, version.fileKey);
  if (status === 'unavailable') throw noPreview();
  if (status === 'pending') return undefined;

  const at = new Date();
  const stamp = async () => {
    await spendAttempt(context, STAMPED_COPIES, actor.userId);
    const file = { path: context.files.pathOf(fileKey), mimeType };
    return stampedCopy(context, file, { email: actor.email, at });
  };
  const content = room.isOwner ? { fileKey } : { bytes: await stamp() };
  await logReading(context, seat, [{ action: 'view', document, version, receivedAt: at }]);
  return { ...content, mimeType, fileName: roomFileName(document, { ...version, mimeType }) };
};

/** A redline shows the document's words, so it counts as a view of the version that it leads to. */
export const releaseComparison = async (context, seat, document, { from, to }) => {
  const [before, version] = [from, to].map((number) => fileVersionOf(document, number));
  const comparison = await compareFiles(context, before.fileKey, version.fileKey);
  if (comparison.status === 'ready') {
    await logReading(context, seat, [{ action: 'view', document, version }]);
  }
  return comparison;
};
