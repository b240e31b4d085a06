import { iso31661 } from 'iso-3166';
import { groupBy } from '../lists.js';
import { isJurisdiction, JURISDICTION_CODES, namesOfPlace } from '../records/jurisdictions.js';
import { OTHER_PLACE_NAMES } from '../records/otherPlaceNames.js';
import { fold } from '../text.js';

// Known by name or postal code alone. The territories of the United States go by their own codes.
const WELL_KNOWN_STATE = /^(US-(?!AS|GU|MP|PR|UM|VI)|CA-|AU-|GB-(EAW|NIR|SCT))/;
// Known beside their country's name. Elsewhere companies are national: "Paris, France" is France.
const OTHER_STATE = /^(AE|BR|CH|DE|IN|MX)-/;
// Here the country alone means a federal charter, so a town or a misspelt state cannot stand for it.
const NEEDS_STATE = ['US', 'CA'];

// Places with their own company law that are often written with another country's name.
const TERRITORIES = {
  CN: ['HK', 'MO', 'TW'],
  GB: ['AI', 'BM', 'GG', 'GI', 'IM', 'JE', 'KY', 'TC', 'VG'],
  NL: ['AW', 'CW', 'SX'],
  US: ['AS', 'GU', 'MP', 'PR', 'VI'],
};

// Written after a place, these add nothing to it.
const REGIONS = ['sar', 'channelislands', 'bwi', 'britishwestindies', 'netherlandsantilles'];
const STYLE =
  /^(state|commonwealth|province|canton|(federal)?republic|kingdom|grandduchy)of|state$/;

const keyOf = (name) =>
  fold(name)
    .replace(/&/g, 'and')
    .replace(/\bst\b(?=.*\w)/g, 'saint')
    .replace(/\bthe\b|[^\p{L}\d?]/gu, '');

const indexOf = (places) => groupBy(places, ({ name }) => keyOf(name));

const named = (code, names) => names.map((name) => ({ code, name }));

const STANDING_ALONE = indexOf([
  ...iso31661.flatMap(({ alpha2, name }) => named(alpha2, [alpha2, name, ...namesOfPlace(alpha2)])),
  ...JURISDICTION_CODES.filter((code) => WELL_KNOWN_STATE.test(code)).flatMap((code) =>
    named(code, [code.slice(3), ...namesOfPlace(code)]),
  ),
  ...Object.entries(OTHER_PLACE_NAMES).flatMap(([code, names]) => named(code, names)),
]);

const BESIDE_COUNTRY = indexOf(
  JURISDICTION_CODES.filter((code) => OTHER_STATE.test(code)).flatMap((code) =>
    named(code, namesOfPlace(code)),
  ),
);

const lookUp = (index, key) =>
  (index.get(key) ?? index.get(key.replace(STYLE, '')))?.map(({ code }) => code);

const liesIn = (code, wider) =>
  code === wider || code.startsWith(`${wider}-`) || TERRITORIES[wider]?.includes(code);

const partsOf = (text) =>
  text
    .replace(/washington,(?= ?d\.?c\b)/i, '')
    .split(/[,()]| [-–] | (?=U\.?S\.?A\.?$)/i)
    .map(keyOf)
    .filter((key) => key && !REGIONS.includes(key));

/** The places that fit every part of "Brockville, Ontario, Canada" or "(USA) Delaware". */
const placesFittingParts = (text) => {
  const parts = partsOf(text);
  // Two letters after a town could be any country's province: "Geneva, GE" is not in Georgia.
  const isAnchor = (key) => /...|^u[ks]$/.test(key) && lookUp(STANDING_ALONE, key);
  if (!parts.some(isAnchor)) return [];

  const meanings = parts.map((key) => lookUp(STANDING_ALONE, key) ?? lookUp(BESIDE_COUNTRY, key));
  const towns = meanings.findIndex(Boolean);
  const places = meanings.slice(towns);
  if (!places.every(Boolean)) return [];
  return places
    .flat()
    .filter((code) => places.every((codes) => codes.some((wider) => liesIn(code, wider))))
    .filter((code) => towns === 0 || !NEEDS_STATE.includes(code));
};

/** A name that reads as this place and no other. */
const plainName = (code) =>
  `“${namesOfPlace(code).find((name) => new Set(lookUp(STANDING_ALONE, keyOf(name))).size === 1)}”`;

const asCode = (text) => text.toUpperCase().replace(/ ?[-‑–] ?/, '-');

/** Whoever writes only ISO codes, "US-DE" among them, means Germany by "DE". */
export const areIsoCodes = (texts) => {
  const codes = texts.map(asCode);
  return codes.every(isJurisdiction) && codes.some((code) => code.includes('-'));
};

/** The jurisdiction's code as `{value}`, or a `{problem}`. It never picks the likelier of two. */
export const readPlace = (text, amongIsoCodes = false) => {
  const code = asCode(text);
  if (isJurisdiction(code) && (amongIsoCodes || code.includes('-'))) return { value: code };

  const fitting = [...new Set(lookUp(STANDING_ALONE, keyOf(text)) ?? placesFittingParts(text))];
  if (fitting.length === 1) return { value: fitting[0] };
  if (fitting.length === 0) {
    return {
      problem:
        'This is not a known place of incorporation. Write a state, province or country, like Delaware, or its ISO code, like US-DE.',
    };
  }
  return {
    problem: `This could be more than one place. Write ${fitting.map(plainName).join(' or ')}.`,
  };
};
