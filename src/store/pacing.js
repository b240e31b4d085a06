const LONG_QUEUE = 20;
const PACE_MS = 100;

/** Subscribes a screen. While a long queue replays, it redraws at a readable pace and not at every step. */
export const subscribeScreen = (store, listener) => {
  let timer;
  const notify = () => {
    clearTimeout(timer);
    timer = undefined;
    listener();
  };
  const unsubscribe = store.subscribe(({ syncing, changes }) => {
    if (syncing && changes.size > LONG_QUEUE) timer ??= setTimeout(notify, PACE_MS);
    else notify();
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
};
