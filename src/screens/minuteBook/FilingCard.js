import { useTranslation } from 'react-i18next';
import { filingStatus } from '../../../domain/records/filings.js';
import Badge from '../../components/basics/Badge.js';
import ListCard from '../../components/layout/ListCard.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { fieldText } from '../../locales/fieldText.js';
import { formatShortDate, joinFacts } from '../../locales/format.js';

const LOOKS = {
  overdue: { tone: 'danger', icon: 'calendar-alert' },
  due: { tone: 'warning', icon: 'calendar-clock-outline' },
  filed: { tone: 'success', icon: 'calendar-check-outline' },
};

const FilingCard = ({ filing, today, statusText, ...props }) => {
  const { t } = useTranslation();
  const status = filingStatus(filing, today);
  const dated = (field) =>
    filing[field] && t(`records.filings.${field}`, { date: formatShortDate(filing[field]) });

  return (
    <ListCard
      icon={LOOKS[status].icon}
      title={filing.formCode}
      detail={filing.authority}
      aside={joinFacts(dated('dueOn'), dated('filedOn'))}
      overdue={status === 'overdue'}
      badges={
        <>
          <Badge
            tone={LOOKS[status].tone}
            label={statusText ?? fieldText('filings', 'status', status)}
          />
          <UnsyncedBadge record={filing} />
        </>
      }
      {...props}
    />
  );
};

export default FilingCard;
