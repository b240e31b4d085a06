import { DateTime } from 'luxon';

// Codes whose own spelling would not do as their label.
const LABELS = new Map([
  ['admin', 'Administrator'],
  ['external', 'Data room participant'],
  ['bylaws', 'By-laws'],
  ['LLC', 'LLC'],
  ['portal', 'Admin portal'],
  ['displayName', 'Name'],
  ['personName', 'Name'],
  ['email', 'E-mail'],
  ['contactEmail', 'Contact e-mail'],
  ['level', 'Access'],
  ['docDate', 'Document date'],
  ['startOn', 'Start date'],
  ['endOn', 'End date'],
  ['ref', 'Desktop reference'],
]);

/** "changes_requested" and "legalName" become "Changes requested" and "Legal name". */
export const labelOf = (code) =>
  LABELS.get(code) ??
  code
    .replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/^./, (letter) => letter.toUpperCase());

export const choicesOf = (codes) => codes.map((code) => [code, labelOf(code)]);

/** Joins what there is of a line's parts: "Officer · Alder Inc." */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

const counts = new Intl.NumberFormat('en');

export const formatCount = (count) => counts.format(count);

/** "1 entity", "1,200 entities" */
export const countOf = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** "14 Mar 2011" */
export const formatDate = (date) =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('d LLL yyyy');

/** "31 December", from MM-DD. */
export const formatMonthDay = (monthDay) =>
  DateTime.fromISO(`2000-${monthDay}`, { zone: 'utc', locale: 'en' }).toFormat('d LLLL');

/** "14 Mar 2011, 9:42 a.m." */
export const formatMoment = (moment, zone) => {
  const time = DateTime.fromJSDate(new Date(moment), { zone }).setLocale('en');
  return `${time.toFormat('d LLL yyyy, h:mm')} ${time.hour < 12 ? 'a.m.' : 'p.m.'}`;
};

/** "New York (America)" */
export const timeZoneName = (zone) => {
  const [region, ...places] = zone.replaceAll('_', ' ').split('/');
  return places.length > 0 ? `${places.reverse().join(', ')} (${region})` : region;
};
