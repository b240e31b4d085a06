import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layoutWithDagre } from '../../dev/bench/diagram/plainDagre.js';
import { countCrossings, textSizeOnA3 } from '../../dev/bench/diagram/quality.js';
import { TARGETS } from '../../dev/bench/suites/diagram.js';
import { generateGroup, SHAPES } from '../../dev/groups.js';
import { layoutDiagram } from '../../domain/diagram/layout.js';
import { layoutFaults } from './layoutFaults.js';

/** "PS60 ST100": P, the root, holds 60% of S, which holds all of T. */
const groupOf = (stakes, options) => ({
  rootId: stakes[0],
  entities: [...new Set(stakes.match(/[A-Z]/g))].map((id) => ({ id, legalName: `${id} Ltd.` })),
  holdings: stakes.split(' ').map((stake) => ({
    holderId: stake[0],
    entityId: stake[1],
    percent: Number(stake.slice(2)),
  })),
  ...options,
});

const draw = (group) => {
  const diagram = layoutDiagram(group);
  assert.deepEqual(layoutFaults(group, diagram), []);
  return { ...diagram, ...Object.fromEntries(diagram.nodes.map((node) => [node.id, node])) };
};

const labelsOf = (group) => draw(group).edges.map(({ label }) => label.text);

const isStraight = ({ points }) => points.length === 2;

test('a chain drops straight, with a percentage on each edge', () => {
  const group = groupOf('PS60 ST100');
  const { P, S, T, edges } = draw(group);
  assert.deepEqual([P.x, S.x, T.x], [0, 0, 0]);
  assert.ok(edges.every(isStraight));
  assert.deepEqual(labelsOf(group), ['60%', '100%']);
});

test('a holder stands centred over a level, alphabetical row of its holdings', () => {
  const { P, A, B, C, D } = draw(groupOf('PD100 PB100 PA100 PC100'));
  assert.equal(P.x, (A.x + D.x) / 2);
  assert.deepEqual([B.y, C.y, D.y], [A.y, A.y, A.y]);
  assert.ok(A.x < B.x && B.x < C.x && C.x < D.x);
});

test('a small group with a joint venture and a cross-holding has no crossing or needless turn', () => {
  const diagram = draw(groupOf('HM60 HT99.9 HU100 MA100 MB100 MC100 MN50 TN50 UK95 KL100 LK5'));
  assert.equal(countCrossings(diagram), 0);
  assert.ok(diagram.edges.slice(-4).every(isStraight));
});

test('a holding in the root closes its cycle, even as a majority', () => {
  assert.deepEqual(labelsOf(groupOf('AB51 BC60 CA90')), ['51%', '60%', '90% circular']);
});

test('the smaller of two cross-holdings closes their cycle', () => {
  assert.deepEqual(labelsOf(groupOf('PA60 PB90 AB10 BA40')).slice(2), ['10% circular', '40%']);
});

test('a label and the word for a cycle are the caller’s to give', () => {
  const group = groupOf('PS0 SS5', { circularWord: 'circulaire' });
  group.holdings[0].label = '100% non-voting';
  assert.deepEqual(labelsOf(group), ['100% non-voting', '5% circulaire']);
});

test('each class between one pair keeps its own edge', () => {
  assert.deepEqual(labelsOf(groupOf('PS10 PS60 PS10')), ['10%', '60%', '10%']);
});

test('an outside holder stands in the row just over what it holds', () => {
  const { B, X } = draw(groupOf('PA100 AB100 BC50 XC50'));
  assert.equal(X.y, B.y);
});

test('many owners fold above the root as compactly as holdings do below it', () => {
  const others = [...'ABCDEFGHIJKLMNOPQRSTUVWX'];
  const stakes = (stakeOf) => others.map(stakeOf).join(' ');
  const up = draw(
    groupOf(
      stakes((id) => `${id}Z4`),
      { rootId: 'Z', direction: 'owners' },
    ),
  );
  const down = draw(groupOf(stakes((id) => `Z${id}4`)));
  assert.equal(up.Z.y + up.Z.height, up.height);
  assert.ok(textSizeOnA3(up) > 0.75 * textSizeOnA3(down));
});

test('a group in which everyone holds everyone is drawn soundly', () => {
  const ids = [...'ABCDEFGHI'];
  const stakes = ids.flatMap((holder) => ids.map((held) => `${holder}${held}10`));
  const { edges } = draw(groupOf(stakes.join(' ')));
  assert.equal(edges.filter((edge) => !edge.circular).length, 36);
});

test('a holding of an entity that is not listed is refused', () => {
  const group = groupOf('PS60');
  group.entities.pop();
  assert.throws(() => layoutDiagram(group), /no entity S/);
});

test('the checks notice two holders on one line, and count a trunk’s crossing once', () => {
  const group = groupOf('PA100 PB100 AV50 BV50');
  const diagram = layoutDiagram(group);
  diagram.edges[3].points = diagram.edges[2].points;
  assert.ok(layoutFaults(group, diagram).includes('B→V runs into A→V'));

  const line = (holderId, ...ends) => ({ holderId, points: ends.map(([x, y]) => ({ x, y })) });
  const edges = [line('A', [5, 0], [5, 9]), line('A', [5, 0], [5, 20]), line('B', [0, 5], [9, 5])];
  assert.equal(countCrossings({ edges }), 1);
});

for (const shape of SHAPES) {
  test(`200 entities have larger text and no more crossings than in dagre: ${shape}`, () => {
    const group = generateGroup({ shape, size: 200, seed: 500 });
    const [ours, dagre] = [layoutDiagram(group), layoutWithDagre(group)];
    assert.ok(textSizeOnA3(ours) >= TARGETS[shape].text * textSizeOnA3(dagre));
    assert.ok(countCrossings(ours) <= TARGETS[shape].crossings * countCrossings(dagre));
  });
}
