import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../domain/search/terms.js';
import SearchField from '../../components/forms/SearchField.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import Screen from '../../components/layout/Screen.js';
import SearchResults from '../../components/search/SearchResults.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useUser } from '../../hooks/useDevice.js';
import { useLayout, usePageStyle } from '../../hooks/useLayout.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { space } from '../../styles/theme.js';
import DeadlinesButton from '../deadlines/DeadlinesButton.js';
import ClientCard from './ClientCard.js';
import RecordHit from './RecordHit.js';
import { useRecordSearch } from './useRecordSearch.js';

const renderClient = (client) => <ClientCard client={client} />;

const renderHit = (hit) => (hit.kind ? <RecordHit hit={hit} /> : renderClient(hit));

const Results = ({ query, clients, ...props }) => (
  <SearchResults search={useRecordSearch(query, clients)} renderHit={renderHit} {...props} />
);

const ClientList = ({ clients }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [query, setQuery] = useState('');

  return (
    <>
      <View style={[usePageStyle(true), styles.field]}>
        <SearchField
          label={t('search.field')}
          placeholder={t(isPhone ? 'search.fieldShort' : 'search.field')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChange={setQuery}
        />
      </View>
      {query.trim() ? (
        <Results readable contentStyle={styles.list} query={query} clients={clients} />
      ) : (
        <List readable contentStyle={styles.list} items={clients} renderItem={renderClient} />
      )}
    </>
  );
};

const ClientsScreen = () => {
  const { t } = useTranslation();
  const snapshot = useSnapshot('clients');
  const clients = snapshot.data?.clients;

  const renderContent = () => {
    if (!clients) return <Unavailable {...snapshot} />;
    if (clients.length > 0) return <ClientList clients={clients} />;
    return <EmptyState icon="briefcase-outline" message={t('records.clients.empty')} />;
  };

  return (
    <Screen
      title={t('records.clients.title')}
      subtitle={useUser().firmName}
      snapshot={snapshot}
      actions={clients?.length > 0 && <DeadlinesButton />}
    >
      {renderContent()}
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { flexGrow: 0, paddingBottom: space.sm },
  list: { paddingTop: space.sm },
});

export default ClientsScreen;
