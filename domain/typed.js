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

const readNumericDate = (first, second, year, order) => {
  if (order === 'day-first' || (!order && first > 12)) return dateOf(year, second, first);
  if (order === 'month-first' || second > 12 || first === second)
    return dateOf(year, first, second);
  return { problem: 'Day and month could be either way round. Spell out the month.' };
};

/** `order`, "day-first" or "month-first", settles 03/04/2020 where the caller knows which it is. */
export const readDate = (text, order) => {
  const parts = text.toLowerCase().replace(/(\d)(st|nd|rd|th)\b|\b(day )?of\b/g, '$1');
  const [a, b, c, ...rest] = parts.match(/\d+|\p{L}+/gu) ?? [];
  const shape = [a, b, c, ...rest].map((part) => {
    if (/^\d{4}$/.test(part)) return 'year';
    if (/^\d\d?$/.test(part)) return 'number';
    return part && monthNumber(part) ? 'month' : 'other';
  });

  switch (shape.join(' ')) {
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

/** A day of the year, such as "31 December", as MM-DD. */
export const readMonthDay = (text) => {
  const order = /^\d\d-\d\d$/.test(text.trim()) && Number.parseInt(text, 10) <= 12 && 'month-first';
  const { value } = readDate(`${text} 2000`, order);
  return value ? { value: value.slice(5) } : { problem: 'Enter a day and month, like 31 December' };
};

export const readCount = (text) => {
  const typed = text.trim();
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(typed)) {
    return { problem: 'A full stop could mark thousands or decimals. Use a comma or digits only.' };
  }
  const isWhole = /^(\d+|[1-9]\d{0,2}([,.'’\s])\d{3}(\2\d{3})*)$/.test(typed);
  const value = Number(typed.replace(/\D/g, ''));
  if (!isWhole || value < 1) return { problem: 'Enter a whole number of 1 or more' };
  return Number.isSafeInteger(value) ? { value } : { problem: 'This number is too large' };
};
