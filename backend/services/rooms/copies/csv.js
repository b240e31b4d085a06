import { createHash } from 'node:crypto';
import { stringify } from 'csv-stringify/sync';
import { isInFirm } from '../../../../domain/rooms/access.js';
import { readLogState } from '../log/chainService.js';
import { allEvents } from '../log/eventReads.js';

// The mark tells Excel that the file is UTF-8.
export const csvHeading = (titles) =>
  stringify([titles], { bom: true, record_delimiter: 'windows' });

// Every cell is quoted, so that no title can start a cell of its own where ";" is the separator.
const csvCells = (cells) =>
  stringify([cells], { quoted: true, quoted_empty: true, escape_formulas: true, eof: false });

export const csvLine = (cells) => `${csvCells(cells)}\r\n`;

const LOG_COLUMNS = {
  'Time (UTC)': ({ at }) => at.toISOString(),
  'Received (UTC)': ({ receivedAt }) => receivedAt.toISOString(),
  Name: ({ name }) => name,
  'E-mail': ({ email }) => email,
  Party: ({ party }, room) => party ?? room.firmName,
  Action: ({ action }) => action,
  Document: ({ title }) => title,
  Version: ({ fileVersion }) => fileVersion,
  'Stored entry': ({ intact }) => (intact ? 'intact' : 'ALTERED, OR FOLLOWS A MISSING ENTRY'),
};

/**
 * The log as CSV. Its numbers and chain cover only the rows in it: each hash is the SHA-256 of the
 * hash before and the row's own text, so a reader can check the file and finds no gap in it.
 */
export async function* logCsv(context, seat, filters) {
  const { room } = seat;
  yield csvHeading(['Number', ...Object.keys(LOG_COLUMNS), 'Hash']);
  let number = 0;
  let hash = '';
  for await (const event of allEvents(context, seat, filters)) {
    number += 1;
    const cells = csvCells([
      number,
      ...Object.values(LOG_COLUMNS).map((cell) => cell(event, room)),
    ]);
    hash = createHash('sha256').update(hash).update(cells).digest('hex');
    yield `${cells},${hash}\r\n`;
  }
  if (isInFirm(room) && !(await readLogState(context, room.id)).endsAtHead) {
    const blanks = Object.keys(LOG_COLUMNS).map(() => '');
    yield csvLine([...blanks, 'THE END OF THE STORED LOG IS MISSING OR ALTERED', '']);
  }
}
