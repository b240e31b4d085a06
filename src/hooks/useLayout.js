import { useWindowDimensions } from 'react-native';
import { size, space } from '../styles/theme.js';

export const useLayout = () => {
  const { width, fontScale } = useWindowDimensions();
  // Large text leaves as little room as a narrow screen does.
  const room = width / Math.max(1, fontScale);
  const isPhone = room < size.phoneBelow;
  return { isPhone, isWide: room >= size.wideFrom, gutter: isPhone ? space.lg : space.xl };
};

export const usePageStyle = (readable) => ({
  flexGrow: 1,
  gap: space.md,
  paddingTop: space.lg,
  paddingBottom: space.xl,
  paddingHorizontal: useLayout().gutter,
  ...(readable && { width: '100%', maxWidth: size.readable, alignSelf: 'center' }),
});
