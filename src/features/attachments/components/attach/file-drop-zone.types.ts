import type { LocalFile } from '@/infrastructure/files/files.types';

export interface FileDropZoneProps {
  onReceive: (files: LocalFile[]) => void;
}
