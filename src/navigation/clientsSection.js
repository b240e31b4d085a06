import ClientsScreen from '../screens/clients/ClientsScreen.js';
import DocumentScreen from '../screens/documents/DocumentScreen.js';
import EntitiesScreen from '../screens/entities/EntitiesScreen.js';

export default {
  title: 'records.clients.title',
  icon: 'briefcase-outline',
  roles: ['attorney'],
  routes: [
    { name: 'Clients', path: 'clients', component: ClientsScreen },
    { name: 'Entities', path: 'clients/:clientId/:entityId?/:section?', component: EntitiesScreen },
    { name: 'Document', path: 'documents/:entityId/:documentId', component: DocumentScreen },
  ],
};
