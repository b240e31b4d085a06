import { COLLECTIONS } from '../../../domain/records/collections.js';
import { Refusal } from '../../../domain/refusal.js';
import { Setback } from '../failures.js';

const POLL_MS = 400;
const POLLS_THAT_MAY_FAIL = 3;

const pause = () => new Promise((resolve) => setTimeout(resolve, POLL_MS));

/** Those of the pending changes that would alter this minute book, a holder's new name included. */
export const changesToBook = (pending, { entities, holders }) => {
  const named = new Set([
    ...entities.map(({ id }) => id),
    ...holders.flatMap(({ id, holderEntityId }) => [id, holderEntityId]),
  ]);
  return pending.filter(
    ({ collection, entityId, recordId }) =>
      collection in COLLECTIONS &&
      (entities.some(({ id }) => id === entityId) || named.has(recordId)),
  );
};

const untilReady = async ({ session }, path, { signal, onProgress }) => {
  let failures = 0;
  while (!signal.aborted) {
    await pause();
    try {
      const { body } = await session.call({ path });
      failures = 0;
      if (body.status === 'ready') return body;
      if (body.status === 'failed') {
        throw new Refusal('export_failed', 'The server could not make the PDF. Try again.');
      }
      onProgress(body);
    } catch (error) {
      failures += 1;
      if (!(error instanceof Setback) || failures > POLLS_THAT_MAY_FAIL) throw error;
    }
  }
  return undefined;
};

/**
 * Has the server make the PDF of `{entityId, asOf}`, and downloads it. Gives the finished export with
 * its `path` on the device, which the caller removes, or nothing if `signal` stopped it.
 */
export const makeBookPdf = async (device, request, watch) => {
  const { session, fileCache, adapters } = device;
  const { body } = await session.call({
    method: 'POST',
    path: '/minute-book-exports',
    body: request,
  });
  const address = `/minute-book-exports/${body.id}`;
  try {
    const made = await untilReady(device, address, watch);
    if (!made) return undefined;
    const path = await fileCache.download(
      { name: 'book.pdf', path: `${address}/file` },
      (downloaded) => watch.onProgress({ ...made, status: 'downloading', downloaded }),
    );
    if (!watch.signal.aborted) return { ...made, path };
    await adapters.files.remove(path);
    return undefined;
  } finally {
    // If this does not get through, the server drops the export within hours.
    session.call({ method: 'DELETE', path: address }).catch(() => {});
  }
};
