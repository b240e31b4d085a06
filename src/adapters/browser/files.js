import { readOne, readRange, transact } from './database.js';

const inFolder = (folder) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

const change = (work) => transact('files', 'readwrite', work);

export const readBlob = async (path) => {
  const blob = await readOne('files', path);
  if (!blob) throw new Error('The file is no longer on this device');
  return blob;
};

export const writeBlob = (path, blob) => change((store) => [store.put(blob, path)]);

export const files = {
  // The bytes, and not the File, which only points at something that the user may move or delete.
  copyIn: async (file, path) =>
    writeBlob(path, new Blob([await file.arrayBuffer()], { type: file.type })),

  move: async (from, to) => {
    const blob = await readBlob(from);
    await change((store) => [store.put(blob, to), store.delete(from)]);
  },

  readText: async (path) => (await readBlob(path)).text(),

  exists: async (path) => Boolean(await readOne('files', path)),

  list: async (folder) => {
    const rows = await readRange('files', inFolder(folder));
    return rows.map(([path, blob]) => ({ path, sizeBytes: blob.size }));
  },

  remove: (path) => change((store) => [store.delete(path)]),

  removeFolder: (folder) => change((store) => [store.delete(inFolder(folder))]),

  open: async (path) => {
    const uri = URL.createObjectURL(await readBlob(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },
};
