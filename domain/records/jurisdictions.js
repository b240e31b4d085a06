import { iso31661, iso31662 } from 'iso-3166';
import { fold } from '../text.js';
import { OTHER_PLACE_NAMES } from './otherPlaceNames.js';

// Where ISO's formal name is not the one that lawyers use.
const EVERYDAY_NAMES = {
  BN: 'Brunei',
  BO: 'Bolivia',
  CD: 'Democratic Republic of the Congo',
  FM: 'Micronesia',
  GB: 'United Kingdom',
  IR: 'Iran',
  KP: 'North Korea',
  KR: 'South Korea',
  LA: 'Laos',
  MD: 'Moldova',
  NL: 'Netherlands',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VE: 'Venezuela',
  VG: 'British Virgin Islands',
  VI: 'U.S. Virgin Islands',
  VN: 'Vietnam',
  'AE-AZ': 'Abu Dhabi',
  'AE-DU': 'Dubai',
  'AE-RK': 'Ras Al Khaimah',
  'AE-SH': 'Sharjah',
  'CN-BJ': 'Beijing',
  'CN-SH': 'Shanghai',
  'MY-15': 'Labuan',
};

// These countries' states and provinces are known without the country's name, Georgia aside.
const SELF_EXPLANATORY = /^(US-(?!GA)|CA-|AU-|GB-(EAW|ENG|NIR|SCT|WLS))/;

const PLACE_NAMES = new Map([
  ...iso31661.map(({ alpha2, name }) => [alpha2, name]),
  ...iso31662.map(({ code, name }) => [code, name]),
  ...Object.entries(EVERYDAY_NAMES),
]);

const standsAlone = (code) => code.length === 2 || SELF_EXPLANATORY.test(code);

export const JURISDICTION_CODES = [...PLACE_NAMES.keys()];

export const isJurisdiction = (code) => PLACE_NAMES.has(code);

/** "Delaware", "Cayman Islands", "Hessen, Germany". */
export const jurisdictionName = (code) =>
  standsAlone(code)
    ? PLACE_NAMES.get(code)
    : `${PLACE_NAMES.get(code)}, ${PLACE_NAMES.get(code.slice(0, 2))}`;

/** Every name of a place, without its country's. */
export const namesOfPlace = (code) => [PLACE_NAMES.get(code), ...(OTHER_PLACE_NAMES[code] ?? [])];

const COMMONEST = `US-DE US-NY CA-ON CA GB-EAW KY VG US-CA US-NV US-TX US-FL CA-BC CA-AB CA-QC
  BM JE LU NL IE DE FR CH SG HK AU US GB`.split(/\s+/);

const wordsOf = (text) =>
  fold(text)
    .replace(/&/g, ' and ')
    .replace(/[.']/g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const byName = (a, b) => Number(a.names[0] > b.names[0]) - Number(a.names[0] < b.names[0]);

const entryFor = (code) => ({
  code,
  names: [jurisdictionName(code), ...(OTHER_PLACE_NAMES[code] ?? [])].map(wordsOf),
});

const buildSearchIndex = () => [
  ...COMMONEST.map(entryFor),
  ...JURISDICTION_CODES.filter((code) => !COMMONEST.includes(code))
    .map(entryFor)
    .sort(byName),
];

let searchIndex;

/** Codes whose name holds the query, likeliest first. Of equals, the commonest places lead. */
export const searchJurisdictions = (query) => {
  searchIndex ??= buildSearchIndex();
  const wanted = wordsOf(query);
  const wantedCode = query.trim().toUpperCase();
  if (wantedCode && !wanted) return [];

  const closenessTests = [
    ({ code, names }) =>
      code === wantedCode ||
      names.includes(wanted) ||
      (standsAlone(code) && code.endsWith(`-${wantedCode}`)),
    ({ names }) => names.some((name) => name.startsWith(wanted)),
    ({ names }) => names.some((name) => name.includes(wanted)),
  ];
  return searchIndex
    .map((entry) => ({
      code: entry.code,
      isMinor: !standsAlone(entry.code),
      distance: closenessTests.findIndex((passes) => passes(entry)),
    }))
    .filter(({ distance }) => distance >= 0)
    .sort((a, b) => a.isMinor - b.isMinor || a.distance - b.distance)
    .map(({ code }) => code);
};
