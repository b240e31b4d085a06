import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

// Workers yield to the request thread, so that reads stay quick while they are busy.
const createPool = () =>
  new Piscina({
    minThreads: 0,
    maxThreads: Math.max(2, availableParallelism() - 1),
    idleTimeout: 60_000,
    niceIncrement: 15,
    resourceLimits: { maxOldGenerationSizeMb: 2048 },
  });

/** Separate pools, so that a long document never holds up a sign-in, nor a background job a reader. */
export const createWorkers = () => {
  const passwords = createPool();
  const documents = createPool();
  const background = createPool();
  return {
    passwords,
    documents,
    background,
    close: () => Promise.all([passwords, documents, background].map((pool) => pool.destroy())),
  };
};
