import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createClient } from '../../backend/services/records/clientService.js';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';
import { addAdministrator } from '../support/portal.js';

let backend, firm, portal;

before(async () => (backend = await startBackend()));
beforeEach(async () => {
  firm = await createTestFirm(backend);
  ({ portal } = await addAdministrator(backend, firm));
});
after(() => backend.stop());

const remove = (path, { id, version }) =>
  firm.attorney.api.delete(`${path}/${id}?baseVersion=${version}`);

test('access is given, changed and taken away from either side', async () => {
  const { path } = await portal.post('/admin/clients/new', { name: 'Birch', contactEmail: ' ' });
  const clientId = path.split('/').at(-1);
  const level = async () => (await firm.reader.api.send('GET', `/clients/${clientId}`)).body.level;

  const { text } = await portal.post(path, { id: firm.reader.id, level: 'read' });
  assert.match(text, /Rex Reader can now read Birch/);
  assert.equal(await level(), 'read');
  await portal.post(`/admin/members/${firm.reader.id}/clients`, { id: clientId, level: 'edit' });
  assert.equal(await level(), 'edit');
  await portal.post(path, { id: firm.reader.id, level: '' });
  assert.equal(await level(), undefined);
});

test('an edit from a stale page shows the other change and keeps what was typed', async () => {
  const save = (name, baseVersion) =>
    portal.post(`/admin/clients/${firm.client.id}/details`, { name, baseVersion });
  await save('Theirs', 1);
  const { status, text, html } = await save('Mine', 1);
  assert.equal(status, 409);
  assert.match(text, /It now reads “Theirs”/);
  assert.match(html, /name="baseVersion" value="2".*value="Mine"/s);
  assert.match((await save('Mine', 2)).text, /Mine.*Saved/);
});

test('clients are paged in order, and searched without regard to case or accents', async () => {
  const names = Array.from({ length: 60 }, (_, index) => `Société ${index + 100}`);
  await Promise.all(names.map((name) => firm.run(createClient, { name })));

  const listed = [];
  for (let path = '/admin/clients?q=SOCIETE'; path;) {
    const page = await portal.get(path);
    listed.push(...page.text.match(/Société \d+|Alder/g));
    path = page.link('next');
  }
  assert.deepEqual(listed, names);
  assert.match((await portal.get('/admin/clients?q=group+ald')).text, /Alder Group/);
  assert.match((await portal.get('/admin/clients?q=%25')).text, /Nothing here matches “%”/);
});

test('a deleted record is restored, after its entity', async () => {
  const entity = await firm.add.entity('Gone Ltd.');
  const officer = await firm.add.officer(entity);
  await remove('/officers', officer);
  await remove('/entities', entity);
  const restore = (collection, { id }) => portal.post('/admin/deleted', { collection, id });

  const { text } = await portal.get('/admin/deleted');
  assert.match(text, /Gone Ltd\. Entity Alder Group Ada Attorney/);
  assert.match(text, /Dee Rector.*Restore its entity first/);
  assert.equal((await restore('officers', officer)).status, 404);

  assert.match((await restore('entities', entity)).text, /Restored “Gone Ltd\.”/);
  assert.match((await restore('officers', officer)).text, /Nothing has been deleted/);
  assert.equal((await firm.reader.api.get(`/officers/${officer.id}`)).personName, 'Dee Rector');
});

test('the firm’s time zone reaches its members', async () => {
  const save = (timeZone) => portal.post('/admin/settings', { name: 'Test LLP', timeZone });
  assert.equal((await save('Mars/Olympus')).status, 422);
  assert.match((await save('Asia/Kolkata')).html, /value="Asia\/Kolkata" selected/);
  assert.equal((await firm.reader.api.get('/auth/me')).timeZone, 'Asia/Kolkata');
});
