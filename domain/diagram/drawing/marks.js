// A drawing is a list of marks, painted in order. The screen, the PNG and the PDF each know how to
// paint these two kinds and nothing else, so they cannot disagree about what a diagram says.

const FONT_FAMILY = 'Helvetica, Arial, sans-serif';

/** `d` is SVG path data, and `dash` the lengths of a dash and of the gap after it. */
export const pathMark = (d, { fill, stroke, strokeWidth = 1, dash }) => ({
  kind: 'path',
  d,
  fill,
  stroke,
  strokeWidth,
  dash,
});

const STARTS_RIGHT_TO_LEFT = /^\P{L}*[\u0590-\u08ff]/u;

// Without an embedding, the full stop that ends an Arabic name would stand at its beginning.
const printable = (text) => {
  const plain = text.replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' ');
  return STARTS_RIGHT_TO_LEFT.test(plain) ? `\u202b${plain}\u202c` : plain;
};

/** One line of text whose top is at `y`. The mark's own `y` is its baseline. */
export const textMark = (text, x, y, { size, lineHeight, fill, bold, anchor = 'start' }) => ({
  kind: 'text',
  text: printable(text),
  x,
  y: y + lineHeight / 2 + size * 0.35,
  size,
  fill,
  bold,
  anchor,
});

export const leftOf = ({ x, anchor }, width) =>
  x - width * { start: 0, middle: 0.5, end: 1 }[anchor];

/** Paragraphs of `[lines, style]`, one under another from `top`. */
export const textBlock = (paragraphs, x, top) => {
  let bottom = top;
  const marks = paragraphs.flatMap(([lines, style]) =>
    lines.map((line) => {
      bottom += style.lineHeight;
      return textMark(line, x, bottom - style.lineHeight, style);
    }),
  );
  return { marks, bottom };
};

export const polyline = (points) => `M${points.map(([x, y]) => `${x} ${y}`).join('L')}`;

export const polygon = (points) => `${polyline(points)}Z`;

export const roundedRectangle = ({ x, y, width, height }, radius) => {
  const corner = (toX, toY) => `A${radius} ${radius} 0 0 1 ${toX} ${toY}`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + radius} ${y}H${right - radius}${corner(right, y + radius)}`,
    `V${bottom - radius}${corner(right - radius, bottom)}`,
    `H${x + radius}${corner(x, bottom - radius)}`,
    `V${y + radius}${corner(x + radius, y)}Z`,
  ].join('');
};

/** A mark's SVG attributes, under the names that React uses. */
export const attributesOf = (mark) =>
  mark.kind === 'text'
    ? {
        x: mark.x,
        y: mark.y,
        fill: mark.fill,
        fontFamily: FONT_FAMILY,
        fontSize: mark.size,
        fontWeight: mark.bold ? 'bold' : 'normal',
        textAnchor: mark.anchor,
      }
    : {
        d: mark.d,
        fill: mark.fill ?? 'none',
        stroke: mark.stroke,
        strokeWidth: mark.strokeWidth,
        strokeDasharray: mark.dash?.join(' '),
      };
