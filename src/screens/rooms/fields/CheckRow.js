import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/basics/Icon.js';
import Text from '../../../components/basics/Text.js';
import CardRow from '../../../components/layout/CardRow.js';
import common from '../../../styles/common.js';

const CheckRow = ({ label, detail, checked, onChange }) => (
  <CardRow
    role="checkbox"
    aria-checked={checked}
    style={styles.row}
    onPress={() => onChange(!checked)}
  >
    <Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} />
    <View style={common.fill}>
      <Text variant="input">{label}</Text>
      {Boolean(detail) && (
        <Text variant="caption" secondary>
          {detail}
        </Text>
      )}
    </View>
  </CardRow>
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
});

export default CheckRow;
