import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it gets in `inbox`, newest first. */
export const startMailCatcher = async ({ port = 0 } = {}) => {
  const inbox = [];
  const arrivals = new EventEmitter();

  const keep = async (stream, { envelope }) => {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    inbox.unshift({ to: envelope.rcptTo.map(({ address }) => address).join(', '), subject, text });
    arrivals.emit('mail', inbox[0]);
  };

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  // A sender that is killed mid-message is no fault of the catcher's.
  smtp.on('error', () => {});
  const server = smtp.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    inbox,
    arrivals,
    port: server.address().port,
    url: `smtp://127.0.0.1:${server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};

export const codeIn = ({ text }) => text.match(/code is (\d{6})/)?.[1];

export const linkIn = ({ text }) => text.match(/^https?:\S+/m)?.[0];
