import { createHmac } from 'node:crypto';
import bcrypt from 'bcryptjs';

const COST = 11;

// bcrypt reads only 72 bytes, so the whole password is folded into fewer.
const condense = (password) => createHmac('sha256', 'muniment').update(password).digest('base64');

// Checked when there is no account, so that an unknown e-mail takes as long as a wrong password.
const NO_ACCOUNT = bcrypt.genSaltSync(COST).padEnd(60, '.');

export const hash = ({ password }) => bcrypt.hashSync(condense(password), COST);

export const matches = ({ password, passwordHash }) =>
  bcrypt.compareSync(condense(password), passwordHash ?? NO_ACCOUNT);
