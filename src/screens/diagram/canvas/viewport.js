// A view shows the diagram's point p at `p * scale + {x, y}` in a frame of `{width, height}`.

const MARGIN = 20;
const LARGEST_FIT = 1.15;
const LARGEST_SCALE = 4;

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

export const fitted = (diagram, frame) => {
  const fit = (side) => Math.max(frame[side] - 2 * MARGIN, MARGIN) / diagram[side];
  const scale = Math.min(LARGEST_FIT, fit('width'), fit('height'));
  return {
    scale,
    x: (frame.width - diagram.width * scale) / 2,
    y: (frame.height - diagram.height * scale) / 2,
  };
};

/** Moves the view, but never so far that the diagram is lost from the frame. */
export const panned = (dx, dy) => (view, diagram, frame) => ({
  scale: view.scale,
  x: clamp(view.x + dx, MARGIN - diagram.width * view.scale, frame.width - MARGIN),
  y: clamp(view.y + dy, MARGIN - diagram.height * view.scale, frame.height - MARGIN),
});

/** Zooms so that what is under `focus`, or else in the middle, stays where it is. */
export const zoomed = (factor, focus) => (view, diagram, frame) => {
  const { x, y } = focus ?? { x: frame.width / 2, y: frame.height / 2 };
  const scale = clamp(view.scale * factor, fitted(diagram, frame).scale / 2, LARGEST_SCALE);
  const change = scale / view.scale;
  return { scale, x: x - (x - view.x) * change, y: y - (y - view.y) * change };
};

/** Centres a box, unless all of it already shows. */
export const revealing = (box) => (view, _diagram, frame) => {
  const { scale } = view;
  const shows = (axis, side) =>
    view[axis] + box[axis] * scale >= 0 &&
    view[axis] + (box[axis] + box[side]) * scale <= frame[side];
  if (shows('x', 'width') && shows('y', 'height')) return view;
  const centred = (axis, side) => frame[side] / 2 - (box[axis] + box[side] / 2) * scale;
  return { scale, x: centred('x', 'width'), y: centred('y', 'height') };
};
