import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, Platform } from 'react-native';

const FULL_BLUR = 1;
const LONGEST_SPLASH_MS = 3000;

/** Sets up the system's side of the window. Returns the function that takes the splash away. */
export const prepareWindow = () => {
  // Android's text menus and cursors would otherwise turn dark with the system.
  Appearance.setColorScheme('light');

  // Keeps papers out of the app switcher. Android's one way to do that also stops screenshots.
  if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(FULL_BLUR);
  else preventScreenCaptureAsync();

  preventAutoHideAsync();
  // An app that fails to start is never ready, and its message must not stay behind the splash.
  const timer = setTimeout(hide, LONGEST_SPLASH_MS);
  return () => {
    clearTimeout(timer);
    hide();
  };
};
