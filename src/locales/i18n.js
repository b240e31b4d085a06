import { createInstance } from 'i18next';
import account from './en/account.json';
import bookPdf from './en/bookPdf.json';
import common from './en/common.json';
import compare from './en/compare.json';
import diagram from './en/diagram.json';
import deadlines from './en/deadlines.json';
import documents from './en/documents.json';
import records from './en/records.json';
import rooms from './en/rooms.json';
import search from './en/search.json';
import shares from './en/shares.json';
import sync from './en/sync.json';
import tasks from './en/tasks.json';

const english = {
  account,
  bookPdf,
  common,
  compare,
  diagram,
  deadlines,
  documents,
  records,
  rooms,
  search,
  shares,
  sync,
  tasks,
  changes: { ...records.changes, ...tasks.changes, ...rooms.changes },
};

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: english, rules: {} } },
  // React never reads text as markup.
  interpolation: { escapeValue: false },
  initAsync: false,
});

i18n.init();

export const t = (...args) => i18n.t(...args);

export default i18n;
