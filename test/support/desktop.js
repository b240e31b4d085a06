import { randomUUID } from 'node:crypto';
import { createApiKey } from '../../backend/services/desktop/apiKeyService.js';
import { apiFor } from './api.js';
import { makePdf } from './files.js';

/**
 * A test firm's desktop system, whose `api` is under /desktop. It knows the references "attorney",
 * "reader", "client", "entity" and the workflow "closing".
 */
export const createTestDesktop = async ({ url }, firm) => {
  const { id: keyId, key } = await firm.run(createApiKey, { name: 'Desktop' });
  const api = apiFor(`${url}/desktop`, key);
  await api.put('/members/attorney/link', { id: firm.attorney.id });
  await api.put('/members/reader/link', { id: firm.reader.id });
  await api.put('/clients/client/link', { id: firm.client.id });
  await api.put('/workflows/closing', { name: 'Closing approvals', onTablet: true });
  const entity = await api.put('/entities/entity', {
    clientRef: 'client',
    legalName: 'Alder Marine Ltd.',
    jurisdiction: 'CA-BC',
  });

  /** Creates the document, or gives it a new file. */
  const putDocument = async (ref, text, fields) =>
    api.put(`/documents/${ref}`, {
      entityRef: 'entity',
      category: 'agreement',
      title: 'Agreement',
      docDate: '2026-01-05',
      file: await makePdf(text),
      ...fields,
    });

  /** A step for the attorney, on a new document that has the same reference. */
  const handOver = async ({ title = 'Agreement', ...fields } = {}) => {
    const ref = randomUUID();
    await putDocument(ref, 'The price is $100.', { title });
    return api.put(`/steps/${ref}`, {
      workflowRef: 'closing',
      documentRef: ref,
      assigneeRef: 'attorney',
      kind: 'review',
      dueOn: '2099-01-08',
      ...fields,
    });
  };

  /** Sends a step again with some of its fields changed. */
  const resend = ({ ref, workflowRef, documentRef, assigneeRef, kind, dueOn }, changes) =>
    api.send('PUT', `/steps/${ref}`, {
      workflowRef,
      documentRef,
      assigneeRef,
      kind,
      dueOn,
      ...changes,
    });

  return { key, keyId, api, entity, putDocument, handOver, resend };
};
