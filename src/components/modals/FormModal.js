import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard.js';
import { afterDialogCloses, useModal } from '../../hooks/useModal.js';
import { useSubmit } from '../../hooks/forms/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import Button from '../basics/Button.js';
import Form from '../forms/Form.js';
import ConfirmModal from './ConfirmModal.js';
import Dialog from './Dialog.js';

/** A dialog around a `form` from `useForm`. It closes once `onSubmit` resolves, and asks before it loses typing. */
const FormModal = ({ title, form, submitLabel, doneMessage, onSubmit, onClose, children }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const [modal, open] = useModal();
  const { isDirty } = form.formState;
  const [submit, busy] = useSubmit(form, async (values) => {
    await onSubmit(values);
    toast(doneMessage ?? t('common.saved'));
    onClose();
  });

  const askFirst = (onConfirm) =>
    open(ConfirmModal, {
      title: t('common.leaveForm.title'),
      message: t('common.leaveForm.message'),
      cancelLabel: t('common.leaveForm.stay'),
      confirmLabel: t('common.discard'),
      onConfirm: () => afterDialogCloses(onConfirm),
    });
  const leave = () => (isDirty ? askFirst(onClose) : onClose());
  useLeaveGuard(isDirty && !busy, askFirst);

  const buttons = (
    <>
      <Button label={t('common.cancel')} onPress={leave} />
      <Button
        label={submitLabel ?? t('common.save')}
        variant="primary"
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} onClose={leave}>
      <Form form={form} onSubmit={submit}>
        {children}
      </Form>
      {modal}
    </Dialog>
  );
};

export default FormModal;
