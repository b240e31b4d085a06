import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { soundsLikeEntity } from '../../domain/import/plan/names.js';
import { planImport } from '../../domain/import/plan/planImport.js';
import { readSheets } from '../../domain/import/readSheets.js';
import { ENTITIES, grid, HOLDINGS, OFFICERS } from './sheets.js';

/** A client in memory, with Parent Ltd. and Sub Inc. `load` applies a list, and `plan` only plans it. */
const createClient = () => {
  const records = {
    entities: [],
    officers: [],
    holders: [],
    shareClasses: [],
    shareTransactions: [],
  };
  const options = { clientId: randomUUID(), newId: randomUUID };
  const plan = (...lines) => planImport(readSheets([{ rows: grid(...lines) }]), records, options);
  const load = (...lines) => {
    const { creations, updates, problems, counts } = plan(...lines);
    assert.deepEqual(problems, []);
    for (const { collection, record } of creations) records[collection].push(record);
    for (const { current, changes } of updates) Object.assign(current, changes);
    return counts;
  };
  const refuses = (lines, column, cause) => {
    const { problems } = plan(...lines);
    assert.deepEqual(
      problems.map((problem) => [problem.row, problem.column]),
      [[lines.length, column]],
    );
    assert.match(problems[0].message, cause);
  };
  load(ENTITIES, 'Parent Ltd.,Ontario', 'Sub Inc.,Delaware');
  return { ...records, load, refuses };
};

const common = (holder, shares, asOf = '2020-01-01') =>
  `Sub Inc.,Common,Yes,${holder},${shares},${asOf}`;

test('an entity is updated by its name and place, and a blank cell erases nothing', () => {
  const { load, entities } = createClient();
  const header = `${ENTITIES},Status,Registered office`;
  load(header, 'Sub Inc.,Delaware,,1 Mill Road');
  assert.deepEqual(load(header, 'SUB INC,US-DE,Dissolved,'), { create: 0, update: 1, none: 0 });
  const { legalName, status, registeredOffice } = entities[1];
  assert.deepEqual([legalName, status, registeredOffice], ['Sub Inc.', 'dissolved', '1 Mill Road']);
});

test('a known name in another place is a second entity only when both are listed', () => {
  const { load, refuses } = createClient();
  refuses([ENTITIES, 'Sub Inc.,Nevada'], 'Jurisdiction', /of this name in Delaware/);
  assert.equal(load(ENTITIES, 'Sub Inc.,Nevada', 'Sub Inc.,Delaware').create, 1);
});

test('a repeated entity counts once, unless its rows differ', () => {
  const { load, refuses } = createClient();
  refuses(
    [`${ENTITIES},Type`, 'New,Ohio,LLC', 'New,Ohio,Trust'],
    'Type',
    /Row 2 lists this entity/,
  );
  assert.deepEqual(load(ENTITIES, 'New,Ohio', 'New,Ohio'), { create: 1, update: 0, none: 1 });
});

test('an appointment can be ended and renewed, but not overlapped', () => {
  const { load, refuses, officers } = createClient();
  const term = (start, end = '') => `Sub Inc.,Kim Ito,Director,${start},${end}`;
  load(OFFICERS, term('2010-01-01'));
  refuses([OFFICERS, term('2010-01-02')], 'Start date', /overlap/);
  refuses([OFFICERS, term('2010-01-01'), term('2010-01-01', '2011-01-01')], 'End date', /Row 2/);
  refuses(
    [OFFICERS, 'Nobody Inc.,Kim Ito,Director,2010-01-01,'],
    'Entity',
    /no entity of this name/,
  );

  load(OFFICERS, term('2015-01-01'), term('2010-01-01', '2015-01-01'));
  assert.deepEqual(
    officers.map(({ endOn }) => endOn),
    ['2015-01-01', null],
  );
  assert.equal(load(OFFICERS, term('2010-01-01'), term('2010-01-01')).none, 2);
});

test('a holder is linked to the entity of its name, and is one holder across entities', () => {
  const { load, holders, entities } = createClient();
  load(
    HOLDINGS,
    common('PARENT LTD', 60),
    common('Kim Ito', 30),
    common('Birch Fund L.P.', 10),
    'Parent Ltd.,A,No,Kim Ito,5,2020-01-01',
  );
  assert.deepEqual(
    holders.map(({ holderName, holderType, holderEntityId }) => [
      holderName,
      holderType,
      holderEntityId,
    ]),
    [
      ['Parent Ltd.', 'entity', entities[0].id],
      ['Kim Ito', 'person', null],
      ['Birch Fund L.P.', 'entity', null],
    ],
  );
  assert.equal(holders[0].id, entities[0].id);
});

test('a holder with no stated type is an entity only if its name says so', () => {
  const entities = [
    'Aliso, S.A. de C.V.',
    'Olcha Sp. z o.o.',
    'Alder Corporation II',
    'Ito Family Trust',
  ];
  const people = ['Ab Jansen', 'Vince Incandela', 'Teresa Sosa'];
  assert.deepEqual([...entities, ...people].filter(soundsLikeEntity), entities);
});

