import { useEffect, useState } from 'react';
import { useDevice } from './useDevice.js';
import { useRetryWhile } from './useRetryWhile.js';

/** Fetches the comparison at a server address, as the props that `Redline` takes. */
export const useComparison = (path) => {
  const { session } = useDevice();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isWanted = true;
    const report = (state) => isWanted && setResult({ path, attempt, ...state });
    session.call({ path }).then(
      ({ body }) => report({ comparison: body }),
      (error) => report({ failure: error.code ?? 'unexpected' }),
    );
    return () => {
      isWanted = false;
    };
  }, [session, path, attempt]);

  const { comparison, failure } = result.path === path && result.attempt === attempt ? result : {};
  const retry = () => setAttempt(attempt + 1);
  useRetryWhile(comparison?.status === 'pending', retry);
  return { comparison, failure, retry };
};
