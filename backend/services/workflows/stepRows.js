import { notFound, Refusal } from '../../../domain/refusal.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { jsonList } from '../records/recordReads.js';
import { columnOf } from '../records/tables.js';

export const STEPS = `workflow_steps w
  JOIN documents d ON d.id = w.document_id
  JOIN entities e ON e.id = d.entity_id
  JOIN clients c ON c.id = w.client_id
  JOIN users assignee ON assignee.id = w.assignee_id
  LEFT JOIN workflows ON workflows.id = w.workflow_id`;

const COMMENT_FIELDS = 'id, author_name AS "authorName", text, at';

/** The WorkflowStep record, from STEPS. */
export const STEP_FIELDS = `w.id, w.external_ref AS "externalRef", w.source,
  w.workflow_id AS "workflowId", workflows.name AS "workflowName",
  w.client_id AS "clientId", c.name AS "clientName",
  e.id AS "entityId", e.legal_name AS "entityName",
  w.document_id AS "documentId", d.title AS "documentTitle",
  w.assignee_id AS "assigneeId", assignee.display_name AS "assigneeName",
  w.kind, w.due_on AS "dueOn", w.status, w.decision, w.comment, w.decided_at AS "decidedAt",
  w.decided_file_version AS "decidedFileVersion", w.completed_elsewhere AS "completedElsewhere",
  w.withdrawn_at AS "withdrawnAt", w.version, w.updated_at AS "updatedAt",
  ${jsonList(`SELECT ${COMMENT_FIELDS} FROM step_comments WHERE step_id = w.id
    ORDER BY at, position`)} AS comments`;

export const IS_OPEN = 'w.decision IS NULL AND w.withdrawn_at IS NULL';

export const readStep = async ({ db }, actor, id) => {
  const found = await firstRow(
    db,
    `SELECT to_json(step) AS step
     FROM (SELECT ${STEP_FIELDS} FROM ${STEPS} WHERE w.firm_id = $1 AND w.id = $2) step`,
    [actor.firmId, id],
  );
  if (!found) throw notFound();
  return found.step;
};

/** Holds one of the firm's steps until the transaction ends, so that only one party decides it. */
export const lockStep = async (tx, actor, id) => {
  await tx.db.query('SELECT FROM workflow_steps WHERE firm_id = $1 AND id = $2 FOR NO KEY UPDATE', [
    actor.firmId,
    id,
  ]);
  return readStep(tx, actor, id);
};

export const auditStep = (tx, actor, { id, clientId }, action, change) =>
  audit(tx, actor, { action, collection: 'workflowSteps', recordId: id, clientId, ...change });

const raiseVersion = ({ db }, step, changes = {}) => {
  const assignments = Object.keys(changes).map((field, at) => `, ${columnOf(field)} = $${at + 2}`);
  return db.query(
    `UPDATE workflow_steps SET version = version + 1, updated_at = now() ${assignments.join('')}
     WHERE id = $1`,
    [step.id, ...Object.values(changes)],
  );
};

/** Sets `changes` on a locked step, and returns it as it then is. */
export const updateStep = async (tx, actor, step, action, changes) => {
  await raiseVersion(tx, step, changes);
  const before = Object.fromEntries(Object.keys(changes).map((field) => [field, step[field]]));
  await auditStep(tx, actor, step, action, { before, after: changes });
  return readStep(tx, actor, step.id);
};

export const insertComment = async (tx, actor, step, { id, text, authorName = actor.name, at }) => {
  const comment = await firstRow(
    tx.db,
    `INSERT INTO step_comments (id, step_id, author_name, text, at)
     VALUES ($1, $2, $3, $4, least($5, now())) ON CONFLICT (id) DO NOTHING
     RETURNING ${COMMENT_FIELDS}`,
    [id, step.id, authorName, text, at],
  );
  if (!comment) throw new Refusal('id_taken', 'A comment already has this id');
  await raiseVersion(tx, step);
  await auditStep(tx, actor, step, 'comment', { after: comment });
  return comment;
};

/** Whether a step is open on this document, or on any document of this entity. */
export const hasOpenTasks = async ({ db }, { documentId, entityId }) =>
  Boolean(
    await firstRow(
      db,
      `SELECT FROM workflow_steps w JOIN documents d ON d.id = w.document_id
       WHERE (d.id = $1 OR d.entity_id = $2) AND ${IS_OPEN} LIMIT 1`,
      [documentId, entityId],
    ),
  );
