import type { ApiClient } from '@/infrastructure/api/api.client';
import type { FileVariant } from '@/infrastructure/api/api.generated';

export const LINK_LIFETIME_MS = 10 * 60 * 1000;

/** Returns a new signed link, which is valid for LINK_LIFETIME_MS. */
export async function fetchAttachmentUrl(
  api: ApiClient,
  id: string,
  variant: FileVariant = 'content',
): Promise<string> {
  const { url } = await api.get('/attachments/{id}/link', { path: { id }, query: { variant } });
  return api.resolveUrl(url);
}
