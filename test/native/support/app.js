import { send } from '../standIns/http.js';
import { system } from '../standIns/system.js';

export const sample = JSON.parse(process.env.SAMPLE);

export const LANDSCAPE = { width: 1194, height: 834 };

/** Asks the server directly, as the attorney. */
export const fromServer = async (path) => {
  const headers = { Authorization: `Bearer ${sample.token}` };
  return (await send({ url: sample.url + path, headers })).body;
};

let running;

export const quit = async () => {
  if (!running) return;
  const { screen, device } = running;
  running = undefined;
  screen.unmount();
  // A real process would be gone. This one's work under way has to run out.
  const { isOnline } = system;
  system.isOnline = false;
  await device.sync.records();
  await device.sync.files();
  system.isOnline = isOnline;
};

/** Runs `index.js` with every module loaded afresh, as a new process on the same tablet would. */
export const launch = async (size = LANDSCAPE) => {
  await quit();
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, Dimensions, Linking } = require('react-native');
  const {
    act,
    configure,
    fireEvent,
    render,
    waitFor,
  } = require('@testing-library/react-native/pure');
  configure({ asyncUtilTimeout: 30_000 });

  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
  system.emit = (...event) => DeviceEventEmitter.emit(...event);
  Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } });

  const registering = jest.spyOn(AppRegistry, 'registerComponent');
  const creating = jest.spyOn(require('../../../src/services/createDevice.js'), 'createDevice');
  require('../../../index.js');
  const Root = registering.mock.lastCall[1]();
  const device = creating.mock.results[0].value;
  const screen = render(require('react').createElement(Root));

  running = {
    device,
    screen,
    fireEvent,
    waitFor,

    /** Presses the last control of that name, which is the one in the topmost dialog. */
    press: async (name, role = 'button') => {
      fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
    },

    follow: (path) => {
      const [, onLink] = Linking.addEventListener.mock.lastCall;
      act(() => onLink({ url: `muniment://app/${path}` }));
    },
  };
  return running;
};

export const launchSignedIn = async (size) => {
  const app = await launch(size);
  await app.screen.findByLabelText('Password');
  await app.device.session.begin(sample);
  await app.screen.findByText(sample.client.name);
  return app;
};
