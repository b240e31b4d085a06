import { linkFirebase } from './standIns/nativeModules.js';
import { system } from './standIns/system.js';
import { launch } from './support/app.js';

const startReporter = () => {
  jest.resetModules();
  const { createCrashReporter } = require('../../src/adapters/native/crashes.js');
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  try {
    return createCrashReporter();
  } finally {
    release.restore();
  }
};

test('the app is hidden in the app switcher from its first screen', async () => {
  const { screen } = await launch();
  await screen.findByLabelText('Password');
  expect(system.isHiddenInSwitcher).toBe(true);
});

test('a release without Firebase drops its reports', () => {
  expect(() => startReporter().report('sync_server', new Error('Lost'))).not.toThrow();
  expect(system.crashReports).toEqual([]);
});

test('a crash report holds a code and frames, and no content', async () => {
  const crashNatively = jest.fn();
  let onUncaught = crashNatively;
  let onUnhandled;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => onUncaught,
    setGlobalHandler: (handler) => (onUncaught = handler),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => ({ onUnhandled } = options),
  };
  linkFirebase();
  const error = new Error('Harrowgate will sign\n    at the Harrowgate office, 10:30:00');

  startReporter().report('sync_unexpected', error);
  onUnhandled(1, error);
  await onUncaught(error, true);
  await onUncaught('Harrowgate, thrown as text', true);

  expect(system.crashReports.map(({ message }) => message)).toEqual([
    'sync_unexpected',
    'unhandled_rejection',
    'uncaught_error',
    'uncaught_error',
  ]);
  const stacks = crashNatively.mock.calls.map(([{ stack }]) => stack);
  const sent = JSON.stringify([system.crashReports, stacks]);
  expect(stacks).toHaveLength(2);
  expect(sent).toContain('privacy.native.js');
  expect(sent).not.toContain('Harrowgate');
});
