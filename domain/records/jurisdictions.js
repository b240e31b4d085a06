import { iso31661, iso31662 } from 'iso-3166';
import { fold } from '../text.js';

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

let searchIndex;

/** Codes whose name holds the query, likeliest first. */
export const searchJurisdictions = (query) => {
  searchIndex ??= JURISDICTION_CODES.map((code) => ({ code, name: fold(jurisdictionName(code)) }));
  const wanted = fold(query).trim().replace('&', 'and');
  const rank = ({ code, name }) => (standsAlone(code) ? 0 : 2) + (name.startsWith(wanted) ? 0 : 1);
  return searchIndex
    .filter(({ code, name }) => name.includes(wanted) || code.toLowerCase() === wanted)
    .sort((a, b) => rank(a) - rank(b) || (a.name < b.name ? -1 : 1))
    .map(({ code }) => code);
};
