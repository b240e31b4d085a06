import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createDocument } from '../../backend/services/documents/documentService.js';
import { inspectUpload } from '../../backend/services/documents/fileService.js';
import { createRecord } from '../../backend/services/records/recordService.js';
import { addDays, todayIn } from '../../domain/dates.js';
import { jurisdictionName } from '../../domain/records/jurisdictions.js';
import { annualResolutions, articles, bylaws } from './papers.js';
import { typeset } from './typeset.js';

const NAMES = [
  'Margaret Harrowgate',
  'Anders Nyquist',
  'Łukasz Zieliński',
  'Chantal Bélanger',
  'Devika Raman',
  'Samuel Oyelaran',
  'Ingrid Thorsen',
];

/** Bytes as the `upload` that the document services take. */
export const asUpload = async ({ files }, bytes, fileName) => {
  const incoming = path.join(files.incomingDir, randomUUID());
  await writeFile(incoming, bytes);
  return inspectUpload(incoming, fileName);
};

export const addPaper = async (tx, actor, entity, { paragraphs, ...fields }) => {
  const upload = await asUpload(
    tx,
    await typeset(entity.legalName, paragraphs),
    `${fields.title}.pdf`,
  );
  return createDocument(tx, actor, { entityId: entity.id, ...fields }, upload);
};

const addOfficers = async (tx, actor, { id: entityId, incorporatedOn }, { index, endedOn }) => {
  const nameAt = (offset) => NAMES[(index + offset) % NAMES.length];
  const appointments = [
    [nameAt(0), 'director', incorporatedOn, endedOn],
    [nameAt(0), 'president', incorporatedOn, endedOn],
    [nameAt(1), 'director', incorporatedOn, endedOn ?? '2024-06-30'],
    [nameAt(3), 'secretary', incorporatedOn, endedOn],
    ...(endedOn ? [] : [[nameAt(2), 'director', '2024-07-01']]),
  ];
  for (const [personName, role, startOn, endOn] of appointments) {
    await createRecord(tx, actor, 'officers', { entityId, personName, role, startOn, endOn });
  }
};

/** Officers, papers and filings for one entity. Returns its documents by category. */
export const fillMinuteBook = async (tx, actor, entity, { index, endedOn, annualReportDueIn }) => {
  const { id: entityId, legalName, jurisdiction, incorporatedOn } = entity;
  const documents = {};
  const add = async (category, title, docDate, paragraphs) => {
    documents[category] = await addPaper(tx, actor, entity, {
      category,
      title,
      docDate,
      paragraphs,
    });
  };
  await addOfficers(tx, actor, entity, { index, endedOn });
  await add('articles', 'Articles', incorporatedOn, articles(legalName));
  await add('bylaws', 'By-law No. 1', addDays(incorporatedOn, 2), bylaws(legalName));
  if (endedOn) return documents;

  const authority = `${jurisdictionName(jurisdiction)} corporate registry`;
  const nextDue = addDays(todayIn(actor.timeZone), annualReportDueIn ?? 60 + index * 17);
  for (const yearsAgo of [2, 1, 0]) {
    const dueOn = addDays(nextDue, -365 * yearsAgo);
    const filedOn = yearsAgo > 0 ? addDays(dueOn, -11) : null;
    const year = Number(addDays(dueOn, -11).slice(0, 4));
    if (filedOn)
      await add(
        'resolution',
        `Annual resolutions ${year}`,
        filedOn,
        annualResolutions(legalName, year),
      );
    await createRecord(tx, actor, 'filings', {
      entityId,
      authority,
      formCode: `Annual report ${year}`,
      dueOn,
      filedOn,
      documentId: filedOn && documents.resolution.id,
    });
  }
  return documents;
};
