import { createHmac, randomUUID, timingSafeEqual } from 'node:crypto';
import { forbidden, sessionEnded } from '../../domain/refusal.js';
import { actorFor } from '../services/accounts/actors.js';
import { readSessionUser } from '../services/accounts/sessionService.js';
import { sha256 } from '../services/accounts/tokens.js';

// Before sign-in it holds a random value, which ties the sign-in forms to one browser.
const SESSION_COOKIE = 'muniment_portal';

export const cookieOptions = ({ context }) => ({
  httpOnly: true,
  sameSite: 'lax',
  path: '/admin',
  secure: context.settings.publicUrl.startsWith('https:'),
});

export const sessionTokenOf = ({ cookies }) =>
  typeof cookies?.[SESSION_COOKIE] === 'string' ? cookies[SESSION_COOKIE] : '';

export const setSessionToken = (req, res, token) => {
  res.cookie(SESSION_COOKIE, token, cookieOptions(req));
  res.locals.csrfToken = csrfTokenFor(token);
};

/** Differs on every page, and only the holder of the cookie can make one. */
export const csrfTokenFor = (sessionToken, nonce = randomUUID()) =>
  `${nonce}.${createHmac('sha256', sessionToken).update(nonce).digest('base64url')}`;

/** On a multipart form, put this after the middleware that reads the form. */
export const requireCsrf = (req, _res, next) => {
  const sessionToken = sessionTokenOf(req);
  const sent = req.body?._csrf;
  const isGenuine =
    sessionToken &&
    typeof sent === 'string' &&
    timingSafeEqual(sha256(sent), sha256(csrfTokenFor(sessionToken, sent.split('.')[0])));
  if (!isGenuine) throw forbidden('This form is out of date. Reload its page and try again.');
  next();
};

/** Sets `req.user` and `req.actor` to the administrator who is signed in. */
export const requireAdmin = async (req, res, next) => {
  const credentials = { token: sessionTokenOf(req), source: 'portal', idleSeconds: 0 };
  const user = await readSessionUser(req.context, credentials);
  if (user.role !== 'admin') throw sessionEnded();
  req.user = user;
  req.actor = actorFor(user, 'portal');
  res.locals.admin = user;
  next();
};

export const requireAdminForm = [requireAdmin, requireCsrf];
