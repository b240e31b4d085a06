import { explainError } from '../../middleware/errorHandler.js';
import { redirectWithNotice } from '../../middleware/portalPages.js';
import { sha256 } from '../../services/accounts/tokens.js';
import { writeOnce } from '../../services/idempotencyService.js';

const MAIL_FAILED = 'This is saved, but its e-mail could not be sent. Check the mail server.';

/** Runs `handle`. If that fails, `showForm` draws its page with the problem and what was typed. */
export const orShowAgain = (showForm, handle) => async (req, res) => {
  try {
    await handle(req, res);
  } catch (error) {
    const { refusal, status } = explainError(error, req);
    Object.assign(res.locals, { problem: refusal, typed: req.body });
    await showForm(req, res.status(status));
  }
};

/** Each page has its own CSRF token, so the same body twice is a double click, and counts once. */
export const oncePerForm = ({ context, actor, originalUrl, body }, work) => {
  const request = [originalUrl, body];
  const key = sha256(JSON.stringify(request)).toString('hex');
  return writeOnce(context, actor, { key, request }, work);
};

/** A controller for a form. `work(tx, req)` runs in one transaction and returns `{to, notice}`. */
export const submit = (showForm, work) =>
  orShowAgain(showForm, async (req, res) => {
    let outcome;
    try {
      outcome = await oncePerForm(req, async (tx) => {
        outcome = await work(tx, req);
        return outcome;
      });
    } catch (error) {
      // Mail goes out after the commit, so the form must not be offered again.
      if (error.code !== 'delivery_failed') throw error;
      return redirectWithNotice(req, res, outcome.to, MAIL_FAILED, 'warning');
    }
    return redirectWithNotice(req, res, outcome.to, outcome.notice);
  });

/** A form sends an optional field that was left blank as empty text. */
export const blankAsNull = (value) => (typeof value === 'string' && !value.trim() ? null : value);
