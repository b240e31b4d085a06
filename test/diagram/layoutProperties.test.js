import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { countCrossings } from '../../dev/bench/diagram/quality.js';
import { generateGroup, SHAPES } from '../../dev/groups.js';
import { layoutDiagram } from '../../domain/diagram/layout.js';
import { layoutFaults } from './layoutFaults.js';

const SEED = 20_270_107;

const check = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: SEED, numRuns });

const assertSound = (group) => assert.deepEqual(layoutFaults(group, layoutDiagram(group)), []);

const details = fc.record(
  {
    legalName: fc.oneof(
      fc.constantFrom(
        'Holdco Ltd.',
        '<Marr & Sons> LLC',
        '上海浦东国际航运控股有限公司',
        'W'.repeat(120),
      ),
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' }),
      fc.lorem({ maxCount: 16 }),
    ),
    jurisdiction: fc.constantFrom('US-DE', 'KR-11', 'CD'),
    note: fc.constant('+12 more holdings'),
  },
  { requiredKeys: ['legalName'] },
);

const stake = fc.record({
  percent: fc.constantFrom(0, 0.01, 12.5, 50, 60, 100),
  label: fc.constantFrom(undefined, undefined, '100% non-voting', 'non-voting '.repeat(6)),
});

const listOf = (item, minLength, maxLength) =>
  fc.array(item, { minLength, maxLength, size: 'max' });

const upsideDown = (group) => ({
  ...group,
  direction: 'owners',
  holdings: group.holdings.map((holding) => ({
    ...holding,
    holderId: holding.entityId,
    entityId: holding.holderId,
  })),
});

const eitherWayUp = (groups) => fc.oneof(groups, groups.map(upsideDown));

/** A forest with further holdings between any entities at all: loops, cycles and repeated pairs. */
const tangles = (maxEntities, maxFurther) =>
  fc
    .tuple(
      listOf(fc.tuple(details, fc.option(fc.nat()), stake), 1, maxEntities),
      listOf(fc.tuple(fc.nat(), fc.nat(), stake), 0, maxFurther),
    )
    .map(([members, further]) => {
      const idOf = (number) => `e${number % members.length}`;
      const forest = members.flatMap(([, parent, held], index) =>
        index > 0 && parent !== null ? [[parent % index, index, held]] : [],
      );
      return {
        rootId: idOf(0),
        entities: members.map(([entity], index) => ({ ...entity, id: idOf(index) })),
        holdings: [...forest, ...further].map(([holder, entity, held]) => ({
          ...held,
          holderId: idOf(holder),
          entityId: idOf(entity),
        })),
      };
    });

const generated = (shapes) =>
  fc
    .record({
      shape: fc.constantFrom(...shapes),
      size: fc.integer({ min: 1, max: 200 }),
      seed: fc.nat(),
    })
    .map(generateGroup);

test('corporate groups of every shape and size are drawn soundly', () => {
  check(60, eitherWayUp(generated(SHAPES)), assertSound);
});

test('small groups with any holdings and any names are drawn soundly', () => {
  check(600, eitherWayUp(tangles(7, 10)), assertSound);
});

test('large groups with a few odd holdings are drawn soundly', () => {
  check(80, eitherWayUp(tangles(70, 8)), assertSound);
});

test('dense groups are drawn soundly', () => {
  check(60, eitherWayUp(tangles(16, 100)), assertSound);
});

test('no lines cross in a tree', () => {
  check(40, eitherWayUp(generated(['tree', 'flat'])), (group) => {
    assert.equal(countCrossings(layoutDiagram(group)), 0);
  });
});

test('the same data gives the same picture in whatever order it is listed', () => {
  const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
  const relisted = eitherWayUp(tangles(40, 12)).chain((group) =>
    fc.tuple(fc.constant(group), shuffled(group.entities), shuffled(group.holdings)),
  );
  const pictureOf = (group) => {
    const { nodes, edges } = layoutDiagram(group);
    return [...nodes, ...edges].map((part) => JSON.stringify(part)).sort();
  };
  check(100, relisted, ([group, entities, holdings]) => {
    const before = JSON.stringify(group);
    assert.deepEqual(pictureOf({ ...group, entities, holdings }), pictureOf(group));
    assert.equal(JSON.stringify(group), before);
  });
});
