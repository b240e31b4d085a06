const listen = (target, types, listener) => {
  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true, passive: true };
  for (const type of types) target.addEventListener(type, () => listener(), options);
  return () => controller.abort();
};

const otherTabs = new BroadcastChannel('muniment');

export const instances = {
  exclusive: (name, task) => navigator.locks.request(name, () => task()),
  announce: () => otherTabs.postMessage('written'),
  subscribe: (listener) => listen(otherTabs, ['message'], listener),
};

export const network = {
  subscribe: (listener) => listen(window, ['online', 'offline'], () => listener(navigator.onLine)),
};

export const lifecycle = {
  onForeground: (listener) =>
    listen(document, ['visibilitychange'], () => document.hidden || listener()),
  onInput: (listener) => listen(document, ['pointerdown', 'keydown', 'wheel'], listener),
  askBeforeUnload: () => {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
