import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { listen } from '../../backend/serve.js';

// Away from the checkout, so that a developer's own .env cannot add a real gateway.
const spawnScript = (script, args, env) =>
  spawn(process.execPath, [path.resolve(import.meta.dirname, '../..', script), ...args], {
    cwd: tmpdir(),
    env: { ...process.env, ...env },
  });

/** Runs one of the project's scripts to its end. */
export const runScript = async (script, args, env) => {
  const child = spawnScript(script, args, env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, stderr };
};

const freePort = async () => {
  const server = await listen({ port: 0, host: '127.0.0.1' });
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/**
 * The production server as a process, on the `env` of `createSurroundings`. The result's `env` is
 * the whole of its settings. `stop(signal)` gives the exit code.
 */
export const startServerProcess = async (settings) => {
  const port = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const env = { PORT: String(port), PUBLIC_URL: url, ...settings };
  const child = spawnScript('backend/server.js', [], env);
  const closed = once(child, 'close');

  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('Listening')) resolve();
      });
    }
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await closed)[0];
  };
  return { url, env, pid: child.pid, stop, output: () => output };
};
