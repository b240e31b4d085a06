import { useTranslation } from 'react-i18next';
import Button from '../../components/basics/Button.js';
import PickerModal from '../../components/modals/PickerModal.js';
import { useModal } from '../../hooks/useModal.js';
import { formatBytes, formatMoment, joinFacts } from '../../locales/format.js';

/** The header's way to a document's earlier versions. */
const VersionButton = ({ versions, value, onChange }) => {
  const { t } = useTranslation();
  const [modal, open] = useModal();
  if (versions.length < 2) return null;

  const title = t('documents.versions');
  const options = [...versions].reverse().map((version) => ({
    value: version.fileVersion,
    label: t('documents.version', { number: version.fileVersion }),
    detail: joinFacts(
      version.uploadedByName,
      formatMoment(version.uploadedAt),
      formatBytes(version.sizeBytes),
    ),
  }));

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
