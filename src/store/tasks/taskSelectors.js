import { byUrgency, isOpen } from '../../../domain/workflow.js';
import { memoize } from '../memoize.js';
import { selectSetAside } from '../queueSelectors.js';
import { selectSnapshot } from '../snapshotSelectors.js';

const NO_TASKS = { workflowSteps: [] };

const arrange = memoize(({ workflowSteps }) => {
  const all = [...workflowSteps].sort(byUrgency);
  return { all, open: all.filter(isOpen) };
});

/** `all` the user's steps and the `open` ones, most urgent first. */
export const selectTasks = (state) => arrange(selectSnapshot(state, 'tasks') ?? NO_TASKS);

export const selectRefusedDecision = (state, stepId) =>
  selectSetAside(state).find(({ type, recordId }) => type === 'decideStep' && recordId === stepId);

export const draftKey = (stepId) => `task comment/${stepId}`;

export const selectDraft = (state, stepId) => state.drafts.get(draftKey(stepId)) ?? '';

/** Whether one of the user's own tasks is open on this document or entity. */
export const selectHasOpenTasks = (state, recordId) =>
  selectTasks(state).open.some((step) => [step.documentId, step.entityId].includes(recordId));
