import TaskScreen from '../screens/tasks/TaskScreen.js';
import TasksScreen from '../screens/tasks/TasksScreen.js';
import { selectTasks } from '../store/tasks/taskSelectors.js';

export default {
  title: 'tasks.title',
  icon: 'clipboard-check-outline',
  roles: ['attorney'],
  selectCount: (state) => selectTasks(state).open.length,
  routes: [
    { name: 'Tasks', path: 'tasks', component: TasksScreen },
    { name: 'Task', path: 'tasks/:stepId', component: TaskScreen },
  ],
};
