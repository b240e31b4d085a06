import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import common from '../../styles/common.js';
import { colors, space, type } from '../../styles/theme.js';

/** A text box, with room for something `before` and `after` the text. */
const Input = ({ label, invalid, before, after, onBlur, ...props }) => {
  const [isFocused, setFocused] = useState(false);
  const ringColor = invalid ? colors.danger : colors.accent;
  const ring = { borderColor: ringColor, boxShadow: `0 0 0 1px ${ringColor}` };
  return (
    <View style={[common.control, invalid && common.invalid, isFocused && ring]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.placeholder}
        blurOnSubmit={false}
        style={[styles.text, props.multiline && styles.multiline]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
      {after}
    </View>
  );
};

const styles = StyleSheet.create({
  text: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    fontSize: type.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});

export default Input;
