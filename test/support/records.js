import { randomUUID } from 'node:crypto';
import { holderForEntity } from '../../domain/records/holders.js';
import { makePdf } from './files.js';

/** Makes a client's records through the API, with everything that a test does not care about filled in. */
export const recordsOf = (api, clientId) => {
  const post = (path, fields) => api.post(path, { id: randomUUID(), ...fields });

  const entry = (kind, { id: shareClassId, entityId }, fields) =>
    post('/share-transactions', {
      kind,
      shareClassId,
      entityId,
      effectiveOn: '2020-01-01',
      ...fields,
    });

  return {
    entity: (legalName = 'Alder Ltd.', fields) =>
      post('/entities', {
        clientId,
        legalName,
        jurisdiction: 'CA-ON',
        type: 'corporation',
        ...fields,
      }),

    officer: ({ id: entityId }, fields) =>
      post('/officers', {
        entityId,
        personName: 'Dee Rector',
        role: 'director',
        startOn: '2020-01-01',
        ...fields,
      }),

    shareClass: ({ id: entityId }, fields) =>
      post('/share-classes', { entityId, name: 'Common', votingRights: true, ...fields }),

    person: (holderName) => post('/holders', { clientId, holderType: 'person', holderName }),

    holderFor: (entity) => post('/holders', holderForEntity(entity)),

    issue: (shareClass, to, shares, fields) =>
      entry('issue', shareClass, { toHolderId: to.id, shares, ...fields }),

    transfer: (shareClass, from, to, shares, fields) =>
      entry('transfer', shareClass, {
        fromHolderId: from.id,
        toHolderId: to.id,
        shares,
        ...fields,
      }),

    filing: ({ id: entityId }, fields) =>
      post('/filings', {
        entityId,
        authority: 'Registry',
        formCode: 'Form 22',
        dueOn: '2020-06-01',
        ...fields,
      }),

    document: async ({ id: entityId }, fields) =>
      post('/documents', {
        entityId,
        category: 'agreement',
        title: 'Agreement',
        docDate: '2020-06-01',
        ...fields,
        file: fields?.file ?? (await makePdf('The parties agree.')),
      }),
  };
};
