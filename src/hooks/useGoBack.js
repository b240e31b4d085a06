import { useNavigation } from '@react-navigation/native';

/** Back through the stack or, where a link or a reload left none, up to `[route, params]`. */
export const useGoBack = (parent) => {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace(...parent));
};
