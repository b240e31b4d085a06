import { z } from 'zod';
import { ACCESS_LEVELS } from '../../../domain/accounts.js';
import { forbidden, notFound } from '../../../domain/refusal.js';
import { id, oneOf, parse } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { actsForFirm } from '../accounts/actors.js';
import { audit } from '../auditService.js';

const accessSchema = z.object({ clientId: id, userId: id, level: oneOf(ACCESS_LEVELS).nullable() });

/** What the actor may not see is 404; what they see but may not change is 403. */
export const requireClient = async ({ db }, actor, clientId, needed) => {
  const client = await firstRow(
    db,
    `SELECT a.level FROM clients c LEFT JOIN access a ON a.client_id = c.id AND a.user_id = $3
     WHERE c.id = $1 AND c.firm_id = $2`,
    [clientId, actor.firmId, actor.userId],
  );
  const level = client && (actsForFirm(actor) ? 'edit' : client.level);
  if (!level) throw notFound();
  if (needed === 'edit' && level !== 'edit') throw forbidden();
};

/**
 * Checks edit access and holds the client, with all its entities, until the transaction ends.
 * Every write to its records starts here, so ledger and deletion checks cannot race.
 */
export const lockClient = async (tx, actor, clientId) => {
  if (tx.lockedClients.has(clientId)) return;
  await requireClient(tx, actor, clientId, 'edit');
  await tx.db.query(
    'UPDATE clients SET revision = revision + 1, updated_at = now() WHERE id = $1',
    [clientId],
  );
  tx.lockedClients.add(clientId);
};

/** Gives a member a level of access to a client, or takes it away with a level of null. */
export const setAccess = async (tx, actor, input) => {
  const { clientId, userId, level } = parse(accessSchema, input);
  await requireClient(tx, actor, clientId, 'edit');
  const member = await firstRow(
    tx.db,
    `SELECT a.level FROM users u LEFT JOIN access a ON a.user_id = u.id AND a.client_id = $3
     WHERE u.firm_id = $1 AND u.id = $2`,
    [actor.firmId, userId, clientId],
  );
  if (!member) throw notFound();
  if (member.level === level) return;

  if (level) {
    await tx.db.query(
      `INSERT INTO access VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, client_id) DO UPDATE SET level = excluded.level`,
      [actor.firmId, userId, clientId, level],
    );
  } else {
    await tx.db.query('DELETE FROM access WHERE user_id = $1 AND client_id = $2', [
      userId,
      clientId,
    ]);
  }
  await audit(tx, actor, {
    action: 'update',
    collection: 'access',
    recordId: userId,
    clientId,
    before: member,
    after: { level },
  });
};
