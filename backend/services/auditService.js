/**
 * Records who changed what, in the transaction that makes the change.
 * An event is `{action, collection, recordId, clientId?, firmId?, before?, after?}`.
 */
export const audit = ({ db }, actor, events) =>
  db.query(
    `INSERT INTO audit_events
       (firm_id, user_id, actor_name, source, client_id, action, collection, record_id, before, after)
     SELECT coalesce("firmId", $1), $2, $3, $4, "clientId", action, collection, "recordId", before, after
     FROM json_to_recordset($5) AS event ("firmId" uuid, "clientId" uuid, action text,
       collection text, "recordId" uuid, before jsonb, after jsonb)`,
    [actor.firmId, actor.userId, actor.name, actor.source, JSON.stringify([events].flat())],
  );
