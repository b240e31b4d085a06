import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';
import { invalid } from '../../../../domain/refusal.js';
import { EVERYONE, isInFirm, spellParty } from '../../../../domain/rooms/access.js';
import { safeFileName } from '../../../../domain/rooms/fileNames.js';
import { selectDocuments, shownTo } from '../documents/documentReads.js';
import { listParties } from '../partyService.js';
import { csvHeading, csvLine, logCsv } from './csv.js';
import { logReading } from './readingService.js';

const audienceText = ({ audience }) =>
  audience === EVERYONE ? 'Everyone' : audience.join('; ') || 'The firm only';

const INDEX_COLUMNS = {
  Index: ({ index }) => index,
  Folder: ({ document }) => document.folder,
  Title: ({ document }) => document.title,
  Version: ({ version }) => version.fileVersion,
  'Added by': ({ version }) => version.uploadedByName,
  'Added (UTC)': ({ version }) => new Date(version.uploadedAt).toISOString(),
  File: ({ path }) => path,
  'SHA-256': ({ version }) => version.sha256,
};

const FIRM_COLUMNS = {
  'Document open to': ({ document }) => audienceText(document),
  'Version open to': ({ version }) => audienceText(version),
};

const indexCsv = ({ room }, files) => {
  const columns = { ...INDEX_COLUMNS, ...(isInFirm(room) && FIRM_COLUMNS) };
  const lineOf = (file) => csvLine(Object.values(columns).map((cell) => cell(file)));
  return [csvHeading(Object.keys(columns)), ...files.map(lineOf)];
};

/** Every version that the reader sees. The firm's own record keeps removed documents too. */
const filesSeenBy = async (context, reader) => {
  const documents = await selectDocuments(context, reader, { withRemoved: isInFirm(reader.room) });
  return documents.flatMap((stored) => {
    const document = shownTo(reader, stored);
    const folder = `${document.folderNumber} ${safeFileName(document.folder)}`;
    return document.versions.map((version, position) => ({
      document,
      version,
      stored: stored.versions[position],
      index: stored.removedAt ? 'Removed' : document.index,
      path: `${stored.removedAt ? 'Removed/' : ''}${folder}/${document.index} ${version.fileName}`,
    }));
  });
};

/** The owner's seat with a party's eyes, so that the party's copy comes from the same reads as its room. */
const seatOfParty = async (context, seat, name) => {
  const parties = await listParties(context, seat);
  const party = spellParty(parties, name);
  if (!parties.includes(party)) throw invalid({ party: 'This room has no such party' });
  return { ...seat, room: { ...seat.room, party } };
};

// One entry at a time, so that memory and open files stay flat however large the room is.
const fill = async (zip, entries) => {
  const stopped = new AbortController();
  zip.once('close', () => stopped.abort());
  const sums = [];

  const add = async ({ path, read, sha256 }) => {
    const hash = createHash('sha256');
    const source = Readable.from(read()).map((chunk) => {
      if (!sha256) hash.update(chunk);
      return chunk;
    });
    zip.append(
      source.once('error', (error) => zip.destroy(error)),
      { name: path, store: Boolean(sha256) },
    );
    await once(zip, 'entry', { signal: stopped.signal }).finally(() => source.destroy());
    sums.push(`${sha256 ?? hash.digest('hex')}  ${path}\n`);
  };

  for (const entry of entries) await add(entry);
  await add({ path: 'SHA256SUMS', read: () => [sums.join('')] });
  await zip.finalize();
};

/**
 * The owner's closing record as a ZIP stream, or with `party` that party's copy. Each file in it is
 * logged as a download first, and its sum is the one taken when it was stored.
 */
export const openClosingRecord = async (context, seat, party) => {
  const reader = party ? await seatOfParty(context, seat, party) : seat;
  const files = await filesSeenBy(context, reader);
  await logReading(
    context,
    seat,
    files.map(({ document, stored }) => ({ action: 'download', document, version: stored })),
  );

  const logFilters = party ? [{ party: reader.room.party }] : [];
  const zip = new ZipArchive();
  fill(zip, [
    { path: 'index.csv', read: () => indexCsv(reader, files) },
    { path: 'log.csv', read: () => logCsv(context, reader, logFilters) },
    ...files.map(({ path, stored: { fileKey, sha256 } }) => ({
      path,
      sha256,
      read: () => createReadStream(context.files.pathOf(fileKey)),
    })),
  ]).catch((error) => zip.destroy(error));
  return zip;
};
