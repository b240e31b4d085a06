import { TurboModuleRegistry } from 'react-native';

// A message can quote a name or a clause, so a report is only our code and the stack's frames.
const withoutContent = (code, error) => {
  const frames = error?.stack?.replace(error.message, '').match(/^ +at .*:\d+:\d+\)?$/gm) ?? [];
  const report = new Error(code);
  if (frames.length > 0) report.stack = [`Error: ${code}`, ...frames].join('\n');
  return report;
};

export const createCrashReporter = () => {
  const hasFirebase = Boolean(TurboModuleRegistry.get('NativeRNFBTurboCrashlytics'));
  if (__DEV__ || !hasFirebase) return { report: () => {} };

  // Not an import, which would throw in a build without Firebase.
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  const report = (code, error) => recordError(crashlytics, withoutContent(code, error), code);

  // getCrashlytics has just installed two handlers that send raw messages. Ours go in front.
  const reportUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaught(withoutContent('uncaught_error', error), isFatal),
  );
  globalThis.HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => report('unhandled_rejection', error),
  });

  return { report };
};
