import { isCalendarDate } from './dates.js';

// Reads dates and counts as people type them. Each reader gives `{value}` or `{problem}`.

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const monthNumber = (word) =>
  word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;

const dateOf = (year, month, day) => {
  const value = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(value) ? { value } : { problem: 'There is no such date' };
};

const EITHER_WAY = 'Day and month could be either way round. Spell out the month.';

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FILLER = /(\d)(st|nd|rd|th)\b|\b(the|day|of)\b/g;
// A time in a named zone could fall on another day here, so only midnight may carry a "Z".
const TIME = /[t ](00:00:00(\.0+)?z|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;

const partsOf = (text) =>
  text
    .trim()
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(FILLER, '$1')
    .replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|\p{L}+/gu) ?? [];

const shapeOf = (parts) =>
  parts
    .map((part) => {
      if (/^\d{4}$/.test(part)) return 'year';
      if (/^\d\d?$/.test(part)) return 'number';
      return monthNumber(part) ? 'month' : 'other';
    })
    .join(' ');

/** "day-first" for 14/03/2020 or 31/12, "month-first" for 03/14/2020, and otherwise nothing. */
export const orderShownBy = (text) => {
  const parts = partsOf(text);
  if (!/^number number( year)?$/.test(shapeOf(parts))) return undefined;
  const [firstIsDay, secondIsDay] = parts.map((part) => part > 12);
  if (firstIsDay === secondIsDay) return undefined;
  return firstIsDay ? 'day-first' : 'month-first';
};

const readNumericDate = (first, second, year, order) => {
  if (first > 12) return dateOf(year, second, first);
  if (second > 12 || first === second || order === 'month-first') {
    return dateOf(year, first, second);
  }
  return order === 'day-first' ? dateOf(year, second, first) : { problem: EITHER_WAY };
};

/** `order`, "day-first" or "month-first", settles 03/04/2020 where the caller knows which it is. */
export const readDate = (text, order) => {
  const parts = partsOf(text);
  const [a, b, c] = parts;

  switch (shapeOf(parts)) {
    case 'year number number':
      return dateOf(a, b, c);
    case 'year month number':
      return dateOf(a, monthNumber(b), c);
    case 'number month year':
      return dateOf(c, monthNumber(b), a);
    case 'month number year':
      return dateOf(c, monthNumber(a), b);
    case 'number number year':
      return readNumericDate(Number(a), Number(b), c, order);
    default:
      return { problem: 'Enter a date with its full year, like 14 March 2024' };
  }
};

const storedOrder = (text) => (/^\d\d-\d\d$/.test(text.trim()) ? 'month-first' : undefined);

/** A day of the year, such as "31 December", as MM-DD. Unless told otherwise, it reads MM-DD too. */
export const readMonthDay = (text, order = storedOrder(text)) => {
  // 2000 is a leap year, so 29 February passes.
  const { value, problem } = readDate(`${text} 2000`, order);
  if (value) return { value: value.slice(5) };
  return { problem: problem === EITHER_WAY ? problem : 'Enter a day and month, like 31 December' };
};

// Plain, in thousands with any one mark, or in lakhs and crores.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.'’\s])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

// "10,00" is as likely a slip for 10,000, so a decimal comma counts only after four digits or more.
const withoutZeroCents = (text) =>
  text.replace(/^([^.]+)\.00?$/, '$1').replace(/^([^,]{4,}),00?$/, '$1');

export const readCount = (text) => {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text.trim())) {
    return { problem: 'A full stop could mark thousands or decimals. Use a comma or digits only.' };
  }
  const typed = withoutZeroCents(text.trim());
  const value = Number(typed.replace(/\D/g, ''));
  if (!WHOLE_NUMBER.test(typed) || value < 1) {
    return { problem: 'Enter a whole number of 1 or more' };
  }
  return Number.isSafeInteger(value) ? { value } : { problem: 'This number is too large' };
};
