import type {
  ArchiveEntry,
  ArchiveFolder,
  ArchiveOverview,
  IntegrityResult,
} from '@/infrastructure/api/api.generated';

const TIMESTAMP = '2027-01-08T09:14:00.000Z';

export function buildArchiveOverview(overrides: Partial<ArchiveOverview> = {}): ArchiveOverview {
  return {
    groupCount: 1,
    directCount: 0,
    entryCount: 1284,
    failedFolders: [],
    publicKeyFingerprint: 'ab'.repeat(32),
    ...overrides,
  };
}

export function buildArchiveFolder(overrides: Partial<ArchiveFolder> = {}): ArchiveFolder {
  return {
    id: 'folder-1',
    conversationId: 'conversation-1',
    type: 'group',
    name: 'Project Atlas',
    createdAt: TIMESTAMP,
    isRecording: true,
    entryCount: 1284,
    lastEntryAt: TIMESTAMP,
    gaps: [],
    lastCheck: null,
    ...overrides,
  };
}

export function buildArchiveEntry(overrides: Partial<ArchiveEntry> = {}): ArchiveEntry {
  return {
    id: 1,
    version: 1,
    folderId: 'folder-1',
    folderName: 'Project Atlas',
    entryNumber: 1282,
    action: 'sent',
    messageId: 'message-1',
    senderId: 'user-jonas',
    senderName: 'Jonas Weber',
    senderEmail: 'jonas.weber@halden.example',
    kind: 'text',
    body: 'We can accept 12%',
    attachmentKey: null,
    details: {},
    createdAt: TIMESTAMP,
    recordedAt: TIMESTAMP,
    previousHash: '00'.repeat(32),
    hash: '11'.repeat(32),
    target: null,
    highlights: [],
    ...overrides,
  };
}

export function buildIntegrityResult(overrides: Partial<IntegrityResult> = {}): IntegrityResult {
  return {
    isValid: true,
    entryCount: 1284,
    failedEntryNumber: null,
    failureReason: null,
    checkedAt: TIMESTAMP,
    ...overrides,
  };
}