test('a name that fits two is refused, until its jurisdiction picks one', () => {
  const { load, refuses, holders, entities } = createClient();
  load(ENTITIES, 'Parent Ltd.,Ontario', 'Parent Ltd.,Jersey');
  refuses([HOLDINGS, common('Parent Ltd.', 1)], 'Holder', /More than one/);
  refuses([HOLDINGS, 'Parent Ltd.,A,Yes,Kim,1,2020-01-01'], 'Entity', /More than one/);
  load(HOLDINGS, common('Parent Ltd. (Jersey)', 1), common('Kim', 1));
  assert.equal(holders[0].holderEntityId, entities[2].id);

  holders.push({ ...holders[1], id: randomUUID() });
  refuses([HOLDINGS, common('Kim', 1)], 'Holder', /fits more than one/);
});

test('a holder that nearly names an entity is not made an outsider', () => {
  const { load, refuses } = createClient();
  refuses([HOLDINGS, common('Parent Limited', 1)], 'Holder', /close to .*Parent Ltd/);
  refuses([HOLDINGS, common('Parent', 1)], 'Holder', /close to .*Parent Ltd/);
  refuses(
    [`${HOLDINGS},Holder type`, `${common('Parent Ltd.', 1)},Person`],
    'Holder type',
    /an entity/,
  );
  assert.equal(load(`${HOLDINGS},Holder type`, `${common('Parent', 1)},Person`).create, 1);
});

test('a holder imported before its entity is linked when the list comes again', () => {
  const { load, holders, entities, shareTransactions } = createClient();
  load(HOLDINGS, common('Top LLC', 100));
  load(ENTITIES, 'Top LLC,Nevada');
  assert.deepEqual(load(HOLDINGS, common('Top LLC', 100)), { create: 0, update: 1, none: 0 });
  assert.deepEqual(
    holders.map(({ holderEntityId }) => holderEntityId),
    [entities[2].id],
  );
  assert.equal(shareTransactions.length, 1);
});

test('a row must agree with the ledger on its date, and is never added on top', () => {
  const { load, refuses, shareTransactions } = createClient();
  load(HOLDINGS, common('Kim', 1000));
  const [issue] = shareTransactions;
  const sale = { kind: 'cancel', fromHolderId: issue.toHolderId, toHolderId: null, shares: 400 };
  shareTransactions.push({ ...issue, ...sale, effectiveOn: '2022-01-01', sequence: 2 });

  assert.equal(load(HOLDINGS, common('Kim', 1000, '2021-12-31')).none, 1);
  assert.equal(load(HOLDINGS, 'Sub Inc.,Common Shares,Yes,Kim,600,2022-01-01').none, 1);
  refuses([HOLDINGS, common('Kim', 1200)], 'Shares', /gives this holder 1,000/);
  refuses([HOLDINGS, common('Kim', 1000, '2019-01-01')], 'Shares', /gives this holder 0/);
});

test('a newcomer joins a class only beside all of its holders', () => {
  const { load, refuses, shareTransactions } = createClient();
  load(HOLDINGS, common('Kim Ito', 100));
  refuses([HOLDINGS, common('K. Ito', 100)], 'Shares', /list every holder/);
  load(HOLDINGS, common('Lee', 50), common('Kim Ito', 100));
  assert.deepEqual(
    shareTransactions.map(({ sequence, shares }) => [sequence, shares]),
    [
      [1, 100],
      [2, 50],
    ],
  );
});

test('the ledger’s class under another name is not added as a second class', () => {
  const { load, refuses } = createClient();
  const ordinary = 'Sub Inc.,Ordinary,Yes,Kim,100,2020-01-01';
  load(HOLDINGS, common('Kim', 100));
  refuses([HOLDINGS, ordinary], 'Class', /class of another name/);
  assert.equal(load(HOLDINGS, ordinary, common('Kim', 100)).create, 1);
  assert.equal(load(HOLDINGS, 'Sub Inc.,Preferred,Yes,Kim,7,2020-01-01').create, 1);
});

test('a faulty entity row is one problem, however many rows name that entity', () => {
  const reading = readSheets([
    { name: 'Entities', rows: grid(ENTITIES, 'Sub Inc.,Georgia') },
    { name: 'Shares', rows: grid(HOLDINGS, common('Kim', 1), common('Lee', 1)) },
  ]);
  const { problems } = planImport(reading, { entities: [] }, {});
  assert.deepEqual(
    problems.map(({ sheet, row }) => [sheet, row]),
    [['Entities', 2]],
  );
});

test('a voided entry counts as nothing, but keeps its number', () => {
  const { load, shareTransactions } = createClient();
  load(HOLDINGS, common('Kim', 100));
  shareTransactions[0].voidReason = 'Mistyped';
  load(HOLDINGS, common('Kim', 1000));
  assert.equal(shareTransactions[1].sequence, 2);
});

test('rows that contradict each other or the class are refused', () => {
  const { load, refuses } = createClient();
  refuses([HOLDINGS, common('Kim', 1), common('Kim', 1)], 'Holder', /Row 2 has this holder/);
  refuses(
    [HOLDINGS, common('Kim', 1), 'Sub Inc.,Common,No,Lee,1,2020-01-01'],
    'Voting',
    /Row 2 .* voting/,
  );
  refuses(
    [HOLDINGS, common('Kim', Number.MAX_SAFE_INTEGER), common('Lee', 1)],
    'Shares',
    /more than/,
  );

  const header = `${HOLDINGS},Votes per share`;
  load(header, `${common('Kim', 1)},10`);
  refuses([header, `${common('Kim', 1)},5`], 'Votes per share', /minute book has 10/);
});
