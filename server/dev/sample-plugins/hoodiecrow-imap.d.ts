declare module 'hoodiecrow-imap' {
  import type { EventEmitter } from 'node:events';
  import type { Server } from 'node:net';

  export interface ImapServer extends EventEmitter {
    server: Server;
    appendMessage(mailbox: string, flags: string[], receivedAt: Date, source: string): void;
  }

  export default function createImapServer(options: {
    plugins: string[];
    users: Record<string, { password: string }>;
    storage: object;
    credentials?: { cert: string; key: string };
  }): ImapServer;
}
