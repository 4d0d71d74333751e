export interface CalendarEvent {
  method: 'REQUEST' | 'CANCEL';
  /** An iCalendar object. */
  content: string;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  icalEvent?: CalendarEvent;
  /** The Message-ID header, by which a recipient's server can detect that a retry is a duplicate. */
  messageId?: string;
}

/** The recipient's address does not exist, so a retry cannot succeed. */
export class UnknownRecipientError extends Error {}

/** Delivers one mail, and rejects when it was not accepted. */
export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
  /** Rejects unless the mail server accepts a connection and the credentials. It sends no mail. */
  abstract verifyConnection(): Promise<void>;
}
