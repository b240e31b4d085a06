import { firstRow, inTransaction } from '../../../config/database.js';

// A request checks the newest rows, which takes the same time in any log. A job checks them all.
export const CHECKED_AT_ONCE = 1000;
const STRETCH = 20_000;
const MINUTES_BETWEEN_CHECKS = 10;
const QUEUE = 'room-logs';

/** `{length, endsAtHead, checkedAt, brokenAt}`. The last two are from the last check of every row. */
export const readLogState = ({ db }, roomId) =>
  firstRow(
    db,
    `SELECT length, checked_at AS "checkedAt", broken_at AS "brokenAt",
       head IS NOT DISTINCT FROM (SELECT hash FROM room_events
         WHERE room_id = $1 ORDER BY sequence DESC LIMIT 1) AS "endsAtHead"
     FROM room_logs WHERE room_id = $1`,
    [roomId],
  );

/** The first position in a stretch whose row is missing or does not match its hash, or null. */
const firstBreak = async ({ db }, roomId, from, to) => {
  const { position } = await firstRow(
    db,
    `SELECT min(position) AS position FROM generate_series($2::bigint, $3) position
     LEFT JOIN (
       SELECT sequence, hash = room_event_hash(lag(hash) OVER (ORDER BY sequence), e) AS intact
       FROM room_events e WHERE room_id = $1 AND sequence BETWEEN $2 - 1 AND $3
     ) stored ON sequence = position
     WHERE intact IS NOT TRUE`,
    [roomId, from, to],
  );
  return position;
};

const checkWholeLog = async (context, roomId, stopping) => {
  const { length } = await readLogState(context, roomId);
  let brokenAt = null;
  for (let from = 1; from <= length && brokenAt === null; from += STRETCH) {
    stopping.throwIfAborted();
    brokenAt = await firstBreak(context, roomId, from, Math.min(length, from + STRETCH - 1));
  }
  await context.db.query(
    'UPDATE room_logs SET checked_at = now(), broken_at = $2 WHERE room_id = $1',
    [roomId, brokenAt],
  );
};

export const startCheckingLogs = (context) =>
  context.jobs.work(QUEUE, ({ roomId }, stopping) => checkWholeLog(context, roomId, stopping));

const askForWholeCheck = (context, roomId) =>
  inTransaction(context, async (tx) => {
    const { rowCount } = await tx.db.query(
      `UPDATE room_logs SET check_started_at = now() WHERE room_id = $1
         AND coalesce(check_started_at, '-infinity') < now() - make_interval(mins => $2)`,
      [roomId, MINUTES_BETWEEN_CHECKS],
    );
    if (rowCount > 0)
      await tx.jobs.add(tx, [{ name: QUEUE, data: { roomId }, singletonKey: roomId }]);
  });

/** The log's mark: `status` is "verified", "checking", or "broken" at the entry `brokenAt`. */
export const verifyLog = async (context, roomId) => {
  const { length, endsAtHead, ...whole } = await readLogState(context, roomId);
  const from = Math.max(1, length - CHECKED_AT_ONCE + 1);
  const recentBreak =
    (await firstBreak(context, roomId, from, length)) ?? (endsAtHead ? null : length);
  const isShort = from === 1;
  if (!isShort) await askForWholeCheck(context, roomId);

  const brokenAt = whole.brokenAt ?? recentBreak;
  const checkedAt = isShort ? new Date() : whole.checkedAt;
  if (brokenAt !== null) return { status: 'broken', length, brokenAt };
  return { status: checkedAt ? 'verified' : 'checking', length, checkedAt };
};
