import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

const flush = async (target) => {
  const handle = await open(target);
  await handle.sync().finally(() => handle.close());
};

/** Files that never change, each under a random key. New ones are written to `incomingDir` first. */
export const createFileStore = async ({ filesDir }) => {
  const incomingDir = path.join(filesDir, 'incoming');
  await mkdir(incomingDir, { recursive: true, mode: 0o700 });
  const pathOf = (key) => path.join(filesDir, key.slice(0, 2), key);

  /** Moves a finished file into the store. It is on disk before any row can name its key. */
  const keep = async (incomingPath) => {
    const key = randomUUID();
    const folder = path.dirname(pathOf(key));
    await flush(incomingPath);
    if (await mkdir(folder, { recursive: true, mode: 0o700 })) await flush(filesDir);
    await rename(incomingPath, pathOf(key));
    await flush(folder);
    return key;
  };

  /** Only for a file that no row names. */
  const discard = (key) => rm(pathOf(key));

  /** Removes what a stopped server left in `incomingDir` before a moment, in milliseconds. */
  const clearIncoming = async (before) => {
    for (const name of await readdir(incomingDir)) {
      const entry = path.join(incomingDir, name);
      // An upload under way may be kept or removed at any time.
      const found = await stat(entry).catch(() => undefined);
      if (found?.mtimeMs < before) await rm(entry, { recursive: true, force: true });
    }
  };

  return { incomingDir, pathOf, keep, discard, clearIncoming };
};
