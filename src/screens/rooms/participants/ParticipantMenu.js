import { useTranslation } from 'react-i18next';
import { mayEdit } from '../../../../domain/rooms/access.js';
import ConfirmModal from '../../../components/modals/ConfirmModal.js';
import MenuButton from '../../../components/modals/MenuButton.js';
import { useAction } from '../../../hooks/useAction.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useScreenModal } from '../../../hooks/useModal.js';
import { useToast } from '../../../hooks/useToast.js';
import { changeRole, removeMember } from '../../../services/rooms/ownerCommands.js';
import { useInvite } from './useInvite.js';

const ParticipantMenu = ({ contents, member }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const open = useScreenModal();
  const toast = useToast();
  const { send, doneMessage } = useInvite(contents);
  const { name } = member;
  const otherRole = mayEdit(member) ? 'viewer' : 'editor';

  const [resend] = useAction(() => send(member).then(() => toast(doneMessage)));
  const [switchRole] = useAction(() =>
    changeRole(device, member, otherRole).then(() => toast(t('common.saved'))),
  );
  const askToRemove = () =>
    open(ConfirmModal, {
      title: t('rooms.participants.remove.title'),
      message: t('rooms.participants.remove.message', { name }),
      confirmLabel: t('rooms.participants.remove.title'),
      onConfirm: () => removeMember(device, member),
    });

  return (
    <MenuButton
      title={name}
      label={t('common.actionsFor', { name })}
      items={[
        contents.mayEditClient && {
          label: t('rooms.participants.resend'),
          icon: 'email-sync-outline',
          onPress: resend,
        },
        {
          label: t('rooms.participants.make', { context: otherRole }),
          icon: 'account-edit-outline',
          onPress: switchRole,
        },
        {
          label: t('rooms.participants.remove.title'),
          icon: 'account-remove-outline',
          danger: true,
          onPress: askToRemove,
        },
      ]}
    />
  );
};

export default ParticipantMenu;
