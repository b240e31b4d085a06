import { useTranslation } from 'react-i18next';
import TextField from './TextField.js';

const EmailField = (props) => {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
};

export default EmailField;
