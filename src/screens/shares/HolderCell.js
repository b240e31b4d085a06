import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/basics/Icon.js';
import Text from '../../components/basics/Text.js';
import Touchable from '../../components/basics/Touchable.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { useScreenModal } from '../../hooks/useModal.js';
import common from '../../styles/common.js';
import { size, space } from '../../styles/theme.js';
import HolderModal from './HolderModal.js';

/** A holder's name. One of the client's entities leads to its own cap table; any other can be renamed. */
const HolderCell = ({ holder = {}, unsynced, canEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useScreenModal();
  const { clientId, holderEntityId: entityId } = holder;
  const isInGroup = useCachedSnapshot('structure', clientId)?.entities.some(
    ({ id }) => id === entityId,
  );

  const visit = () => navigation.push('Entities', { clientId, entityId, section: 'share-capital' });
  const rename = () => open(HolderModal, { record: holder });
  const onPress = isInGroup ? visit : canEdit && holder.id && rename;
  const Cell = onPress ? Touchable : View;

  return (
    <Cell style={[common.row, styles.cell]} onPress={onPress || undefined}>
      <Icon name={holder.holderType === 'entity' ? 'domain' : 'account-outline'} size={18} />
      <View style={[common.wrappingRow, common.fill, styles.words]}>
        <Text variant={isInGroup ? 'label' : 'body'} style={common.shrink}>
          {holder.holderName ?? t('common.loading')}
        </Text>
        <UnsyncedBadge record={{ unsynced: unsynced ?? holder.unsynced }} />
      </View>
    </Cell>
  );
};

const styles = StyleSheet.create({
  cell: { minHeight: size.target, marginVertical: -space.sm, paddingVertical: space.sm },
  words: { rowGap: 2 },
});

export default HolderCell;
