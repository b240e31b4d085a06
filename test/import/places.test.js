import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areIsoCodes, readPlace } from '../../domain/import/places.js';
import {
  isJurisdiction,
  JURISDICTION_CODES,
  jurisdictionName,
  searchJurisdictions,
} from '../../domain/records/jurisdictions.js';
import { OTHER_PLACE_NAMES } from '../../domain/records/otherPlaceNames.js';

test('a place is read as people write it', () => {
  const spellings = {
    'US-DE': ['us-de', 'DELAWARE', 'State of Delaware', 'Delaware (US)', 'Dover, DE U.S.A.'],
    'US-GA': ['Georgia, United States', 'State of Georgia', 'Atlanta, Georgia, USA'],
    'US-DC': ['Washington, D.C.', 'Washington, DC, USA', 'District of Columbia'],
    'US-NY': ['NY', 'N.Y.', 'New York, New York'],
    'US-KY': ['Commonwealth of Kentucky', 'KY, USA'],
    'CA-ON': ['Ontario', 'ON', 'London, Ontario', 'Province of Ontario', 'Canada - Ontario'],
    'CA-QC': ['Québec'],
    'GB-EAW': ['England & Wales', 'England', 'London, England, UK'],
    'CH-ZG': ['Zug, Switzerland', 'Canton of Zug'],
    CA: ['Canada', 'Canada (Federal)'],
    KY: ['the Cayman Islands', 'George Town, Grand Cayman, B.W.I.'],
    JE: ['St Helier, Jersey, Channel Islands', 'Jersey, UK'],
    VG: ['B.V.I.', 'Virgin Islands (British)', 'Virgin Islands, UK'],
    HK: ['Hong Kong, China', 'Hongkong'],
    PR: ['Puerto Rico, USA', 'PR'],
    TW: ['Republic of China'],
    GE: ['Republic of Georgia'],
    FR: ['Lyon, France', 'FR'],
    MX: ['Mexico, Mexico'],
  };
  for (const [value, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.deepEqual(readPlace(text), { value }, text);
  }
});

test('what fits two places is refused, with a spelling for each that is then accepted', () => {
  const rivals = {
    Georgia: ['GE', 'US-GA'],
    'Atlanta, Georgia': ['GE', 'US-GA'],
    CA: ['CA', 'US-CA'],
    DE: ['DE', 'US-DE'],
    KY: ['KY', 'US-KY'],
    NL: ['CA-NL', 'NL'],
    WA: ['AU-WA', 'US-WA'],
    Congo: ['CD', 'CG'],
    'Virgin Islands': ['VG', 'VI'],
    'St. Martin': ['MF', 'SX'],
  };
  for (const [text, codes] of Object.entries(rivals)) {
    const offered = [...readPlace(text).problem.matchAll(/“(.+?)”/g)];
    assert.deepEqual(offered.map(([, name]) => readPlace(name).value).sort(), codes, text);
  }
});

test('a misspelt, contradictory or incomplete place is not guessed', () => {
  for (const text of [
    'Delawre',
    'Delawre, USA',
    'Toronto, Canada',
    'Delaware, Nevada',
    'Ontario, United States',
    'Geneva, GE',
    'Milan, MI',
    'Nevada (formerly Delaware)',
    'Delaware?',
    'US-XX',
    'constructor',
    '...',
  ]) {
    assert.match(readPlace(text).problem ?? '', /not a known place/, text);
  }
});

test('two letters are a country only in a column that is ISO codes throughout', () => {
  assert.equal(areIsoCodes(['US-DE', 'KY', 'ca']), true);
  assert.equal(areIsoCodes(['DE', 'KY', 'CA']), false);
  assert.equal(areIsoCodes(['CA-ON', 'NY', 'DE']), false);
  assert.equal(areIsoCodes(['US-DE', 'Delaware', 'DE']), false);
  assert.deepEqual(readPlace('KY', true), { value: 'KY' });
});

test('no name that the app shows is read as another country', () => {
  for (const code of JURISDICTION_CODES.filter(
    (other) => !/^(CN-(HK|MO)|NL-(AW|CW|SX)|US-(AS|GU|MP|PR|UM|VI))$/.test(other),
  )) {
    const { value = code } = readPlace(jurisdictionName(code));
    assert.equal(value.slice(0, 2), code.slice(0, 2), jurisdictionName(code));
  }
});

test('every other name belongs to a jurisdiction', () => {
  assert.deepEqual(
    Object.keys(OTHER_PLACE_NAMES).filter((code) => !isJurisdiction(code)),
    [],
  );
});

test('a jurisdiction is shown by a name that cannot be mistaken', () => {
  assert.deepEqual(['KY', 'US-KY', 'US-GA', 'GB-EAW', 'DE-HE'].map(jurisdictionName), [
    'Cayman Islands',
    'Kentucky',
    'Georgia, United States',
    'England and Wales',
    'Hessen, Germany',
  ]);
});

test('with nothing typed, the picker offers every place once, the commonest first', () => {
  const codes = searchJurisdictions('');
  assert.equal(codes[0], 'US-DE');
  for (const code of ['CA-ON', 'GB-EAW', 'KY']) assert.ok(codes.indexOf(code) < 7, code);
  assert.deepEqual([...codes].sort(), [...JURISDICTION_CODES].sort());
});

test('the picker puts the likeliest match first', () => {
  const firsts = {
    del: 'US-DE',
    'england & w': 'GB-EAW',
    québec: 'CA-QC',
    bvi: 'VG',
    uk: 'GB',
    ny: 'US-NY',
    'us-ky': 'US-KY',
    jersey: 'JE',
    india: 'IN',
    hessen: 'DE-HE',
  };
  for (const [query, code] of Object.entries(firsts)) {
    assert.equal(searchJurisdictions(query)[0], code, query);
  }
  assert.deepEqual(searchJurisdictions('ky').slice(0, 2), ['KY', 'US-KY']);
  assert.deepEqual(searchJurisdictions('%%'), []);
});
