import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { httpAnswer } from '../../dev/standIns/httpAnswer.js';
import { addDays, todayIn } from '../../domain/dates.js';
import { deadlinesAmong } from '../../domain/records/deadlines.js';
import { createRecord, updateRecord } from '../../src/services/records/recordCommands.js';
import { filingsAcross } from '../../src/store/records/deadlineSnapshots.js';
import { startBackend } from '../support/backend.js';
import { NO_NETWORK, startTablet } from '../support/device.js';
import { createTestFirm } from '../support/firm.js';

const backend = await startBackend();
after(backend.stop);

const today = todayIn('America/Toronto');
const dueIn = (days, formCode) => ({ formCode, dueOn: addDays(today, days) });

const shownOn = (tablet, day, ...openedEntities) => {
  const books = openedEntities.map((entity) => tablet.snapshot('minuteBook', entity));
  const filings = filingsAcross(tablet.snapshot('deadlines'), books);
  return deadlinesAmong(filings, day).map(({ formCode }) => formCode);
};

test('deadlines span the attorney’s clients and 30 days, and no one else’s', async () => {
  const firm = await createTestFirm(backend);
  const { add, attorney, reader } = firm;
  const birch = await firm.addClient('Birch Group');
  const [entity, doomed] = [await add.entity(), await add.entity('Doomed Ltd.')];
  await add.filing(entity, dueIn(31, 'Day 31'));
  await add.filing(entity, dueIn(30, 'Day 30'));
  await add.filing(entity, { ...dueIn(-5, 'Filed'), filedOn: today });
  await add.filing(doomed, dueIn(1, 'Deleted'));
  await attorney.api.delete(`/entities/${doomed.id}?baseVersion=1`);
  await birch.add.filing(await birch.add.entity(), dueIn(-400, 'Overdue'));

  const tablet = await startTablet(backend, attorney);
  await tablet.sync();
  assert.deepEqual(shownOn(tablet, today), ['Overdue', 'Day 30']);
  assert.deepEqual(shownOn(tablet, addDays(today, 1)), ['Overdue', 'Day 30', 'Day 31']);

  const { filings, entities } = await reader.api.get('/deadlines');
  assert.deepEqual(
    [...filings, ...entities].map(({ clientId }) => clientId),
    Array(3).fill(firm.client.id),
  );
});

test('offline edits move the deadlines, and an idle sync does not ask for them', async () => {
  const { add, attorney } = await createTestFirm(backend);
  const entity = await add.entity();
  const late = await add.filing(entity, dueIn(-1, 'Late'));
  const distant = await add.filing(entity, dueIn(300, 'Moved up'));
  const tablet = await startTablet(backend, attorney);
  await tablet.open(entity);
  await tablet.sync();

  tablet.network = NO_NETWORK;
  const scope = { clientId: entity.clientId, entityId: entity.id };
  await updateRecord(tablet.device, 'filings', late, { filedOn: today });
  await updateRecord(tablet.device, 'filings', distant, { dueOn: addDays(today, 3) });
  await createRecord(tablet.device, 'filings', {
    ...scope,
    authority: 'Registry',
    ...dueIn(9, 'New'),
  });
  assert.deepEqual(shownOn(tablet, today, entity), ['Moved up', 'New']);

  await tablet.reconnect();
  assert.deepEqual(shownOn(tablet, today), ['Moved up', 'New']);

  const asked = [];
  tablet.network = (request) => {
    asked.push(new URL(request.url).pathname);
    return httpAnswer(request);
  };
  await tablet.sync();
  assert.ok(asked.includes('/clients') && !asked.includes('/deadlines'));
});
