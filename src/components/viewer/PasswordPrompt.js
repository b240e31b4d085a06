import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Field from '../forms/Field.js';
import Input from '../forms/Input.js';
import Card from '../layout/Card.js';

const PasswordPrompt = ({ wasWrong, onSubmit }) => {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const label = t('documents.password.label');
  const submit = () => onSubmit(password);

  return (
    <View style={styles.aboveKeyboard}>
      <Card padded title={t('documents.password.title')}>
        <Field label={label} problem={wasWrong && t('documents.password.wrong')}>
          <Input
            autoFocus
            secureTextEntry
            autoCapitalize="none"
            autoComplete="off"
            label={label}
            invalid={wasWrong}
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submit}
          />
        </Field>
        <Button label={t('documents.password.open')} variant="primary" onPress={submit} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  aboveKeyboard: { width: '100%', maxWidth: size.modal, alignSelf: 'center', padding: space.xl },
});

export default PasswordPrompt;
