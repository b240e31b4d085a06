import { useTranslation } from 'react-i18next';
import RecordMenu from '../../components/modals/RecordMenu.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useScreenModal } from '../../hooks/useModal.js';
import { useShareOriginal } from '../../hooks/documents/useShareOriginal.js';
import { uploadVersion } from '../../services/records/recordCommands.js';
import DocumentModal from './DocumentModal.js';
import NewVersionModal from './NewVersionModal.js';

const DocumentMenu = ({ document, version, canEdit, ...props }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const open = useScreenModal();
  const [share] = useShareOriginal(document, version);

  const onUpload = (file) => uploadVersion(device, document, file);
  const items = [
    canEdit && {
      label: t('documents.newVersion'),
      icon: 'file-upload-outline',
      onPress: () => open(NewVersionModal, { document, onUpload }),
    },
    { label: t('documents.openIn'), icon: 'export-variant', onPress: share },
  ];

  return (
    <RecordMenu
      collection="documents"
      record={document}
      editor={DocumentModal}
      canEdit={canEdit}
      items={items}
      {...props}
    />
  );
};

export default DocumentMenu;
