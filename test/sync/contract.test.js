import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { createMemoryBackend } from '../../dev/standIns/memoryBackend.js';
import { startBackend } from '../support/backend.js';
import { makePdf } from '../support/files.js';
import { createTestFirm } from '../support/firm.js';

const real = await startBackend();
after(real.stop);

const BACKENDS = {
  'the real backend': async () => {
    const { attorney, client, grant } = await createTestFirm(real);
    return {
      answer: httpAnswer,
      token: attorney.token,
      client,
      grant: (level) => grant(attorney, client, level),
    };
  },
  'the in-memory stand-in': () => {
    const { answer, addUser, addClient, grant, startSession } = createMemoryBackend();
    const [user, client] = [addUser('Ada Attorney'), addClient('Alder Group')];
    grant(user, client, 'edit');
    return {
      answer,
      token: startSession(user).token,
      client,
      grant: (level) => grant(user, client, level),
    };
  },
};

for (const [name, connect] of Object.entries(BACKENDS)) {
  describe(name, () => {
    let backend, entity, path;

    const call = async (method, target, body, { file, ...headers } = {}) => {
      const reply = await backend.answer({
        method,
        url: real.url + target,
        headers: { Authorization: `Bearer ${backend.token}`, ...headers },
        body,
        file,
      });
      return { ...reply, body: reply.text && JSON.parse(reply.text) };
    };
    const create = async (target, fields, options) =>
      (
        await call(
          'POST',
          target,
          { id: randomUUID(), clientId: backend.client.id, ...fields },
          options,
        )
      ).body;
    const rename = (legalName, baseVersion, options) =>
      call('PATCH', path, { legalName, baseVersion }, options);

    beforeEach(async () => {
      backend = await connect();
      entity = await create('/entities', { legalName: ' Alder Ltd. ', jurisdiction: 'KY' });
      path = `/entities/${entity.id}`;
    });

    test('a new record comes back cleaned, at version 1, with its author', () => {
      assert.deepEqual(
        [entity.legalName, entity.version, entity.updatedByName],
        ['Alder Ltd.', 1, 'Ada Attorney'],
      );
    });

    test('a broken rule is 422 with its fields', async () => {
      const { status, body } = await rename('', 1);
      assert.deepEqual([status, body.fields], [422, { legalName: 'This is required' }]);
    });

    test('a stale version is 409 with the current record', async () => {
      const first = await rename('First', 1);
      const { status, body } = await rename('Second', 1);
      assert.deepEqual([status, body.code, body.current], [409, 'version_conflict', first.body]);
    });

    test('a repeated key gets the first reply, unless access has gone', async () => {
      const key = { 'Idempotency-Key': randomUUID() };
      const first = await rename('Once', 1, key);
      assert.deepEqual((await rename('Once', 1, key)).body, first.body);
      await backend.grant(null);
      assert.equal((await rename('Once', 1, key)).status, 404);
    });

    test('read access is 403 to a write, no access is 404, and no session is 401', async () => {
      await backend.grant('read');
      assert.equal((await rename('No', 1)).status, 403);
      await backend.grant(null);
      assert.equal((await call('GET', `${path}/minute-book`)).status, 404);
      assert.equal(
        (await rename('No', 1, { Authorization: 'Bearer gone' })).body.code,
        'unauthenticated',
      );
    });

    test('a snapshot is 304 until it changes, and each write raises the client’s revision', async () => {
      const revision = async () => (await call('GET', '/clients')).body.items[0].revision;
      for (const [index, target] of [
        `${path}/minute-book`,
        `/clients/${backend.client.id}/structure`,
      ].entries()) {
        const known = { 'If-None-Match': (await call('GET', target)).etag };
        const before = await revision();
        assert.equal((await call('GET', target, undefined, known)).status, 304);
        await rename(`Name ${index}`, index + 1);
        assert.equal((await call('GET', target, undefined, known)).status, 200);
        assert.ok((await revision()) > before);
      }
    });

    test('an edit of a deleted record is a conflict, and can restore it', async () => {
      await call('DELETE', `${path}?baseVersion=1`);
      const { current } = (await rename('Mine', 1)).body;
      assert.deepEqual([current.deleted, current.version], [true, 2]);
      await call('PATCH', path, { legalName: 'Mine', baseVersion: 2, restore: true });
      assert.equal((await call('GET', `${path}/minute-book`)).body.entity.legalName, 'Mine');
    });

    test('ledger entries raise their class’s version and cannot overdraw', async () => {
      const common = await create('/share-classes', {
        entityId: entity.id,
        name: 'Common',
        votingRights: true,
      });
      const ann = await create('/holders', { holderType: 'person', holderName: 'Ann' });
      const enter = (fields) =>
        create('/share-transactions', {
          entityId: entity.id,
          shareClassId: common.id,
          effectiveOn: '2020-01-01',
          ...fields,
        });
      const issue = { kind: 'issue', toHolderId: ann.id, shares: 10, baseVersion: 1 };

      const entry = await enter(issue);
      const { current } = await enter(issue);
      assert.deepEqual(
        [entry.classVersion, current.entries[0].id, current.holders[0].id],
        [2, entry.id, ann.id],
      );
      assert.equal(
        (await enter({ kind: 'cancel', fromHolderId: ann.id, shares: 11 })).code,
        'exceeds_holding',
      );
      const voided = await call('POST', `/share-transactions/${entry.id}/void`, {
        reason: 'Error',
        baseVersion: 2,
      });
      assert.equal(voided.body.classVersion, 3);
    });

    test('each version of a document comes back byte for byte', async () => {
      const files = [await makePdf('One'), await makePdf('Two')];
      const [first, second] = files.map((bytes) => ({
        file: { bytes, name: 'a.pdf', mimeType: 'application/pdf' },
      }));
      const fields = {
        entityId: entity.id,
        title: 'Deed',
        category: 'other',
        docDate: '2020-01-01',
      };
      const { id } = await create('/documents', fields, first);
      const { body } = await call(
        'POST',
        `/documents/${id}/versions`,
        { baseVersion: '1' },
        second,
      );
      for (const { fileVersion } of body.versions) {
        assert.deepEqual(
          (await call('GET', `/documents/${id}/file?version=${fileVersion}`)).bytes,
          files[fileVersion - 1],
        );
      }
      assert.equal(body.fileVersion, 2);
    });
  });
}
