import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { generateGroup, SHAPES } from '../../dev/groups.js';
import { structureOf, structureOfGroup } from '../../dev/structures.js';
import { drawChart } from '../../domain/diagram/drawing/chart.js';
import { printableHtml, sheetSvg } from '../../domain/diagram/drawing/markup.js';
import { imageOf, pagesOf } from '../../domain/diagram/drawing/sheets.js';
import { diagramPalette } from '../../src/styles/diagramPalette.js';
import { diagramOf, paperOf } from './diagrams.js';

const groupPaper = (shape, size) =>
  paperOf(diagramOf(structureOfGroup(generateGroup({ shape, size })), 'e0'));

const textsOf = ({ layers }) =>
  layers.flatMap(({ marks, scale }) =>
    marks.filter(({ text }) => text).map(({ text, size }) => ({ text, points: size * scale })),
  );

const wordsOf = (sheet) =>
  textsOf(sheet)
    .map(({ text }) => text)
    .join('\n');

const showsWhole = (sheet, box) => {
  const [header, { x, y, scale, clip }, footer] = sheet.layers;
  const room = clip ?? { x: 0, y: header.y, width: sheet.width, height: footer.y - header.y };
  return (
    x + box.x * scale >= room.x &&
    y + box.y * scale >= room.y &&
    x + (box.x + box.width) * scale <= room.x + room.width &&
    y + (box.y + box.height) * scale <= room.y + room.height
  );
};

const assertWholeAndLegible = (sheets, { boxes }) => {
  assert.ok(boxes.every((box) => sheets.some((sheet) => showsWhole(sheet, box))));
  assert.ok(sheets.flatMap(textsOf).every(({ points }) => points >= 7));
};

/** The same boxes, spread too far apart for any one sheet. */
const sprawling = (paper) => {
  const boxes = paper.diagram.boxes.map((box, index) => ({
    ...box,
    x: index * 250,
    y: index * 90,
  }));
  const { x, y, width, height } = boxes.at(-1);
  return { ...paper, diagram: { ...paper.diagram, boxes, width: x + width, height: y + height } };
};

for (const shape of SHAPES) {
  test(`a ${shape} group is whole on its image and its page, with no text under 7 pt`, () => {
    for (const size of [1, 3, 15, 60, 200]) {
      const paper = groupPaper(shape, size);
      const { sheet, pixels } = imageOf(paper);
      assertWholeAndLegible([sheet], paper.diagram);
      assert.ok(pixels.width * pixels.height <= 16_000_000);
      assertWholeAndLegible(pagesOf(paper), paper.diagram);
    }
  });
}

test('a small diagram takes one A4 page', () => {
  const sizes = pagesOf(groupPaper('tree', 3)).map(({ width, height }) => [width, height]);
  assert.deepEqual(sizes, [[842, 595]]);
});

test('past the largest sheet the diagram continues on further pages, and a PNG is refused', () => {
  const paper = sprawling(groupPaper('tree', 60));
  const pages = pagesOf(paper);
  assertWholeAndLegible(pages, paper.diagram);
  assert.match(wordsOf(pages.at(-1)), /row 2 of 2, column 3 of 3/);
  assert.throws(() => imageOf(paper), /Export it as a PDF/);
});

test('a sheet has its title, date, truncation notice, tables and a legend of what it uses', () => {
  const issues = Array.from({ length: 7 }, (_, index) => [`E${index}`, `E${index + 1}`, 9]);
  const structure = structureOf([...issues, ['E2', 'E1', 1]], [{ id: 'E3', type: 'trust' }]);
  const tables = [{ heading: 'Owners', rows: [{ figure: '5%', title: 'Ann', detail: 'Person' }] }];
  const words = wordsOf(imageOf(paperOf(diagramOf(structure, 'E0'), { tables })).sheet);
  assert.match(words, /^Alder Ltd.\nHolding diagram as of 1 January 2025\nDiagram truncated/);
  assert.match(words, /Owners\n5%\nAnn\nPerson\nCorporation\nTrust\nCircular holding\nA note$/);
});

test('a name stays text in the SVG and in the printed page', async () => {
  const name = '<b>&"\u0007\ud800';
  const paper = paperOf(diagramOf(structureOf([[name, '海港', 1]]), name), { title: name });
  const { sheet, pixels } = imageOf(paper);
  const parsed = await sharp(Buffer.from(sheetSvg(sheet, pixels))).metadata();
  assert.equal(parsed.width, pixels.width);

  const html = printableHtml({ title: name, sheets: pagesOf(paper) });
  assert.doesNotMatch(html, /<b>/);
  assert.match(html, />&#60;b&#62;&#38;&#34; *<\/text>.*>海港<\/text>/);
});

test('only the lines of lit stakes are highlighted', () => {
  const diagram = groupPaper('tree', 3).diagram;
  const arrowsLit = (litStakes) =>
    drawChart(diagram, diagramPalette, { litStakes }).filter(
      ({ fill }) => fill === diagramPalette.highlight,
    );
  const [{ stake, points }] = diagram.edges;
  assert.deepEqual(arrowsLit([]), []);
  assert.deepEqual(
    arrowsLit([stake]).map(({ d }) => Number(d.match(/ ([\d.]+)L/)[1])),
    [points.at(-1).y],
  );
});
