import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import ConfirmModal from '../../components/modals/ConfirmModal.js';
import MenuButton from '../../components/modals/MenuButton.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useScreenModal } from '../../hooks/useModal.js';
import { updateRoom } from '../../services/rooms/ownerCommands.js';
import ClosingRecordModal from './ClosingRecordModal.js';
import RoomModal from './RoomModal.js';
import { useRoomActions } from './useRoomActions.js';

const NEXT_STATUS = {
  open: { status: 'closed', words: 'rooms.close', icon: 'lock-outline', variant: 'danger' },
  closed: { status: 'open', words: 'rooms.reopen', icon: 'lock-open-outline', variant: 'primary' },
};

const RoomActions = ({ contents, section }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const open = useScreenModal();
  const { isPhone } = useLayout();
  const { invite, add } = useRoomActions(contents);
  const { room } = contents;
  const { status, words, icon, variant } = NEXT_STATUS[room.status];

  // A phone's header has room for one of the two, and the other goes in the menu.
  const [main, second] =
    isPhone && invite && section === 'participants' ? [invite, add] : [add, invite];

  const ownersItems = [
    isPhone && second,
    { label: t('rooms.edit'), icon: 'pencil-outline', onPress: () => open(RoomModal, { room }) },
    {
      label: t('rooms.record.title'),
      icon: 'folder-zip-outline',
      onPress: () => open(ClosingRecordModal, { contents }),
    },
    {
      label: t(`${words}.title`),
      icon,
      danger: variant === 'danger',
      onPress: () =>
        open(ConfirmModal, {
          title: t(`${words}.title`),
          message: t(`${words}.message`, { name: room.name }),
          confirmLabel: t(`${words}.title`),
          variant,
          onConfirm: () => updateRoom(device, room, { status }),
        }),
    },
  ];

  return (
    <>
      {second && !isPhone && <Button {...second} variant="header" />}
      {main && <Button {...main} iconOnly="phone" variant="headerPrimary" />}
      <MenuButton
        title={room.name}
        label={t('common.actionsFor', { name: room.name })}
        variant="header"
        items={room.isOwner ? ownersItems : []}
      />
    </>
  );
};

export default RoomActions;
