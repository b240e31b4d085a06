import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_FOLDER } from '../../../../domain/rooms/schemas.js';
import Notice from '../../../components/basics/Notice.js';
import FormModal from '../../../components/modals/FormModal.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { addDocuments } from '../../../services/rooms/roomCommands.js';
import AudienceField from '../fields/AudienceField.js';
import NameField from '../fields/NameField.js';
import { ownSideText } from '../roomText.js';
import ItemsField from './ItemsField.js';

const AddDocumentsModal = ({ contents, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { room, folders, parties } = contents;
  const form = useForm({
    defaultValues: { items: [], folder: folders[0] ?? DEFAULT_FOLDER, audience: null },
  });

  return (
    <FormModal
      title={t('rooms.add.title')}
      form={form}
      submitLabel={t('rooms.add.confirm')}
      doneMessage={t('rooms.add.done')}
      onSubmit={(values) => addDocuments(device, room, values)}
      onClose={onClose}
    >
      <ItemsField contents={contents} />
      <NameField name="folder" label={t('rooms.documents.folder')} knows={folders} />
      {room.isOwner ? (
        <AudienceField parties={parties} />
      ) : (
        <Notice icon="lock-outline" message={ownSideText(room)} />
      )}
    </FormModal>
  );
};

export default AddDocumentsModal;
