import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormModal from '../../../components/modals/FormModal.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { fieldLabel } from '../../../locales/fieldText.js';
import { updateDocument } from '../../../services/rooms/ownerCommands.js';
import AudienceField from '../fields/AudienceField.js';
import NameField from '../fields/NameField.js';
import NeedsConnection from '../fields/NeedsConnection.js';

const RoomDocumentModal = ({ contents: { folders, parties }, document, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { title, folder, audience } = document;
  const form = useForm({ defaultValues: { title, folder, audience } });

  return (
    <FormModal
      title={t('rooms.documents.editTitle')}
      form={form}
      onSubmit={(values) => updateDocument(device, document, values)}
      onClose={onClose}
    >
      <NeedsConnection />
      <TextField name="title" label={fieldLabel('documents', 'title')} />
      <NameField name="folder" label={t('rooms.documents.folder')} knows={folders} />
      <AudienceField parties={parties} />
    </FormModal>
  );
};

export default RoomDocumentModal;
