import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useErrorText } from '../../hooks/useAction.js';
import Button from '../basics/Button.js';
import Notice from '../basics/Notice.js';
import Text from '../basics/Text.js';
import Dialog from './Dialog.js';

/** Asks before `onConfirm`. If that is refused, the reason takes the question's place. */
const ConfirmModal = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const explain = useErrorText();
  const [failure, setFailure] = useState(null);
  const [confirm, busy] = useAction(async () => {
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setFailure(explain(error));
    }
  });

  const buttons = (
    <>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button label={confirmLabel} variant={variant ?? 'danger'} busy={busy} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onClose={onClose}>
      {failure ? (
        <Notice tone="danger" message={failure} />
      ) : (
        <Text variant="input">{message}</Text>
      )}
    </Dialog>
  );
};

export default ConfirmModal;
