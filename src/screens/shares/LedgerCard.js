import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { indexById } from '../../../domain/lists.js';
import { inLedgerOrder } from '../../../domain/shares/ledger.js';
import Badge from '../../components/basics/Badge.js';
import Button from '../../components/basics/Button.js';
import Icon from '../../components/basics/Icon.js';
import Text from '../../components/basics/Text.js';
import Card from '../../components/layout/Card.js';
import CardRow from '../../components/layout/CardRow.js';
import GrowingRows from '../../components/layout/GrowingRows.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useModal } from '../../hooks/useModal.js';
import { entryText } from '../../locales/fieldText.js';
import { formatDate, joinFacts } from '../../locales/format.js';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';
import VoidModal from './VoidModal.js';

const ICONS = {
  issue: 'plus-circle-outline',
  transfer: 'swap-horizontal',
  cancel: 'minus-circle-outline',
};

const LedgerCard = ({ book, holders, date, canEdit }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  const [isOpen, setOpen] = useState(false);
  const classes = indexById(book.shareClasses);

  const renderEntry = (entry) => {
    const { id, kind, effectiveOn, voidReason } = entry;
    const shareClass = classes.get(entry.shareClassId);
    const summary = entryText(entry, holders);
    return (
      <CardRow key={id} role="group" aria-label={summary} style={styles.entry}>
        <Icon name={ICONS[kind]} />
        <View style={common.fill}>
          <Text secondary={Boolean(voidReason)} style={voidReason && styles.struck}>
            {summary}
          </Text>
          <View style={[common.wrappingRow, styles.facts]}>
            <Text variant="caption" secondary style={common.shrink}>
              {joinFacts(formatDate(effectiveOn), shareClass?.name)}
            </Text>
            {voidReason && (
              <Badge tone="danger" label={t('shares.void.because', { reason: voidReason })} />
            )}
            {!voidReason && effectiveOn > date && <Badge label={t('shares.notYetEffective')} />}
            <UnsyncedBadge record={entry} />
          </View>
        </View>
        {canEdit && !voidReason && (
          <Button
            label={t('shares.void.action')}
            variant="plain"
            onPress={() => open(VoidModal, { shareClass, entry, summary })}
          />
        )}
      </CardRow>
    );
  };

  return (
    <Card>
      <CardRow aria-expanded={isOpen} style={styles.heading} onPress={() => setOpen(!isOpen)}>
        <Text variant="heading" style={common.fill}>
          {t('shares.ledger')}
        </Text>
        <Text secondary>{t('shares.entries', { count: book.shareTransactions.length })}</Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </CardRow>
      {isOpen && (
        <GrowingRows
          items={inLedgerOrder(book.shareTransactions).reverse()}
          renderItem={renderEntry}
        />
      )}
      {modal}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: 52, borderTopWidth: 0 },
  entry: { paddingRight: space.sm },
  facts: { rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
});

export default LedgerCard;
