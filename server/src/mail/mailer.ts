export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Delivers one mail, and rejects when it was not accepted. */
export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
}
