import { memo } from 'react';
import { Path, Text } from 'react-native-svg';
import { attributesOf } from '../../../domain/diagram/drawing/marks.js';

const ELEMENTS = { path: Path, text: Text };

/** A drawing's marks, inside an Svg. */
const Marks = ({ marks }) =>
  marks.map((mark, index) => {
    const Element = ELEMENTS[mark.kind];
    return (
      <Element key={index} {...attributesOf(mark)}>
        {mark.text}
      </Element>
    );
  });

export default memo(Marks);
