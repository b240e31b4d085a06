import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/basics/Button.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useModal } from '../../hooks/useModal.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { joinFacts } from '../../locales/format.js';
import { selectOfflineCopyTime } from '../../store/copies.js';
import { selectCanEdit, selectClient } from '../../store/records/recordSelectors.js';
import common from '../../styles/common.js';
import { colors, size } from '../../styles/theme.js';
import MinuteBook from '../minuteBook/MinuteBook.js';
import EntityList from './EntityList.js';
import EntityModal from './EntityModal.js';
import { useFirstBook } from './useFirstBook.js';

/** A client's entities and one minute book: side by side where there is room, else one at a time. */
const EntitiesScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { clientId, entityId } = route.params;
  const { isWide } = useLayout();
  const [modal, open] = useModal();
  const structure = useSnapshot('structure', clientId);
  const client = useDeviceState((state) => selectClient(state, clientId));
  const canEdit = useDeviceState((state) => selectCanEdit(state, clientId));
  const bookCopyFrom = useDeviceState((state) =>
    selectOfflineCopyTime(state, 'minuteBook', entityId),
  );
  const entities = structure.data?.entities;
  useFirstBook(isWide && !entityId && entities);

  const openEntity = (id) =>
    isWide
      ? navigation.setParams({ entityId: id })
      : navigation.push('Entities', { clientId, entityId: id });

  const create = canEdit &&
    entities && {
      label: t('records.entities.new'),
      icon: 'plus',
      onPress: () => open(EntityModal, { scope: { clientId }, onCreated: openEntity }),
    };

  const renderList = () => {
    if (!entities) return <Unavailable {...structure} />;
    if (entities.length === 0) {
      return <EmptyState icon="domain" message={t('records.entities.empty')} action={create} />;
    }
    return <EntityList structure={structure.data} selectedId={entityId} onOpen={openEntity} />;
  };

  // Each pane keeps its place in the tree, so that turning the tablet loses no open form.
  const isSplit = isWide && Boolean(entityId || entities?.length);

  return (
    <Screen
      title={client?.name ?? t('records.entities.title')}
      subtitle={joinFacts(
        entities && t('records.entities.count', { count: entities.length }),
        client && !canEdit && t('common.readOnly'),
      )}
      parent={entityId && !isWide ? ['Entities', { clientId }] : ['Clients']}
      snapshot={bookCopyFrom ? { offlineCopyFrom: bookCopyFrom } : structure}
      actions={
        create && (isWide || !entityId) && <Button {...create} iconOnly="phone" variant="header" />
      }
    >
      <View style={styles.split}>
        {(isSplit || !entityId) && (
          <View style={isSplit ? styles.listPane : common.fill}>{renderList()}</View>
        )}
        {entityId && (
          <View style={common.fill}>
            <MinuteBook key={entityId} />
          </View>
        )}
      </View>
      {modal}
    </Screen>
  );
};

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: size.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.inset,
  },
});

export default EntitiesScreen;
