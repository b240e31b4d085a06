import { DateTime } from 'luxon';

export const longDate = (date) =>
  DateTime.fromISO(date, { zone: 'utc', locale: 'en' }).toFormat('d MMMM yyyy');

export const CATEGORY_TITLES = {
  articles: 'Articles',
  bylaws: 'By-laws',
  resolution: 'Resolutions',
  minutes: 'Minutes',
  register: 'Other registers',
  agreement: 'Agreements',
  other: 'Other documents',
};

/** Why a document is not in the book, by its `problem`. */
export const REASONS = {
  password: 'It is protected by a password.',
  damaged: 'Its file is damaged and could not be read.',
  pending: 'It was still being converted to PDF when this book was made.',
  unavailable: 'It is a Word or Excel file that could not be converted to PDF.',
};
