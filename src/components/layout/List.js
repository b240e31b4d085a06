import { FlatList } from 'react-native';
import { usePageStyle } from '../../hooks/useLayout.js';
import { space } from '../../styles/theme.js';

/** A page of records of any length. Only the rows near the screen are drawn. */
const List = ({ items, renderItem, header, empty, footer, readable, contentStyle, ...props }) => (
  <FlatList
    data={items}
    keyExtractor={(item) => item.id}
    renderItem={({ item, index }) => renderItem(item, index)}
    ListHeaderComponent={header || null}
    ListHeaderComponentStyle={{ gap: space.md, marginBottom: space.xs }}
    ListEmptyComponent={empty}
    ListFooterComponent={footer || null}
    initialNumToRender={14}
    windowSize={7}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[usePageStyle(readable), { gap: space.sm }, contentStyle]}
    {...props}
  />
);

export default List;
