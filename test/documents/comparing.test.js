import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { compareLayouts } from '../../backend/services/documents/comparing/comparisonWorker.js';
import { clauses, layoutOf, lineAt } from '../../dev/bench/compare/layouts.js';
import { changesIn, marked } from '../support/redline.js';

const compare = (...layouts) => compareLayouts(layouts.map((layout) => JSON.stringify(layout)));

const redline = (before, after) => marked(compare(layoutOf(before), layoutOf(after)));

const pagesOf = (...pages) => ({
  pages: pages.map((lines) => ({ width: 612, height: 792, lines })),
});

test('amounts, numbers in brackets and rewritten phrases each change as a whole', () => {
  assert.deepEqual(
    redline(
      ['They last twelve (12) months.', 'Losses exceed $250,000, and it gets only the excess.'],
      ['They last twenty-four (24) months.', 'Losses exceed $250,001, and it gets all of them.'],
    ),
    [
      'They last [-twelve (12)-] {+twenty-four (24)+} months.',
      'Losses exceed [-$250,000-] {+$250,001+}, and it gets [-only the excess-] {+all of them+}.',
    ],
  );
});

for (const [before, after] of [
  ['1.5%', '15%'],
  ['1,000', '1.000'],
  ['12 3', '1 23'],
  ['10\n00', '1000'],
  ['-5', '5'],
  ['m²', 'm2'],
  ['the Shares', 'the shares'],
  ['re-sign', 'resign'],
  ['A, B, and C', 'A, B and C'],
]) {
  test(`${JSON.stringify(before)} differs from "${after}"`, () => {
    assert.equal(
      compare(layoutOf([`See ${before} here`]), layoutOf([`See ${after} here`])).changeCount,
      1,
    );
  });
}

for (const [before, after] of [
  ['an indem-\nnity', 'an indemnity'],
  ['an indem-\nnity', 'an in-\ndemnity'],
  ['Post-\nMoney', 'Post-Money'],
  ['2024-\n25', '2024-25'],
  ['the “Seller’s” part', 'the "Seller\'s" part'],
  ['Name ______', 'Name __________'],
  ['example.com/agree\nment', 'example.com/agreement'],
  ['株式\n会社', '株式会社'],
]) {
  test(`${JSON.stringify(before)} reads the same as ${JSON.stringify(after)}`, () => {
    assert.deepEqual(redline([before], [after]), []);
  });
}

test('a new or deleted definition is marked from its own quotation mark to its own full stop', () => {
  const [cap, options, price] = ['“Cap” means ten.', '“Options” means any.', '“Price” means par.'];
  assert.deepEqual(redline([cap, price], [cap, options, price]), [cap, `{+${options}+}`, price]);
  assert.deepEqual(redline([cap, options, price], ['“Cap” means two.', price]), [
    '“Cap” means [-ten-] {+two+}.',
    `[-${options}-]`,
    price,
  ]);
});

test('new wording stays in its own clause when the next clause is deleted', () => {
  const before = ['Price means cap over all stock.', 'Options are rights, vested or not.'];
  assert.deepEqual(redline(before, ['Price means fair value, less the discount.']), [
    'Price means [-cap over all stock-] {+fair value, less the discount+}.',
    '[-Options are rights, vested or not.-]',
  ]);
});

for (const footer of [
  (n) => `${n}`,
  (n) => `- ${n} -`,
  (n, all) => `Confidential Page ${n} of ${all}`,
]) {
  test(`reflowed lines, a running header and "${footer(2, 9)}" are not changes`, () => {
    const set = (columns, header) =>
      layoutOf(clauses(40), {
        columns,
        margins: (n) => [lineAt(40, header), lineAt(760, footer(n, columns))],
      });
    const comparison = compare(set(90, 'Draft 3'), set(55, 'Draft 4'));
    assert.equal(comparison.changeCount, 0);
    assert.deepEqual(comparison.margins, { before: ['Draft 3'], after: ['Draft 4'] });
  });
}

