import ClientsScreen from '../screens/clients/ClientsScreen.js';
import DiagramScreen from '../screens/diagram/DiagramScreen.js';
import DeadlinesScreen from '../screens/deadlines/DeadlinesScreen.js';
import DocumentScreen from '../screens/documents/DocumentScreen.js';
import EntitiesScreen from '../screens/entities/EntitiesScreen.js';

export default {
  title: 'records.clients.title',
  icon: 'briefcase-outline',
  roles: ['attorney'],
  routes: [
    { name: 'Clients', path: 'clients', component: ClientsScreen },
    { name: 'Deadlines', path: 'deadlines', component: DeadlinesScreen },
    { name: 'Entities', path: 'clients/:clientId/:entityId?/:section?', component: EntitiesScreen },
    { name: 'Diagram', path: 'diagram/:clientId/:entityId', component: DiagramScreen },
    { name: 'Document', path: 'documents/:entityId/:documentId', component: DocumentScreen },
  ],
};
