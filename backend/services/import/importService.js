import { groupBy } from '../../../domain/lists.js';
import { Refusal } from '../../../domain/refusal.js';
import { audit } from '../auditService.js';
import { runForRequest } from '../gateways/workers.js';
import { lockClient, requireClient } from '../records/accessService.js';
import { insertRecords, selectRecords, updateRow } from '../records/recordRows.js';

const PLANNER = { filename: new URL('./planWorker.js', import.meta.url).href, seconds: 120 };

const BATCH_SIZE = 2000;

const OF_LIVE_ENTITY = `r.deleted_at IS NULL
  AND r.entity_id IN (SELECT id FROM entities WHERE client_id = $2 AND deleted_at IS NULL)`;

// Each collection follows those that it refers to.
const CLIENT_RECORDS = {
  entities: 'r.client_id = $2 AND r.deleted_at IS NULL',
  officers: OF_LIVE_ENTITY,
  holders: 'r.client_id = $2',
  shareClasses: OF_LIVE_ENTITY,
  shareTransactions: OF_LIVE_ENTITY,
};

/** The plan for a file's `reading`, with the `fingerprint` that confirms it. */
export const previewImport = async (tx, actor, { clientId, reading }) => {
  await requireClient(tx, actor, clientId, 'edit');
  const records = {};
  for (const [collection, condition] of Object.entries(CLIENT_RECORDS)) {
    records[collection] = await selectRecords(tx, actor, collection, condition, [clientId]);
  }
  return runForRequest(tx, { reading, records, clientId }, PLANNER);
};

/** Each entry raises its class's version, so an entry made offline meanwhile meets a conflict. */
const raiseClassVersions = ({ db }, actor, entries) =>
  db.query(
    `UPDATE share_classes c SET version = version + added, updated_at = now(), updated_by_name = $2
     FROM (SELECT id, count(*) AS added FROM unnest($1::uuid[]) id GROUP BY id) entries
     WHERE c.id = entries.id`,
    [entries.map(({ shareClassId }) => shareClassId), actor.name],
  );

const write = async (tx, actor, { creations, updates }) => {
  const byCollection = groupBy(creations, ({ collection }) => collection);
  const recordsOf = (collection) => byCollection.get(collection)?.map(({ record }) => record) ?? [];
  for (const collection of Object.keys(CLIENT_RECORDS)) {
    const records = recordsOf(collection);
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
      await insertRecords(tx, actor, collection, records.slice(start, start + BATCH_SIZE));
    }
  }
  await raiseClassVersions(tx, actor, recordsOf('shareTransactions'));
  for (const { collection, current, changes } of updates) {
    await updateRow(tx, actor, collection, current, 'update', changes);
  }
};

/** Plans again under the client's lock, and writes only the plan that `fingerprint` previewed. */
export const applyImport = async (tx, actor, { clientId, reading, fileName }, fingerprint) => {
  await lockClient(tx, actor, clientId);
  const plan = await previewImport(tx, actor, { clientId, reading });
  if (plan.fingerprint !== fingerprint) {
    throw new Refusal(
      'preview_outdated',
      'The preview is out of date, so nothing was imported. Check the new one and confirm again.',
    );
  }
  if (plan.problems.length > 0) {
    throw new Refusal('invalid', 'The file has problems, so nothing was imported');
  }
  const { create, update } = plan.counts;
  if (create + update === 0)
    throw new Refusal('invalid', 'Everything in the file is already recorded');

  await write(tx, actor, plan);
  await audit(tx, actor, {
    action: 'import',
    collection: 'clients',
    recordId: clientId,
    clientId,
    after: { fileName, rowsCreated: create, rowsChanged: update },
  });
  return plan.counts;
};
