import { textWidth, wrap } from '../metrics.js';
import { edgeKind, lineStyle } from './chart.js';
import { pathMark, textBlock, textMark } from './marks.js';
import { OUTLINES } from './outlines.js';

const TITLE = { size: 18, lineHeight: 23, bold: true };
const BODY = { size: 10.5, lineHeight: 16 };
const FIGURE = { ...BODY, bold: true, anchor: 'end' };
const SMALL = { size: 8.5, lineHeight: 13 };
const SAMPLE = { width: 24, height: 12, cut: 4, gap: 6 };
const GAP = 8;
const FIGURE_WIDTH = 44;
const DETAIL_COLUMN = 300;

const paragraph = (text, style, width) => [wrap(text, style, width), style];

const rule = (y, width, stroke) => pathMark(`M0 ${y}H${width}`, { stroke, strokeWidth: 0.75 });

/** The title, the line that dates it, and any notice of what is not drawn. */
export const drawHeader = ({ diagram: { notice }, title, subtitle, palette }, width) => {
  const paragraphs = [
    paragraph(title, { ...TITLE, fill: palette.ink }, width),
    paragraph(subtitle, { ...BODY, fill: palette.muted }, width),
    paragraph(notice?.text ?? '', { ...BODY, fill: palette.caution, bold: true }, width),
  ];
  const { marks, bottom } = textBlock(paragraphs, 0, 0);
  return { marks: [...marks, rule(bottom + GAP, width, palette.ink)], height: bottom + GAP };
};

/** The shapes and special lines that this diagram uses, each with how to draw a sample of it. */
export const legendOf = ({ boxes, edges }, palette) => [
  ...Object.keys(OUTLINES)
    .filter((type) => boxes.some((box) => box.type === type))
    .map((type) => ({
      key: type,
      sampleAt: (x, y) =>
        pathMark(OUTLINES[type].path({ ...SAMPLE, x, y }, SAMPLE.cut), {
          stroke: palette.ink,
          dash: OUTLINES[type].dash,
        }),
    })),
  ...['nonVoting', 'circular']
    .filter((kind) => edges.some((edge) => edgeKind(edge) === kind))
    .map((kind) => ({
      key: kind,
      sampleAt: (x, y) =>
        pathMark(`M${x} ${y + SAMPLE.height / 2}H${x + SAMPLE.width}`, lineStyle(kind, palette)),
    })),
];

const drawLegend = ({ diagram, palette, say }, width, top) => {
  let [x, y] = [0, top];
  const marks = legendOf(diagram, palette).flatMap(({ key, sampleAt }) => {
    const words = say(`legend.${key}`);
    const indent = SAMPLE.width + SAMPLE.gap;
    const length = indent + textWidth(words, SMALL.size);
    if (x + length > width) [x, y] = [0, y + SMALL.lineHeight + GAP];
    const left = x;
    x += length + 2 * GAP;
    return [sampleAt(left, y), textMark(words, left + indent, y, { ...SMALL, fill: palette.ink })];
  });
  return { marks, bottom: y + SMALL.lineHeight };
};

const drawRow = ({ figure, title, detail }, palette, width, top) => {
  const titleAt = FIGURE_WIDTH + 2 * GAP;
  const detailAt = Math.min(width / 2, DETAIL_COLUMN);
  const cell = (text, fill, from, to) =>
    textBlock([paragraph(text, { ...BODY, fill }, to - from)], from, top);
  const cells = [
    textBlock([[[figure], { ...FIGURE, fill: palette.ink }]], FIGURE_WIDTH, top),
    cell(title, palette.ink, titleAt, detailAt - GAP),
    cell(detail, palette.muted, detailAt, width),
  ];
  return {
    marks: cells.flatMap(({ marks }) => marks),
    bottom: Math.max(...cells.map(({ bottom }) => bottom)),
  };
};

/** The `tables`, each `{heading, rows}`, and under a rule the legend and the `notes`. */
export const drawFooter = (paper, width) => {
  const { tables, notes, palette } = paper;
  const marks = [];
  let height = 0;
  const add = (part) => {
    marks.push(...part.marks);
    height = part.bottom;
  };

  for (const { heading, rows } of tables) {
    add(textBlock([[[heading], { ...BODY, fill: palette.ink, bold: true }]], 0, height + GAP));
    for (const row of rows) add(drawRow(row, palette, width, height));
  }
  marks.push(rule(height + GAP, width, palette.rule));
  add(drawLegend(paper, width, height + 2 * GAP));
  const smallPrint = notes.map((note) => paragraph(note, { ...SMALL, fill: palette.muted }, width));
  add(textBlock(smallPrint, 0, height + GAP / 2));
  return { marks, height };
};
