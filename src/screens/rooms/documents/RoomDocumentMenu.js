import { useTranslation } from 'react-i18next';
import { EVERYONE, mayEdit } from '../../../../domain/rooms/access.js';
import ConfirmModal from '../../../components/modals/ConfirmModal.js';
import MenuButton from '../../../components/modals/MenuButton.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useScreenModal } from '../../../hooks/useModal.js';
import { removeDocument, updateFromMinuteBook } from '../../../services/rooms/ownerCommands.js';
import { downloadOriginal } from '../../../services/rooms/roomFiles.js';
import RoomDocumentModal from './RoomDocumentModal.js';
import RoomVersionModal from './RoomVersionModal.js';
import ShareVersionModal from './ShareVersionModal.js';

const RoomDocumentMenu = ({ contents, document, version, variant, onRemoved }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const open = useScreenModal();
  const [download] = useAction(() => downloadOriginal(device, document, version));
  const { room, mayEditClient } = contents;
  const { title } = document;

  const editorsItems = [
    {
      label: t('documents.newVersion'),
      icon: 'file-upload-outline',
      onPress: () => open(RoomVersionModal, { contents, document }),
    },
    { label: t('rooms.documents.download'), icon: 'tray-arrow-down', onPress: download },
  ];

  const ownersItems = [
    {
      label: t('rooms.documents.edit'),
      icon: 'pencil-outline',
      onPress: () => open(RoomDocumentModal, { contents, document }),
    },
    version.audience !== EVERYONE && {
      label: t('rooms.documents.share.title', { number: version.fileVersion }),
      icon: 'account-multiple-plus-outline',
      onPress: () => open(ShareVersionModal, { contents, document, version }),
    },
    document.hasNewerSource &&
      mayEditClient && {
        label: t('rooms.documents.refresh.title'),
        icon: 'update',
        onPress: () =>
          open(ConfirmModal, {
            title: t('rooms.documents.refresh.title'),
            message: t('rooms.documents.refresh.message', { title }),
            confirmLabel: t('rooms.documents.refresh.confirm'),
            variant: 'primary',
            onConfirm: () => updateFromMinuteBook(device, document),
          }),
      },
    {
      label: t('rooms.documents.remove.title'),
      icon: 'trash-can-outline',
      danger: true,
      onPress: () =>
        open(ConfirmModal, {
          title: t('rooms.documents.remove.title'),
          message: t('rooms.documents.remove.message', { title }),
          confirmLabel: t('rooms.documents.remove.title'),
          onConfirm: () => removeDocument(device, document).then(onRemoved),
        }),
    },
  ];

  return (
    <MenuButton
      title={title}
      label={t('common.actionsFor', { name: title })}
      variant={variant}
      items={[mayEdit(room) && editorsItems, room.isOwner && ownersItems].flat()}
    />
  );
};

export default RoomDocumentMenu;
