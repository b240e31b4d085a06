import { useTranslation } from 'react-i18next';
import { formatVotingPercent } from '../../../domain/shares/capTable.js';
import Card from '../../components/layout/Card.js';
import Table from '../../components/layout/Table.js';
import HolderCell from './HolderCell.js';

/** Each holder's votes over all classes. With one voting class, its own table already says it. */
const VotingPowerCard = ({ capTable: { classes, votesByHolder, totalVotes }, holders }) => {
  const { t } = useTranslation();
  const voting = classes.filter(({ votesPerShare, totalShares }) => votesPerShare && totalShares);
  if (voting.length < 2) return null;

  const rows = [...votesByHolder]
    .filter(([, votes]) => votes > 0)
    .map(([id, votes]) => ({ id, votes }))
    .sort((a, b) => Number(b.votes - a.votes));
  const columns = [
    {
      title: t('shares.holder'),
      flex: 4,
      cell: ({ id }) => <HolderCell holder={holders.get(id)} />,
    },
    {
      title: t('shares.ofVotes'),
      figures: true,
      strong: true,
      cell: ({ votes }) => formatVotingPercent(votes, totalVotes),
    },
  ];

  return (
    <Card title={t('shares.votingPower')}>
      <Table label={t('shares.votingPower')} columns={columns} rows={rows} />
    </Card>
  );
};

export default VotingPowerCard;
