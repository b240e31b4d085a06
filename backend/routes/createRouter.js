import express from 'express';
import { notFound } from '../../domain/refusal.js';
import { isId } from '../../domain/validation.js';

/** A router on which `:id`, and any other parameter named here, is always a lower-case UUID. */
export const createRouter = (...otherIds) => {
  const router = express.Router();
  for (const name of ['id', ...otherIds]) {
    router.param(name, (req, _res, next, value) => {
      req.params[name] = value.toLowerCase();
      next(isId(value) ? undefined : notFound());
    });
  }
  return router;
};
