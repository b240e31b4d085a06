import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, size, space } from '../../styles/theme.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One choice among a few `options`, each `{value, label}`. */
const Segmented = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map((option) => {
      const isChosen = option.value === value;
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={isChosen}
          style={[styles.segment, isChosen && styles.chosen]}
          onPress={() => onChange(option.value)}
        >
          <Text variant={isChosen ? 'label' : 'body'} style={styles.label}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: radius.listCard,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 3,
    borderColor: colors.track,
    borderRadius: radius.listCard,
  },
  chosen: { ...shadow.card, backgroundColor: colors.card },
  label: { textAlign: 'center' },
});

export default Segmented;
