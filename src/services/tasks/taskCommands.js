import { parse } from '../../../domain/validation.js';
import {
  checkOpen,
  commentSchema,
  decisionSchema,
  documentChanged,
} from '../../../domain/workflow.js';
import { storedSnapshot } from '../../store/copies.js';
import { selectUser } from '../../store/createStore.js';
import { draftKey, selectRefusedDecision } from '../../store/tasks/taskSelectors.js';
import { removingChange } from '../sync/queueService.js';

const changeTo = (step, type, payload) => ({
  type,
  op: 'update',
  collection: 'workflowSteps',
  recordId: step.id,
  // Each kind has a guard of its own, so that a refused decision holds no comment back.
  guardId: `${type} ${step.id}`,
  baseVersion: step.version,
  payload,
  label: step.documentTitle,
});

const writingDraft = (stepId, text) => ({
  table: 'drafts',
  key: draftKey(stepId),
  value: text || undefined,
});

// A draft outlives the decision that carries it, in case that is refused and then discarded.
const clearingDeliveredDrafts = (state) =>
  (storedSnapshot(state, 'tasks')?.workflowSteps ?? [])
    .filter((step) => step.decision && !step.completedElsewhere)
    .filter((step) => state.drafts.has(draftKey(step.id)))
    .map((step) => writingDraft(step.id));

export const saveDraft = ({ storage }, stepId, text) =>
  storage.commitUnlessWiped()(() => [writingDraft(stepId, text)]);

export const openTask = ({ queue }, step) => queue.add([changeTo(step, 'openStep', {})]);

export const commentOnTask = async ({ queue, store, adapters }, step, text) => {
  const payload = parse(commentSchema, { id: adapters.newId(), text });
  const authorName = selectUser(store.getState()).displayName;
  await queue.add([{ ...changeTo(step, 'commentOnStep', payload), authorName }], () => [
    writingDraft(step.id),
  ]);
};

/** Decides on the version that was read, in place of any earlier decision that was refused. */
export const decideTask = async ({ queue, adapters }, step, { fileVersion }, verdict) => {
  const payload = parse(decisionSchema, {
    ...verdict,
    documentVersion: step.document.version,
    decidedAt: new Date(adapters.now()).toISOString(),
  });
  checkOpen(step);
  if (step.document.fileVersion > fileVersion) throw documentChanged();

  await queue.add([{ ...changeTo(step, 'decideStep', payload), fileVersion }], (state) => {
    const refused = selectRefusedDecision(state, step.id);
    return [...(refused ? [removingChange(refused)] : []), ...clearingDeliveredDrafts(state)];
  });
};
