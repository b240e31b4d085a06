export default () => globalThis.stopSampleServer();
