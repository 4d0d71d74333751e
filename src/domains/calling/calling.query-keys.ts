export const callingQueryKeys = {
  /** The prefix of the queries that the end of a call changes. */
  history: ['calls', 'history'],
  entries: ['calls', 'history', 'entries'],
  missedCalls: ['calls', 'history', 'missed'],
} as const;
