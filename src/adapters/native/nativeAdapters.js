import { addEventListener, configure } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { AppState, Keyboard } from 'react-native';
import { SCRATCH_FOLDER } from '../../services/sync/folders.js';
import { createPicker } from '../picker.js';
import { createCrashReporter } from './crashes.js';
import { database } from './database.js';
import { images } from './exports/images.js';
import { mail } from './exports/mail.js';
import { print } from './exports/print.js';
import { files, moveIn } from './files.js';
import PdfView from './PdfView.js';
import { secrets } from './secrets.js';
import { sharing } from './sharing.js';
import { createSingleInstance } from './singleInstance.js';
import SvgText from './SvgText.js';
import { transport } from './transport.js';

const unsubscriber = (subscription) => () => subscription.remove();

const lifecycle = {
  onForeground: (listener) =>
    unsubscriber(AppState.addEventListener('change', (state) => state === 'active' && listener())),
  // Touches reach the app's root view. Typing does not.
  onInput: (listener) => unsubscriber(Keyboard.addListener('keyboardDidHide', () => listener())),
};

const createNetwork = () => {
  // Left alone, NetInfo keeps asking Google whether there is a network. Sync finds out by itself.
  configure({ reachabilityShouldRun: () => false });
  // Null means not known yet.
  return {
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
};

export const createNativeAdapters = () => ({
  database,
  secrets,
  files,
  transport,
  instances: createSingleInstance(),
  network: createNetwork(),
  lifecycle,
  sharing,
  mail,
  print,
  images,
  PdfView,
  SvgText,
  picker: createPicker(({ uri }) => moveIn(uri, `${SCRATCH_FOLDER}/${randomUUID()}`)),
  crashes: createCrashReporter(),
  newId: randomUUID,
  now: () => Date.now(),
});
