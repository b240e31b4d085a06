import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import { joinFacts } from '../../locales/format.js';
import { useDeadlines } from './useDeadlines.js';

const DeadlinesButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useDeadlines().overdue.length;

  return (
    <Button
      label={joinFacts(t('deadlines.title'), count && t('records.filings.overdueCount', { count }))}
      icon={count ? 'calendar-alert' : 'calendar-clock-outline'}
      variant={count ? 'headerPrimary' : 'header'}
      onPress={() => navigation.navigate('Deadlines')}
    />
  );
};

export default DeadlinesButton;
