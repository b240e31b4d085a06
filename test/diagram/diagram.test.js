import assert from 'node:assert/strict';
import { test } from 'node:test';
import { structureOf } from '../../dev/structures.js';
import { diagramOf } from './diagrams.js';

const drawn = (issues, rootId, options) => diagramOf(structureOf(issues), rootId, options);

const labelsOf = ({ edges }) => edges.map(({ label }) => label.text);

const notesOf = ({ boxes }) => boxes.filter((box) => box.note).map((box) => [box.id, box.note]);

const chain = (length) => Array.from({ length }, (_, index) => [`E${index}`, `E${index + 1}`, 1]);

const fan = (length) => Array.from({ length }, (_, index) => ['P', `S${index}`, 1]);

const PREFERRED = { name: 'Preferred', votes: 0 };
const TRACKING = { name: 'Tracking', votes: 0 };

const mine = (shares, shareClass) => ['P', 'S', shares, shareClass];
const theirs = (shares, shareClass) => ['Ms Other', 'S', shares, shareClass];

for (const [label, ...issues] of [
  ['100%', mine(5), mine(9, PREFERRED)],
  ['100.00%', mine(999_999), theirs(1)],
  ['100% of votes', mine(1), theirs(99, PREFERRED)],
  ['12.5%', mine(1), theirs(7)],
  ['1.01%', mine(201), theirs(19_799)],
  ['55%', mine(1, { name: 'Founder', votes: 10 }), mine(1), theirs(9)],
  ['99% non-voting', theirs(1), theirs(1, PREFERRED), mine(99, PREFERRED)],
  ['100% of Preferred non-voting', mine(1, PREFERRED), theirs(1, TRACKING)],
]) {
  test(`one edge covers every class, and says “${label}”`, () => {
    assert.deepEqual(labelsOf(drawn(issues, 'P')), [label]);
  });
}

test('a cycle is drawn once, with one edge marked circular', () => {
  const diagram = drawn([...chain(2), ['E2', 'E0', 1], ['Ms Other', 'E0', 3]], 'E0');
  assert.equal(diagram.boxes.length, 3);
  assert.deepEqual(labelsOf(diagram).sort(), ['100%', '100%', '25% circular']);
  assert.equal(diagram.notice, null);
});

test('a seventh level is a truncation, and a smaller depth that was asked for is not', () => {
  assert.equal(drawn(chain(6), 'E0').notice, null);

  const deep = drawn(chain(7), 'E0');
  assert.match(deep.notice.text, /^Diagram truncated at depth 6/);
  assert.deepEqual(notesOf(deep), [['E6', '1 holding not drawn']]);

  const shallow = drawn(chain(7), 'E0', { depth: 2 });
  assert.equal(shallow.notice.isTruncation, false);
  assert.deepEqual(notesOf(shallow), [['E2', '1 holding not drawn']]);
});

test('200 boxes are drawn, the nearest first, and the rest are counted', () => {
  assert.equal(drawn(fan(199), 'P').notice, null);

  const diagram = drawn([['S0', 'Far', 1], ...fan(250)], 'P');
  assert.equal(diagram.boxes.length, 200);
  assert.match(diagram.notice.text, /^Diagram truncated at 200 entities/);
  assert.deepEqual(notesOf(diagram), [
    ['P', '51 holdings not drawn'],
    ['S0', '1 holding not drawn'],
  ]);
});

test('owners are drawn above the entity, without people or what else the owners hold', () => {
  const issues = [...chain(3), ['Ms Other', 'E3', 1], ['E2', 'Sister', 1]];
  const diagram = drawn(issues, 'E3', { direction: 'owners', depth: 2 });
  const topDown = [...diagram.boxes].sort((a, b) => a.y - b.y).map(({ id }) => id);
  assert.deepEqual(topDown, ['E1', 'E2', 'E3']);
  assert.deepEqual(notesOf(diagram), [['E1', '1 entity holder not drawn']]);
});

test('another client’s entity has a box with its name alone, and a dissolved one says so', () => {
  const structure = structureOf([mine(1)], [{ id: 'S', status: 'dissolved' }]);
  structure.entities = structure.entities.filter(({ id }) => id !== 'P');
  const [held, holder] = diagramOf(structure, 'S', { direction: 'owners' }).boxes;
  assert.equal(held.note, 'Now dissolved');
  assert.deepEqual(
    [holder.legalName, holder.type, holder.jurisdiction],
    ['P', 'elsewhere', undefined],
  );
});
