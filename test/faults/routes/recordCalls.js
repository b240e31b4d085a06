import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '../../../domain/records/collections.js';
import { ATTORNEY, EDITORS, READERS, SIGNED_IN } from './groups.js';

const DAY = '2020-06-01';

/** By collection, every field of a new record. */
export const recordFields = ({ client, entity, holder, shareClass, document, file }) => ({
  entities: {
    clientId: client.id,
    legalName: 'Secret Marine Ltd.',
    jurisdiction: 'CA-ON',
    type: 'corporation',
    status: 'active',
    incorporatedOn: DAY,
    registeredOffice: '1 Quay Street',
    fiscalYearEnd: '12-31',
  },
  officers: { entityId: entity.id, personName: 'Secret', role: 'other', startOn: DAY, endOn: DAY },
  holders: {
    clientId: client.id,
    holderType: 'entity',
    holderName: 'Secret',
    holderEntityId: null,
  },
  shareClasses: {
    entityId: entity.id,
    name: 'Secret preferred',
    votingRights: true,
    votesPerShare: 10,
    rightsSummary: 'Ten votes',
    effectiveOn: DAY,
  },
  shareTransactions: {
    entityId: entity.id,
    shareClassId: shareClass.id,
    kind: 'issue',
    fromHolderId: null,
    toHolderId: holder.id,
    shares: 5,
    effectiveOn: DAY,
  },
  filings: {
    entityId: entity.id,
    authority: 'Secret registry',
    formCode: '22',
    dueOn: DAY,
    filedOn: null,
    documentId: document.id,
  },
  documents: { entityId: entity.id, category: 'other', title: 'Secret', docDate: DAY, file },
});

export const addRecord = (world, collection) =>
  world.firm.attorney.api.post(COLLECTIONS[collection].path, recordFields(world)[collection]);

/** A request for the record that `make` gives or creates, with what `more` adds to it. */
export const about = (make, more) => async (world) => {
  const record = await make(world);
  return { params: { id: record.id }, ...(await more?.(world, record)) };
};

const collectionCalls = ([collection, { path, parent, editable }]) => {
  const fields = (world) => recordFields(world)[collection];
  const added = (more) => about((world) => addRecord(world, collection), more);
  const edit = (world) => {
    const changes = Object.entries(fields(world)).filter(([field]) => field in editable);
    return { body: { ...Object.fromEntries(changes), baseVersion: 1, restore: false } };
  };
  const listed = async (world) => {
    const { id, [parent]: parentId } = await addRecord(world, collection);
    await addRecord(world, collection);
    return { query: { [parent]: parentId, after: id } };
  };
  return [
    [`GET ${path}`, READERS, listed],
    [`GET ${path}/:id`, READERS, added()],
    [`POST ${path}`, EDITORS, (world) => ({ body: { id: randomUUID(), ...fields(world) } })],
    editable && [`PATCH ${path}/:id`, EDITORS, added(edit)],
    editable && [`DELETE ${path}/:id`, EDITORS, added(() => ({ query: { baseVersion: 1 } }))],
  ].filter(Boolean);
};

const theClient = about(({ client }) => client);
const theDocument = (more) => about(({ document }) => document, more);
export const firstVersion = () => ({ query: { version: 1 } });
export const bothVersions = () => ({ query: { from: 1, to: 2 } });

const nextVersion = about(
  (world) => addRecord(world, 'documents'),
  ({ file }) => ({ body: { baseVersion: 1, restore: false, fileName: 'Terms.pdf', file } }),
);
const voiding = about(
  (world) => addRecord(world, 'shareTransactions'),
  (_world, entry) => ({ body: { reason: 'A mistake', baseVersion: entry.classVersion } }),
);
const asOf = ({ entity }) => ({ entityId: entity.id, asOf: DAY });
const anExport = about((world) =>
  world.firm.attorney.api.post('/minute-book-exports', asOf(world)),
);
const aStep = (body) =>
  about(
    ({ desktop }) => desktop.handOver({ title: 'Secret' }),
    () => ({ body: body?.() }),
  );
const comment = () => ({ id: randomUUID(), text: 'Secret doubts' });
const decision = () => ({ decision: 'rejected', comment: 'Secret reasons', documentVersion: 1 });

export const RECORD_CALLS = [
  ...Object.entries(COLLECTIONS).flatMap(collectionCalls),
  ['GET /clients', SIGNED_IN, () => ({ query: { after: '00000000-0000-0000-0000-000000000000' } })],
  ['GET /clients/:id', READERS, theClient],
  ['GET /clients/:id/structure', READERS, theClient],
  ['GET /entities/:id/minute-book', READERS, about(({ entity }) => entity)],
  ['GET /shareholdings', READERS, (world) => ({ query: asOf(world) })],
  ['POST /share-transactions/:id/void', EDITORS, voiding],

  ['POST /documents/:id/versions', EDITORS, nextVersion],
  ['GET /documents/:id/file', READERS, theDocument(firstVersion)],
  ['GET /documents/:id/preview', READERS, theDocument(firstVersion)],
  ['GET /documents/:id/comparison', READERS, theDocument(bothVersions)],

  ['GET /workflow-steps/:id', ATTORNEY, aStep()],
  ['POST /workflow-steps/:id/open', ATTORNEY, aStep()],
  ['POST /workflow-steps/:id/comments', ATTORNEY, aStep(comment)],
  ['POST /workflow-steps/:id/submit', ATTORNEY, aStep(decision)],
  ['GET /workflow-steps', SIGNED_IN],

  ['GET /search', SIGNED_IN, () => ({ query: { q: 'secret', after: 'entity-0.page-0' } })],
  ['GET /deadlines', SIGNED_IN],
  ['POST /minute-book-exports', READERS, (world) => ({ body: asOf(world) })],
  ['GET /minute-book-exports/:id', ATTORNEY, anExport],
  ['GET /minute-book-exports/:id/file', ATTORNEY, anExport],
  ['DELETE /minute-book-exports/:id', ATTORNEY, anExport],
];
