import { z } from 'zod';
import { countInText, parse } from '../../../domain/validation.js';
import { listFirmClients, readFirmClient } from '../../services/portal/clientReads.js';
import { createClient, updateClient } from '../../services/records/clientService.js';
import { blankAsNull, submit } from './forms.js';

const versionSchema = z.object({ baseVersion: countInText });

const clientIn = ({ name, contactEmail }) => ({ name, contactEmail: blankAsNull(contactEmail) });

export const list = async ({ context, actor, query }, res) =>
  res.render('clients/list', { list: await listFirmClients(context, actor, query) });

export const newForm = (_req, res) => res.render('clients/new');

export const create = submit(newForm, async (tx, { actor, body }) => {
  const { id, name } = await createClient(tx, actor, clientIn(body));
  return {
    to: `/admin/clients/${id}`,
    notice: `${name} is added. Next, import its records and give attorneys access.`,
  };
});

export const details = async ({ context, actor, params }, res) =>
  res.render('clients/details', { client: await readFirmClient(context, actor, params.id) });

export const update = submit(details, async (tx, { actor, params: { id }, body }) => {
  await updateClient(tx, actor, { id, ...parse(versionSchema, body) }, clientIn(body));
  return { to: `/admin/clients/${id}/details`, notice: 'Saved' };
});
