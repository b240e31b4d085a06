import { Gesture } from 'react-native-gesture-handler';
import { panned, revealing, zoomed } from './viewport.js';

const ARROW_STEP = 60;
const ARROWS = {
  ArrowLeft: panned(ARROW_STEP, 0),
  ArrowRight: panned(-ARROW_STEP, 0),
  ArrowUp: panned(0, ARROW_STEP),
  ArrowDown: panned(0, -ARROW_STEP),
};

// Pixels of scrolling that double the zoom. A trackpad's pinch arrives as the wheel with Ctrl.
const DOUBLING = { wheel: 400, pinch: 80 };

const middleOf = (touches) => {
  const mean = (axis) => touches.reduce((sum, touch) => sum + touch[axis], 0) / touches.length;
  return { x: mean('x'), y: mean('y') };
};

/** What fingers, the mouse and the keyboard do to the view and the selection. */
export const createControls = (move, onSelect) => {
  let isPointerDown = false;
  let isDragging = false;
  let focus;

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => (isPointerDown = true))
    .onStart(() => (isDragging = true))
    .onChange(({ changeX, changeY }) => move(panned(changeX, changeY)))
    .onFinalize(() => {
      isPointerDown = false;
      // A browser ends a drag with a click on the box that it began on.
      setTimeout(() => (isDragging = false));
    });

  // The gesture's own focal point is measured from the view on a tablet, but from the page in a browser.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => (focus = middleOf(allTouches)))
    .onChange(({ scaleChange }) => move(zoomed(scaleChange, focus)))
    .onFinalize(() => (focus = undefined));

  return {
    gesture: Gesture.Simultaneous(pan, pinch),

    onWheel: (event) => {
      event.preventDefault();
      const { left, top } = event.currentTarget.getBoundingClientRect();
      const factor = 2 ** (-event.deltaY / (event.ctrlKey ? DOUBLING.pinch : DOUBLING.wheel));
      move(zoomed(factor, { x: event.clientX - left, y: event.clientY - top }));
    },

    onKeyDown: ({ key }) => ARROWS[key] && move(ARROWS[key]),

    onFocusBox: (box) => !isPointerDown && move(revealing(box)),

    onPressBox: (box) => !isDragging && onSelect(box.id),
  };
};
