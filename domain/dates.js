import { DateTime } from 'luxon';

// Calendar dates are YYYY-MM-DD strings everywhere, so they compare with < and have no time zone.
export const END_OF_TIME = '9999-12-31';

const day = (date) => DateTime.fromISO(date, { zone: 'utc' });

export const isCalendarDate = (value) => /^[1-9]\d{3}-\d\d-\d\d$/.test(value) && day(value).isValid;

// 2000 is a leap year, so 02-29 passes.
export const isMonthDay = (value) => isCalendarDate(`2000-${value}`);

export const todayIn = (timeZone, now = Date.now()) =>
  DateTime.fromMillis(now, { zone: timeZone }).toISODate();

export const addDays = (date, days) => day(date).plus({ days }).toISODate();

export const compareDates = (a, b) => Number(a > b) - Number(a < b);
