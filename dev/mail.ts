import { buffer } from 'node:stream/consumers';
import { CODE_LENGTH } from '@reelbout/core';
import type { Mail } from '@reelbout/server/mail/mailService';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './ports';

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. */
export interface Mailbox {
  url: string;
  received: Mail[];
  /** What it does with the next mails. */
  behaviour: 'accept' | 'refuse' | 'stall';
  onMail?: (mail: Mail) => void;
  /** The sign-in code in the latest mail to an address. */
  codeFor(email: string): string | undefined;
  stop(): Promise<void>;
}

export async function startMailbox(): Promise<Mailbox> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, answer) {
      if (mailbox.behaviour === 'accept') answer();
      if (mailbox.behaviour === 'refuse') answer(new Error(`No mailbox for ${address}`));
    },
    async onData(stream, { envelope }, answer) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      const mail = { to: envelope.rcptTo[0].address, subject, text };
      mailbox.received.push(mail);
      mailbox.onMail?.(mail);
      answer();
    },
  });
  // A sender that gives up on a stall drops its connection.
  smtp.on('error', () => {});

  const mailbox: Mailbox = {
    url: `smtp://127.0.0.1:${await listenOnLoopback(smtp.server)}`,
    received: [],
    behaviour: 'accept',
    codeFor: (email) =>
      mailbox.received.findLast(({ to }) => to === email)?.subject.match(`\\d{${CODE_LENGTH}}`)?.[0],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
  return mailbox;
}
