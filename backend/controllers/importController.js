import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { columnsOf, KINDS } from '../../domain/import/kinds.js';
import { notFound } from '../../domain/refusal.js';
import { countInText, oneOf, parse } from '../../domain/validation.js';
import { describeCell, describeCounts, describeOutcome } from '../services/import/describe.js';
import { previewImport } from '../services/import/importService.js';
import { confirmImport, findStagedImport, stageImport } from '../services/import/stagedImports.js';
import { readFirmClient } from '../services/portal/clientReads.js';
import { chooseClient } from './portal/choosers.js';
import { orShowAgain, submit } from './portal/forms.js';

const ROWS_PER_PAGE = 100;

const viewSchema = z.object({
  show: oneOf(['problems', 'create', 'update', 'none']).optional(),
  page: countInText.default(1),
});

const uploadPath = (clientId) => `/admin/import/${clientId}`;

export const showClients = chooseClient({
  title: 'Import',
  subtitle: 'Choose the client whose records you are bringing in',
  hrefOf: ({ id }) => uploadPath(id),
});

export const sendTemplate = (req, res) => {
  const { kind } = req.params;
  if (!Object.hasOwn(KINDS, kind)) throw notFound();
  const headings = columnsOf(kind).map(({ title }) => title);
  // The byte-order mark makes Excel save the file as UTF-8 again.
  res.attachment(`${kind}.csv`).send(stringify([headings], { bom: true }));
};

export const showUpload = async (req, res) =>
  res.render('import/upload', {
    into: await readFirmClient(req.context, req.actor, req.params.id),
    kinds: KINDS,
  });

export const upload = orShowAgain(showUpload, async (req, res) => {
  const { path, originalname: fileName } = req.file;
  const id = await stageImport(req.context, req.actor, { clientId: req.params.id, path, fileName });
  res.redirect(303, `/admin/import/previews/${id}`);
});

const pageOf = (items, page) => ({
  items: items.slice((page - 1) * ROWS_PER_PAGE, page * ROWS_PER_PAGE),
  previous: page > 1 && { page: page - 1 },
  next: items.length > page * ROWS_PER_PAGE && { page: page + 1 },
});

export const showPreview = async (req, res) => {
  const { show, page } = parse(viewSchema, req.query);
  const staged = await findStagedImport(req.context, req.actor, req.params.id);
  const { problems, outcomes, unread, fingerprint, ...plan } = await previewImport(
    req.context,
    req.actor,
    staged,
  );

  // What would be overwritten comes before what would be added.
  const { update, create, none } = plan.counts;
  const counts = { problems: problems.length, update, create, none };
  const tab = show ?? Object.keys(counts).find((name) => counts[name] > 0);
  const items = tab === 'problems' ? problems : outcomes.filter(({ action }) => action === tab);
  res.render('import/preview', {
    staged,
    uploadPath: uploadPath(staged.clientId),
    counts,
    unread,
    fingerprint,
    tab,
    list: pageOf(items, page),
    describeCell,
    describeOutcome,
  });
};

export const confirm = submit(showPreview, async (tx, { actor, params, body }) => {
  const { clientId, counts } = await confirmImport(tx, actor, params.id, body.fingerprint);
  return { to: uploadPath(clientId), notice: `Imported: ${describeCounts(counts)}.` };
});
