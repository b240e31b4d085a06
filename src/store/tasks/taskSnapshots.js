import { isOpen } from '../../../domain/workflow.js';
import { selectUser } from '../createStore.js';
import { filesOfDocument } from '../records/documentFiles.js';

const filesOfStep = (step) =>
  filesOfDocument(step.document).map((file) => ({
    ...file,
    prefetch: file.prefetch && isOpen(step),
  }));

export const TASK_SNAPSHOTS = {
  tasks: {
    path: () => '/workflow-steps',
    shape: ({ items }) => ({ workflowSteps: items }),
    wanted: (state) => (selectUser(state).role === 'attorney' ? [''] : []),
    holds: () => false,
    files: ({ workflowSteps }) => workflowSteps.flatMap(filesOfStep),
  },
};
