import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from './useDevice.js';

/**
 * Opens a file for viewing, again whenever `key` changes. `obtain(onProgress)` resolves to its path
 * on the device. Gives `{uri}` once it is open, `{failure, retry}` if not, and `{progress}` until then.
 */
export const useOpenFile = (key, obtain) => {
  const { files } = useDevice().adapters;
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const obtainNow = useEffectEvent(obtain);

  useEffect(() => {
    let isWanted = true;
    const report = (state) => isWanted && setResult({ key, attempt, ...state });
    const opening = obtainNow((progress) => report({ progress })).then(files.open);
    opening.then(
      ({ uri }) => report({ uri }),
      (error) => report({ failure: error.code ?? 'unexpected' }),
    );
    return () => {
      isWanted = false;
      opening.then(({ release }) => release()).catch(() => {});
    };
  }, [files, key, attempt]);

  const isCurrent = result.key === key && result.attempt === attempt;
  return { ...(isCurrent && result), retry: () => setAttempt(attempt + 1) };
};
