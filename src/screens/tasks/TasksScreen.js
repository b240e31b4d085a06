import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../components/basics/Text.js';
import EmptyState from '../../components/layout/EmptyState.js';
import List from '../../components/layout/List.js';
import Screen from '../../components/layout/Screen.js';
import Unavailable from '../../components/sync/Unavailable.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useSnapshot } from '../../hooks/useSnapshot.js';
import { useToday } from '../../hooks/useToday.js';
import { selectTasks } from '../../store/tasks/taskSelectors.js';
import { space } from '../../styles/theme.js';
import TaskCard from './TaskCard.js';

const TaskList = ({ all, open }) => {
  const { t } = useTranslation();
  const today = useToday();
  const headings = { 0: t('tasks.toDo'), [open.length]: t('tasks.finished') };

  const renderTask = (step, index) => (
    <View style={styles.row}>
      {index in headings && (
        <Text variant="label" level={2} secondary style={index > 0 && styles.laterHeading}>
          {headings[index]}
        </Text>
      )}
      <TaskCard step={step} today={today} />
    </View>
  );

  return (
    <List
      readable
      items={all}
      renderItem={renderTask}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          message={t('tasks.empty')}
          hint={t('tasks.emptyHint')}
        />
      }
    />
  );
};

const TasksScreen = () => {
  const { t } = useTranslation();
  const snapshot = useSnapshot('tasks');
  const tasks = useDeviceState(selectTasks);
  const subtitle = snapshot.data && t('tasks.openCount', { count: tasks.open.length });

  return (
    <Screen title={t('tasks.title')} subtitle={subtitle} snapshot={snapshot}>
      {snapshot.data ? <TaskList {...tasks} /> : <Unavailable {...snapshot} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: { gap: space.sm },
  laterHeading: { marginTop: space.lg },
});

export default TasksScreen;
