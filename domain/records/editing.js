import { z } from 'zod';
import { invalid } from '../refusal.js';
import { id, parse } from '../validation.js';
import { COLLECTIONS } from './collections.js';

const SCHEMAS = Object.fromEntries(
  Object.entries(COLLECTIONS).map(([collection, { parent, fixed, editable = {} }]) => [
    collection,
    {
      create: z.object({ id, [parent]: id, ...fixed, ...editable }),
      update: z.object(editable).partial(),
    },
  ]),
);

const defined = (values) =>
  Object.fromEntries(Object.entries(values ?? {}).filter(([, value]) => value !== undefined));

const checked = (collection, record) => {
  const problems = COLLECTIONS[collection].problems?.(record);
  if (problems) throw invalid(problems);
  return record;
};

/** A whole, valid record from what a form or a request gave. Throws a Refusal otherwise. */
export const newRecord = (collection, input) => {
  const { defaults } = COLLECTIONS[collection];
  const fields = parse(SCHEMAS[collection].create, { ...defaults, ...defined(input) });
  return checked(collection, { ...defaults, ...fields });
};

/** The editable fields of `input` that differ from the record, cleaned. */
export const changesTo = (collection, record, input) =>
  Object.fromEntries(
    Object.entries(parse(SCHEMAS[collection].update, defined(input))).filter(
      ([field, value]) => value !== record[field],
    ),
  );

export const applyChanges = (collection, record, changes, today) =>
  COLLECTIONS[collection].revise?.(record, changes, today) ?? { ...record, ...changes };

/** The record after `changes`. Throws a Refusal if it would break a rule that spans fields. */
export const revisedRecord = (collection, record, changes, today) =>
  checked(collection, applyChanges(collection, record, changes, today));
