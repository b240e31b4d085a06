import { isMonthDay } from '../dates.js';
import { entryProblems } from '../shares/ledger.js';
import { reviseVotes } from '../shares/votes.js';
import { calendarDate, count, flag, id, oneOf, requiredText, text } from '../validation.js';
import { isJurisdiction } from './jurisdictions.js';

export const ENTITY_TYPES = ['corporation', 'LLC', 'partnership', 'trust', 'other'];
export const ENTITY_STATUSES = ['active', 'dissolved', 'amalgamated'];
export const OFFICER_ROLES = ['director', 'president', 'secretary', 'treasurer', 'other'];
export const HOLDER_TYPES = ['person', 'entity'];
const ENTRY_KINDS = ['issue', 'transfer', 'cancel'];
export const DOCUMENT_CATEGORIES = [
  'articles',
  'bylaws',
  'resolution',
  'minutes',
  'register',
  'agreement',
  'other',
];

/**
 * What a minute book is made of. The forms, the queue and the server all work from these.
 *
 *   parent    the field that says where a record belongs
 *   fixed     fields set once, at creation
 *   editable  fields that an update may change
 *   defaults  values for fields that a new record may leave out
 *   problems  rules that span fields: a message by field, or nothing
 *   revise    how an update lands, where that is more than replacing fields
 */
export const COLLECTIONS = {
  entities: {
    path: '/entities',
    parent: 'clientId',
    editable: {
      legalName: requiredText(),
      jurisdiction: requiredText().toUpperCase().refine(isJurisdiction, 'Choose a jurisdiction'),
      type: oneOf(ENTITY_TYPES),
      status: oneOf(ENTITY_STATUSES),
      incorporatedOn: calendarDate.nullable(),
      registeredOffice: text(1000),
      fiscalYearEnd: text().refine(isMonthDay, 'Enter a valid day and month').nullable(),
    },
    defaults: {
      type: 'other',
      status: 'active',
      incorporatedOn: null,
      registeredOffice: '',
      fiscalYearEnd: null,
    },
  },

  officers: {
    path: '/officers',
    parent: 'entityId',
    editable: {
      personName: requiredText(),
      role: oneOf(OFFICER_ROLES),
      startOn: calendarDate,
      endOn: calendarDate.nullable(),
    },
    defaults: { endOn: null },
    problems: ({ startOn, endOn }) =>
      endOn && endOn < startOn && { endOn: 'The end date cannot be before the start date' },
  },

  holders: {
    path: '/holders',
    parent: 'clientId',
    fixed: { holderType: oneOf(HOLDER_TYPES) },
    editable: { holderName: requiredText(), holderEntityId: id.nullable() },
    defaults: { holderEntityId: null },
    problems: ({ holderType, holderEntityId }) =>
      holderType === 'person' &&
      holderEntityId && { holderEntityId: 'A person cannot be linked to an entity' },
  },

  shareClasses: {
    path: '/share-classes',
    parent: 'entityId',
    editable: {
      name: requiredText(),
      votingRights: flag,
      votesPerShare: count,
      rightsSummary: text(),
      effectiveOn: calendarDate.optional(),
    },
    defaults: { votesPerShare: 1, rightsSummary: '', earlierVotes: [] },
    revise: reviseVotes,
  },

  shareTransactions: {
    path: '/share-transactions',
    parent: 'entityId',
    fixed: {
      shareClassId: id,
      kind: oneOf(ENTRY_KINDS),
      fromHolderId: id.nullable(),
      toHolderId: id.nullable(),
      shares: count,
      effectiveOn: calendarDate,
    },
    defaults: { fromHolderId: null, toHolderId: null, voidReason: null },
    problems: entryProblems,
  },

  filings: {
    path: '/filings',
    parent: 'entityId',
    editable: {
      authority: requiredText(),
      formCode: requiredText(),
      dueOn: calendarDate,
      filedOn: calendarDate.nullable(),
      documentId: id.nullable(),
    },
    defaults: { filedOn: null, documentId: null },
  },

  documents: {
    path: '/documents',
    parent: 'entityId',
    editable: {
      category: oneOf(DOCUMENT_CATEGORIES),
      title: requiredText(),
      docDate: calendarDate,
    },
  },
};
