import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '../../../domain/accounts.js';
import { invalid } from '../../../domain/refusal.js';
import TextField from '../../components/forms/TextField.js';
import { useDevice } from '../../hooks/useDevice.js';
import { setPassword } from '../../services/accountService.js';
import AccountForm from './AccountForm.js';

const NEW_PASSWORD = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoComplete: 'new-password',
};

const SetPasswordScreen = ({ token, onDone }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { password: '', repeated: '' } });

  const submit = async ({ password, repeated }) => {
    if (password !== repeated) throw invalid({ repeated: t('account.choose.mismatch') });
    const { email } = await setPassword(device, { token, password });
    // Whoever was signed in on this browser, it is the link's owner who signs in next.
    await device.session.end();
    onDone({ email, notice: 'passwordSet' });
  };

  return (
    <AccountForm
      title={t('account.choose.title')}
      form={form}
      submitLabel={t('account.choose.save')}
      onSubmit={submit}
      other={{ label: t('account.choose.newLink'), onPress: () => onDone({ step: 'reset' }) }}
    >
      <TextField
        name="password"
        label={t('account.choose.password')}
        hint={t('account.choose.hint', { length: MIN_PASSWORD_LENGTH })}
        {...NEW_PASSWORD}
      />
      <TextField name="repeated" label={t('account.choose.repeat')} {...NEW_PASSWORD} />
    </AccountForm>
  );
};

export default SetPasswordScreen;
