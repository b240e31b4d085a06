import { ScrollView } from 'react-native';
import { usePageStyle } from '../../hooks/useLayout.js';

/** Scrolling content. A `readable` page is centred and stops growing on a wide screen. */
const Page = ({ readable, children }) => (
  <ScrollView contentContainerStyle={usePageStyle(readable)} keyboardShouldPersistTaps="handled">
    {children}
  </ScrollView>
);

export default Page;
