import { COLLECTIONS } from '../../../domain/records/collections.js';
import { invalid, notFound, versionConflict } from '../../../domain/refusal.js';
import { addDocumentVersion, createDocument } from '../documents/documentService.js';
import { recordEntry, voidEntry } from '../records/ledgerService.js';
import { requireVersion } from '../records/recordRows.js';
import { createRecord, deleteRecord, lockRecord, updateRecord } from '../records/recordService.js';
import { readOne } from './firmReads.js';
import { lockRef, noteKnown } from './refService.js';

// How the desktop system's minute-book records reach the services that the app uses.

const differing = (current, wanted) =>
  Object.keys(wanted).filter((field) => field in current && wanted[field] !== current[field]);

/** Refuses input that would change any field but the `editable` ones. */
export const checkFixedFields = (current, input, editable) => {
  const field = differing(current, input).find((name) => !editable.includes(name));
  if (field) throw invalid({ [field]: 'This cannot be changed once it is set' });
};

const lockCurrent = async (tx, actor, collection, id) => {
  await lockRecord(tx, actor, collection, id);
  return readOne(tx, actor, collection, id);
};

const create = (tx, actor, collection, { upload, ...input }) => {
  if (collection === 'documents') return createDocument(tx, actor, input, upload);
  if (collection === 'shareTransactions') return recordEntry(tx, actor, input);
  return createRecord(tx, actor, collection, input);
};

// A holder that stands for one of its client's entities bears that entity's name, whatever is sent.
const isNamedByEntity = async (tx, actor, { clientId, holderEntityId }) =>
  holderEntityId && (await readOne(tx, actor, 'entities', holderEntityId)).clientId === clientId;

// Sending everything again must not undo what an attorney did meanwhile. A field that is no longer
// as the desktop left it is written over only by a request that names the version it has seen.
const update = async (tx, actor, collection, { id, known }, { baseVersion, upload, ...input }) => {
  const current = await lockCurrent(tx, actor, collection, id);
  checkFixedFields(current, input, Object.keys(COLLECTIONS[collection].editable ?? {}));

  const wanted = { ...input, deleted: false, ...(upload && { sha256: upload.sha256 }) };
  if (await isNamedByEntity(tx, actor, { ...current, ...input })) delete wanted.holderName;
  const changing = differing(current, wanted);
  if (changing.length > 0) {
    const editedElsewhere = differing(current, { deleted: false, ...known });
    if (!baseVersion && changing.some((field) => editedElsewhere.includes(field))) {
      throw versionConflict(current);
    }
    requireVersion(current, baseVersion);
    await updateRecord(tx, actor, collection, { id, restore: true }, input);
    if (changing.includes('sha256')) await addDocumentVersion(tx, actor, { id }, upload);
  }
  await noteKnown(tx, collection, id, wanted);
};

export const recordWriter = (collection) => ({
  create: (tx, actor, input) => create(tx, actor, collection, input),
  update: (tx, actor, linked, input) => update(tx, actor, collection, linked, input),
});

/** Nor does a deletion that is sent again hide a record that someone has since restored. */
export const removeByRef = async (tx, actor, collection, ref, baseVersion) => {
  const { id, known } = (await lockRef(tx, actor, collection, ref)) ?? {};
  if (!id) throw notFound();
  const current = await lockCurrent(tx, actor, collection, id);
  if (!current.deleted) {
    if (known.deleted && !baseVersion) throw versionConflict(current);
    requireVersion(current, baseVersion);
    await deleteRecord(tx, actor, collection, { id });
  }
  await noteKnown(tx, collection, id, { deleted: true });
  return readOne(tx, actor, collection, id);
};

export const voidOnce = async (tx, actor, id, input) => {
  const { voidReason } = await lockRecord(tx, actor, 'shareTransactions', id);
  if (!voidReason) await voidEntry(tx, actor, { id }, input);
};
