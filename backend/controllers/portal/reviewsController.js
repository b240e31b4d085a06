import { addDays, todayIn } from '../../../domain/dates.js';
import { awaitsAcknowledgement, isOpen, isOverdue, STEP_KINDS } from '../../../domain/workflow.js';
import { readFirmClient } from '../../services/portal/clientReads.js';
import * as reviewReads from '../../services/portal/reviewReads.js';
import * as handover from '../../services/workflows/handoverService.js';
import { readStep } from '../../services/workflows/stepRows.js';
import { listWorkflows } from '../../services/workflows/workflowService.js';
import { chooseClient } from './choosers.js';
import { blankAsNull, submit } from './forms.js';

const SUGGESTED_DAYS = 7;

const withState = (step, { timeZone }) => ({
  ...step,
  isOpen: isOpen(step),
  isOverdue: isOverdue(step, todayIn(timeZone)),
  awaitsAcknowledgement: awaitsAcknowledgement(step),
});

const backTo = ({ id }, notice) => ({ to: `/admin/reviews/${id}`, notice });

export const list = async ({ context, actor, query }, res) => {
  const page = await reviewReads.listReviews(context, actor, query);
  const items = page.items.map((step) => withState(step, actor));
  res.render('reviews/list', { list: { ...page, items } });
};

export const pickClient = chooseClient({
  title: 'Start a review or approval',
  subtitle: 'Step 1 of 3 · Choose the client',
  back: { href: '/admin/reviews', label: 'reviews' },
  hrefOf: ({ id }) => `/admin/reviews/new/clients/${id}`,
});

export const pickDocument = async ({ context, actor, params, query }, res) =>
  res.render('reviews/documents', {
    client: await readFirmClient(context, actor, params.id),
    list: await reviewReads.listClientDocuments(context, actor, params.id, query),
  });

export const startForm = async ({ context, actor, params }, res) => {
  const document = await reviewReads.readFirmDocument(context, actor, params.id);
  res.render('reviews/new', {
    document,
    kinds: STEP_KINDS,
    step: { dueOn: addDays(todayIn(actor.timeZone), SUGGESTED_DAYS) },
    assignees: await reviewReads.listPossibleAssignees(context, document.clientId),
    workflows: (await listWorkflows(context, actor)).filter(({ onTablet }) => onTablet),
  });
};

export const start = submit(startForm, async (tx, { actor, params, body }) => {
  const input = { ...body, documentId: params.id, workflowId: blankAsNull(body.workflowId) };
  const step = await handover.handOverStep(tx, actor, input);
  return backTo(step, `The ${step.kind} is with ${step.assigneeName}`);
});

export const show = async ({ context, actor, params }, res) => {
  const step = await readStep(context, actor, params.id);
  res.render('reviews/step', {
    step: withState(step, actor),
    assignees: await reviewReads.listPossibleAssignees(context, step.clientId),
  });
};

const stepAction = (service, notice) =>
  submit(show, async (tx, { actor, params, body }) =>
    backTo(await service(tx, actor, params.id, body), notice),
  );

export const reassign = stepAction(handover.reassignStep, 'Saved');

export const withdraw = stepAction(handover.withdrawStep, 'The task is withdrawn');

export const acknowledge = stepAction(handover.acknowledgeStep, 'The decision is acknowledged');
