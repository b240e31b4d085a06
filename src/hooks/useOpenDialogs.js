import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useDialogs = create(() => ({ ids: [] }));

/** So that nothing pops up over a form that is being filled in. */
export const useIsDialogOpen = () => useDialogs(({ ids }) => ids.length > 0);

/** Counts the caller among the open dialogs, and says whether a later one covers it. */
export const useIsCoveredDialog = () => {
  const id = useId();
  useEffect(() => {
    useDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDialogs.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useDialogs(({ ids }) => ids.slice(0, -1).includes(id));
};
