import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

const ROOT = `${DocumentDirectoryPath}/muniment`;

// iOS only. On Android the app's configuration turns backups off.
const LOCKED_WITH_DEVICE = { NSFileProtectionKey: 'NSFileProtectionCompleteUnlessOpen' };
const PRIVATE = { ...LOCKED_WITH_DEVICE, NSURLIsExcludedFromBackupKey: true };

const absolutePath = (path) => `${ROOT}/${path}`;

export const prepareFolder = async (folder) => {
  await mkdir(absolutePath(folder), PRIVATE);
  return absolutePath(folder);
};

// The library fails on a missing path. Looking afterwards lets two removals of one path both succeed.
const remove = (path) =>
  unlink(absolutePath(path)).catch(async (error) => {
    if (await exists(absolutePath(path))) throw error;
  });

/** The absolute path, with its folder made and nothing in the way: iOS will not overwrite. */
export const preparePath = async (path) => {
  await prepareFolder(path.slice(0, path.lastIndexOf('/')));
  await remove(path);
  return absolutePath(path);
};

export const fileUri = (path) =>
  `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;

// A file that is moved keeps the protection it was made with, and not its new folder's.
const moveTo = async (source, path) =>
  moveFile(source, await preparePath(path), LOCKED_WITH_DEVICE);

/** Takes a file that another library left in the system's cache into a folder that we wipe. */
export const moveIn = async (uri, path) => {
  await moveTo(decodeURIComponent(uri), path);
  return path;
};

export const files = {
  copyIn: async (source, path) => copyFile(absolutePath(source), await preparePath(path)),

  move: (from, to) => moveTo(absolutePath(from), to),

  readText: (path) => readFile(absolutePath(path), 'utf8'),

  exists: (path) => exists(absolutePath(path)),

  list: async (folder) => {
    const entries = await readDir(await prepareFolder(folder));
    return entries.map(({ name, size }) => ({ path: `${folder}/${name}`, sizeBytes: size }));
  },

  remove,

  removeFolder: remove,

  open: async (path) => ({ uri: fileUri(path), release: () => {} }),
};
