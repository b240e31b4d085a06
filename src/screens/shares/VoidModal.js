import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Text from '../../components/basics/Text.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useDevice } from '../../hooks/useDevice.js';
import { voidEntry } from '../../services/records/ledgerCommands.js';

const VoidModal = ({ shareClass, entry, summary, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { reason: '' } });

  return (
    <FormModal
      title={t('shares.void.title')}
      form={form}
      submitLabel={t('shares.void.title')}
      onSubmit={(values) => voidEntry(device, shareClass, entry, values)}
      onClose={onClose}
    >
      <Text variant="label">{summary}</Text>
      <TextField
        autoFocus
        name="reason"
        label={t('shares.void.reason')}
        hint={t('shares.void.hint')}
      />
    </FormModal>
  );
};

export default VoidModal;
