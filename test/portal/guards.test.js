import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createApiKey } from '../../backend/services/desktop/apiKeyService.js';
import { createWorkflow } from '../../backend/services/workflows/workflowService.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator, visitPortal } from '../support/portal.js';

// Each test walks Express's own table, so a route that is added later is held to the same rules.

let backend, firm, admin, ids, deleted;

const routes = () =>
  backend.app.router.stack
    .flatMap((layer) => layer.handle.stack ?? [])
    .flatMap(({ route }) => (/^\/admin(?!\/sign-in)/.test(route?.path) ? [route] : []))
    .map(({ path, methods }) => ({ path, method: methods.post ? 'post' : 'get' }));

const requestsFor = (recordIds) =>
  routes()
    .filter(({ path }) => path !== '/admin/sign-out')
    .flatMap(({ path, method }) =>
      [...new Set(recordIds.map((id) => path.replace(/:\w+/, id)))].map((to) => ({ to, method })),
    );

const auditLength = async () =>
  (await backend.context.db.query('SELECT FROM audit_events WHERE firm_id = $1', [firm.id]))
    .rowCount;

before(async () => {
  backend = await startBackend();
  firm = await createTestFirm(backend);
  admin = await addAdministrator(backend, firm);
  const client = await firm.addClient('Secret client');
  const document = await client.add.document(await client.add.entity('Secret Ltd.'));
  deleted = await client.add.entity('Secret and gone Ltd.');
  await firm.attorney.api.delete(`/entities/${deleted.id}?baseVersion=1`);
  const review = await admin.portal.post(`/admin/reviews/new/documents/${document.id}`, {
    kind: 'review',
    assigneeId: firm.attorney.id,
    dueOn: '2099-01-01',
  });
  const records = [
    client,
    document,
    await firm.addMember('Secret member'),
    await firm.run(createApiKey, { name: 'Secret key' }),
    await firm.run(createWorkflow, { name: 'Secret workflow' }),
  ];
  ids = [...records.map(({ id }) => id), review.path.split('/').at(-1)];
});
after(() => backend.stop());

test('every page needs a portal session, which is no use in the API', async () => {
  assert.ok(routes().length > 40);
  for (const token of ['', admin.token]) {
    const stranger = visitPortal(backend.url, new Map([['muniment_portal', token]]));
    for (const { to, method } of requestsFor([ids[0]])) {
      assert.match((await stranger[method](to)).path, /^\/admin\/sign-in/, `${method} ${to}`);
    }
  }
  const api = apiFor(backend.url, admin.portal.cookies.get('muniment_portal'));
  assert.equal((await api.send('GET', '/auth/me')).status, 401);
});

test('every form needs its own session’s CSRF token', async () => {
  const { html } = await visitPortal(backend.url).get('/admin/sign-in');
  const [, anothersToken] = html.match(/name="_csrf" value="(.*?)"/);
  const forms = [
    ...requestsFor([ids[0]]).flatMap(({ to, method }) => (method === 'post' ? [to] : [])),
    ...['sign-out', 'sign-in', 'sign-in/code', 'sign-in/reset'].map((name) => `/admin/${name}`),
  ];
  for (const to of forms) {
    const upload = to === `/admin/import/${ids[0]}` && { file: 'Legal name', fileName: 'a.csv' };
    for (const _csrf of ['', anothersToken]) {
      assert.equal((await admin.portal.post(to, { _csrf, ...upload })).status, 403, to);
    }
  }
});

test('another firm’s administrator sees and changes nothing', async () => {
  const rivalFirm = await createTestFirm(backend);
  const { portal } = await addAdministrator(backend, rivalFirm);
  const eventsBefore = await auditLength();
  const form = {
    name: 'Taken',
    displayName: 'Taken',
    baseVersion: 1,
    level: 'edit',
    kind: 'review',
    dueOn: '2099-02-02',
    id: rivalFirm.attorney.id,
    assigneeId: rivalFirm.attorney.id,
    toUserId: rivalFirm.attorney.id,
  };
  for (const { to, method } of requestsFor(ids)) {
    const { status, html } = await portal[method](to, form);
    assert.doesNotMatch(html, /Secret/, to);
    if (ids.some((id) => to.includes(id)))
      assert.ok([404, 422].includes(status), `${status} ${to}`);
  }

  const [clientId, , userId] = ids;
  for (const page of [
    await portal.post('/admin/deleted', { collection: 'entities', id: deleted.id }),
    await portal.post(`/admin/members/${form.id}/clients`, { id: clientId, level: 'edit' }),
    await portal.post(`/admin/clients/${rivalFirm.client.id}`, { id: userId, level: 'edit' }),
    await portal.get(`/admin/audit?clientId=${clientId}`),
    await portal.get(`/admin/audit?userId=${userId}`),
  ]) {
    assert.equal(page.status, 404, page.path);
  }
  assert.equal(await auditLength(), eventsBefore);
});

test('malformed queries and forms are refused, and never break a page', async () => {
  const names = 'q page show olderThan userId id name displayName mobile level dueOn toUserId';
  const withEvery = (value) => Object.fromEntries(names.split(' ').map((name) => [name, value]));
  const queries = ['q=a&q=b&show=a&show=b', 'q=%00&show=constructor', 'page=9007199254740991'];
  for (const { to, method } of requestsFor(ids)) {
    const pages = await Promise.all(
      method === 'get'
        ? queries.map((query) => admin.portal.get(`${to}?${query}`))
        : [admin.portal.post(to, withEvery('\0'))],
    );
    for (const { status, path } of pages) assert.ok(status < 500, `${method} ${path}`);
  }
});
