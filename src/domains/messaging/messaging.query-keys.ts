export const messagingQueryKeys = {
  members: ['messaging', 'members'],
  messageDays: ['messaging', 'message-days'],
  receipts: ['messaging', 'receipts'],
  search: ['messaging', 'search'],
} as const;
