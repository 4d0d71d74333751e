import type { SamplePersonKey } from '../sample-people.js';
import type { SampleFileName } from './sample-files.js';

export interface MessageOptions {
  /** The step's text, which may be empty, is its caption. */
  file?: SampleFileName;
  location?: { lat: number; lng: number; placeLabel: string };
  /** The first words of an earlier message. */
  replyTo?: string;
  editTo?: string;
  reactions?: Record<string, SamplePersonKey[]>;
}

export type GroupAction = { renameTo: string } | { add: SamplePersonKey[] } | { remove: SamplePersonKey };

/** `time` is local, as HH:mm. In a text, "@" and a first name mention that person. */
export type ScriptStep = [
  time: string,
  actor: SamplePersonKey,
  content: string | GroupAction,
  options?: MessageOptions,
];

export interface ConversationScript {
  /** A script without a title is a direct chat. */
  title?: string;
  /** The first member creates the conversation. */
  members: [SamplePersonKey, ...SamplePersonKey[]];
  isArchived?: boolean;
  mutedBy?: SamplePersonKey[];
  /** How many of the last messages a member has received but not read. Everyone else has read them all. */
  unreadCounts?: Partial<Record<SamplePersonKey, number>>;
  /** The steps of each day, by the number of working days before today. */
  days: Record<number, ScriptStep[]>;
}
