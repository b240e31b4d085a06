import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { searchDocuments } from '../../backend/services/search/documentSearch.js';
import { haystackOf } from '../../domain/search/terms.js';
import { startBackend } from '../support/backend.js';
import { makePdf, processed } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { add, attorney, reader } = firm;
const entity = await add.entity('Logistique Bélanger Inc.');
after(backend.stop);

const pathFor = (q, more) => `/search?${new URLSearchParams({ q, ...more })}`;
const search = async (q, { api } = attorney) => (await api.get(pathFor(q))).items;
const titles = async (...request) => (await search(...request)).map((hit) => hit.title);
const marked = ({ snippet, marks }) => marks.map((range) => snippet.slice(...range));

const addDocument = async (title, pages, { to = add, of = entity, ...fields } = {}) => {
  const document = await to.document(of, { title, file: await makePdf(...pages), ...fields });
  await processed(backend, document);
  return document;
};

// For text that the test PDFs' font cannot write.
const addPageOfText = async (title, text) => {
  const { fileKey } = await addDocument(title, ['Cover']);
  await backend.context.db.query('INSERT INTO file_pages VALUES ($1, 2, $2)', [fileKey, text]);
};

test('names are found without case or accents, from the start of each word', async () => {
  await add.entity('Łódź Großhandel Œuvre ΟΔΟΣ');
  assert.deepEqual(await titles('BELANGER log'), ['Logistique Bélanger Inc.']);
  assert.deepEqual(await titles('lodz grosshandel oeuvre οδός'), ['Łódź Großhandel Œuvre ΟΔΟΣ']);
  assert.deepEqual(
    (await search('ald')).map(({ kind, id, page }) => [kind, id, page]),
    [['client', firm.client.id, null]],
  );
});

test('the database and the device split text into the same words', async () => {
  const texts = [
    'L’Oréal S.A. — “Société” nº 12½, Acme™ ﬁnal_draft 100%',
    'İSTANBUL ıspanak Þór Æble Øst Đà Nẵng ẞ ΟΔΟΣ Привет, Йошкар-Ола',
    '株式会社トヨタ（東京）ＡＢＣ ガス 삼성전자 شركة النور ٣ חברה בע״מ कंपनी',
    ' \n\t',
  ];
  const { rows } = await backend.context.db.query(
    'SELECT plain_words(unnest($1::text[])) AS words',
    [texts],
  );
  assert.deepEqual(
    rows.map(({ words }) => words.trim()),
    texts.map((text) => haystackOf(text).trim()),
  );
});

test('a person is found with each office and each holding', async () => {
  const other = await add.entity('Zephyr Ltd.');
  const [zoe, buyer] = [await add.person('Zoë Okafor'), await add.person('Buyer')];
  await add.officer(entity, { personName: 'Zoë Okafor', role: 'secretary' });
  const [kept, sold] = [await add.shareClass(entity), await add.shareClass(other)];
  await add.issue(kept, zoe, 300);
  await add.transfer(kept, zoe, buyer, 50);
  await add.issue(kept, zoe, 7, { effectiveOn: '2999-01-01' });
  const mistake = await add.issue(kept, zoe, 1000);
  await attorney.api.post(`/share-transactions/${mistake.id}/void`, { reason: 'Never signed' });
  await add.issue(sold, zoe, 10);
  await add.transfer(sold, zoe, buyer, 10);

  const facts = (await search('zoe okafor')).map(
    ({ kind, entityName, role, shares }) => `${kind}: ${entityName} ${role ?? shares}`,
  );
  assert.deepEqual(facts.sort(), [
    'person: Logistique Bélanger Inc. 250',
    'person: Logistique Bélanger Inc. secretary',
    'person: Zephyr Ltd. 0',
  ]);
});

test('a hit names its pages and marks its snippet, and a quoted phrase keeps its order', async () => {
  const lease = await addDocument('Port lease', [
    'No control of any change in the tides.',
    'On a Change of Control, the Société may end this lease.',
    'Rent is due monthly.',
    'Notice of a change of control is due in writing.',
  ]);
  const [hit] = await search('“change of control”');
  assert.deepEqual([hit.id, hit.entityId, hit.page, hit.otherPages], [lease.id, entity.id, 2, [4]]);
  assert.deepEqual(marked(hit), ['Change of Control']);
  assert.deepEqual(marked((await search('societe leas')).at(-1)), ['Société', 'lease']);
  assert.equal((await search('change of control'))[0].page, 1);
  assert.deepEqual(await search('"control of change"'), []);
  assert.deepEqual(await search('"change of contr"'), []);
  assert.deepEqual(await search('tides monthly'), []);
});

