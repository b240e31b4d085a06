import { IDLE_LIMIT_SECONDS } from '../../domain/accounts.js';
import { CACHE_TABLES, freshStatus, selectSession } from '../store/createStore.js';
import { Wiped } from './failures.js';
import { emptying } from './storage.js';
import { DISPOSABLE_FOLDERS } from './sync/folders.js';

const TOKEN_KEY = 'session-token';
const ACTIVITY_PRECISION_MS = 60_000;

const setDevice = (key, value) => ({ table: 'device', key, value });

const emptyingCache = (state) => [
  ...CACHE_TABLES.flatMap((table) => emptying(state, table)),
  setDevice('lastSyncAt', undefined),
];

/** The session on this device: its token, its twelve idle hours, and the wipe at its end. */
export const createSession = ({ store, storage, callServer, serverUrl, adapters }) => {
  const { secrets, files, newId, now } = adapters;
  const current = () => selectSession(store.getState());
  let lastTouchAt = 0;
  let known = {};

  const recordedTouch = () => store.getState().device.get('lastActiveAt');
  const idleSeconds = () => Math.round((now() - Math.max(lastTouchAt, recordedTouch())) / 1000);

  const removeFiles = () => Promise.all(DISPOSABLE_FOLDERS.map(files.removeFolder));

  /** Wipes the cache and the token. The queue stays, sealed, unless `alsoWrite` says otherwise. */
  const end = async ({ id } = current() ?? {}, alsoWrite = () => [setDevice('expired', true)]) => {
    await storage.commit(async (state) => {
      if (!id || selectSession(state)?.id !== id) return [];
      // Files go first, which makes room for the rest on a full disk.
      await Promise.all([removeFiles(), secrets.remove(TOKEN_KEY)]);
      return [...alsoWrite(state), ...emptyingCache(state), setDevice('session', undefined)];
    });
  };

  const begin = async ({ token, user }) => {
    const session = {
      id: newId(),
      epoch: newId(),
      owner: `${user.id} at ${serverUrl}`,
      serverUrl,
      user,
    };
    lastTouchAt = 0;
    store.setState(({ slowCalls }) => ({ ...freshStatus(), slowCalls }));
    await storage.commit(async (state) => {
      await removeFiles();
      await secrets.set(TOKEN_KEY, JSON.stringify({ sessionId: session.id, token }));
      return [
        ...emptyingCache(state),
        setDevice('session', session),
        setDevice('lastActiveAt', now()),
        setDevice('expired', undefined),
      ];
    });
  };

  const clearCache = () =>
    storage.commitUnlessWiped()(async (state) => {
      await removeFiles();
      const session = { ...selectSession(state), epoch: newId() };
      return [...emptyingCache(state), setDevice('session', session)];
    });

  // The absolute value, so that winding the clock back does not keep a session alive.
  const isOver = () =>
    Math.abs(idleSeconds()) >= IDLE_LIMIT_SECONDS || current().serverUrl !== serverUrl;

  const endIfIdle = async () => {
    if (current() && isOver()) await end();
  };

  /** Notes that the user did something. Background sync never calls this. */
  const touch = async () => {
    await endIfIdle();
    if (!current()) return;
    lastTouchAt = now();
    if (lastTouchAt - recordedTouch() > ACTIVITY_PRECISION_MS) {
      // On a full disk, the time in memory serves until the app closes.
      await storage.commit(() => [setDevice('lastActiveAt', lastTouchAt)]).catch(() => {});
    }
  };

  // The token names its session, so that one user's change can never go out under another's token.
  const tokenOf = async (session) => {
    if (known.sessionId !== session.id) known = JSON.parse((await secrets.get(TOKEN_KEY)) ?? '{}');
    return known.sessionId === session.id && known.token;
  };

  /** Calls the server as the signed-in user. */
  const call = async (request) => {
    const session = current();
    if (!session) throw new Wiped();
    const token = await tokenOf(session);
    try {
      if (token) {
        const idle = String(Math.max(0, idleSeconds()));
        const headers = { Authorization: `Bearer ${token}`, 'X-Idle-Seconds': idle };
        return await callServer({ ...request, headers: { ...request.headers, ...headers } });
      }
    } catch (error) {
      if (error.code !== 'unauthenticated') throw error;
    }
    await end(session);
    throw new Wiped();
  };

  const refreshUser = async () => {
    const commit = storage.commitUnlessWiped();
    const { body: user } = await call({ path: '/auth/me' });
    await commit((state) => {
      const session = selectSession(state);
      const unchanged = JSON.stringify(session.user) === JSON.stringify(user);
      return unchanged ? [] : [setDevice('session', { ...session, user })];
    });
  };

  return { begin, end, endIfIdle, touch, call, clearCache, refreshUser };
};
