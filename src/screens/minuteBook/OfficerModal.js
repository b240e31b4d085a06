import { useTranslation } from 'react-i18next';
import { OFFICER_ROLES } from '../../../domain/records/collections.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';

const OfficerModal = (props) => {
  const { t } = useTranslation();
  const blank = { personName: '', role: 'director', startOn: useToday(), endOn: null };
  const { modal, field } = useRecordForm('officers', blank, props);

  return (
    <FormModal {...modal}>
      <TextField {...field('personName')} autoFocus={!props.record} autoCapitalize="words" />
      <ChoiceField {...field('role', OFFICER_ROLES)} />
      <DateField {...field('startOn')} />
      <DateField {...field('endOn')} hint={t('records.officers.endHint')} />
    </FormModal>
  );
};

export default OfficerModal;
