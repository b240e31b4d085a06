import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const LOCKED_DOWN = path.join(import.meta.dirname, 'libreOfficeSettings.xcu');

export const createLibreOffice = ({ libreOfficePath }) => {
  let wasFound = false;

  const isInstalled = async () => {
    wasFound ||= await new Promise((resolve) =>
      execFile(libreOfficePath, ['--version'], { timeout: 60_000 }, (error) => resolve(!error)),
    );
    return wasFound;
  };

  /** Writes a PDF beside each named file in the folder, or none where it cannot open the file. */
  const convert = async (folder, names, signal) => {
    // A new profile each time, so that no document leaves anything behind for the next.
    const profile = path.join(folder, 'profile');
    await cp(LOCKED_DOWN, path.join(profile, 'user/registrymodifications.xcu'));
    signal.throwIfAborted();

    const options = ['--headless', '--norestore', '--convert-to', 'pdf', '--outdir', folder];
    const child = spawn(
      libreOfficePath,
      [`-env:UserInstallation=${pathToFileURL(profile)}`, ...options, ...names],
      {
        cwd: folder,
        env: { PATH: process.env.PATH, HOME: folder, TMPDIR: folder, LANG: 'C.UTF-8' },
        stdio: 'ignore',
        // The program is a launcher, so only ending its whole process group ends the work.
        detached: true,
      },
    );
    const end = () => process.kill(-child.pid, 'SIGKILL');
    signal.addEventListener('abort', end);
    await once(child, 'exit').finally(() => signal.removeEventListener('abort', end));
    signal.throwIfAborted();
  };

  return { isInstalled, convert };
};
