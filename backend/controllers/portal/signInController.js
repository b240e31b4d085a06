import { inTransaction } from '../../config/database.js';
import { redirectWithNotice } from '../../middleware/portalPages.js';
import { sessionTokenOf, setSessionToken } from '../../middleware/portalSession.js';
import { requestPasswordReset } from '../../services/accounts/passwordService.js';
import { endSession } from '../../services/accounts/sessionService.js';
import { startChallenge, verifyChallenge } from '../../services/accounts/signInService.js';
import { newToken } from '../../services/accounts/tokens.js';
import { orShowAgain } from './forms.js';

const PORTAL_PAGE = /^\/admin\//;

export const passwordForm = (req, res) => {
  if (!sessionTokenOf(req)) setSessionToken(req, res, newToken());
  res.render('signIn/password');
};

export const checkPassword = orShowAgain(passwordForm, async ({ context, body }, res) =>
  res.render('signIn/code', { challenge: await startChallenge(context, body, 'portal') }),
);

const codeFormAgain = (req, res) =>
  ['code_expired', 'forbidden'].includes(res.locals.problem.code)
    ? passwordForm(req, res)
    : res.render('signIn/code', { challenge: req.body });

export const checkCode = orShowAgain(codeFormAgain, async (req, res) => {
  const { token } = await verifyChallenge(req.context, req.body, 'portal');
  setSessionToken(req, res, token);
  const next = String(req.query.next);
  res.redirect(303, PORTAL_PAGE.test(next) ? next : '/admin');
});

export const resetForm = (_req, res) => res.render('signIn/reset');

export const requestReset = orShowAgain(resetForm, async (req, res) => {
  await requestPasswordReset(req.context, req.body);
  const notice = 'If that address has an account, a link to set a new password is on its way.';
  redirectWithNotice(req, res, '/admin/sign-in', notice);
});

export const signOut = async (req, res) => {
  await inTransaction(req.context, (tx) => endSession(tx, req.actor, sessionTokenOf(req)));
  setSessionToken(req, res, newToken());
  redirectWithNotice(req, res, '/admin/sign-in', 'You have signed out.');
};
