import {
  loginSchema,
  resetRequestSchema,
  setPasswordSchema,
  verifySchema,
} from '../../domain/accounts.js';
import { parse } from '../../domain/validation.js';
import { selectSession } from '../store/createStore.js';
import { CHANGE_TYPES } from '../store/subjects.js';
import { emptying } from './storage.js';
import { queueFolder } from './sync/folders.js';

const post = async ({ callServer }, path, schema, input) =>
  (await callServer({ method: 'POST', path, body: parse(schema, input) })).body;

/** Returns `{challengeId}` once the one-time code is on its way. */
export const requestCode = (device, input) => post(device, '/auth/login', loginSchema, input);

export const signIn = async (device, input) =>
  device.session.begin(await post(device, '/auth/verify', verifySchema, input));

export const requestPasswordReset = (device, input) =>
  post(device, '/auth/request-reset', resetRequestSchema, input);

export const setPassword = (device, input) =>
  post(device, '/auth/set-password', setPasswordSchema, input);

const discardingWork = (state) => [
  ...emptying(state, 'changes').filter(
    ({ key }) => !CHANGE_TYPES[state.changes.get(key).type].permanent,
  ),
  ...emptying(state, 'ownVersions'),
  ...emptying(state, 'drafts'),
];

/** Discards whatever is still pending, so the screen asks first. It works offline too. */
export const signOut = async ({ store, session, adapters }) => {
  const ending = selectSession(store.getState());
  // Not awaited: if the server cannot be told, the token it issued is gone and expires unused.
  session.call({ method: 'POST', path: '/auth/logout' }).catch(() => {});
  await session.end(ending, discardingWork);
  await adapters.files.removeFolder(queueFolder(ending));
};
