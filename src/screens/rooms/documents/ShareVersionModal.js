import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Text from '../../../components/basics/Text.js';
import FormModal from '../../../components/modals/FormModal.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { shareVersion } from '../../../services/rooms/ownerCommands.js';
import AudienceField from '../fields/AudienceField.js';
import NeedsConnection from '../fields/NeedsConnection.js';

const ShareVersionModal = ({ contents, document, version, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { audience: null } });

  return (
    <FormModal
      title={t('rooms.documents.share.title', { number: version.fileVersion })}
      form={form}
      submitLabel={t('rooms.documents.share.confirm')}
      onSubmit={({ audience }) => shareVersion(device, document, version, audience)}
      onClose={onClose}
    >
      <NeedsConnection />
      <Text secondary>{t('rooms.documents.share.hint')}</Text>
      <AudienceField ofVersion parties={contents.parties} />
    </FormModal>
  );
};

export default ShareVersionModal;
