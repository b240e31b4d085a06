import { Refusal } from '../../../domain/refusal.js';
import { SNAPSHOT_KINDS } from '../../store/subjects.js';
import { Setback } from '../failures.js';
import { CACHE_FOLDER, DISPOSABLE_FOLDERS, SCRATCH_FOLDER } from './folders.js';

const cachePath = ({ name }) => `${CACHE_FOLDER}/${name}`;

const wantedFiles = (state) =>
  [...state.copies]
    .sort(([, a], [, b]) => (b.openedAt ?? Infinity) - (a.openedAt ?? Infinity))
    .flatMap(
      ([key, { kind }]) => SNAPSHOT_KINDS[kind].files?.(state.snapshots.get(key), state) ?? [],
    );

/** Files on the device. Each is given as `{name, path}`: its name here and its server address. */
export const createFileCache = ({ store, storage, session, adapters }) => {
  const { files, newId } = adapters;

  /** Downloads to the scratch folder and returns the path. The caller moves or removes it. */
  const download = async (file, onProgress) => {
    const saveAs = `${SCRATCH_FOLDER}/${newId()}-${file.name}`;
    try {
      const { status } = await session.call({ path: file.path, saveAs, onProgress });
      if (status === 202) throw new Setback('preparing');
      return saveAs;
    } catch (error) {
      await files.remove(saveAs);
      throw error;
    }
  };

  // Under the storage lock, so that no file lands in a cache that has just been wiped.
  const adopt = (path, file, commit) =>
    commit(async () => {
      await files.move(path, cachePath(file));
      return [];
    });

  const has = (file) => files.exists(cachePath(file));

  /** The file's path on the device, after fetching it if it is not here yet. */
  const get = async (file, onProgress) => {
    if (file.queuedAs) return file.queuedAs;
    const commit = storage.commitUnlessWiped();
    if (!(await has(file))) await adopt(await download(file, onProgress), file, commit);
    return cachePath(file);
  };

  const removeUnwanted = () =>
    storage.commit(async (state) => {
      const wanted = new Set(wantedFiles(state).map(cachePath));
      const strays = (await files.list(CACHE_FOLDER)).filter(({ path }) => !wanted.has(path));
      await Promise.all(strays.map(({ path }) => files.remove(path)));
      return [];
    });

  /** Fetches what a flight would need. One file that the server cannot give does not stop the rest. */
  const prefetch = async () => {
    const commit = storage.commitUnlessWiped();
    const present = new Set((await files.list(CACHE_FOLDER)).map(({ path }) => path));
    const missing = wantedFiles(store.getState()).filter(
      (file) => file.prefetch && !present.has(cachePath(file)),
    );
    let filesToFetch = missing.length;
    store.setState({ filesToFetch });
    for (const file of missing) {
      try {
        if (!(await has(file))) await adopt(await download(file), file, commit);
        filesToFetch -= 1;
        store.setState({ filesToFetch });
      } catch (error) {
        if (error instanceof Refusal || ['server', 'preparing'].includes(error.code)) continue;
        throw error;
      }
    }
  };

  const sizeInBytes = async () => {
    const listed = (await Promise.all(DISPOSABLE_FOLDERS.map(files.list))).flat();
    const encoder = new TextEncoder();
    const sizes = [
      ...listed.map(({ sizeBytes }) => sizeBytes),
      ...[...store.getState().snapshots.values()].map(
        (data) => encoder.encode(JSON.stringify(data)).length,
      ),
    ];
    return sizes.reduce((sum, size) => sum + size, 0);
  };

  return { has, get, download, adopt, removeUnwanted, prefetch, sizeInBytes };
};
