import { DateTime } from 'luxon';
import { t } from './i18n.js';

const formatDay = (date, format) =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat(t(`common.format.${format}`));

/** "14 March 2011" */
export const formatDate = (date) => formatDay(date, 'date');

/** "14 Mar 2011" */
export const formatShortDate = (date) => formatDay(date, 'shortDate');

/** "31 December", from MM-DD. */
export const formatMonthDay = (monthDay) => formatDay(`2000-${monthDay}`, 'monthDay');

// A moment is an ISO timestamp or milliseconds, and is shown in the device's own time zone.
const local = (moment) => DateTime.fromJSDate(new Date(moment)).setLocale('en');

/** The day of a moment: "14 March 2011". */
export const formatLocalDate = (moment) => formatDate(local(moment).toISODate());

const daysAgo = (moment) =>
  Math.round(DateTime.now().startOf('day').diff(local(moment).startOf('day'), 'days').days);

/** "9:42 a.m." */
export const formatTime = (moment) => {
  const time = local(moment);
  return time.toFormat(t(time.hour < 12 ? 'common.format.morning' : 'common.format.afternoon'));
};

const withDay = (moment, day = formatShortDate(local(moment).toISODate())) =>
  t('common.format.moment', { day, time: formatTime(moment) });

/** "Today, 9:42 a.m." */
export const formatMoment = (moment) => {
  const named = ['common.today', 'common.yesterday'][daysAgo(moment)];
  return withDay(moment, named && t(named));
};

/** The time alone if it is today's, and otherwise with its date. */
export const formatRecent = (moment) =>
  daysAgo(moment) === 0 ? formatTime(moment) : withDay(moment);

const counts = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export const formatCount = (count) => counts.format(count);

export const formatBytes = (bytes) => {
  const kilobytes = bytes / 1024;
  if (kilobytes < 1024) return t('common.format.kilobytes', { size: Math.ceil(kilobytes) });
  return t('common.format.megabytes', { size: formatCount(kilobytes / 1024) });
};

/** Joins what there is of a line's parts: "Ontario · Corporation". */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
