import { invalid, notFound } from '../../../domain/refusal.js';
import { parse } from '../../../domain/validation.js';
import {
  checkOpen,
  commentSchema,
  decisionSchema,
  documentChanged,
  hasVerdict,
  isOpen,
} from '../../../domain/workflow.js';
import { firstRow } from '../../config/database.js';
import { requireClient } from '../records/accessService.js';
import { jsonList, mayRead, prepareJsonRead } from '../records/recordReads.js';
import { selectLive } from '../records/tables.js';
import { insertComment, lockStep, readStep, STEP_FIELDS, STEPS, updateStep } from './stepRows.js';

// The assignee's side of a step. A decision changes none of the client's records, so either level
// of access is enough to make one.

const FINISHED_SHOWN_DAYS = 30;

const selectTasks = (condition) => `
  SELECT ${STEP_FIELDS}, to_json(document) AS document
  FROM ${STEPS} CROSS JOIN LATERAL (${selectLive('documents', 'r.id = w.document_id')}) document
  WHERE w.assignee_id = u.id AND w.withdrawn_at IS NULL AND ${mayRead('w.client_id')}
    AND ${condition}
  ORDER BY w.decided_at DESC, w.due_on, w.position`;

const IS_CURRENT = `(w.decided_at IS NULL
  OR w.decided_at > now() - interval '${FINISHED_SHOWN_DAYS} days')`;

/** The user's open and lately finished steps, each with its `document`. */
export const listTasks = prepareJsonRead(
  'list tasks',
  `json_build_object('items', ${jsonList(selectTasks(IS_CURRENT))}, 'next', null)`,
);

/** Takes `[id]`. */
export const readTask = prepareJsonRead(
  'one task',
  `SELECT to_json(task) FROM (${selectTasks('w.id = $3')}) task`,
);

const ifAssigned = async (context, actor, step) => {
  if (step.assigneeId !== actor.userId) throw notFound();
  await requireClient(context, actor, step.clientId, 'read');
  return step;
};

export const requireTask = async (context, actor, id) =>
  ifAssigned(context, actor, await readStep(context, actor, id));

const lockTask = async (tx, actor, id) => ifAssigned(tx, actor, await lockStep(tx, actor, id));

export const openTask = async (tx, actor, id) => {
  const step = await lockTask(tx, actor, id);
  if (step.status !== 'pending' || !isOpen(step)) return step;
  return updateStep(tx, actor, step, 'open', { status: 'in_progress' });
};

export const commentOnTask = async (tx, actor, id, input) => {
  const step = await lockTask(tx, actor, id);
  await insertComment(tx, actor, step, parse(commentSchema, input));
  return readStep(tx, actor, id);
};

/** The number of the file that was read. No newer one can be stored until the transaction ends. */
const holdFileRead = async ({ db }, documentId, versionRead) => {
  await db.query('SELECT FROM documents WHERE id = $1 FOR SHARE', [documentId]);
  const { version, fileVersion, storedAt } = await firstRow(
    db,
    `SELECT d.version, d.file_version AS "fileVersion", v.document_version AS "storedAt"
     FROM documents d JOIN document_versions v
       ON v.document_id = d.id AND v.file_version = d.file_version
     WHERE d.id = $1`,
    [documentId],
  );
  if (versionRead > version) throw invalid({ documentVersion: 'There is no such version' });
  if (versionRead < storedAt) throw documentChanged();
  return fileVersion;
};

// A device's clock is believed only for times at which both the step and its file were there to decide.
const timeOfDecision = async ({ db }, step, fileVersion, claimed) => {
  const { at } = await firstRow(
    db,
    `SELECT greatest(least($3, now()), w.handed_over_at, v.uploaded_at)::timestamptz(3) AS at
     FROM workflow_steps w JOIN document_versions v USING (document_id)
     WHERE w.id = $1 AND v.file_version = $2`,
    [step.id, fileVersion, claimed && new Date(claimed)],
  );
  return at;
};

export const submitDecision = async (tx, actor, id, input) => {
  const step = await lockTask(tx, actor, id);
  const { documentVersion, decidedAt, ...verdict } = parse(decisionSchema, input);
  if (!step.completedElsewhere && hasVerdict(step, verdict)) return step;
  checkOpen(step);
  const decidedFileVersion = await holdFileRead(tx, step.documentId, documentVersion);
  return updateStep(tx, actor, step, 'decide', {
    ...verdict,
    status: verdict.decision,
    decidedAt: await timeOfDecision(tx, step, decidedFileVersion, decidedAt),
    decidedFileVersion,
  });
};
