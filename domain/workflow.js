import { z } from 'zod';
import { compareDates } from './dates.js';
import { Refusal } from './refusal.js';
import { count, id, MAX_TEXT_LENGTH, moment, oneOf, requiredText, text } from './validation.js';

// A step goes from pending to in_progress, to its decision, to returned, and never back. The
// decision is kept apart from the status, so that a returned step still says what it was.

export const STEP_KINDS = ['review', 'approval'];
export const DECISIONS = ['approved', 'changes_requested', 'rejected'];
export const STEP_STATUSES = ['pending', 'in_progress', ...DECISIONS, 'returned'];

export const needsComment = (decision) => ['changes_requested', 'rejected'].includes(decision);

export const verdictSchema = z.object({
  decision: oneOf(DECISIONS),
  comment: text()
    .nullish()
    .transform((comment) => comment || null),
});

export const decisionSchema = verdictSchema
  .extend({ documentVersion: count, decidedAt: moment.optional() })
  .refine(({ decision, comment }) => comment || !needsComment(decision), {
    path: ['comment'],
    message: 'Add a comment that says why',
  });

export const commentSchema = z.object({ id, text: requiredText(MAX_TEXT_LENGTH) });

export const isOpen = (step) => !step.decision && !step.withdrawnAt;

export const isOverdue = (step, today) => isOpen(step) && step.dueOn < today;

export const awaitsAcknowledgement = (step) =>
  step.status === step.decision && !step.completedElsewhere;

export const hasVerdict = (step, { decision, comment }) =>
  step.decision === decision && step.comment === comment;

/** Throws a Refusal that says what became of a step that is no longer open. */
export const checkOpen = (step) => {
  if (step.completedElsewhere) {
    throw new Refusal('completed_elsewhere', 'Already completed on desktop');
  }
  if (step.withdrawnAt) throw new Refusal('wrong_state', 'This task was withdrawn');
  if (step.decision) throw new Refusal('wrong_state', 'This task has already been decided');
};

export const documentChanged = () =>
  new Refusal('document_changed', 'A newer version of the document has arrived. Read it again.');

/** Open steps by due date, an approval before a review; then the rest, the latest decided first. */
export const byUrgency = (a, b) =>
  isOpen(b) - isOpen(a) ||
  compareDates(b.decidedAt, a.decidedAt) ||
  compareDates(a.dueOn, b.dueOn) ||
  (b.kind === 'approval') - (a.kind === 'approval');
