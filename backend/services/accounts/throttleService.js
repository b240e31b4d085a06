import { Refusal } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';

export const tooManyAttempts = () =>
  new Refusal('throttled', 'Too many attempts. Wait a few minutes and try again.');

// Counters live in the database, so that several servers share them.
export const countHit = ({ db }, key, windowSeconds) =>
  firstRow(
    db,
    `INSERT INTO throttles AS t VALUES ($1, 1, now() + make_interval(secs => $2))
     ON CONFLICT (key) DO UPDATE SET
       hits = CASE WHEN t.resets_at > now() THEN t.hits + 1 ELSE 1 END,
       resets_at = CASE WHEN t.resets_at > now() THEN t.resets_at ELSE excluded.resets_at END
     RETURNING hits, resets_at AS "resetsAt"`,
    [key, windowSeconds],
  );

export const refundHit = ({ db }, key) =>
  db.query('UPDATE throttles SET hits = hits - 1 WHERE key = $1 AND hits > 0', [key]);

/**
 * Counts an attempt before it is made, so that parallel guesses cannot pass the limit.
 * Returns a function that gives the attempt back.
 */
export const spendAttempt = async (context, { name, limit, minutes }, subject) => {
  const key = `${name}:${subject}`;
  const refund = () => refundHit(context, key);
  const { hits } = await countHit(context, key, minutes * 60);
  if (hits <= limit) return refund;
  await refund();
  throw tooManyAttempts();
};
