import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { columnsOf, KINDS } from '../../domain/import/kinds.js';
import { csv, ENTITIES, grid, HOLDINGS, OFFICERS, read, workbook } from './sheets.js';

const valuesIn = async (content) => {
  const { rows, problems } = await read(content);
  assert.deepEqual(problems, []);
  return rows.map(({ values }) => values);
};

const fieldIn = async (content, field) => (await valuesIn(content)).map((values) => values[field]);

const assertProblems = async (content, expected) => {
  const { problems } = await read(content);
  assert.deepEqual(
    problems.map(({ row, column }) => [row, column]),
    expected.map(([row, column]) => [row, column]),
  );
  problems.forEach(({ message }, index) => assert.match(message, expected[index][2]));
};

const assertUnreadable = (content, cause) =>
  assertProblems(content, [[undefined, undefined, cause]]);

const HOLDING = {
  entity: 'Aulne, Ltée',
  shareClass: 'Common',
  votingRights: true,
  holderName: 'Zoë Kay',
  shares: 1000,
  asOf: '2020-03-04',
};
const LINE = '"Aulne, Ltée",Common,Yes,Zoë Kay,1000,2020-03-04';

const AS_CLERKS_SAVE = {
  'a clean file': csv(HOLDINGS, LINE),
  'a title and blank rows': csv(
    'Register of holders',
    'As of,today',
    '',
    HOLDINGS,
    ',,,,,',
    LINE,
    '',
  ),
  'a BOM and Windows line ends': `\uFEFF${HOLDINGS}\r\n${LINE}\r\n`,
  'semicolons, "1,000" and a spelled-out date': csv(
    'sep=;',
    'Entity;Class;Voting;Holder;Shares;As of',
    'Aulne, Ltée;Common;Y;Zoë Kay;1,000;March 4, 2020',
  ),
  'tabs, other headings and another order': csv(
    'AS_AT\tNo. of shares\tshareholder\tVoting? (Y/N)\tShare Class*\tIssuer',
    '4 Mar 2020\t1 000\tZoë Kay\tTRUE\tCommon\tAulne, Ltée',
  ),
  'stray spaces and decomposed accents': csv(
    HOLDINGS,
    ' "Aulne,\u00a0 Lte\u0301e" , Common ,yes,Zoë Kay\u200b,1000 ,2020-03-04',
  ),
  'a repeated header and a total': csv(HOLDINGS, LINE, HOLDINGS, 'Total,,,,1000,'),
  'trailing commas': csv(HOLDINGS, `${LINE},,`),
  'a workbook with typed cells': workbook({
    Sheet1: [
      ['Register of holders'],
      [],
      ['', ...HOLDINGS.split(',')],
      ['', 'Aulne, Ltée', 'Common', true, 'Zoë Kay', 1000, new Date('2020-03-04')],
    ],
  }),
};

for (const [manner, content] of Object.entries(AS_CLERKS_SAVE)) {
  test(`the same row is read from ${manner}`, async () => {
    assert.deepEqual(await valuesIn(content), [HOLDING]);
  });
}

test('each template, filled with its examples, is read whole as its own kind', async () => {
  for (const kind of Object.keys(KINDS)) {
    const columns = columnsOf(kind);
    const lines = ['title', 'example'].map((part) => columns.map((column) => column[part]));
    const { rows } = await read(stringify(lines));
    assert.equal(rows[0].kind, kind);
    assert.deepEqual(Object.keys(rows[0].values), Object.keys(KINDS[kind].columns));
  }
});

test('an entity is read into the fields of the record', async () => {
  const content = csv(
    `${ENTITIES},Type,Status,Incorporated on,Registered office,Fiscal year end`,
    'Alder LLC,England & Wales,L.L.C.,Merged,1st June 1999,"1 King St\nLondon",5 April',
    '0012345 B.C. Ltd.,BC,,n/a,-,,',
  );
  assert.deepEqual(await valuesIn(content), [
    {
      legalName: 'Alder LLC',
      jurisdiction: 'GB-EAW',
      type: 'LLC',
      status: 'amalgamated',
      incorporatedOn: '1999-06-01',
      registeredOffice: '1 King St\nLondon',
      fiscalYearEnd: '04-05',
    },
    { legalName: '0012345 B.C. Ltd.', jurisdiction: 'CA-BC' },
  ]);
});

test('03/04/2020 is settled by the sheet’s other dates, or refused', async () => {
  const officers = (...ends) =>
    csv(OFFICERS, ...ends.map((end) => `A,B,Director,03/04/2020,${end}`));
  assert.deepEqual(await fieldIn(officers('25/12/2021'), 'startOn'), ['2020-04-03']);
  assert.deepEqual(await fieldIn(officers('12/25/2021'), 'startOn'), ['2020-03-04']);
  await assertProblems(officers('present'), [[2, 'Start date', /either way round/]]);
  await assertProblems(officers('25/12/2021', '12/25/2021'), [
    [2, 'Start date', /either way round/],
    [3, 'Start date', /either way round/],
  ]);
});