test('words are found across a line’s hyphen, inside Japanese, and on a huge page', async () => {
  await addPageOfText('Hyphens', 'the indemni-\nfication of the Post-\nMoney holder, 5000 units');
  await addPageOfText('Japanese', '本契約は株式会社山田が締結する。');
  const filler = Array.from({ length: 20_000 }, (_, index) => `w${index}`).join(' ');
  await addPageOfText('Huge', `${'x'.repeat(5000)} ${filler} closing remark`);

  assert.deepEqual((await search('indemnification')).map(marked), [['indemnification']]);
  assert.deepEqual((await search('"post money"')).map(marked), [['Post-Money']]);
  assert.deepEqual(await search('500 units'), []);
  assert.deepEqual((await search('株式会社')).map(marked), [['株式会社']]);
  assert.deepEqual((await search('"closing remark"')).map(marked), [['closing remark']]);
});

test('only the latest version is searched, and nothing that was deleted', async () => {
  const doomed = await add.entity('Quillon Ltd.');
  await add.officer(doomed, { personName: 'Quillon Smith' });
  const draft = await addDocument('Quillon deed', ['An aardvark clause'], { of: doomed });
  const revised = await attorney.api.post(`/documents/${draft.id}/versions`, {
    baseVersion: draft.version,
    file: await makePdf('A quillon clause'),
  });
  await processed(backend, revised);
  assert.deepEqual(await search('aardvark'), []);
  assert.equal((await search('quillon')).length, 4);

  await attorney.api.delete(`/entities/${doomed.id}?baseVersion=1`);
  assert.deepEqual(await search('quillon'), []);
});

test('nothing reaches past the user’s access, not even that there is more', async () => {
  const secret = await firm.addClient('Nightjar Group');
  const target = await secret.add.entity('Nightjar Ltd.');
  for (let index = 0; index < 12; index += 1) await secret.add.person(`Nightjar ${index}`);
  await secret.add.officer(target, { personName: 'Nina Nightjar' });
  await addDocument('Nightjar offer', ['Project Nightjar'], { to: secret.add, of: target });
  assert.equal((await search('nightjar')).length, 14);

  const stranger = (await createTestFirm(backend)).attorney;
  const admin = await firm.addMember('Al Admin', 'admin');
  await firm.grant(attorney, secret, null);
  for (const { api } of [reader, stranger, admin, attorney]) {
    assert.deepEqual(await api.get(pathFor('nightjar')), { items: [], next: null, more: {} });
  }
});

test('following `next` gives every hit once', async () => {
  const names = Array.from({ length: 45 }, (_, index) => `Plover ${index + 10} Ltd.`);
  await Promise.all(names.map((name) => add.entity(name)));
  let reply = await attorney.api.get(pathFor('plover'));
  const hits = [...reply.items];
  while (reply.next) {
    reply = await attorney.api.get(pathFor('plover', { after: reply.next }));
    hits.push(...reply.items);
  }
  assert.deepEqual(
    hits.map((hit) => hit.title),
    names,
  );
});

test('operators are only punctuation, and bad input is refused', async () => {
  for (const q of ['', '%', '_', '"', "' | !x:* & (", '\\', 'zz <-> yy', '😀']) {
    assert.deepEqual(await search(q), [], q);
  }
  const bad = [pathFor('a\0'), pathFor('a'.repeat(201)), pathFor('a', { after: 'x' }), '/search'];
  for (const path of [...bad, '/search?q=a&q=b']) {
    assert.equal((await attorney.api.send('GET', path)).status, 422, path);
  }
});

test('a search of given documents sees only those, under the ids and titles given', async () => {
  const shared = await addDocument('Internal name', ['Blank', 'The wombat covenant']);
  await addDocument('Wombat memo', ['The wombat secret']);
  const given = [{ id: entity.id, title: 'Wombat terms', fileKey: shared.fileKey }];
  const { items } = await searchDocuments(backend.context, given, { q: 'wombat' });
  assert.deepEqual(
    items.map(({ id, title, page, fileKey }) => [id, title, page, fileKey]),
    [
      [entity.id, 'Wombat terms', null, undefined],
      [entity.id, 'Wombat terms', 2, undefined],
    ],
  );
});
