import { COLLECTIONS } from '../../domain/records/collections.js';
import { checkDeletion } from '../../domain/records/deletion.js';
import { changesTo, newRecord, revisedRecord } from '../../domain/records/editing.js';
import {
  entityDeleted,
  forbidden,
  idTaken,
  notFound,
  versionConflict,
} from '../../domain/refusal.js';
import { checkLedger, checkVoiding } from '../../domain/shares/ledger.js';

/** The collections in memory, under the domain's rules. `user.access` maps client ids to levels. */
export const createMemoryRecords = ({ today, newId, onWrite }) => {
  const tables = Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, new Map()]));

  const isLive = (record) => !record.deleted && !tables.entities.get(record.entityId)?.deleted;
  const live = (collection, matches = () => true) =>
    [...tables[collection].values()].filter((record) => isLive(record) && matches(record));

  const save = (user, collection, record) => {
    const version = (record.version ?? 0) + 1;
    const updatedAt = `${today()}T12:00:00Z`;
    const saved = { ...record, version, updatedAt, updatedByName: user.displayName };
    tables[collection].set(record.id, saved);
    onWrite(collection, saved);
    return saved;
  };

  const requireEditable = (user, { clientId, entityId } = {}) => {
    if (!user.access.get(clientId)) throw notFound();
    if (user.access.get(clientId) !== 'edit') throw forbidden();
    if (tables.entities.get(entityId)?.deleted) throw entityDeleted();
  };

  const editable = (user, collection, id) => {
    requireEditable(user, tables[collection].get(id));
    return tables[collection].get(id);
  };

  const entriesOf = (id) => live('shareTransactions', (entry) => entry.shareClassId === id);

  const holdersIn = (entries) => {
    const named = entries.flatMap((entry) => [entry.fromHolderId, entry.toHolderId]);
    return live('holders', (holder) => named.includes(holder.id));
  };

  const requireVersion = (current, baseVersion = current.version) => {
    if (baseVersion === current.version) return;
    const entries = tables.shareClasses.has(current.id) && entriesOf(current.id);
    throw versionConflict(entries ? { ...current, entries, holders: holdersIn(entries) } : current);
  };

  const target = (user, collection, id, { baseVersion, restore }) => {
    const current = editable(user, collection, id);
    requireVersion(current, Number(baseVersion));
    if (!current.deleted) return current;
    if (!restore) throw notFound();
    return save(user, collection, { ...current, deleted: undefined });
  };

  const prepare = (user, collection, input) => {
    const fields = newRecord(collection, input);
    const record = { clientId: tables.entities.get(fields.entityId)?.clientId, ...fields };
    requireEditable(user, record);
    return record;
  };

  const insert = (user, collection, record) => {
    if (tables[collection].has(record.id)) throw idTaken();
    return save(user, collection, record);
  };

  const inLedger = (user, { shareClassId }, baseVersion, write) => {
    const shareClass = editable(user, 'shareClasses', shareClassId);
    requireVersion(shareClass, baseVersion);
    const entry = write(entriesOf(shareClassId));
    return { ...entry, classVersion: save(user, 'shareClasses', shareClass).version };
  };

  const withFile = (document, { bytes, mimeType, name }) => {
    const fileVersion = (document.fileVersion ?? 0) + 1;
    const file = {
      fileVersion,
      fileKey: newId(),
      fileName: name,
      mimeType,
      sizeBytes: bytes.length,
    };
    return { ...document, ...file, versions: [...(document.versions ?? []), file] };
  };

  return {
    live,
    holdersIn,

    /** Raises a record's version, as someone else's edit would. */
    touch: (user, id) => {
      const collection = Object.keys(tables).find((name) => tables[name].has(id));
      save(user, collection, tables[collection].get(id));
    },

    create: (user, collection, input, file) => {
      const record = prepare(user, collection, input);
      if (collection !== 'shareTransactions') {
        return insert(user, collection, file ? withFile(record, file) : record);
      }
      return inLedger(user, record, input.baseVersion, (entries) => {
        checkLedger([...entries, record]);
        return insert(user, collection, { ...record, sequence: tables[collection].size + 1 });
      });
    },

    update: (user, collection, id, input) => {
      const current = target(user, collection, id, input);
      const changes = changesTo(collection, current, input);
      if (Object.keys(changes).length === 0) return current;
      return save(user, collection, revisedRecord(collection, current, changes, today()));
    },

    addVersion: (user, id, input, file) =>
      save(user, 'documents', withFile(target(user, 'documents', id, input), file)),

    voidEntry: (user, id, { reason, baseVersion }) => {
      const entry = editable(user, 'shareTransactions', id);
      return inLedger(user, entry, baseVersion, (entries) => {
        checkVoiding(entries, entry);
        return save(user, 'shareTransactions', { ...entry, voidReason: reason });
      });
    },

    remove: (user, collection, id, baseVersion) => {
      let record = editable(user, collection, id);
      if (!record.deleted) {
        requireVersion(record, baseVersion);
        const related = ['holders', 'shareTransactions', 'filings'].map((name) => [
          name,
          live(name),
        ]);
        checkDeletion(collection, record, { ...Object.fromEntries(related), today: today() });
        record = save(user, collection, { ...record, deleted: true });
      }
      return { id, version: record.version, deleted: true };
    },
  };
};
