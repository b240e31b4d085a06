import { SCRATCH_FOLDER } from '../../services/sync/folders.js';
import { readOne, readRange, transact } from './database.js';

// Held by the page and never stored, so that a tab closed in mid-read leaves no outsider a copy.
const scratch = new Map();
const isScratch = (path) => path.split('/')[0] === SCRATCH_FOLDER;

const inFolder = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const change = (work) => transact('files', 'readwrite', work);

export const readBlob = async (path) => {
  const blob = isScratch(path) ? scratch.get(path) : await readOne('files', path);
  if (!blob) throw new Error('The file is no longer on this device');
  return blob;
};

export const writeBlob = async (path, blob) =>
  isScratch(path) ? scratch.set(path, blob) : change((store) => [store.put(blob, path)]);

export const files = {
  // The bytes, and not the File, which only points at something that the user may move or delete.
  copyIn: async (file, path) =>
    writeBlob(path, new Blob([await file.arrayBuffer()], { type: file.type })),

  move: async (from, to) => {
    const blob = await readBlob(from);
    await change((store) => [store.put(blob, to), store.delete(from)]);
    scratch.delete(from);
  },

  readText: async (path) => (await readBlob(path)).text(),

  exists: async (path) => scratch.has(path) || Boolean(await readOne('files', path)),

  list: async (folder) => {
    const rows = isScratch(folder) ? [...scratch] : await readRange('files', inFolder(folder));
    return rows.map(([path, blob]) => ({ path, sizeBytes: blob.size }));
  },

  remove: async (path) =>
    isScratch(path) ? scratch.delete(path) : change((store) => [store.delete(path)]),

  removeFolder: async (folder) =>
    isScratch(folder) ? scratch.clear() : change((store) => [store.delete(inFolder(folder))]),

  open: async (path) => {
    const uri = URL.createObjectURL(await readBlob(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
