import { z } from 'zod';
import { definedEntries } from '../lists.js';
import { invalid } from '../refusal.js';
import { id, parse } from '../validation.js';
import { COLLECTIONS } from './collections.js';

// Judged on the fields that are sound even if others are not, so that a form shows every problem.
const spanningRules = (problems) =>
  z.superRefine(
    (record, context) => {
      const faulty = context.issues.map(({ path }) => path[0]);
      const sound = Object.entries(record).filter(([field]) => !faulty.includes(field));
      for (const [field, message] of Object.entries(problems?.(Object.fromEntries(sound)) || {})) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: () => true },
  );

const SCHEMAS = Object.fromEntries(
  Object.entries(COLLECTIONS).map(([collection, { parent, fixed, editable = {}, problems }]) => [
    collection,
    {
      create: z.object({ id, [parent]: id, ...fixed, ...editable }).check(spanningRules(problems)),
      update: z.object(editable).partial(),
    },
  ]),
);

const defined = (values) => Object.fromEntries(definedEntries(values));

/** A whole, valid record from what a form or a request gave. Throws a Refusal otherwise. */
export const newRecord = (collection, input) => {
  const { defaults } = COLLECTIONS[collection];
  const fields = parse(SCHEMAS[collection].create, { ...defaults, ...defined(input) });
  return { ...defaults, ...fields };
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
export const revisedRecord = (collection, record, changes, today) => {
  const revised = applyChanges(collection, record, changes, today);
  const problems = COLLECTIONS[collection].problems?.(revised);
  if (problems) throw invalid(problems);
  return revised;
};
