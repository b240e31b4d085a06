import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { boxFor, CORNER, FONTS, textWidth } from '../../domain/diagram/metrics.js';

const withoutSpaces = (text) => text.replace(/\s/g, '');

test('a box holds the whole of any name, clear of its outline', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
    fc.string({ maxLength: 120, size: 'max' }),
    fc.lorem({ maxCount: 20 }),
  );
  const holdsName = fc.property(names, (legalName) => {
    const { width, height, nameLines } = boxFor({ legalName });
    assert.equal(withoutSpaces(nameLines.join('')), withoutSpaces(legalName));
    assert.ok(nameLines.length * FONTS.name.lineHeight < height);
    for (const line of nameLines) assert.ok(textWidth(line, FONTS.name.size) < width - 2 * CORNER);
  });
  fc.assert(holdsName, { seed: 120, numRuns: 500 });
});

test('names break where a typist would break them', () => {
  const linesOf = (legalName) => boxFor({ legalName }).nameLines;
  assert.deepEqual(linesOf('Daesol International Co., Ltd.'), [
    'Daesol International',
    'Co., Ltd.',
  ]);
  assert.deepEqual(linesOf('Daesol Logistics No. 2 Limited'), [
    'Daesol Logistics',
    'No. 2 Limited',
  ]);
});

test('an ideograph takes a full em, and an accent no room of its own', () => {
  assert.ok(textWidth('有限公司', 12) >= 48);
  assert.equal(textWidth('Évrard', 12), textWidth('Evrard', 12));
  assert.equal(textWidth('Évrard'.normalize('NFD'), 12), textWidth('Evrard', 12));
});

test('a box names the jurisdiction and the note only where there is one', () => {
  const company = boxFor({
    legalName: 'Elm LLC',
    jurisdiction: 'US-DE',
    note: '+12 more holdings',
  });
  assert.deepEqual(
    [company.jurisdictionLines, company.noteLines],
    [['Delaware'], ['+12 more holdings']],
  );
  const person = boxFor({ legalName: 'Ada Marr' });
  assert.deepEqual([person.jurisdictionLines, person.noteLines], [[], []]);
});
