import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App.js';
import { prepareWindow } from './src/adapters/native/appWindow.js';
import { createNativeAdapters } from './src/adapters/native/nativeAdapters.js';
import { createDevice } from './src/services/createDevice.js';

const serverUrl = Constants.expoConfig.extra.apiUrl;
if (!serverUrl) throw new Error('This build has no API_URL: see docs/tablets.md');

const device = createDevice({ serverUrl, adapters: createNativeAdapters() });

prepareWindow();
registerRootComponent(() => <App device={device} />);
