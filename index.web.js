import { registerRootComponent } from 'expo';
import App from './App.js';
import { keepAppOffline } from './src/adapters/browser/appFiles.js';
import { browserAdapters } from './src/adapters/browser/browserAdapters.js';
import LaunchScreen from './src/screens/account/LaunchScreen.js';
import { createDevice } from './src/services/createDevice.js';

// The server that sent the page, unless a bundler on another port did.
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

const device = createDevice({ serverUrl, adapters: browserAdapters });

// With no network this fails, and the copy from the last visit stays.
const onReady = () => keepAppOffline().catch(() => {});

// Browsers give locks and offline storage only to HTTPS and localhost.
registerRootComponent(() =>
  window.isSecureContext ? (
    <App device={device} onReady={onReady} />
  ) : (
    <LaunchScreen problem="needsHttps" />
  ),
);
