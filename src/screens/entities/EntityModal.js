import { useTranslation } from 'react-i18next';
import { ENTITY_STATUSES, ENTITY_TYPES } from '../../../domain/records/collections.js';
import { jurisdictionName, searchJurisdictions } from '../../../domain/records/jurisdictions.js';
import { readMonthDay } from '../../../domain/typed.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import TypedField from '../../components/forms/TypedField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { fieldOptions } from '../../locales/fieldText.js';
import { formatMonthDay } from '../../locales/format.js';

const BLANK = {
  legalName: '',
  jurisdiction: '',
  type: 'corporation',
  status: 'active',
  incorporatedOn: null,
  registeredOffice: '',
  fiscalYearEnd: null,
};

const findJurisdictions = (query) =>
  fieldOptions('entities', 'jurisdiction', searchJurisdictions(query));

const EntityModal = (props) => {
  const { t } = useTranslation();
  const { modal, field } = useRecordForm('entities', BLANK, props);

  return (
    <FormModal {...modal}>
      <TextField {...field('legalName')} autoFocus={!props.record} autoCorrect={false} />
      <ChoiceField
        {...field('jurisdiction')}
        search={findJurisdictions}
        labelOf={jurisdictionName}
      />
      <ChoiceField {...field('type', ENTITY_TYPES)} />
      <ChoiceField {...field('status', ENTITY_STATUSES)} segmented />
      <DateField {...field('incorporatedOn')} />
      <TextField {...field('registeredOffice')} multiline />
      <TypedField
        {...field('fiscalYearEnd')}
        read={readMonthDay}
        format={formatMonthDay}
        placeholder={t('records.entities.yearEndExample')}
      />
    </FormModal>
  );
};

export default EntityModal;
