import { rateLimit } from 'express-rate-limit';
import { countHit, refundHit, tooManyAttempts } from '../services/accounts/throttleService.js';

const WINDOW_SECONDS = 5 * 60;

// Loose, because a whole office signs in from one address. Accounts have their own, tight limits.
const ATTEMPTS_PER_ADDRESS = 3000;

export const signInLimiter = (context) =>
  rateLimit({
    windowMs: WINDOW_SECONDS * 1000,
    limit: ATTEMPTS_PER_ADDRESS,
    legacyHeaders: false,
    skip: (req) => req.method !== 'POST',
    handler: (_req, _res, next) => next(tooManyAttempts()),
    store: {
      increment: async (address) => {
        const { hits, resetsAt } = await countHit(context, `address:${address}`, WINDOW_SECONDS);
        return { totalHits: hits, resetTime: resetsAt };
      },
      decrement: (address) => refundHit(context, `address:${address}`),
      resetKey: () => {},
    },
  });
