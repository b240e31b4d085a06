import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import common from '../../styles/common.js';
import { colors, size, space, tones } from '../../styles/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { fill: colors.navy, text: colors.onNavy },
  secondary: { fill: colors.card, border: colors.controlBorder, text: colors.text },
  danger: { fill: colors.danger, text: colors.onNavy },
  marked: { fill: tones.warning.background, border: colors.warning, text: tones.warning.text },
  plain: { fill: 'transparent', text: colors.text },
  header: { fill: colors.navyLight, border: colors.navyLine, text: colors.onNavy },
  headerPrimary: { fill: colors.silverLight, text: colors.text },
  headerPlain: { fill: 'transparent', text: colors.onNavy },
};

const DISABLED_PRIMARY = { fill: colors.desk, text: colors.placeholder };

/** `iconOnly` keeps the label for screen readers alone: always, or with "phone" only on a phone. */
const Button = ({ label, icon, iconAfter, iconOnly, variant = 'secondary', busy, ...props }) => {
  const { isPhone } = useLayout();
  const showsLabel = iconOnly === 'phone' ? !isPhone : !iconOnly;
  const isGreyed = props.disabled && variant === 'primary';
  const { fill, border = fill, text } = isGreyed ? DISABLED_PRIMARY : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      style={[
        common.control,
        styles.button,
        showsLabel && styles.labelled,
        { backgroundColor: fill, borderColor: border },
        props.disabled && !isGreyed && styles.disabled,
        props.style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={text} />}
      {icon && !busy && <Icon name={icon} size={showsLabel ? 20 : 22} color={text} />}
      {showsLabel && (
        <Text variant="label" color={text} style={common.shrink}>
          {label}
        </Text>
      )}
      {iconAfter && <Icon name={iconAfter} color={text} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { minWidth: size.target, maxWidth: '100%', justifyContent: 'center', gap: space.sm },
  labelled: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  disabled: { opacity: 0.4 },
});

export default Button;
