import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '../../../components/forms/TextField.js';
import FormModal from '../../../components/modals/FormModal.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { renameFolder } from '../../../services/rooms/ownerCommands.js';
import NeedsConnection from '../fields/NeedsConnection.js';

const FolderModal = ({ room, folder, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { name: folder } });

  return (
    <FormModal
      title={t('rooms.documents.renameFolder', { folder })}
      form={form}
      onSubmit={({ name }) => renameFolder(device, room, folder, name)}
      onClose={onClose}
    >
      <NeedsConnection />
      <TextField name="name" label={t('rooms.name')} autoFocus />
    </FormModal>
  );
};

export default FolderModal;
