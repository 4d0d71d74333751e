import type {
  ArchiveEntry,
  ArchiveFolder,
  ArchiveOverview,
  ArchiveRestore,
  IntegrityResult,
} from '@/infrastructure/api/api.generated';

const TIMESTAMP = '2027-01-08T09:14:00.000Z';

export function buildArchiveOverview(overrides: Partial<ArchiveOverview> = {}): ArchiveOverview {
  return {
    groupCount: 1,
    directCount: 0,
    entryCount: 1284,
    failedFolders: [],
    restores: [],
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
    discontinuities: [],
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
    isSenderActive: true,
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

export function buildArchiveRestore(): ArchiveRestore {
  return {
    from: '2026-11-02T12:00:00.000Z',
    until: '2026-11-03T12:00:00.000Z',
    lostEntryCount: 42,
    lostFileCount: 0,
    lostFolders: [{ id: 'folder-2', name: 'Project Birch' }],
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
