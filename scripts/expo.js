import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line, kept from calling Expo's servers. */
export const spawnExpo = (args, env) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });

export const runExpo = async (args, env) => {
  const [code] = await once(spawnExpo(args, env), 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
};
