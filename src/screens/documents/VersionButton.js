import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import PickerModal from '../../components/modals/PickerModal.js';
import { useModal } from '../../hooks/useModal.js';
import { versionOptions } from './versionOptions.js';

/** The header's way to a document's earlier versions. */
const VersionButton = ({ versions, value, onChange }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  if (versions.length < 2) return null;

  const title = t('documents.versions');
  const options = versionOptions(versions);

  return (
    <>
      <Button
        label={title}
        icon="history"
        iconOnly="phone"
        variant="header"
        onPress={() => open(PickerModal, { title, options, value, onChange })}
      />
      {modal}
    </>
  );
};

export default VersionButton;
