import { useRef, useState } from 'react';
import { Refusal } from '../../domain/refusal.js';
import { errorText } from '../locales/errorText.js';
import { Setback, Wiped } from '../services/failures.js';
import { useDevice } from './useDevice.js';
import { useToast } from './useToast.js';

/** Returns a function that puts any error into words, and reports it if it was not foreseen. */
export const useErrorText = () => {
  const { crashes } = useDevice().adapters;
  return (error) => {
    const isForeseen = [Refusal, Setback, Wiped].some((kind) => error instanceof kind);
    if (!isForeseen) crashes.report('action_failed', error);
    return errorText(error);
  };
};

/** Returns `[run, busy]` for a button. A second tap is ignored, and a failure is shown. */
export const useAction = (action) => {
  const toast = useToast();
  const explain = useErrorText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  const run = async (...args) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      toast(explain(error), 'danger');
    }
    running.current = false;
    setBusy(false);
  };

  return [run, busy];
};
