import { textWidth, wrap } from '../metrics.js';
import { edgeKind, lineStyle } from './chart.js';
import { pathMark, textBlock, textMark } from './marks.js';
import { outlineDash, OUTLINES } from './outlines.js';

const TITLE = { size: 18, lineHeight: 23, bold: true };
const BODY = { size: 10.5, lineHeight: 16 };
const SMALL = { size: 8.5, lineHeight: 13 };
const SAMPLE = { width: 24, height: 12, cut: 4, gap: 6 };
const GAP = 8;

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
        pathMark(OUTLINES[type]({ ...SAMPLE, x, y }, SAMPLE.cut), {
          stroke: palette.ink,
          dash: outlineDash(type),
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

/** The `findings`, each `{text, bold?}`, and under a rule the legend and the `notes`. */
export const drawFooter = (paper, width) => {
  const { palette } = paper;
  const finding = ({ text, bold }) => paragraph(text, { ...BODY, fill: palette.ink, bold }, width);
  const note = (text) => paragraph(text, { ...SMALL, fill: palette.muted }, width);

  const findings = textBlock(paper.findings.map(finding), 0, 0);
  const divider = rule(findings.bottom + GAP, width, palette.rule);
  const legend = drawLegend(paper, width, findings.bottom + 2 * GAP);
  const notes = textBlock(paper.notes.map(note), 0, legend.bottom + GAP / 2);
  return {
    marks: [...findings.marks, divider, ...legend.marks, ...notes.marks],
    height: notes.bottom,
  };
};
