import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { BUTTON_VARIANT_STYLES } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';

import type { NotePlayback } from '../hooks/use-note-playback.hook';

const VARIANT_STYLES = {
  primary: BUTTON_VARIANT_STYLES.primary,
  plain: BUTTON_VARIANT_STYLES.plain,
  inverted: {
    className: 'bg-on-primary hover:bg-on-primary/90 active:opacity-80',
    contentColor: 'bubble-outgoing',
  },
} as const;
const STATUS_ICONS = { paused: 'play', playing: 'pause', failed: 'refresh' } as const;

interface PlayButtonProps {
  playback: NotePlayback;
  variant: keyof typeof VARIANT_STYLES;
}

export function PlayButton({ playback, variant }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { className, contentColor } = VARIANT_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={playback.isActive ? t('voice.pause') : t('voice.play')}
      onPress={playback.togglePlayback}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        playback.status === 'paused' && 'pl-0.5',
        className,
      )}
    >
      {playback.status === 'loading' ? (
        <Spinner color={contentColor} />
      ) : (
        <Icon name={STATUS_ICONS[playback.status]} size={20} color={contentColor} />
      )}
    </Pressable>
  );
}
