import { inTransaction } from '../../backend/config/database.js';
import { actorFor } from '../../backend/services/accounts/actors.js';
import { startSession } from '../../backend/services/accounts/sessionService.js';

const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&#34;': '"', '&#39;': "'" };

const unescapeHtml = (html) => html.replace(/&#?\w+;/g, (entity) => ENTITIES[entity]);

const textOf = (html) =>
  unescapeHtml(html.replace(/^.*<main/s, '<').replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');

const encode = ({ file, fileName, ...fields }) => {
  if (!file) return new URLSearchParams(fields);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([file]), fileName);
  return form;
};

/**
 * Uses the portal as a browser would: it keeps cookies, follows redirects, and posts with the last
 * page's CSRF token. A page is `{status, path, headers, html, text, link(rel)}`.
 */
export const visitPortal = (url, cookies = new Map()) => {
  let csrfToken = '';

  const send = async (path, request) => {
    const Cookie = [...cookies].map((pair) => pair.join('=')).join('; ');
    const response = await fetch(url + path, {
      ...request,
      headers: { Cookie },
      redirect: 'manual',
    });
    const { status, headers } = response;
    const html = await response.text();
    for (const cookie of headers.getSetCookie()) cookies.set(...cookie.split(';')[0].split('='));
    if (headers.has('Location')) return send(headers.get('Location'));

    csrfToken = html.match(/name="_csrf" value="(.*?)"/)?.[1] ?? csrfToken;
    const link = (rel) => unescapeHtml(html.match(`rel="${rel}" href="(.*?)"`)?.[1] ?? '');
    return { status, path, headers, html, text: textOf(html), link };
  };

  return {
    cookies,
    get: (path) => send(path),
    post: (path, fields) =>
      send(path, { method: 'POST', body: encode({ _csrf: csrfToken, ...fields }) }),
  };
};

/** A new administrator of a test firm, whose `portal` is signed in. */
export const addAdministrator = async ({ url, context }, firm, name = 'Avery Admin') => {
  const admin = await firm.addMember(name, 'admin');
  const token = await inTransaction(context, (tx) => startSession(tx, actorFor(admin, 'portal')));
  const portal = visitPortal(url, new Map([['muniment_portal', token]]));
  await portal.get('/admin');
  return { ...admin, portal };
};
