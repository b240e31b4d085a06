import { useTranslation } from 'react-i18next';
import { DOCUMENT_CATEGORIES } from '../../../domain/records/collections.js';
import { withoutExtension } from '../../../domain/uploads.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import FileField from '../../components/forms/FileField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';
import { uploadDocument } from '../../services/records/recordCommands.js';

const DocumentModal = (props) => {
  const { t } = useTranslation();
  const device = useDevice();
  const blank = { file: null, title: '', category: 'other', docDate: useToday() };
  const { modal, form, field } = useRecordForm('documents', blank, props);

  const suggestTitle = ({ name }) =>
    form.getValues('title') || form.setValue('title', withoutExtension(name));

  const uploading = !props.record && {
    submitLabel: t('documents.upload'),
    onSubmit: (values) =>
      uploadDocument(device, { ...props.scope, ...values }).then(props.onCreated),
  };

  return (
    <FormModal {...modal} {...uploading}>
      {uploading && <FileField name="file" label={t('documents.file')} onPick={suggestTitle} />}
      <TextField {...field('title')} />
      <ChoiceField {...field('category', DOCUMENT_CATEGORIES)} />
      <DateField {...field('docDate')} />
    </FormModal>
  );
};

export default DocumentModal;
