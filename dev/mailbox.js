import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { parseCode } from '../server/src/auth/formFields.js';

const WAIT_TIMEOUT_MS = 15_000;
const CLOSE_TIMEOUT_MS = 500;

/**
 * Starts an SMTP server on an ephemeral loopback port. It keeps each message in
 * `messages`, as `{ to, subject, text, html, code, receivedAt }`.
 */
export async function startMailbox() {
  const messages = [];
  const readMessages = new Set();
  const events = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, done) {
      parseMessage(stream, envelope).then(message => {
        messages.push(message);
        events.emit('message', message);
        done();
      }, done);
    },
  });
  smtpServer.on('error', error => console.error('Mailbox error:', error));
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');

  /** Resolves to the oldest message to `email` that no earlier call returned. */
  async function waitForMail(email) {
    const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
    const findUnread = () =>
      messages.find(mail => mail.to === email && !readMessages.has(mail));
    while (!findUnread()) {
      await once(events, 'message', { signal }).catch(() => {
        throw new Error(`No mail to ${email} within ${WAIT_TIMEOUT_MS} ms`);
      });
    }
    const message = findUnread();
    readMessages.add(message);
    return message;
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${tcpServer.address().port}`,
    messages,
    getLatestMail: () => messages.at(-1) ?? null,
    waitForMail,
    subscribe(listener) {
      events.on('message', listener);
    },
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

async function parseMessage(stream, envelope) {
  const { subject, text, html } = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    subject,
    text,
    html,
    code: parseCode(text),
    receivedAt: new Date().toISOString(),
  };
}
