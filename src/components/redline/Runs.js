import { StyleSheet, Text } from 'react-native';
import { colors, tones } from '../../styles/theme.js';

/** Pieces of text inside a paragraph. Deleted ones are struck out and inserted ones underlined. */
const Runs = ({ runs, currentChange }) =>
  runs.map(({ text, bold, kind, change }, index) => (
    <Text
      key={index}
      style={[
        bold && styles.bold,
        styles[kind],
        change >= 0 && change === currentChange && styles.current,
      ]}
    >
      {text}
    </Text>
  ));

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  deleted: { color: colors.danger, textDecorationLine: 'line-through' },
  inserted: {
    color: colors.accent,
    textDecorationLine: 'underline',
    textDecorationStyle: 'double',
  },
  current: { backgroundColor: tones.warning.background },
});

export default Runs;
