import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { z } from 'zod';
import { firstRow } from '../../backend/config/database.js';
import { revokeApiKey } from '../../backend/services/desktop/apiKeyService.js';
import { apiFor } from '../support/api.js';
import { startBackend } from '../support/backend.js';
import { createTestDesktop } from '../support/desktop.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const desktop = await createTestDesktop(backend, firm);
const { api } = desktop;
const { attorney } = firm;
const openApi = await apiFor(backend.url).get('/desktop/openapi.json');
after(backend.stop);

const ENTITY = { clientRef: 'client', legalName: 'Birch Ltd.', jurisdiction: 'CA-ON' };
const ISSUE = {
  entityRef: 'e',
  shareClassRef: 'common',
  kind: 'issue',
  toHolderRef: 'h',
  shares: 250,
  effectiveOn: '2020-01-01',
};
const DOCUMENT = {
  entityRef: 'e',
  category: 'articles',
  title: 'Articles',
  docDate: '2020-01-01',
  file: await makePdf('One'),
};

const A_WHOLE_CLIENT = {
  '/members/m': { email: 'Mo@Firm.example', displayName: 'Mo', role: 'attorney' },
  '/clients/c': { name: 'Birch Group' },
  '/clients/c/access/m': { level: 'edit' },
  '/workflows/w': { name: 'Drafts', onTablet: true },
  '/entities/e': { ...ENTITY, clientRef: 'c' },
  '/officers/o': { entityRef: 'e', personName: 'Dee', role: 'director', startOn: '2020-01-01' },
  '/holders/h': { clientRef: 'c', holderType: 'person', holderName: 'Ann' },
  '/holders/self': {
    clientRef: 'c',
    holderType: 'entity',
    holderName: 'BIRCH',
    holderEntityRef: 'e',
  },
  '/share-classes/common': { entityRef: 'e', name: 'Common', votingRights: true },
  '/share-transactions/t': ISSUE,
  '/documents/d': DOCUMENT,
  '/filings/f': {
    entityRef: 'e',
    authority: 'ON',
    formCode: '1',
    dueOn: '2020-02-01',
    documentRef: 'd',
  },
  '/steps/s': {
    workflowRef: 'w',
    documentRef: 'd',
    assigneeRef: 'm',
    kind: 'review',
    dueOn: '2030-01-01',
  },
};

const countAuditRows = async () =>
  (await firstRow(backend.context.db, 'SELECT count(*) FROM audit_events')).count;

