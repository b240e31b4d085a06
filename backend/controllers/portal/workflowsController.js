import {
  createWorkflow,
  listWorkflows,
  updateWorkflow,
} from '../../services/workflows/workflowService.js';
import { submit } from './forms.js';

const outcome = ({ name, onTablet }) => ({
  to: '/admin/workflows',
  notice: `“${name}” ${onTablet ? 'may go to the tablet' : 'stays on the desktop'}`,
});

export const list = async ({ context, actor }, res) =>
  res.render('workflows/list', { list: { items: await listWorkflows(context, actor) } });

export const create = submit(list, async (tx, { actor, body }) =>
  outcome(await createWorkflow(tx, actor, { name: body.name, onTablet: true })),
);

export const setPlace = submit(list, async (tx, { actor, params, body }) =>
  outcome(await updateWorkflow(tx, actor, params.id, { onTablet: body.onTablet === 'true' })),
);
