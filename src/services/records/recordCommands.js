import { todayIn } from '../../../domain/dates.js';
import { checkDeletion } from '../../../domain/records/deletion.js';
import { changesTo, newRecord, revisedRecord } from '../../../domain/records/editing.js';
import { checkUpload } from '../../../domain/uploads.js';
import { noteCopy, snapshotKey } from '../../store/copies.js';
import { selectUser } from '../../store/createStore.js';
import { emptyMinuteBook } from '../../store/records/recordSnapshots.js';
import { selectSnapshot } from '../../store/snapshotSelectors.js';
import { selectHasOpenTasks } from '../../store/tasks/taskSelectors.js';

// Each command checks the rules, throws a Refusal if they are broken, and resolves once its change
// is on disk. A `record` is as the user saw it, so its version is what the change is based on.

const REFERENCES = {
  entityId: 'entities',
  documentId: 'documents',
  holderEntityId: 'entities',
  fromHolderId: 'holders',
  toHolderId: 'holders',
};

// A holder that stands for an entity has the entity's id, but a version and a fate of its own.
const keyOf = (collection, id) => (id && collection === 'holders' ? `holder ${id}` : id);

export const nameOf = (record) =>
  record.legalName ??
  record.personName ??
  record.holderName ??
  record.formCode ??
  record.title ??
  record.name;

const today = ({ store, adapters }) =>
  todayIn(selectUser(store.getState()).timeZone, adapters.now());

export const draftChange = (type, op, collection, record, payload) => ({
  type,
  op,
  collection,
  recordId: record.id,
  recordKey: keyOf(collection, record.id),
  baseVersion: record.version ?? 0,
  payload,
  clientId: record.clientId,
  entityId: record.entityId,
  label: nameOf(record),
  needs: Object.entries(REFERENCES)
    .map(([field, target]) => keyOf(target, payload[field] ?? record[field]))
    .filter(Boolean),
});

/** `input` names the record's `clientId`, and its `entityId` where it has one. */
export const draftCreation = ({ adapters }, collection, input, type = 'createRecord') => {
  const record = newRecord(collection, { id: adapters.newId(), ...input });
  return draftChange(type, 'create', collection, { ...record, clientId: input.clientId }, record);
};

// A new entity starts with an empty minute book, so that it can be filled in before any sync.
const createEntity = ({ queue, adapters }, change) => {
  const key = snapshotKey('minuteBook', change.recordId);
  const facts = { openedAt: adapters.now(), checkedAt: adapters.now() };
  return queue.add([{ ...change, creates: key }], (state) => [
    { table: 'snapshots', key, value: emptyMinuteBook(change.clientId) },
    noteCopy(state, 'minuteBook', change.recordId, facts),
  ]);
};

/** Returns the new record's id. */
export const createRecord = async (device, collection, input) => {
  const change = draftCreation(device, collection, input);
  await (collection === 'entities' ? createEntity(device, change) : device.queue.add([change]));
  return change.recordId;
};

export const updateRecord = async (device, collection, record, input) => {
  const changes = changesTo(collection, record, input);
  revisedRecord(collection, record, changes, today(device));
  if (Object.keys(changes).length === 0) return;
  await device.queue.add([draftChange('updateRecord', 'update', collection, record, changes)]);
};

/** Throws if the device's copy already shows a reason why the server would refuse. */
const checkDeletable = (device, collection, record) => {
  const state = device.store.getState();
  const related = record.entityId
    ? selectSnapshot(state, 'minuteBook', record.entityId)
    : selectSnapshot(state, 'structure', record.clientId);
  const hasOpenTasks = selectHasOpenTasks(state, record.id);
  checkDeletion(collection, record, { ...related, hasOpenTasks, today: today(device) });
};

export const deleteRecord = async (device, collection, record) => {
  checkDeletable(device, collection, record);
  await device.queue.add([draftChange('deleteRecord', 'delete', collection, record, {})]);
};

/** `file` is what the picker gave. Returns the new document's id. */
export const uploadDocument = async (device, { file, ...input }) => {
  checkUpload(file);
  const change = draftCreation(device, 'documents', input, 'uploadDocument');
  await device.queue.add([{ ...change, file }]);
  return change.recordId;
};

export const uploadVersion = async (device, document, file) => {
  checkUpload(file);
  const change = draftChange('uploadVersion', 'update', 'documents', document, {});
  await device.queue.add([{ ...change, file }]);
};
