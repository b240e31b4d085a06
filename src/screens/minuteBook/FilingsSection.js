import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { compareDates } from '../../../domain/dates.js';
import { FILING_STATUSES, filingStatus } from '../../../domain/records/filings.js';
import Button from '../../components/basics/Button.js';
import Select from '../../components/forms/Select.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import Toolbar from '../../components/layout/Toolbar.js';
import RecordMenu from '../../components/modals/RecordMenu.js';
import { useAction } from '../../hooks/useAction.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useModal } from '../../hooks/useModal.js';
import { useToday } from '../../hooks/useToday.js';
import { fieldOptions } from '../../locales/fieldText.js';
import { updateRecord } from '../../services/records/recordCommands.js';
import { colors, radius } from '../../styles/theme.js';
import FilingCard from './FilingCard.js';
import FilingModal from './FilingModal.js';

// What is still to be filed, soonest first, and then the record of what was, latest first.
const inOrder = (filings) => [
  ...filings.filter(({ filedOn }) => !filedOn).sort((a, b) => compareDates(a.dueOn, b.dueOn)),
  ...filings.filter(({ filedOn }) => filedOn).sort((a, b) => compareDates(b.dueOn, a.dueOn)),
];

/** The filing that the address names, as a deadline's does, comes first and has a ring around it. */
const FilingsSection = ({ book, scope, canEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filingId } = useRoute().params;
  const device = useDevice();
  const today = useToday();
  const [modal, open] = useModal();
  const [status, setStatus] = useState('');
  const [markFiled] = useAction((filing) =>
    updateRecord(device, 'filings', filing, { filedOn: today }),
  );

  const add = canEdit && {
    label: t('records.filings.new'),
    icon: 'plus',
    onPress: () => open(FilingModal, { scope }),
  };

  const renderFiling = (filing) => {
    const { entityId, documentId, filedOn } = filing;
    const read = documentId
      ? () => navigation.navigate('Document', { entityId, documentId })
      : undefined;
    const items = [
      canEdit &&
        !filedOn && {
          label: t('records.filings.markFiled'),
          icon: 'check',
          onPress: () => markFiled(filing),
        },
      read && {
        label: t('records.filings.openDocument'),
        icon: 'file-document-outline',
        onPress: read,
      },
    ];
    return (
      <View aria-current={filing.id === filingId} style={filing.id === filingId && styles.named}>
        <FilingCard
          filing={filing}
          today={today}
          action={
            <RecordMenu
              collection="filings"
              record={filing}
              editor={FilingModal}
              canEdit={canEdit}
              items={items}
            />
          }
          onPress={canEdit ? () => open(FilingModal, { record: filing }) : read}
        />
      </View>
    );
  };

  const toolbar = (
    <Toolbar actions={add && <Button {...add} variant="primary" />}>
      <Select
        label={t('records.filings.filter')}
        options={[
          { value: '', label: t('records.filings.all') },
          ...fieldOptions('filings', 'status', FILING_STATUSES),
        ]}
        value={status}
        onChange={setStatus}
      />
    </Toolbar>
  );
  const shown = inOrder(book.filings)
    .filter((filing) => !status || filingStatus(filing, today) === status)
    .sort((a, b) => (b.id === filingId) - (a.id === filingId));
  const hasAny = book.filings.length > 0;

  return (
    <>
      <List
        items={shown}
        renderItem={renderFiling}
        header={hasAny && toolbar}
        empty={
          <EmptyState
            icon="calendar-check-outline"
            message={t(hasAny ? 'common.noMatches' : 'records.filings.empty')}
            action={!hasAny && add}
          />
        }
      />
      {modal}
    </>
  );
};

const styles = StyleSheet.create({
  named: { borderRadius: radius.listCard, boxShadow: `0 0 0 2px ${colors.accent}` },
});

export default FilingsSection;
