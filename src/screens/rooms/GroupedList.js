import { StyleSheet } from 'react-native';
import { groupBy } from '../../../domain/lists.js';
import Text from '../../components/basics/Text.js';
import List from '../../components/layout/List.js';
import { space } from '../../styles/theme.js';

/** A List in groups. `headingOf` names a group from its first item, where `groupOf` does not. */
const GroupedList = ({ items, groupOf, headingOf = groupOf, renderItem, ...props }) => {
  const rows = [...groupBy(items, groupOf)].flatMap(([key, group]) => [
    { id: `heading ${key}`, heading: headingOf(group[0]) },
    ...group,
  ]);

  const renderRow = (row, index) =>
    row.heading ? (
      <Text variant="label" level={2} secondary style={index > 0 && styles.later}>
        {row.heading}
      </Text>
    ) : (
      renderItem(row)
    );
  return <List items={rows} renderItem={renderRow} {...props} />;
};

const styles = StyleSheet.create({
  later: { marginTop: space.md },
});

export default GroupedList;
