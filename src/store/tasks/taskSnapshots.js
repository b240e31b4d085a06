import { isOpen } from '../../../domain/workflow.js';
import { selectUser } from '../createStore.js';
import { comparisonPath, filesOfDocument } from '../records/documentFiles.js';

/** The comparison of a version with the one before it, if there is one. */
export const redlineFile = ({ id, versions }, version) => {
  const earlier = versions[version.fileVersion - 2];
  if (!earlier) return undefined;
  // A file's text can be read late, and "cannot compare" must not stay cached after that.
  const parts = [earlier, version].flatMap(({ fileKey, searchable }) => [fileKey, searchable]);
  return {
    name: `${parts.join('-')}.json`,
    path: comparisonPath(id, earlier.fileVersion, version.fileVersion),
    prefetch: true,
  };
};

const filesOfStep = ({ document, ...step }) =>
  [...filesOfDocument(document), redlineFile(document, document)]
    .filter(Boolean)
    .map((file) => ({ ...file, prefetch: file.prefetch && isOpen(step) }));

export const TASK_SNAPSHOTS = {
  tasks: {
    path: () => '/workflow-steps',
    shape: ({ items }) => ({ workflowSteps: items }),
    wanted: (state) => (selectUser(state).role === 'attorney' ? [''] : []),
    holds: () => false,
    files: ({ workflowSteps }) => workflowSteps.flatMap(filesOfStep),
  },
};
