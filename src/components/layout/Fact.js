import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import common from '../../styles/common.js';
import Text from '../basics/Text.js';
import CardRow from './CardRow.js';

/** A card's row of a name and its value. */
const Fact = ({ label, value }) => {
  const { t } = useTranslation();
  return (
    <CardRow>
      <Text secondary style={styles.label}>
        {label}
      </Text>
      <Text selectable secondary={!value} style={common.fill}>
        {value || t('common.notRecorded')}
      </Text>
    </CardRow>
  );
};

const styles = StyleSheet.create({
  label: { width: '36%', maxWidth: 180 },
});

export default Fact;
