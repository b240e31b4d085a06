import { polygon, roundedRectangle } from './marks.js';

/** A symmetric outline, from the `[inset, y]` of each corner down its side. */
const mirrored = ({ x, y, width }, side) =>
  polygon([
    ...side.map(([inset, down]) => [x + width - inset, y + down]),
    ...side.map(([inset, down]) => [x + inset, y + down]).reverse(),
  ]);

const rectangle = (box, cut) => roundedRectangle(box, cut / 7);

/** Each type's path within its box, cutting in from the sides by at most `cut`. */
export const OUTLINES = {
  corporation: rectangle,
  LLC: (box, cut) => roundedRectangle(box, cut * 1.5),
  partnership: (box, cut) =>
    mirrored(box, [
      [cut, 0],
      [0, box.height],
    ]),
  trust: (box, cut) =>
    mirrored(box, [
      [cut, 0],
      [0, box.height / 2],
      [cut, box.height],
    ]),
  other: (box, cut) =>
    mirrored(box, [
      [cut * 0.75, 0],
      [0, cut * 0.75],
      [0, box.height - cut * 0.75],
      [cut * 0.75, box.height],
    ]),
  elsewhere: rectangle,
};

export const outlineDash = (type) => (type === 'elsewhere' ? [3, 2] : undefined);

/** How far inside its box an outline is, half-way down the side. */
export const insetAtMiddle = (type, cut) => (type === 'partnership' ? cut / 2 : 0);
