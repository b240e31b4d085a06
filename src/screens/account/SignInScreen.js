import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import EmailField from '../../components/forms/EmailField.js';
import TextField from '../../components/forms/TextField.js';
import { useDevice, useDeviceState } from '../../hooks/useDevice.js';
import { requestCode, requestPasswordReset, signIn } from '../../services/accountService.js';
import AccountForm from './AccountForm.js';

const PasswordStep = ({ email = '', notice, goTo }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const hasExpired = useDeviceState((state) => state.device.get('expired'));
  const form = useForm({ defaultValues: { email, password: '' } });
  const submit = async (values) =>
    goTo({ step: 'code', email: values.email.trim(), ...(await requestCode(device, values)) });
  const told = notice ?? (hasExpired && 'expired');

  return (
    <AccountForm
      title={t('account.signIn')}
      notice={told && { message: t(`account.notice.${told}`) }}
      form={form}
      submitLabel={t('account.signIn')}
      onSubmit={submit}
      other={{
        label: t('account.forgot'),
        onPress: () => goTo({ step: 'reset', email: form.getValues('email') }),
      }}
    >
      <EmailField autoComplete="username" />
      <TextField
        name="password"
        label={t('account.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
    </AccountForm>
  );
};

const CodeStep = ({ email, challengeId, sentBy, goTo, onSignedIn }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { code: '' } });

  return (
    <AccountForm
      title={t('account.code.title')}
      intro={t('account.code.intro', { email, context: sentBy })}
      form={form}
      submitLabel={t('account.code.verify')}
      onSubmit={({ code }) => signIn(device, { challengeId, code }).then(onSignedIn)}
      other={{ label: t('account.code.startAgain'), onPress: () => goTo({ email }) }}
    >
      <TextField
        autoFocus
        name="code"
        label={t('account.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </AccountForm>
  );
};

const ResetStep = ({ email = '', goTo }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const form = useForm({ defaultValues: { email } });
  const submit = async (values) => {
    await requestPasswordReset(device, values);
    goTo({ email: values.email, notice: 'resetSent' });
  };

  return (
    <AccountForm
      title={t('account.reset.title')}
      intro={t('account.reset.intro')}
      form={form}
      submitLabel={t('account.reset.send')}
      onSubmit={submit}
      other={{ label: t('account.backToSignIn'), onPress: () => goTo({ email }) }}
    >
      <EmailField autoComplete="username" />
    </AccountForm>
  );
};

const STEPS = { password: PasswordStep, code: CodeStep, reset: ResetStep };

const SignInScreen = ({ arrival, onSignedIn }) => {
  const [{ step = 'password', ...known }, goTo] = useState(arrival);
  const Step = STEPS[step];
  return <Step {...known} goTo={goTo} onSignedIn={onSignedIn} />;
};

export default SignInScreen;
