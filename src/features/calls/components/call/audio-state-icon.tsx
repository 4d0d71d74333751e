import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';

import type { Tile } from '../../rules/call-layout.rules';

export function AudioStateIcon({ tile, size }: { tile: Tile; size: number }): ReactElement | null {
  const { t } = useTranslation();
  if (!tile.isMicrophoneOn)
    return <Icon name="mic-off" size={size} color="on-primary-danger" label={t('calls.muted')} />;
  return tile.isSpeaking ? (
    <Icon name="volume-medium" size={size} color="highlight" label={t('calls.speaking')} />
  ) : null;
}
