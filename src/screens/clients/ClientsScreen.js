import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matcherFor } from '../../../domain/text.js';
import SearchField from '../../components/forms/SearchField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useUser } from '../../hooks/useDevice.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import ClientCard from './ClientCard.js';

const ClientList = ({ clients }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const shown = useMemo(() => {
    const matches = matcherFor(query);
    return query ? clients.filter((client) => matches(client.name)) : clients;
  }, [clients, query]);

  if (clients.length === 0) {
    return <EmptyState icon="briefcase-outline" message={t('records.clients.empty')} />;
  }
  return (
    <List
      readable
      items={shown}
      header={<SearchField label={t('records.clients.search')} value={query} onChange={setQuery} />}
      renderItem={(client) => <ClientCard client={client} />}
      empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
    />
  );
};

const ClientsScreen = () => {
  const { t } = useTranslation();
  const snapshot = useSnapshot('clients');

  return (
    <Screen title={t('records.clients.title')} subtitle={useUser().firmName} snapshot={snapshot}>
      {snapshot.data ? (
        <ClientList clients={snapshot.data.clients} />
      ) : (
        <Unavailable {...snapshot} />
      )}
    </Screen>
  );
};

export default ClientsScreen;
