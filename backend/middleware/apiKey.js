import { spendAttempt } from '../services/accounts/throttleService.js';
import { actorForApiKey } from '../services/desktop/apiKeyService.js';

const CALLS_PER_FIRM = { name: 'desktop', limit: 12_000, minutes: 1 };

/** Sets `req.actor` to the desktop system of the firm whose key was sent. */
export const requireApiKey = async (req, _res, next) => {
  const key = req.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  req.actor = await actorForApiKey(req.context, key);
  await spendAttempt(req.context, CALLS_PER_FIRM, req.actor.firmId);
  next();
};
