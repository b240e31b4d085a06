import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, type } from '../../styles/theme.js';

/** `variant` names a size in the theme's `type`. `level` makes it a heading for screen readers. */
const Text = ({ variant = 'body', secondary, color, figures, level, style, ...props }) => (
  <NativeText
    role={level && 'heading'}
    aria-level={level}
    style={[
      styles.contained,
      styles[variant],
      { color: color ?? (secondary ? colors.textSecondary : colors.text) },
      figures && styles.figures,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  ...type,
  // Otherwise a browser lets one long word push out of its card.
  contained: { maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'], textAlign: 'right' },
});

export default Text;
