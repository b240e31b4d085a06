import { Refusal } from '../../refusal.js';
import { FONTS } from '../metrics.js';
import { drawChart } from './chart.js';
import { drawFooter, drawHeader } from './frame.js';

// A paper is what goes to the client: {diagram, title, subtitle, tables, notes, palette, say}.
// A sheet is one page or image of it: {width, height, background, layers}. Each layer's marks are
// scaled by `scale`, moved to `x` and `y`, and cut to the sheet's rectangle `clip` if there is one.

const MARGIN = 32;
const CHART_GAP = 20;
const FRAME_WIDTH = 1200;
const SMALLEST_TEXT = Math.min(...Object.values(FONTS).map(({ size }) => size));

/** The header and footer, which grow with a wide sheet, and the room that they leave. */
const frameFor = (paper, width) => {
  const scale = Math.max(1, Math.sqrt(width / FRAME_WIDTH));
  const margin = MARGIN * scale;
  const header = drawHeader(paper, width / scale - 2 * MARGIN);
  const footer = drawFooter(paper, width / scale - 2 * MARGIN);
  const top = margin + (header.height + CHART_GAP) * scale;
  const taken = top + (CHART_GAP + footer.height) * scale + margin;
  return {
    taken,
    room: (height) => ({ x: margin, y: top, width: width - 2 * margin, height: height - taken }),
    around: (chart, height) => ({
      width,
      height,
      background: paper.palette.paper,
      layers: [
        { marks: header.marks, x: margin, y: margin, scale },
        chart,
        { marks: footer.marks, x: margin, y: height - margin - footer.height * scale, scale },
      ],
    }),
  };
};

const centredChart = ({ diagram, palette }, room, scale) => ({
  marks: drawChart(diagram, palette),
  x: room.x + (room.width - diagram.width * scale) / 2,
  y: room.y + (room.height - diagram.height * scale) / 2,
  scale,
});

const scaleToFit = (diagram, room) =>
  Math.min(1, room.width / diagram.width, room.height / diagram.height);

// The most that a tablet's bitmap or Safari's canvas is sure to hold.
const IMAGE = { minWidth: 720, maxSide: 8192, maxPixels: 16_000_000 };
const DENSITY = { best: 2.5, leastLegible: 0.8 };

/** The whole diagram on one `sheet`, and the `pixels` to draw it in. */
export const imageOf = (paper) => {
  const width = Math.max(IMAGE.minWidth, Math.ceil(paper.diagram.width * 1.03) + 2 * MARGIN);
  const frame = frameFor(paper, width);
  const height = Math.ceil(paper.diagram.height + frame.taken);
  const density = Math.min(
    DENSITY.best,
    IMAGE.maxSide / Math.max(width, height),
    Math.sqrt(IMAGE.maxPixels / (width * height)),
  );
  if (density < DENSITY.leastLegible) {
    throw new Refusal(
      'too_large',
      'This diagram is too large to read as a PNG. Export it as a PDF, or choose a smaller depth.',
    );
  }
  return {
    sheet: frame.around(centredChart(paper, frame.room(height), 1), height),
    pixels: { width: Math.floor(width * density), height: Math.floor(height * density) },
  };
};

// A4 to 2A0 in points, each on its side and then upright.
const PAGE_SIZES = [
  [842, 595],
  [1191, 842],
  [1684, 1191],
  [2384, 1684],
  [3370, 2384],
  [4768, 3370],
].flatMap(([long, short]) => [
  { width: long, height: short },
  { width: short, height: long },
]);

// Text is never under 7 pt, with a little in hand for a printer that shrinks the page to fit.
const LEAST_SCALE = 7.1 / SMALLEST_TEXT;

// Wider than a box, so that a box cut by one page's edge is whole on the next.
const OVERLAP = 200;
const STROKE_ROOM = 2;

const pageOffsets = (length, room) =>
  Array.from(
    { length: Math.max(1, Math.ceil((length + 2 * STROKE_ROOM - OVERLAP) / (room - OVERLAP))) },
    (_, index) => index * (room - OVERLAP) - STROKE_ROOM,
  );

const continuedPages = (paper) => {
  const { diagram, palette, notes, say } = paper;
  const { width, height } = PAGE_SIZES.at(diagram.width > diagram.height ? -2 : -1);
  const frameAt = (place) =>
    frameFor({ ...paper, notes: [...notes, say('paper.part', place)] }, width);
  const room = frameAt({}).room(height);
  const lefts = pageOffsets(diagram.width * LEAST_SCALE, room.width);
  const tops = pageOffsets(diagram.height * LEAST_SCALE, room.height);
  const chart = { marks: drawChart(diagram, palette), scale: LEAST_SCALE, clip: room };

  return tops.flatMap((top, row) =>
    lefts.map((left, column) => {
      const place = { row: row + 1, rows: tops.length, column: column + 1, columns: lefts.length };
      return frameAt(place).around({ ...chart, x: room.x - left, y: room.y - top }, height);
    }),
  );
};

/** The smallest page that keeps the text legible or, past the largest, as many pages as it takes. */
export const pagesOf = (paper) => {
  for (const { width, height } of PAGE_SIZES) {
    const frame = frameFor(paper, width);
    const room = frame.room(height);
    const scale = scaleToFit(paper.diagram, room);
    if (scale >= LEAST_SCALE) return [frame.around(centredChart(paper, room, scale), height)];
  }
  return continuedPages(paper);
};
