import { Platform } from 'react-native';
import { Text, TSpan } from 'react-native-svg';
import { leftOf } from '../../../domain/diagram/drawing/marks.js';

// From Hebrew and Arabic through the scripts of India to Myanmar, and Khmer.
const NEEDS_SHAPING = /[\u0590-\u109f\u1780-\u17ff]/;

const WIDER_THAN_ANY_LINE = 4000;
const LEFT_TO_RIGHT_MARK = '\u200e';

/**
 * On Android react-native-svg sets text a letter at a time, which leaves Arabic unjoined. Given an
 * `inlineSize` it uses the system's own layout, and aligns the text within that width.
 */
const SvgText = ({ children, ...props }) => {
  if (Platform.OS !== 'android' || !NEEDS_SHAPING.test(children)) {
    return <Text {...props}>{children}</Text>;
  }
  return (
    <Text {...props} x={leftOf({ x: props.x, anchor: props.textAnchor }, WIDER_THAN_ANY_LINE)}>
      <TSpan inlineSize={WIDER_THAN_ANY_LINE}>{LEFT_TO_RIGHT_MARK + children}</TSpan>
    </Text>
  );
};

export default SvgText;
