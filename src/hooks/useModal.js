import { use, useCallback, useState } from 'react';
import ScreenModalContext from '../contexts/ScreenModalContext.js';

/** Returns `[modal, open]`. Render `modal`; `open(SomeModal, props)` shows one until its `onClose`. */
export const useModal = () => {
  const [shown, setShown] = useState(null);
  const close = () => setShown((current) => (current === shown ? null : current));
  const modal = shown && <shown.Modal {...shown.props} onClose={close} />;
  return [modal, useCallback((Modal, props) => setShown({ Modal, props }), [])];
};

/** The screen's own `open`, for a row that a sync may move or remove while its form is in use. */
export const useScreenModal = () => use(ScreenModalContext);

/** iOS ignores a dialog that opens or closes while another is still closing. */
export const afterDialogCloses = (action) => setTimeout(() => action(), 100);
