import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../../domain/lists.js';
import { filingStatus } from '../../../domain/records/filings.js';
import { compareNames, matcherFor } from '../../../domain/text.js';
import Badge from '../../components/basics/Badge.js';
import SearchField from '../../components/forms/SearchField.js';
import Select from '../../components/forms/Select.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import ListCard from '../../components/layout/ListCard.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useToday } from '../../hooks/useToday.js';
import { fieldOptions, fieldText } from '../../locales/fieldText.js';
import { joinFacts } from '../../locales/format.js';
import { space } from '../../styles/theme.js';

const show = (entity, field) => fieldText('entities', field, entity[field]);

const EntityList = ({ structure: { entities, filings }, selectedId, onOpen }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { isWide, gutter } = useLayout();
  const sides = { paddingHorizontal: isWide ? space.lg : gutter };
  const [query, setQuery] = useState('');
  const [chosenPlace, setPlace] = useState('');

  const places = useMemo(() => {
    const codes = [...new Set(entities.map((entity) => entity.jurisdiction))];
    const named = fieldOptions('entities', 'jurisdiction', codes);
    return named.sort((a, b) => compareNames(a.label, b.label));
  }, [entities]);

  // The last entity of a place may be moved or deleted while the filter is on.
  const place = places.some(({ value }) => value === chosenPlace) ? chosenPlace : '';

  const shown = useMemo(() => {
    const matches = matcherFor(query);
    return entities.filter(
      (entity) =>
        (!place || entity.jurisdiction === place) && (!query || matches(entity.legalName)),
    );
  }, [entities, query, place]);

  const overdue = useMemo(() => {
    const late = filings.filter((filing) => filingStatus(filing, today) === 'overdue');
    return groupBy(late, (filing) => filing.entityId);
  }, [filings, today]);

  const renderEntity = (entity) => {
    const count = overdue.get(entity.id)?.length;
    return (
      <ListCard
        compact={isWide}
        title={entity.legalName}
        detail={joinFacts(show(entity, 'jurisdiction'), show(entity, 'type'))}
        aside={show(entity, 'status')}
        badges={
          <>
            {count > 0 && (
              <Badge tone="danger" label={t('records.filings.overdueCount', { count })} />
            )}
            <UnsyncedBadge record={entity} />
          </>
        }
        selected={entity.id === selectedId}
        onPress={() => onOpen(entity.id)}
      />
    );
  };

  return (
    <>
      <View style={[styles.filters, sides]}>
        <SearchField label={t('records.entities.search')} value={query} onChange={setQuery} />
        <Select
          label={t('records.entities.filter')}
          options={[{ value: '', label: t('records.entities.allJurisdictions') }, ...places]}
          value={place}
          onChange={setPlace}
        />
      </View>
      <List
        items={shown}
        renderItem={renderEntity}
        empty={<EmptyState icon="magnify" message={t('common.noMatches')} />}
        contentStyle={[styles.list, sides]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingVertical: space.md },
  list: { paddingTop: 0 },
});

export default EntityList;
