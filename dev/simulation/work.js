import { END_OF_TIME } from '../../domain/dates.js';
import { balancesOn } from '../../domain/shares/ledger.js';
import { MIME_TYPES } from '../../domain/uploads.js';
import { recordEntry, voidEntry } from '../../src/services/records/ledgerCommands.js';
import * as commands from '../../src/services/records/recordCommands.js';

const TEXT_FIELDS = {
  entities: ['legalName', 'registeredOffice'],
  officers: ['personName'],
  shareClasses: ['name', 'rightsSummary'],
  documents: ['title'],
};
const DAYS = ['2020-01-01', '2021-06-15', '2021-06-15', '2022-12-31'];

/**
 * Opens a form on a minute book as the attorney sees it now. Returns what pressing Save would do,
 * which may be much later, or nothing if the book has nothing for that form.
 */
export const openRandomForm = ({ int, pick, chance }, device, book, word) => {
  const [{ id: entityId, clientId }] = book.entities;
  const scope = { clientId, entityId };
  const file = {
    name: `${word}.pdf`,
    mimeType: MIME_TYPES.pdf,
    sizeBytes: 9,
    source: Buffer.from(word),
  };
  const create = (collection, fields) => () =>
    commands.createRecord(device, collection, { ...scope, ...fields });

  const collection = pick(Object.keys(TEXT_FIELDS));
  const record = pick(book[collection]);
  const changes = { [pick(TEXT_FIELDS[collection])]: word };
  const edit = record && (() => commands.updateRecord(device, collection, record, changes));
  const document = pick(book.documents);

  const shareClass = pick(book.shareClasses);
  const ledger = book.shareTransactions.filter(
    ({ shareClassId }) => shareClassId === shareClass?.id,
  );
  const [fromHolderId, held] = pick([...balancesOn(ledger, END_OF_TIME)]) ?? [];
  const mistake = pick(ledger);
  const recipient =
    book.holders.length > 0 && chance(0.6)
      ? { toHolderId: pick(book.holders).id }
      : { newHolder: { holderType: 'person', holderName: word } };
  const terms = { shares: int(1, held ?? 100), effectiveOn: pick(DAYS) };
  const enter = (entry) => () => recordEntry(device, shareClass, { ...terms, ...entry });

  return pick([
    edit,
    edit,
    edit,
    record && chance(0.5) && (() => commands.deleteRecord(device, collection, record)),
    chance(0.4) && create('entities', { legalName: word, jurisdiction: 'US-DE' }),
    create('officers', { personName: word, role: 'director', startOn: DAYS[0] }),
    chance(0.4) && create('shareClasses', { name: word, votingRights: true }),
    () =>
      commands.uploadDocument(device, {
        ...scope,
        file,
        title: word,
        category: 'other',
        docDate: DAYS[0],
      }),
    document && (() => commands.uploadVersion(device, document, file)),
    shareClass && enter({ kind: 'issue', ...recipient }),
    held && enter({ kind: 'transfer', fromHolderId, ...recipient }),
    held && enter({ kind: 'transfer', fromHolderId, ...recipient }),
    held && enter({ kind: 'cancel', fromHolderId }),
    mistake && (() => voidEntry(device, shareClass, mistake, { reason: word })),
  ]);
};
