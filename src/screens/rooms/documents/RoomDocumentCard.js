import { useTranslation } from 'react-i18next';
import { EVERYONE, isInFirm } from '../../../../domain/rooms/access.js';
import Badge from '../../../components/basics/Badge.js';
import ListCard from '../../../components/layout/ListCard.js';
import UnsyncedBadge from '../../../components/sync/UnsyncedBadge.js';
import { fileIcon } from '../../../components/viewer/fileIcon.js';
import { formatBytes, formatMoment, joinFacts } from '../../../locales/format.js';
import { audienceText, numbered } from '../roomText.js';
import RoomDocumentMenu from './RoomDocumentMenu.js';

const FirmsBadges = ({ room, document }) => {
  const { t } = useTranslation();
  const latest = document.versions.at(-1);
  return (
    <>
      {document.audience !== EVERYONE && (
        <Badge tone="info" icon="lock-outline" label={audienceText(document.audience)} />
      )}
      {latest && latest.audience !== EVERYONE && (
        <Badge
          tone="info"
          icon="lock-outline"
          label={t('rooms.documents.limitedVersion', {
            number: latest.fileVersion,
            audience: audienceText(latest.audience),
          })}
        />
      )}
      {room.isOwner && document.hasNewerSource && (
        <Badge tone="warning" icon="update" label={t('rooms.documents.newerSource')} />
      )}
    </>
  );
};

const RoomDocumentCard = ({ contents, document, onOpen }) => {
  const { t } = useTranslation();
  const { room } = contents;
  // A document that is still in the queue has none, and cannot be opened yet.
  const latest = document.versions.at(-1);

  return (
    <ListCard
      icon={fileIcon(document.mimeType)}
      title={numbered(document.index, document.title)}
      detail={
        latest &&
        joinFacts(
          t('documents.version', { number: latest.fileVersion }),
          latest.uploadedByName,
          formatMoment(latest.uploadedAt),
          formatBytes(latest.sizeBytes),
        )
      }
      badges={
        <>
          {isInFirm(room) && <FirmsBadges room={room} document={document} />}
          {latest?.preview === 'pending' && <Badge label={t('rooms.documents.previewPending')} />}
          {latest?.preview === 'unavailable' && (
            <Badge tone="warning" icon="eye-off-outline" label={t('rooms.documents.noPreview')} />
          )}
          {latest?.searchable === false && <Badge label={t('rooms.documents.notSearchable')} />}
          <UnsyncedBadge record={document} />
        </>
      }
      action={
        latest && <RoomDocumentMenu contents={contents} document={document} version={latest} />
      }
      onPress={latest && (() => onOpen(document))}
    />
  );
};

export default RoomDocumentCard;
