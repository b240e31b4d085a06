import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { send } from './http.js';

/** What the tablet keeps outside the app, and what the app has asked of it. Tests set and read it. */
export const system = {
  platform: Platform.OS,

  reset: () => {
    const disk = fs.mkdtempSync(path.join(tmpdir(), 'muniment-tablet-'));
    Object.assign(system, {
      disk,
      appFolder: path.join(disk, 'First install'),
      isOnline: true,
      hasMailAccount: true,
      hasSqlCipher: true,
      keychain: new Map(),
      keptFromBackup: new Set(),
      picked: [],
      statements: [],
      replies: [],
      composed: [],
      shared: [],
      crashReports: [],
      isHiddenInSwitcher: false,
    });
  },

  send: async (request) => {
    if (!system.isOnline) throw new Error('The Internet connection appears to be offline');
    const reply = await send(request);
    system.replies.push({ url: request.url, status: reply.status });
    return reply;
  },

  /** Leaves a file in the system's cache, as the picker and the printer do, and gives its URI. */
  cacheFile: (name, content) => {
    const file = path.join(system.appFolder, 'Caches', name);
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(file, content);
    return pathToFileURL(file).href;
  },

  files: () =>
    fs
      .readdirSync(system.appFolder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => path.join(parentPath, name)),
};
