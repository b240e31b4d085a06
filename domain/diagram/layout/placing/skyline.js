import { LINE_GAP } from '../spacing.js';

const MARGIN = LINE_GAP / 2;

/**
 * The lowest edge of everything drawn so far. Boxes and horizontal lines are added from the top
 * down and each goes below the skyline, so none can land on another.
 */
export const createSkyline = () => {
  const steps = [{ x: -Infinity, y: 0 }];

  const lastStepBefore = (x) => {
    let low = 0;
    let high = steps.length - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if (steps[middle].x < x) low = middle;
      else high = middle - 1;
    }
    return low;
  };

  return {
    depth(left, right) {
      const last = lastStepBefore(right + MARGIN);
      let y = 0;
      for (let index = lastStepBefore(left - MARGIN + 1); index <= last; index += 1) {
        y = Math.max(y, steps[index].y);
      }
      return y;
    },

    /** `y` must be no higher than the stretch's depth. */
    lowerTo(left, right, y) {
      const first = lastStepBefore(left - MARGIN) + 1;
      const last = lastStepBefore(right + MARGIN + 1);
      const after = { x: right + MARGIN, y: steps[last].y };
      steps.splice(first, last - first + 1, { x: left - MARGIN, y }, after);
    },
  };
};
