import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import type { LocalMedia } from '@/domains/calling/local-media';

/** Offers the video that the conference refused earlier, now that it has room. */
export function FreeTileNotice({ localMedia }: { localMedia: LocalMedia }): ReactElement {
  const { t } = useTranslation();
  return (
    <InlineAlert
      tone="success"
      icon="videocam"
      message={t('conferences.tileFree')}
      action={
        <>
          <Button
            size="compact"
            label={t('conferences.startVideo')}
            onPress={() => void localMedia.retryRefusedVideo()}
          />
          <IconButton
            icon="close"
            iconSize={20}
            iconColor="success"
            label={t('ui.dismiss')}
            onPress={() => localMedia.discardRefusedVideo()}
          />
        </>
      }
    />
  );
}
