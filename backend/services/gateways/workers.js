import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { Refusal } from '../../../domain/refusal.js';
import { loggable } from '../../config/logger.js';

// Workers yield to the request thread, so that reads stay quick while they are busy.
const createPool = ({ maxThreads = Math.max(2, availableParallelism() - 1), ...limits } = {}) =>
  new Piscina({
    minThreads: 0,
    maxThreads,
    idleTimeout: 60_000,
    // Otherwise an idle worker is frozen, and what one task left running fails the next.
    atomics: 'disabled',
    niceIncrement: 15,
    resourceLimits: { maxOldGenerationSizeMb: 2048, ...limits },
  });

/** Separate pools, so that a long document never holds up a sign-in, nor a background job a reader. */
export const createWorkers = (logger) => {
  // A worker can fail after its task has ended. Unheard, that would end the process.
  const report = (error) => logger.error('An idle worker failed', loggable(error));
  const pools = {
    passwords: createPool(),
    documents: createPool(),
    background: createPool(),
    // One thread that collects often frees each 50 MB scan before it reads the next.
    pdfText: createPool({ maxThreads: 1, maxYoungGenerationSizeMb: 2 }),
  };
  const all = Object.values(pools).map((pool) => pool.on('error', report));
  return { ...pools, close: () => Promise.all(all.map((pool) => pool.destroy())) };
};

export const tooBusy = () =>
  new Refusal('throttled', 'The server is busy with documents. Try again shortly.');

/** Work on a document that a request waits for. No file can keep a worker past the time limit. */
export const runForRequest = async ({ workers }, task, { seconds = 60, ...script }) => {
  const signal = AbortSignal.timeout(seconds * 1000);
  try {
    return await workers.documents.run(task, { ...script, signal });
  } catch (error) {
    if (signal.aborted) throw tooBusy();
    if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw new Refusal('too_complex', 'This file needs more memory than the server allows');
  }
};
