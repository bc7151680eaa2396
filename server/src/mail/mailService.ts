export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  /** Resolves once the mail is accepted for delivery, and rejects if it is not. */
  send(mail: Mail): Promise<void>;
}
