import { Refusal } from '../../domain/refusal.js';
import { t } from './i18n.js';

/** The rules and the server speak English, so a message is its own key for translation. */
export const ruleText = (message) =>
  t(message, { ns: 'rules', keySeparator: false, nsSeparator: false, skipInterpolation: true });

export const failureText = (code) => t([`common.failure.${code}`, 'common.failure.unexpected']);

export const errorText = (error) => {
  const message = error instanceof Refusal ? error.message : error.explanation;
  return message ? ruleText(message) : failureText(error.code);
};
