import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
const firm = await createTestFirm(backend);
const { add, attorney, reader } = firm;
after(backend.stop);

const companyOfTwo = async () => {
  const entity = await add.entity();
  const common = await add.shareClass(entity);
  const [a, b] = [await add.person('A'), await add.person('B')];
  const issue = await add.issue(common, a, 250);
  await add.issue(common, b, 750);

  const transfer = (fields) =>
    attorney.api.send('POST', '/share-transactions', {
      id: randomUUID(),
      entityId: entity.id,
      shareClassId: common.id,
      kind: 'transfer',
      fromHolderId: a.id,
      toHolderId: b.id,
      effectiveOn: '2021-01-01',
      ...fields,
    });
  const holdings = async (asOf = '2030-01-01') => {
    const { items } = await attorney.api.get(`/shareholdings?entityId=${entity.id}&asOf=${asOf}`);
    return Object.fromEntries(items.map(({ holderName, shares }) => [holderName, shares]));
  };
  return { entity, common, issue, transfer, holdings };
};

test('a transfer cannot exceed the holding', async () => {
  const { transfer, holdings } = await companyOfTwo();
  const { status, body } = await transfer({ shares: 300 });
  assert.deepEqual([status, body.message], [422, 'Exceeds holding']);
  assert.deepEqual(await holdings(), { A: 250, B: 750 });
});

test('racing transfers never invent shares', async () => {
  for (let round = 0; round < 10; round += 1) {
    const { transfer, holdings } = await companyOfTwo();
    const replies = await Promise.all(Array.from({ length: 8 }, () => transfer({ shares: 100 })));
    assert.equal(replies.filter(({ status }) => status === 201).length, 2);
    assert.deepEqual(await holdings(), { A: 50, B: 950 });
  }
});

test('holdings are those of the day asked for, and a holder who sold out has no row', async () => {
  const { transfer, holdings } = await companyOfTwo();
  await transfer({ shares: 250 });
  assert.deepEqual(await holdings('2019-12-31'), {});
  assert.deepEqual(await holdings('2020-12-31'), { A: 250, B: 750 });
  assert.deepEqual(await holdings('2021-01-01'), { B: 1000 });
});

test('a back-dated entry may not overdraw a later one', async () => {
  const { transfer } = await companyOfTwo();
  await transfer({ shares: 200 });
  const { body } = await transfer({ shares: 100, effectiveOn: '2020-06-01' });
  assert.equal(body.code, 'exceeds_holding');
});

test('a voided entry stays listed and counts as nothing, unless a later one rests on it', async () => {
  const { entity, issue, transfer, holdings } = await companyOfTwo();
  const { body: sale } = await transfer({ shares: 200 });
  const voidEntry = ({ id }) =>
    attorney.api.send('POST', `/share-transactions/${id}/void`, { reason: 'Entered twice' });

  assert.equal((await voidEntry(issue)).body.code, 'exceeds_holding');
  assert.equal((await voidEntry(sale)).status, 200);
  assert.deepEqual(await holdings(), { A: 250, B: 750 });
  const { items } = await attorney.api.get(`/share-transactions?entityId=${entity.id}`);
  assert.deepEqual(
    items.map(({ voidReason }) => voidReason),
    [null, null, 'Entered twice'],
  );
});

test('the same entry from two attorneys is a conflict and not twice the shares', async () => {
  const { common, transfer, holdings } = await companyOfTwo();
  const { version: baseVersion } = await attorney.api.get(`/share-classes/${common.id}`);
  await transfer({ shares: 100, baseVersion });
  const { status, body } = await transfer({ shares: 100, baseVersion });
  assert.deepEqual([status, body.current.version], [409, baseVersion + 1]);
  assert.deepEqual(await holdings(), { A: 150, B: 850 });
});

test('an entry cannot name another client’s holder', async () => {
  const { transfer } = await companyOfTwo();
  const stranger = await (await firm.addClient('Birch Group')).add.person('C');
  assert.equal((await transfer({ shares: 1, toHolderId: stranger.id })).status, 422);
});

test('a holder entity that the user cannot access shows its registered name and no more', async () => {
  const { entity, common } = await companyOfTwo();
  const outside = await (await firm.addClient('Cedar Group')).add.entity('Cedar Inc.');
  const holder = await attorney.api.post('/holders', {
    clientId: firm.client.id,
    holderType: 'entity',
    holderName: 'Cedar Inc.',
    holderEntityId: outside.id,
  });
  await add.issue(common, holder, 5);

  const seenBy = async ({ api }) => {
    const { holders } = await api.get(`/entities/${entity.id}/minute-book`);
    const { holderName, holderEntityId } = holders.find(({ id }) => id === holder.id);
    return [holderName, holderEntityId];
  };
  assert.deepEqual(await seenBy(attorney), ['Cedar Inc.', outside.id]);
  assert.deepEqual(await seenBy(reader), ['Cedar Inc.', null]);
});

test('two devices can both add the holder that stands for an entity', async () => {
  const parent = await add.entity('Parent Ltd.');
  assert.deepEqual(await add.holderFor(parent), await add.holderFor(parent));
});

test('a deleted entity gets no shares, by a new entry or by the voiding of its sale', async () => {
  const common = await add.shareClass(await add.entity());
  const parent = await add.entity('Former Parent Ltd.');
  const holder = await add.holderFor(parent);
  await add.issue(common, holder, 100);
  const sale = await add.transfer(common, holder, await add.person('Buyer'), 100);
  await attorney.api.delete(`/entities/${parent.id}?baseVersion=1`);

  const refused = /409 wrong_state: Former Parent Ltd. was deleted/;
  await assert.rejects(add.issue(common, holder, 1), refused);
  await assert.rejects(
    attorney.api.post(`/share-transactions/${sale.id}/void`, { reason: 'Error' }),
    refused,
  );
});
