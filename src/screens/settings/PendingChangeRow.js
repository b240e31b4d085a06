import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/basics/Button.js';
import ProgressBar from '../../components/basics/ProgressBar.js';
import Text from '../../components/basics/Text.js';
import CardRow from '../../components/layout/CardRow.js';
import ConfirmModal from '../../components/modals/ConfirmModal.js';
import ConflictModal from '../../components/sync/ConflictModal.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { useModal } from '../../hooks/useModal.js';
import { ruleText } from '../../locales/errorText.js';
import { changeText, fieldLabel, fieldText } from '../../locales/fieldText.js';
import { formatMoment, joinFacts } from '../../locales/format.js';
import { selectPending, withDependents } from '../../store/queueSelectors.js';
import { CHANGE_TYPES } from '../../store/subjects.js';
import common from '../../styles/common.js';
import { colors, space } from '../../styles/theme.js';

const editedFields = (t, { type, collection, payload }) =>
  type === 'updateRecord' &&
  Object.entries(payload)
    .map(([field, value]) => {
      const label = fieldLabel(collection, field);
      const shown = fieldText(collection, field, value) || t('common.notRecorded');
      return field.endsWith('Id') ? label : t('common.labelled', { label, value: shown });
    })
    .join('\n');

const PendingChangeRow = ({ change }) => {
  const { t } = useTranslation();
  const { queue, sync, store } = useDevice();
  const [modal, open] = useModal();
  const online = useDeviceState((state) => state.online);
  const sending = useDeviceState((state) => state.sending?.id === change.id && state.sending);
  const [retry, isRetrying] = useAction(() => queue.retry(change).then(sync.records));
  const canRetry = change.status === 'refused' || (change.status === 'queued' && online);
  const title = changeText(change);
  const details = editedFields(t, change) || change.payload.comment;

  const askToDiscard = () => {
    const count = withDependents(selectPending(store.getState()), [change]).length - 1;
    open(ConfirmModal, {
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { change: title, count }),
      confirmLabel: t('common.discard'),
      onConfirm: () => queue.discard(change),
    });
  };

  return (
    <CardRow role="group" aria-label={title} style={styles.row}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {Boolean(details) && <Text selectable>{details}</Text>}
        <Text variant="caption" secondary>
          {joinFacts(
            t(`sync.status.${sending ? 'sending' : change.status}`),
            formatMoment(change.queuedAt),
          )}
        </Text>
        {change.refusal && <Text color={colors.danger}>{ruleText(change.refusal.message)}</Text>}
        {sending && change.file && <ProgressBar label={title} fraction={sending.progress} />}
      </View>
      {!sending && (
        <View style={common.row}>
          {change.status === 'conflict' && (
            <Button label={t('sync.review')} onPress={() => open(ConflictModal, { change })} />
          )}
          {canRetry && <Button label={t('sync.retry')} busy={isRetrying} onPress={retry} />}
          {!CHANGE_TYPES[change.type].permanent && (
            <Button label={t('common.discard')} variant="plain" onPress={askToDiscard} />
          )}
        </View>
      )}
      {modal}
    </CardRow>
  );
};

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: 2 },
});

export default PendingChangeRow;
