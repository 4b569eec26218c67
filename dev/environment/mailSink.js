import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that delivers nothing. Its `messages` are `{ to, subject, text, html, attachments }`. */
export async function startMailSink({ port = 0, onMessage } = {}) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const { subject, text, html, attachments } = await simpleParser(stream);
      const message = { to: session.envelope.rcptTo[0].address, subject, text, html, attachments };
      messages.push(message);
      onMessage?.(message);
      done();
    },
  });
  // A client that is killed in the middle of a message is no reason to stop.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}

export function findSignInCode(message) {
  return /^\d{6}$/m.exec(message.text)?.[0];
}
