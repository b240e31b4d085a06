import * as memberService from '../../services/accounts/memberService.js';
import { listMembers, readMember } from '../../services/portal/memberReads.js';
import { blankAsNull, submit } from './forms.js';

const roles = memberService.MEMBER_ROLES;

const PROFILE_FIELDS = ['displayName', 'role', 'mobile'];

const backTo = ({ id }, notice) => ({ to: `/admin/members/${id}`, notice });

export const list = async ({ context, actor, query }, res) =>
  res.render('members/list', { list: await listMembers(context, actor, query) });

export const invitationForm = (_req, res) => res.render('members/new', { roles });

export const invite = submit(invitationForm, async (tx, { actor, body }) => {
  const member = await memberService.inviteMember(tx, actor, body);
  return backTo(member, `An invitation is on its way to ${member.email}`);
});

export const show = async ({ context, actor, params }, res) =>
  res.render('members/account', {
    member: await readMember(context, actor, params.id),
    roles,
    profileFields: PROFILE_FIELDS,
    hasSms: Boolean(context.sms),
  });

// Only what was edited is saved, so that a page left open cannot undo a colleague's change of role.
export const update = submit(show, async (tx, { actor, params, body }) => {
  const edited = PROFILE_FIELDS.filter((field) => body[field] !== body[`${field}Was`]);
  const changes = Object.fromEntries(edited.map((field) => [field, blankAsNull(body[field])]));
  return backTo(await memberService.updateMember(tx, actor, params.id, changes), 'Saved');
});

export const inviteAgain = submit(show, async (tx, { actor, params }) => {
  const member = await memberService.inviteAgain(tx, actor, params.id);
  return backTo(member, `A new invitation is on its way to ${member.email}`);
});

const setDisabled = (disabled, outcome) =>
  submit(show, async (tx, { actor, params }) => {
    const member = await memberService.updateMember(tx, actor, params.id, { disabled });
    return backTo(member, `${member.displayName} ${outcome}`);
  });

export const disable = setDisabled(true, 'can no longer sign in');

export const enable = setDisabled(false, 'can sign in again');

export const endSessions = submit(show, async (tx, { actor, params }) => {
  const member = await memberService.endMemberSessions(tx, actor, params.id);
  return backTo(member, `${member.displayName} is signed out everywhere`);
});
