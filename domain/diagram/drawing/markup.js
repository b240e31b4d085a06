import { attributesOf } from './marks.js';

const escape = (value) => String(value).replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

const hyphenated = (name) =>
  name === 'viewBox' ? name : name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

const element = (tag, attributes, ...children) => {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${hyphenated(name)}="${escape(value)}"`);
  return `<${tag}${written.join('')}>${children.join('')}</${tag}>`;
};

const markSvg = (mark) => element(mark.kind, attributesOf(mark), escape(mark.text ?? ''));

const layerSvg = ({ marks, x, y, scale, clip }) => {
  const transform = `translate(${x} ${y}) scale(${scale})`;
  const layer = element('g', { transform }, marks.map(markSvg).join(''));
  if (!clip) return layer;
  const viewBox = [clip.x, clip.y, clip.width, clip.height].join(' ');
  return element('svg', { ...clip, viewBox }, layer);
};

/** A sheet as an SVG file. With no `size`, it fills the width that it is given. */
export const sheetSvg = ({ width, height, background, layers }, size) =>
  element(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}`, ...size },
    element('rect', { width, height, fill: background }),
    ...layers.map(layerSvg),
  );

// Sizes are relative, because iOS and Android print a CSS point at different sizes. A sheet stops
// just short of the page, where rounding would spill it onto a blank one.
const PRINT_STYLE = `@page { margin: 0 } body { margin: 0 }
  body > svg { display: block; width: 99.5%; margin: 0 auto; break-inside: avoid }`;

/** Sheets as a web page that prints one to a page. */
export const printableHtml = ({ title, sheets }) =>
  `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escape(title)}</title>
  <style>${PRINT_STYLE}</style></head>
  <body>${sheets.map((sheet) => sheetSvg(sheet)).join('')}</body></html>`;
