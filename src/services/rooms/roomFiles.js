import { notFound } from '../../../domain/refusal.js';
import { mayKeepFiles, maySee } from '../../../domain/rooms/access.js';
import { closingRecordName, logFileName } from '../../../domain/rooms/fileNames.js';
import { extensionOf } from '../../../domain/uploads.js';
import { roomPreviewFile } from '../../store/rooms/roomSnapshots.js';
import { reportView } from './roomCommands.js';

/**
 * The path of a version to show, with exactly one view logged for it: by the server if it sends the
 * file, and through the queue if the file was here already. An outsider's copy is never cached.
 */
export const openRoomFile = async (device, { room, document, version }, onProgress) => {
  const { fileCache, adapters } = device;
  const file = roomPreviewFile(document, version);
  if (!maySee(room, adapters.now())) throw notFound();
  if (!mayKeepFiles(room, adapters.now())) return fileCache.download(file, onProgress);
  if (await fileCache.has(file)) await reportView(device, document, version);
  return fileCache.get(file, onProgress);
};

const handOver = async ({ fileCache, adapters }, source, { name, mimeType }) => {
  const path = await fileCache.download(source);
  try {
    await adapters.sharing.share({ path, name, mimeType });
  } finally {
    await adapters.files.remove(path);
  }
};

/** Always from the server, which logs the download. */
export const downloadOriginal = (device, document, { fileVersion, fileName, mimeType }) =>
  handOver(
    device,
    {
      name: `original.${extensionOf(mimeType)}`,
      path: `/documents/${document.id}/file?version=${fileVersion}`,
    },
    { name: fileName, mimeType },
  );

export const queryOf = (parameters) =>
  Object.entries(parameters)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');

export const exportLog = (device, room, filter) =>
  handOver(
    device,
    { name: 'log.csv', path: `/rooms/${room.id}/events.csv?${queryOf(filter)}` },
    { name: logFileName(room), mimeType: 'text/csv' },
  );

export const downloadClosingRecord = (device, room, party) =>
  handOver(
    device,
    { name: 'record.zip', path: `/rooms/${room.id}/closing-record?${queryOf({ party })}` },
    { name: closingRecordName(room, party), mimeType: 'application/zip' },
  );
