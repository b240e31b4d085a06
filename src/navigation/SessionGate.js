import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { ICON_FONT } from '../components/basics/Icon.js';
import { useUser } from '../hooks/useDevice.js';
import { useRunningDevice } from '../hooks/useRunningDevice.js';
import LaunchScreen from '../screens/account/LaunchScreen.js';
import SetPasswordScreen from '../screens/account/SetPasswordScreen.js';
import SignInScreen from '../screens/account/SignInScreen.js';
import AppNavigator from './AppNavigator.js';
import { readPasswordLink } from './linking.js';

/** Signing in happens outside the navigator, so the address that was asked for is still there after. */
const SessionGate = ({ onReady }) => {
  const isRunning = useRunningDevice();
  const [hasIcons, iconFailure] = useFonts(ICON_FONT);
  const user = useUser();
  const [arrival, setArrival] = useState(null);
  const [hadToSignIn, setHadToSignIn] = useState(false);
  const isReady = Boolean(isRunning && (hasIcons || iconFailure) && arrival);

  useEffect(() => {
    Linking.getInitialURL().then((url) => setArrival(readPasswordLink(url ?? '')));
  }, []);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return <LaunchScreen />;
  if (!user && !hadToSignIn) setHadToSignIn(true);
  if (arrival.token) return <SetPasswordScreen token={arrival.token} onDone={setArrival} />;
  if (!user) return <SignInScreen arrival={arrival} onSignedIn={() => setArrival({})} />;
  return (
    <AppNavigator key={`${user.id} ${user.role}`} role={user.role} afterSignIn={hadToSignIn} />
  );
};

export default SessionGate;
