import { createHash, randomUUID } from 'node:crypto';
import { planImport } from '../../../domain/import/plan/planImport.js';

/** Stands for everything that a preview shows, and for nothing else, such as new ids. */
const fingerprintOf = (clientId, { outcomes }) =>
  createHash('sha256').update(clientId).update(JSON.stringify(outcomes)).digest('hex').slice(0, 16);

export default ({ reading, records, clientId }) => {
  const plan = planImport(reading, records, { clientId, newId: randomUUID });
  return { ...plan, fingerprint: fingerprintOf(clientId, plan) };
};
