import { z } from 'zod';
import { isInFirm } from '../../../domain/rooms/access.js';
import { closingRecordName, logFileName } from '../../../domain/rooms/fileNames.js';
import { partyName } from '../../../domain/rooms/schemas.js';
import { id, parse } from '../../../domain/validation.js';
import { openClosingRecord } from '../../services/rooms/copies/closingRecord.js';
import { logCsv } from '../../services/rooms/copies/csv.js';
import { verifyLog } from '../../services/rooms/log/chainService.js';
import { ownActivity, pageOfEvents, readCounts } from '../../services/rooms/log/eventReads.js';
import { reportView } from '../../services/rooms/log/eventService.js';
import { sendStream, write } from '../replies.js';

const filterSchema = z.object({ userId: id.optional(), documentId: id.optional() });
const pageSchema = filterSchema.extend({ after: id.optional() });
const copySchema = z.object({ party: partyName.optional() });

export const summary = async ({ context, seat }, res) =>
  res.json({
    ...(await readCounts(context, seat)),
    chain: isInFirm(seat.room) ? await verifyLog(context, seat.room.id) : null,
  });

export const events = async ({ context, seat, query }, res) =>
  res.json(await pageOfEvents(context, seat, parse(pageSchema, query)));

export const report = write((tx, { seat, body }) => reportView(tx, seat, body), 201);

export const csv = ({ context, seat, query }, res) => {
  const filters = [ownActivity(seat), parse(filterSchema, query)];
  return sendStream(res, logFileName(seat.room), logCsv(context, seat, filters));
};

export const closingRecord = async ({ context, seat, query }, res) => {
  const { party } = parse(copySchema, query);
  const zip = await openClosingRecord(context, seat, party);
  await sendStream(res, closingRecordName(seat.room, party), zip);
};
