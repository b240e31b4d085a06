import { z } from 'zod';
import { countInText, parse } from '../../domain/validation.js';
import { compareFiles } from '../services/documents/comparisonService.js';
import { fileVersionOf, readDocument } from '../services/documents/documentService.js';

export const comparisonSchema = z.object({ from: countInText, to: countInText });

export const sendComparison = (res, comparison) =>
  res.status(comparison.status === 'pending' ? 202 : 200).json(comparison);

export const compare = async ({ context, actor, params, query }, res) => {
  const document = await readDocument(context, actor, params.id);
  const { from, to } = parse(comparisonSchema, query);
  const keys = [from, to].map((number) => fileVersionOf(document, number).fileKey);
  sendComparison(res, await compareFiles(context, ...keys));
};
