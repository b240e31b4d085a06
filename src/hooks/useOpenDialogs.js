import { useEffect } from 'react';
import { create } from 'zustand';

/** How many dialogs are open, so that nothing pops up over a form that is being filled in. */
export const useOpenDialogs = create(() => 0);

export const useCountAsOpenDialog = () =>
  useEffect(() => {
    useOpenDialogs.setState((count) => count + 1);
    return () => useOpenDialogs.setState((count) => count - 1);
  }, []);
