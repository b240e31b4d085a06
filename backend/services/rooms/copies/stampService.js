import { DateTime } from 'luxon';
import { invalid } from '../../../../domain/refusal.js';
import { isOfficeFile } from '../../../../domain/uploads.js';
import { runForRequest } from '../../gateways/workers.js';

const filename = new URL('./stampWorker.js', import.meta.url).href;

const PROBLEMS = {
  password: 'This PDF needs a password, so it cannot be stamped. Add a copy that has none.',
  damaged: 'This file is damaged, so it cannot be stamped',
};

const stampWith = async (context, { path, mimeType }, text) => {
  const task = { path, mimeType, text };
  const { bytes, problem } = await runForRequest(context, task, { filename, name: 'stamp' });
  if (problem) throw invalid({ file: PROBLEMS[problem] }, 'cannot_stamp');
  return bytes;
};

/** The bytes of a PDF or image, `{path, mimeType}`, with its reader and the time on every page. */
export const stampedCopy = (context, file, { email, at }) => {
  const time = DateTime.fromJSDate(at, { zone: 'utc' }).toFormat('yyyy-MM-dd HH:mm');
  return stampWith(context, file, `${email} · ${time} UTC`);
};

/** Refuses a file that no one but the owner could read. A Word or Excel file's preview comes later. */
export const checkStampable = async (context, file) => {
  if (!isOfficeFile(file.mimeType)) await stampWith(context, file, 'Trial');
};
