import { createPasswordLink, INVITATION_DAYS } from '../accounts/passwordService.js';

const wayIn = async (tx, room, account) => {
  const address = `rooms/${room.id}`;
  if (account.hasPassword) {
    return ['Sign in with your Muniment account to open it.', `${tx.settings.appUrl}/${address}`];
  }
  return [
    `Open this link in any browser and choose a password. There is nothing to install. The link works once, for ${INVITATION_DAYS} days.`,
    `${await createPasswordLink(tx, account.id)}&next=${address}`,
  ];
};

/** Mails the way in after the commit. Only the mail holds the link, so using it proves the address. */
export const mailInvitation = async (tx, { room }, account) => {
  const paragraphs = [
    `${room.ownerName} of ${room.firmName} has invited you to the data room “${room.name}”.`,
    ...(await wayIn(tx, room, account)),
    'Every document that you open in the room is logged, and stamped with your e-mail address.',
  ];
  const mail = {
    to: account.email,
    subject: `Invitation to the data room “${room.name}”`,
    text: `${paragraphs.join('\n\n')}\n`,
  };
  // A queued invitation that is tried again gets its stored reply, so the failure is kept to show.
  tx.afterCommit(({ db }) =>
    tx.mail.send(mail).catch(async (error) => {
      await db.query(
        'UPDATE room_members SET mail_failed = true WHERE room_id = $1 AND user_id = $2',
        [room.id, account.id],
      );
      throw error;
    }),
  );
};
