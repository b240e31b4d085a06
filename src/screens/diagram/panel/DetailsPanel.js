import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { compareDates } from '../../../../domain/dates.js';
import { filingStatus } from '../../../../domain/records/filings.js';
import Button from '../../../components/basics/Button.js';
import Notice from '../../../components/basics/Notice.js';
import Text from '../../../components/basics/Text.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { useToday } from '../../../hooks/useToday.js';
import { entityKindText, fieldText } from '../../../locales/fieldText.js';
import { formatShortDate, joinFacts } from '../../../locales/format.js';
import common from '../../../styles/common.js';
import { colors, size, space } from '../../../styles/theme.js';
import InterestDetails from './InterestDetails.js';
import Legend from './Legend.js';
import OwnersDetails from './OwnersDetails.js';
import PanelSection from './PanelSection.js';

const OpenFilings = ({ filings }) => {
  const { t } = useTranslation();
  const today = useToday();
  const rows = filings
    .filter((filing) => !filing.filedOn)
    .sort((a, b) => compareDates(a.dueOn, b.dueOn))
    .map((filing) => {
      const status = filingStatus(filing, today);
      return {
        title: filing.formCode,
        detail: t('records.filings.dueOn', { date: formatShortDate(filing.dueOn) }),
        badge: {
          tone: status === 'overdue' ? 'danger' : 'warning',
          label: fieldText('filings', 'status', status),
        },
      };
    });
  return <PanelSection title={t('records.sections.filings')} rows={rows} />;
};

const EntityLinks = ({ entity: { id: entityId, clientId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  return (
    <View style={[common.wrappingRow, styles.links]}>
      {entityId !== params.entityId && (
        <Button
          label={t('diagram.panel.startHere')}
          icon="sitemap-outline"
          iconOnly="phone"
          style={styles.link}
          onPress={() => navigation.push('Diagram', { ...params, entityId })}
        />
      )}
      <Button
        label={t('diagram.panel.openBook')}
        icon="book-open-outline"
        variant="primary"
        style={styles.link}
        onPress={() => navigation.push('Entities', { clientId, entityId, asOf: params.asOf })}
      />
    </View>
  );
};

/** The tapped box's `interest`, or else the root: beside the diagram, or under it where narrow. */
const DetailsPanel = ({ party, diagram, ownership, interest, filings, onClose }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { id, name, entity } = party;

  const renderFigures = () => {
    if (interest) return <InterestDetails {...{ interest, ownership, diagram }} />;
    if (diagram.direction === 'owners')
      return <OwnersDetails ownership={ownership} entityId={id} />;
    return (
      diagram.boxes.length > 1 && (
        <Notice tone="neutral" icon="gesture-tap" message={t('diagram.panel.hint')} />
      )
    );
  };

  return (
    <View
      role="region"
      aria-label={t('diagram.panel.label')}
      style={[styles.panel, isWide ? styles.beside : styles.beneath]}
    >
      <ScrollView key={id} focusable contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <View style={common.fill}>
            <Text variant="title" level={2}>
              {name}
            </Text>
            <Text secondary>
              {entity
                ? joinFacts(entityKindText(entity), fieldText('entities', 'status', entity.status))
                : t('diagram.legend.elsewhere')}
            </Text>
          </View>
          {onClose && (
            <Button
              label={t('common.close')}
              icon="close"
              iconOnly
              variant="plain"
              style={styles.close}
              onPress={onClose}
            />
          )}
        </View>
        {renderFigures()}
        <OpenFilings filings={filings.filter((filing) => filing.entityId === id)} />
        {!interest && <Legend diagram={diagram} />}
      </ScrollView>
      {entity && <EntityLinks entity={entity} />}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { borderColor: colors.border, backgroundColor: colors.card },
  beside: { width: size.sidePanel, borderLeftWidth: 1 },
  beneath: { height: '42%', borderTopWidth: 1 },
  content: { gap: space.lg, padding: space.lg },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { marginTop: -space.sm, marginRight: -space.md },
  links: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  link: { flexGrow: 1 },
});

export default DetailsPanel;
