import { jurisdictionName } from '../../../domain/records/jurisdictions.js';
import { readNames } from './recordNames.js';
import { formatCount, formatDate, formatMonthDay, labelOf, timeZoneName } from './wording.js';

export const AUDITED_COLLECTIONS = {
  users: 'Member',
  access: 'Client access',
  clients: 'Client',
  entities: 'Entity',
  officers: 'Director or officer',
  holders: 'Holder',
  shareClasses: 'Share class',
  shareTransactions: 'Share ledger entry',
  filings: 'Filing',
  documents: 'Document',
  minuteBookExports: 'PDF copy of a minute book',
  workflowSteps: 'Review or approval',
  workflows: 'Workflow',
  rooms: 'Data room',
  roomMembers: 'Room participant',
  roomDocuments: 'Room document',
  apiKeys: 'Desktop API key',
  firms: 'Firm',
  auditEvents: 'Audit trail',
};

export const AUDITED_ACTIONS = {
  acknowledge: 'Acknowledged',
  add: 'Added to a room',
  update: 'Changed',
  comment: 'Commented',
  complete: 'Completed on desktop',
  create: 'Created',
  decide: 'Decided',
  delete: 'Deleted',
  download: 'Downloaded',
  edit: 'Edited in a room',
  end_sessions: 'Ended sessions',
  export: 'Exported',
  import: 'Imported',
  invite: 'Invited',
  join: 'Joined a room',
  link: 'Linked to desktop',
  open: 'Opened',
  remove: 'Removed from a room',
  restore: 'Restored',
  revoke: 'Revoked',
  set_password: 'Set a password',
  sign_in: 'Signed in',
  sign_out: 'Signed out',
  add_version: 'Uploaded a version',
  view: 'Viewed',
  void: 'Voided',
  withdraw: 'Withdrew',
};

const NAMED_AFTER = { access: 'users', roomDocuments: 'documents' };

const REFERENCES = {
  assigneeId: 'users',
  ownerId: 'users',
  userId: 'users',
  documentId: 'documents',
  sourceDocumentId: 'documents',
  holderEntityId: 'entities',
  fromHolderId: 'holders',
  toHolderId: 'holders',
  workflowId: 'workflows',
  roomId: 'rooms',
};

const CODED = ['category', 'decision', 'holderType', 'kind', 'level', 'role', 'status', 'type'];

const FORMATS = {
  ...Object.fromEntries(CODED.map((field) => [field, labelOf])),
  jurisdiction: jurisdictionName,
  asOf: formatDate,
  fiscalYearEnd: formatMonthDay,
  timeZone: timeZoneName,
  collection: (collection) => AUDITED_COLLECTIONS[collection] ?? labelOf(collection),
  action: (action) => AUDITED_ACTIONS[action] ?? labelOf(action),
};

// Bookkeeping, and what the event's other columns already say.
const UNSHOWN = /^(id|at|sequence|earlierVotes|externalRef|roomId|.+At)$/;

const isShown = (field) => !UNSHOWN.test(field) && (field in REFERENCES || !field.endsWith('Id'));

const isBlank = (value) => value == null || value === '';

const subjectOf = ({ collection, recordId }) => ({
  collection: NAMED_AFTER[collection] ?? collection,
  id: recordId,
});

const referencesIn = (event) => [
  subjectOf(event),
  ...[event.before, event.after].flatMap((values) =>
    Object.entries(values ?? {})
      .filter(([field, id]) => REFERENCES[field] && id)
      .map(([field, id]) => ({ collection: REFERENCES[field], id })),
  ),
];

const formatValue = (field, value, namingOf) => {
  if (isBlank(value)) return field === 'audience' ? 'Everyone' : 'None';
  if (REFERENCES[field]) return namingOf({ collection: REFERENCES[field], id: value })?.name;
  if (FORMATS[field]) return FORMATS[field](value);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return formatCount(value);
  if (/(On|Date)$/.test(field)) return formatDate(value);
  return [value].flat().join(', ');
};

// A class keeps the date of a change to its votes as the end of the rights before it.
const describeChanges = ({ before, after }, namingOf) =>
  Object.entries({ ...after, votesChangeOn: after?.earlierVotes?.at(-1)?.before })
    .filter(([field]) => isShown(field))
    .filter(([field, value]) => (before ? before[field] !== value : !isBlank(value)))
    .map(([field, value]) => ({
      label: labelOf(field.replace(/Id$/, '')),
      from: before?.[field] !== undefined && formatValue(field, before[field], namingOf),
      to: formatValue(field, value, namingOf),
    }));

/** Audit rows in words. A record goes by the name that it has today. */
export const describeEvents = async (context, events) => {
  const namingOf = await readNames(context, events.flatMap(referencesIn));
  return events.map((event) => {
    const recorded = { ...event.before, ...event.after };
    const subject = namingOf(subjectOf(event));
    return {
      ...event,
      name: subject?.name ?? recorded.email,
      within: subject?.within ?? namingOf({ collection: 'rooms', id: recorded.roomId })?.name,
      deed: FORMATS.action(event.action),
      kind: FORMATS.collection(event.collection),
      changes: describeChanges(event, namingOf),
    };
  });
};
