import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../components/basics/Badge.js';
import Button from '../../components/basics/Button.js';
import Text from '../../components/basics/Text.js';
import RecordMenu from '../../components/modals/RecordMenu.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useScreenModal } from '../../hooks/useModal.js';
import { entityKindText, fieldText } from '../../locales/fieldText.js';
import { formatDate, joinFacts } from '../../locales/format.js';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';
import BookPdfModal from '../bookPdf/BookPdfModal.js';
import EntityModal from '../entities/EntityModal.js';

const MinuteBookHeading = ({ entity, asOf, canEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone, isWide, isShort } = useLayout();
  const { id: entityId, clientId, legalName, status, incorporatedOn } = entity;
  const open = useScreenModal();
  const goBack = useGoBack(['Entities', { clientId }]);

  return (
    <View style={[common.row, isShort ? styles.low : styles.heading]}>
      <View style={common.fill}>
        <View style={[common.wrappingRow, styles.titleLine]}>
          <Text
            variant={isPhone ? 'title' : 'display'}
            level={2}
            numberOfLines={isShort ? 1 : 2}
            style={common.shrink}
          >
            {legalName}
          </Text>
          {status !== 'active' && <Badge label={fieldText('entities', 'status', status)} />}
          <UnsyncedBadge record={entity} />
        </View>
        <Text secondary numberOfLines={isShort ? 1 : 2}>
          {joinFacts(
            entityKindText(entity),
            incorporatedOn &&
              t('records.entities.since', {
                date: formatDate(incorporatedOn),
                context: entity.type,
              }),
          )}
        </Text>
      </View>
      <Button
        label={t('diagram.title')}
        icon="sitemap-outline"
        iconOnly="phone"
        onPress={() => navigation.push('Diagram', { clientId, entityId, asOf })}
      />
      <RecordMenu
        collection="entities"
        record={entity}
        editor={EntityModal}
        canEdit={canEdit}
        items={[
          {
            label: t('bookPdf.title'),
            icon: 'book-arrow-down-outline',
            onPress: () => open(BookPdfModal, { entity, asOf }),
          },
        ]}
        variant="secondary"
        onDeleted={isWide ? () => navigation.replaceParams({ clientId }) : goBack}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.md },
  low: { paddingTop: space.xs },
  titleLine: { rowGap: 0 },
});

export default MinuteBookHeading;
