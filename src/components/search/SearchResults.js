import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction.js';
import { errorText } from '../../locales/errorText.js';
import common from '../../styles/common.js';
import { colors, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Notice from '../basics/Notice.js';
import Text from '../basics/Text.js';
import EmptyState from '../layout/EmptyState.js';
import GroupedList from '../layout/GroupedList.js';

const MoreButton = ({ label, onPress }) => {
  const [showMore, busy] = useAction(onPress);
  return (
    <Button label={label} icon="chevron-down" variant="plain" busy={busy} onPress={showMore} />
  );
};

/** What `useSearch` found, by group, and how far it could look. Other props go to the List. */
const SearchResults = ({ search, renderHit, ...props }) => {
  const { t } = useTranslation();
  const { groups, online, error, isSearching, retry } = search;

  const renderNotice = () => {
    if (!online) {
      return <Notice tone="warning" icon="cloud-off-outline" message={t('search.offline')} />;
    }
    if (!error || isSearching) return null;
    return (
      <Notice tone="danger" message={t('search.failed', { reason: errorText(error) })}>
        <Button label={t('common.tryAgain')} onPress={retry} />
      </Notice>
    );
  };

  const stillSearching = (
    <View role="status" style={[common.row, styles.searching]}>
      <ActivityIndicator aria-hidden size="small" color={colors.navy} />
      <Text secondary>{t('search.searching')}</Text>
    </View>
  );

  return (
    <GroupedList
      groups={groups.map(({ name, hits, showMore }) => ({
        name,
        title: t(`search.group.${name}`),
        items: hits,
        footer: showMore && <MoreButton label={t(`search.more.${name}`)} onPress={showMore} />,
      }))}
      renderItem={renderHit}
      header={renderNotice()}
      footer={isSearching && groups.length > 0 && stillSearching}
      empty={
        isSearching ? (
          <EmptyState message={t('search.searching')} />
        ) : (
          <EmptyState
            icon="magnify"
            message={t('common.noMatches')}
            hint={t('search.noHitsHint')}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  searching: { justifyContent: 'center', padding: space.md },
});

export default SearchResults;
