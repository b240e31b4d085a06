import { z } from 'zod';
import { parse } from '../../../domain/validation.js';
import { desktopName } from '../../services/desktop/refService.js';
import { sendStoredFile, write } from '../replies.js';
import { describeApi } from './openApi.js';
import { ref } from './resources.js';

const paramsSchema = z.record(z.string(), ref);

// The services find fault with `assigneeId`, where the desktop system sent `assigneeRef`.
const inDesktopTerms = (error) => {
  error.fields &&= Object.fromEntries(
    Object.entries(error.fields).map(([field, problem]) => [desktopName(field), problem]),
  );
  throw error;
};

/** The handler of one of the OPERATIONS. */
export const perform = ({ method, query, body, reply, run }) => {
  const work = (context, req) =>
    run(context, {
      actor: req.actor,
      params: parse(paramsSchema, { ...req.params }),
      query: query && parse(query, req.query),
      body: body && parse(body, req.body),
      upload: req.upload,
    }).catch(inDesktopTerms);

  if (method !== 'get') return write(work);
  return async (req, res) => {
    const result = await work(req.context, req);
    return reply ? res.json(result) : sendStoredFile(req, res, result);
  };
};

export const description = (req, res) => res.json(describeApi(req.context.settings.publicUrl));
