import { useState } from 'react';

/** Returns `[modal, open]`. Render `modal`; `open(SomeModal, props)` shows one until its `onClose`. */
export const useModal = () => {
  const [shown, setShown] = useState(null);
  const close = () => setShown((current) => (current === shown ? null : current));
  const modal = shown && <shown.Modal {...shown.props} onClose={close} />;
  return [modal, (Modal, props) => setShown({ Modal, props })];
};
