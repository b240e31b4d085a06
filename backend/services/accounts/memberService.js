import { z } from 'zod';
import { notFound, Refusal } from '../../../domain/refusal.js';
import { email, flag, oneOf, parse, requiredText, text } from '../../../domain/validation.js';
import { firstRow } from '../../config/database.js';
import { audit } from '../auditService.js';
import { welcomeMail } from './accountMails.js';
import { lockFirm } from './firmService.js';
import { createPasswordLink, INVITATION_DAYS } from './passwordService.js';
import { endAllSessions } from './sessionService.js';
import { createUser, USER_FIELDS } from './userService.js';

export const MEMBER_ROLES = ['attorney', 'admin'];

const mobile = text(40)
  // "+44 (0)20…" shows a zero that is dialled only from inside the country.
  .overwrite((number) => number.replace(/\(0\)|[\s().-]/g, ''))
  .regex(/^\+[1-9]\d{6,14}$/, 'Start with the country code, as in +1 416 555 0123');

const invitationSchema = z.object({
  displayName: requiredText(),
  email,
  role: oneOf(MEMBER_ROLES),
});

export const memberChangesSchema = invitationSchema
  .omit({ email: true })
  .extend({ disabled: flag, mobile: mobile.nullable() })
  .partial();

/** A User with what administrators manage, from `users u JOIN firms f`. */
export const MEMBER_FIELDS = `${USER_FIELDS}, u.mobile, u.disabled_at IS NOT NULL AS disabled,
  u.password_hash IS NOT NULL AS "hasPassword"`;

export const requireMember = async ({ db }, actor, userId) => {
  const member = await firstRow(
    db,
    `SELECT ${MEMBER_FIELDS} FROM users u JOIN firms f ON f.id = u.firm_id
     WHERE u.firm_id = $1 AND u.id = $2`,
    [actor.firmId, userId],
  );
  if (!member) throw notFound();
  return member;
};

const auditMember = (tx, actor, action, { id }, change) =>
  audit(tx, actor, { action, collection: 'users', recordId: id, ...change });

const withdrawLinks = ({ db }, userId) =>
  db.query('DELETE FROM password_links WHERE user_id = $1', [userId]);

/** Mails a member the link that sets their first password. */
export const mailWelcome = (tx, { email: to, role, firmName }, link) => {
  const portalUrl = role === 'admin' && `${tx.settings.publicUrl}/admin`;
  const mail = welcomeMail({ firmName, link, days: INVITATION_DAYS, portalUrl });
  tx.afterCommit(() => tx.mail.send({ to, ...mail }));
};

export const inviteMember = async (tx, actor, input) => {
  const user = await createUser(tx, actor, parse(invitationSchema, input));
  mailWelcome(tx, user, await createPasswordLink(tx, user.id));
  return requireMember(tx, actor, user.id);
};

export const inviteAgain = async (tx, actor, userId) => {
  const member = await requireMember(tx, actor, userId);
  if (member.hasPassword || member.disabled) {
    throw new Refusal('wrong_state', `${member.displayName} is not waiting for an invitation`);
  }
  await withdrawLinks(tx, userId);
  mailWelcome(tx, member, await createPasswordLink(tx, userId));
  await auditMember(tx, actor, 'invite', member);
  return member;
};

const administers = ({ role, disabled }) => role === 'admin' && !disabled;

// An invitation may never arrive, so an invitee cannot replace someone who is able to sign in.
const requireAnotherAdministrator = async ({ db }, member) => {
  const another = await firstRow(
    db,
    `SELECT id FROM users
     WHERE firm_id = $1 AND id <> $2 AND role = 'admin' AND disabled_at IS NULL
       AND (password_hash IS NOT NULL OR NOT $3) LIMIT 1`,
    [member.firmId, member.id, member.hasPassword],
  );
  if (another) return;
  throw new Refusal(
    'last_administrator',
    `${member.displayName} is the firm’s last administrator. First appoint another who can sign in.`,
  );
};

/** Changes any of `displayName`, `role`, `disabled` and `mobile`. */
export const updateMember = async (tx, actor, userId, input) => {
  const wanted = parse(memberChangesSchema, input);
  // Without the lock, two administrators could each remove the other.
  await lockFirm(tx, actor);
  const current = await requireMember(tx, actor, userId);
  const changed = Object.keys(wanted).filter(
    (field) => wanted[field] !== undefined && wanted[field] !== current[field],
  );
  if (changed.length === 0) return current;

  const [before, after] = [current, wanted].map((values) =>
    Object.fromEntries(changed.map((field) => [field, values[field]])),
  );
  const member = { ...current, ...after };
  if (administers(current) && !administers(member)) await requireAnotherAdministrator(tx, current);

  await tx.db.query(
    `UPDATE users SET display_name = $2, role = $3, mobile = $4,
       disabled_at = CASE WHEN $5 THEN coalesce(disabled_at, now()) END
     WHERE id = $1`,
    [userId, member.displayName, member.role, member.mobile, member.disabled],
  );
  if (after.disabled) await withdrawLinks(tx, userId);
  if ('disabled' in after || 'role' in after) await endAllSessions(tx, userId);
  await auditMember(tx, actor, 'update', member, { before, after });
  return member;
};

export const endMemberSessions = async (tx, actor, userId) => {
  const member = await requireMember(tx, actor, userId);
  await endAllSessions(tx, userId);
  await auditMember(tx, actor, 'end_sessions', member);
  return member;
};
