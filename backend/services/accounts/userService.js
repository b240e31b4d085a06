import { z } from 'zod';
import { ROLES } from '../../../domain/accounts.js';
import { invalid } from '../../../domain/refusal.js';
import { email, oneOf, parse, requiredText } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';

const userSchema = z.object({ email, displayName: requiredText(), role: oneOf(ROLES) });

/** The User record, from `users u LEFT JOIN firms f`. */
export const USER_FIELDS = `u.id, u.email, u.display_name AS "displayName", u.firm_id AS "firmId",
  u.role, u.created_at AS "createdAt", f.name AS "firmName", f.time_zone AS "timeZone"`;

export const findUser = ({ db }, userId) =>
  firstRow(
    db,
    `SELECT ${USER_FIELDS} FROM users u LEFT JOIN firms f ON f.id = u.firm_id WHERE u.id = $1`,
    [userId],
  );

/** An account with no password yet: in the actor's firm, or in none if it is external. */
export const createUser = async (tx, actor, input) => {
  const user = parse(userSchema, input);
  const created = await firstRow(
    tx.db,
    `INSERT INTO users (firm_id, email, display_name, role) VALUES ($1, $2, $3, $4)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.role === 'external' ? null : actor.firmId, user.email, user.displayName, user.role],
  );
  if (!created) throw invalid({ email: 'This e-mail address already has an account' });
  await audit(tx, actor, {
    action: 'create',
    collection: 'users',
    recordId: created.id,
    after: user,
  });
  return findUser(tx, created.id);
};
