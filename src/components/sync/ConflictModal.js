import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { formatMoment } from '../../locales/format.js';
import { runOf, selectPending } from '../../store/queueSelectors.js';
import { holdersById } from '../../store/records/recordSelectors.js';
import { radius, space, tones } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import Dialog from '../modals/Dialog.js';
import { conflictRows } from './conflictRows.js';

const useNames = ({ clientId, entityId }) => {
  const structure = useCachedSnapshot('structure', clientId);
  const book = useCachedSnapshot('minuteBook', entityId);
  return {
    holders: holdersById(structure, book),
    nameOf: (id) =>
      book?.documents.find((document) => document.id === id)?.title ??
      structure?.entities.find((entity) => entity.id === id)?.legalName,
  };
};

const Side = ({ title, value, tone }) => (
  <View style={[styles.side, { backgroundColor: tone.background }]}>
    <Text variant="captionStrong" color={tone.text}>
      {title}
    </Text>
    <Text selectable>{value}</Text>
  </View>
);

const ConflictModal = ({ change, onClose }) => {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const { current } = change.refusal;
  const later = runOf(useDeviceState(selectPending), change).slice(1);
  const rows = conflictRows([change, ...later], current, useNames(change));
  const [decide] = useAction(async (resolve) => {
    await resolve(change);
    onClose();
  });

  const buttons = (
    <>
      <Button label={t('sync.conflict.useServer')} onPress={() => decide(queue.acceptServer)} />
      <Button
        label={t('sync.conflict.keepMine')}
        variant="primary"
        onPress={() => decide(queue.keepMine)}
      />
    </>
  );
  return (
    <Dialog title={t('sync.conflict.title')} buttons={buttons} onClose={onClose}>
      <View>
        <Text variant="heading">{change.label}</Text>
        <Text secondary>
          {t(current.deleted ? 'sync.conflict.deletedBy' : 'sync.conflict.changedBy', {
            name: current.updatedByName,
            when: formatMoment(current.updatedAt),
          })}
        </Text>
      </View>
      {rows.map(({ label, mine, server }) => (
        <View key={label} role="group" aria-label={label} style={styles.field}>
          <Text variant="label">{label}</Text>
          <View style={styles.sides}>
            <Side title={t('sync.conflict.mine')} value={mine} tone={tones.info} />
            <Side title={t('sync.conflict.server')} value={server} tone={tones.neutral} />
          </View>
        </View>
      ))}
      <Text secondary>
        {t('sync.conflict.hint', { context: current.deleted ? 'deleted' : change.type })}
      </Text>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: 2, padding: space.md, borderRadius: radius.control },
});

export default ConflictModal;
