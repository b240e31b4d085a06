import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useCachedSnapshot } from '../../hooks/useSnapshot.js';
import { formatDate } from '../../locales/format.js';

const BLANK = { authority: '', formCode: '', dueOn: null, filedOn: null, documentId: null };

const FilingModal = (props) => {
  const { t } = useTranslation();
  const { modal, field } = useRecordForm('filings', BLANK, props);
  const book = useCachedSnapshot('minuteBook', (props.record ?? props.scope).entityId);
  const documents = (book?.documents ?? []).map(({ id, title, docDate }) => ({
    value: id,
    label: title,
    detail: formatDate(docDate),
  }));

  return (
    <FormModal {...modal}>
      <TextField {...field('authority')} autoFocus={!props.record} />
      <TextField {...field('formCode')} autoCorrect={false} />
      <DateField {...field('dueOn')} />
      <DateField {...field('filedOn')} hint={t('records.filings.filedHint')} />
      <ChoiceField
        {...field('documentId')}
        options={[{ value: null, label: t('common.none') }, ...documents]}
      />
    </FormModal>
  );
};

export default FilingModal;
