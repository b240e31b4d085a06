/** Something that may well work on another try: offline, timeout, server or disk_full. */
export class Setback extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.name = 'Setback';
    this.code = code;
  }
}

/** The session ended or the cache was cleared while this work was under way. */
export class Wiped extends Error {
  name = 'Wiped';
  code = 'wiped';
}

// How browsers, SQLite, Android and iOS each say it.
const DISK_FULL = /QuotaExceeded|disk is full|ENOSPC|No space left|isn.t enough space|DOMAIN640/i;

export const isDiskFull = ({ name, code, message }) => DISK_FULL.test(`${name} ${code} ${message}`);

export const explainingFullDisk = (write) =>
  write.catch((error) => {
    throw isDiskFull(error) ? new Setback('disk_full', error) : error;
  });
