import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOverdue } from '../../../domain/workflow.js';
import Badge from '../../components/basics/Badge.js';
import ListCard from '../../components/layout/ListCard.js';
import UnsyncedBadge from '../../components/sync/UnsyncedBadge.js';
import { formatMoment, joinFacts } from '../../locales/format.js';
import TaskBadges from './TaskBadges.js';
import { dueText, sourceText } from './taskText.js';

const ICONS = { review: 'file-eye-outline', approval: 'file-sign' };

const TaskCard = ({ step, today }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard
      icon={ICONS[step.kind]}
      title={step.documentTitle}
      detail={joinFacts(t(`tasks.kind.${step.kind}`), step.entityName, sourceText(step))}
      aside={step.decidedAt ? formatMoment(step.decidedAt) : dueText(step, today)}
      overdue={isOverdue(step, today)}
      badges={
        <>
          <TaskBadges step={step} today={today} />
          {step.completedElsewhere && <Badge label={t('tasks.completedElsewhere')} />}
          <UnsyncedBadge record={step} />
        </>
      }
      onPress={() => navigation.navigate('Task', { stepId: step.id })}
    />
  );
};

export default TaskCard;
