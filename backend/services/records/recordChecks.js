import { todayIn } from '../../../domain/dates.js';
import { checkDeletion } from '../../../domain/records/deletion.js';
import { invalid, notFound } from '../../../domain/refusal.js';
import { allRows } from '../../config/database.js';
import { hasOpenTasks } from '../workflows/stepRows.js';
import { requireClient } from './accessService.js';
import { selectRecord, selectRecords } from './recordRows.js';

// The rules that need other records: what a record may point at, and what keeps it from deletion.

const holdersOfEntity = ({ db }, entityId) =>
  allRows(
    db,
    `SELECT id, client_id AS "clientId", holder_entity_id AS "holderEntityId"
     FROM holders WHERE holder_entity_id = $1 AND deleted_at IS NULL`,
    [entityId],
  );

const REFERENCE_CHECKS = {
  holders: async (tx, actor, { id, clientId, holderEntityId }) => {
    if (!holderEntityId) return;
    const entity = await selectRecord(tx, actor, 'entities', holderEntityId);
    if (!entity || entity.deleted) throw notFound();
    await requireClient(tx, actor, entity.clientId, 'read');
    const holders = await holdersOfEntity(tx, holderEntityId);
    if (holders.some((holder) => holder.clientId === clientId && holder.id !== id)) {
      throw invalid({ holderEntityId: 'This entity is already one of the client’s holders' });
    }
  },
  filings: async (tx, actor, { entityId, documentId }) => {
    if (!documentId) return;
    const document = await selectRecord(tx, actor, 'documents', documentId);
    if (document?.entityId !== entityId || document.deleted) {
      throw invalid({ documentId: 'Choose a document from this minute book' });
    }
  },
};

export const checkReferences = (tx, actor, collection, record) =>
  REFERENCE_CHECKS[collection]?.(tx, actor, record);

const NAMES_HOLDERS = '(r.from_holder_id = ANY($2) OR r.to_holder_id = ANY($2))';
const IN_LIVE_ENTITY = 'r.entity_id IN (SELECT id FROM entities WHERE deleted_at IS NULL)';

const entriesWhere = (tx, actor, condition, value) =>
  selectRecords(tx, actor, 'shareTransactions', condition, [value]);

const RELATED_RECORDS = {
  entities: async (tx, actor, { id }) => {
    const holders = await holdersOfEntity(tx, id);
    const holderIds = holders.map((holder) => holder.id);
    const condition = `${NAMES_HOLDERS} AND ${IN_LIVE_ENTITY}`;
    return {
      holders,
      shareTransactions: await entriesWhere(tx, actor, condition, holderIds),
      hasOpenTasks: await hasOpenTasks(tx, { entityId: id }),
    };
  },
  holders: async (tx, actor, { id }) => ({
    shareTransactions: await entriesWhere(tx, actor, NAMES_HOLDERS, [id]),
  }),
  shareClasses: async (tx, actor, { id }) => ({
    shareTransactions: await entriesWhere(tx, actor, 'r.share_class_id = $2', id),
  }),
  documents: async (tx, actor, { id, entityId }) => {
    const condition = 'r.entity_id = $2 AND r.deleted_at IS NULL';
    return {
      filings: await selectRecords(tx, actor, 'filings', condition, [entityId]),
      hasOpenTasks: await hasOpenTasks(tx, { documentId: id }),
    };
  },
};

export const checkNotInUse = async (tx, actor, collection, record) => {
  const related = await RELATED_RECORDS[collection]?.(tx, actor, record);
  checkDeletion(collection, record, { ...related, today: todayIn(actor.timeZone) });
};
