import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { orderShownBy, readCount, readDate, readMonthDay } from '../../domain/typed.js';

const anyDay = fc.nat(80_000).map((days) => DateTime.utc(1900, { locale: 'en' }).plus({ days }));

test('a date is read however it is spelled out', () => {
  for (const text of [
    '2024-03-04',
    '2024/3/4',
    '20240304',
    ' 4 March 2024 ',
    '04-Mar-2024',
    '4MAR2024',
    'March 4th, 2024',
    'Mar. 4 2024',
    'Monday, March 4, 2024',
    'the 4th day of March, 2024',
    '2024-03-04 23:30',
    '2024-03-04T00:00:00.000Z',
  ]) {
    assert.deepEqual(readDate(text), { value: '2024-03-04' }, text);
  }
});

test('what is not plainly one date is refused with the cause', () => {
  for (const [text, cause] of [
    ['03/04/2020', /either way round/],
    ['14/03/20', /full year/],
    ['14-Mar-20', /full year/],
    ['March 2020', /full year/],
    ['4 Ma 2020', /full year/],
    ['2020-03-14T23:00:00Z', /full year/],
    ['', /full year/],
    ['29 February 2023', /no such date/],
    ['13/13/2020', /no such date/],
  ]) {
    assert.match(readDate(text).problem, cause, text);
  }
});

test('a date in figures is read rightly or not at all, and always rightly given its order', () => {
  const formats = fc.constantFrom(['d/M/yyyy', 'day-first'], ['MM-dd-yyyy', 'month-first']);
  fc.assert(
    fc.property(anyDay, formats, (day, [format, order]) => {
      const text = day.toFormat(format);
      const isPlain = day.day > 12 || day.day === day.month;
      assert.equal(readDate(text).value, isPlain ? day.toISODate() : undefined);
      assert.equal(readDate(text, order).value, day.toISODate());
      assert.equal(orderShownBy(text), day.day > 12 ? order : undefined);
    }),
  );
});

test('a day of the year is read in words, in figures and as it is stored', () => {
  for (const text of ['31 December', 'Dec 31st', '31-Dec', '31/12', '12/31', '12-31', '31-12']) {
    assert.deepEqual(readMonthDay(text), { value: '12-31' }, text);
  }
  assert.equal(readMonthDay('29 February').value, '02-29');
  assert.equal(readMonthDay('04-05').value, '04-05');
  assert.equal(readMonthDay('05-04', 'day-first').value, '04-05');
  assert.match(readMonthDay('5/4').problem, /either way round/);
  assert.match(readMonthDay('31 June').problem, /day and month/);
});

test('a count is read with any grouping', () => {
  for (const text of [
    '2500000',
    '2,500,000',
    '2.500.000',
    '2 500 000',
    '2\u202f500\u202f000',
    '2’500’000',
    '25,00,000',
    '2500000.0',
    '2,500,000.00',
    '2.500.000,00',
  ]) {
    assert.deepEqual(readCount(text), { value: 2_500_000 }, text);
  }
  assert.equal(readCount('9,007,199,254,740,991').value, Number.MAX_SAFE_INTEGER);
});

test('a count is never rounded or guessed', () => {
  for (const text of [
    '',
    '0',
    '-5',
    '(5)',
    '1.5',
    '1,5',
    '10,00',
    '1,000.50',
    '1,000.000',
    '1.2E+11',
    '5k',
    '60%',
  ]) {
    assert.match(readCount(text).problem, /whole number/, text);
  }
  assert.match(readCount('1.000').problem, /thousands or decimals/);
  assert.match(readCount('9007199254740992').problem, /too large/);
});
