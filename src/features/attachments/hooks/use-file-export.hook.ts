import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { fetchAttachmentUrl } from '@/domains/messaging/attachments/attachment-link.service';
import { useSession } from '@/domains/session/session.provider';
import type { Attachment } from '@/infrastructure/api/api.generated';
import { useDownload } from '@/infrastructure/files/use-download.hook';

import { describeDownload, type Transfer } from '../components/transfer-button';

const SAVE_ACTION = { action: 'save', icon: 'download-outline', labelKey: 'common.save' } as const;
const SHARE_ACTION = { action: 'share', icon: 'share-outline', labelKey: 'attachments.share' } as const;
const EXPORT_ACTIONS = Platform.OS === 'web' ? [SAVE_ACTION] : [SAVE_ACTION, SHARE_ACTION];

interface FileExportState {
  /** Empty without an attachment. */
  actions: { icon: IconName; label: string; run: () => void }[];
  transfer: Transfer | null;
  hasFailed: boolean;
}

/** Returns the actions that save or share `attachment`. Unmounting cancels a running download. */
export function useFileExport(attachment: Attachment | null, onEnd?: () => void): FileExportState {
  const { t } = useTranslation();
  const { api } = useSession();
  const download = useDownload();
  useEffect(() => download.cancel, [download.cancel]);
  const actions =
    attachment === null
      ? []
      : EXPORT_ACTIONS.map(({ action, icon, labelKey }) => ({
          icon,
          label: t(labelKey),
          run: () =>
            download.start({
              ...attachment,
              action,
              onEnd,
              getUrl: () => fetchAttachmentUrl(api, attachment.id),
            }),
        }));
  return { actions, transfer: describeDownload(t, download), hasFailed: download.hasFailed };
}
