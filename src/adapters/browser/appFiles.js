/** Where the app's own files are. The development bundler serves them from its root. */
export const APP_FILES = `${window.location.origin}${__DEV__ ? '' : process.env.EXPO_BASE_URL}/`;

const loadedByPage = () =>
  performance
    .getEntriesByType('resource')
    .filter(({ initiatorType }) => ['script', 'css'].includes(initiatorType))
    .map(({ name }) => name)
    .filter((url) => url.startsWith(APP_FILES));

/** Stores the whole app, PDF viewer included, where the service worker finds it with no network. */
export const keepAppOffline = async () => {
  await navigator.serviceWorker.register(`${APP_FILES}service-worker.js`);
  const listed = await (await fetch(`${APP_FILES}offline-files.json`)).json();
  const wanted = new Set([...listed.map((path) => APP_FILES + path), ...loadedByPage()]);

  const cache = await caches.open('app');
  const stored = (await cache.keys()).map(({ url }) => url);
  await cache.addAll([...wanted].filter((url) => url.includes('?') || !stored.includes(url)));
  // The page goes in last, so that it never names a script that is missing.
  await cache.add(APP_FILES);
  const outdated = stored.filter((url) => url !== APP_FILES && !wanted.has(url));
  await Promise.all(outdated.map((url) => cache.delete(url)));
  await navigator.storage.persist();
};
