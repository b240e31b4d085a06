import { createApiKey } from '../../../backend/services/desktop/apiKeyService.js';
import { openRoom } from '../../support/rooms.js';
import { newEmail } from './accountCalls.js';
import { addWorkflow, approve } from './desktopCalls.js';
import { ANY_PORTAL, OWN_PORTAL } from './groups.js';
import { about, addRecord } from './recordCalls.js';

const SHEET = Buffer.from('Legal name,Jurisdiction\nSecret Imports Ltd.,Ontario\n');

const firstPage = () => ({ query: { q: '', page: 1, show: undefined } });
const form = (body) => (world) => ({ body: typeof body === 'function' ? body(world) : body });
const idOfPage = ({ path }) => ({ id: path.split('/').at(-1) });

const theClient = ({ client }) => client;
const theAttorney = ({ firm }) => firm.attorney;
const theDocument = ({ document }) => document;
const addMember = ({ firm }) => firm.addMember('Secret member');
const addClient = ({ firm }) => firm.addClient('Secret client');
const addKey = ({ firm }) => firm.run(createApiKey, { name: 'Secret key' });

const addRoomOwner = async ({ firm }) => {
  const attorney = await firm.addMember('Secret leaver');
  await firm.grant(attorney, firm.client, 'edit');
  await openRoom({ ...firm, attorney });
  return attorney;
};

const assignment = ({ firm }) => ({ assigneeId: firm.attorney.id, dueOn: '2099-02-02' });
const review = (world) => ({
  ...assignment(world),
  kind: 'review',
  workflowId: '',
  note: 'Please',
});
const startReview = async (world) => {
  const path = `/admin/reviews/new/documents/${world.document.id}`;
  return idOfPage(await world.callers.portal.post(path, { ...review(world), dueOn: '2099-01-01' }));
};
const decideReview = async (world) => approve(world, await startReview(world));

const stageImport = async (world) => {
  const path = `/admin/import/${(await addClient(world)).id}`;
  const page = await world.callers.portal.post(path, { file: SHEET, fileName: 'Secret.csv' });
  return { ...idOfPage(page), fingerprint: page.html.match(/name="fingerprint" value="(.*?)"/)[1] };
};
const confirmation = (_world, { fingerprint }) => ({ body: { fingerprint } });

const restoring = async (world) => {
  const { id } = await addRecord(world, 'officers');
  await world.firm.attorney.api.delete(`/officers/${id}?baseVersion=1`);
  return { body: { collection: 'officers', id } };
};

const PERIOD = {
  startOn: '2020-01-01',
  endOn: '2099-01-01',
  collection: 'entities',
  action: 'create',
};
const anyEvents = () => ({ query: PERIOD });
const eventsOf = (field, record) => (world) => ({
  query: { [field]: record(world).id, olderThan: 99 },
});

const PROFILE = { displayName: 'Nova', role: 'attorney', mobile: '+14165550123' };
const CLIENT = { name: 'Birch Group', contactEmail: 'contact@birch.example' };
const readAccess = (record) => form((world) => ({ id: record(world).id, level: 'read' }));
const heir = form(({ callers }) => ({ toUserId: callers.colleague.id }));

export const PORTAL_CALLS = [
  ...['', '/settings', '/members/new', '/clients/new', '/workflows', '/keys'].map((page) => [
    `GET /admin${page}`,
    ANY_PORTAL,
  ]),
  ...'members clients reviews reviews/new deleted audit/members audit/clients import'
    .split(' ')
    .map((list) => [`GET /admin/${list}`, ANY_PORTAL, firstPage]),
  ['POST /admin/settings', ANY_PORTAL, form({ name: 'Test LLP', timeZone: 'Europe/London' })],

  ['POST /admin/members/new', ANY_PORTAL, form(() => ({ ...PROFILE, email: newEmail() }))],
  ['GET /admin/members/:id', OWN_PORTAL, about(theAttorney)],
  ['POST /admin/members/:id', OWN_PORTAL, about(addMember, form(PROFILE))],
  ['POST /admin/members/:id/invitation', OWN_PORTAL, about(addMember)],
  ['POST /admin/members/:id/end-sessions', OWN_PORTAL, about(addMember)],
  ['POST /admin/members/:id/disable', OWN_PORTAL, about(addMember)],
  ['POST /admin/members/:id/enable', OWN_PORTAL, about(addMember)],
  ['GET /admin/members/:id/clients', OWN_PORTAL, about(theAttorney, firstPage)],
  ['POST /admin/members/:id/clients', OWN_PORTAL, about(addMember, readAccess(theClient))],
  ['GET /admin/members/:id/rooms', OWN_PORTAL, about(theAttorney, firstPage)],
  ['POST /admin/members/:id/rooms', OWN_PORTAL, about(addRoomOwner, heir)],

  ['POST /admin/clients/new', ANY_PORTAL, form(CLIENT)],
  ['GET /admin/clients/:id', OWN_PORTAL, about(theClient, firstPage)],
  ['POST /admin/clients/:id', OWN_PORTAL, about(addClient, readAccess(theAttorney))],
  ['GET /admin/clients/:id/details', OWN_PORTAL, about(theClient)],
  [
    'POST /admin/clients/:id/details',
    OWN_PORTAL,
    about(addClient, form({ ...CLIENT, baseVersion: 1 })),
  ],

  ['GET /admin/reviews/new/clients/:id', OWN_PORTAL, about(theClient, firstPage)],
  ['GET /admin/reviews/new/documents/:id', OWN_PORTAL, about(theDocument)],
  ['POST /admin/reviews/new/documents/:id', OWN_PORTAL, about(theDocument, form(review))],
  ['GET /admin/reviews/:id', OWN_PORTAL, about(startReview)],
  ['POST /admin/reviews/:id', OWN_PORTAL, about(startReview, form(assignment))],
  ['POST /admin/reviews/:id/withdraw', OWN_PORTAL, about(startReview)],
  ['POST /admin/reviews/:id/acknowledge', OWN_PORTAL, about(decideReview)],
  ['POST /admin/workflows', ANY_PORTAL, form({ name: 'Annual review' })],
  ['POST /admin/workflows/:id', OWN_PORTAL, about(addWorkflow, form({ onTablet: true }))],

  ['POST /admin/deleted', OWN_PORTAL, restoring],
  ...['GET /admin/audit', 'POST /admin/audit/export'].flatMap((route) => [
    [route, ANY_PORTAL, anyEvents],
    [route, OWN_PORTAL, eventsOf('clientId', theClient)],
    [route, OWN_PORTAL, eventsOf('userId', theAttorney)],
  ]),
  ['POST /admin/keys', ANY_PORTAL, form({ name: 'Desktop' })],
  ['POST /admin/keys/:id/revoke', OWN_PORTAL, about(addKey)],

  ['GET /admin/import/templates/:kind', ANY_PORTAL, () => ({ params: { kind: 'entities' } })],
  ['GET /admin/import/:id', OWN_PORTAL, about(theClient)],
  ['POST /admin/import/:id', OWN_PORTAL, about(theClient, form({ file: SHEET }))],
  [
    'GET /admin/import/previews/:id',
    OWN_PORTAL,
    about(stageImport, () => ({ query: { page: 1, show: 'create' } })),
  ],
  ['POST /admin/import/previews/:id', OWN_PORTAL, about(stageImport, confirmation)],
];
