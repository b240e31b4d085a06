import { addDays, todayIn } from '../../domain/dates.js';
import { makeDocx } from '../sample/officeFiles.js';
import { LOGINS } from '../sample/people.js';
import { typeset } from '../sample/typeset.js';
import {
  DIVIDEND_RESOLUTION,
  PARTNERSHIP_AMENDMENT,
  SHARE_PURCHASE_VERSIONS,
  TRANSFER_RESOLUTION,
} from './drafts.js';

const CLIENT = 'C-1042';
const ATTORNEY = 'U-217';
const HOUR_MS = 3_600_000;

const ENTITIES = {
  'E-5001': 'Harrowgate Holdings Inc.',
  'E-5004': 'Harrowgate Marine Ltd.',
  'E-5007': 'Tidewater Ports LP',
};

const WORKFLOWS = {
  closing: { name: 'Closing approvals', onTablet: true },
  drafting: { name: 'Draft review', onTablet: true },
  maintenance: { name: 'Corporate maintenance', onTablet: true },
  billing: { name: 'Pre-bill approval', onTablet: false },
};

// A comment is [hours ago, author, text].
const STEPS = {
  'S-8801': {
    step: { workflowRef: 'closing', kind: 'approval', documentRef: 'D-30117' },
    dueIn: 1,
    document: { entityRef: 'E-5004', category: 'agreement', title: 'Share Purchase Agreement' },
    versions: SHARE_PURCHASE_VERSIONS,
    comments: [
      [22, 'Noor Haddad', 'The buyer’s turn is in. Only Article 7 moved.'],
      [3, 'Declan Moreau', 'No tax concerns with this version.'],
    ],
  },
  'S-8802': {
    step: { workflowRef: 'drafting', kind: 'review', documentRef: 'D-30121' },
    dueIn: 3,
    document: { entityRef: 'E-5004', category: 'resolution', title: 'Consent to share transfer' },
    versions: [TRANSFER_RESOLUTION],
    isWord: true,
    comments: [[5, 'Noor Haddad', 'My changes are tracked. The consent now waits for Closing.']],
  },
  'S-8794': {
    step: { workflowRef: 'maintenance', kind: 'approval', documentRef: 'D-30098' },
    dueIn: -1,
    document: { entityRef: 'E-5001', category: 'resolution', title: 'Declaration of dividend' },
    versions: [DIVIDEND_RESOLUTION],
    comments: [[70, 'Wen Sutherland', 'The solvency certificate is signed and on file.']],
  },
  'S-8809': {
    step: { workflowRef: 'drafting', kind: 'review', documentRef: 'D-30125' },
    dueIn: 9,
    document: { entityRef: 'E-5007', category: 'agreement', title: 'Second amendment' },
    versions: [PARTNERSHIP_AMENDMENT],
    comments: [],
  },
};

// The sample firm was not made by the desktop, which therefore gives its records references first.
const linkSampleFirm = async (call) => {
  const link = async (path, ref, isIt, query = '') => {
    const { id } = (await call('GET', path + query)).items.find(isIt);
    await call('PUT', `${path}/${ref}/link`, { id });
  };
  await link('/members', ATTORNEY, ({ email }) => email === LOGINS.attorney.email);
  await link('/clients', CLIENT, ({ name }) => name === 'Harrowgate Group');
  for (const [ref, name] of Object.entries(ENTITIES)) {
    await link('/entities', ref, ({ legalName }) => legalName === name, `?clientRef=${CLIENT}`);
  }
};

const fileOf = async (title, paragraphs, isWord) =>
  isWord
    ? new File([makeDocx(paragraphs, { header: 'Draft for review' })], `${title}.docx`)
    : new File([await typeset(title, paragraphs)], `${title}.pdf`);

const handOver = async (call, ref, { step, dueIn, document, versions, isWord, comments }) => {
  const today = todayIn('America/Toronto');
  for (const paragraphs of versions) {
    const file = await fileOf(document.title, paragraphs, isWord);
    await call('PUT', `/documents/${step.documentRef}`, { ...document, docDate: today, file });
  }
  await call('PUT', `/steps/${ref}`, {
    ...step,
    assigneeRef: ATTORNEY,
    dueOn: addDays(today, dueIn),
  });
  for (const [index, [hoursAgo, authorName, text]] of comments.entries()) {
    const at = new Date(Date.now() - hoursAgo * HOUR_MS);
    await call('PUT', `/steps/${ref}/comments/${index + 1}`, { authorName, text, at });
  }
};

/** Hands the sample attorney her tasks, unless that was done on an earlier run. */
export const handOverSampleSteps = async (call) => {
  if ((await call('GET', '/steps')).items.length > 0) return;
  await linkSampleFirm(call);
  for (const [ref, workflow] of Object.entries(WORKFLOWS)) {
    await call('PUT', `/workflows/${ref}`, workflow);
  }
  for (const [ref, plan] of Object.entries(STEPS)) await handOver(call, ref, plan);
};
