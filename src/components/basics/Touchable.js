import { Pressable } from 'react-native';
import common from '../../styles/common.js';

/** Anything that can be tapped. It dims while pressed, and Space works it whatever its role. */
const Touchable = ({ role = 'button', style, onPress, ...props }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && common.pressed]}
    onPress={() => onPress()}
    onKeyDown={(event) => {
      if (event.key !== ' ' || role === 'button' || props.disabled) return;
      event.preventDefault();
      onPress();
    }}
    {...props}
  />
);

export default Touchable;
