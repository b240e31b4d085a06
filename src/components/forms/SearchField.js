import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme.js';
import Button from '../basics/Button.js';
import Icon from '../basics/Icon.js';
import Input from './Input.js';

const SearchField = ({ label, value, onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      before={
        <View style={styles.icon}>
          <Icon name="magnify" color={colors.textSecondary} />
        </View>
      }
      after={
        value !== '' && (
          <Button
            label={t('common.clear')}
            icon="close"
            iconOnly
            variant="plain"
            style={styles.clear}
            onPress={() => onChange('')}
          />
        )
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  icon: { marginLeft: space.md, marginRight: -space.xs },
  clear: { margin: -1 },
});

export default SearchField;
