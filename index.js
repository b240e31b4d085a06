import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App.js';
import { prepareWindow } from './src/adapters/native/appWindow.js';
import { createNativeAdapters } from './src/adapters/native/nativeAdapters.js';
import { createDevice } from './src/services/createDevice.js';
import { SCRATCH_FOLDER } from './src/services/sync/folders.js';

const serverUrl = Constants.expoConfig.extra.apiUrl;
if (!serverUrl) throw new Error('This build has no API_URL: see docs/tablets.md');

const adapters = createNativeAdapters();
const device = createDevice({ serverUrl, adapters });
const hideSplash = prepareWindow();

// The last run may have been ended while it showed or shared a file that may not be kept.
adapters.files.removeFolder(SCRATCH_FOLDER);

registerRootComponent(() => <App device={device} onReady={hideSplash} />);
