import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { colors, size, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import EmptyState from '../layout/EmptyState.js';
import Toolbar from '../layout/Toolbar.js';
import Unavailable from '../sync/Unavailable.js';
import Caveats from './Caveats.js';
import RedlinePaper from './RedlinePaper.js';
import { useRedlinePlace } from './useRedlinePlace.js';

const Stepper = ({ change, changeCount, page, onGo }) => {
  const { t } = useTranslation();
  const step = (name, icon, to) => (
    <Button
      label={t(`compare.${name}`)}
      icon={icon}
      iconOnly
      disabled={to < 0 || to >= changeCount}
      onPress={() => onGo(to)}
    />
  );
  return (
    <>
      <Text secondary figures aria-live="polite">
        {t('compare.changeOf', { number: change + 1, total: changeCount, page })}
      </Text>
      {step('previous', 'chevron-up', change - 1)}
      {step('next', 'chevron-down', change + 1)}
    </>
  );
};

const WithoutRedline = ({ comparison, failure, retry }) => {
  const { t } = useTranslation();
  if (!comparison && failure) return <Unavailable failure={failure} retry={retry} />;
  if (!comparison || comparison.status === 'pending') {
    return <EmptyState message={t('compare.comparing')} />;
  }
  if (comparison.status === 'unavailable') {
    const hint = t(`compare.reasons.${comparison.reason}`);
    return <EmptyState icon="file-question-outline" message={t('compare.cannot')} hint={hint} />;
  }

  const isWhole = Object.values(comparison.unreadPages).flat().length === 0;
  const [name, icon] = isWhole ? ['same', 'equal'] : ['sameWhereRead', 'file-question-outline'];
  return <EmptyState icon={icon} message={t(`compare.${name}`)} hint={t(`compare.${name}Hint`)} />;
};

/**
 * The server's `comparison`, whatever its status. Until there is one, it shows that it is loading,
 * or the `failure` with its `retry`. `leading` sits at the left of the toolbar.
 */
const Redline = ({ comparison, leading, onOpenPage, ...request }) => {
  const { gutter } = useLayout();
  const place = useRedlinePlace(comparison?.paragraphs ?? []);
  const changeCount = comparison?.changeCount ?? 0;
  const stepper = changeCount > 0 && (
    <Stepper
      change={place.change}
      changeCount={changeCount}
      page={place.target.page}
      onGo={place.goToChange}
    />
  );

  return (
    <View style={styles.desk}>
      <View style={[styles.top, { paddingHorizontal: gutter }]}>
        <Toolbar actions={stepper}>{leading}</Toolbar>
        {comparison?.status === 'ready' && <Caveats comparison={comparison} />}
      </View>
      {changeCount > 0 ? (
        <RedlinePaper place={place} onOpenPage={onOpenPage} />
      ) : (
        <WithoutRedline comparison={comparison} {...request} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  desk: { flex: 1, backgroundColor: colors.desk },
  top: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
  },
});

export default Redline;
