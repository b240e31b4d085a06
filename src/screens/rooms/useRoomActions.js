import { useTranslation } from 'react-i18next';
import { mayEdit } from '../../../domain/rooms/access.js';
import { useScreenModal } from '../../hooks/useModal.js';
import AddDocumentsModal from './adding/AddDocumentsModal.js';
import InviteModal from './participants/InviteModal.js';

/** The props of a room's two main buttons, each only where this participant may use it. */
export const useRoomActions = (contents) => {
  const { t } = useTranslation();
  const open = useScreenModal();
  const { room, mayEditClient } = contents;

  return {
    invite: room.isOwner &&
      mayEditClient && {
        label: t('rooms.participants.invite'),
        icon: 'account-plus-outline',
        onPress: () => open(InviteModal, { contents }),
      },
    add: mayEdit(room) && {
      label: t('rooms.add.title'),
      icon: 'plus',
      onPress: () => open(AddDocumentsModal, { contents }),
    },
  };
};
