import { useTranslation } from 'react-i18next';
import { useDevice, useDeviceState } from '../../../hooks/useDevice.js';
import { invite } from '../../../services/rooms/roomCommands.js';

/** `send` queues an invitation, and `doneMessage` says when it will go out. */
export const useInvite = (contents) => {
  const { t } = useTranslation();
  const device = useDevice();
  const online = useDeviceState((state) => state.online);
  return {
    send: (invitation) => invite(device, contents, invitation),
    doneMessage: t('rooms.participants.queued', { context: online ? undefined : 'offline' }),
  };
};
