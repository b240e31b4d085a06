import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { formatCount } from '../../locales/format.js';
import common from '../../styles/common.js';
import { colors, size, space } from '../../styles/theme.js';
import Badge from './Badge.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** Underlined inner tabs, each `{value, label, count?, tone?}`. On a phone the count sits above. */
const Tabs = ({ tabs, value, onChange }) => {
  const { isPhone } = useLayout();
  const [plain, strong] = isPhone ? ['caption', 'captionStrong'] : ['input', 'heading'];

  return (
    <View role="tablist" style={[styles.tabs, !isPhone && styles.spaced]}>
      {tabs.map((tab) => {
        const isActive = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isActive}
            style={[common.row, styles.tab, isPhone && styles.stacked, isActive && styles.active]}
            onPress={() => onChange(tab.value)}
          >
            <Text variant={isActive ? strong : plain} secondary={!isActive} style={styles.label}>
              {tab.label}
            </Text>
            {tab.count !== undefined && (
              <Badge
                label={formatCount(tab.count)}
                tone={tab.tone ?? (isActive ? 'info' : 'neutral')}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.track },
  spaced: { gap: space.xl },
  tab: {
    flexShrink: 1,
    minHeight: size.target,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
    outlineOffset: space.xs,
  },
  stacked: { flex: 1, flexDirection: 'column-reverse', gap: 2, paddingVertical: space.xs },
  active: { borderBottomColor: colors.navy },
  label: { textAlign: 'center' },
});

export default Tabs;
