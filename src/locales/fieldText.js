import { jurisdictionName } from '../../domain/records/jurisdictions.js';
import { formatCount, formatDate, formatMonthDay } from './format.js';
import { t } from './i18n.js';

export const fieldLabel = (collection, field) => t(`records.${collection}.field.${field}`);

const choiceText = (value, collection, field) => t(`records.${collection}.${field}.${value}`);

const FORMATS = {
  jurisdiction: jurisdictionName,
  fiscalYearEnd: formatMonthDay,
  votesPerShare: formatCount,
  type: choiceText,
  status: choiceText,
  role: choiceText,
  category: choiceText,
  holderType: choiceText,
  votingRights: choiceText,
};

/** A record's field in words. No code, enum value or ISO date reaches a screen. */
export const fieldText = (collection, field, value) => {
  if (value == null || value === '') return '';
  if (/(On|Date)$/.test(field)) return formatDate(value);
  return FORMATS[field]?.(value, collection, field) ?? value;
};

export const fieldOptions = (collection, field, values) =>
  values.map((value) => ({ value, label: fieldText(collection, field, value) }));

/** "British Columbia corporation" */
export const entityKindText = ({ jurisdiction, type }) =>
  t(`records.entities.kind.${type}`, { place: jurisdictionName(jurisdiction) });

/** "Transferred 100 shares from A to B", with `holders` by id. */
export const entryText = ({ kind, shares, fromHolderId, toHolderId }, holders) => {
  const nameOf = (id) => holders.get(id)?.holderName ?? t('shares.someHolder');
  return t(`shares.entry.${kind}`, {
    shares: t('shares.count', { count: shares }),
    from: nameOf(fromHolderId),
    to: nameOf(toHolderId),
  });
};

/** A pending change in plain words. Its type's text is `changes.<type>`. */
export const changeText = ({ type, collection, label, payload }) =>
  t(`changes.${type}`, {
    ...payload,
    context: payload.kind ?? payload.decision,
    label,
    noun: t(`records.${collection}.noun`, ''),
  });
