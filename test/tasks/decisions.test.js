import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inTransaction } from '../../backend/config/database.js';
import { actorFor } from '../../backend/services/accounts/actors.js';
import { acknowledgeStep, handOverStep } from '../../backend/services/workflows/handoverService.js';
import { byUrgency } from '../../domain/workflow.js';
import { startBackend } from '../support/backend.js';
import { createTestDesktop } from '../support/desktop.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const desktop = await createTestDesktop(backend, firm);
const { attorney, reader } = firm;
after(backend.stop);

const APPROVAL = { decision: 'approved', documentVersion: 1 };

const submit = ({ id }, fields, { as = attorney, key } = {}) =>
  as.api.send(
    'POST',
    `/workflow-steps/${id}/submit`,
    { ...APPROVAL, ...fields },
    key && { 'Idempotency-Key': key },
  );

const outcome = ({ status, body }) => [status, body.code ?? body.status];

const listed = async (member, { id }) =>
  (await member.api.get('/workflow-steps')).items.find((step) => step.id === id);

const awaited = async ({ id }) =>
  (await desktop.api.get('/decisions')).items.find((step) => step.id === id);

test('a step is opened, decided and returned, and never moves back', async () => {
  const step = await desktop.handOver();
  const open = async () => (await attorney.api.post(`/workflow-steps/${step.id}/open`)).status;
  assert.equal((await listed(attorney, step)).status, 'pending');
  assert.equal(await open(), 'in_progress');
  const early = await desktop.api.send('POST', `/steps/${step.ref}/acknowledge`);
  assert.deepEqual(outcome(early), [409, 'wrong_state']);

  assert.deepEqual(outcome(await submit(step, { comment: 'Fine' })), [200, 'approved']);
  const { ref, assigneeRef, comment, decidedFileVersion } = await awaited(step);
  assert.deepEqual(
    [ref, assigneeRef, comment, decidedFileVersion],
    [step.ref, 'attorney', 'Fine', 1],
  );

  await desktop.api.post(`/steps/${step.ref}/acknowledge`);
  await desktop.api.post(`/steps/${step.ref}/acknowledge`);
  assert.equal(await awaited(step), undefined);
  assert.equal(await open(), 'returned');
  assert.deepEqual(outcome(await desktop.resend(step)), [200, 'returned']);
  assert.equal((await listed(attorney, step)).decision, 'approved');
});

test('rejecting or requesting changes needs a comment', async () => {
  const step = await desktop.handOver();
  for (const decision of ['rejected', 'changes_requested']) {
    for (const comment of [undefined, null, ' \n ']) {
      const { status, body } = await submit(step, { decision, comment });
      assert.deepEqual([status, Object.keys(body.fields)], [422, ['comment']]);
    }
  }
});

test('a retry of one’s own decision succeeds, and a different one is not “completed elsewhere”', async () => {
  const step = await desktop.handOver();
  await submit(step, {}, { key: 'first' });
  await desktop.api.post(`/steps/${step.ref}/acknowledge`);
  await desktop.putDocument(step.ref, 'Signed.');

  assert.deepEqual(outcome(await submit(step, {}, { key: 'first' })), [200, 'approved']);
  assert.deepEqual(outcome(await submit(step)), [200, 'returned']);
  const changedMind = await submit(step, { decision: 'rejected', comment: 'No' });
  assert.deepEqual(outcome(changedMind), [409, 'wrong_state']);
});

test('a step that the desktop completed cannot be decided, even the same way', async () => {
  const step = await desktop.handOver();
  await desktop.api.post(`/steps/${step.ref}/complete`, { decision: 'approved' });
  const { status, body } = await submit(step);
  assert.deepEqual(
    [status, body.code, body.message],
    [409, 'completed_elsewhere', 'Already completed on desktop'],
  );
  assert.equal(await awaited(step), undefined);
});

test('of a tablet and the desktop deciding at once, exactly one wins', async () => {
  for (let round = 0; round < 10; round += 1) {
    const step = await desktop.handOver();
    const [mine, theirs] = await Promise.all([
      submit(step),
      desktop.api.send('POST', `/steps/${step.ref}/complete`, { decision: 'rejected' }),
    ]);
    assert.deepEqual([mine.status, theirs.status].sort(), [200, 409]);
    const { decision } = await listed(attorney, step);
    assert.equal(decision, mine.status === 200 ? 'approved' : 'rejected');
  }
});

test('a new file refuses a decision on the old one, and a new title does not', async () => {
  const step = await desktop.handOver();
  const { version } = await desktop.putDocument(step.ref, 'The price is $900.');
  await attorney.api.patch(`/documents/${step.documentId}`, { baseVersion: version, title: 'SPA' });

  assert.deepEqual(outcome(await submit(step)), [409, 'document_changed']);
  assert.deepEqual(outcome(await submit(step, { documentVersion: 2 ** 40 })), [422, 'invalid']);
  assert.equal((await submit(step, { documentVersion: version })).body.decidedFileVersion, 2);
});

test('comments from both sides make one thread, and a repeat adds none', async () => {
  const step = await desktop.handOver();
  await attorney.api.post(`/workflow-steps/${step.id}/comments`, {
    id: randomUUID(),
    text: 'Why?',
  });
  const earlier = { authorName: 'Noor', text: 'See 7.2', at: '2020-01-01T09:00:00-05:00' };
  await desktop.api.put(`/steps/${step.ref}/comments/1`, earlier);
  await desktop.api.put(`/steps/${step.ref}/comments/1`, earlier);
  assert.deepEqual(
    (await listed(attorney, step)).comments.map(({ authorName, text }) => `${authorName}: ${text}`),
    ['Noor: See 7.2', 'Ada Attorney: Why?'],
  );
});

