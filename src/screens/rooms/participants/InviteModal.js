import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ROOM_ROLES } from '../../../../domain/rooms/schemas.js';
import ChoiceField from '../../../components/forms/ChoiceField.js';
import EmailField from '../../../components/forms/EmailField.js';
import TextField from '../../../components/forms/TextField.js';
import FormModal from '../../../components/modals/FormModal.js';
import NameField from '../fields/NameField.js';
import { roleText } from '../roomText.js';
import { useInvite } from './useInvite.js';

const InviteModal = ({ contents, onClose }) => {
  const { t } = useTranslation();
  const { send, doneMessage } = useInvite(contents);
  const form = useForm({ defaultValues: { email: '', name: '', role: 'viewer', party: '' } });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormModal
      title={t('rooms.participants.inviteTitle')}
      form={form}
      submitLabel={t('rooms.participants.send')}
      doneMessage={doneMessage}
      onSubmit={send}
      onClose={onClose}
    >
      <EmailField autoComplete="off" />
      <TextField name="name" label={t('rooms.participants.name')} autoComplete="off" />
      <ChoiceField
        segmented
        name="role"
        label={t('rooms.participants.role')}
        hint={t('rooms.participants.roleHint', { context: role })}
        options={ROOM_ROLES.map((value) => ({ value, label: roleText({ role: value }) }))}
      />
      <NameField
        name="party"
        label={t('rooms.participants.party')}
        hint={t('rooms.participants.partyHint')}
        knows={contents.parties}
      />
    </FormModal>
  );
};

export default InviteModal;
