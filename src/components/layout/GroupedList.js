import { StyleSheet, View } from 'react-native';
import common from '../../styles/common.js';
import { space } from '../../styles/theme.js';
import Text from '../basics/Text.js';
import List from './List.js';

/** A List under headings. Each of `groups` is `{name, title, action, items, footer}`; an empty one is left out. */
const GroupedList = ({ groups, renderItem, ...props }) => {
  const rows = groups
    .filter(({ items }) => items.length > 0)
    .flatMap(({ name, title, action, items, footer }, position) => [
      { id: name, title, action, isFirst: position === 0 },
      ...items.map((item, index) => ({ id: `${name} ${index}`, item })),
      ...(footer ? [{ id: `${name} footer`, footer }] : []),
    ]);

  const renderRow = ({ item, footer, title, action, isFirst }) => {
    if (!title) return footer ?? renderItem(item);
    return (
      <View style={[common.row, !isFirst && !action && styles.later]}>
        <Text variant="label" secondary level={2} style={common.shrink}>
          {title}
        </Text>
        {action}
      </View>
    );
  };

  return <List items={rows} renderItem={renderRow} {...props} />;
};

const styles = StyleSheet.create({
  later: { marginTop: space.md },
});

export default GroupedList;
