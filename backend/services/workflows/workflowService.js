import { z } from 'zod';
import { notFound } from '../../../domain/refusal.js';
import { flag, parse, requiredText } from '../../../domain/validation.js';
import { allRows, firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';

export const workflowSchema = z.object({ name: requiredText(), onTablet: flag.optional() });

export const WORKFLOW_FIELDS = 'id, name, on_tablet AS "onTablet"';

export const listWorkflows = ({ db }, actor) =>
  allRows(db, `SELECT ${WORKFLOW_FIELDS} FROM workflows WHERE firm_id = $1 ORDER BY name`, [
    actor.firmId,
  ]);

export const lockWorkflow = async ({ db }, actor, id) => {
  const workflow = await firstRow(
    db,
    `SELECT ${WORKFLOW_FIELDS} FROM workflows WHERE firm_id = $1 AND id = $2 FOR NO KEY UPDATE`,
    [actor.firmId, id],
  );
  if (!workflow) throw notFound();
  return workflow;
};

export const createWorkflow = async (tx, actor, input) => {
  const after = { onTablet: false, ...parse(workflowSchema, input) };
  const { id } = await firstRow(
    tx.db,
    'INSERT INTO workflows (firm_id, name, on_tablet) VALUES ($1, $2, $3) RETURNING id',
    [actor.firmId, after.name, after.onTablet],
  );
  await audit(tx, actor, { action: 'create', collection: 'workflows', recordId: id, after });
  return { id, ...after };
};

/** Switching a workflow off stops new hand-overs. Steps that are already on tablets stay there. */
export const updateWorkflow = async (tx, actor, workflowId, input) => {
  const { id, ...before } = await lockWorkflow(tx, actor, workflowId);
  const after = { ...before, ...parse(workflowSchema.partial(), input) };
  if (after.name !== before.name || after.onTablet !== before.onTablet) {
    await tx.db.query('UPDATE workflows SET name = $2, on_tablet = $3 WHERE id = $1', [
      id,
      after.name,
      after.onTablet,
    ]);
    const event = { action: 'update', collection: 'workflows', recordId: id, before, after };
    await audit(tx, actor, event);
  }
  return { id, ...after };
};
