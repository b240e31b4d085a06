import { useEffect, useEffectEvent, useState } from 'react';
import { SCRATCH_FOLDER } from '../../services/sync/folders.js';
import { useDevice } from '../useDevice.js';

/**
 * Opens a file for viewing, again whenever `key` changes. `obtain(onProgress)` resolves to its path
 * on the device. Gives `{uri}` once it is open, `{failure, retry}` if not, and `{progress}` until then.
 * A file in the scratch folder may not be kept, and is removed when it closes.
 */
export const useOpenFile = (key, obtain) => {
  const { files } = useDevice().adapters;
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const obtainNow = useEffectEvent(obtain);

  useEffect(() => {
    let isWanted = true;
    const report = (state) => isWanted && setResult({ key, attempt, ...state });
    const obtaining = obtainNow((progress) => report({ progress }));
    const opening = obtaining.then(files.open);
    const close = async () => {
      const [path, { release }] = await Promise.all([obtaining, opening]);
      release();
      if (path.startsWith(`${SCRATCH_FOLDER}/`)) await files.remove(path);
    };
    opening.then(
      ({ uri }) => report({ uri }),
      (error) => report({ failure: error.code ?? 'unexpected' }),
    );
    return () => {
      isWanted = false;
      close().catch(() => {});
    };
  }, [files, key, attempt]);

  const isCurrent = result.key === key && result.attempt === attempt;
  return { ...(isCurrent && result), retry: () => setAttempt(attempt + 1) };
};
