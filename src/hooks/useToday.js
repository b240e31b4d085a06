import { useEffect, useMemo, useState } from 'react';
import { todayIn } from '../../domain/dates.js';
import { useDevice, useUser } from './useDevice.js';

const CHECK_EVERY_MS = 30_000;

/** Today in the firm's time zone. It turns over at midnight on a screen that stays open. */
export const useToday = () => {
  const { now } = useDevice().adapters;
  const timeZone = useUser()?.timeZone;
  const [moment, setMoment] = useState(now);
  const today = useMemo(() => todayIn(timeZone, moment), [timeZone, moment]);

  useEffect(() => {
    const check = () => todayIn(timeZone, now()) !== today && setMoment(now());
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [now, timeZone, today]);

  return today;
};
