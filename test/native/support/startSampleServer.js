import { fork } from 'node:child_process';
import { once } from 'node:events';

export default async ({ rootDir }) => {
  const server = fork(`${rootDir}/test/native/support/sampleServer.js`);
  const exited = once(server, 'exit');
  const [sample] = await Promise.race([once(server, 'message'), exited.then(() => [])]);
  if (!sample) throw new Error('The sample server did not start');

  process.env.SAMPLE = JSON.stringify(sample);
  globalThis.stopSampleServer = () => {
    server.disconnect();
    return exited;
  };
};
