import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/useDevice.js';

/**
 * Reads what no device keeps, as `{data, failure, retry}`. When `revision` changes it reads again,
 * and shows the last answer meanwhile.
 */
export const useServerRead = (path, revision) => {
  const { session } = useDevice();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let isWanted = true;
    session.call({ path }).then(
      ({ body }) => isWanted && setResult({ path, data: body }),
      (error) => isWanted && setResult({ path, failure: error.code ?? 'unexpected' }),
    );
    return () => {
      isWanted = false;
    };
  }, [session, path, revision, attempt]);

  const { data, failure } = result.path === path ? result : {};
  return { data, failure, retry: () => setAttempt(attempt + 1) };
};
