import { columnsOf } from '../../../domain/import/kinds.js';
import { jurisdictionName } from '../../../domain/records/jurisdictions.js';
import { formatCount, formatDate, formatMonthDay, labelOf } from '../portal/wording.js';

// A preview spells out what was understood, so that a misread date or place can be seen.

const FORMATS = {
  jurisdiction: jurisdictionName,
  type: labelOf,
  status: labelOf,
  role: labelOf,
  holderType: labelOf,
  incorporatedOn: formatDate,
  startOn: formatDate,
  endOn: formatDate,
  asOf: formatDate,
  fiscalYearEnd: formatMonthDay,
  votingRights: (isVoting) => (isVoting ? 'Yes' : 'No'),
  shares: formatCount,
  votesPerShare: formatCount,
};

const showValue = (field, value) => FORMATS[field]?.(value) ?? value;

const NAMING_FIELDS = ['legalName', 'personName', 'holderName', 'entity'];

/** A row's outcome in words. Each fact is `{label, value}`, and has `was` where it changes. */
export const describeOutcome = ({ kind, values, before, isLinked, isNewClass }) => {
  const remarks = { holderType: isLinked && 'linked', shareClass: isNewClass && 'new' };
  const facts = columnsOf(kind)
    .filter(({ field }) => field in (before ?? values) && !NAMING_FIELDS.includes(field))
    .map(({ field, title }) => ({
      label: title,
      value: showValue(field, values[field]) + (remarks[field] ? ` (${remarks[field]})` : ''),
      ...(before && { was: before[field] ? showValue(field, before[field]) : 'blank' }),
    }));
  const name = values.legalName ?? values.personName ?? values.holderName;
  return { name, entity: values.entity, facts };
};

/** The cell that a problem is about: as typed if it could not be read, and otherwise as read. */
export const describeCell = ({ typed, field, value }) =>
  value === undefined ? typed : showValue(field, value);

const ACTIONS = { create: 'new', update: 'changed', none: 'already recorded' };

/** "1,200 new, 3 changed" */
export const describeCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([action, count]) => `${formatCount(count)} ${ACTIONS[action]}`)
    .join(', ');
