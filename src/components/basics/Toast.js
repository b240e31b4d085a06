import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { colors, radius, shadow, space } from '../../styles/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

const CLEAR_OF_TAB_BAR = 80;

const Toast = ({ message, tone }) => (
  <View role="alert" style={[common.row, styles.toast, tone === 'danger' && styles.failure]}>
    <Icon name={tone === 'danger' ? 'alert-circle-outline' : 'check'} color={colors.onNavy} />
    <Text color={colors.onNavy} style={common.shrink}>
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  toast: {
    ...shadow.raised,
    maxWidth: 358,
    marginBottom: CLEAR_OF_TAB_BAR,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.listCard,
    backgroundColor: colors.navyDark,
    pointerEvents: 'none',
  },
  failure: { backgroundColor: colors.danger },
});

export default Toast;
