import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from './theme.js';

const common = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  pressed: { opacity: 0.65 },
  control: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});

export default common;
