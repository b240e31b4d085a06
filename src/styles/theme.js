export const colors = {
  navy: '#1E3A5F',
  navyDark: '#152A45',
  navyLight: '#2E4A6F',
  navyLine: '#5B7190',
  silver: '#C0C0C0',
  silverLight: '#E5E7EB',

  page: '#F5F7FA',
  card: '#FFFFFF',
  inset: '#EDF1F7',
  desk: '#E2E6EC',
  track: '#D8DEE7',
  border: '#E2E8F0',
  controlBorder: '#C5CEDA',
  scrim: 'rgba(21, 42, 69, 0.55)',

  text: '#1E3A5F',
  textSecondary: '#475569',
  ink: '#1A1A1A',
  placeholder: '#64748B',
  onNavy: '#FFFFFF',
  onNavySecondary: '#CBD5E1',
  accent: '#1D4ED8',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  dangerWash: '#FEF2F2',
};

/** A tint and the text colour that is readable on it. */
export const tones = {
  neutral: { background: '#E8ECF2', text: colors.textSecondary },
  info: { background: '#DBEAFE', text: '#1E40AF' },
  success: { background: '#D1FAE5', text: colors.success },
  warning: { background: '#FEF3C7', text: '#92400E' },
  danger: { background: '#FEE2E2', text: colors.danger },
};

/** For parts of a whole, in order of size. */
export const series = [colors.navy, '#3B82F6', '#94A3B8', '#0F766E', '#B45309', '#CBD5E1'];

/** For a grid of counts, from none to the most. */
export const shades = [
  { background: colors.page, text: colors.textSecondary },
  { background: '#E4ECF8', text: colors.text },
  { background: '#C3D4EC', text: colors.text },
  { background: '#4A6C9B', text: colors.onNavy },
  { background: colors.navy, text: colors.onNavy },
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 8, listCard: 10, card: 12, modal: 16, pill: 999 };

export const type = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '600' },
  display: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16, lineHeight: 22 },
  // Android gives its own serif for this name, in lower case only.
  legal: { fontFamily: 'georgia', fontSize: 17, lineHeight: 27 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
  captionStrong: { fontSize: 12, lineHeight: 17, fontWeight: '600' },
};

export const size = {
  target: 44,
  modal: 500,
  listPane: 340,
  sidePanel: 340,
  readable: 920,
  phoneBelow: 600,
  shortBelow: 500,
  wideFrom: 1024,
};

export const shadow = {
  card: { boxShadow: '0 2px 8px rgba(30, 58, 95, 0.06)' },
  raised: { boxShadow: '0 12px 32px rgba(21, 42, 69, 0.28)' },
};
