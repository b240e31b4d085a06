import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { email, parse, requiredText } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { lockClient } from './accessService.js';
import { requireVersion } from './recordRows.js';

export const clientSchema = z.object({
  name: requiredText(),
  contactEmail: email.nullable().default(null),
});

/** The Client record, from `clients c`. */
export const CLIENT_FIELDS = `c.id, c.firm_id AS "firmId", c.name,
  c.contact_email AS "contactEmail", c.version, c.updated_at AS "updatedAt"`;

const auditClient = (tx, actor, action, { id }, change) =>
  audit(tx, actor, { action, collection: 'clients', recordId: id, clientId: id, ...change });

export const createClient = async (tx, actor, input) => {
  const after = parse(clientSchema, input);
  const client = await firstRow(
    tx.db,
    `INSERT INTO clients AS c (id, firm_id, name, contact_email) VALUES ($1, $2, $3, $4)
     RETURNING ${CLIENT_FIELDS}`,
    [randomUUID(), actor.firmId, after.name, after.contactEmail],
  );
  await auditClient(tx, actor, 'create', client, { after });
  return client;
};

export const updateClient = async (tx, actor, { id, baseVersion }, input) => {
  const after = parse(clientSchema, input);
  await lockClient(tx, actor, id);
  const current = await firstRow(tx.db, `SELECT ${CLIENT_FIELDS} FROM clients c WHERE id = $1`, [
    id,
  ]);
  requireVersion(current, baseVersion);
  const { name, contactEmail } = current;
  if (name === after.name && contactEmail === after.contactEmail) return current;

  await auditClient(tx, actor, 'update', current, { before: { name, contactEmail }, after });
  return firstRow(
    tx.db,
    `UPDATE clients c SET name = $3, contact_email = $4, version = version + 1
     WHERE id = $1 AND version = $2 RETURNING ${CLIENT_FIELDS}`,
    [id, current.version, after.name, after.contactEmail],
  );
};
