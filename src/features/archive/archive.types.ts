import type { ApiRequest } from '@/infrastructure/api/api.types';

export interface FolderSelection {
  folderId: string;
  /** Opens the folder at this entry. */
  entryNumber?: number;
}

/** What an export covers: a folder or a participant's folders, and the filters. */
export type ExportSelection = ApiRequest<'get', '/archive/export-summary'>['query'];
