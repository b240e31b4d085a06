import assert from 'node:assert/strict';
import { test } from 'node:test';
import { structureOf } from '../../dev/structures.js';
import { interestIn } from '../../domain/ownership/interest.js';
import { ownershipOn } from '../../domain/ownership/stakes.js';

const owned = (issues, date = '2025-01-01') => ownershipOn(structureOf(issues), date);

const answer = (ownership, holderId, entityId) => {
  const { percent, hasControl } = interestIn(ownership, holderId, entityId).voting;
  return hasControl ? `${percent} with control` : percent;
};

/** A stake in thousandths, with a stranger holding the rest. */
const part = (holderId, entityId, shares, total = 1000) => [
  [holderId, entityId, shares],
  [`Mr Rest of ${entityId}`, entityId, total - shares],
];

/** Layers of two entities, each held by both of those above in shares that no decimal ends. */
const lattice = (layers) =>
  Array.from({ length: layers }, (_, layer) => layer).flatMap((layer) =>
    ['L', 'R'].flatMap((side, index) => [
      [`L${layer}`, `${side}${layer + 1}`, 1_000_003 + layer + index],
      [`R${layer}`, `${side}${layer + 1}`, 2_000_029],
    ]),
  );

test('60% of 60% is 36%, with control', () => {
  const ownership = owned([...part('A', 'B', 600), ...part('B', 'C', 600)]);
  assert.equal(answer(ownership, 'A', 'C'), '36.00% with control');
});

test('neither of two equal holders has control, and one more share in 2^53 gives it', () => {
  const half = 2 ** 52 - 1;
  assert.equal(answer(owned(part('A', 'C', half, 2 * half)), 'A', 'C'), '50.00%');
  const ahead = owned(part('A', 'C', half + 1, 2 * half + 1));
  assert.equal(answer(ahead, 'A', 'C'), '50.00% with control');
});

test('a direct and an indirect stake add up, and show their arithmetic', () => {
  const ownership = owned([['A', 'B', 1], ['A', 'C', 300], ...part('B', 'C', 300, 700)]);
  assert.deepEqual(interestIn(ownership, 'A', 'C').voting, {
    percent: '60.00%',
    parts: [
      { viaId: 'A', factors: ['100%', '30%'], percent: '30.00%' },
      { viaId: 'B', factors: ['100%', '30%'], percent: '30.00%' },
    ],
    hasControl: true,
    commanded: '60%',
  });
});

test('a majority interest through an entity that is not controlled is not control', () => {
  const ownership = owned([...part('A', 'B', 500), ['A', 'C', 40], ['B', 'C', 60]]);
  assert.equal(answer(ownership, 'A', 'C'), '70.00%');
});

test('non-voting shares count for nothing, and are listed with their class %', () => {
  const ownership = owned([
    ['K', 'C', 800],
    ['J', 'C', 200],
    ['J', 'C', 2000, { name: 'Preferred', votes: 0 }],
  ]);
  assert.equal(answer(ownership, 'K', 'C'), '80.00% with control');
  assert.deepEqual(interestIn(ownership, 'K', 'C').nonVoting, [
    { holderId: 'J', entityId: 'C', className: 'Preferred', percent: '100.00%' },
  ]);
});

test('a limited partner has no voting figure, not 0%, in what the partnership holds', () => {
  const units = { name: 'LP units', votes: 0 };
  const ownership = owned([
    ['GP', 'Fund', 1],
    ['LP', 'Fund', 99, units],
    ['GP', 'Fund', 1, units],
    ['Fund', 'Opco', 1],
  ]);
  const { voting, nonVoting, stakes } = interestIn(ownership, 'LP', 'Opco');
  assert.equal(voting, null);
  assert.equal(stakes.length, 2);
  assert.deepEqual(nonVoting, [
    { holderId: 'LP', entityId: 'Fund', className: 'LP units', percent: '99.00%' },
  ]);
});

