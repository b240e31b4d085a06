// Serves the app itself with no network. The page fills the cache, and clients' records are never in it.

const PATIENCE_MS = 3000;

const networkFirst = async (request, cachedAs) => {
  const cached = await caches.match(cachedAs, { ignoreVary: true });
  if (!cached) return fetch(request);
  const fresh = fetch(request).then((response) => (response.status >= 500 ? cached : response));
  const waited = new Promise((resolve) => {
    if (request.mode === 'navigate') setTimeout(resolve, PATIENCE_MS, cached);
  });
  return Promise.race([fresh.catch(() => cached), waited]);
};

const respond = async (request) => {
  if (request.mode === 'navigate') return networkFirst(request, self.registration.scope);
  // A built file has its version in its path. One with a query, as in development, may change.
  if (request.url.includes('?')) return networkFirst(request, request);
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
};

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && url.startsWith(self.registration.scope)) {
    event.respondWith(respond(event.request));
  }
});
