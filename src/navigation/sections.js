import clients from './clientsSection.js';
import rooms from './roomsSection.js';
import settings from './settingsSection.js';
import tasks from './tasksSection.js';

/**
 * A section is a bottom tab: `{title, icon, roles, routes, selectCount?}`. Its first route is its
 * home, and each is `{name, path, component}`.
 */
const SECTIONS = [clients, tasks, rooms, settings];

export const sectionsFor = (role) => SECTIONS.filter(({ roles }) => roles.includes(role));
