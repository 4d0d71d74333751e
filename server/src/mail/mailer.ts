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
}

/** Delivers one mail, and rejects when it was not accepted. */
export abstract class Mailer {
  abstract sendMail(mail: Mail): Promise<void>;
  /** Rejects unless mail can be handed over now. It sends none. */
  abstract verifyConnection(): Promise<void>;
}
