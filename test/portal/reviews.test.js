import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { listApiKeys } from '../../backend/services/desktop/apiKeyService.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { createTestDesktop } from '../support/desktop.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator } from '../support/portal.js';

let backend, firm, portal;

before(async () => (backend = await startBackend()));
beforeEach(async () => {
  firm = await createTestFirm(backend);
  ({ portal } = await addAdministrator(backend, firm));
});
after(() => backend.stop());

const startReview = async (fields) => {
  const document = await firm.add.document(await firm.add.entity(), { title: 'Lease' });
  const page = await portal.post(`/admin/reviews/new/documents/${document.id}`, {
    kind: 'review',
    assigneeId: firm.attorney.id,
    dueOn: '2020-01-08',
    ...fields,
  });
  return { ...page, id: page.path.split('/').at(-1) };
};

const decide = ({ id }, decision, comment) =>
  firm.attorney.api.post(`/workflow-steps/${id}/submit`, { decision, comment, documentVersion: 1 });

const statusesFor = async ({ api }) =>
  (await api.get('/workflow-steps')).items.map(({ status }) => status);

test('a review goes to the attorney, and is returned only when it is acknowledged', async () => {
  const review = await startReview({ note: 'See clause 4' });
  assert.match(review.text, /Pending Overdue.*8 Jan 2020.*See clause 4/);
  assert.match((await portal.get('/admin')).text, /Open tasks 1 1 overdue To acknowledge 0/);

  await decide(review, 'changes_requested', 'The rent is wrong');
  const waiting = await portal.get('/admin/reviews?show=unacknowledged&q=lease');
  assert.match(waiting.text, /Lease.*Ada Attorney.*Changes requested/);
  assert.match((await portal.get(review.path)).text, /Version 1 Comment The rent is wrong/);
  assert.deepEqual(await statusesFor(firm.attorney), ['changes_requested']);

  await portal.post(`${review.path}/acknowledge`);
  assert.deepEqual(await statusesFor(firm.attorney), ['returned']);
});

test('an attorney without access is refused, and the note is kept', async () => {
  const outsider = await firm.addMember('Oz Outsider');
  const { status, text } = await startReview({ assigneeId: outsider.id, note: 'A long note' });
  assert.equal(status, 422);
  assert.match(text, /Choose an attorney with access.*A long note/);
  assert.doesNotMatch(text, /Oz Outsider/);
});

test('an open review is reassigned and withdrawn', async () => {
  const { path } = await startReview();
  await portal.post(path, { assigneeId: firm.reader.id, dueOn: '2099-01-01' });
  assert.deepEqual(await statusesFor(firm.attorney), []);
  assert.deepEqual(await statusesFor(firm.reader), ['pending']);
  assert.match((await portal.post(`${path}/withdraw`)).text, /Withdrawn/);
  assert.deepEqual(await statusesFor(firm.reader), []);
});

test('the desktop system’s decision is shown, but is not the portal’s to acknowledge', async () => {
  const step = await (await createTestDesktop(backend, firm)).handOver();
  await decide(step, 'approved');

  const { status, text } = await portal.post(`/admin/reviews/${step.id}/acknowledge`);
  assert.equal(status, 403);
  assert.match(text, /Approved/);
  assert.doesNotMatch(text, /Acknowledge decision/);
  assert.deepEqual(await statusesFor(firm.attorney), ['approved']);
  assert.match((await portal.get('/admin')).text, /To acknowledge 0/);
});

test('a workflow that is kept on the desktop hands nothing over', async () => {
  const desktop = await createTestDesktop(backend, firm);
  const [path] = (await portal.get('/admin/workflows')).html.match(/\/admin\/workflows\/[\w-]+/);
  await portal.post(path, { onTablet: false });
  await assert.rejects(desktop.handOver(), /may not go to the tablet/);
  await portal.post(path, { onTablet: true });
  assert.equal((await desktop.handOver()).status, 'pending');
});

test('a key is shown once, is stored nowhere, and works until it is revoked', async () => {
  const pages = await Promise.all([1, 2].map(() => portal.post('/admin/keys', { name: 'Desk' })));
  const keys = pages.flatMap(({ html }) => html.match(/muniment_\w{64}/g) ?? []);
  assert.equal(keys.length, 1);
  const { rows } = await backend.context.db.query('SELECT reply FROM idempotency_keys');
  assert.ok(!JSON.stringify([rows, await portal.get('/admin/keys')]).includes(keys[0]));

  const call = () =>
    apiFor(backend.url, keys[0]).send('PUT', '/desktop/workflows/a', { name: 'A' });
  assert.equal((await call()).status, 200);
  const [{ id }, ...others] = await firm.run(listApiKeys);
  assert.deepEqual(others, []);
  await portal.post(`/admin/keys/${id}/revoke`);
  assert.equal((await call()).status, 401);
});
