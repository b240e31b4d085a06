import { useState } from 'react';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useIsDialogOpen } from '../../hooks/useOpenDialogs.js';
import { selectSetAside } from '../../store/queueSelectors.js';
import ConflictModal from './ConflictModal.js';

/** Opens each conflict's sheet once, unasked. One that is put off waits in Settings. */
const ConflictWatcher = () => {
  const conflicts = useDeviceState(selectSetAside).filter(({ status }) => status === 'conflict');
  const isBusy = useIsDialogOpen();
  const [{ shownId, seenIds }, setShown] = useState({ shownId: null, seenIds: [] });

  const shown = conflicts.find(({ id }) => id === shownId);
  const unseen = conflicts.find(({ id }) => !seenIds.includes(id));
  if (unseen && !shown && !isBusy)
    setShown({ shownId: unseen.id, seenIds: [...seenIds, unseen.id] });

  const close = () =>
    setShown((latest) => (latest.shownId === shownId ? { ...latest, shownId: null } : latest));

  return shown ? <ConflictModal key={shown.id} change={shown} onClose={close} /> : null;
};

export default ConflictWatcher;
