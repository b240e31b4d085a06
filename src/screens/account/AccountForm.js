import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/refusal.js';
import Button from '../../components/basics/Button.js';
import Notice from '../../components/basics/Notice.js';
import Form from '../../components/forms/Form.js';
import { useDeviceState } from '../../hooks/useDevice.js';
import { useSubmit } from '../../hooks/forms/useSubmit.js';
import AccountFrame from './AccountFrame.js';

/** One step of getting in: its fields, its main button and a quieter way out. */
const AccountForm = ({ title, intro, notice, form, submitLabel, onSubmit, other, children }) => {
  const { t } = useTranslation();
  const online = useDeviceState((state) => state.online);
  const [submit, busy] = useSubmit(form, (values) =>
    onSubmit(values).catch((error) => {
      throw error.code === 'offline' ? new Refusal('offline', t('account.connect')) : error;
    }),
  );
  const shown = online ? notice : { tone: 'warning', message: t('account.connect') };

  return (
    <AccountFrame title={title} intro={intro}>
      {shown && !form.formState.errors.root && <Notice {...shown} />}
      <Form form={form} onSubmit={submit}>
        {children}
      </Form>
      <Button label={submitLabel} variant="primary" busy={busy} onPress={submit} />
      <Button variant="plain" {...other} />
    </AccountFrame>
  );
};

export default AccountForm;
