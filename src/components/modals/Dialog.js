import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout.js';
import { useIsCoveredDialog } from '../../hooks/useOpenDialogs.js';
import common from '../../styles/common.js';
import { colors, radius, shadow, size, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Text from '../basics/Text.js';

/** A centred modal. Its content scrolls, unless it is `bare` and brings its own list. */
const Dialog = ({ title, buttons, bare, onClose, children }) => {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsCoveredDialog();
  const sides = { paddingHorizontal: useLayout().gutter };

  return (
    <Modal
      transparent
      aria-label={title}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <View
          style={[styles.dialog, { marginTop: top + space.lg, marginBottom: bottom + space.lg }]}
        >
          <View style={[common.row, styles.heading, sides]}>
            <Text variant="title" level={2} numberOfLines={3} style={common.fill}>
              {title}
            </Text>
            <Button
              label={t('common.close')}
              icon="close"
              iconOnly
              variant="plain"
              style={styles.close}
              onPress={onClose}
            />
          </View>
          {bare ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, sides]}
            >
              {children}
            </ScrollView>
          )}
          {buttons && <View style={[common.wrappingRow, styles.buttons, sides]}>{buttons}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  dialog: {
    ...shadow.raised,
    width: '100%',
    maxWidth: size.modal,
    flexShrink: 1,
    borderRadius: radius.modal,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
  close: { marginRight: -space.md },
  content: { gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  buttons: {
    justifyContent: 'flex-end',
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
});

export default Dialog;
