import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Icon from '../basics/Icon.js';
import Text from '../basics/Text.js';

/** An icon, a line and what to do next. `action` is a Button's props. With no icon, it is loading. */
const EmptyState = ({ icon, message, hint, action, children }) => (
  <View style={styles.area}>
    <View style={styles.content}>
      <View style={styles.disc}>
        {icon ? (
          <Icon name={icon} size={32} color={colors.textSecondary} />
        ) : (
          <ActivityIndicator aria-label={message} color={colors.navy} />
        )}
      </View>
      <Text variant="heading" style={styles.centred}>
        {message}
      </Text>
      {Boolean(hint) && (
        <Text secondary style={styles.centred}>
          {hint}
        </Text>
      )}
      {action && <Button variant="primary" {...action} />}
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  content: { width: '100%', maxWidth: 420, alignItems: 'center', gap: space.md },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.background,
  },
  centred: { textAlign: 'center' },
});

export default EmptyState;
