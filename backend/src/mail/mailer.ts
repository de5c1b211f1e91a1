import { createTransport } from 'nodemailer';

const SMTP_WAIT_MS = 4000;
const SMTP_CONNECTIONS = 32;

export interface Mail {
  /** As SMTP needs it: see `mailboxOf`. */
  to: string;
  senderName: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Gives up on a silent server well before the app's own timeout, so that the member hears why. */
export function smtpMailer(url: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url,
    // Greeting, TLS and sign-in take longer than sending does.
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    connectionTimeout: SMTP_WAIT_MS,
    greetingTimeout: SMTP_WAIT_MS,
    socketTimeout: 2 * SMTP_WAIT_MS,
  });
  return {
    async send({ to, senderName, subject, text }) {
      await transport.sendMail({
        from: { name: senderName, address: fromAddress },
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
