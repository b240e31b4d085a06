import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useDevice } from '../../hooks/useDevice.js';
import { updateRoom } from '../../services/rooms/ownerCommands.js';
import { createRoom } from '../../services/rooms/roomCommands.js';
import NeedsConnection from './fields/NeedsConnection.js';

/** Edits `room`, or creates one for one of `clients`. */
const RoomModal = ({ room, clients = [], onCreated, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({
    defaultValues: {
      name: room?.name ?? '',
      clientId: clients.length === 1 ? clients[0].id : null,
      expiresOn: room?.expiresOn ?? null,
    },
  });

  const save = async (values) => {
    if (room) return updateRoom(device, room, values);
    const client = clients.find(({ id }) => id === values.clientId);
    return onCreated(await createRoom(device, client, values));
  };

  return (
    <FormModal
      title={t(room ? 'rooms.edit' : 'rooms.new')}
      form={form}
      submitLabel={t(room ? 'common.save' : 'rooms.create')}
      onSubmit={save}
      onClose={onClose}
    >
      {room && <NeedsConnection />}
      <TextField name="name" label={t('rooms.name')} />
      {!room && (
        <ChoiceField
          name="clientId"
          label={t('rooms.client')}
          options={clients.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <DateField
        name="expiresOn"
        label={t('rooms.expiry')}
        hint={t('rooms.expiryHint')}
        placeholder={t('rooms.noExpiry')}
      />
    </FormModal>
  );
};

export default RoomModal;
