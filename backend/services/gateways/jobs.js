import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import { inTransaction } from '../../config/database.js';
import { loggable } from '../../config/logger.js';

// Each queue runs one job at a time on each server, so a slow Word file never holds up a PDF.
const QUEUES = ['pdf-files', 'office-files', 'housekeeping', 'room-logs', 'minute-books'];

const QUEUE_RULES = {
  // At most one waiting job for each `singletonKey`.
  policy: 'short',
  retryLimit: 5,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 10 * 60,
};

// For retries and other processes' jobs. This process's own jobs start as they commit.
const POLL_MS = 2000;
const HOURLY_CHECK_MS = 10 * 60_000;

const forBoss = (db) => ({ executeSql: (text, values) => db.query(text, values) });

/** Background jobs, kept in PostgreSQL so that they survive restarts and are shared by servers. */
export const openJobs = async (db, logger) => {
  const report = (error) => logger.error('A background job failed', loggable(error));
  const boss = new PgBoss({ db: forBoss(db), schedule: false }).on('error', report);
  await inTransaction({ db }, async (tx) => {
    // Two servers that create the same queue at once would deadlock.
    await tx.db.query(`SELECT pg_advisory_xact_lock(hashtext('job queues'))`);
    await boss.start();
    for (const name of QUEUES) await boss.createQueue(name, QUEUE_RULES);
  });

  const closing = new AbortController();
  const alarms = new Map();
  const loops = [];

  /** Adds pg-boss jobs, each `{name, data, singletonKey}`, if and when the transaction commits. */
  const add = async (tx, jobs) => {
    await boss.insert(jobs, { db: forBoss(tx.db) });
    tx.afterCommit(() => jobs.forEach(({ name }) => alarms.get(name)?.abort()));
  };

  const run = async ({ name, id, data }, handle) => {
    try {
      await handle(data, closing.signal);
      await boss.complete(name, id);
    } catch (error) {
      if (!closing.signal.aborted) report(error);
      await boss.fail(name, id, loggable(error));
    }
  };

  // Not `boss.work`, which ends the process if the database is away just as a job finishes.
  const loop = async (name, handle) => {
    while (!closing.signal.aborted) {
      const alarm = new AbortController();
      alarms.set(name, alarm);
      const [job] = await boss.fetch(name);
      if (job) await run(job, handle).catch(report);
      else await sleep(POLL_MS, null, { signal: alarm.signal }).catch(() => {});
    }
  };

  /** Runs `handle(data, signal)` for each job of a queue. The signal says that the server is stopping. */
  const work = (name, handle) => loops.push(loop(name, handle));

  /** Runs `handle` once in each hour of the clock, on whichever server asks first. */
  const workHourly = (name, handle) => {
    const ask = () => boss.send(name, {}, { singletonSeconds: 60 * 60 }).catch(report);
    const timer = setInterval(ask, HOURLY_CHECK_MS);
    closing.signal.addEventListener('abort', () => clearInterval(timer));
    work(name, handle);
  };

  const close = async () => {
    closing.abort();
    alarms.forEach((alarm) => alarm.abort());
    await Promise.all(loops);
    await boss.stop({ graceful: false });
  };

  return { add, work, workHourly, close };
};
