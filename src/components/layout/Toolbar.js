import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';

/** Filters at the left and `actions` at the right, on two lines where one is too short. */
const Toolbar = ({ actions, children }) => (
  <View style={[common.wrappingRow, styles.toolbar]}>
    <View style={[common.wrappingRow, common.shrink]}>{children}</View>
    {actions && <View style={[common.wrappingRow, common.shrink]}>{actions}</View>}
  </View>
);

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
});

export default Toolbar;
