import express from 'express';
import { Refusal } from '../../domain/refusal.js';

const MAX_DEPTH = 10;

// The portal takes forms only, so that whatever its pages show again is text.
const readJson = express.json({
  limit: '200kb',
  type: (req) => req.is('json') && !/^\/admin\b/i.test(req.path),
});

const isDeeperThan = (depth, value) =>
  value instanceof Object &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

const tooDeep = () => new Refusal('bad_request', `JSON may nest at most ${MAX_DEPTH} levels deep`);

export const jsonBody = (req, res, next) =>
  readJson(req, res, (error) => next(isDeeperThan(MAX_DEPTH, req.body) ? tooDeep() : error));
