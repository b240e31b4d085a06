import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { namedCopyUri } from '../sharing.js';

export const mail = {
  isAvailable: isAvailableAsync,

  // The composer's own result is dropped, because Android reports "sent" even on cancel.
  compose: async ({ to, subject, body, attachment }) => {
    const attachments = [await namedCopyUri(attachment)];
    await composeAsync({ recipients: to ? [to] : [], subject, body, attachments });
  },
};
