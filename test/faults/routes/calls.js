import { randomUUID } from 'node:crypto';
import { csrfTokenFor } from '../../../backend/middleware/portalSession.js';
import { ACCOUNT_CALLS } from './accountCalls.js';
import { DESKTOP_CALLS } from './desktopCalls.js';
import { PORTAL_CALLS } from './portalCalls.js';
import { RECORD_CALLS } from './recordCalls.js';
import { ROOM_CALLS } from './roomCalls.js';

/**
 * Who is `allowed` to make each call. `prepare(world, caller?)` makes what the call needs, and gives
 * a request that succeeds once: `{params, query, body, token}`.
 */
export const CALLS = [ACCOUNT_CALLS, RECORD_CALLS, ROOM_CALLS, DESKTOP_CALLS, PORTAL_CALLS]
  .flat()
  .map(([route, allowed, prepare = () => ({})]) => ({ route, allowed, prepare }));

/** Every route of an Express router and of those mounted on it, as "METHOD /path". */
export const routesOf = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

// A list in a query or a portal form is the same name several times.
const pairsOf = (fields) =>
  Object.entries(fields ?? {}).flatMap(([name, value = []]) =>
    [value].flat().map((item) => [name, asText(item)]),
  );

const multipart = ({ file, ...fields }) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, asText(value));
  }
  form.append('file', new Blob([file]), 'upload');
  return form;
};

export const json = (text) => new Blob([text], { type: 'application/json' });

const encode = (path, body, cookie) => {
  if (!path.startsWith('/admin'))
    return body && (body.file ? multipart(body) : json(JSON.stringify(body)));
  const form = { _csrf: csrfTokenFor(cookie), ...body };
  return form.file ? multipart(form) : new URLSearchParams(pairsOf(form));
};

/**
 * Gives `{status, text}`. The caller's token goes as both bearer and cookie, so that each kind of
 * token is also tried at the other kinds' doors. A `raw` body and `headers` go as they are.
 */
export const send = async ({ url }, route, caller, request) => {
  const { params, query, body, raw, headers, token = caller.token } = request;
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(asText(params[name])).toWellFormed()),
  );
  const cookie = token || randomUUID();
  const response = await fetch(`${url}${path}?${new URLSearchParams(pairsOf(query))}`, {
    method,
    redirect: 'manual',
    body: method === 'GET' ? undefined : (raw ?? encode(path, body, cookie)),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      Cookie: `muniment_portal=${cookie}`,
      ...headers,
    },
  });
  // The portal says 401 by sending the visitor to sign in, with no notice of anything done.
  const isTurnedAway =
    response.headers.get('Location')?.startsWith('/admin/sign-in') &&
    !response.headers.has('Set-Cookie');
  return { status: isTurnedAway ? 401 : response.status, text: await response.text() };
};
