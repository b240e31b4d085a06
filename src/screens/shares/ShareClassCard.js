import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatVotingPercent } from '../../../domain/shares/capTable.js';
import { formatPercent } from '../../../domain/shares/percent.js';
import Badge from '../../components/basics/Badge.js';
import Text from '../../components/basics/Text.js';
import Card from '../../components/layout/Card.js';
import CardRow from '../../components/layout/CardRow.js';
import Table from '../../components/layout/Table.js';
import RecordMenu from '../../components/modals/RecordMenu.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { formatCount } from '../../locales/format.js';
import common from '../../styles/common.js';
import { radius, series, space } from '../../styles/theme.js';
import HolderCell from './HolderCell.js';
import ShareClassModal from './ShareClassModal.js';

// The largest holders each get a colour, and the last colour stands for all the rest.
const ProportionBar = ({ holdings, totalShares }) => {
  const largest = holdings.slice(0, series.length - 1).map(({ shares }) => shares);
  const rest = largest.reduce((left, shares) => left - shares, totalShares);
  return (
    <View aria-hidden style={styles.bar}>
      {[...largest, rest].filter(Boolean).map((shares, index) => (
        <View
          key={series[index]}
          style={{ flex: (shares / totalShares) * 100, backgroundColor: series[index] }}
        />
      ))}
    </View>
  );
};

const ShareClassCard = ({ standing, capTable, entries, holders, canEdit }) => {
  const { t } = useTranslation();
  const { shareClass, votesPerShare, totalShares, holdings } = standing;
  const waiting = entries.filter(
    (entry) => entry.unsynced === 'waiting' && entry.shareClassId === shareClass.id,
  );

  const holderCell = ({ holderId }) => (
    <HolderCell
      holder={holders.get(holderId)}
      unsynced={
        waiting.find((entry) => [entry.fromHolderId, entry.toHolderId].includes(holderId))?.unsynced
      }
      canEdit={canEdit}
    />
  );
  const columns = [
    { title: t('shares.holder'), flex: 4, cell: holderCell },
    { title: t('shares.shares'), flex: 2.2, figures: true, cell: (row) => formatCount(row.shares) },
    {
      title: t('shares.ofClass'),
      figures: true,
      strong: true,
      cell: (row) => formatPercent(row.shares, totalShares),
    },
    {
      title: t('shares.ofVotes'),
      figures: true,
      cell: (row) => formatVotingPercent(row.votes, capTable.totalVotes),
    },
  ];

  return (
    <Card
      title={shareClass.name}
      badges={
        <>
          <Badge
            tone={votesPerShare ? 'info' : 'neutral'}
            label={t('shares.rights', { count: votesPerShare })}
          />
          <UnsyncedBadge record={shareClass} />
        </>
      }
      actions={
        <RecordMenu
          collection="shareClasses"
          record={shareClass}
          editor={ShareClassModal}
          canEdit={canEdit}
        />
      }
    >
      <View style={styles.summary}>
        <View style={[common.wrappingRow, styles.words]}>
          <Text secondary style={common.shrink}>
            {shareClass.rightsSummary}
          </Text>
          {totalShares > 0 && (
            <Text secondary figures>
              {t('shares.issued', { count: totalShares })}
            </Text>
          )}
        </View>
        {holdings.length > 1 && <ProportionBar holdings={holdings} totalShares={totalShares} />}
      </View>
      {holdings.length > 0 ? (
        <Table
          label={shareClass.name}
          columns={columns}
          rows={holdings.map((holding) => ({ id: holding.holderId, ...holding }))}
        />
      ) : (
        <CardRow>
          <Text secondary style={common.fill}>
            {t(capTable.hasRecords ? 'shares.noneOutstanding' : 'shares.noneRecorded')}
          </Text>
          <Text figures>{formatPercent(0, totalShares)}</Text>
        </CardRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: {
    gap: space.sm,
    marginTop: -space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  words: { justifyContent: 'space-between', rowGap: 2 },
  bar: { height: 8, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
});

export default ShareClassCard;
