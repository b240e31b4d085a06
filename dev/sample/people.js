import { readFileSync } from 'node:fs';
import { hashPassword } from '../../backend/services/accounts/passwordService.js';
import { createUser } from '../../backend/services/accounts/userService.js';

export const LOGINS = JSON.parse(readFileSync(new URL('../logins.json', import.meta.url), 'utf8'));

const PEOPLE = {
  attorney: { displayName: 'Imogen Achebe', role: 'attorney' },
  reader: { displayName: 'Tomás Lindgren', role: 'attorney' },
  unassigned: { displayName: 'Priya Castellan', role: 'attorney' },
  admin: { displayName: 'Rowan Whitlock', role: 'admin' },
  external: { displayName: 'Helen Okonkwo', role: 'external' },
};

export const givePassword = async (context, { id }, password) =>
  context.db.query('UPDATE users SET password_hash = $2 WHERE id = $1', [
    id,
    await hashPassword(context, password),
  ]);

/** The users of logins.json, by the same names. */
export const createPeople = async (tx, actor) => {
  const users = {};
  for (const [name, person] of Object.entries(PEOPLE)) {
    const { email, password } = LOGINS[name];
    users[name] = await createUser(tx, actor, { ...person, email });
    await givePassword(tx, users[name], password);
  }
  return users;
};
