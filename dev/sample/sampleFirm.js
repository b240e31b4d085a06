import { firstRow, inTransaction } from '../../backend/config/database.js';
import { actorFor } from '../../backend/services/accounts/actors.js';
import { consoleActor, createFirm } from '../../backend/services/accounts/firmService.js';
import { setAccess } from '../../backend/services/records/accessService.js';
import { createClient } from '../../backend/services/records/clientService.js';
import { recordEntry } from '../../backend/services/records/ledgerService.js';
import { createRecord } from '../../backend/services/records/recordService.js';
import { holderForEntity } from '../../domain/records/holders.js';
import { jurisdictionName } from '../../domain/records/jurisdictions.js';
import { CLIENTS } from './clients.js';
import { addPaper, fillMinuteBook } from './minuteBooks.js';
import { boardMinutes, portLease } from './papers.js';
import { createPeople, LOGINS } from './people.js';
import { addSampleRoom } from './room.js';

const addShareCapital = async (tx, actor, clientId, plans, entities) => {
  const holderIds = new Map();
  const holderId = async (key) => {
    if (key && !holderIds.has(key)) {
      const holder = entities[key]
        ? holderForEntity(entities[key])
        : { clientId, holderType: 'person', holderName: key };
      holderIds.set(key, (await createRecord(tx, actor, 'holders', holder)).id);
    }
    return holderIds.get(key);
  };

  for (const [key, { classes }] of Object.entries(plans)) {
    const entityId = entities[key].id;
    for (const { ledger, ...fields } of classes) {
      const shareClass = await createRecord(tx, actor, 'shareClasses', { entityId, ...fields });
      for (const [effectiveOn, shares, to, from] of ledger) {
        await recordEntry(tx, actor, {
          entityId,
          shareClassId: shareClass.id,
          kind: (!from && 'issue') || (!to && 'cancel') || 'transfer',
          fromHolderId: await holderId(from),
          toHolderId: await holderId(to),
          shares,
          effectiveOn,
        });
      }
    }
  }
};

const addGroup = async (tx, actor, clientId, plans) => {
  const entities = {};
  for (const [index, [key, plan]] of Object.entries(plans).entries()) {
    const entity = await createRecord(tx, actor, 'entities', {
      clientId,
      registeredOffice: `Suite ${1200 + index * 10}, 48 Chandlery Street\n${jurisdictionName(plan.jurisdiction)}`,
      fiscalYearEnd: '12-31',
      ...plan,
    });
    const documents = await fillMinuteBook(tx, actor, entity, { index, ...plan });
    entities[key] = { ...entity, documents };
  }
  await addShareCapital(tx, actor, clientId, plans, entities);
  return entities;
};

const addDealPapers = async (tx, actor, marine) => {
  const papers = [
    ['minutes', 'Board minutes: fleet renewal', '2025-09-18', boardMinutes],
    ['agreement', 'Port lease', '2017-02-01', portLease],
  ];
  for (const [category, title, docDate, write] of papers) {
    const paragraphs = write(marine.legalName);
    marine.documents[category] = await addPaper(tx, actor, marine, {
      category,
      title,
      docDate,
      paragraphs,
    });
  }
};

const createSample = async (tx) => {
  const firm = await createFirm(tx, { name: 'Ashcombe & Vale LLP', timeZone: 'America/Toronto' });
  const operator = consoleActor(firm);
  const users = await createPeople(tx, operator);
  const attorney = actorFor(users.attorney, 'app');

  const clients = {};
  for (const [key, { entities: plans, ...fields }] of Object.entries(CLIENTS)) {
    const client = await createClient(tx, operator, fields);
    await setAccess(tx, operator, {
      clientId: client.id,
      userId: users.attorney.id,
      level: 'edit',
    });
    await setAccess(tx, operator, { clientId: client.id, userId: users.reader.id, level: 'read' });
    clients[key] = { ...client, entities: await addGroup(tx, attorney, client.id, plans) };
  }
  await addDealPapers(tx, attorney, clients.harrowgate.entities.marine);
  await addSampleRoom(tx, { attorney, clients });

  return { firm, users, attorney, clients };
};

/** Loads the sample firm through the product's own services, unless it is there already. */
export const loadSampleFirm = (context) =>
  inTransaction(context, async (tx) => {
    const isLoaded = await firstRow(tx.db, 'SELECT FROM users WHERE email = $1', [
      LOGINS.admin.email,
    ]);
    return isLoaded ? undefined : createSample(tx);
  });
