import { z } from 'zod';
import { email, id, requiredText } from './validation.js';

export const ROLES = ['attorney', 'admin', 'external'];
export const ACCESS_LEVELS = ['read', 'edit'];

export const IDLE_LIMIT_SECONDS = 12 * 60 * 60;
export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 256;

const password = z
  .string('Enter your password')
  .normalize()
  .min(1, 'Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);

const oneTimeCode = z
  .string('Enter the six-digit code')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code');

export const loginSchema = z.object({ email, password });
export const verifySchema = z.object({ challengeId: id, code: oneTimeCode });
export const resetRequestSchema = z.object({ email });
export const setPasswordSchema = z.object({
  token: requiredText(),
  password: password.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});
