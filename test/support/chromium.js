import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((candidate) => existsSync(candidate));

if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to it or to Chrome');

export const LAUNCH_OPTIONS = {
  executablePath,
  args: ['--disable-background-networking', '--disable-quic', '--disable-gpu'],
};
