import { ultimateOwners } from '../../../../domain/ownership/ultimateOwners.js';
import { formatDate, formatLocalDate, joinFacts } from '../../../locales/format.js';
import { diagramPalette } from '../../../styles/diagramPalette.js';
import { namesOf, nonVotingRow, ownerRow, say } from '../diagramText.js';

const MOST_LISTED = 20;

// File systems allow 255 bytes, and a character may take four.
const FILE_NAME_CHARACTERS = 55;

const table = (heading, rows) => {
  const listed = rows
    .slice(0, MOST_LISTED)
    .map((row) => ({ ...row, detail: joinFacts(row.detail, row.remark) }));
  const count = rows.length - listed.length;
  const rest = { figure: '', title: say('paper.more', { count }), detail: '' };
  return { heading, rows: count > 0 ? [...listed, rest] : listed };
};

// People have no boxes, so a diagram of owners would mislead without them.
const ownerTables = (ownership, entityId) => {
  const { owners, nonVoting } = ultimateOwners(ownership, entityId);
  const ownerRows = owners.map((owner) => ownerRow(ownership, owner));
  const nonVotingRows = nonVoting.map((holding) => nonVotingRow(ownership, holding));
  return [
    table(say('owners.title'), ownerRows),
    table(say('interest.nonVoting'), nonVotingRows),
  ].filter(({ rows }) => rows.length > 0);
};

const sourceNote = ({ data, offlineCopyFrom }, today) => {
  const { client, entities, holders, shareClasses, shareTransactions } = data;
  const records = [entities, holders, shareClasses, shareTransactions].flat();
  const facts = [
    say('paper.prepared', { date: formatDate(today), client: client.name }),
    offlineCopyFrom && say('paper.offlineCopy', { date: formatLocalDate(offlineCopyFrom) }),
    records.some((record) => record.unsynced === 'waiting') && say('paper.unsynced'),
  ];
  return joinFacts(...facts);
};

/** The diagram with all the words that it needs to stand alone in a client's hands. */
export const paperFor = ({ diagram, ownership, snapshot, date, today }) => {
  const { rootId, direction } = diagram;
  const title = namesOf(ownership, rootId);
  const shortName = [...title].slice(0, FILE_NAME_CHARACTERS).join('');
  return {
    diagram,
    title,
    subtitle: say(`paper.${direction}`, { date: formatDate(date) }),
    tables: direction === 'owners' ? ownerTables(ownership, rootId) : [],
    notes: [say('paper.percentages'), sourceNote(snapshot, today)],
    fileName: say(`export.fileName.${direction}`, { name: shortName, date }),
    palette: diagramPalette,
    say,
  };
};
