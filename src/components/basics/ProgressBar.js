import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../styles/theme.js';

const ProgressBar = ({ fraction, label }) => (
  <View
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(fraction * 100)}
    style={styles.track}
  >
    <View style={[styles.done, { width: `${fraction * 100}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
    overflow: 'hidden',
  },
  done: { flex: 1, backgroundColor: colors.navy },
});

export default ProgressBar;
