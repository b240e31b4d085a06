import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import Notice from '../../components/basics/Notice.js';
import EmptyState from '../../components/layout/EmptyState.js';
import Page from '../../components/layout/Page.js';
import Toolbar from '../../components/layout/Toolbar.js';
import MenuButton from '../../components/modals/MenuButton.js';
import { useModal } from '../../hooks/useModal.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { formatDate } from '../../locales/format.js';
import { holdersById } from '../../store/records/recordSelectors.js';
import EntryModal from './EntryModal.js';
import LedgerCard from './LedgerCard.js';
import ShareClassCard from './ShareClassCard.js';
import ShareClassModal from './ShareClassModal.js';
import VotingPowerCard from './VotingPowerCard.js';

const ShareCapitalSection = ({ book, scope, canEdit, date, capTable, asOfButton }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  const structure = useCachedSnapshot('structure', scope.clientId);
  const holders = useMemo(() => holdersById(book, structure), [book, structure]);

  const addClass = canEdit && {
    label: t('records.shareClasses.new'),
    icon: 'shape-square-plus',
    onPress: () => open(ShareClassModal, { scope }),
  };
  const entry = (kind, icon) => ({
    label: t(`shares.action.${kind}`),
    icon,
    onPress: () => open(EntryModal, { kind, book, holders, entities: structure?.entities ?? [] }),
  });
  const hasEntries = book.shareTransactions.length > 0;

  const actions = canEdit && (
    <>
      {hasEntries && <Button {...entry('transfer', 'swap-horizontal')} iconOnly="phone" />}
      <Button {...entry('issue', 'plus')} iconOnly="phone" variant="primary" />
      <MenuButton
        title={t('records.sections.share-capital')}
        label={t('shares.moreActions')}
        variant="secondary"
        items={[addClass, hasEntries && entry('cancel', 'minus-circle-outline')]}
      />
    </>
  );

  return (
    <Page>
      {book.shareClasses.length === 0 ? (
        <EmptyState icon="chart-pie" message={t('shares.noClasses')} action={addClass} />
      ) : (
        <>
          <Toolbar actions={actions}>{asOfButton}</Toolbar>
          {!capTable.hasRecords && (
            <Notice message={t('shares.noRecords', { date: formatDate(date) })} />
          )}
          {capTable.classes.map((standing) => (
            <ShareClassCard
              key={standing.shareClass.id}
              standing={standing}
              capTable={capTable}
              entries={book.shareTransactions}
              holders={holders}
              canEdit={canEdit}
            />
          ))}
          <VotingPowerCard capTable={capTable} holders={holders} />
          {hasEntries && <LedgerCard book={book} holders={holders} date={date} canEdit={canEdit} />}
        </>
      )}
      {modal}
    </Page>
  );
};

export default ShareCapitalSection;
