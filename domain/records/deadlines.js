import { addDays, compareDates } from '../dates.js';

export const DEADLINE_DAYS = 30;

/** The filings that are overdue or due within 30 days of `today`, the earliest first. */
export const deadlinesAmong = (filings, today) => {
  const lastDay = addDays(today, DEADLINE_DAYS);
  return filings
    .filter(({ dueOn, filedOn }) => !filedOn && dueOn <= lastDay)
    .sort((a, b) => compareDates(a.dueOn, b.dueOn) || (a.id < b.id ? -1 : 1));
};

const DAY_MS = 24 * 60 * 60 * 1000;

/** Negative for a date that has passed. */
export const daysUntil = (date, today) => (Date.parse(date) - Date.parse(today)) / DAY_MS;
