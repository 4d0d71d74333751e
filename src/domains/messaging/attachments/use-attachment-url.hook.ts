import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useSession } from '@/domains/session/session.provider';
import type { FileVariant } from '@/infrastructure/api/api.generated';

import type { MessageFile } from './attachment.rules';
import { fetchAttachmentUrl, LINK_LIFETIME_MS } from './attachment-link.service';

interface AttachmentUrlOptions {
  variant?: FileVariant;
  isEnabled?: boolean;
}

export interface AttachmentUrlState {
  /** The local file or a signed link; null until there is one. */
  url: string | null;
  hasFailed: boolean;
  /** Players do not reveal a 403, so the first failure of any kind fetches a new link. */
  handleLoadError: () => void;
  retry: () => void;
}

export function useAttachmentUrl(
  { id, localUri, localThumbnailUri }: MessageFile,
  { variant = 'content', isEnabled = true }: AttachmentUrlOptions = {},
): AttachmentUrlState {
  const { api, realtime } = useSession();
  const localUrl = variant === 'content' ? localUri : localThumbnailUri;
  const needsLink = id !== undefined && localUrl === undefined;
  const renewalRef = useRef({ id, timeMs: 0 });
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const link = useQuery({
    queryKey: ['attachment-link', id, variant],
    queryFn: needsLink ? () => fetchAttachmentUrl(api, id, variant) : skipToken,
    enabled: isEnabled,
    // A link is replaced only when it fails, since a new one would interrupt playback.
    staleTime: Infinity,
  });
  const url = localUrl ?? link.data ?? null;
  const hasFailed = !link.isFetching && (link.isError || (url !== null && url === failedUrl));

  function renewLink(): void {
    renewalRef.current = { id, timeMs: Date.now() };
    if (needsLink) void link.refetch();
    else setFailedUrl(null);
  }

  function handleLoadError(): void {
    const renewal = renewalRef.current;
    const isRenewedLink = renewal.id === id && Date.now() - renewal.timeMs < LINK_LIFETIME_MS;
    if (needsLink && !isRenewedLink) renewLink();
    else setFailedUrl(url);
  }

  const retryOnReconnect = useEffectEvent(renewLink);
  useEffect(() => {
    if (!hasFailed) return undefined;
    return realtime.status.subscribe((status) => {
      if (status === 'connected') retryOnReconnect();
    });
  }, [hasFailed, realtime]);

  return { url, hasFailed, handleLoadError, retry: renewLink };
}
