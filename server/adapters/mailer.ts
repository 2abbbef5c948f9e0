export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Many mail servers allow a client only three connections. */
export const MAILS_AT_ONCE = 3;

/** The mail server will never take this mail, for example because there is no such inbox. */
export class MailRefused extends Error {
  constructor(readonly responseCode?: number) {
    super('The mail was refused for good');
  }
}

export interface Mailer {
  /** Rejects when the mail was not accepted, with `MailRefused` if another try is of no use. */
  send(mail: Mail): Promise<void>;
  close?(): void;
}
