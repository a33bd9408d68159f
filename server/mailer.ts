import { createTransport } from 'nodemailer';
import { SECOND_MS } from '../domain/time';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}

/** Short enough that the app hears of a stalled mail server before it gives up on the request. */
const SMTP_TIMEOUT_MS = 7 * SECOND_MS;

export function createSmtpMailer(url: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: { name: 'Sofa Jury', address: fromAddress } });
    },
  };
}
