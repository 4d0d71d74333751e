import type { DriveEntry, TransferStatus } from '@/infrastructure/api/api.generated';

export function buildFileEntry(name: string, sizeBytes = 2048): DriveEntry {
  const remoteSource = { provider: 'drive_a', path: name } as const;
  return {
    name,
    path: name,
    modifiedAt: null,
    file: { kind: 'document', fileName: name, mime: 'application/pdf', sizeBytes, remoteSource },
  };
}

export function buildTransferStatus(overrides: Partial<TransferStatus> = {}): TransferStatus {
  return { state: 'completed', progress: 1, result: null, errorCode: null, ...overrides };
}
