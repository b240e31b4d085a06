import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Appearance, Platform } from 'react-native';

const FULL_BLUR = 1;

export const prepareWindow = () => {
  // Android's text menus and cursors would otherwise turn dark with the system.
  Appearance.setColorScheme('light');

  // Keeps papers out of the app switcher. On Android this also stops screenshots.
  if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(FULL_BLUR);
  else preventScreenCaptureAsync();
};
