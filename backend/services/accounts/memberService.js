import { welcomeMail } from './accountMails.js';
import { createPasswordLink, INVITATION_DAYS } from './passwordService.js';
import { createUser } from './userService.js';

/** Adds someone to the actor's firm and mails them the link that sets their password. */
export const inviteMember = async (tx, actor, input) => {
  const user = await createUser(tx, actor, input);
  const link = await createPasswordLink(tx, user.id);
  const mail = welcomeMail({ firmName: user.firmName, link, days: INVITATION_DAYS });
  tx.afterCommit(() => tx.mail.send({ to: user.email, ...mail }));
  return user;
};
