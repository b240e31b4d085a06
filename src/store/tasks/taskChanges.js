import { isOpen } from '../../../domain/workflow.js';
import { patch } from '../effects.js';

/** A change that is posted to one of a step's calls, and looks like `revise` until it is answered. */
const stepChange = (call, revise) => ({
  request: ({ recordId, payload }) => ({
    method: 'POST',
    path: `/workflow-steps/${recordId}/${call}`,
    body: payload,
  }),
  expected: (change) => [
    patch('workflowSteps', change.recordId, (step) => ({ ...step, ...revise(step, change) })),
  ],
  // The reply is the step without its document.
  confirmed: ({ recordId }, reply) => [
    patch('workflowSteps', recordId, (step) =>
      step.version < reply.version ? { ...step, ...reply } : step,
    ),
  ],
});

export const TASK_CHANGES = {
  openStep: {
    ...stepChange('open', ({ status }) => status === 'pending' && { status: 'in_progress' }),
    expendable: true,
  },

  commentOnStep: stepChange('comments', ({ comments }, { payload, authorName, queuedAt }) => ({
    comments: [
      ...comments.filter(({ id }) => id !== payload.id),
      { ...payload, authorName, at: queuedAt, unsynced: 'waiting' },
    ],
  })),

  decideStep: stepChange(
    'submit',
    (step, { payload: { decision, comment, decidedAt }, fileVersion }) =>
      isOpen(step) && {
        decision,
        comment,
        status: decision,
        decidedAt,
        decidedFileVersion: fileVersion,
      },
  ),
};
