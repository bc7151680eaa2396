import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { Settings } from '../platform/settings';
import type { MailService } from './mailService';

// The app gives up after 10 s, and should hear why before that.
const DEADLINE_MS = 8_000;

async function missDeadline(): Promise<never> {
  await setTimeout(DEADLINE_MS, null, { ref: false });
  throw new Error('The mail server took too long.');
}

export function createSmtpMail({ SMTP_URL, MAIL_FROM }: Settings): MailService {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: DEADLINE_MS,
    greetingTimeout: DEADLINE_MS,
    socketTimeout: DEADLINE_MS,
  });
  return {
    async send(mail) {
      // The transport's own timeouts close the connection, but each covers only one step.
      await Promise.race([transport.sendMail({ ...mail, from: MAIL_FROM }), missDeadline()]);
    },
  };
}
