import { useTranslation } from 'react-i18next';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';

const HolderModal = (props) => {
  const { t } = useTranslation();
  const { modal, field } = useRecordForm('holders', { holderName: '' }, props);
  return (
    <FormModal {...modal}>
      <TextField {...field('holderName')} hint={t('records.holders.renameHint')} />
    </FormModal>
  );
};

export default HolderModal;
