import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '../../../domain/dates.js';
import { filingStatus } from '../../../domain/records/filings.js';
import { isServing } from '../../../domain/records/officers.js';
import { capTableOn } from '../../../domain/shares/capTable.js';
import Tabs from '../../components/basics/Tabs.js';
import AsOfButton from '../../components/forms/AsOfButton.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useToday } from '../../hooks/useToday.js';
import { selectCanEdit } from '../../store/records/recordSelectors.js';
import ShareCapitalSection from '../shares/ShareCapitalSection.js';
import DatasheetSection from './DatasheetSection.js';
import DocumentsSection from './DocumentsSection.js';
import FilingsSection from './FilingsSection.js';
import MinuteBookHeading from './MinuteBookHeading.js';

const SECTIONS = {
  documents: DocumentsSection,
  datasheet: DatasheetSection,
  'share-capital': ShareCapitalSection,
  filings: FilingsSection,
};

const OpenBook = ({ book, entity }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { gutter } = useLayout();
  const today = useToday();
  const canEdit = useDeviceState((state) => selectCanEdit(state, entity.clientId));
  const section = Object.hasOwn(SECTIONS, params.section) ? params.section : 'documents';
  const asOf = isCalendarDate(params.asOf) ? params.asOf : undefined;
  const date = asOf ?? today;
  const capTable = useMemo(() => capTableOn(book, date), [book, date]);

  const hasOverdue = book.filings.some((filing) => filingStatus(filing, today) === 'overdue');
  const tab = (value, count, tone) => ({
    value,
    label: t(`records.sections.${value}`),
    count,
    tone,
  });
  const tabs = [
    tab('documents', book.documents.length),
    tab('datasheet', book.officers.filter((officer) => isServing(officer, date)).length),
    tab('share-capital', capTable.classes.flatMap(({ holdings }) => holdings).length),
    tab('filings', book.filings.length, hasOverdue ? 'danger' : undefined),
  ];
  const Section = SECTIONS[section];

  return (
    <>
      <View style={{ paddingHorizontal: gutter }}>
        <MinuteBookHeading entity={entity} asOf={asOf} canEdit={canEdit} />
        <Tabs
          tabs={tabs}
          value={section}
          onChange={(next) => navigation.setParams({ section: next })}
        />
      </View>
      <Section
        book={book}
        entity={entity}
        scope={{ clientId: entity.clientId, entityId: entity.id }}
        canEdit={canEdit}
        date={date}
        capTable={capTable}
        asOfButton={
          <AsOfButton value={asOf} onChange={(next) => navigation.setParams({ asOf: next })} />
        }
      />
    </>
  );
};

const MinuteBook = () => {
  const snapshot = useSnapshot('minuteBook', useRoute().params.entityId);
  if (!snapshot.data) return <Unavailable {...snapshot} />;
  const [entity] = snapshot.data.entities;
  return entity ? (
    <OpenBook book={snapshot.data} entity={entity} />
  ) : (
    <Unavailable failure="not_found" />
  );
};

export default MinuteBook;
