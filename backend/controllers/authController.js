import { inTransaction } from '../config/database.js';
import * as passwordService from '../services/accounts/passwordService.js';
import { endSession } from '../services/accounts/sessionService.js';
import { startChallenge, verifyChallenge } from '../services/accounts/signInService.js';

export const login = async (req, res) => res.json(await startChallenge(req.context, req.body));

export const verify = async (req, res) =>
  res.json(await verifyChallenge(req.context, req.body, 'app'));

export const me = (req, res) => res.json(req.user);

export const logout = async (req, res) => {
  await inTransaction(req.context, (tx) => endSession(tx, req.actor, req.credentials.token));
  res.status(204).end();
};

export const requestReset = async (req, res) => {
  await passwordService.requestPasswordReset(req.context, req.body);
  res.status(204).end();
};

export const setPassword = async (req, res) =>
  res.json(await passwordService.setPassword(req.context, req.body));
