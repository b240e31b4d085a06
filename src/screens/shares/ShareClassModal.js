import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField.js';
import CountField from '../../components/forms/CountField.js';
import DateField from '../../components/forms/DateField.js';
import TextField from '../../components/forms/TextField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useRecordForm } from '../../hooks/forms/useRecordForm.js';
import { useToday } from '../../hooks/useToday.js';

const BLANK = { name: '', votingRights: true, votesPerShare: 1, rightsSummary: '' };

const ShareClassModal = (props) => {
  const { t } = useTranslation();
  const { record } = props;
  const blank = { ...BLANK, effectiveOn: useToday() };
  const { modal, form, field } = useRecordForm('shareClasses', blank, props);
  const { votingRights, votesPerShare } = useWatch({ control: form.control });
  const changesVotes =
    record && (votingRights !== record.votingRights || votesPerShare !== record.votesPerShare);

  const submit = ({ effectiveOn, ...values }) =>
    modal.onSubmit({
      ...values,
      votesPerShare: votingRights ? votesPerShare : undefined,
      ...(changesVotes && { effectiveOn }),
    });

  return (
    <FormModal {...modal} onSubmit={submit}>
      <TextField {...field('name')} autoFocus={!record} placeholder={t('shares.classExample')} />
      <ChoiceField {...field('votingRights', [true, false])} segmented />
      {votingRights && <CountField {...field('votesPerShare')} />}
      {changesVotes && <DateField {...field('effectiveOn')} hint={t('shares.votesChangeHint')} />}
      <TextField {...field('rightsSummary')} multiline />
    </FormModal>
  );
};

export default ShareClassModal;
