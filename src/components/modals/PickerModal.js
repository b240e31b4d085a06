import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { matcherFor } from '../../../domain/text.js';
import { useLayout } from '../../hooks/useLayout.js';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import SearchField from '../forms/SearchField.js';
import CardRow from '../layout/CardRow.js';
import EmptyState from '../layout/EmptyState.js';
import Dialog from './Dialog.js';

const SEARCH_FROM = 9;

/** Picks one of `options`, each `{value, label, detail?}`, or one that `search(query)` finds. */
const PickerModal = ({ title, options, search, value, onChange, onClose }) => {
  const { t } = useTranslation();
  const sides = { paddingHorizontal: useLayout().gutter };
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const shown = search ? search(query) : options.filter((option) => matches(option.label));
  const isSearchable = Boolean(search) || options.length >= SEARCH_FROM;

  const choose = (option) => {
    onClose();
    onChange(option.value);
  };

  const renderOption = ({ item }) => (
    <CardRow
      role="radio"
      aria-checked={item.value === value}
      style={[styles.option, sides]}
      onPress={() => choose(item)}
    >
      <View style={common.fill}>
        <Text variant={item.value === value ? 'heading' : 'input'}>{item.label}</Text>
        {Boolean(item.detail) && <Text secondary>{item.detail}</Text>}
      </View>
      {item.value === value && <Icon name="check" />}
    </CardRow>
  );

  return (
    <Dialog bare title={title} onClose={onClose}>
      {isSearchable && (
        <View style={[styles.search, sides]}>
          <SearchField
            autoFocus
            label={t('common.search')}
            value={query}
            onChange={setQuery}
            onSubmitEditing={() => query && shown.length > 0 && choose(shown[0])}
          />
        </View>
      )}
      <FlatList
        data={shown}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.steadyHeight}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('common.noMatches')} />}
      />
    </Dialog>
  );
};

const styles = StyleSheet.create({
  search: { paddingBottom: space.md },
  option: { minHeight: 50 },
  steadyHeight: { height: 380 },
});

export default PickerModal;
