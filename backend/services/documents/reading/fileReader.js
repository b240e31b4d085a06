import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { extensionOf, isOfficeFile, withoutExtension } from '../../../../domain/uploads.js';
import { loggable } from '../../../config/logger.js';

const TIME_LIMIT_MS = 3 * 60_000;

const filename = new URL('./readingWorker.js', import.meta.url).href;

/**
 * Gives a stored file's `text` and, for Word and Excel, the `previewKey` of its PDF. What the file
 * itself prevents is left out, with `failed`. A fault of the server throws, to be tried again.
 */
export const readStoredFile = async (
  context,
  { key, mimeType },
  stopping,
  limit = TIME_LIMIT_MS,
) => {
  const { files, workers, office, logger } = context;
  const folder = await mkdtemp(path.join(files.incomingDir, 'reading-'));
  const extension = extensionOf(mimeType);
  const cancel = new AbortController();
  const { signal } = cancel;
  const deadline = setTimeout(() => cancel.abort(), limit);
  stopping.addEventListener('abort', () => cancel.abort(), { signal });
  const pool = isOfficeFile(mimeType) ? workers.background : workers.pdfText;
  const inWorker = (name, task) => pool.run(task, { filename, name, signal });

  const convert = async (source) => {
    const names = await inWorker('writeCopies', { source, extension, folder });
    await office.convert(folder, names, signal);
    const paths = names.map((name) => path.join(folder, `${withoutExtension(name)}.pdf`));
    if (!paths.every(existsSync)) throw new Error('LibreOffice could not open the file');
    return paths;
  };

  let previewKey;
  try {
    stopping.throwIfAborted();
    let paths = [files.pathOf(key)];
    if (isOfficeFile(mimeType)) {
      const [preview, ...others] = await convert(paths[0]);
      previewKey = await files.keep(preview);
      paths = [files.pathOf(previewKey), ...others];
    }
    return { previewKey, text: await inWorker('readText', { paths, extension }) };
  } catch (error) {
    if (stopping.aborted || error.syscall) {
      if (previewKey) await files.discard(previewKey);
      throw error;
    }
    logger.info('A file could not be read', { fileKey: key, ...loggable(error) });
    return { previewKey, failed: true };
  } finally {
    clearTimeout(deadline);
    cancel.abort();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
};
