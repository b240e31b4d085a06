import { useEffect, useState } from 'react';
import { useDevice } from '../useDevice.js';
import { useRetryWhile } from '../useRetryWhile.js';

const load = async ({ session, fileCache, adapters }, path, name) => {
  if (!name) return (await session.call({ path })).body;
  try {
    return JSON.parse(await adapters.files.readText(await fileCache.get({ name, path })));
  } catch (error) {
    if (error.code === 'preparing') return { status: 'pending' };
    throw error;
  }
};

/**
 * Fetches the comparison at a server address, as the props that `Redline` takes. With `cachedAs`,
 * it goes through the file cache under that name, and so works offline.
 */
export const useComparison = (path, cachedAs) => {
  const device = useDevice();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isWanted = true;
    const report = (state) => isWanted && setResult({ path, attempt, ...state });
    load(device, path, cachedAs).then(
      (comparison) => report({ comparison }),
      (error) => report({ failure: error.code ?? 'unexpected' }),
    );
    return () => {
      isWanted = false;
    };
  }, [device, path, cachedAs, attempt]);

  const { comparison, failure } = result.path === path && result.attempt === attempt ? result : {};
  const retry = () => setAttempt(attempt + 1);
  useRetryWhile(comparison?.status === 'pending', retry);
  return { comparison, failure, retry };
};
