import { existsSync } from 'node:fs';
import { allRows } from './config/database.js';
import { loadSettings } from './config/settings.js';
import { openContext } from './context.js';

/** Ends the process with one line, which names the setting to look at. */
export const cannotStart = (setting, { message, code }) => {
  console.error(`Muniment cannot start. Check ${setting}: ${message || code}`);
  process.exit(1);
};

// With its volume not mounted, a server would keep uploads where no backup or other server looks.
const lacksItsFiles = async ({ db, files }) => {
  const sample = await allRows(db, 'SELECT key FROM files LIMIT 20');
  return sample.length > 0 && !sample.some(({ key }) => existsSync(files.pathOf(key)));
};

/** The context that this process's own settings describe. */
export const openContextOrExit = async () => {
  const settings = loadSettings();
  const context = await openContext(settings).catch((error) =>
    cannotStart(error.path ? 'FILES_DIR' : 'DATABASE_URL', error),
  );
  if (await lacksItsFiles(context)) {
    const message = `this database’s documents are not in ${settings.filesDir}`;
    cannotStart('FILES_DIR', { message });
  }
  return context;
};
