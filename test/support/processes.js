import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { listen } from '../../backend/serve.js';

// Away from the checkout, so that a developer's own .env cannot add a real gateway.
const spawnCommand = ([program, ...args], env) =>
  spawn(program, args, { cwd: tmpdir(), env: { ...process.env, ...env } });

const nodeWith = (script) => [process.execPath, path.resolve(import.meta.dirname, '../..', script)];

/** Runs a program to its end. */
export const runCommand = async (command, env) => {
  const child = spawnCommand(command, env);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode, stdout, stderr };
};

export const runScript = (script, args, env) => runCommand([...nodeWith(script), ...args], env);

const freePort = async () => {
  const server = await listen({ port: 0, host: '127.0.0.1' });
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/**
 * The production server as a process, on the `env` of `createSurroundings`. The result's `env` is
 * the whole of its settings. `stop(signal)` gives the exit code. A `launcher` is a command that runs it.
 */
export const startServerProcess = async (settings, launcher = []) => {
  const port = settings.PORT ?? (await freePort());
  const url = `http://127.0.0.1:${port}`;
  const env = { PORT: String(port), PUBLIC_URL: url, ...settings };
  const child = spawnCommand([...launcher, ...nodeWith('backend/server.js')], env);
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
