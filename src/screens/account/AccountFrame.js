import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import mark from '../../../assets/icon.png';
import Text from '../../components/basics/Text.js';
import common from '../../styles/common.js';
import { colors, radius, shadow, space } from '../../styles/theme.js';

const AccountFrame = ({ title, intro, children }) => {
  const { t } = useTranslation();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={common.fill}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <View style={styles.brand}>
            <Image aria-hidden source={mark} style={styles.mark} />
            <Text variant="display" level={1} color={colors.onNavy} style={styles.name}>
              {t('common.appName')}
            </Text>
            <Text color={colors.onNavySecondary}>{t('account.tagline')}</Text>
          </View>
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text variant="title" level={2}>
                {title}
              </Text>
              {Boolean(intro) && <Text secondary>{intro}</Text>}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.navy },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.lg,
    paddingBottom: space.xxl * 2,
  },
  brand: { alignItems: 'center' },
  mark: { width: 112, height: 112, marginBottom: -space.lg },
  name: { letterSpacing: 1 },
  card: {
    ...shadow.raised,
    width: '100%',
    maxWidth: 420,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.modal,
    backgroundColor: colors.card,
  },
  heading: { gap: space.xs },
});

export default AccountFrame;
