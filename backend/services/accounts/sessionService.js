import { IDLE_LIMIT_SECONDS } from '../../../domain/accounts.js';
import { sessionEnded } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { newToken, sha256 } from './tokens.js';
import { USER_FIELDS } from './userService.js';

const LIFETIME_DAYS = 30;
const ACTIVITY_PRECISION_SECONDS = 60;

/** A condition on `sessions s`. */
export const SESSION_IS_LIVE = `s.last_active_at > now() - interval '${IDLE_LIMIT_SECONDS} seconds'
  AND s.created_at > now() - interval '${LIFETIME_DAYS} days'`;

export const startSession = async (tx, actor) => {
  const token = newToken();
  await tx.db.query('INSERT INTO sessions (token_hash, user_id, source) VALUES ($1, $2, $3)', [
    sha256(token),
    actor.userId,
    actor.source,
  ]);
  await audit(tx, actor, { action: 'sign_in', collection: 'users', recordId: actor.userId });
  return token;
};

export const endSession = async (tx, actor, token) => {
  await tx.db.query('DELETE FROM sessions WHERE token_hash = $1', [sha256(token)]);
  await audit(tx, actor, { action: 'sign_out', collection: 'users', recordId: actor.userId });
};

/** Signs a user out everywhere, and stops any sign-in that is half done. */
export const endAllSessions = async ({ db }, userId) => {
  await db.query('DELETE FROM challenges WHERE user_id = $1', [userId]);
  await db.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
};

/**
 * Prepares one statement that checks a session and selects `columns` for its user, who is `u`.
 * A read then costs a single round trip. The caller's parameters start at $3.
 */
export const prepareSessionRead = (name, columns) => {
  const text = `
    SELECT date_part('epoch', now() - s.last_active_at) AS "recordedIdle", ${columns}
    FROM sessions s
    JOIN users u ON u.id = s.user_id AND u.disabled_at IS NULL
    LEFT JOIN firms f ON f.id = u.firm_id
    WHERE s.token_hash = $1 AND s.source = $2 AND ${SESSION_IS_LIVE}`;

  return async ({ db }, { token, source, idleSeconds }, parameters = []) => {
    const tokenHash = sha256(token);
    const row = await firstRow(db, { name, text }, [tokenHash, source, ...parameters]);
    if (!row) throw sessionEnded();

    const { recordedIdle, ...selected } = row;
    if (recordedIdle - idleSeconds > ACTIVITY_PRECISION_SECONDS) {
      await db.query(
        `UPDATE sessions
         SET last_active_at = greatest(last_active_at, now() - make_interval(secs => $2))
         WHERE token_hash = $1`,
        [tokenHash, idleSeconds],
      );
    }
    return selected;
  };
};

export const readSessionUser = prepareSessionRead('session user', USER_FIELDS);
