import { z } from 'zod';
import { notFound, Refusal } from '../../../domain/refusal.js';
import { parse, requiredText } from '../../../domain/validation.js';
import { allRows, firstRow } from '../../config/database.js';
import { systemActor } from '../accounts/actors.js';
import { newToken, sha256 } from '../accounts/tokens.js';
import { audit } from '../auditService.js';

const keySchema = z.object({ name: requiredText() });

const KEY_FIELDS = `id, name, ends_with AS "endsWith", created_by_name AS "createdByName",
  created_at AS "createdAt", last_used_at AS "lastUsedAt", revoked_at AS "revokedAt"`;

const auditKey = (tx, actor, action, { id, name }) =>
  audit(tx, actor, { action, collection: 'apiKeys', recordId: id, after: { name } });

/** The result's `key` is the secret. Only its hash is kept, so it can be shown this once. */
export const createApiKey = async (tx, actor, input) => {
  const { name } = parse(keySchema, input);
  const key = `muniment_${newToken()}`;
  const created = await firstRow(
    tx.db,
    `INSERT INTO api_keys (firm_id, name, key_hash, ends_with, created_by_name)
     VALUES ($1, $2, $3, $4, $5) RETURNING ${KEY_FIELDS}`,
    [actor.firmId, name, sha256(key), key.slice(-4), actor.name],
  );
  await auditKey(tx, actor, 'create', created);
  return { ...created, key };
};

export const listApiKeys = ({ db }, actor) =>
  allRows(
    db,
    `SELECT ${KEY_FIELDS} FROM api_keys WHERE firm_id = $1
     ORDER BY revoked_at DESC NULLS FIRST, created_at DESC`,
    [actor.firmId],
  );

export const revokeApiKey = async (tx, actor, id) => {
  const key = await firstRow(
    tx.db,
    `SELECT ${KEY_FIELDS} FROM api_keys WHERE firm_id = $1 AND id = $2 FOR UPDATE`,
    [actor.firmId, id],
  );
  if (!key) throw notFound();
  if (key.revokedAt) return;
  await tx.db.query('UPDATE api_keys SET revoked_at = now() WHERE id = $1', [id]);
  await auditKey(tx, actor, 'revoke', key);
};

/** The desktop system that holds this key. Its changes are recorded under the key's name. */
export const actorForApiKey = async ({ db }, key) => {
  const found = await firstRow(
    db,
    `WITH used AS (
       UPDATE api_keys SET last_used_at = now() WHERE key_hash = $1 AND revoked_at IS NULL
         AND (last_used_at IS NULL OR last_used_at < now() - interval '1 minute'))
     SELECT k.name, f.id, f.time_zone AS "timeZone"
     FROM api_keys k JOIN firms f ON f.id = k.firm_id
     WHERE k.key_hash = $1 AND k.revoked_at IS NULL`,
    [sha256(key)],
  );
  if (!found) throw new Refusal('unauthenticated', 'This API key is unknown or was revoked');
  return systemActor(found, 'desktop', found.name);
};
