import { addDays } from '../../../domain/dates.js';
import { formatDate, formatMonthDay, formatShortDate, joinFacts } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';

const nameOfDay = (date, today) =>
  ({ [addDays(today, -1)]: 'yesterday', [today]: 'today', [addDays(today, 1)]: 'tomorrow' })[date];

/** "Desktop · Closing approvals" */
export const sourceText = ({ source, workflowName }) =>
  joinFacts(t(`tasks.sources.${source}`), workflowName);

/** "Due tomorrow" */
export const dueText = ({ dueOn }, today) =>
  t('tasks.dueOn', { context: nameOfDay(dueOn, today), date: formatShortDate(dueOn) });

/** "Tomorrow, 8 January" */
export const dueDayText = ({ dueOn }, today) =>
  t('tasks.day', {
    context: nameOfDay(dueOn, today),
    date: formatDate(dueOn),
    monthDay: formatMonthDay(dueOn.slice(5)),
  });
