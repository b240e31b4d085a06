import { colors } from './theme.js';

export const diagramPalette = {
  paper: colors.card,
  ink: colors.navy,
  muted: colors.textSecondary,
  line: colors.navyLine,
  rule: colors.controlBorder,
  highlight: colors.accent,
  caution: colors.warning,
};
