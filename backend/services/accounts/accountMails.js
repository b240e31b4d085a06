const paragraphs = (...texts) => `${texts.filter(Boolean).join('\n\n')}\n`;

export const codeMail = (code, minutes) => ({
  subject: 'Your Muniment sign-in code',
  text: paragraphs(
    `Your sign-in code is ${code}.`,
    `It works once, for ${minutes} minutes. If you are not signing in, someone else knows your password: reset it and tell your administrator.`,
  ),
});

export const codeSms = (code, minutes) =>
  `Your Muniment sign-in code is ${code}. It works once, for ${minutes} minutes.`;

export const resetMail = (link) => ({
  subject: 'Reset your Muniment password',
  text: paragraphs(
    'Choose a new password here. The link works once, for an hour.',
    link,
    'If you did not ask for this, ignore this message. Your password stays as it is.',
  ),
});

export const welcomeMail = ({ firmName, link, days, portalUrl }) => ({
  subject: `Your Muniment account at ${firmName}`,
  text: paragraphs(
    `${firmName} has made you an account in Muniment.`,
    `Choose your password here. The link works once, for ${days} days.`,
    link,
    portalUrl && `Then sign in to the administration portal at ${portalUrl}`,
  ),
});
