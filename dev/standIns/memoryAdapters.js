import { randomUUID } from 'node:crypto';
import { createSingleInstance } from '../../src/adapters/native/singleInstance.js';

/** What a device keeps between runs of the app. Set `isFull` to make it refuse anything new. */
export const createDisk = () => ({
  tables: new Map(),
  files: new Map(),
  secrets: new Map(),
  isFull: false,
});

const needRoom = (disk) => {
  if (disk.isFull) throw new Error('ENOSPC: no space left on device');
};

const databaseOn = (disk) => {
  const table = (name) => disk.tables.get(name) ?? disk.tables.set(name, new Map()).get(name);
  return {
    get: (name, key) => (table(name).has(key) ? JSON.parse(table(name).get(key)) : undefined),
    entries: (name) =>
      [...table(name).keys()].sort().map((key) => [key, JSON.parse(table(name).get(key))]),
    write: (writes) => {
      needRoom(disk);
      for (const { table: name, key, value } of writes) {
        if (value === undefined) table(name).delete(key);
        else table(name).set(key, JSON.stringify(value));
      }
    },
  };
};

const filesOn = (disk) => {
  const { files } = disk;
  const pathsIn = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));
  return {
    copyIn: (bytes, path) => {
      needRoom(disk);
      files.set(path, bytes);
    },
    move: (from, to) => {
      if (!files.has(from)) throw new Error(`There is no file at ${from}`);
      files.set(to, files.get(from)).delete(from);
    },
    exists: (path) => files.has(path),
    list: (folder) => pathsIn(folder).map((path) => ({ path, sizeBytes: files.get(path).length })),
    remove: (path) => files.delete(path),
    removeFolder: (folder) => pathsIn(folder).forEach((path) => files.delete(path)),
  };
};

const transportOver = (answer, disk) => ({
  request: ({ body, ...request }) =>
    answer({ ...request, body: body && JSON.parse(JSON.stringify(body)) }),
  upload: ({ fields, file, ...request }) =>
    answer({ ...request, body: fields, file: { ...file, bytes: disk.files.get(file.path) } }),
  download: async (request) => {
    const { bytes, ...reply } = await answer(request);
    if (reply.status === 200) filesOn(disk).copyIn(bytes, request.saveAs);
    return reply;
  },
});

/**
 * A device's adapters for Node. `answer(request)` is its network, and `onStep` runs before and after
 * every touch of disk or network, so that it can stop the app at any of them.
 */
export const memoryAdapters = ({ disk, answer, onStep = () => {}, ...overrides }) => {
  const stepped = (calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([name, call]) => [
        name,
        async (...args) => {
          onStep();
          const result = await call(...args);
          onStep();
          return result;
        },
      ]),
    );

  return {
    database: stepped(databaseOn(disk)),
    files: stepped(filesOn(disk)),
    transport: stepped(transportOver(answer, disk)),
    secrets: stepped({
      get: (key) => disk.secrets.get(key),
      set: (key, value) => disk.secrets.set(key, value),
      remove: (key) => disk.secrets.delete(key),
    }),
    instances: createSingleInstance(),
    crashes: { report: () => {} },
    newId: randomUUID,
    now: () => Date.now(),
    ...overrides,
  };
};
