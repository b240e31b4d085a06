import { CORNER, LABEL_HEIGHT } from '../metrics.js';

/** The least distance between two parallel lines. */
export const LINE_GAP = 10;
export const LANE_GAP = 14;
export const BOX_GAP = 24;
export const STACK_GAP = 14;
export const LABEL_GAP = 8;

/** The bare line between a label and its box, where the arrowhead goes. */
export const ARROW_ROOM = 13;
export const PORT_INSET = CORNER + 4;

/** From a box down to the first turn, and from the last turn down through the label to a box. */
export const EXIT = 20;
export const ENTRY = LINE_GAP + LABEL_HEIGHT + ARROW_ROOM;

/** A landscape sheet. A diagram that fits it is left unfolded, and a larger one takes its shape. */
export const PAGE = { width: 900, height: 636 };
