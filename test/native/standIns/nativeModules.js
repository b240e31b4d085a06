import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NativeModules } from 'react-native';
import { fileSystem } from './fileSystem.js';
import { networking } from './networking.js';
import { sqlite } from './sqlite.js';
import { system } from './system.js';

export const CAPTURED_PNG = readFileSync('assets/icon.png');

const EMITTER = { addListener: () => {}, removeListeners: () => {} };

// Read at once, as the other app would: a file that is missing by then fails the call.
const received = (uri) => ({
  name: path.basename(fileURLToPath(uri)),
  bytes: readFileSync(fileURLToPath(uri)),
});

const link = (modules) =>
  Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(modules));

const hideInSwitcher = async () => (system.isHiddenInSwitcher = true);

const expoModules = () => ({
  ExpoSQLite: sqlite(system),
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => system.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => system.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => system.keychain.delete(key),
  },
  ExpoDocumentPicker: { getDocumentAsync: async () => ({ assets: system.picked }) },
  ExpoSharing: {
    shareAsync: async (uri, options) => system.shared.push({ ...received(uri), ...options }),
  },
  ExpoMailComposer: {
    isAvailableAsync: async () => system.hasMailAccount,
    composeAsync: async (mail) =>
      system.composed.push({ ...mail, attachments: mail.attachments.map(received) }),
  },
  ExpoPrint: {
    printToFileAsync: async ({ html }) => ({ uri: system.cacheFile('print.pdf', html) }),
  },
  ExpoScreenCapture: {
    [system.platform === 'ios' ? 'enableAppSwitcherProtection' : 'preventScreenCapture']:
      hideInSwitcher,
  },
});

export const installNativeModules = () => {
  Object.assign(globalThis.expo.modules, expoModules());
  link({
    Networking: { ...EMITTER, ...networking(system) },
    ReactNativeFs: fileSystem(system),
    ReactNativeBlobUtil: {
      ...EMITTER,
      getConstants: () => ({}),
      fetchBlob: () => {},
      fetchBlobForm: () => {},
      unlink: () => {},
    },
    RNCNetInfo: {
      ...EMITTER,
      configure: () => {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: system.isOnline }),
    },
    RNSVGSvgViewModule: {
      toDataURL: (_view, _size, onCaptured) => onCaptured(CAPTURED_PNG.toString('base64')),
    },
  });
};

/** Adds what only a build with Firebase's files has. */
export const linkFirebase = () => {
  const app = { appConfig: { name: '[DEFAULT]' }, options: {} };
  const record = async (report) => system.crashReports.push(report);
  link({
    NativeRNFBTurboApp: {
      ...EMITTER,
      getConstants: () => ({ NATIVE_FIREBASE_APPS: [app], FIREBASE_RAW_JSON: '{}' }),
    },
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboCrashlytics: {
      getConstants: () => ({
        isCrashlyticsCollectionEnabled: true,
        isErrorGenerationOnJSCrashEnabled: true,
        isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      }),
      setAttribute: async () => {},
      logPromise: record,
      recordErrorPromise: record,
    },
  });
};
