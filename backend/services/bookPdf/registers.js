import { compareDates } from '../../../domain/dates.js';
import { indexById } from '../../../domain/lists.js';
import { filingStatus } from '../../../domain/records/filings.js';
import { jurisdictionName } from '../../../domain/records/jurisdictions.js';
import { isServing } from '../../../domain/records/officers.js';
import { capTableOn, formatVotingPercent } from '../../../domain/shares/capTable.js';
import { inLedgerOrder } from '../../../domain/shares/ledger.js';
import { formatPercent } from '../../../domain/shares/percent.js';
import { formatCount, formatDate, formatMonthDay, labelOf } from '../portal/wording.js';
import { longDate } from './wording.js';

// A register is `{title, subtitle, tables}`, and a table `{heading, note, columns, rows, total, empty}`.
// A column of prose wraps, and takes its `share` of the room that dates and figures leave.

const prose = (title, share = 1) => ({ title, share });
const brief = (title) => ({ title });
const figures = (title) => ({ title, align: 1 });

const datasheet = ({ entity }) => ({
  columns: [prose('Particular'), prose('Entry', 2)],
  rows: [
    ['Legal name', entity.legalName],
    ['Jurisdiction', jurisdictionName(entity.jurisdiction)],
    ['Type', labelOf(entity.type)],
    ['Status', labelOf(entity.status)],
    [
      entity.type === 'corporation' ? 'Incorporated' : 'Formed',
      entity.incorporatedOn && longDate(entity.incorporatedOn),
    ],
    ['Registered office', entity.registeredOffice],
    ['Fiscal year end', entity.fiscalYearEnd && formatMonthDay(entity.fiscalYearEnd)],
  ].map(([label, value]) => [label, value || 'Not recorded']),
});

const appointments = (officers, asOf) => ({
  columns: [prose('Name'), brief('Office'), brief('Appointed'), brief('Ceased')],
  rows: officers
    .filter(({ startOn }) => startOn <= asOf)
    .sort((a, b) => isServing(b, asOf) - isServing(a, asOf) || compareDates(a.startOn, b.startOn))
    .map((officer) => [
      officer.personName,
      officer.role === 'other' ? 'Other officer' : labelOf(officer.role),
      formatDate(officer.startOn),
      isServing(officer, asOf) ? 'In office' : formatDate(officer.endOn),
    ]),
  empty: 'No appointment is recorded on or before this date.',
});

const votesText = (votes) =>
  ['Non-voting.', 'One vote per share.'][votes] ?? `${formatCount(votes)} votes per share.`;

const shareholders = (book, nameOf, asOf) => {
  const { classes, totalVotes, hasRecords } = capTableOn(book, asOf);
  if (!hasRecords)
    return [{ rows: [], empty: 'There are no records of shares on or before this date.' }];

  return classes.map(({ shareClass, votesPerShare, totalShares, holdings }) => {
    const row = (name, shares) => [
      name,
      formatCount(shares),
      formatPercent(shares, totalShares),
      formatVotingPercent(BigInt(shares) * BigInt(votesPerShare), totalVotes),
    ];
    return {
      heading: shareClass.name,
      note: votesText(votesPerShare),
      columns: [prose('Holder'), figures('Shares'), figures('% of class'), figures('Voting %')],
      rows: holdings.map(({ holderId, shares }) => row(nameOf(holderId), shares)),
      total: row('Total', totalShares),
      empty: 'No shares outstanding.',
    };
  });
};

// A summary of rights has no history, so it belongs with the present particulars and not in a register.
const shareRights = ({ shareClasses }) => ({
  heading: 'Share classes',
  columns: [prose('Class'), prose('Rights', 2)],
  rows: shareClasses.map(({ name, rightsSummary }) => [name, rightsSummary || 'Not recorded']),
  empty: 'No share class is recorded.',
});

const ENTRY_NAMES = { issue: 'Issue', transfer: 'Transfer', cancel: 'Cancellation' };

const transfers = ({ shareClasses, shareTransactions }, nameOf, asOf) => {
  const classes = indexById(shareClasses);
  const entries = inLedgerOrder(shareTransactions).filter(({ effectiveOn }) => effectiveOn <= asOf);
  const voided = entries.filter((entry) => entry.voidReason);
  const tableOf = (listed) => ({
    columns: [
      brief('Date'),
      prose('Entry'),
      prose('From', 1.2),
      prose('To', 1.2),
      figures('Shares'),
    ],
    rows: listed.map(({ kind, shareClassId, voidReason, ...entry }) => [
      formatDate(entry.effectiveOn),
      [ENTRY_NAMES[kind], classes.get(shareClassId)?.name, voidReason && `Void: ${voidReason}`]
        .filter(Boolean)
        .join('\n'),
      entry.fromHolderId ? nameOf(entry.fromHolderId) : '—',
      entry.toHolderId ? nameOf(entry.toHolderId) : '—',
      formatCount(entry.shares),
    ]),
    empty: 'No issue, transfer or cancellation is recorded on or before this date.',
  });

  const counted = tableOf(entries.filter((entry) => !entry.voidReason));
  if (voided.length === 0) return [counted];
  return [
    counted,
    { ...tableOf(voided), heading: 'Void entries', note: 'These count as nothing.' },
  ];
};

const filings = (book, today) => ({
  columns: [prose('Form'), prose('Authority'), brief('Due'), brief('Filed'), brief('Status')],
  rows: book.filings
    .toSorted((a, b) => compareDates(a.dueOn, b.dueOn))
    .map((filing) => [
      filing.formCode,
      filing.authority,
      formatDate(filing.dueOn),
      filing.filedOn ? formatDate(filing.filedOn) : '—',
      labelOf(filingStatus(filing, today)),
    ]),
  empty: 'No filing is recorded.',
});

/** The datasheet and filings as they stand `today`, and the registers at the end of `asOf`. */
export const registersOf = ({ book, asOf, today }) => {
  const holders = indexById(book.holders);
  const nameOf = (id) => holders.get(id)?.holderName ?? 'A deleted holder';
  const directors = book.officers.filter(({ role }) => role === 'director');
  const officers = book.officers.filter(({ role }) => role !== 'director');
  const current = (title, tables) => ({
    title,
    tables,
    subtitle: `As recorded on ${longDate(today)}`,
  });
  const dated = (title, tables) => ({ title, tables, subtitle: `As of ${longDate(asOf)}` });

  return [
    current('Datasheet', [datasheet(book), shareRights(book)]),
    dated('Register of directors', [appointments(directors, asOf)]),
    dated('Register of officers', [appointments(officers, asOf)]),
    dated('Register of shareholders', shareholders(book, nameOf, asOf)),
    dated('Register of transfers', transfers(book, nameOf, asOf)),
    current('Filings', [filings(book, today)]),
  ];
};
