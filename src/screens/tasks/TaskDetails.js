import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text.js';
import { useToday } from '../../hooks/useToday.js';
import common from '../../styles/common.js';
import { colors, space } from '../../styles/theme.js';
import Comment from './Comment.js';
import TaskBadges from './TaskBadges.js';
import { dueDayText, sourceText } from './taskText.js';

const Detail = ({ label, value }) => (
  <View style={styles.detail}>
    <Text secondary style={styles.label}>
      {label}
    </Text>
    <Text style={common.fill}>{value}</Text>
  </View>
);

const TaskDetails = ({ step }) => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <View style={common.wrappingRow}>
        <Text variant="heading" level={2} style={styles.kind}>
          {t(`tasks.kind.${step.kind}`)}
        </Text>
        <TaskBadges step={step} today={today} />
      </View>
      <View style={styles.details}>
        <Detail label={t('tasks.source')} value={sourceText(step)} />
        <Detail label={t('tasks.due')} value={dueDayText(step, today)} />
      </View>
      <Text variant="heading" level={2}>
        {t('tasks.comments')}
      </Text>
      {step.comments.length === 0 && <Text secondary>{t('tasks.noComments')}</Text>}
      {step.comments.map((comment) => (
        <Comment key={comment.id} comment={comment} />
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  kind: { flexGrow: 1 },
  details: {
    gap: space.xs,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  detail: { flexDirection: 'row', gap: space.md },
  label: { minWidth: 64 },
});

export default TaskDetails;
