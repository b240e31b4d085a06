import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text.js';
import { t } from '../../locales/i18n.js';
import { colors, size, space } from '../../styles/theme.js';

/** The app's name while it starts, or above the `problem` that keeps it from starting. */
const LaunchScreen = ({ problem }) => (
  <View role="main" style={styles.screen}>
    <Text variant="display" color={colors.onNavy}>
      {t('common.appName')}
    </Text>
    {problem && (
      <Text role="alert" variant="input" color={colors.onNavySecondary} style={styles.problem}>
        {t(`account.cannotStart.${problem}`)}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    backgroundColor: colors.navy,
  },
  problem: { maxWidth: size.modal, textAlign: 'center' },
});

export default LaunchScreen;
