import RoomScreen from '../screens/rooms/RoomScreen.js';
import RoomsScreen from '../screens/rooms/RoomsScreen.js';
import RoomDocumentScreen from '../screens/rooms/documents/RoomDocumentScreen.js';

export default {
  title: 'rooms.title',
  icon: 'folder-lock-outline',
  roles: ['attorney', 'external'],
  routes: [
    { name: 'Rooms', path: 'rooms', component: RoomsScreen },
    { name: 'Room', path: 'rooms/:roomId/:section?', component: RoomScreen },
    {
      name: 'RoomDocument',
      path: 'rooms/:roomId/documents/:documentId',
      component: RoomDocumentScreen,
    },
  ],
};
