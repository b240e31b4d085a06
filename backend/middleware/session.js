import { sessionEnded } from '../../domain/refusal.js';
import { actorFor } from '../services/accounts/actors.js';
import { readSessionUser } from '../services/accounts/sessionService.js';

/** For reads that check the session in their own statement, from `req.credentials`. */
export const requireToken = (req, _res, next) => {
  const token = req.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw sessionEnded();
  const idleSeconds = Math.max(0, Number(req.get('X-Idle-Seconds')) || 0);
  req.credentials = { token, idleSeconds, source: 'app' };
  next();
};

const loadUser = async (req, _res, next) => {
  req.user ??= await readSessionUser(req.context, req.credentials);
  req.actor = actorFor(req.user, 'app');
  next();
};

/** Sets `req.user` and `req.actor`. */
export const requireSession = [requireToken, loadUser];
