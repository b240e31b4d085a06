import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../../domain/lists.js';
import Badge from '../../../components/basics/Badge.js';
import EmptyState from '../../../components/layout/EmptyState.js';
import GroupedList from '../../../components/layout/GroupedList.js';
import ListCard from '../../../components/layout/ListCard.js';
import UnsyncedBadge from '../../../components/sync/UnsyncedBadge.js';
import { partyText, roleText } from '../roomText.js';
import { useRoomActions } from '../useRoomActions.js';
import ParticipantMenu from './ParticipantMenu.js';

const InvitationBadge = ({ member }) => {
  const { t } = useTranslation();
  if (member.unsynced) return <UnsyncedBadge record={member} />;
  if (member.joinedAt) return null;
  return member.mailFailed ? (
    <Badge tone="danger" icon="email-alert-outline" label={t('rooms.participants.notMailed')} />
  ) : (
    <Badge tone="warning" icon="email-outline" label={t('rooms.participants.invited')} />
  );
};

// Only the server knows whether an address is a colleague's, so an unsent invitation stands alone.
const headingOf = (member) =>
  member.version === 0 ? member.party || member.email : partyText(member);

const ParticipantsSection = ({ contents }) => {
  const { t } = useTranslation();
  const { invite } = useRoomActions(contents);
  const { room, members } = contents;

  const renderMember = (member) => (
    <ListCard
      key={member.id}
      icon="account-outline"
      title={member.name}
      detail={member.email}
      badges={
        <>
          <Badge label={roleText(member)} tone={member.isOwner ? 'info' : 'neutral'} />
          <InvitationBadge member={member} />
        </>
      }
      action={
        room.isOwner &&
        !member.isOwner &&
        member.version > 0 && <ParticipantMenu contents={contents} member={member} />
      }
    />
  );

  return (
    <GroupedList
      groups={[...groupBy(members, headingOf)].map(([title, items]) => ({
        name: items[0].id,
        title,
        items,
      }))}
      renderItem={renderMember}
      footer={
        members.every((member) => member.isOwner) && (
          <EmptyState
            icon="account-multiple-outline"
            message={t('rooms.participants.empty')}
            action={invite}
          />
        )
      }
    />
  );
};

export default ParticipantsSection;
