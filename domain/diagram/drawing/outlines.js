import { polygon, roundedRectangle } from './marks.js';

// An outline cuts in from its box's sides by at most `cut`. `path` draws it, and `insetAt` says how
// far inside the box it lies at a distance `down` from the top.

const rounded = (radiusInCuts, dash) => ({
  path: (box, cut) => roundedRectangle(box, cut * radiusInCuts),
  insetAt: () => 0,
  dash,
});

/** `side(height, cut)` gives the `[inset, down]` of each corner, which the other side mirrors. */
const angular = (side) => ({
  path: ({ x, y, width, height }, cut) => {
    const corners = side(height, cut);
    return polygon([
      ...corners.map(([inset, down]) => [x + width - inset, y + down]),
      ...corners.map(([inset, down]) => [x + inset, y + down]).reverse(),
    ]);
  },
  insetAt: ({ height }, cut, down) => {
    const corners = side(height, cut);
    const next = corners.findIndex((corner, index) => index > 0 && corner[1] >= down);
    const [[fromInset, from], [toInset, to]] = corners.slice(next - 1);
    return fromInset + ((toInset - fromInset) * (down - from)) / (to - from);
  },
});

export const OUTLINES = {
  corporation: rounded(0.125),
  LLC: rounded(1.25),
  partnership: angular((height, cut) => [
    [cut, 0],
    [0, height],
  ]),
  trust: angular((height, cut) => [
    [cut, 0],
    [0, height / 2],
    [cut, height],
  ]),
  other: angular((height, cut) => [
    [cut * 0.75, 0],
    [0, cut * 0.75],
    [0, height - cut * 0.75],
    [cut * 0.75, height],
  ]),
  elsewhere: rounded(0.125, [3, 2]),
};
