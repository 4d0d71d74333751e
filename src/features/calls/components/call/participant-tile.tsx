import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

import { useParty } from '../../hooks/use-party.hook';
import { useVideoLayer } from '../../hooks/use-video-layer.hook';
import type { Size, Tile } from '../../rules/call-layout.rules';
import { AudioStateIcon } from './audio-state-icon';

const MAX_AVATAR_SIZE_PX = 112;
const AVATAR_TILE_RATIO = 0.4;
const MAX_COMPACT_SIDE_PX = 130;
/** A compact tile centres its avatar in the space above the name. */
const COMPACT_LABEL_HEIGHT_PX = 22;
/** Filling a wider tile with a phone's upright video would leave only part of the face. */
const MAX_CROPPED_WIDTH_PX = 700;

interface ParticipantTileProps {
  tile: Tile;
  size: Size;
  isFloating?: boolean;
}

export function ParticipantTile({ tile, size, isFloating = false }: ParticipantTileProps): ReactElement {
  const { t } = useTranslation();
  const { VideoView } = useDependencies().callMedia;
  const { avatar, name, nameDirection } = useParty(tile);
  const shortSide = Math.min(size.width, size.height);
  const isCompact = shortSide <= MAX_COMPACT_SIDE_PX;
  const avatarSize = Math.min(MAX_AVATAR_SIZE_PX, shortSide * AVATAR_TILE_RATIO);
  const isScreen = tile.videoSource === 'screen';
  useVideoLayer(tile, size);

  function renderPicture(): ReactElement {
    // Showing one's own screen on that screen would repeat it endlessly.
    if (tile.isOwn && isScreen) {
      return (
        <Icon name="desktop-outline" size={avatarSize} color="highlight" label={t('calls.sending.screen')} />
      );
    }
    // The avatar stays below the video, which is transparent until its first frame.
    return (
      <>
        <Avatar {...avatar} size={avatarSize} />
        {tile.videoStream !== null && (
          <VideoView
            stream={tile.videoStream}
            fit={isScreen || size.width > MAX_CROPPED_WIDTH_PX ? 'contain' : 'cover'}
            isMirrored={tile.isMirrored}
            isFloating={isFloating}
          />
        )}
      </>
    );
  }

  return (
    <View
      role="group"
      aria-label={name}
      className="items-center justify-center gap-1 overflow-hidden rounded-lg bg-call-tile"
      style={[size, isCompact && { paddingBottom: COMPACT_LABEL_HEIGHT_PX }]}
    >
      {renderPicture()}
      {isCompact && (!tile.isMicrophoneOn || tile.isSpeaking) && (
        <View className="absolute start-1 top-1 rounded-full bg-call-background/70 p-0.5">
          <AudioStateIcon tile={tile} size={13} />
        </View>
      )}
      {!tile.isConnected && isCompact && (
        <View className="absolute end-1.5 top-1.5">
          <Icon name="sync" size={14} color="on-primary-muted" label={t('calls.status.connecting')} />
        </View>
      )}
      {!tile.isConnected && !isCompact && (
        <AppText variant="caption" color="on-primary-muted" numberOfLines={1}>
          {t('calls.status.connecting')}
        </AppText>
      )}
      <View className={clsx('absolute bottom-0 end-0 start-0 flex-row', isCompact ? 'p-1' : 'p-2')}>
        <View
          className={clsx(
            'shrink flex-row items-center gap-1 rounded-md bg-call-background/70',
            isCompact ? 'px-1.5 py-0.5' : 'px-2 py-1',
          )}
        >
          {!isCompact && <AudioStateIcon tile={tile} size={13} />}
          <AppText
            variant="caption"
            weight="semibold"
            direction={nameDirection}
            color="on-primary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            className="shrink"
          >
            {tile.isOwn ? t('contacts.you') : name}
          </AppText>
        </View>
      </View>
      {tile.isSpeaking && <View className="absolute inset-0 rounded-lg border-[3px] border-highlight" />}
    </View>
  );
}
