import { groupBy, indexById } from '../../lists.js';
import { hasVotes } from '../../ownership/stakes.js';
import { boxFor, CORNER, FONTS } from '../metrics.js';
import { pathMark, polygon, polyline, roundedRectangle, textBlock, textMark } from './marks.js';
import { OUTLINES } from './outlines.js';

const ARROW = { length: 7, halfWidth: 3.5 };
const STROKES = { line: 1.2, lit: 2.2, casing: 5, selected: 3 };

export const edgeKind = ({ circular, stake }) => {
  if (circular) return 'circular';
  return hasVotes(stake) ? 'voting' : 'nonVoting';
};

export const lineStyle = (kind, palette) => ({
  stroke: kind === 'circular' ? palette.caution : palette.line,
  strokeWidth: STROKES.line,
  dash: { circular: [5, 3], nonVoting: [1.5, 2.5] }[kind],
});

const heading = (from, to) => [Math.sign(to.x - from.x), Math.sign(to.y - from.y)];

// The layout ends a line on a box's bounding rectangle, which a slanted side lies inside.
const onOutline = (end, neighbour, box) => {
  const [inward] = heading(neighbour, end);
  const inset = inward && OUTLINES[box.type].insetAt(box, CORNER, end.y - box.y);
  return [end.x + inward * inset, end.y];
};

const connectorFor = ({ holderId, entityId, points }, boxes) => {
  const [dx, dy] = heading(points.at(-2), points.at(-1));
  const tip = onOutline(points.at(-1), points.at(-2), boxes.get(entityId));
  const [x, y] = [tip[0] - dx * ARROW.length, tip[1] - dy * ARROW.length];
  const barb = (side) => [x + side * dy * ARROW.halfWidth, y + side * dx * ARROW.halfWidth];
  const bends = points.slice(1, -1).map((bend) => [bend.x, bend.y]);
  return {
    line: polyline([onOutline(points[0], points[1], boxes.get(holderId)), ...bends, [x, y]]),
    arrow: polygon([tip, barb(1), barb(-1)]),
  };
};

const together = (edges, part) => edges.map((edge) => edge[part]).join('');

// Lines that look alike are one path, so that a shared trunk is painted once and no darker.
const drawLines = (edges, palette, emphasis) =>
  [...groupBy(edges, edgeKind)].flatMap(([kind, alike]) => {
    const style = { ...lineStyle(kind, palette), ...emphasis };
    return [
      pathMark(together(alike, 'line'), style),
      pathMark(together(alike, 'arrow'), { fill: style.stroke }),
    ];
  });

// A casing in the paper's colour breaks other holders' lines, so a crossing never reads as a join.
const drawHoldersLines = (edges, palette) => {
  const lit = edges.filter((edge) => edge.isLit);
  const unlit = edges.filter((edge) => !edge.isLit);
  return [
    pathMark(together(edges, 'line'), { stroke: palette.paper, strokeWidth: STROKES.casing }),
    ...drawLines(unlit, palette),
    ...drawLines(lit, palette, { stroke: palette.highlight, strokeWidth: STROKES.lit }),
  ];
};

const drawLabel = ({ label, circular, isLit }, palette) => [
  pathMark(roundedRectangle(label, label.height / 2), {
    fill: palette.paper,
    stroke: isLit ? palette.highlight : palette.rule,
    strokeWidth: 0.75,
  }),
  textMark(label.text, label.x + label.width / 2, label.y, {
    size: FONTS.label.size,
    lineHeight: label.height,
    fill: circular ? palette.caution : palette.ink,
    bold: true,
    anchor: 'middle',
  }),
];

const drawBox = (box, { isRoot, isSelected }, palette) => {
  const { textHeight, nameLines, jurisdictionLines, noteLines } = boxFor(box);
  const style = (font, fill, bold) => ({
    ...font,
    fill: isRoot ? palette.paper : fill,
    bold,
    anchor: 'middle',
  });
  const paragraphs = [
    [nameLines, style(FONTS.name, palette.ink, true)],
    [jurisdictionLines, style(FONTS.detail, palette.muted)],
    [noteLines, style(FONTS.detail, palette.caution, true)],
  ];
  return [
    pathMark(OUTLINES[box.type].path(box, CORNER), {
      fill: isRoot ? palette.ink : palette.paper,
      stroke: isSelected ? palette.highlight : palette.ink,
      strokeWidth: isSelected ? STROKES.selected : STROKES.line,
      dash: OUTLINES[box.type].dash,
    }),
    ...textBlock(paragraphs, box.x + box.width / 2, box.y + (box.height - textHeight) / 2).marks,
  ];
};

/** The marks of a diagram from `buildDiagram`, with a selected box and its lit stakes if any. */
export const drawChart = (diagram, palette, { selectedId, litStakes } = {}) => {
  const boxes = indexById(diagram.boxes);
  const lit = new Set(litStakes);
  const edges = diagram.edges.map((edge) => ({
    ...edge,
    ...connectorFor(edge, boxes),
    isLit: lit.has(edge.stake),
  }));
  const byHolder = [...groupBy(edges, (edge) => edge.holderId).values()];
  const roleOf = ({ id }) => ({ isRoot: id === diagram.rootId, isSelected: id === selectedId });

  return [
    ...byHolder.flatMap((holdersEdges) => drawHoldersLines(holdersEdges, palette)),
    ...diagram.boxes.flatMap((box) => drawBox(box, roleOf(box), palette)),
    ...edges.flatMap((edge) => drawLabel(edge, palette)),
  ];
};