const describedReply = (method, path) => {
  const [, operations] = Object.entries(openApi.paths).find(([pattern]) =>
    new RegExp(`^${pattern.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  );
  return z.fromJSONSchema(operations[method].responses[200].content['application/json'].schema);
};

test('a whole client is sent by reference, as described, and sending it again writes nothing', async () => {
  const sendAll = async () => {
    for (const [path, body] of Object.entries(A_WHOLE_CLIENT)) {
      describedReply('put', path).parse(await api.put(path, body));
    }
  };
  await sendAll();
  const audited = await countAuditRows();
  await sendAll();
  assert.equal(await countAuditRows(), audited);
  assert.equal(backend.mail.inbox.filter(({ to }) => to === 'mo@firm.example').length, 1);

  const { items } = await api.get('/share-transactions?entityRef=e');
  assert.deepEqual(
    items.map(({ ref, toHolderRef, shares }) => [ref, toHolderRef, shares]),
    [['t', 'h', 250]],
  );
  assert.deepEqual(await api.get('/documents/d/file'), DOCUMENT.file);
});

test('the ledger’s rules hold: an entry is voided, never changed or overdrawn', async () => {
  const changed = await api.send('PUT', '/share-transactions/t', { ...ISSUE, shares: 9 });
  assert.deepEqual(Object.keys(changed.body.fields), ['shares']);
  const cancel = { ...ISSUE, kind: 'cancel', fromHolderRef: 'h', toHolderRef: null, shares: 300 };
  assert.equal(
    (await api.send('PUT', '/share-transactions/u', cancel)).body.message,
    'Exceeds holding',
  );

  await api.post('/share-transactions/t/void', { reason: 'Never signed' });
  await api.post('/share-transactions/t/void', { reason: 'Never signed' });
  assert.equal((await api.put('/share-transactions/t', ISSUE)).voidReason, 'Never signed');
});

test('requests that race for a new reference make one record', async () => {
  const path = `/entities/${encodeURIComponent('2024/Bélanger #7')}`;
  const replies = await Promise.all(Array.from({ length: 6 }, () => api.put(path, ENTITY)));
  assert.equal(new Set(replies.map(({ id }) => id)).size, 1);
  assert.equal(replies[0].ref, '2024/Bélanger #7');
});

test('sending a record again does not undo a tablet’s edit, unless it names that version', async () => {
  const { id } = await api.put('/entities/edited', ENTITY);
  await attorney.api.patch(`/entities/${id}`, {
    baseVersion: 1,
    legalName: 'Birch Marine Ltd.',
    status: 'dissolved',
  });

  const { status, body } = await api.send('PUT', '/entities/edited', ENTITY);
  assert.deepEqual([status, body.current.legalName], [409, 'Birch Marine Ltd.']);
  const kept = await api.put('/entities/edited', { ...ENTITY, baseVersion: body.current.version });
  assert.deepEqual([kept.legalName, kept.status], ['Birch Ltd.', 'dissolved']);
  await api.put('/entities/edited', { ...ENTITY, legalName: 'Birch Inc.' });
  assert.equal(
    (await api.send('PUT', '/entities/edited', { ...ENTITY, status: 'active' })).status,
    409,
  );
});

test('nor does it bury a tablet’s file, or bring back what a tablet deleted', async () => {
  const sent = { ...DOCUMENT, entityRef: 'entity' };
  const { id } = await api.put('/documents/draft', sent);
  const file = await makePdf('Two');
  await attorney.api.post(`/documents/${id}/versions`, { baseVersion: 1, file });
  assert.equal((await api.send('PUT', '/documents/draft', sent)).status, 409);
  assert.equal((await api.put('/documents/draft', { ...sent, baseVersion: 2 })).fileVersion, 3);

  await attorney.api.delete(`/documents/${id}?baseVersion=3`);
  assert.equal((await api.send('PUT', '/documents/draft', sent)).body.current.deleted, true);
  await api.delete('/documents/draft');
  assert.equal((await api.put('/documents/draft', sent)).deleted, false);
});

test('nor does a deletion sent again hide what a tablet has restored', async () => {
  const { id } = await api.put('/entities/restored', ENTITY);
  await api.delete('/entities/restored');
  await attorney.api.patch(`/entities/${id}`, { baseVersion: 2, restore: true, legalName: 'Kept' });

  const { status, body } = await api.send('DELETE', '/entities/restored');
  assert.deepEqual([status, body.current.legalName], [409, 'Kept']);
  const insisting = `/entities/restored?baseVersion=${body.current.version}`;
  await api.delete(insisting);
  assert.equal((await api.delete(insisting)).deleted, true);
});

test('a member is recognised by address, and disabling them ends their sessions', async () => {
  const member = await firm.addMember('Lee Leaver');
  const { email, displayName, role } = member;
  const { id } = await api.put('/members/lee', { email, displayName, role, disabled: true });
  assert.equal(id, member.id);
  assert.equal((await member.api.send('GET', '/clients')).status, 401);
});

test('a field that is left out keeps its value', async () => {
  const { contactEmail } = await api.put('/clients/client', { name: 'Alder & Co.' });
  assert.equal(contactEmail, 'contact@client.example');
});

test('bad input is refused by the name of its field', async () => {
  const faultOf = async (...request) => {
    const { status, body } = await api.send(...request);
    return [status, ...Object.keys(body.fields)];
  };
  const put = (fields, ref = 'bad') => faultOf('PUT', `/entities/${ref}`, { ...ENTITY, ...fields });
  assert.deepEqual(await put({ clientRef: 'nobody' }), [422, 'clientRef']);
  assert.deepEqual(await put({ jurisdiction: 'Narnia' }), [422, 'jurisdiction']);
  assert.deepEqual(await put({ legalname: 'A typo' }), [422, 'body']);
  assert.deepEqual(await put({}, '%00'), [422, 'ref']);
  assert.deepEqual(await put({}, 'x'.repeat(201)), [422, 'ref']);
  assert.deepEqual(await faultOf('GET', '/entities'), [422, 'clientRef']);
});

test('a key reaches only its own firm, and nothing once it is revoked', async () => {
  const rival = await createTestFirm(backend);
  const theirs = await createTestDesktop(backend, rival);
  assert.notEqual((await theirs.api.get('/entities/entity')).id, desktop.entity.id);
  assert.equal((await theirs.api.get('/clients')).items.length, 1);
  for (const [path, { id }] of Object.entries({ entities: desktop.entity, members: attorney })) {
    assert.equal((await theirs.api.send('PUT', `/${path}/ours/link`, { id })).status, 404);
  }

  const stored = await firstRow(
    backend.context.db,
    'SELECT json_agg(k)::text AS keys FROM api_keys k',
  );
  assert.equal(stored.keys.includes(theirs.key.slice(-20)), false);
  await rival.run(revokeApiKey, theirs.keyId);
  for (const [path, operations] of Object.entries(openApi.paths)) {
    for (const method of Object.keys(operations)) {
      assert.equal((await theirs.api.send(method.toUpperCase(), path)).status, 401, path);
    }
  }
});

test('a session is no API key, and an API key is no session', async () => {
  assert.equal((await attorney.api.send('GET', '/desktop/clients')).status, 401);
  assert.equal((await apiFor(backend.url, desktop.key).send('GET', '/clients')).status, 401);
});