test('the header of a single page is known from the longer version', () => {
  const margins = (n) => [lineAt(40, 'Lease'), lineAt(760, `Page ${n}`)];
  const changes = changesIn(
    compare(layoutOf(clauses(2), { margins }), layoutOf(clauses(30), { margins })),
  );
  assert.deepEqual(
    changes.map(({ deleted }) => deleted),
    [''],
  );
});

test('a changed figure counts even in a line that opens or closes every page', () => {
  const form = (shares, total) => [
    lineAt(84, `Holder of ${shares} shares`),
    lineAt(300, 'Total'),
    lineAt(715, total),
  ];
  const [before, after] = [form(100, '500'), form(900, '501')].map((page) =>
    pagesOf(page, page, page),
  );
  const text = marked(compare(before, after)).join('\n');
  assert.equal(text.match(/\[-100-\] \{\+900\+\}/g).length, 3);
  assert.equal(text.match(/\[-500-\] \{\+501\+\}/g).length, 3);
});

test('a footnote is compared with the footnote, wherever the page breaks', () => {
  const set = (columns, note) =>
    layoutOf(clauses(20), {
      columns,
      margins: (n) => (n === 1 ? [lineAt(715, note, { size: 9 })] : []),
    });
  assert.deepEqual(changesIn(compare(set(90, '1 See section 4.'), set(60, '1 See section 5.'))), [
    { page: 1, deleted: '4', inserted: '5' },
  ]);
});

test('pages without text are named, and a scan with only a stamp cannot be compared', () => {
  const partial = pagesOf([lineAt(100, 'Terms')], []);
  assert.deepEqual(compare(partial, partial).unreadPages, { before: [2], after: [2] });
  const stamped = pagesOf([lineAt(20, 'Envelope 7F3A')], [lineAt(20, 'Envelope 7F3A')]);
  assert.deepEqual(compare(stamped, stamped), { status: 'unavailable', reason: 'no_text' });
});

test('one digit is found, on its page, among a thousand identical clauses', () => {
  const before = Array(1000).fill('The Buyer shall pay 10 dollars for each share.');
  const after = layoutOf(before.with(700, before[0].replace('10', '19')));
  const page =
    after.pages.findIndex(({ lines }) => lines.some(({ text }) => text.includes('19'))) + 1;
  const comparison = compare(layoutOf(before), after);
  assert.deepEqual(changesIn(comparison), [{ page, deleted: '10', inserted: '19' }]);
  assert.equal(comparison.paragraphs.length, 5);
});

const squeezed = (texts) => texts.join('').replace(/\s/g, '');

const readWithout = ({ paragraphs }, unwanted) =>
  squeezed(
    paragraphs.flatMap(({ runs }) =>
      runs.filter(({ kind }) => kind !== unwanted).map(({ text }) => text),
    ),
  );

test('two 300-page documents with nothing in common are both there in full', () => {
  const [before, after] = [clauses(2900), clauses(2900, 7919)];
  const comparison = compare(layoutOf(before), layoutOf(after));
  assert.ok(readWithout(comparison, 'inserted') === squeezed(before));
  assert.ok(readWithout(comparison, 'deleted') === squeezed(after));
});

test('rejecting every change gives the earlier version, and accepting them the later', () => {
  const words = fc.array(fc.constantFrom('the', 'Buyer', 'pays', '10', '.', '(a)'), {
    minLength: 1,
    maxLength: 30,
  });
  // With so few paragraphs, all of them are shown around any change.
  const version = fc.array(
    words.map((list) => list.join(' ')),
    { minLength: 1, maxLength: 3 },
  );
  fc.assert(
    fc.property(version, version, (before, after) => {
      fc.pre(squeezed(before) !== squeezed(after));
      const comparison = compare(
        layoutOf(before, { columns: 200 }),
        layoutOf(after, { columns: 200 }),
      );
      assert.equal(readWithout(comparison, 'inserted'), squeezed(before));
      assert.equal(readWithout(comparison, 'deleted'), squeezed(after));
      assert.equal(changesIn(comparison).filter(Boolean).length, comparison.changeCount);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
