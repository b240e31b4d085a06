import { rateLimit } from 'express-rate-limit';
import { Refusal } from '../../domain/refusal.js';

const SEARCHES_PER_MINUTE = 600;

/** Follows `requireSession`. It guards this process's connections, so it counts in memory. */
export const searchLimiter = rateLimit({
  windowMs: 60_000,
  limit: SEARCHES_PER_MINUTE,
  legacyHeaders: false,
  keyGenerator: (req) => req.actor.userId,
  handler: (_req, _res, next) =>
    next(new Refusal('throttled', 'Too many searches. Wait a minute and try again.')),
});