test('a fiscal year end follows its column, and survives what Excel makes of it', async () => {
  const yearEnds = (...cells) =>
    workbook({ S: [...grid(`${ENTITIES},Year end`), ...cells.map((cell) => ['A', 'Ohio', cell])] });
  assert.deepEqual(await fieldIn(yearEnds('04-05', '12-31'), 'fiscalYearEnd'), ['04-05', '12-31']);
  assert.deepEqual(await fieldIn(yearEnds('05-04', '31-12'), 'fiscalYearEnd'), ['04-05', '12-31']);
  assert.deepEqual(await fieldIn(yearEnds(new Date('2026-06-30')), 'fiscalYearEnd'), ['06-30']);
  await assertProblems(yearEnds(new Date('1931-12-01')), [
    [2, 'Fiscal year end', /day for a year/],
  ]);
  await assertProblems(csv(`${ENTITIES},Incorporated,Year end`, 'A,Ohio,14-03-2020,05-04'), [
    [2, 'Fiscal year end', /either way round/],
  ]);
});

test('a bare KY is the Cayman Islands only among ISO codes', async () => {
  assert.deepEqual(await fieldIn(csv(ENTITIES, 'A,US-KY', 'B,KY'), 'jurisdiction'), [
    'US-KY',
    'KY',
  ]);
  await assertProblems(csv(ENTITIES, 'A,NY', 'B,KY'), [[3, 'Jurisdiction', /Cayman.*Kentucky/]]);
});

test('every problem is named by the row and column that the spreadsheet shows', async () => {
  const content = csv(
    'Officers',
    OFFICERS,
    '"Two\nlines",,Boss,43904,',
    '',
    'A,B\0,Director,2020-01-02,2019-01-01',
  );
  await assertProblems(content, [
    [3, 'Name', /required/],
    [3, 'Role', /Director, President/],
    [3, 'Start date', /day number/],
    [5, 'Name', /unprintable/],
    [5, 'End date', /before the start/],
  ]);
});

test('1.000 is a thousand only beside 2.500.000, and scientific notation is not trusted', async () => {
  const holdings = (...counts) =>
    csv(HOLDINGS, ...counts.map((count) => `A,B,Yes,C,${count},2020-01-01`));
  assert.deepEqual(await fieldIn(holdings('1.000', '2.500.000'), 'shares'), [1000, 2_500_000]);
  await assertProblems(holdings('1.000', '1.23457E+11', '9'.repeat(2000)), [
    [2, 'Shares', /thousands or decimals/],
    [3, 'Shares', /lost digits/],
    [4, 'Shares', /too long/],
  ]);
});

test('an unquoted 1,000 is never read as 1', async () => {
  const header = 'Entity,Class,Voting,Holder,As of,Shares';
  const line = 'A,Common,Yes,B,2020-01-01';
  await assertProblems(csv(header, `${line},1,000`), [[2, undefined, /quotes/]]);
  await assertProblems(csv(`${header},Notes`, `${line},5,`, `${line},1,000,`), [
    [3, undefined, /quotes/],
  ]);
});

test('fractions, failed formulas and subtotals are not taken for values', async () => {
  const content = workbook({
    Officers: [...grid(OFFICERS), ['A', 'B', 'Director', '2020-01-01', new Error('#REF!')]],
    Shares: [
      ...grid(HOLDINGS, 'A,Common,Yes,Total,5,2020-01-01'),
      ['A', 'Common', 1, 'B', 1.234, '2020-01-01'],
    ],
  });
  await assertProblems(content, [
    [2, 'End date', /spreadsheet error/],
    [2, 'Holder', /total/],
    [3, 'Shares', /whole number/],
  ]);
});

test('missing and doubled columns are named, and unknown ones are listed as unread', async () => {
  await assertProblems(csv('Entity,Class,Holder,Shares', 'A,B,C,1'), [
    [1, 'Voting', /needs a column/],
    [1, 'As of', /needs a column/],
  ]);
  await assertProblems(csv(`${ENTITIES},jurisdiction`, 'A,Ohio,Utah'), [
    [1, 'Jurisdiction', /Two columns/],
  ]);

  const { rows, unread } = await read(
    workbook({
      Cover: grid('Date,Today'),
      Empty: [],
      List: grid(`${ENTITIES},Tax id`, 'A,Ohio,1'),
    }),
  );
  assert.equal(rows.length, 1);
  assert.deepEqual(unread, ['sheet “Cover”', 'column “Tax id” of “List”']);
});

test('a file that is no list is refused with what to do', async () => {
  await assertUnreadable('', /No row of headings/);
  await assertUnreadable(csv(ENTITIES), /no rows under/);
  await assertUnreadable(
    csv(ENTITIES, 'A,Ohio', '"B,Ohio', 'C,Ohio'),
    /Row 3 has a quotation mark/,
  );
  await assertUnreadable(Buffer.from(csv(ENTITIES, 'Société,France'), 'latin1'), /CSV UTF-8/);
  await assertUnreadable(workbook({ S: grid(ENTITIES, 'A,Ohio') }).slice(0, 400), /cannot be read/);
});

test('a file past the limits is refused', async () => {
  await assertUnreadable(csv(ENTITIES) + 'A,Ohio\n'.repeat(101_000), /100,000 rows/);
  const farOff = Object.assign([], { 16_000: 'x' });
  await assertUnreadable(
    workbook({ S: Object.assign(grid(ENTITIES), { 90_000: farOff }) }),
    /stray cells/,
  );
});
