import { compareDates } from '../../../domain/dates.js';
import { entryText, fieldLabel, fieldText } from '../../locales/fieldText.js';
import { formatShortDate, joinFacts } from '../../locales/format.js';
import { t } from '../../locales/i18n.js';

const isEntry = ({ collection }) => collection === 'shareTransactions';

const fieldRows = (run, current, { nameOf }) => {
  const updates = run.filter(({ type }) => type === 'updateRecord');
  const mine = Object.assign({}, ...updates.map(({ payload }) => payload));
  const collection = updates[0]?.collection;
  const show = (field, value) =>
    (field.endsWith('Id') ? nameOf(value) : fieldText(collection, field, value)) ||
    t('common.notRecorded');

  return Object.entries(mine).map(([field, value]) => ({
    label: fieldLabel(collection, field),
    mine: show(field, value),
    server: show(field, current[field]),
  }));
};

const deletionRow = (run, current) => {
  const iDeleted = run.some(({ op }) => op === 'delete');
  const show = (isDeleted) => t(isDeleted ? 'sync.conflict.deleted' : 'sync.conflict.changed');
  return (
    (iDeleted || current.deleted) && {
      label: t('sync.conflict.record'),
      mine: show(iDeleted),
      server: show(current.deleted),
    }
  );
};

const fileRow = (run, current) => {
  const names = run.filter(({ file }) => file).map(({ file }) => file.name);
  return (
    names.length > 0 && {
      label: t('sync.conflict.latestFile'),
      mine: names.join('\n'),
      server: joinFacts(current.fileName, t('documents.version', { number: current.fileVersion })),
    }
  );
};

const ledgerRow = (run, current, { holders }) => {
  const { entries } = current;
  if (!entries) return false;
  const show = (entry) =>
    joinFacts(
      entry.voidReason && t('shares.void.badge'),
      entry.kind && entryText(entry, holders),
      entry.kind && formatShortDate(entry.effectiveOn),
    );
  const asEntry = ({ recordId, payload }) =>
    payload.reason
      ? { ...entries.find(({ id }) => id === recordId), voidReason: payload.reason }
      : payload;

  // Each entry and each voiding raised the class's version by one.
  const unseen = [...entries]
    .sort((a, b) => compareDates(b.updatedAt, a.updatedAt))
    .slice(0, current.version - run[0].baseVersion)
    .reverse();
  return {
    label: t('sync.conflict.latestEntries'),
    mine: run.filter(isEntry).map(asEntry).map(show).join('\n\n') || t('common.none'),
    server: unseen.map(show).join('\n\n') || t('sync.conflict.classChanged'),
  };
};

/** Mine beside the server's, as `{label, mine, server}`, for a run of changes to one record. */
export const conflictRows = (run, current, names) =>
  [
    deletionRow(run, current),
    ...fieldRows(run, current, names),
    fileRow(run, current),
    ledgerRow(run, current, names),
  ].filter(Boolean);
