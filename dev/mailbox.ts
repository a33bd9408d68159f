import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MESSAGES_KEPT = 1000;

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  receivedAt: Date;
}

/** `stall` takes a connection and never answers. */
type Behaviour = 'accept' | 'refuse' | 'stall';

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** An SMTP server on loopback that keeps what it is sent, newest first. */
export async function startMailbox() {
  const messages: ReceivedMail[] = [];
  let behaviour: Behaviour = 'accept';

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onConnect(_session, answer) {
      if (behaviour !== 'stall') answer();
    },
    onRcptTo({ address }, _session, answer) {
      answer(behaviour === 'refuse' ? new Error(`No mailbox for <${address}>`) : undefined);
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = text.match(/\b\d{6}\b/)?.[0];
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ to: address, subject, text, code, receivedAt: new Date() });
        }
        messages.splice(MESSAGES_KEPT);
        answer();
      }, answer);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    /** The code in the newest message to this address, if one has arrived. */
    latestCode: (email: string) =>
      messages.find(message => message.to === email.trim().toLowerCase())?.code,
    behave(next: Behaviour) {
      behaviour = next;
    },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
