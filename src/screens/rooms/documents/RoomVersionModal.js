import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVERYONE, hasPrivateDrafts, isInFirm } from '../../../../domain/rooms/access.js';
import Notice from '../../../components/basics/Notice.js';
import Text from '../../../components/basics/Text.js';
import FileField from '../../../components/forms/FileField.js';
import FormModal from '../../../components/modals/FormModal.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { uploadRoomVersion } from '../../../services/rooms/roomCommands.js';
import AudienceField from '../fields/AudienceField.js';
import { ownSideText } from '../roomText.js';

const RoomVersionModal = ({ contents: { room, parties }, document, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  // Once a party has its own draft, the answer to it must not go to everyone by default.
  const isCommonToAll = isInFirm(room) && !hasPrivateDrafts(document);
  const form = useForm({
    defaultValues: { file: null, audience: isCommonToAll ? EVERYONE : null },
  });

  return (
    <FormModal
      title={t('documents.newVersion')}
      form={form}
      submitLabel={t('documents.upload')}
      onSubmit={(values) => uploadRoomVersion(device, room, document, values)}
      onClose={onClose}
    >
      <Text secondary>
        {t('documents.newVersionHint', { title: document.title, number: document.fileVersion + 1 })}
      </Text>
      <FileField name="file" label={t('documents.file')} />
      {room.isOwner ? (
        <AudienceField ofVersion parties={parties} />
      ) : (
        <Notice message={isCommonToAll ? t('rooms.audience.allReaders') : ownSideText(room)} />
      )}
    </FormModal>
  );
};

export default RoomVersionModal;
