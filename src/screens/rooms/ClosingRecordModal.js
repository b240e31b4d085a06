import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/forms/ChoiceField.js';
import FormModal from '../../components/modals/FormModal.js';
import { useDevice } from '../../hooks/useDevice.js';
import { downloadClosingRecord } from '../../services/rooms/roomFiles.js';
import { partyText } from './roomText.js';

const ClosingRecordModal = ({ contents: { room, parties }, onClose }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { party: '' } });
  const party = useWatch({ control: form.control, name: 'party' });

  return (
    <FormModal
      title={t('rooms.record.title')}
      form={form}
      submitLabel={t('rooms.record.download')}
      doneMessage={t('rooms.record.done')}
      onSubmit={() => downloadClosingRecord(device, room, party)}
      onClose={onClose}
    >
      <ChoiceField
        name="party"
        label={t('rooms.record.for')}
        hint={t('rooms.record.hint', { party, context: party && 'party' })}
        options={['', ...parties].map((value) => ({ value, label: partyText({ party: value }) }))}
      />
    </FormModal>
  );
};

export default ClosingRecordModal;
