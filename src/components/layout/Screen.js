import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScreenModalContext from '../../contexts/ScreenModalContext.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useModal } from '../../hooks/useModal.js';
import common from '../../styles/common.js';
import { colors, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';
import ConnectionBadge from '../sync/ConnectionBadge.js';
import SlowCallIndicator from '../sync/SlowCallIndicator.js';

/**
 * The navy header over a page. `parent`, a `[route, params]`, gives it a back button, and is where
 * that leads after a reload. `snapshot` lets the offline badge say how old the copy is.
 */
const Screen = ({ title, subtitle, parent, snapshot, actions, children }) => {
  const { t } = useTranslation();
  const { isPhone, isShort, gutter } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const [modal, open] = useModal();
  const goBack = useGoBack(parent);
  const sides = { paddingLeft: left, paddingRight: right };
  const badge = <ConnectionBadge copyFrom={snapshot?.offlineCopyFrom} isOwnLine={isPhone} />;

  return (
    <View style={styles.screen}>
      <View role="banner" style={[styles.header, sides, { paddingTop: top }]}>
        <View
          style={[common.row, isShort ? styles.lowBar : styles.bar, { paddingHorizontal: gutter }]}
        >
          {parent && (
            <Button
              label={t('common.back')}
              icon="chevron-left"
              iconOnly
              variant="headerPlain"
              style={styles.back}
              onPress={goBack}
            />
          )}
          <View style={common.fill}>
            <Text variant="title" level={1} color={colors.onNavy} numberOfLines={1}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text color={colors.onNavySecondary} numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          <SlowCallIndicator />
          {!isPhone && badge}
          <ScreenModalContext value={open}>{actions}</ScreenModalContext>
        </View>
        {isPhone && badge}
      </View>
      <View role="main" style={[common.fill, sides]}>
        <ScreenModalContext value={open}>{children}</ScreenModalContext>
      </View>
      {modal}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { backgroundColor: colors.navy, borderBottomWidth: 2, borderBottomColor: colors.silver },
  bar: { minHeight: 66, paddingVertical: space.sm },
  lowBar: { paddingVertical: 2 },
  back: { marginLeft: -space.md, marginRight: -space.xs },
});

export default Screen;
