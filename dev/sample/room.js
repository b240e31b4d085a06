import { DateTime } from 'luxon';
import { firstRow } from '../../backend/config/database.js';
import { actorFor } from '../../backend/services/accounts/actors.js';
import { findUser } from '../../backend/services/accounts/userService.js';
import { selectDocuments } from '../../backend/services/rooms/documents/documentReads.js';
import {
  addFromMinuteBook,
  uploadToRoom,
} from '../../backend/services/rooms/documents/placementService.js';
import { uploadVersion } from '../../backend/services/rooms/documents/versionService.js';
import { logEvents } from '../../backend/services/rooms/log/eventService.js';
import { invite, join } from '../../backend/services/rooms/participantService.js';
import { findSeat } from '../../backend/services/rooms/roomAccess.js';
import { createRoom } from '../../backend/services/rooms/roomService.js';
import { addDays, todayIn } from '../../domain/dates.js';
import { EVERYONE } from '../../domain/rooms/access.js';
import { asUpload } from './minuteBooks.js';
import { LOGINS } from './people.js';
import { answers, charters, financials, purchaseAgreement } from './roomPapers.js';
import { typeset } from './typeset.js';

const PARTICIPANTS = {
  helen: {
    email: LOGINS.external.email,
    name: 'Helen Okonkwo',
    role: 'viewer',
    party: 'Northwind',
  },
  marcus: {
    email: 'associate@northwind.example',
    name: 'Marcus Feld',
    role: 'editor',
    party: 'Northwind',
  },
  sofia: {
    email: 'counsel@tidewater.example',
    name: 'Sofía Brandão',
    role: 'editor',
    party: 'Tidewater',
  },
  tomas: { email: LOGINS.reader.email, role: 'viewer' },
};

// A sitting is [days ago, hour, who, the documents that they opened, hours until it synced].
const FIRST_ROUND = [
  [6, 10, 'helen', '1.1 1.2 2.1 3.1 2.1'],
  [6, 14, 'marcus', '1.1 1.2 1.3 1.1 2.2'],
  [5, 9, 'sofia', '3.1 1.1 4.1'],
  [5, 15, 'helen', '2.1 2.2 3.1 2.1 4.2'],
  [4, 11, 'marcus', '2.1 2.2 2.1 2.2 1.2 4.1'],
  [3, 10, 'helen', '3.1 2.1 2.2 3.1 2.1 4.1'],
  [3, 16, 'sofia', '4.1 3.1 4.1'],
];
const SECOND_ROUND = [
  [2, 15, 'helen', '2.1 3.1 2.2 2.1'],
  [1, 7, 'tomas', '4.1', 2.5],
  [1, 11, 'sofia', '3.1'],
  [1, 17, 'marcus', '2.1 4.2'],
];

const admit = async (tx, owner, invitation) => {
  await invite(tx, owner, invitation);
  const { id } = await firstRow(tx.db, 'SELECT id FROM users WHERE email = $1', [invitation.email]);
  const seat = await findSeat(tx, actorFor(await findUser(tx, id), 'app'), owner.room.id);
  await join(tx, seat);
  return seat;
};

/** Moves what was just uploaded into the past, which the product never allows, and mends the chain. */
const backdate = async ({ db }, roomId, moment) => {
  const setTriggers = (state) =>
    db.query(`ALTER TABLE room_events ${state} TRIGGER append_only;
      ALTER TABLE document_versions ${state} TRIGGER append_only`);

  await setTriggers('DISABLE');
  await db.query(
    `WITH versions AS (
       UPDATE document_versions SET uploaded_at = $2 WHERE uploaded_at > $2
         AND document_id IN (SELECT document_id FROM room_documents WHERE room_id = $1))
     UPDATE room_events SET at = $2, received_at = $2 WHERE room_id = $1 AND at > $2`,
    [roomId, moment],
  );
  await db.query(
    `WITH chain AS (
       SELECT id, sequence, room_chain(NULL, e) OVER (ORDER BY sequence) AS hash
       FROM room_events e WHERE room_id = $1
     ), events AS (UPDATE room_events SET hash = chain.hash FROM chain WHERE chain.id = room_events.id)
     UPDATE room_logs SET head = hash FROM chain WHERE room_id = $1 AND sequence = length`,
    [roomId],
  );
  await setTriggers('ENABLE');
};

const paperAsUpload = async (tx, title, paragraphs) =>
  asUpload(tx, await typeset('Project Lighthouse', paragraphs), `${title}.pdf`);

/** Returns the purchase agreement, which a bidder marks up later. */
const fillRoom = async (tx, owner, { legalName, documents }) => {
  const take = (folder, { id }) =>
    addFromMinuteBook(tx, owner, { sourceDocumentId: id, folder, audience: EVERYONE });
  const write = async (folder, title, paragraphs, audience = EVERYONE) => {
    const fields = {
      folder,
      title,
      audience,
      category: 'other',
      docDate: todayIn(owner.room.timeZone),
    };
    return uploadToRoom(tx, owner, fields, await paperAsUpload(tx, title, paragraphs));
  };

  await take('Corporate', documents.articles);
  await take('Corporate', documents.bylaws);
  await take('Corporate', documents.minutes);
  await take('Contracts', documents.agreement);
  await write('Contracts', 'Charters', charters(legalName));
  await write('Financial', 'Financial statements', financials(legalName));
  const terms = purchaseAgreement(legalName, { escrow: '5%', months: 'twelve (12)' });
  const agreement = await write('Transaction', 'Purchase agreement', terms);
  await write('Transaction', 'Answers to questions', answers('Northwind'), ['Northwind']);
  return agreement;
};

/** The sale of Harrowgate Marine to one of two bidders, a week in. */
export const addSampleRoom = async (tx, { attorney, clients: { harrowgate } }) => {
  const { marine } = harrowgate.entities;
  const today = DateTime.now().setZone(attorney.timeZone).startOf('day');
  const moment = (days, hours) => today.minus({ days }).plus({ hours }).toJSDate();

  const { id } = await createRoom(tx, attorney, {
    name: 'Project Lighthouse',
    clientId: harrowgate.id,
    expiresOn: addDays(today.toISODate(), 83),
  });
  const owner = await findSeat(tx, attorney, id);
  const agreement = await fillRoom(tx, owner, marine);
  await backdate(tx, id, moment(7, 16.2));
  const seats = {};
  for (const [who, invitation] of Object.entries(PARTICIPANTS)) {
    seats[who] = await admit(tx, owner, invitation);
  }

  const read = async ([days, hour, who, indexes, hoursOffline = 0]) => {
    const documents = await selectDocuments(tx, seats[who]);
    const views = indexes.split(' ').map((wanted, step) => {
      const document = documents.find(({ index }) => index === wanted);
      const hours = hour + (step + 1) * 0.13;
      const [at, receivedAt] = [moment(days, hours), moment(days, hours + hoursOffline)];
      return { action: 'view', document, version: document.versions.at(-1), at, receivedAt };
    });
    await logEvents(tx, seats[who], views);
  };

  for (const sitting of FIRST_ROUND) await read(sitting);
  const markup = purchaseAgreement(marine.legalName, { escrow: '12%', months: 'thirty (30)' });
  await uploadVersion(
    tx,
    seats.sofia,
    { id: agreement.id },
    await paperAsUpload(tx, 'Mark-up', markup),
  );
  await backdate(tx, id, moment(2, 9.85));
  for (const sitting of SECOND_ROUND) await read(sitting);
};
