import { readBlob } from '../files.js';
import { saveBlob } from '../sharing.js';
import { mailDraft } from './mailDraft.js';

/** A mailto: link cannot carry a file, so the browser saves a draft that does. */
export const mail = {
  isAvailable: async () => true,

  compose: async ({ attachment, ...message }) => {
    const bytes = new Uint8Array(await (await readBlob(attachment.path)).arrayBuffer());
    const draft = mailDraft({ ...message, attachment: { ...attachment, bytes } });
    saveBlob(new Blob([draft], { type: 'message/rfc822' }), attachment.name.replace(/\w+$/, 'eml'));
    return { isSavedAsDraft: true };
  },
};
