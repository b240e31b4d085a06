import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../../domain/workflow.js';
import Badge from '../../components/basics/Badge.js';

export const STATUS_TONES = {
  in_progress: 'info',
  approved: 'success',
  changes_requested: 'warning',
  rejected: 'danger',
};

const TaskBadges = ({ step, today }) => {
  const { t } = useTranslation();
  const statuses = step.status === 'returned' ? [step.decision, step.status] : [step.status];

  return (
    <>
      {isOverdue(step, today) && <Badge tone="danger" label={t('tasks.overdue')} />}
      {statuses.map((status) => (
        <Badge key={status} tone={STATUS_TONES[status]} label={t(`tasks.status.${status}`)} />
      ))}
    </>
  );
};

export default TaskBadges;
