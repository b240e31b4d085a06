import { useWindowDimensions } from 'react-native';
import { size, space } from '../styles/theme.js';

export const useLayout = () => {
  const { width, height, fontScale } = useWindowDimensions();
  // Large text leaves as little room as a small screen does.
  const scale = Math.max(1, fontScale);
  const isPhone = width / scale < size.phoneBelow;
  return {
    isPhone,
    isWide: width / scale >= size.wideFrom,
    isShort: height / scale < size.shortBelow,
    gutter: isPhone ? space.lg : space.xl,
  };
};

export const usePageStyle = (readable) => ({
  flexGrow: 1,
  gap: space.md,
  paddingTop: space.lg,
  paddingBottom: space.xl,
  paddingHorizontal: useLayout().gutter,
  ...(readable && { width: '100%', maxWidth: size.readable, alignSelf: 'center' }),
});
