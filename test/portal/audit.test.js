import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator } from '../support/portal.js';

let backend, firm, portal;

before(async () => (backend = await startBackend()));
beforeEach(async () => {
  firm = await createTestFirm(backend);
  ({ portal } = await addAdministrator(backend, firm));
});
after(() => backend.stop());

const exported = async (filters) => {
  const { html } = await portal.post(`/admin/audit/export?${new URLSearchParams(filters)}`);
  return parse(html, { columns: true });
};

/** Sign-ins by "Clerk 1", "Clerk 2" and so on, at these times. */
const addSignIns = (times) =>
  backend.context.db.query(
    `INSERT INTO audit_events (at, firm_id, actor_name, source, action, collection, record_id)
     SELECT at, $1, 'Clerk ' || number, 'app', 'sign_in', 'users', $2
     FROM unnest($3::timestamptz[]) WITH ORDINALITY AS times (at, number)`,
    [firm.id, firm.reader.id, times],
  );

test('a change reads as who did what, with its values before and after', async () => {
  const entity = await firm.add.entity('Alder Ltd.', { incorporatedOn: '2011-03-14' });
  const changes = { baseVersion: 1, jurisdiction: 'US-DE', fiscalYearEnd: '12-31' };
  await firm.attorney.api.patch(`/entities/${entity.id}`, changes);
  const shareClass = await firm.add.shareClass(entity);
  const votes = { baseVersion: 1, votesPerShare: 10, effectiveOn: '2021-05-03' };
  await firm.attorney.api.patch(`/share-classes/${shareClass.id}`, votes);
  await firm.add.issue(shareClass, await firm.add.person('Pat Doe'), 1000);
  await firm.add.document(entity);

  const { text } = await portal.get('/admin/audit');
  for (const expected of [
    'Jurisdiction: Ontario → Delaware',
    'Fiscal year end: None → 31 December',
    'Incorporated on: 14 Mar 2011',
    'Common Share ledger entry · Alder Ltd. · Alder Group',
    'Shares: 1,000',
    'Votes per share: 1 → 10 Votes change on: 3 May 2021',
    'Document date: 1 Jun 2020',
    'To holder: Pat Doe',
    'Rex Reader Client access · Alder Group Access: None → Read',
  ]) {
    assert.ok(text.includes(expected), expected);
  }
});

test('filters narrow by member, client, kind and action', async () => {
  const other = await firm.addClient('Birch Group');
  await firm.add.entity('Alder Ltd.');
  await other.add.officer(await other.add.entity('Birch Ltd.'));
  const records = async (filters) => (await exported(filters)).map(({ Record }) => Record);

  const userId = firm.attorney.id;
  assert.deepEqual(await records({ collection: 'entities' }), ['Birch Ltd.', 'Alder Ltd.']);
  assert.deepEqual(await records({ clientId: other.id, userId }), ['Dee Rector', 'Birch Ltd.']);
  assert.deepEqual(await records({ action: 'sign_in', userId, endOn: '' }), ['Ada Attorney']);
  assert.equal((await exported({ action: 'export' })).length, 4);
});

test('days are the firm’s own, from midnight to midnight', async () => {
  await addSignIns([
    '2020-05-31T23:59:59.999-04:00',
    '2020-06-01T00:00:00-04:00',
    '2020-06-01T23:59:59.999-04:00',
    '2020-06-02T00:00:00-04:00',
  ]);
  const rows = await exported({ startOn: '2020-06-01', endOn: '2020-06-01' });
  assert.deepEqual(
    rows.map(({ Time }) => Time),
    ['2020-06-01 23:59:59-04:00', '2020-06-01 00:00:00-04:00'],
  );

  const { status, html } = await portal.get('/admin/audit?startOn=2020-06-02&endOn=2020-06-01');
  assert.equal(status, 422);
  assert.match(html, /value="2020-06-02".*The last day cannot be before the first/s);
});

test('pages lead forwards and back through events of one instant', async () => {
  await addSignIns(Array(60).fill('2020-06-01T12:00Z'));
  const walk = async (path, direction) => {
    const page = await portal.get(path);
    return [page, ...(page.link(direction) ? await walk(page.link(direction), direction) : [])];
  };
  const clerksIn = (pages) => pages.flatMap(({ text }) => text.match(/Clerk \d+/g));
  const newestFirst = Array.from({ length: 60 }, (_, index) => `Clerk ${60 - index}`);

  const forwards = await walk('/admin/audit?endOn=2020-12-31', 'next');
  assert.deepEqual(clerksIn(forwards), newestFirst);
  assert.deepEqual(clerksIn((await walk(forwards.at(-1).path, 'prev')).reverse()), newestFirst);
});

test('a long export holds every event once', async () => {
  await addSignIns(Array(2000).fill('2020-06-01T12:00Z'));
  const clerks = (await exported({ endOn: '2020-12-31' })).map(({ Who }) => Who);
  assert.deepEqual([clerks.length, new Set(clerks).size], [2000, 2000]);
});

test('a name stays text in the page and in a spreadsheet', async () => {
  await firm.add.entity('=1+1,"<i>Ltd.</i>"');
  assert.ok(!(await portal.get('/admin/audit')).html.includes('<i>'));
  assert.equal((await exported({ collection: 'entities' }))[0].Record, `'=1+1,"<i>Ltd.</i>"`);
});
