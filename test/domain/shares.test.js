import assert from 'node:assert/strict';
import { test } from 'node:test';
import { capTableOn, formatVotingPercent } from '../../domain/shares/capTable.js';
import { ledgerProblem } from '../../domain/shares/ledger.js';
import { formatPercent, formatShortPercent } from '../../domain/shares/percent.js';
import { reviseVotes, votesPerShareOn } from '../../domain/shares/votes.js';

const MOST = Number.MAX_SAFE_INTEGER;
const DAY = '2020-01-01';

const shareClass = (id, votesPerShare) => ({
  id,
  votingRights: votesPerShare > 0,
  votesPerShare: votesPerShare || 1,
  earlierVotes: [],
});
const issue = (shareClassId, toHolderId, shares) => ({
  kind: 'issue',
  shareClassId,
  toHolderId,
  shares,
  effectiveOn: DAY,
});

test('percentages round half up in integers', () => {
  assert.equal(formatPercent(201, 20_000), '1.01%');
  assert.equal(formatPercent(2, 3), '66.67%');
  assert.equal(formatPercent(1, 1_000_000), '0.00%');
  assert.equal(formatPercent(0, 0), '—');
});

test('a short percentage drops zeros only when it is exact', () => {
  const cases = [
    [60, 100, '60%'],
    [1, 1, '100%'],
    [1, 8, '12.5%'],
    [MOST - 1, MOST, '100.00%'],
    [500_001, 1_000_000, '50.00%'],
  ];
  for (const [part, whole, shown] of cases) assert.equal(formatShortPercent(part, whole), shown);
});

test('voting % counts voting classes only', () => {
  const { votesByHolder, totalVotes } = capTableOn(
    {
      shareClasses: [shareClass('voting', 1), shareClass('other', 0)],
      shareTransactions: [
        issue('voting', 'K', 800),
        issue('voting', 'J', 200),
        issue('other', 'L', 2000),
      ],
    },
    DAY,
  );
  const shown = [...'KJL'].map((holder) =>
    formatVotingPercent(votesByHolder.get(holder), totalVotes),
  );
  assert.deepEqual(shown, ['80.00%', '20.00%', '—']);
});

test('votes stay exact past 2^53, and a class cannot pass it', () => {
  const shareTransactions = [issue('a', 'K', MOST)];
  const { totalVotes } = capTableOn(
    { shareClasses: [shareClass('a', 10)], shareTransactions },
    DAY,
  );
  assert.equal(totalVotes, 90_071_992_547_409_910n);
  assert.equal(ledgerProblem(shareTransactions), undefined);
  assert.match(
    ledgerProblem([...shareTransactions, issue('a', 'J', 1)]).message,
    /cannot have more/,
  );
});

test('entries of one day count in the order that they were made', () => {
  const sale = {
    kind: 'transfer',
    fromHolderId: 'K',
    toHolderId: 'J',
    shares: 5,
    effectiveOn: DAY,
  };
  assert.equal(ledgerProblem([sale, { ...issue('a', 'K', 5), sequence: 1 }]), undefined);
  assert.equal(
    ledgerProblem([{ ...sale, sequence: 1 }, issue('a', 'K', 5)]).message,
    'Exceeds holding',
  );
});

test('a change of votes holds from its date, and a back-dated one replaces what came after', () => {
  const votesByYear = (record) =>
    [2020, 2021, 2022, 2023].map((year) => votesPerShareOn(record, `${year}-01-01`));
  const tenfold = reviseVotes(shareClass('a', 1), { votesPerShare: 10, effectiveOn: '2021-01-01' });
  const silenced = reviseVotes(tenfold, { votingRights: false }, '2023-01-01');
  const corrected = reviseVotes(silenced, {
    votingRights: true,
    votesPerShare: 5,
    effectiveOn: '2022-01-01',
  });
  assert.deepEqual(votesByYear(silenced), [1, 10, 10, 0]);
  assert.deepEqual(votesByYear(corrected), [1, 10, 5, 5]);
  assert.equal(reviseVotes(tenfold, { name: 'Renamed' }, DAY).earlierVotes, tenfold.earlierVotes);
});

test('the same votes from an earlier date move the change back, and from a later one alter nothing', () => {
  const tenfoldFrom = (record, effectiveOn) =>
    reviseVotes(record, { votesPerShare: 10, effectiveOn });
  const theirs = tenfoldFrom(shareClass('a', 1), '2021-06-01');
  const mine = tenfoldFrom(theirs, '2021-03-01');
  assert.deepEqual(
    ['2021-02-28', '2021-03-01'].map((day) => votesPerShareOn(mine, day)),
    [1, 10],
  );
  assert.equal(tenfoldFrom(theirs, '2021-09-01').earlierVotes, theirs.earlierVotes);
});
