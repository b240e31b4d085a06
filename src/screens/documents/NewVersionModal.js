import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Text from '../../components/basics/Text.js';
import FileField from '../../components/forms/FileField.js';
import FormModal from '../../components/modals/FormModal.js';

const NewVersionModal = ({ document, onUpload, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { file: null } });

  return (
    <FormModal
      title={t('documents.newVersion')}
      form={form}
      submitLabel={t('documents.upload')}
      onSubmit={({ file }) => onUpload(file)}
      onClose={onClose}
    >
      <Text secondary>
        {t('documents.newVersionHint', { title: document.title, number: document.fileVersion + 1 })}
      </Text>
      <FileField name="file" label={t('documents.file')} />
    </FormModal>
  );
};

export default NewVersionModal;
