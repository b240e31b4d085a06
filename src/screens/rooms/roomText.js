import { EVERYONE, isInFirm, standingOf } from '../../../domain/rooms/access.js';
import { formatDate } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';

/** "Open until 31 March 2027" */
export const standingText = (room) =>
  t(
    `rooms.standing.${standingOf(room)}`,
    room.expiresOn ? { context: 'until', date: formatDate(room.expiresOn) } : {},
  );

export const roleText = ({ isOwner, role }) => t(`rooms.role.${isOwner ? 'owner' : role}`);

export const partyText = ({ party }) => party || t('rooms.ourFirm');

export const audienceText = (audience) => {
  if (audience === EVERYONE) return t('rooms.audience.everyone');
  if (audience.length === 0) return t('rooms.audience.firm');
  return t('rooms.audience.only', { parties: audience.join(', ') });
};

/** Who sees what an editor adds, since only the owner chooses. */
export const ownSideText = (room) =>
  t(isInFirm(room) ? 'rooms.audience.firmSide' : 'rooms.audience.ownSide', { firm: room.firmName });

/** "3.1 Port lease". What is waiting to sync, or was removed, has no number. */
export const numbered = (number, name) =>
  number ? t('rooms.documents.numbered', { number, name }) : name;