test('a loop is summed to its limit, but never back through the holder', () => {
  const ownership = owned([
    ...part('A', 'B', 214),
    ...part('B', 'C', 338),
    ...part('C', 'A', 172, 900),
    ['X', 'A', 100],
  ]);
  assert.equal(answer(ownership, 'A', 'C'), '7.23%');
  assert.equal(answer(ownership, 'X', 'A'), '10.13%');
});

test('a self-holding raises the interest, and gives no control', () => {
  const ownership = owned([['B', 'B', 100], ...part('A', 'B', 480, 900)]);
  assert.equal(answer(ownership, 'A', 'B'), '53.33%');
});

test('the one outside share of a loop has all the interest, and no control', () => {
  const ownership = owned([
    ['X', 'A', 1],
    ['B', 'A', Number.MAX_SAFE_INTEGER - 1],
    ['A', 'B', 1],
  ]);
  assert.equal(answer(ownership, 'X', 'A'), '100.00%');
});

test('loops within loops that each leak one vote in 2^106 are still summed', () => {
  const most = Number.MAX_SAFE_INTEGER;
  const issues = [1, 2, 3, 4].flatMap((level) => [
    [`E${level - 1}`, `E${level}`, 1],
    ['E5', `E${level}`, most - level, { name: 'Multiple', votes: most }],
  ]);
  const ownership = owned([...part('X', 'E0', 201, 20_000), ...issues, ['E4', 'E5', 1]]);
  assert.equal(answer(ownership, 'X', 'E5'), '1.01%');
});

test('a half-way figure rounds up, through a loop too, and one a hair below rounds down', () => {
  const third = part('A', 'B', 1, 3);
  assert.equal(answer(owned([...third, ...part('B', 'C', 603, 20_000)]), 'A', 'C'), '1.01%');
  assert.equal(answer(owned([['B', 'B', 7], ...part('A', 'B', 201, 20_000)]), 'A', 'B'), '1.01%');
  const justUnder = part('B', 'C', 603e11 - 1, 20_000e11);
  assert.equal(answer(owned([...third, ...justUnder]), 'A', 'C'), '1.00%');
});

test('a half-way figure rounds up after fractions too long to keep exact', () => {
  // The top of the lattice is partly held by its foot, and every vote leads back to P.
  const ownership = owned([
    ...part('A', 'P', 201, 20_000),
    ...['L0', 'R0'].map((id) => ['P', id, 999_983]),
    ['L60', 'L0', 7],
    ['R60', 'R0', 11],
    ...lattice(60),
  ]);
  assert.equal(answer(ownership, 'A', 'L60'), '1.01%');
});

test('a figure 2^-200 below a half-way point rounds down', () => {
  const diluted = [1, 2, 3, 4].flatMap((level) => [
    [`E${level - 1}`, `E${level}`, 1],
    ['P', `E${level}`, 2 ** 50],
  ]);
  assert.equal(answer(owned([...part('A', 'P', 201, 20_000), ...diluted]), 'A', 'E4'), '1.00%');
});

test('5,000 entities with 2^2500 chains between top and foot are summed', () => {
  const ownership = owned([...part('A', 'L0', 600), ...part('A', 'R0', 600), ...lattice(2500)]);
  assert.equal(answer(ownership, 'A', 'L2500'), '60.00% with control');
});

test('figures follow the ledger and the votes of the date asked for', () => {
  const structure = structureOf([
    ['A', 'B', 100, { name: 'Founder', votes: 10 }],
    ['Ms Late', 'B', 300, { effectiveOn: '2022-06-01' }],
  ]);
  structure.shareClasses[0].earlierVotes = [
    { before: '2024-01-01', votingRights: true, votesPerShare: 1 },
  ];
  const on = (date) => ownershipOn(structure, date);
  assert.equal(interestIn(on('2019-12-31'), 'A', 'B').voting, null);
  assert.equal(answer(on('2022-05-31'), 'A', 'B'), '100.00% with control');
  assert.equal(answer(on('2022-06-01'), 'A', 'B'), '25.00%');
  assert.equal(answer(on('2024-01-01'), 'A', 'B'), '76.92% with control');
});
