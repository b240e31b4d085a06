import { concatTransformationMatrix, popGraphicsState, pushGraphicsState } from '@cantoo/pdf-lib';

const edgesOf = ({ x, y, width, height }) => ({
  left: x,
  bottom: y,
  right: x + width,
  top: y + height,
});

/** Readers show what the crop box and the media box share, or else the whole media box. */
const visibleBox = (page) => {
  const media = edgesOf(page.getMediaBox());
  const crop = edgesOf(page.getCropBox());
  const shared = {
    left: Math.max(media.left, crop.left),
    bottom: Math.max(media.bottom, crop.bottom),
    right: Math.min(media.right, crop.right),
    top: Math.min(media.top, crop.top),
  };
  return shared.left < shared.right && shared.bottom < shared.top ? shared : media;
};

/**
 * A page as a reader shows it, once cropped and rotated. `matrix` maps points measured from that
 * view's bottom left corner to the page's own, in which `box` is the visible part.
 */
export const viewOf = (page) => {
  const box = visibleBox(page);
  const { left, bottom, right, top } = box;
  const quarterTurns = Math.round(page.getRotation().angle / 90) & 3;
  const sides = [right - left, top - bottom];
  const [width, height] = quarterTurns % 2 ? sides.reverse() : sides;
  const matrix = [
    [1, 0, 0, 1, left, bottom],
    [0, 1, -1, 0, right, bottom],
    [-1, 0, 0, -1, right, top],
    [0, -1, 1, 0, left, top],
  ][quarterTurns];
  return { width, height, matrix, box };
};

/** Runs `draw({width, height})`, whose drawing on the page is upright and within the view. */
export const drawUpright = (page, draw) => {
  const { width, height, matrix } = viewOf(page);
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  draw({ width, height });
  page.pushOperators(popGraphicsState());
};
