import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { radius, space, tones } from '../../styles/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

const Badge = ({ label, tone = 'neutral', icon }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
    {icon && <Icon name={icon} size={15} color={tones[tone].text} />}
    <Text variant="captionStrong" color={tones[tone].text} style={common.shrink}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    paddingVertical: 2.5,
    borderRadius: radius.card,
  },
});

export default Badge;
