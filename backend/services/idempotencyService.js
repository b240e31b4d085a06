import { Refusal } from '../../domain/refusal.js';
import { firstRow, inTransaction } from '../config/database.js';
import { sha256 } from './accounts/tokens.js';
import { requireClient } from './records/accessService.js';

const replay = async (tx, actor, identity, requestHash) => {
  const stored = await firstRow(
    tx.db,
    'SELECT request_hash, reply, client_ids FROM idempotency_keys WHERE actor_id = $1 AND key = $2',
    identity,
  );
  if (!stored.request_hash.equals(requestHash)) {
    throw new Refusal('key_reused', 'This Idempotency-Key was used for a different request');
  }
  for (const clientId of stored.client_ids) await requireClient(tx, actor, clientId, 'read');
  return stored.reply;
};

/** Runs `work` in a transaction, at most once for a key. A repeat gets the first reply. */
export const writeOnce = (context, actor, { key, request }, work) =>
  inTransaction(context, async (tx) => {
    if (!key) return work(tx);

    // Inserting the key first makes a duplicate wait here until this transaction ends.
    const identity = [actor.userId ?? actor.firmId, key];
    const requestHash = sha256(JSON.stringify(request));
    const { rowCount } = await tx.db.query(
      `INSERT INTO idempotency_keys (actor_id, key, request_hash) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [...identity, requestHash],
    );
    if (rowCount === 0) return replay(tx, actor, identity, requestHash);

    const reply = await work(tx);
    await tx.db.query(
      'UPDATE idempotency_keys SET reply = $3, client_ids = $4 WHERE actor_id = $1 AND key = $2',
      [...identity, JSON.stringify(reply), [...tx.lockedClients]],
    );
    return reply;
  });
