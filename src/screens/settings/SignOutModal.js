import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Notice from '../../components/basics/Notice.js';
import Text from '../../components/basics/Text.js';
import Dialog from '../../components/modals/Dialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { signOut } from '../../services/accountService.js';
import { selectPending } from '../../store/queueSelectors.js';
import { CHANGE_TYPES } from '../../store/subjects.js';
import { selectDraft, selectTasks } from '../../store/tasks/taskSelectors.js';

const countAtRisk = (state) =>
  selectPending(state).filter(({ type }) => !CHANGE_TYPES[type].permanent).length;

// The draft of a task that the user decided went out with that decision.
const countUnsentComments = (state) =>
  selectTasks(state).all.filter(
    (step) => selectDraft(state, step.id).trim() && (!step.decision || step.completedElsewhere),
  ).length;

const SignOutModal = ({ onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const count = useDeviceState(countAtRisk);
  const comments = useDeviceState(countUnsentComments);
  const [syncFailed, setSyncFailed] = useState(false);

  const [leave] = useAction(() => signOut(device));
  const [syncThenLeave, busy] = useAction(async () => {
    await device.sync.records();
    if (countAtRisk(device.store.getState()) === 0) await leave();
    else setSyncFailed(true);
  });

  const buttons =
    count > 0 ? (
      <>
        <Button label={t('sync.signOut.discard')} variant="danger" onPress={leave} />
        <Button
          label={t('sync.signOut.sync')}
          variant="primary"
          busy={busy}
          onPress={syncThenLeave}
        />
      </>
    ) : (
      <>
        <Button label={t('common.cancel')} onPress={onClose} />
        <Button label={t('sync.signOut.title')} variant="primary" onPress={leave} />
      </>
    );

  return (
    <Dialog title={t('sync.signOut.title')} buttons={buttons} onClose={onClose}>
      <Text variant="input">{t('sync.signOut.message', { count })}</Text>
      {comments > 0 && (
        <Notice tone="warning" message={t('sync.signOut.comments', { count: comments })} />
      )}
      {syncFailed && count > 0 && <Notice tone="danger" message={t('sync.signOut.failed')} />}
    </Dialog>
  );
};

export default SignOutModal;
