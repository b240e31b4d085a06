import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { forbidden, invalid, notFound, Refusal } from '../../../domain/refusal.js';
import { calendarDate, id, oneOf, parse, requiredText, text } from '../../../domain/validation.js';
import {
  awaitsAcknowledgement,
  checkOpen,
  hasVerdict,
  STEP_KINDS,
  verdictSchema,
} from '../../../domain/workflow.js';
import { firstRow } from '../../config/database.js';
import { lockRecord } from '../records/recordService.js';
import { auditStep, insertComment, lockStep, readStep, updateStep } from './stepRows.js';
import { lockWorkflow } from './workflowService.js';

// The side that starts steps: the desktop system or the portal. Each manages only its own.

const assignmentSchema = z.object({ assigneeId: id, dueOn: calendarDate });

const handoverSchema = assignmentSchema.extend({
  documentId: id,
  kind: oneOf(STEP_KINDS),
  workflowId: id.nullish(),
  externalRef: requiredText().optional(),
  note: text().optional(),
});

const checkAssignee = async ({ db }, { assigneeId, clientId }) => {
  const canReachIt = await firstRow(
    db,
    `SELECT FROM users u JOIN access a ON a.user_id = u.id
     WHERE u.id = $1 AND a.client_id = $2 AND u.role = 'attorney' AND u.disabled_at IS NULL`,
    [assigneeId, clientId],
  );
  if (!canReachIt) throw invalid({ assigneeId: 'Choose an attorney with access to this client' });
};

const checkWorkflow = async (tx, actor, workflowId) => {
  const { name, onTablet } = await lockWorkflow(tx, actor, workflowId);
  if (!onTablet) {
    throw invalid({ workflowId: `“${name}” may not go to the tablet` }, 'workflow_not_allowed');
  }
};

/** A `note` becomes the first comment. Only the portal may leave out the workflow. */
export const handOverStep = async (tx, actor, input) => {
  const { note, ...after } = parse(handoverSchema, input);
  if (after.workflowId) await checkWorkflow(tx, actor, after.workflowId);
  const { clientId, deleted } = await lockRecord(tx, actor, 'documents', after.documentId);
  if (deleted) throw notFound();
  const step = { ...after, id: randomUUID(), clientId };
  await checkAssignee(tx, step);

  await tx.db.query(
    `INSERT INTO workflow_steps (firm_id, source, id, external_ref, client_id, workflow_id,
       document_id, assignee_id, kind, due_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      actor.firmId,
      actor.source,
      step.id,
      step.externalRef ?? step.id,
      clientId,
      step.workflowId,
      step.documentId,
      step.assigneeId,
      step.kind,
      step.dueOn,
    ],
  );
  await auditStep(tx, actor, step, 'create', { after });
  if (note) await insertComment(tx, actor, step, { id: randomUUID(), text: note });
  return readStep(tx, actor, step.id);
};

const lockStartedStep = async (tx, actor, stepId) => {
  const step = await lockStep(tx, actor, stepId);
  if (step.source !== actor.source)
    throw forbidden('Only the system that started a step may change it');
  return step;
};

/** Gives an open step another assignee or due date. */
export const reassignStep = async (tx, actor, stepId, input) => {
  const changes = parse(assignmentSchema, input);
  const step = await lockStartedStep(tx, actor, stepId);
  if (step.assigneeId === changes.assigneeId && step.dueOn === changes.dueOn) return step;
  checkOpen(step);
  await checkAssignee(tx, { ...step, ...changes });
  return updateStep(tx, actor, step, 'update', changes);
};

export const withdrawStep = async (tx, actor, stepId) => {
  const step = await lockStartedStep(tx, actor, stepId);
  if (step.withdrawnAt) return step;
  checkOpen(step);
  return updateStep(tx, actor, step, 'withdraw', { withdrawnAt: new Date() });
};

/** Records a decision that was made on the desktop while the step was still open here. */
export const completeStep = async (tx, actor, stepId, input) => {
  const verdict = parse(verdictSchema, input);
  const step = await lockStartedStep(tx, actor, stepId);
  if (step.completedElsewhere && hasVerdict(step, verdict)) return step;
  checkOpen(step);
  return updateStep(tx, actor, step, 'complete', {
    ...verdict,
    status: verdict.decision,
    decidedAt: new Date(),
    completedElsewhere: true,
  });
};

export const acknowledgeStep = async (tx, actor, stepId) => {
  const step = await lockStartedStep(tx, actor, stepId);
  if (step.status === 'returned') return step;
  if (!awaitsAcknowledgement(step)) {
    throw new Refusal('wrong_state', 'This step has no decision to acknowledge');
  }
  return updateStep(tx, actor, step, 'acknowledge', { status: 'returned' });
};
