import nodemailer from 'nodemailer';
import { Refusal } from '../../../domain/refusal.js';

// Shorter than the app's own time-out, so that the user hears why.
const TIMEOUT_MS = 10_000;

const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

// Codes and links never cross a network in the clear. No certificate can vouch for "localhost".
const encryptionFor = ({ hostname }) =>
  THIS_MACHINE.includes(hostname) ? { ignoreTLS: true } : { requireTLS: true };

/** The mail interface: `send({to, subject, text})`. Mail is plain text, so names stay text. */
export const createSmtpMail = ({ smtpUrl, mailFrom }) => {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    ...encryptionFor(new URL(smtpUrl)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    send: async ({ to, subject, text }) => {
      try {
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
      } catch (cause) {
        const message = 'The e-mail could not be sent. Try again in a few minutes.';
        throw new Refusal('delivery_failed', message, { cause });
      }
    },
  };
};
