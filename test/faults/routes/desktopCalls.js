import { randomUUID } from 'node:crypto';
import { RESOURCES } from '../../../backend/controllers/desktop/resources.js';
import { desktopName } from '../../../backend/services/desktop/refService.js';
import { createWorkflow } from '../../../backend/services/workflows/workflowService.js';
import { newEmail } from './accountCalls.js';
import { ANY_KEY, ANYONE, OWN_KEY } from './groups.js';
import { addRecord, recordFields } from './recordCalls.js';

const REFS = {
  clientId: 'client',
  entityId: 'entity',
  shareClassId: 'class',
  toHolderId: 'holder',
  documentId: 'paper',
};

export const addWorkflow = ({ firm }) => firm.run(createWorkflow, { name: 'Secret workflow' });

/** What is no minute-book record: the `body` of a PUT, and how to `add` one that has no reference. */
const OTHERS = {
  users: {
    body: () => ({
      email: newEmail(),
      displayName: 'Nova',
      role: 'attorney',
      mobile: '+14165550123',
      disabled: true,
    }),
    add: ({ firm }) => firm.addMember('Secret member'),
  },
  clients: {
    body: () => ({ name: 'Birch Group', contactEmail: newEmail() }),
    add: ({ firm }) => firm.addClient('Secret client'),
  },
  workflows: { body: () => ({ name: 'Annual review', onTablet: true }), add: addWorkflow },
  workflowSteps: {
    body: () => ({
      workflowRef: 'closing',
      documentRef: 'paper',
      assigneeRef: 'attorney',
      kind: 'review',
      dueOn: '2099-01-08',
    }),
  },
};

const bodyOf = (world, collection) =>
  OTHERS[collection]?.body() ??
  Object.fromEntries(
    Object.entries(recordFields(world)[collection]).map(([field, value]) => [
      desktopName(field),
      REFS[field] ?? value,
    ]),
  );

const put = (world, collection) =>
  world.desktop.api.put(`${RESOURCES[collection].path}/${randomUUID()}`, bodyOf(world, collection));

const existing = (collection, request) => async (world) => ({
  ...request,
  params: { ref: (await put(world, collection)).ref, ...request?.params },
});

const resourceCalls = ({ collection, path, parent, alwaysHasRef, canDelete }) => {
  const query = parent && { [desktopName(parent)]: REFS[parent] };
  const created = (world) => ({ params: { ref: randomUUID() }, body: bodyOf(world, collection) });
  const updated = (world) => existing(collection, { body: bodyOf(world, collection) })(world);
  const linked = async (world) => {
    const { id } = await (OTHERS[collection]?.add ?? addRecord)(world, collection);
    return { params: { ref: randomUUID() }, body: { id } };
  };
  // References are each firm's own, so another firm's key lists and makes only what needs none.
  return [
    [`GET /desktop${path}`, parent ? OWN_KEY : ANY_KEY, () => ({ query })],
    [`GET /desktop${path}/:ref`, OWN_KEY, existing(collection)],
    [`PUT /desktop${path}/:ref`, parent || alwaysHasRef ? OWN_KEY : ANY_KEY, created],
    canDelete && [`PUT /desktop${path}/:ref`, OWN_KEY, updated],
    canDelete && [`DELETE /desktop${path}/:ref`, OWN_KEY, existing(collection)],
    !alwaysHasRef && [`PUT /desktop${path}/:ref/link`, OWN_KEY, linked],
  ].filter(Boolean);
};

export const approve = ({ firm, document }, step) =>
  firm.attorney.api.post(`/workflow-steps/${step.id}/submit`, {
    decision: 'approved',
    documentVersion: document.version,
  });

const decided = async (world) => {
  const step = await put(world, 'workflowSteps');
  await approve(world, step);
  return { params: { ref: step.ref } };
};

const COMMENT = {
  params: { commentRef: 'first' },
  body: { authorName: 'Clerk', text: 'Secret note', at: '2026-03-14T09:30:00Z' },
};
const VERDICT = { body: { decision: 'approved', comment: 'Secret reasons' } };
const VOIDING = { body: { reason: 'A mistake' } };

const lastCursor = async ({ desktop }) => ({
  query: { cursor: (await desktop.api.get('/changes')).cursor },
});

export const DESKTOP_CALLS = [
  ['GET /desktop/openapi.json', ANYONE],
  ...Object.values(RESOURCES).flatMap(resourceCalls),
  [
    'PUT /desktop/clients/:ref/access/:memberRef',
    OWN_KEY,
    existing('clients', { params: { memberRef: 'reader' }, body: { level: 'read' } }),
  ],
  ['POST /desktop/share-transactions/:ref/void', OWN_KEY, existing('shareTransactions', VOIDING)],
  ['GET /desktop/documents/:ref/file', OWN_KEY, existing('documents', { query: { version: 1 } })],
  ['PUT /desktop/steps/:ref/comments/:commentRef', OWN_KEY, existing('workflowSteps', COMMENT)],
  ['POST /desktop/steps/:ref/withdraw', OWN_KEY, existing('workflowSteps')],
  ['POST /desktop/steps/:ref/complete', OWN_KEY, existing('workflowSteps', VERDICT)],
  ['POST /desktop/steps/:ref/acknowledge', OWN_KEY, decided],
  ['GET /desktop/decisions', ANY_KEY],
  ['GET /desktop/changes', ANY_KEY],
  ['GET /desktop/changes', ANY_KEY, lastCursor],
];
