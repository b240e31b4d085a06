import fs from 'node:fs';
import path from 'node:path';

/** react-native-fs's module, on a real folder. Like iOS, it overwrites nothing and makes no parents. */
export const fileSystem = (system) => ({
  getConstants: () => ({ DocumentDirectoryPath: path.join(system.appFolder, 'Documents') }),

  mkdir: async (folder, options) => {
    fs.mkdirSync(folder, { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) system.keptFromBackup.add(folder);
  },

  readDir: async (folder) =>
    fs.readdirSync(folder).map((name) => ({ name, size: fs.statSync(`${folder}/${name}`).size })),

  exists: async (file) => fs.existsSync(file),
  unlink: async (file) => fs.rmSync(file, { recursive: true }),
  readFile: async (file) => fs.readFileSync(file, 'base64'),
  writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
  copyFile: async (from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),

  moveFile: async (from, to) => {
    fs.linkSync(from, to);
    fs.rmSync(from);
  },

  downloadFile: async ({ fromUrl, toFile, headers }) => {
    const { status, body } = await system.send({ url: fromUrl, headers });
    if (status >= 300) return { statusCode: status, body: String(body) };
    fs.writeFileSync(toFile, body);
    return { statusCode: status };
  },

  onDownloadProgress: () => ({ remove: () => {} }),
  stopDownload: () => {},
});
