import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { radius, space, tones } from '../../styles/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

const ICONS = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A tinted line of text, with room for an action after it. */
const Notice = ({ message, tone = 'info', icon = ICONS[tone], children }) => (
  <View
    role={tone === 'danger' ? 'alert' : 'status'}
    style={[common.row, styles.notice, { backgroundColor: tones[tone].background }]}
  >
    <Icon name={icon ?? 'information-outline'} color={tones[tone].text} />
    <Text color={tones[tone].text} style={common.fill}>
      {message}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
});

export default Notice;
