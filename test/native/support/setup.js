import { rmSync } from 'node:fs';
import { installNativeModules } from '../standIns/nativeModules.js';
import { system } from '../standIns/system.js';
import { quit } from './app.js';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: JSON.parse(process.env.SAMPLE).url } },
}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = require('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (count) => randomBytes(count) };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Node has these, and Hermes cannot be counted on for them.
const NOT_IN_HERMES = [
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];
for (const [owner, names] of NOT_IN_HERMES) for (const name of names) delete owner[name];

// The app updates by itself as replies arrive, and tests wait for what it shows.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

installNativeModules();

// Any warning fails its test, except these from the navigation and toast libraries.
const EXPECTED = /^(InteractionManager|SafeAreaView) has been deprecated/;
const complaints = [];
for (const level of ['warn', 'error']) {
  console[level] = (...words) => EXPECTED.test(words[0]) || complaints.push(words.join(' '));
}

beforeEach(() => system.reset());

afterEach(async () => {
  await quit();
  rmSync(system.disk, { recursive: true });
  expect(complaints.splice(0)).toEqual([]);
});
