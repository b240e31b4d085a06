import SettingsScreen from '../screens/settings/SettingsScreen.js';
import { selectSetAside } from '../store/queueSelectors.js';

export default {
  title: 'sync.settings.title',
  icon: 'cog-outline',
  roles: ['attorney', 'admin', 'external'],
  selectCount: (state) => selectSetAside(state).length,
  routes: [{ name: 'Settings', path: 'settings', component: SettingsScreen }],
};
