import { z } from 'zod';
import { isCalendarDate } from './dates.js';
import { invalid } from './refusal.js';

const MAX_NAME_LENGTH = 300;
export const MAX_TEXT_LENGTH = 10_000;

const REQUIRED = 'This is required';

// PostgreSQL cannot store NUL or half a surrogate pair, and XML cannot carry the other controls.
const UNSTORABLE = /[\0-\x08\x0E-\x1F\uD800-\uDFFF]/u;

const unlessMissing = (message) => ({
  error: ({ input }) => (input == null || input === '' ? REQUIRED : message),
});

export const text = (max = MAX_TEXT_LENGTH) =>
  z
    .string(unlessMissing('Enter text'))
    .trim()
    .normalize()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unprintable characters');

export const requiredText = (max = MAX_NAME_LENGTH) => text(max).min(1, REQUIRED);

export const oneOf = (values) =>
  z.enum(values, unlessMissing(`Choose one of: ${values.join(', ')}`));

export const id = z.guid(unlessMissing('This is not a valid id')).toLowerCase();

export const flag = z.boolean(unlessMissing('Choose yes or no'));

export const calendarDate = z
  .string(unlessMissing('Enter a valid date'))
  .refine(isCalendarDate, unlessMissing('Enter a valid date'))
  .meta({ format: 'date' });

export const moment = z.iso
  .datetime({ offset: true, error: 'Give a time such as 2026-03-14T09:30:00Z' })
  .refine((value) => /^[12]/.test(value), 'This time is out of range');

export const count = z
  .number(unlessMissing('Enter a whole number of 1 or more'))
  .max(Number.MAX_SAFE_INTEGER, 'This number is too large')
  .int('Enter a whole number of 1 or more')
  .min(1, 'Enter a whole number of 1 or more');

/** A count as it arrives in a query string or a multipart field. */
export const countInText = z
  .string(unlessMissing('Enter a whole number of 1 or more'))
  .transform(Number)
  .pipe(count);

export const email = requiredText(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter a valid e-mail address');

export const isId = (value) => id.safeParse(value).success;

/** Returns the cleaned input, or throws a Refusal that names the first problem of each field. */
export const parse = (schema, input) => {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;

  const fields = {};
  for (const { path, message } of result.error.issues) fields[path.join('.') || 'body'] ??= message;
  throw invalid(fields);
};
