import { StyleSheet, View } from 'react-native';
import { ruleText } from '../../locales/errorText.js';
import { colors, space } from '../../styles/theme.js';
import Text from '../basics/Text.js';

/** A control under its label, with its problem or hint beneath. */
const Field = ({ label, hint, problem, children }) => (
  <View style={styles.field}>
    <Text variant="label">{label}</Text>
    {children}
    {Boolean(problem) && (
      <Text role="alert" color={colors.danger}>
        {ruleText(problem)}
      </Text>
    )}
    {Boolean(hint) && (
      <Text variant="caption" secondary>
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: space.xs },
});

export default Field;
