import { createDevice, startDevice } from '../../src/services/createDevice.js';
import { createDisk, memoryAdapters } from '../standIns/memoryAdapters.js';

export class Killed extends Error {}

/** One attorney's tablet: a disk that lasts, and an app on it that can be killed at any step. */
export const createTablet = ({ user, send, newId, now, onFault }) => {
  const disk = createDisk();
  const tablet = { user, disk };
  let life = { stepsLeft: 0 };

  tablet.isRunning = () => life.stepsLeft > 0;

  tablet.killAfter = (steps) => {
    life.stepsLeft = steps;
  };

  tablet.restart = () => {
    life.stepsLeft = 0;
    const own = (life = { stepsLeft: Infinity });
    const onStep = () => {
      own.stepsLeft -= 1;
      if (own.stepsLeft <= 0) throw new Killed();
    };
    const report = (code, error) =>
      code === 'sync_unexpected' && !(error instanceof Killed) && onFault(error);
    const answer = (request) => send(tablet, request);
    const adapters = memoryAdapters({ disk, answer, onStep, newId, now, crashes: { report } });
    tablet.device = createDevice({ serverUrl: 'https://firm.example', adapters });
    tablet.openForm = null;
    return startDevice(tablet.device);
  };

  /** The queue as the disk has it, whatever the app believes. */
  tablet.changesOnDisk = () =>
    [...disk.tables]
      .filter(([name]) => name.startsWith('changes'))
      .flatMap(([, rows]) => [...rows.values()].map((text) => JSON.parse(text)));

  return tablet;
};
