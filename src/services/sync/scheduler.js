import { selectSession } from '../../store/createStore.js';
import { selectPending } from '../../store/queueSelectors.js';

export const SYNC_INTERVAL_MS = 15_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

// The other side often answers a change within seconds, as when the desktop acknowledges a decision.
const FOLLOW_UP_MS = 3000;

const sendable = (state) => selectPending(state).filter(({ status }) => status === 'queued').length;

const callsForSync = (state, previous) =>
  selectSession(state)?.epoch !== selectSession(previous)?.epoch ||
  (state.changes !== previous.changes && sendable(state) > sendable(previous)) ||
  (!state.syncing && state.copies.size > previous.copies.size) ||
  (!state.syncing && state.online && !previous.online);

/** Syncs after each change, on reconnect, in the foreground and at intervals. Returns its own stop. */
export const keepInSync = ({ store, sync, storage, session, adapters }) => {
  const { network, lifecycle, instances } = adapters;
  let timer;
  let failures = 0;
  let stopped = false;

  const delayAfter = (sentChanges) => {
    if (failures === 0) return sentChanges ? FOLLOW_UP_MS : SYNC_INTERVAL_MS;
    // Spread out, so that a whole firm does not return to a recovering server at once.
    return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
  };

  const run = async () => {
    const hadChanges = sendable(store.getState()) > 0;
    await sync.records();
    if (stopped) return;
    const { syncFailure, online } = store.getState();
    failures = syncFailure ? failures + 1 : 0;
    if (online) sync.files();
    clearTimeout(timer);
    timer = setTimeout(run, delayAfter(hadChanges));
  };

  const subscriptions = [
    store.subscribe((state, previous) => callsForSync(state, previous) && run()),
    network.subscribe((isConnected) => (isConnected ? run() : store.setState({ online: false }))),
    // A sync may be waiting out its time-out, and an expired session must not stay on screen.
    lifecycle.onForeground(() => session.endIfIdle().finally(run)),
    instances.subscribe(storage.load),
  ];
  run();

  return () => {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
};
