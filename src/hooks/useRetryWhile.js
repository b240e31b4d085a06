import { useEffect, useEffectEvent } from 'react';

const PAUSE_MS = 1500;

/** Asks again, after a pause, for something that the server says it is still making. */
export const useRetryWhile = (isBeingMade, retry) => {
  const retryNow = useEffectEvent(retry);
  useEffect(() => {
    if (!isBeingMade) return undefined;
    const timer = setTimeout(() => retryNow(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isBeingMade]);
};
