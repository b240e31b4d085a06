import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/basics/Icon.js';
import Text from '../components/basics/Text.js';
import Touchable from '../components/basics/Touchable.js';
import { useDeviceState } from '../hooks/useDevice.js';
import { useLayout } from '../hooks/useLayout.js';
import { colors, radius, size, space } from '../styles/theme.js';

const LARGEST_TEXT_SCALE = 1.3;

const Tab = ({ section, isActive, onPress }) => {
  const { t } = useTranslation();
  const count = useDeviceState((state) => section.selectCount?.(state) ?? 0);
  const { isShort } = useLayout();
  const label = t(section.title);
  const color = isActive ? colors.onNavy : colors.silver;

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t('common.labelled', { label, value: count }) : label}
      style={[styles.tab, isShort && styles.low]}
      onPress={onPress}
    >
      {isActive && <View style={styles.marker} />}
      <Icon name={section.icon} size={24} color={color} />
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      >
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="captionStrong" color={colors.onNavy} maxFontSizeMultiplier={1}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const TabBar = ({ sections, active, onPress }) => (
  <View role="navigation" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
    <View role="tablist" style={styles.tabs}>
      {sections.map((section) => (
        <Tab
          key={section.title}
          section={section}
          isActive={section === active}
          onPress={() => onPress(section)}
        />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.navyDark },
  tabs: { flexDirection: 'row', justifyContent: 'center' },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  low: { minHeight: size.target, gap: 0, paddingTop: space.xs },
  marker: {
    position: 'absolute',
    top: 0,
    width: 30,
    height: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.silver,
  },
  count: {
    position: 'absolute',
    top: 6,
    left: '50%',
    minWidth: 18,
    marginLeft: space.sm,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
});

export default TabBar;
