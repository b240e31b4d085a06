import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { colors, radius, space } from '../../styles/theme.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';
import Touchable from '../basics/Touchable.js';

/**
 * A row of a list, with the navy stripe. `badges` follow the title, `aside` is a word at the right,
 * and `action` is a button of its own beside the part that is tapped.
 */
const ListCard = ({ title, detail, icon, badges, aside, action, onPress, children, ...look }) => {
  const { selected, overdue, compact } = look;
  const [large, small] = compact ? ['label', 'caption'] : ['heading', 'body'];
  const Body = onPress ? Touchable : View;
  const strong = (selected && colors.onNavy) || (overdue && colors.danger) || colors.text;
  const quiet = selected ? colors.onNavySecondary : colors.textSecondary;

  return (
    <View style={[styles.card, overdue && styles.overdue, selected && styles.selected]}>
      <Body aria-current={selected} style={styles.body} onPress={onPress}>
        {icon && <Icon name={icon} size={24} color={strong} />}
        <View style={common.fill}>
          <View style={[common.wrappingRow, styles.titleLine]}>
            <Text variant={large} color={strong} style={common.shrink}>
              {title}
            </Text>
            {badges}
          </View>
          <View style={[common.wrappingRow, styles.detailLine]}>
            <Text variant={small} color={quiet} style={common.shrink}>
              {detail}
            </Text>
            {Boolean(aside) && (
              <Text variant={small} color={quiet}>
                {aside}
              </Text>
            )}
          </View>
          {children}
        </View>
      </Body>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.border,
    borderLeftColor: colors.navy,
    borderRadius: radius.listCard,
    backgroundColor: colors.card,
  },
  overdue: { borderLeftColor: colors.danger, backgroundColor: colors.dangerWash },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  titleLine: { rowGap: 2 },
  detailLine: { justifyContent: 'space-between', rowGap: 0 },
  action: { paddingRight: space.sm },
});

export default ListCard;
