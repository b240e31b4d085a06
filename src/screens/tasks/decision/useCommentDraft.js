import { useState } from 'react';
import { useErrorText } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useToast } from '../../../hooks/useToast.js';
import { saveDraft } from '../../../services/tasks/taskCommands.js';
import { selectDraft } from '../../../store/tasks/taskSelectors.js';

/** Like `useState`, for a comment that is on disk after every key. */
export const useCommentDraft = (stepId) => {
  const device = useDevice();
  const toast = useToast();
  const explain = useErrorText();
  const [text, setText] = useState(() => selectDraft(device.store.getState(), stepId));

  const change = (typed) => {
    setText(typed);
    saveDraft(device, stepId, typed).catch((error) => toast(explain(error), 'danger'));
  };
  return [text, change];
};
