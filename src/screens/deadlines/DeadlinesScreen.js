import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { daysUntil, DEADLINE_DAYS } from '../../../domain/records/deadlines.js';
import EmptyState from '../../components/layout/EmptyState.js';
import GroupedList from '../../components/layout/GroupedList.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { formatCount, joinFacts } from '../../locales/format.js';
import { selectClient } from '../../store/records/recordSelectors.js';
import FilingCard from '../minuteBook/FilingCard.js';
import { useDeadlines } from './useDeadlines.js';

const DeadlineCard = ({ filing, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: filingId, clientId, entityId } = filing;
  const client = useDeviceState((state) => selectClient(state, clientId));
  const days = daysUntil(filing.dueOn, today);

  return (
    <FilingCard
      filing={filing}
      today={today}
      title={joinFacts(filing.entityName, filing.formCode)}
      detail={joinFacts(client?.name, filing.authority)}
      statusText={t(days < 0 ? 'deadlines.late' : 'deadlines.ahead', { count: Math.abs(days) })}
      onPress={() =>
        navigation.navigate('Entities', { clientId, entityId, section: 'filings', filingId })
      }
    />
  );
};

const DeadlinesScreen = () => {
  const { t } = useTranslation();
  const snapshot = useSnapshot('deadlines');
  const { today, ...lists } = useDeadlines();
  const range = { days: DEADLINE_DAYS };

  return (
    <Screen
      title={t('deadlines.title')}
      subtitle={t('deadlines.subtitle')}
      parent={['Clients']}
      snapshot={snapshot}
    >
      {snapshot.data ? (
        <GroupedList
          readable
          groups={Object.entries(lists).map(([name, items]) => ({
            name,
            items,
            title: joinFacts(t(`deadlines.${name}`, range), formatCount(items.length)),
          }))}
          renderItem={(filing) => <DeadlineCard filing={filing} today={today} />}
          empty={<EmptyState icon="calendar-check-outline" message={t('deadlines.empty', range)} />}
        />
      ) : (
        <Unavailable {...snapshot} />
      )}
    </Screen>
  );
};

export default DeadlinesScreen;
