import { memo } from 'react';
import { Path } from 'react-native-svg';
import { attributesOf } from '../../../domain/diagram/drawing/marks.js';
import { useDevice } from '../../hooks/useDevice.js';

/** A drawing's marks, inside an Svg. */
const Marks = ({ marks }) => {
  const { SvgText } = useDevice().adapters;
  return marks.map((mark, index) => {
    const Element = mark.kind === 'text' ? SvgText : Path;
    return (
      <Element key={index} {...attributesOf(mark)}>
        {mark.text}
      </Element>
    );
  });
};

export default memo(Marks);