test('a step reaches only its assignee, and leaves when it is reassigned or withdrawn', async () => {
  const step = await desktop.handOver();
  assert.equal(await listed(reader, step), undefined);
  assert.equal((await submit(step, {}, { as: reader })).status, 404);

  await desktop.resend(step, { assigneeRef: 'reader' });
  assert.equal((await listed(reader, step)).document.title, 'Agreement');
  assert.equal((await attorney.api.send('GET', `/workflow-steps/${step.id}`)).status, 404);
  assert.equal((await submit(step)).status, 404);

  await desktop.api.post(`/steps/${step.ref}/withdraw`);
  assert.equal(await listed(reader, step), undefined);
  assert.equal((await submit(step, {}, { as: reader })).body.message, 'This task was withdrawn');
});

test('losing access to the client hides its steps, and a replayed decision too', async () => {
  const step = await desktop.handOver({ assigneeRef: 'reader' });
  const replay = () => submit(step, {}, { as: reader, key: 'once' });
  assert.equal((await replay()).status, 200);

  await firm.grant(reader, firm.client, null);
  assert.equal(await listed(reader, step), undefined);
  assert.equal((await replay()).status, 404);
  const { body } = await desktop.resend({ ...step, ref: 'another' });
  assert.deepEqual(Object.keys(body.fields), ['assigneeRef']);
  await firm.grant(reader, firm.client, 'read');
});

test('a workflow goes to the tablet only once it is switched on', async () => {
  const step = { ...(await desktop.handOver()), ref: 'bill', workflowRef: 'billing' };
  await desktop.api.put('/workflows/billing', { name: 'Billing' });
  assert.deepEqual(outcome(await desktop.resend(step)), [422, 'workflow_not_allowed']);
  await desktop.api.put('/workflows/billing', { name: 'Billing', onTablet: true });
  await desktop.api.put('/workflows/billing', { name: 'Pre-bills' });
  assert.deepEqual(outcome(await desktop.resend(step)), [200, 'pending']);
});

test('the portal and the desktop each acknowledge only their own steps', async () => {
  const admin = actorFor(await firm.addMember('Al Admin', 'admin'), 'portal');
  const asPortal = (service, input) =>
    inTransaction(backend.context, (tx) => service(tx, admin, input));
  const desktops = await desktop.handOver();
  const { documentId, assigneeId, kind, dueOn } = desktops;
  const portals = await asPortal(handOverStep, { documentId, assigneeId, kind, dueOn });
  await Promise.all([submit(desktops), submit(portals)]);

  assert.equal(await awaited(portals), undefined);
  await assert.rejects(asPortal(acknowledgeStep, desktops.id), { code: 'forbidden' });
  assert.equal((await asPortal(acknowledgeStep, portals.id)).status, 'returned');
});

test('an open step keeps its document and its entity from being deleted', async () => {
  const entity = await firm.add.entity();
  const document = await firm.add.document(entity);
  await desktop.api.put('/documents/lease/link', { id: document.id });
  const step = await desktop.handOver({ documentRef: 'lease' });
  const paths = [`/documents/${document.id}`, `/entities/${entity.id}`];
  const remove = (path) => attorney.api.send('DELETE', `${path}?baseVersion=1`);

  for (const path of paths) assert.match((await remove(path)).body.message, /has open tasks/);
  await submit(step);
  for (const path of paths) assert.equal((await remove(path)).status, 200);
  assert.equal((await awaited(step)).decision, 'approved');
});

test('the most urgent step comes first, and finished ones last', () => {
  const step = (dueOn, kind, decidedAt = null) => ({
    dueOn,
    kind,
    decidedAt,
    decision: decidedAt && 'approved',
  });
  const ordered = [
    step('2027-01-05', 'review'),
    step('2027-01-08', 'approval'),
    step('2027-01-08', 'review'),
    step('2027-01-02', 'review', '2027-01-04T10:00:00Z'),
    step('2027-01-01', 'approval', '2027-01-03T10:00:00Z'),
  ];
  assert.deepEqual(ordered.toReversed().sort(byUrgency), ordered);
});

test('a decision keeps the time at which it was made, if it can have been made then', async () => {
  const timeKept = async (claim) => {
    const step = await desktop.handOver();
    const { updatedAt: openedAt } = await attorney.api.post(`/workflow-steps/${step.id}/open`);
    const { body } = await submit(step, { decidedAt: claim ?? openedAt });
    const times = {
      kept: body.decidedAt,
      handedOver: step.updatedAt,
      openedAt,
      arrived: body.updatedAt,
    };
    return Object.fromEntries(Object.entries(times).map(([name, at]) => [name, Date.parse(at)]));
  };

  const offline = await timeKept();
  assert.equal(offline.kept, offline.openedAt);
  const backdated = await timeKept('2001-01-01T00:00:00Z');
  assert.equal(backdated.kept, backdated.handedOver);
  const ahead = await timeKept('2999-01-01T00:00:00+23:00');
  assert.equal(ahead.kept, ahead.arrived);
});
